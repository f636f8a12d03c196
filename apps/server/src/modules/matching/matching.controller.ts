import { Controller, Header } from '@nestjs/common';
import { favouriteRoutes, feedRoute, overviewRoute, searchRoutes } from '@tendnest/shared';
import { assertWithinCalendar } from '#modules/jobs';
import { Clock, Handles, Input, type Call, type Reply } from '#platform';
import { CaregiverSearchService } from './search/caregiver-search.service';
import { FavouritesService } from './favourites/favourites.service';
import { JobsFeedService } from './feed/jobs-feed.service';
import { GoingRatesViews } from './profile/going-rates.views';
import { OverviewViews } from './profile/overview.views';
import { NearMissesService } from './search/near-misses.service';

const { caregivers, match, nearMisses, goingRates } = searchRoutes;
const { list, ids, set } = favouriteRoutes;

/** For a handler that gives its reply as JSON text, which is sent as it is. */
const GivesJson = (): MethodDecorator => Header('content-type', 'application/json; charset=utf-8');

@Controller()
export class MatchingController {
  constructor(
    private readonly search: CaregiverSearchService,
    private readonly misses: NearMissesService,
    private readonly overviews: OverviewViews,
    private readonly rates: GoingRatesViews,
    private readonly favourites: FavouritesService,
    private readonly jobs: JobsFeedService,
    private readonly clock: Clock
  ) {}

  @Handles(caregivers)
  @GivesJson()
  caregivers(@Input() { caller, query }: Call<typeof caregivers>): Promise<string> {
    assertWithinCalendar(query.start, this.clock.now());
    return this.search.pageJson(caller.id, query);
  }

  @Handles(match)
  match(@Input() { caller, params, query }: Call<typeof match>): Reply<typeof match> {
    assertWithinCalendar(query.start, this.clock.now());
    return this.search.match(caller.id, params.id, query);
  }

  @Handles(nearMisses)
  nearMisses(@Input() { caller, query }: Call<typeof nearMisses>): Reply<typeof nearMisses> {
    assertWithinCalendar(query.start, this.clock.now());
    return this.misses.count(caller.id, query);
  }

  @Handles(overviewRoute)
  overview(
    @Input() { caller, params, query }: Call<typeof overviewRoute>
  ): Reply<typeof overviewRoute> {
    assertWithinCalendar(query.start, this.clock.now());
    return this.overviews.read(caller, params.id, query);
  }

  @Handles(goingRates)
  goingRates(@Input() { caller, query }: Call<typeof goingRates>): Reply<typeof goingRates> {
    return this.rates.near(caller.id, query);
  }

  @Handles(list)
  @GivesJson()
  listFavourites(@Input() { caller, query }: Call<typeof list>): Promise<string> {
    return this.favourites.pageJson(caller.id, query);
  }

  @Handles(ids)
  favouriteIds(@Input() { caller }: Call<typeof ids>): Reply<typeof ids> {
    return this.favourites.all(caller.id);
  }

  @Handles(set)
  setFavourite(@Input() { caller, params, body }: Call<typeof set>): Reply<typeof set> {
    return body.favourite
      ? this.favourites.add(caller.id, params.id)
      : this.favourites.remove(caller.id, params.id);
  }

  @Handles(feedRoute)
  feed(@Input() { caller, query }: Call<typeof feedRoute>): Reply<typeof feedRoute> {
    return this.jobs.page(caller.id, query);
  }
}
