import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  careTypeNames,
  countText,
  DAY_MS,
  dayAndTimeText,
  MINUTE_MS,
  shifted,
  type feedRoute,
  type RouteOutput,
} from '@tendnest/shared';
import { accountErased, readerZoneOf } from '#modules/accounts';
import { Caregiver } from '#modules/caregivers';
import { JobsFeedService } from '#modules/matching';
import {
  alertChosen,
  nextMorning,
  NotificationsService,
  type NoticeWithSubject,
} from '#modules/notifications';
import {
  Clock,
  CurrencyService,
  DatabaseService,
  DeadlinesService,
  EventsService,
  type Tx,
} from '#platform';
import { JobDigest } from './job-digest.entity';

type FeedJob = RouteOutput<typeof feedRoute>['items'][number];

const JOBS_WEIGHED = 100;
const JOBS_NAMED = 5;

/** One mail each morning, to caregivers who ask for it, of the new jobs in their feed that fit. */
@Injectable()
export class JobDigestsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly currency: CurrencyService,
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
    private readonly feed: JobsFeedService
  ) {}

  onModuleInit(): void {
    this.events.on(alertChosen, async (tx, { userId, channel, kind, wanted }) => {
      if (kind !== 'digest' || channel !== 'mail') return;
      await (wanted ? this.start(tx, userId) : tx.manager.delete(JobDigest, userId));
    });
    this.events.on(accountErased, (tx, { userId }) => tx.manager.delete(JobDigest, userId));
    this.deadlines.lease({
      name: 'job digest',
      entity: JobDigest,
      column: 'dueAt',
      leaseMs: 5 * MINUTE_MS,
      handle: (digest) => this.send(digest),
    });
  }

  private async start(tx: Tx, id: string): Promise<void> {
    const caregiver = await tx.manager.findOneBy(Caregiver, { id });
    if (!caregiver || (await tx.manager.existsBy(JobDigest, { id }))) return;
    const dueAt = nextMorning(tx.now, caregiver.timeZone);
    await tx.manager.insert(JobDigest, { id, dueAt, coveredUntil: shifted(dueAt, -DAY_MS) });
  }

  private async send({ id, coveredUntil }: JobDigest): Promise<void> {
    const now = this.clock.now();
    const { items, paused } = await this.feed.page(id, { limit: JOBS_WEIGHED });
    const jobs = items
      .filter(({ createdAt }) => createdAt > coveredUntil && createdAt <= now)
      .filter(({ urgent, applicationStatus }) => !urgent && applicationStatus === null)
      .filter(({ fit }) => fit === 'free' || fit === 'partly');
    await this.database.transaction(async (tx) => {
      const caregiver = await tx.manager.findOneBy(Caregiver, { id });
      if (!caregiver) return;
      const { affected } = await tx.manager.update(
        JobDigest,
        { id, coveredUntil },
        { coveredUntil: now, dueAt: nextMorning(now, caregiver.timeZone) }
      );
      if (affected && !paused && jobs.length > 0) {
        await this.notifications.send(tx, [id], this.noticeOf(jobs, await readerZoneOf(tx, id)));
      }
    });
  }

  private noticeOf(jobs: FeedJob[], readerZone: string): NoticeWithSubject {
    const lines = jobs.slice(0, JOBS_NAMED).map((job) => {
      const when = `${job.recurrence ? 'weekly from ' : ''}${dayAndTimeText(job.start, job.timeZone, readerZone)}`;
      const caveat = job.fit === 'partly' ? ' Fits on some days.' : '';
      return `${careTypeNames[job.careType]}, ${when}, at ${this.currency.text(job.rate)} an hour.${caveat}`;
    });
    if (jobs.length > JOBS_NAMED) lines.push(`And ${jobs.length - JOBS_NAMED} more.`);
    return {
      kind: 'job_digest',
      title: `${countText(jobs.length, 'new job')} for you`,
      body: lines.join('\n'),
      subject: { type: 'jobs_feed' },
      alert: 'digest',
    };
  }
}
