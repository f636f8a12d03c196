import { Controller } from '@nestjs/common';
import { extraRoutes } from '@tendnest/shared';
import { ChargesService, SessionChargesService } from '#modules/payments';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { ExtraViews } from './extra.views';
import { ExtrasService } from './extras.service';

type Routes = typeof extraRoutes;

@Controller()
export class ExtrasController {
  constructor(
    private readonly database: DatabaseService,
    private readonly extras: ExtrasService,
    private readonly views: ExtraViews,
    private readonly charges: ChargesService,
    private readonly sessionCharges: SessionChargesService
  ) {}

  @Handles(extraRoutes.ofSession)
  ofSession(@Input() { caller, params }: Call<Routes['ofSession']>): Reply<Routes['ofSession']> {
    return this.views.ofSession(caller, params.id);
  }

  @Handles(extraRoutes.ask)
  ask(@Input() { caller, params, body }: Call<Routes['ask']>): Reply<Routes['ask']> {
    return this.database.transaction((tx) => this.extras.ask(tx, caller, params.id, body));
  }

  @Handles(extraRoutes.approve)
  approve(@Input() { caller, params, body }: Call<Routes['approve']>): Reply<Routes['approve']> {
    return this.database.transaction((tx) =>
      this.extras.approve(tx, caller, params.id, body.expectedCost)
    );
  }

  @Handles(extraRoutes.decline)
  decline(@Input() { caller, params }: Call<Routes['decline']>): Reply<Routes['decline']> {
    return this.database.transaction((tx) => this.extras.decline(tx, caller, params.id));
  }

  @Handles(extraRoutes.settleUp)
  async settleUp(
    @Input() { caller, params, body }: Call<Routes['settleUp']>
  ): Reply<Routes['settleUp']> {
    await this.database.transaction((tx) => this.extras.settleUp(tx, caller, params.id, body));
    await this.charges.awaitCharge(params.id);
    return this.sessionCharges.latestPayment(this.database, params.id);
  }
}
