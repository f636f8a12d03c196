import { Controller } from '@nestjs/common';
import { disputeDeskRoutes as deskRoutes, disputeRoutes as routes } from '@tendnest/shared';
import { Database, Handles, Input, type Call, type Reply } from '#platform';
import { DisputeDesk } from './dispute-desk';
import { Disputes } from './disputes';

@Controller()
export class DisputesController {
  constructor(
    private readonly database: Database,
    private readonly disputes: Disputes,
    private readonly desk: DisputeDesk
  ) {}

  @Handles(routes.read)
  read(@Input() { caller, params }: Call<typeof routes.read>): Reply<typeof routes.read> {
    return this.disputes.standing(this.database, caller, params.id);
  }

  @Handles(routes.open)
  async open(
    @Input() { caller, params, body }: Call<typeof routes.open>
  ): Reply<typeof routes.open> {
    await this.database.transaction((tx) => this.disputes.open(tx, caller, params.id, body));
    return this.disputes.standing(this.database, caller, params.id);
  }

  @Handles(routes.answer)
  async answer(
    @Input() { caller, params, body }: Call<typeof routes.answer>
  ): Reply<typeof routes.answer> {
    await this.database.transaction((tx) =>
      this.disputes.answer(tx, caller, params.id, body.account)
    );
    return this.disputes.standing(this.database, caller, params.id);
  }

  @Handles(deskRoutes.queue)
  queue(@Input() { query }: Call<typeof deskRoutes.queue>): Reply<typeof deskRoutes.queue> {
    return this.desk.queue(query);
  }

  @Handles(deskRoutes.read)
  file(@Input() { params }: Call<typeof deskRoutes.read>): Reply<typeof deskRoutes.read> {
    return this.desk.read(params.id);
  }

  @Handles(deskRoutes.decide)
  decide(
    @Input() { caller, params, body }: Call<typeof deskRoutes.decide>
  ): Reply<typeof deskRoutes.decide> {
    return this.database.transaction((tx) => this.desk.decide(tx, caller, params.id, body));
  }
}
