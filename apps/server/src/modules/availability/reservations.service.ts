import { Injectable } from '@nestjs/common';
import type { Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { Refusal, type Queryable, type Tx } from '#platform';
import { clashReason, type ClashReason } from './is-free.sql';
import { overlap } from './overlap.rules';
import { ReservedTime } from './reserved-time.entity';

interface Reservation {
  caregiverId: string;
  clientId: string;
  sessions: readonly (Interval & { id: string })[];
}

/** A session of a repeating booking that lies beyond the weeks reserved so far. */
export interface PromisedTime extends Interval {
  caregiverId: string;
  bookingId: string;
}

type PromiseReader = (
  from: Queryable,
  caregiverIds: string[],
  before: Date
) => Promise<PromisedTime[]>;

/** Whatever books a caregiver, or must see all their bookings, takes this before the payer. */
export function lockCalendar(tx: Tx, caregiverId: string): Promise<void> {
  return tx.lock(`calendar ${caregiverId}`);
}

/** The time that bookings have taken out of each caregiver's calendar. */
@Injectable()
export class ReservationsService {
  private readPromises!: PromiseReader;

  /** Only the bookings module, which is above this one, knows how a booking goes on. */
  learnPromisesFrom(reader: PromiseReader): void {
    this.readPromises = reader;
  }

  /** What these caregivers have promised, up to the end of the last of the intervals. */
  promisedTimes(
    from: Queryable,
    caregiverIds: string[],
    intervals: readonly Interval[]
  ): Promise<PromisedTime[]> {
    const before = intervals.reduce((latest, { end }) => Math.max(latest, end.getTime()), 0);
    return this.readPromises(from, caregiverIds, new Date(before));
  }

  /** As `clashes`, counting promised time too. A booking gives way only to earlier bookings. */
  async clashesAhead<Wanted extends Interval>(
    from: Queryable,
    caregiverId: string,
    intervals: readonly Wanted[],
    forBookingId?: string
  ): Promise<(Wanted & { reason: ClashReason })[]> {
    const promised = await this.promisedTimes(from, [caregiverId], intervals);
    const earlier = promised.filter(({ bookingId }) => !forBookingId || bookingId < forBookingId);
    const reasons = await this.reasons(from, caregiverId, intervals);
    return intervals.flatMap((interval, index) => {
      const reason = earlier.some((time) => overlap(time, interval)) ? 'booked' : reasons[index];
      return reason ? { ...interval, reason } : [];
    });
  }

  /** Those of the intervals for which the caregiver is not free, each with the reason. */
  async clashes<Wanted extends Interval>(
    from: Queryable,
    caregiverId: string,
    intervals: readonly Wanted[],
    exceptSessionIds?: string[]
  ): Promise<(Wanted & { reason: ClashReason })[]> {
    const reasons = await this.reasons(from, caregiverId, intervals, exceptSessionIds);
    return intervals.flatMap((interval, index) => {
      const reason = reasons[index];
      return reason ? { ...interval, reason } : [];
    });
  }

  private async reasons(
    from: Queryable,
    caregiverId: string,
    intervals: readonly Interval[],
    exceptSessionIds?: string[]
  ): Promise<(ClashReason | null)[]> {
    const wanted = {
      caregiverId,
      timeZone: sql`(SELECT time_zone FROM caregivers WHERE id = ${caregiverId})`,
      start: sql`wanted.starts_at`,
      end: sql`wanted.ends_at`,
    };
    const verdicts = await from.rows<{ reason: ClashReason | null }>(
      sql`
      SELECT ${clashReason(wanted, exceptSessionIds)} AS reason
      FROM unnest(
        ${intervals.map(({ start }) => start)}::timestamptz[],
        ${intervals.map(({ end }) => end)}::timestamptz[]
      ) WITH ORDINALITY AS wanted (starts_at, ends_at, position)
      ORDER BY position`,
      { prepared: true }
    );
    return verdicts.map(({ reason }) => reason);
  }

  /** Sessions, time off and what is promised up to `before`, in order and joined where they meet. */
  async busyTimes(
    from: Queryable,
    caregiverId: string,
    now: Date,
    before: Date
  ): Promise<Interval[]> {
    const promised = await this.readPromises(from, [caregiverId], before);
    return from.rows<Interval>(
      sql`
      SELECT lower(stretch) AS start, upper(stretch) AS "end" FROM unnest((
        SELECT range_agg(tstzrange(starts_at, ends_at)) FROM (
          SELECT caregiver_id, starts_at, ends_at FROM reserved_time
          UNION ALL SELECT caregiver_id, starts_at, ends_at FROM time_off
          UNION ALL SELECT ${caregiverId}::uuid, * FROM unnest(
            ${promised.map(({ start }) => start)}::timestamptz[],
            ${promised.map(({ end }) => end)}::timestamptz[])) busy
        WHERE caregiver_id = ${caregiverId} AND ends_at > ${now})) stretch
      ORDER BY 1`,
      { prepared: true }
    );
  }

  /** Reserves every session or refuses, under `lockCalendar`.  */
  async reserve(tx: Tx, { caregiverId, clientId, sessions }: Reservation): Promise<void> {
    const clashes = await this.clashes(tx, caregiverId, sessions);
    if (clashes.some(({ reason }) => reason === 'booked')) {
      throw Refusal.conflict(
        'already_booked',
        'That time overlaps a session that is already booked.'
      );
    }
    await tx.manager.insert(
      ReservedTime,
      sessions.map(({ id, start, end }) => ({
        sessionId: id,
        caregiverId,
        clientId,
        startsAt: start,
        endsAt: end,
      }))
    );
  }

  async release(tx: Tx, sessionIds: readonly string[]): Promise<void> {
    await tx.manager.delete(ReservedTime, { sessionId: In(sessionIds) });
  }
}
