import { Controller } from '@nestjs/common';
import { verificationRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { VerificationService } from './verification.service';

const { queue, verify, reject } = verificationRoutes;

@Controller()
export class VerificationController {
  constructor(private readonly verification: VerificationService) {}

  @Handles(queue)
  queue(@Input() { query }: Call<typeof queue>): Reply<typeof queue> {
    return this.verification.queue(query);
  }

  @Handles(verify)
  verify(@Input() { caller, params, body }: Call<typeof verify>): Reply<typeof verify> {
    const seen = { operatorId: caller.id, id: params.id, version: body.version };
    return this.verification.verify(seen, body.checkedBy);
  }

  @Handles(reject)
  reject(@Input() { caller, params, body }: Call<typeof reject>): Reply<typeof reject> {
    const seen = { operatorId: caller.id, id: params.id, version: body.version };
    return this.verification.reject(seen, body.reason);
  }
}
