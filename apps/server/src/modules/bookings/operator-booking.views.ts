import { Injectable } from '@nestjs/common';
import {
  idField,
  instantField,
  type bookingOperatorRoutes,
  type operatorBookingSchema,
  type Page,
  type PageQuery,
  type operatorSessionSchema,
  type RouteInput,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { MembersService, personJson } from '#modules/accounts';
import {
  statementChargesJson,
  statementOf,
  type OfSession,
  type StatementCharge,
} from '#modules/payments';
import { Cursor, DatabaseService, Refusal } from '#platform';
import { checksOf, type CheckFacts } from './attendance/attendance.rules';
import type { CareSession } from './sessions/session.entity';

const MEMBERS_PER_SEARCH = 200;
/** As it is typed, or pasted from a receipt. */
const RECEIPT_NUMBER = /^(?:receipt)?[\s#:]*([\da-f]{10})$/i;

type OperatorBooking = z.output<typeof operatorBookingSchema>;
type OperatorSession = z.output<typeof operatorSessionSchema>;
type SessionsQuery = RouteInput<typeof bookingOperatorRoutes.read>['query'];
type Found = OperatorBooking & { sessionId: string | null };
type SessionRow = CheckFacts &
  Pick<CareSession, 'attendance'> &
  Pick<OperatorSession, 'id' | 'status' | 'cancelReason' | 'amount'> & {
    charges: OfSession<StatementCharge> | null;
  };

const cursor = new Cursor(idField);
const sessionCursor = new Cursor(z.tuple([instantField, idField]));

const BOOKINGS = sql`
  b.id, b.status, b.end_reason, b.rate, b.created_at, j.title, j.care_type, j.time_zone,
  b.status = 'completed' AND (
    SELECT id FROM sessions WHERE booking_id = b.id AND status = 'completed'
    ORDER BY starts_at LIMIT 1) IS NULL AS missed,
  ${personJson('client')} AS client, ${personJson('caregiver')} AS caregiver
  FROM bookings b
  JOIN jobs j ON j.id = b.job_id
  JOIN users client ON client.id = b.client_id
  JOIN users caregiver ON caregiver.id = b.caregiver_id`;

function involving(members: Sql): Sql {
  return sql`(b.client_id = ANY(${members}) OR b.caregiver_id = ANY(${members}))`;
}

/** SQL for the sessions with this id or receipt number. */
function sessionsNamed(typed: string): Sql {
  const { data: id } = idField.safeParse(typed);
  const number = RECEIPT_NUMBER.exec(typed)?.[1]?.toLowerCase();
  const byNumber = number ? sql`right(id::text, 10) = ${number}` : sql`false`;
  return sql`sessions WHERE ${id ? sql`id = ${id}` : byNumber}`;
}

/** Bookings as an operator sees them. */
@Injectable()
export class OperatorBookingViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly members: MembersService
  ) {}

  async find(query: PageQuery & { q: string }): Promise<Page<Found>> {
    const before = cursor.read(query.cursor);
    const rows = await this.database.rows<Found>(
      sql`
      SELECT (SELECT id FROM ${sessionsNamed(query.q)} AND booking_id = b.id LIMIT 1) AS session_id,
      ${BOOKINGS} WHERE ${this.matching(query.q)} ${before ? sql`AND b.id < ${before}` : empty}
      ORDER BY b.id DESC LIMIT ${raw(String(query.limit + 1))}`,
      // The best plan for a name depends on how common it is.
      { prepared: query.q === '' || idField.safeParse(query.q).success }
    );
    return cursor.page(rows, query.limit, ({ id }) => id);
  }

  async read(id: string): Promise<OperatorBooking & { isSeries: boolean }> {
    const booking = await this.database.row<OperatorBooking & { isSeries: boolean }>(
      sql`
        SELECT (SELECT min(starts_at) < max(starts_at) FROM sessions WHERE booking_id = b.id) IS TRUE
          AS is_series, ${BOOKINGS} WHERE b.id = ${id}`,
      { prepared: true }
    );
    if (!booking) throw Refusal.notFound('booking');
    return booking;
  }

  async sessionsOf(bookingId: string, query: SessionsQuery): Promise<Page<OperatorSession>> {
    const { sessionId, from, limit } = query;
    const after = sessionCursor.read(query.cursor);
    const zone = sql`(SELECT time_zone FROM jobs JOIN bookings b ON b.job_id = jobs.id WHERE b.id = ${bookingId})`;
    const rows = await this.database.rows<SessionRow>(
      sql`
        SELECT id, status, cancel_reason, amount, attendance, starts_at, ends_at, check_in_at,
          check_in_distance_m, arrival_confirmed, check_out_at, check_out_distance_m,
          ${statementChargesJson(sql`sessions.id`)} AS charges
        FROM sessions
        WHERE booking_id = ${bookingId} AND status <> 'proposed'
          ${sessionId ? sql`AND id = ${sessionId}` : empty}
          ${from ? sql`AND starts_at >= ${from}::date::timestamp AT TIME ZONE ${zone}` : empty}
          ${after ? sql`AND (starts_at, id) > (${after[0]}, ${after[1]})` : empty}
        ORDER BY starts_at, id LIMIT ${limit + 1}`,
      { prepared: true }
    );
    const { items, nextCursor } = sessionCursor.page(rows, limit, (row) => [row.startsAt, row.id]);
    return {
      nextCursor,
      items: items.map((session) => ({
        id: session.id,
        status: session.status,
        cancelReason: session.cancelReason,
        amount: session.amount,
        start: session.startsAt,
        end: session.endsAt,
        noShow: session.attendance === 'no_show',
        money: session.charges && statementOf(session.charges),
        ...checksOf(session),
      })),
    };
  }

  private matching(typed: string): Sql {
    if (typed === '') return sql`true`;
    const bySession = sql`b.id = ANY(ARRAY(SELECT booking_id FROM ${sessionsNamed(typed)}))`;
    const { data: id } = idField.safeParse(typed);
    if (id) return sql`(b.id = ${id} OR ${bySession} OR ${involving(sql`ARRAY[${id}::uuid]`)})`;
    const members = sql`ARRAY(
      SELECT u.id FROM users u WHERE ${this.members.matching(typed)} LIMIT ${MEMBERS_PER_SEARCH})`;
    return sql`(${involving(members)} OR ${bySession})`;
  }
}
