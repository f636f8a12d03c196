import { Controller } from '@nestjs/common';
import { favouriteRoutes, feedRoute, searchRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { CaregiverSearchService } from './search/caregiver-search.service';
import { FavouritesService } from './favourites/favourites.service';
import { JobsFeedService } from './feed/jobs-feed.service';
import { NearMissesService } from './search/near-misses.service';

const { caregivers, match, nearMisses } = searchRoutes;
const { list, ids, set } = favouriteRoutes;

@Controller()
export class MatchingController {
  constructor(
    private readonly search: CaregiverSearchService,
    private readonly misses: NearMissesService,
    private readonly favourites: FavouritesService,
    private readonly jobs: JobsFeedService
  ) {}

  @Handles(caregivers)
  caregivers(@Input() { caller, query }: Call<typeof caregivers>): Reply<typeof caregivers> {
    return this.search.page(caller.id, query);
  }

  @Handles(match)
  match(@Input() { caller, params, query }: Call<typeof match>): Reply<typeof match> {
    return this.search.match(caller.id, params.id, query);
  }

  @Handles(nearMisses)
  nearMisses(@Input() { caller, query }: Call<typeof nearMisses>): Reply<typeof nearMisses> {
    return this.misses.count(caller.id, query);
  }

  @Handles(list)
  listFavourites(@Input() { caller, query }: Call<typeof list>): Reply<typeof list> {
    return this.favourites.page(caller.id, query);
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
