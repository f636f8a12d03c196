import { Controller } from '@nestjs/common';
import { moneyOperatorRoutes } from '@tendnest/shared';
import {
  DatabaseService,
  Handles,
  Input,
  unreconciledTime,
  type Call,
  type Reply,
} from '#platform';
import { UnknownAmountsService } from './unknown-amounts.service';

type Routes = typeof moneyOperatorRoutes;

@Controller()
export class ReconciliationController {
  constructor(
    private readonly database: DatabaseService,
    private readonly unknownAmounts: UnknownAmountsService
  ) {}

  @Handles(moneyOperatorRoutes.pause)
  async pause(): Reply<Routes['pause']> {
    return { lostTime: (await unreconciledTime(this.database)) ?? null };
  }

  @Handles(moneyOperatorRoutes.recordCapture)
  recordCapture(@Input() { caller, params, body }: Call<Routes['recordCapture']>): Promise<void> {
    return this.unknownAmounts.record(caller.id, params.id, body);
  }
}
