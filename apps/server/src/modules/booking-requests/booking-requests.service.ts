import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  type bookingRequestRoutes,
  type Interval,
  type RouteInput,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { BlocksService } from '#modules/accounts';
import { overlap, ReservationsService } from '#modules/availability';
import {
  assertStartsAhead,
  HeldJobsService,
  isOpenRequest,
  JobLifecycleService,
  JobsService,
  plannedHorizon,
  readTimetable,
  type Job,
  type Timetable,
} from '#modules/jobs';
import { lockPayer } from '#modules/payments';
import {
  Clock,
  DatabaseService,
  RateLimitsService,
  Refusal,
  type Queryable,
  type RateLimit,
  type Reply,
  type Tx,
} from '#platform';
import { BookingRequest } from './booking-request.entity';
import { LONGEST_JOURNEY_M, metresTo } from './reach.sql';
import { RegularViews } from './regular.views';
import { markSessions, requestQuote, wantedTimes } from './request.rules';

type Routes = typeof bookingRequestRoutes;

interface Pair {
  clientId: string;
  caregiverId: string;
}

const REQUESTS: RateLimit = {
  name: 'booking requests',
  allowance: 50,
  windowMs: DAY_MS,
  reason: 'You can send 50 booking requests a day.',
};

/** How a client asks one caregiver, and takes the question back. */
@Injectable()
export class BookingRequestsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly limits: RateLimitsService,
    private readonly blocks: BlocksService,
    private readonly reservations: ReservationsService,
    private readonly jobs: JobsService,
    private readonly heldJobs: HeldJobsService,
    private readonly jobLifecycle: JobLifecycleService,
    private readonly regulars: RegularViews
  ) {}

  async quote(
    clientId: string,
    asked: RouteInput<Routes['quote']>['body']
  ): Reply<Routes['quote']> {
    const { caregiverId, rate, timeZone } = asked;
    const timetable = readTimetable(asked, timeZone);
    const marks = await this.mark(
      this.database,
      { clientId, caregiverId },
      timetable,
      this.clock.now()
    );
    return requestQuote({ ...timetable, rate }, marks);
  }

  /** Resolves to the request's id, with the attempt at its hold committed. */
  async make(clientId: string, asked: RouteInput<Routes['make']>['body']): Promise<string> {
    const { caregiverId } = asked;
    const pair = { clientId, caregiverId };
    const terms = await this.jobs.termsOf(asked);
    await this.limits.spend(REQUESTS, clientId);
    return this.database.transaction(async (tx) => {
      await lockPayer(tx, clientId);
      if (!(await this.blocks.canDeal(tx, clientId, caregiverId))) {
        throw Refusal.notFound('caregiver');
      }
      const job = await this.heldJobs.create(tx, { ...terms, clientId, direct: true });
      const sessions = await this.mark(tx, pair, job, tx.now);
      await this.assertWithinReach(tx, pair, job);
      const wanted = wantedTimes(job, sessions);
      await this.assertNotAskedTwice(tx, pair, wanted);
      await tx.manager.insert(BookingRequest, { id: job.id, caregiverId, sessions });
      const held = wanted.flatMap(({ heldAs, start, end }) =>
        heldAs ? { reference: heldAs, start, end } : []
      );
      await this.heldJobs.hold(tx, job, held, asked);
      return job.id;
    });
  }

  withdraw(clientId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const job = await this.jobLifecycle.lock(tx, { id, clientId, direct: true });
      if (job.status === 'filled') {
        throw Refusal.conflict(
          'already_booked',
          'This request has become a booking. Cancel the booking instead.'
        );
      }
      await this.jobs.close(tx, job);
    });
  }

  private async mark(
    from: Queryable,
    { clientId, caregiverId }: Pair,
    timetable: Timetable,
    now: Date
  ): Promise<BookingRequest['sessions']> {
    assertStartsAhead(timetable, now);
    await this.regulars.bookable(from, clientId, caregiverId);
    const before = plannedHorizon([timetable], now);
    const busy = await this.reservations.busyTimes(from, caregiverId, now, before);
    const marks = markSessions(timetable, busy, now);
    if (Object.values(marks).some(({ heldAs }) => heldAs)) return marks;
    throw Refusal.conflict('not_free', "This caregiver isn't free then. Choose another time.");
  }

  /** Whoever has been booked around there before, as on a family's holiday, may be asked again. */
  private async assertWithinReach(tx: Tx, pair: Pair, job: Job): Promise<void> {
    const distant = await tx.row<{ town: string }>(sql`
      SELECT c.town FROM caregivers c, jobs wanted
      WHERE c.id = ${pair.caregiverId} AND wanted.id = ${job.id}
        AND ${metresTo('wanted')} > ${LONGEST_JOURNEY_M}
        AND NOT EXISTS (
          SELECT FROM bookings b JOIN jobs j ON j.id = b.job_id
          WHERE b.client_id = ${pair.clientId} AND b.caregiver_id = c.id AND b.confirmed_at IS NOT NULL
            AND metres_between(j.lat, j.lng, wanted.lat, wanted.lng) <= ${LONGEST_JOURNEY_M})`);
    if (!distant) return;
    throw Refusal.invalid({
      address: `This caregiver works around ${distant.town}, too far from your address in ${job.town}. Choose another address.`,
    });
  }

  private async assertNotAskedTwice(tx: Tx, pair: Pair, wanted: Interval[]): Promise<void> {
    const waiting = await tx.rows<Job & Pick<BookingRequest, 'sessions'>>(sql`
      SELECT j.*, r.sessions FROM jobs j JOIN booking_requests r USING (id)
      WHERE j.client_id = ${pair.clientId} AND r.caregiver_id = ${pair.caregiverId}
        AND ${isOpenRequest} AND j.expires_at > ${tx.now}`);
    const asked = waiting.flatMap((job) => wantedTimes(job, job.sessions));
    if (!asked.some((earlier) => wanted.some((time) => overlap(earlier, time)))) return;
    throw Refusal.conflict(
      'already_requested',
      'You have already asked this caregiver for that time. Withdraw that request to change it.'
    );
  }
}
