import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  careTypeNames,
  DAY_MS,
  HOUR_MS,
  LATEST_ARRIVAL_MINUTES,
  MINUTE_MS,
  MOST_FREE_COUNTED,
  QUICK_CARE_HOURS_AHEAD,
  QUICK_CARE_WAIT_MINUTES,
  shifted,
  type PaymentChoice,
  type quickCareRoutes,
  type RouteInput,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import {
  ClientJobViews,
  HeldJobsService,
  JobLifecycleService,
  readInstant,
  readTimetable,
} from '#modules/jobs';
import { NearbyCaregiversService } from '#modules/matching';
import { ChargesService, jobAuthorised, lockPayer } from '#modules/payments';
import { PlacesService, timeZoneAt } from '#modules/places';
import {
  Clock,
  DatabaseService,
  EventsService,
  RateLimitsService,
  Refusal,
  type RateLimit,
  type Reply,
} from '#platform';
import { isWantedNow, possibleSessions, sessionFor } from './quick-care.rules';

type Routes = typeof quickCareRoutes;
type Asked = RouteInput<Routes['request']>['body'];

// Each request can send hundreds of text messages.
const REQUESTS: RateLimit = {
  name: 'quick-care requests',
  allowance: 20,
  windowMs: DAY_MS,
  reason: 'You can ask for quick care 20 times a day.',
};

const endOfWait = (now: Date): Date => shifted(now, QUICK_CARE_WAIT_MINUTES * MINUTE_MS);

/** The client's side of quick care, up to the moment the hold is in place. */
@Injectable()
export class QuickCareRequestsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly events: EventsService,
    private readonly limits: RateLimitsService,
    private readonly places: PlacesService,
    private readonly charges: ChargesService,
    private readonly heldJobs: HeldJobsService,
    private readonly lifecycle: JobLifecycleService,
    private readonly views: ClientJobViews,
    private readonly nearby: NearbyCaregiversService
  ) {}

  onModuleInit(): void {
    this.events.on(jobAuthorised, async (tx, { jobId }) => {
      const job = await this.lifecycle.lock(tx, { id: jobId });
      if (!job.urgent || job.status !== 'awaiting_hold') return;
      await this.lifecycle.move(tx, job, 'open', { expiresAt: endOfWait(tx.now) });
    });
  }

  async outlook(
    clientId: string,
    { careType, position, start, durationMin }: RouteInput<Routes['outlook']>['body']
  ): Reply<Routes['outlook']> {
    const startsAt = this.startOf(start, timeZoneAt(position));
    const intervals = possibleSessions({ startsAt, durationMin }, this.clock.now());
    const ask = { clientId, careType, position, intervals };
    const [counts, medianRate] = await Promise.all([
      this.nearby.countFree(this.database, ask, MOST_FREE_COUNTED),
      this.nearby.medianRate(this.database, ask),
    ]);
    return { ...counts, medianRate };
  }

  async make(clientId: string, asked: Asked): Reply<Routes['status']> {
    const { address, cardId, expectedCost, start, ...need } = asked;
    const place = await this.places.locateDoor(address);
    const timetable = readTimetable(
      { start: this.startOf(start, place.timeZone).toISOString(), durationMin: need.durationMin },
      place.timeZone
    );
    await this.limits.spend(REQUESTS, clientId);
    const { id } = await this.database.transaction(async (tx) => {
      await lockPayer(tx, clientId);
      const job = await this.heldJobs.create(tx, {
        ...need,
        ...place,
        ...timetable,
        clientId,
        kind: 'one_off',
        title: `Quick care: ${careTypeNames[need.careType].toLowerCase()}`,
        urgent: true,
      });
      const session = { ...sessionFor(job, tx.now, LATEST_ARRIVAL_MINUTES), reference: job.id };
      await this.heldJobs.hold(tx, job, [session], { cardId, expectedCost });
      return job;
    });
    return this.checkHold(clientId, id);
  }

  async retryHold(clientId: string, id: string, choice: PaymentChoice): Reply<Routes['status']> {
    await this.heldJobs.retryHold({ id, clientId, urgent: true }, choice);
    return this.checkHold(clientId, id);
  }

  async checkHold(clientId: string, id: string): Reply<Routes['status']> {
    await this.heldJobs.awaitHold(clientId, id);
    return this.status(clientId, id);
  }

  async status(clientId: string, id: string): Reply<Routes['status']> {
    const job = await this.views.detail(clientId, id);
    if (!job.urgent) throw Refusal.notFound('request');
    const [progress, payment] = await Promise.all([
      this.database.one<{
        alertedCount: number;
        overAllowanceCount: number;
        sessionId: string | null;
      }>(
        sql`SELECT count(*) AS alerted_count,
            count(*) FILTER (WHERE over_allowance) AS over_allowance_count,
            (SELECT id FROM sessions WHERE booking_id = ${job.bookingId}) AS session_id
          FROM quick_care_alerts WHERE job_id = ${id}`,
        { prepared: true }
      ),
      job.status === 'awaiting_hold' ? this.charges.outcome(this.database, id) : null,
    ]);
    return { ...job, ...progress, payment, wantedNow: isWantedNow(job, this.clock.now()) };
  }

  private startOf(start: Asked['start'], timeZone: string): Date {
    const now = this.clock.now();
    const startsAt = start ? readInstant(start, timeZone) : now;
    if (startsAt > shifted(now, QUICK_CARE_HOURS_AHEAD * HOUR_MS)) {
      throw Refusal.invalid({
        start: `Quick care starts within ${QUICK_CARE_HOURS_AHEAD} hours. For later, post a job.`,
      });
    }
    return isWantedNow({ startsAt }, now) ? now : startsAt;
  }
}
