import { Controller } from '@nestjs/common';
import { transferOperatorRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { RefundVerdictsService } from './charges/refund-verdicts.service';
import { PayoutVerdictsService } from './payouts/payout-verdicts.service';
import { PayoutViews } from './payouts/payout.views';
import { WithheldEarningsService } from './payouts/withheld-earnings.service';

type Routes = typeof transferOperatorRoutes;

@Controller()
export class TransferOperatorController {
  constructor(
    private readonly payoutViews: PayoutViews,
    private readonly payoutVerdicts: PayoutVerdictsService,
    private readonly refundVerdicts: RefundVerdictsService,
    private readonly withheld: WithheldEarningsService
  ) {}

  @Handles(transferOperatorRoutes.payouts)
  payouts(@Input() { query }: Call<Routes['payouts']>): Reply<Routes['payouts']> {
    return this.payoutViews.search(query);
  }

  @Handles(transferOperatorRoutes.closePayout)
  closePayout(@Input() { caller, params, body }: Call<Routes['closePayout']>): Promise<void> {
    return this.payoutVerdicts.record(caller.id, params.id, body);
  }

  @Handles(transferOperatorRoutes.closeRefund)
  closeRefund(@Input() { caller, params, body }: Call<Routes['closeRefund']>): Promise<void> {
    return this.refundVerdicts.record(caller.id, params.id, body);
  }

  @Handles(transferOperatorRoutes.release)
  release(@Input() { caller, params, body }: Call<Routes['release']>): Promise<void> {
    return this.withheld.release(caller.id, params.id, body);
  }
}
