import { Controller } from '@nestjs/common';
import { disputeOperatorRoutes as operatorRoutes, disputeRoutes as routes } from '@tendnest/shared';
import { DatabaseService, Handles, Input, type Call, type Reply } from '#platform';
import { DisputeDecisionsService } from './dispute-decisions.service';
import { DisputesService } from './disputes.service';

@Controller()
export class DisputesController {
  constructor(
    private readonly database: DatabaseService,
    private readonly disputes: DisputesService,
    private readonly decisions: DisputeDecisionsService
  ) {}

  @Handles(routes.read)
  read(@Input() { caller, params }: Call<typeof routes.read>): Reply<typeof routes.read> {
    return this.disputes.ofSession(this.database, caller, params.id);
  }

  @Handles(routes.open)
  async open(
    @Input() { caller, params, body }: Call<typeof routes.open>
  ): Reply<typeof routes.open> {
    await this.database.transaction((tx) => this.disputes.open(tx, caller, params.id, body));
    return this.disputes.ofSession(this.database, caller, params.id);
  }

  @Handles(routes.answer)
  async answer(
    @Input() { caller, params, body }: Call<typeof routes.answer>
  ): Reply<typeof routes.answer> {
    await this.database.transaction((tx) =>
      this.disputes.answer(tx, caller, params.id, body.account)
    );
    return this.disputes.ofSession(this.database, caller, params.id);
  }

  @Handles(operatorRoutes.queue)
  queue(@Input() { query }: Call<typeof operatorRoutes.queue>): Reply<typeof operatorRoutes.queue> {
    return this.decisions.queue(query);
  }

  @Handles(operatorRoutes.read)
  readAsOperator(
    @Input() { params }: Call<typeof operatorRoutes.read>
  ): Reply<typeof operatorRoutes.read> {
    return this.decisions.read(params.id);
  }

  @Handles(operatorRoutes.decide)
  decide(
    @Input() { caller, params, body }: Call<typeof operatorRoutes.decide>
  ): Reply<typeof operatorRoutes.decide> {
    return this.database.transaction((tx) => this.decisions.decide(tx, caller, params.id, body));
  }
}
