import { Injectable } from '@nestjs/common';
import {
  calendarDayAfter,
  calendarDayOf,
  instantOn,
  MINUTE_MS,
  REGULARS_LISTED,
  shifted,
  spansToSlots,
  type regularRoutes,
  type RouteInput,
  type RouteOutput,
  type WeekSpan,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { notBlocked } from '#modules/accounts';
import { ReservationsService } from '#modules/availability';
import { sessionAddress } from '#modules/bookings';
import { notTakingWork, summaryJson } from '#modules/caregivers';
import { Clock, DatabaseService, Refusal, type Queryable, type Reply } from '#platform';
import { addressInReachJson } from './reach.sql';

type Routes = typeof regularRoutes;
type Regular = RouteOutput<Routes['read']>;

interface Row extends Pick<Regular, 'lastTime'> {
  caregiver: Omit<Regular, 'lastTime'>;
  firstTime: { addressInReach: Regular['addressInReach']; spans: WeekSpan[] } | null;
}

const DAYS_MARKED = 15;

function regularOf({ caregiver, lastTime, firstTime }: Row): Regular {
  if (!firstTime) return Object.assign(caregiver, { lastTime });
  const { addressInReach, spans } = firstTime;
  return Object.assign(caregiver, { lastTime, addressInReach, usualWeek: spansToSlots(spans) });
}

/** SQL for a client's bookings, but for those that ended in a let-down with no care given. */
function bookingsOf(clientId: string): Sql {
  return sql`bookings WHERE client_id = ${clientId} AND confirmed_at IS NOT NULL AND id <> ALL(ARRAY(
    SELECT booking_id FROM sessions missed
    WHERE client_id = ${clientId} AND attendance IN ('no_show', 'late_cancellation') AND NOT EXISTS (
      SELECT FROM sessions
      WHERE booking_id = missed.booking_id AND (status = 'completed' OR closed_at IS NULL))))`;
}

/**
 * From a booking's last session to have begun, or else its first, unless an older weekly booking
 * has brought the two together since.
 */
function lastTimeJson(bookingId: Sql, now: Date): Sql {
  return sql`(
    SELECT json_build_object(
      'careType', j.care_type, 'dependantIds', j.dependant_ids, 'address', ${sessionAddress},
      'startMin', extract(epoch FROM (s.starts_at AT TIME ZONE j.time_zone)::time)::int / 60,
      'durationMin', extract(epoch FROM s.ends_at - s.starts_at)::int / 60, 'rate', s.rate)
    FROM bookings b
    JOIN sessions own ON own.id = coalesce(
      (SELECT id FROM sessions WHERE booking_id = b.id AND starts_at <= ${now}
        ORDER BY starts_at DESC LIMIT 1),
      (SELECT id FROM sessions WHERE booking_id = b.id ORDER BY starts_at LIMIT 1))
    JOIN sessions s ON s.id = coalesce(
      (SELECT id FROM sessions
        WHERE client_id = b.client_id AND caregiver_id = b.caregiver_id AND status = 'completed'
          AND starts_at > own.starts_at
        ORDER BY starts_at DESC LIMIT 1),
      own.id)
    JOIN jobs j ON j.id = (SELECT job_id FROM bookings WHERE id = s.booking_id)
    WHERE b.id = ${bookingId})`;
}

/** The select list of a `Row`, over `caregivers c JOIN users u` and their latest booking, if any. */
function regularColumns(clientId: string, bookingId: Sql, now: Date): Sql {
  return sql`${summaryJson} AS caregiver, ${lastTimeJson(bookingId, now)} AS last_time,
    CASE WHEN ${bookingId} IS NULL THEN json_build_object(
      'addressInReach', ${addressInReachJson(clientId)},
      'spans', ARRAY(SELECT ARRAY[lower(span), upper(span)]
        FROM usual_weeks, unnest(minutes) span WHERE caregiver_id = c.id)) END AS first_time`;
}

/** The caregivers whom a family books again, and what a request to one of them starts from. */
@Injectable()
export class RegularViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly reservations: ReservationsService
  ) {}

  async list(clientId: string): Reply<Routes['list']> {
    const rows = await this.database.rows<Row>(
      sql`SELECT ${regularColumns(clientId, sql`known.booking_id`, this.clock.now())}
        FROM (SELECT * FROM (
          SELECT DISTINCT ON (caregiver_id) * FROM (
            SELECT caregiver_id, 1 AS tier, id, id AS booking_id FROM ${bookingsOf(clientId)}
            UNION ALL SELECT caregiver_id, 2, id, NULL FROM favourites WHERE client_id = ${clientId}) ties
          ORDER BY caregiver_id, tier, id DESC) closest ORDER BY tier, id DESC) known
        JOIN caregivers c ON c.id = known.caregiver_id
        JOIN users u ON u.id = c.id
        WHERE c.listed AND ${notBlocked(clientId, sql`c.id`)}
        ORDER BY known.tier, known.id DESC LIMIT ${REGULARS_LISTED}`,
      { prepared: true }
    );
    return { items: rows.map(regularOf) };
  }

  async read(clientId: string, id: string): Reply<Routes['read']> {
    await this.bookable(this.database, clientId, id);
    const row = await this.database.one<Row>(
      sql`SELECT ${regularColumns(clientId, sql`latest.id`, this.clock.now())}
        FROM caregivers c JOIN users u ON u.id = c.id
        LEFT JOIN (SELECT id FROM ${bookingsOf(clientId)} AND caregiver_id = ${id}
          ORDER BY id DESC LIMIT 1) latest ON true
        WHERE c.id = ${id}`,
      { prepared: true }
    );
    return regularOf(row);
  }

  /** A client learns that a caregiver is busy, and never with what. */
  async freeDays(
    clientId: string,
    id: string,
    { startMin, durationMin }: RouteInput<Routes['freeDays']>['query']
  ): Reply<Routes['freeDays']> {
    const { timeZone } = await this.bookable(this.database, clientId, id);
    const today = calendarDayOf(this.clock.now(), timeZone);
    const times = Array.from({ length: DAYS_MARKED }, (_, ahead) => {
      const day = calendarDayAfter(today, ahead);
      const start = instantOn(day, startMin, timeZone);
      return { day, start, end: shifted(start, durationMin * MINUTE_MS) };
    });
    const clashes = await this.reservations.clashes(this.database, id, times);
    return {
      days: times.map(({ day }) => {
        const reason = clashes.find((clash) => clash.day === day)?.reason ?? 'free';
        return { day, fit: reason === 'booked' || reason === 'time_off' ? 'busy' : reason };
      }),
    };
  }

  /** Refuses unless this client may ask this caregiver. */
  async bookable(from: Queryable, clientId: string, id: string): Promise<{ timeZone: string }> {
    const found = await from.row<{ timeZone: string; listed: boolean }>(
      sql`SELECT time_zone, listed FROM caregivers c
        WHERE id = ${id} AND account_active AND ${notBlocked(clientId, sql`c.id`)}`,
      { prepared: true }
    );
    if (!found) throw Refusal.notFound('caregiver');
    if (found.listed) return found;
    throw notTakingWork();
  }
}
