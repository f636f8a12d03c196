import { Injectable } from '@nestjs/common';
import type { bookingRequestRoutes, MemberSide, RouteOutput } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { notBlocked, personJson } from '#modules/accounts';
import { CalendarFitViews, isOpenRequest, jobSummaryAt, type Job } from '#modules/jobs';
import { ChargesService } from '#modules/payments';
import { Clock, DatabaseService, Refusal, type Caller, type Reply } from '#platform';
import type { BookingRequest } from './booking-request.entity';
import { requestQuote } from './request.rules';

type Routes = typeof bookingRequestRoutes;
type Row = Job & RouteOutput<Routes['read']> & Pick<BookingRequest, 'sessions'>;

const REQUESTS_LISTED = 100;

// A private job never reopens, so it has one booking at most.
const SOURCES = sql`booking_requests r
  JOIN jobs j ON j.id = r.id
  JOIN users client ON client.id = j.client_id
  JOIN users caregiver ON caregiver.id = r.caregiver_id
  LEFT JOIN bookings b ON b.job_id = j.id`;

const summaryAt = (now: Date): Sql => sql`${jobSummaryAt(now)}, j.expires_at,
  ${personJson('client')} AS client, ${personJson('caregiver')} AS caregiver,
  coalesce(r.named_rate, j.rate) AS rate,
  CASE WHEN r.named_rate IS NOT NULL THEN j.rate END AS first_rate,
  CASE
    WHEN b.confirmed_at IS NOT NULL THEN 'accepted'
    WHEN r.declined THEN 'declined'
    WHEN j.status = 'expired' OR j.expires_at <= ${now} OR b.end_reason <> 'client' THEN 'lapsed'
    WHEN j.status = 'closed' THEN 'withdrawn'
    WHEN j.status = 'awaiting_hold' THEN 'awaiting_hold'
    WHEN r.named_rate IS NOT NULL THEN 'countered'
    ELSE 'waiting'
  END AS state`;

function shownTo({ id, role }: Caller<MemberSide>): Sql {
  return role === 'client'
    ? sql`j.client_id = ${id}`
    : sql`r.caregiver_id = ${id} AND r.sent AND ${notBlocked(id, sql`j.client_id`)}`;
}

/** Requests as either side reads them. The caregiver gets no street, position or names. */
@Injectable()
export class RequestViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly charges: ChargesService,
    private readonly calendar: CalendarFitViews
  ) {}

  async open(reader: Caller<MemberSide>): Reply<Routes['open']> {
    const now = this.clock.now();
    const items = await this.database.rows<Row>(
      sql`SELECT ${summaryAt(now)} FROM ${SOURCES}
        WHERE ${shownTo(reader)} AND ${isOpenRequest} AND j.expires_at > ${now}
        ORDER BY j.expires_at, j.id LIMIT ${REQUESTS_LISTED}`,
      { prepared: true }
    );
    return { items };
  }

  async read(reader: Caller<MemberSide>, id: string): Reply<Routes['read']> {
    const row = await this.database.row<Row>(
      sql`SELECT j.*, ${summaryAt(this.clock.now())}, r.sessions, r.note, b.id AS booking_id,
          (SELECT s.id FROM sessions s WHERE s.booking_id = b.id AND b.confirmed_at IS NOT NULL
            ORDER BY s.closed_at IS NOT NULL, s.starts_at LIMIT 1) AS session_id,
          (SELECT metres_between(c.lat, c.lng, j.area_lat, j.area_lng) FROM caregivers c
            WHERE c.id = ${reader.id}) AS distance_m
        FROM ${SOURCES} WHERE r.id = ${id} AND ${shownTo(reader)}`,
      { prepared: true }
    );
    if (!row) throw Refusal.notFound('request');
    const quote = requestQuote(row, row.sessions);
    const isDeciding = reader.role === 'caregiver' && row.state === 'waiting';
    const [fit, payment] = await Promise.all([
      this.calendar.fit(reader.id, row, isDeciding ? quote.sessions : []),
      row.state === 'awaiting_hold' ? this.charges.outcome(this.database, id) : null,
    ]);
    const address = reader.role === 'client' ? row : undefined;
    return { ...row, ...fit, address, quote, held: quote.held, payment };
  }
}
