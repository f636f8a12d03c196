import { Controller } from '@nestjs/common';
import { overviewRoutes } from '@tendnest/shared';
import { Handles, Input, type Call, type Reply } from '#platform';
import { WatchlistViews } from './watchlist.views';
import { WeeklyTotalsService } from './weekly-totals.service';

type Routes = typeof overviewRoutes;

@Controller()
export class OverviewController {
  constructor(
    private readonly views: WatchlistViews,
    private readonly totals: WeeklyTotalsService
  ) {}

  @Handles(overviewRoutes.counts)
  counts(): Reply<Routes['counts']> {
    return this.views.counts();
  }

  @Handles(overviewRoutes.sessions)
  sessions(@Input() { query }: Call<Routes['sessions']>): Reply<Routes['sessions']> {
    return this.views.sessions(query);
  }

  @Handles(overviewRoutes.jobs)
  jobs(@Input() { query }: Call<Routes['jobs']>): Reply<Routes['jobs']> {
    return this.views.jobs(query);
  }

  @Handles(overviewRoutes.weeks)
  weeks(@Input() { query }: Call<Routes['weeks']>): Reply<Routes['weeks']> {
    return this.totals.latest(query.firstWeekday);
  }

  @Handles(overviewRoutes.job)
  job(@Input() { params }: Call<Routes['job']>): Reply<Routes['job']> {
    return this.views.job(params.id);
  }
}
