import { Injectable } from '@nestjs/common';
import { dayAndTimeText, minutesOf, type Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { readerZoneOf } from '#modules/accounts';
import { ReservationsService } from '#modules/availability';
import { Job, JobLifecycleService, wallTimeOf } from '#modules/jobs';
import { ChargeChangesService } from '#modules/payments';
import { locate } from '#modules/places';
import { Clock, EventsService, Refusal, type Queryable, type Tx } from '#platform';
import { missedAt } from '../attendance/attendance.rules';
import type { Booking } from '../booking.entity';
import { sessionsDisplaced } from '../bookings.events';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';
import { overlapping } from '../sessions/overlap.rules';
import { followedBy, retimingOf } from '../sessions/retiming.rules';
import { CareSession } from '../sessions/session.entity';
import { lastPlanned, promisedIfRetimed } from '../sessions/unplanned';
import {
  addressOf,
  bookedHoursOf,
  changesTime,
  chargeChangesOf,
  isMoved,
  isMovedLate,
  revise,
  type Change,
  type ChangePlan,
} from './change.rules';

type NewTime = Interval & { insteadOf?: Interval; isPlanned?: boolean };

const takesMore = ({ start, end, insteadOf }: NewTime): boolean =>
  !insteadOf || start < insteadOf.start || end > insteadOf.end;

/** What the planner must know to add later sessions on the new terms. */
function standingTermsOf({
  change,
  booking,
  job,
  revisions,
}: ChangePlan): Pick<Booking, 'rate' | 'retimings'> {
  const [{ session }] = revisions;
  const hours = bookedHoursOf(job, session);
  const retiming = followedBy(booking.retimings[hours], retimingOf(job, session.startsAt, change));
  return {
    rate: change.rate ?? booking.rate,
    retimings: { ...booking.retimings, ...(changesTime(change) && { [hours]: retiming }) },
  };
}

/** A job follows its booking, since it opens again if the caregiver leaves. */
function jobTimesOf({ job, revisions }: ChangePlan): Partial<Job> {
  const [{ after }] = revisions;
  if (job.weekdays) {
    const ends = revisions.map((revision) => revision.after.end.getTime());
    return { endsAt: job.endsAt && new Date(Math.max(job.endsAt.getTime(), ...ends)) };
  }
  return {
    startsAt: after.start,
    startTime: new Date(wallTimeOf(after.start, job.timeZone)).toISOString().slice(11, 19),
    durationMin: minutesOf(after),
    endsAt: after.end,
  };
}

/** Works out what a change does to a booking, and does it. */
@Injectable()
export class SessionChangesService {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly jobs: JobLifecycleService,
    private readonly reservations: ReservationsService,
    private readonly charges: ChargeChangesService,
    private readonly events: EventsService,
    private readonly clock: Clock
  ) {}

  /** A change that gives a time on the job's clocks is passed as a function of the job. */
  async plan(
    db: Queryable,
    session: CareSession,
    asked: Change | ((job: Job) => Change)
  ): Promise<ChangePlan> {
    const booking = await this.lifecycle.bookingOf(db, session);
    const job = await db.entity(Job, { id: booking.jobId });
    return this.planFor(
      db,
      { session, booking, job },
      typeof asked === 'function' ? asked(job) : asked
    );
  }

  async planFor(
    db: Queryable,
    { session: named, booking, job }: { session: CareSession; booking: Booking; job: Job },
    change: Change
  ): Promise<ChangePlan> {
    const isLater = sql`AND status = 'scheduled' AND starts_at > (SELECT ${named.startsAt}::timestamptz)`;
    const later =
      change.scope === 'rest'
        ? await db.entities(
            CareSession,
            { bookingId: booking.id },
            sql`${isLater} ORDER BY starts_at`
          )
        : [];
    return { change, booking, job, revisions: revise(job, change, named, later) };
  }

  /** Refuses, in words for that member, a change for which the calendar has no room. */
  async assertRoom(db: Queryable, plan: ChangePlan, readerId: string): Promise<void> {
    const clash = await this.clashOf(db, plan);
    if (!clash) return;
    const when = dayAndTimeText(clash.start, plan.job.timeZone, await readerZoneOf(db, readerId));
    throw Refusal.conflict(
      'already_booked',
      clash.isWithItself
        ? `Two of these sessions would overlap on ${when}.`
        : `The session on ${when} would meet another session or time off. Choose another time.`
    );
  }

  /** Where the caregiver's calendar has no room for it, if anywhere. */
  async clashOf(
    db: Queryable,
    plan: ChangePlan
  ): Promise<{ start: Date; isWithItself: boolean } | undefined> {
    const { change, booking, revisions } = plan;
    if (!changesTime(change)) return undefined;
    const times: NewTime[] = [
      ...revisions.map(({ before, after }) => ({ ...after, insteadOf: before, isPlanned: true })),
      ...(await this.laterTimesOf(db, plan)),
    ];
    const [overlap] = overlapping(times);
    if (overlap) return { start: overlap.start, isWithItself: true };
    const clashes = await this.reservations.clashes(
      db,
      booking.caregiverId,
      times.filter(takesMore),
      {
        sessionIds: revisions.map(({ session }) => session.id),
        promisesOf: change.scope === 'rest' ? booking.id : undefined,
        // By proposing or accepting, the caregiver agrees to the hours.
        usualWeek: true,
      }
    );
    // Time off beyond the planned weeks only leaves those sessions out, as it does in any booking.
    const clash = clashes.find(({ reason, isPlanned }) => reason === 'booked' || isPlanned);
    return clash && { start: clash.start, isWithItself: false };
  }

  /** Under the calendar's and the payer's locks, for a plan with no clash whose holds are in place. */
  async apply(tx: Tx, plan: ChangePlan): Promise<void> {
    const { change, booking, job, revisions } = plan;
    const isStanding = change.scope === 'rest' || !job.weekdays;
    const newHome = isStanding && change.address;
    if (newHome) {
      const atOldHome = { bookingId: booking.id, address: IsNull() };
      await tx.manager.update(CareSession, atOldHome, { address: addressOf(job) });
    }
    // The booking keeps its clocks, so that a new address alone moves no session.
    const place = newHome && { ...locate(newHome), timeZone: job.timeZone };
    await tx.manager.update(Job, job.id, { ...jobTimesOf(plan), ...place });
    await this.jobs.announce(tx, job);
    if (isStanding) await this.lifecycle.updateBooking(tx, booking, standingTermsOf(plan));

    const sessions = revisions.map((revision) => {
      const { session, after } = revision;
      return {
        ...after,
        id: session.id,
        address: newHome ? null : (change.address ?? session.address),
        dueAt: missedAt({ startsAt: after.start }),
        movedFrom: session.movedFrom ?? (isMoved(revision) ? session.startsAt : null),
        movedLate: isMovedLate(change, revision),
      };
    });
    await tx.rows(sql`
      UPDATE sessions SET starts_at = next.start, ends_at = next.end, rate = next.rate,
        amount = next.amount, address = next.address, due_at = "dueAt", moved_from = "movedFrom",
        moved_late = "movedLate"
      FROM jsonb_to_recordset(${JSON.stringify(sessions)}) AS next (
        id uuid, start timestamptz, "end" timestamptz, rate int, amount int, address jsonb,
        "dueAt" timestamptz, "movedFrom" timestamptz, "movedLate" boolean)
      WHERE sessions.id = next.id`);
    await this.reservations.release(
      tx,
      sessions.map(({ id }) => id)
    );
    await this.reservations.reserve(tx, { ...booking, sessions });
    const moved = revisions
      .filter(isMoved)
      .map(({ session, after }) => ({ ...session, startsAt: after.start }));
    await this.events.emit(tx, sessionsDisplaced, { sessions: moved, how: 'moved' });
    await this.charges.apply(tx, chargeChangesOf(plan));
  }

  /** Where the sessions that are still to be added would go. */
  private async laterTimesOf(db: Queryable, plan: ChangePlan): Promise<NewTime[]> {
    const { change, booking, job } = plan;
    if (change.scope !== 'rest' || !booking.extendAt) return [];
    const series = { booking, job, last: await lastPlanned(db, booking.id) };
    return promisedIfRetimed(series, standingTermsOf(plan).retimings, this.clock.now());
  }
}
