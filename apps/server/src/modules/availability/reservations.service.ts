import { Injectable } from '@nestjs/common';
import type { Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { Refusal, type Queryable, type Tx } from '#platform';
import { clashReason, type ClashReason } from './is-free.sql';
import { ReservedTime } from './reserved-time.entity';

interface Reservation {
  caregiverId: string;
  clientId: string;
  sessions: readonly (Interval & { id: string })[];
}

/** Whatever books a caregiver, or must see all their bookings, takes this before the payer. */
export function lockCalendar(tx: Tx, caregiverId: string): Promise<void> {
  return tx.lock(`calendar ${caregiverId}`);
}

/** The time that bookings have taken out of each caregiver's calendar. */
@Injectable()
export class ReservationsService {
  /** Those of the intervals for which the caregiver is not free, each with the reason. */
  async clashes<Wanted extends Interval>(
    from: Queryable,
    caregiverId: string,
    intervals: readonly Wanted[],
    exceptSessionIds?: string[]
  ): Promise<(Wanted & { reason: ClashReason })[]> {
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
    return intervals.flatMap((interval, index) => {
      const verdict = verdicts[index]?.reason;
      return verdict ? { ...interval, reason: verdict } : [];
    });
  }

  /** What is left of a caregiver's sessions and time off, in order and joined where they meet. */
  busyTimes(from: Queryable, caregiverId: string, now: Date): Promise<Interval[]> {
    return from.rows<Interval>(
      sql`
      SELECT lower(stretch) AS start, upper(stretch) AS "end" FROM unnest((
        SELECT range_agg(tstzrange(starts_at, ends_at)) FROM (
          SELECT caregiver_id, starts_at, ends_at FROM reserved_time
          UNION ALL SELECT caregiver_id, starts_at, ends_at FROM time_off) busy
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
