import { Controller } from '@nestjs/common';
import { HOUR_MS, proposalRoutes as routes } from '@tendnest/shared';
import { ChargesService } from '#modules/payments';
import { PlacesService } from '#modules/places';
import {
  DatabaseService,
  Handles,
  Input,
  RateLimitsService,
  type Call,
  type RateLimit,
  type Reply,
} from '#platform';
import { ProposalViews } from './proposal.views';
import { findProposal, ProposalsService } from './proposals.service';

type Routes = typeof routes;

const PROPOSALS: RateLimit = {
  name: 'proposals',
  allowance: 60,
  windowMs: HOUR_MS,
  reason: 'You can propose or accept 60 changes an hour.',
};

@Controller()
export class ProposalsController {
  constructor(
    private readonly database: DatabaseService,
    private readonly limits: RateLimitsService,
    private readonly places: PlacesService,
    private readonly charges: ChargesService,
    private readonly proposals: ProposalsService,
    private readonly views: ProposalViews
  ) {}

  @Handles(routes.quote)
  quote(@Input() { caller, params, body }: Call<Routes['quote']>): Reply<Routes['quote']> {
    return this.views.quote(caller, params.id, body);
  }

  @Handles(routes.propose)
  async propose(
    @Input() { caller, params, body }: Call<Routes['propose']>
  ): Reply<Routes['propose']> {
    await this.limits.spend(PROPOSALS, caller.id);
    if (body.address) await this.places.locateDoor(body.address);
    return this.database.transaction((tx) => this.proposals.propose(tx, caller, params.id, body));
  }

  @Handles(routes.read)
  read(@Input() { caller, params }: Call<Routes['read']>): Reply<Routes['read']> {
    return this.views.read(caller, params.id);
  }

  @Handles(routes.accept)
  async accept(@Input() { caller, params, body }: Call<Routes['accept']>): Reply<Routes['accept']> {
    await this.limits.spend(PROPOSALS, caller.id);
    await this.database.transaction((tx) =>
      this.proposals.accept(tx, caller, params.id, body.expectedCost)
    );
    return this.recheck({ caller, params });
  }

  @Handles(routes.recheck)
  async recheck(@Input() { caller, params }: Call<Routes['recheck']>): Reply<Routes['recheck']> {
    const { id, status, bookingId } = await findProposal(this.database, caller, params.id);
    if (status === 'securing') {
      await this.charges.awaitOutcome(bookingId);
      await this.database.transaction((tx) => this.proposals.recheck(tx, caller, id));
    }
    return this.views.read(caller, id);
  }

  @Handles(routes.decline)
  async decline(@Input() { caller, params }: Call<Routes['decline']>): Reply<Routes['decline']> {
    await this.database.transaction((tx) => this.proposals.decline(tx, caller, params.id));
    return this.views.read(caller, params.id);
  }

  @Handles(routes.bookingsElsewhere)
  bookingsElsewhere(
    @Input() { caller, query }: Call<Routes['bookingsElsewhere']>
  ): Reply<Routes['bookingsElsewhere']> {
    return this.views.bookingsElsewhere(caller.id, query.from);
  }
}
