import { Injectable } from '@nestjs/common';
import type { quickCareRoutes, RouteOutput } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { lockCalendar } from '#modules/availability';
import { BookingsService, CareSession } from '#modules/bookings';
import { isVerifiedFor } from '#modules/caregivers';
import {
  CalendarFitViews,
  CaregiverJobViews,
  HiringService,
  isOpen,
  JobLifecycleService,
  quoteFor,
  type Job,
} from '#modules/jobs';
import { NearbyCaregiversService } from '#modules/matching';
import { Clock, DatabaseService, Refusal, type Queryable, type Reply } from '#platform';
import { isWantedNow, possibleSessions, sessionFor } from './quick-care.rules';

type Won = RouteOutput<typeof quickCareRoutes.accept>;

/** The caregiver's side of quick care. */
@Injectable()
export class QuickCareOffersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly lifecycle: JobLifecycleService,
    private readonly hiring: HiringService,
    private readonly views: CaregiverJobViews,
    private readonly calendar: CalendarFitViews,
    private readonly bookings: BookingsService,
    private readonly nearby: NearbyCaregiversService
  ) {}

  async read(caregiverId: string, id: string): Reply<typeof quickCareRoutes.offer> {
    const now = this.clock.now();
    const job = await this.views.job(caregiverId, id);
    if (!job.urgent) throw Refusal.notFound('job');
    const offer = {
      ...job,
      quote: quoteFor(job, job.startsAt),
      arrivals: null,
      sessionId: null,
      tightJourneys: [],
    };
    const won = await this.wonBy(this.database, job, caregiverId);
    if (won) return { ...offer, chance: 'yours', sessionId: won.sessionId };
    await this.assertMaySee(this.database, job, caregiverId);
    if (!isOpen(job, now)) return { ...offer, chance: job.status === 'filled' ? 'taken' : 'over' };

    const intervals = possibleSessions(job, now);
    const [isFree, { clashes, tightJourneys }] = await Promise.all([
      this.nearby.isFree(this.database, caregiverId, { ...job, position: job, intervals }),
      this.calendar.fit(caregiverId, job, intervals),
    ]);
    const arrivals = intervals
      .filter(({ start }) => !clashes.some((clash) => clash.start === start))
      .map(({ arrivalMin }) => arrivalMin);
    return {
      ...offer,
      // The arrivals are alternatives, so one warning serves for them all.
      tightJourneys: tightJourneys.slice(0, 1),
      chance: isFree ? 'open' : 'not_free',
      arrivals: isWantedNow(job, now) ? arrivals : null,
    };
  }

  accept(caregiverId: string, id: string, arrivalMin: number | undefined): Promise<Won> {
    return this.database.transaction(async (tx) => {
      await lockCalendar(tx, caregiverId);
      const job = await this.lifecycle.lockForPair(tx, { id, urgent: true }, caregiverId);
      const earlier = await this.wonBy(tx, job, caregiverId);
      if (earlier) return earlier;
      await this.assertMaySee(tx, job, caregiverId);
      if (job.status === 'filled') {
        throw Refusal.conflict('already_taken', 'Already taken. Another caregiver was quicker.');
      }
      if (!isOpen(job, tx.now)) {
        throw Refusal.conflict('job_not_open', 'This request is no longer open.');
      }
      if (isWantedNow(job, tx.now) && arrivalMin === undefined) {
        throw Refusal.invalid({ arrivalMin: 'Care is wanted now. Say when you can arrive.' });
      }
      const session = sessionFor(job, tx.now, arrivalMin ?? 0);
      const need = { ...job, position: job, intervals: [session] };
      if (!(await this.nearby.isFree(tx, caregiverId, need))) {
        throw Refusal.conflict(
          'not_free',
          "This doesn't fit your availability, area or types of care."
        );
      }
      const { start } = session;
      const times = [{ ...session, heldAs: id }];
      const won = await this.bookings.confirmHeld(tx, { job, caregiverId, times });
      await this.hiring.takeUrgent(tx, job, { caregiverId, bookingId: won.bookingId, start });
      return won;
    });
  }

  private async wonBy(from: Queryable, job: Job, caregiverId: string): Promise<Won | undefined> {
    const { bookingId } = job;
    const session =
      bookingId && (await from.manager.findOneBy(CareSession, { bookingId, caregiverId }));
    return session ? { bookingId, sessionId: session.id } : undefined;
  }

  private async assertMaySee(from: Queryable, job: Job, caregiverId: string): Promise<void> {
    if (!job.verifiedOnly) return;
    const isVerified = await from.row(sql`
      SELECT FROM caregivers c
      WHERE c.id = ${caregiverId} AND ${isVerifiedFor(sql`c`, sql`${job.careType}::text`)}`);
    if (!isVerified) throw Refusal.notFound('job');
  }
}
