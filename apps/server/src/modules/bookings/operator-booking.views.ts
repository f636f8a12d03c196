import { Injectable } from '@nestjs/common';
import {
  idField,
  type operatorBookingSchema,
  type Page,
  type PageQuery,
  type operatorSessionSchema,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { z } from 'zod';
import { MembersService, personJson } from '#modules/accounts';
import { ChargesService } from '#modules/payments';
import { Cursor, DatabaseService, Refusal } from '#platform';
import { checksOf } from './attendance/attendance.rules';
import { CareSession } from './sessions/session.entity';

const MEMBERS_PER_SEARCH = 200;

type OperatorBooking = z.output<typeof operatorBookingSchema>;
type OperatorSession = z.output<typeof operatorSessionSchema>;

const cursor = new Cursor(idField);

const BOOKINGS = sql`
  SELECT b.id, b.status, b.end_reason, b.rate, b.created_at, j.title, j.care_type, j.time_zone,
    ${personJson('client')} AS client, ${personJson('caregiver')} AS caregiver
  FROM bookings b
  JOIN jobs j ON j.id = b.job_id
  JOIN users client ON client.id = b.client_id
  JOIN users caregiver ON caregiver.id = b.caregiver_id`;

function involving(members: Sql): Sql {
  return sql`(b.client_id = ANY(${members}) OR b.caregiver_id = ANY(${members}))`;
}

/** Bookings as an operator sees them. */
@Injectable()
export class OperatorBookingViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly members: MembersService,
    private readonly charges: ChargesService
  ) {}

  async find(query: PageQuery & { q: string }): Promise<Page<OperatorBooking>> {
    const before = cursor.read(query.cursor);
    const rows = await this.database.rows<OperatorBooking>(
      sql`
      ${BOOKINGS} WHERE ${this.matching(query.q)} ${before ? sql`AND b.id < ${before}` : empty}
      ORDER BY b.id DESC LIMIT ${raw(String(query.limit + 1))}`,
      { prepared: query.q === '' }
    );
    return cursor.page(rows, query.limit, ({ id }) => id);
  }

  async read(id: string): Promise<OperatorBooking> {
    const booking = await this.database.row<OperatorBooking>(sql`${BOOKINGS} WHERE b.id = ${id}`, {
      prepared: true,
    });
    if (!booking) throw Refusal.notFound('booking');
    return booking;
  }

  /** Every session of a booking, or only the one named. */
  async sessionsOf(bookingId: string, sessionId?: string): Promise<OperatorSession[]> {
    const [sessions, statements] = await Promise.all([
      this.database.rows<CareSession & Pick<OperatorSession, 'status'>>(
        sql`
          SELECT * FROM sessions
          WHERE booking_id = ${bookingId} AND status <> 'proposed'
            ${sessionId ? sql`AND id = ${sessionId}` : empty}
          ORDER BY starts_at`,
        { prepared: true }
      ),
      this.charges.statements(this.database, bookingId, sessionId),
    ]);
    const money = new Map(statements.map((statement) => [statement.reference, statement]));
    return sessions.map((session) => ({
      ...session,
      ...checksOf(session),
      start: session.startsAt,
      end: session.endsAt,
      money: money.get(session.id) ?? null,
    }));
  }

  private matching(typed: string): Sql {
    if (typed === '') return sql`true`;
    const { data: id } = idField.safeParse(typed);
    if (id) {
      return sql`(b.id IN (${id}, (SELECT booking_id FROM sessions WHERE id = ${id}))
        OR ${involving(sql`ARRAY[${id}::uuid]`)})`;
    }
    const members = sql`ARRAY(
      SELECT u.id FROM users u WHERE ${this.members.matching(typed)} LIMIT ${MEMBERS_PER_SEARCH})`;
    const byReceiptNumber = sql`ARRAY(
      SELECT booking_id FROM sessions WHERE right(id::text, 10) = ${typed.toLowerCase()})`;
    return sql`(${involving(members)} OR b.id = ANY(${byReceiptNumber}))`;
  }
}
