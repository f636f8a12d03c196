import { Injectable } from '@nestjs/common';
import type { Interval } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { In } from 'typeorm';
import { arrayOf, Refusal, type Queryable, type Tx } from '#platform';
import { clashReason, type ClashReason, type Disregarded } from './is-free.sql';
import { PromisedTime } from './promised-time.entity';
import { ReservedTime } from './reserved-time.entity';
import { busyHours } from './taken-time.sql';
import { weeklyRuns } from './weekly-runs.rules';

interface Reservation {
  caregiverId: string;
  clientId: string;
  sessions: readonly (Interval & { id: string })[];
}

/** All the sessions that a repeating booking has yet to add. */
interface Promised {
  bookingId: string;
  caregiverId: string;
  clientId: string;
  times: readonly Interval[];
}

/** Whatever books a caregiver, or must see all their bookings, takes this before the payer. */
export function lockCalendar(tx: Tx, caregiverId: string): Promise<void> {
  return tx.lock(`calendar ${caregiverId}`);
}

/** The time that bookings have taken out of each caregiver's calendar. */
@Injectable()
export class ReservationsService {
  /** Those of the intervals for which the caregiver is not free, each with the reason. */
  async clashes<Wanted extends Interval & { insteadOf?: Interval }>(
    from: Queryable,
    caregiverId: string,
    intervals: readonly Wanted[],
    disregarded: Disregarded = {}
  ): Promise<(Wanted & { reason: ClashReason })[]> {
    const wanted = {
      caregiverId,
      timeZone: sql`(SELECT time_zone FROM caregivers WHERE id = ${caregiverId})`,
      start: sql`wanted.starts_at`,
      end: sql`wanted.ends_at`,
    };
    const instants = (of: (interval: Wanted) => Date | null): Sql =>
      arrayOf('timestamptz', intervals.map(of));
    const old = { start: sql`wanted.old_start`, end: sql`wanted.old_end` };
    const verdicts = await from.rows<{ reason: ClashReason | null }>(
      sql`
      SELECT ${clashReason(wanted, old, disregarded)} AS reason
      FROM unnest(
        ${instants(({ start }) => start)},
        ${instants(({ end }) => end)},
        ${instants(({ insteadOf }) => insteadOf?.start ?? null)},
        ${instants(({ insteadOf }) => insteadOf?.end ?? null)}
      ) WITH ORDINALITY AS wanted (starts_at, ends_at, old_start, old_end, position)
      ORDER BY position`,
      { prepared: true }
    );
    return intervals.flatMap((interval, index) => {
      const reason = verdicts[index]?.reason;
      return reason ? { ...interval, reason } : [];
    });
  }

  /** Sessions and time off between two instants, in order and joined where they meet. */
  busyTimes(from: Queryable, caregiverId: string, start: Date, end: Date): Promise<Interval[]> {
    return from.rows<Interval>(
      sql`SELECT lower(stretch) AS start, upper(stretch) AS "end"
        FROM unnest(${busyHours({ caregiverId, start, end })}) stretch ORDER BY 1`,
      { prepared: true }
    );
  }

  /** Reserves every session or refuses, under `lockCalendar`.  */
  async reserve(tx: Tx, { caregiverId, clientId, sessions }: Reservation): Promise<void> {
    const reserved = await tx.rows(sql`
      INSERT INTO reserved_time (caregiver_id, client_id, session_id, starts_at, ends_at)
      SELECT ${caregiverId}::uuid, ${clientId}::uuid, * FROM unnest(
        ${sessions.map(({ id }) => id)}::uuid[],
        ${sessions.map(({ start }) => start)}::timestamptz[],
        ${sessions.map(({ end }) => end)}::timestamptz[])
      ON CONFLICT ON CONSTRAINT no_double_booking DO NOTHING RETURNING session_id`);
    if (reserved.length < sessions.length) {
      throw Refusal.conflict(
        'already_booked',
        'That time overlaps a session that is already booked.'
      );
    }
  }

  /** Replaces what each of these bookings had promised. */
  async promise(tx: Tx, bookings: readonly Promised[]): Promise<void> {
    if (bookings.length === 0) return;
    const ids = bookings.map(({ bookingId }) => bookingId);
    const rows = bookings.flatMap(({ bookingId, caregiverId, clientId, times }) =>
      weeklyRuns(times).map((run, position) => ({
        bookingId,
        position,
        caregiverId,
        clientId,
        ...run,
      }))
    );
    await tx.manager.delete(PromisedTime, { bookingId: In(ids) });
    if (rows.length === 0) return;
    await tx.rows(sql`
      INSERT INTO promised_time
        (booking_id, position, caregiver_id, client_id, starts_at, ends_at, minutes)
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS run (
        "bookingId" uuid, position int, "caregiverId" uuid, "clientId" uuid,
        "startsAt" timestamptz, "endsAt" timestamptz, minutes int)`);
  }

  async release(tx: Tx, sessionIds: readonly string[]): Promise<void> {
    await tx.manager.delete(ReservedTime, { sessionId: In(sessionIds) });
  }
}
