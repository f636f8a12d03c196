import { Injectable } from '@nestjs/common';
import {
  idField,
  type bookingFileSchema,
  type Page,
  type PageQuery,
  type sessionFileSchema,
} from '@tendnest/shared';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { z } from 'zod';
import { People, personJson } from '#modules/accounts';
import { Charges } from '#modules/payments';
import { Cursor, Database, Refusal } from '#platform';
import { checksOf } from './attendance-rules';
import { CareSession } from './session.entity';

const MEMBERS_PER_SEARCH = 200;

type BookingFile = z.output<typeof bookingFileSchema>;
type SessionFile = z.output<typeof sessionFileSchema>;

const cursor = new Cursor(idField);

const FILES = sql`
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
export class BookingFiles {
  constructor(
    private readonly database: Database,
    private readonly people: People,
    private readonly charges: Charges
  ) {}

  async find(query: PageQuery & { q: string }): Promise<Page<BookingFile>> {
    const before = cursor.read(query.cursor);
    const rows = await this.database.rows<BookingFile>(
      sql`
      ${FILES} WHERE ${this.matching(query.q)} ${before ? sql`AND b.id < ${before}` : empty}
      ORDER BY b.id DESC LIMIT ${raw(String(query.limit + 1))}`,
      { prepared: query.q === '' }
    );
    return cursor.page(rows, query.limit, ({ id }) => id);
  }

  async read(id: string): Promise<BookingFile> {
    const file = await this.database.row<BookingFile>(sql`${FILES} WHERE b.id = ${id}`, {
      prepared: true,
    });
    if (!file) throw Refusal.notFound('booking');
    return file;
  }

  /** Every session of a booking, or only the one named. */
  async sessionsOf(bookingId: string, sessionId?: string): Promise<SessionFile[]> {
    const [sessions, statements] = await Promise.all([
      this.database.rows<CareSession & Pick<SessionFile, 'status'>>(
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
      SELECT u.id FROM users u WHERE ${this.people.matching(typed)} LIMIT ${MEMBERS_PER_SEARCH})`;
    const byReceiptNumber = sql`ARRAY(
      SELECT booking_id FROM sessions WHERE right(id::text, 10) = ${typed.toLowerCase()})`;
    return sql`(${involving(members)} OR b.id = ANY(${byReceiptNumber}))`;
  }
}
