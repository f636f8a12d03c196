import { Injectable, type OnModuleInit } from '@nestjs/common';
import { feedUpdateEvent } from '@tendnest/shared';
import { jobEdited, jobStatusChanged, type Job } from '#modules/jobs';
import { DatabaseService, EventsService, RealtimeService } from '#platform';
import { NearbyCaregiversService } from '../search/nearby-caregivers.service';

/** In a city, telling everybody in reach would turn each new job into thousands of requests. */
const TOLD_AT_ONCE = 100;

/** Makes the open feeds around a job load again. */
@Injectable()
export class FeedUpdatesService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly nearby: NearbyCaregiversService
  ) {}

  onModuleInit(): void {
    this.events.on(jobStatusChanged, (tx, { job }) => {
      // Expiries come in crowds, on the hour, and can wait for each feed's next load.
      if (job.direct || job.status === 'awaiting_hold' || job.status === 'expired') return;
      tx.afterCommit(() => this.announce(job));
    });
    this.events.on(jobEdited, (tx, { job }) => tx.afterCommit(() => this.announce(job)));
  }

  private announce({ careType, lat, lng }: Job): Promise<void> {
    return this.database.transaction(async (tx) => {
      const ids = await this.nearby.nearest(tx, { careType, position: { lat, lng } }, TOLD_AT_ONCE);
      this.realtime.send(tx, ids, feedUpdateEvent, {});
    });
  }
}
