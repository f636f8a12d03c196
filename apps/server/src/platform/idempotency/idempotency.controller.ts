import { Controller } from '@nestjs/common';
import { writeCheckRoute } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '../http/handles';
import { IdempotencyService } from './idempotency.service';

@Controller()
export class IdempotencyController {
  constructor(private readonly idempotency: IdempotencyService) {}

  @Handles(writeCheckRoute)
  check(@Input() { caller, body }: Call<typeof writeCheckRoute>): Reply<typeof writeCheckRoute> {
    return this.idempotency.outcomeOf(caller, body.key);
  }
}
