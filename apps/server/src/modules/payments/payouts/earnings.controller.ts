import { Controller } from '@nestjs/common';
import { earningsRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { EarningsViews } from './earnings.views';
import { PayoutSetupService } from './payout-setup.service';
import { PayoutViews } from './payout.views';

type Routes = typeof earningsRoutes;

@Controller()
export class EarningsController {
  constructor(
    private readonly earnings: EarningsViews,
    private readonly payoutViews: PayoutViews,
    private readonly setup: PayoutSetupService
  ) {}

  @Handles(earningsRoutes.summary)
  summary(@Input() { caller }: Call<Routes['summary']>): Reply<Routes['summary']> {
    return this.earnings.summary(caller.id);
  }

  @Handles(earningsRoutes.sessions)
  sessions(@Input() { caller, query }: Call<Routes['sessions']>): Reply<Routes['sessions']> {
    return this.earnings.sessions(caller.id, query);
  }

  @Handles(earningsRoutes.payouts)
  payouts(@Input() { caller, query }: Call<Routes['payouts']>): Reply<Routes['payouts']> {
    return this.payoutViews.ofPayee(caller.id, query);
  }

  @Handles(earningsRoutes.setupLink)
  setupLink(@Input() { caller }: Call<Routes['setupLink']>): Reply<Routes['setupLink']> {
    return this.setup.newLink(caller.id);
  }
}
