import { Controller } from '@nestjs/common';
import { homeRoute, pageQuery } from '@tendnest/shared';
import { AdsService } from '#modules/ads';
import { RequestViews } from '#modules/booking-requests';
import { ClientJobViews } from '#modules/jobs';
import { InboxService } from '#modules/notifications';
import { OwnReviewViews } from '#modules/reviews';
import { Handles, Input, type Call, type Reply } from '#platform';

const FIRST_PAGE = pageQuery.parse({});

@Controller()
export class HomeController {
  constructor(
    private readonly ads: AdsService,
    private readonly inbox: InboxService,
    private readonly jobs: ClientJobViews,
    private readonly requests: RequestViews,
    private readonly reviews: OwnReviewViews
  ) {}

  @Handles(homeRoute)
  async read(@Input() { caller }: Call<typeof homeRoute>): Reply<typeof homeRoute> {
    // The slowest are sent first.
    const [currentJobs, requests, lastJob, session, unreadNotifications, ads] = await Promise.all([
      this.jobs.list(caller.id, { ...FIRST_PAGE, show: 'current' }),
      this.requests.open(caller),
      this.jobs.list(caller.id, { show: 'past', limit: 1 }),
      this.reviews.prompted(caller.id),
      this.inbox.unread(caller.id),
      this.ads.page('running', FIRST_PAGE),
    ]);
    const reviewPrompt = { session };
    return { requests, currentJobs, lastJob, reviewPrompt, unreadNotifications, ads };
  }
}
