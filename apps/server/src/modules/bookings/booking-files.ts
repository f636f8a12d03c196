import { Injectable } from '@nestjs/common';
import {
  idField,
  sessionStatusField,
  type bookingFileSchema,
  type Page,
  type PageQuery,
  type sessionFileSchema,
} from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { Not } from 'typeorm';
import type { z } from 'zod';
import { personJson } from '#modules/accounts';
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

function matching(text: string): Sql {
  if (text === '') return sql`true`;
  const { data: id } = idField.safeParse(text);
  if (id) {
    return sql`(b.id IN (${id}, (SELECT booking_id FROM sessions WHERE id = ${id}))
      OR ${involving(sql`ARRAY[${id}::uuid]`)})`;
  }
  // Ten digits may also be a phone number.
  const receipt = sql`b.id = ANY(ARRAY(
    SELECT booking_id FROM sessions WHERE right(id::text, 10) = ${text.toLowerCase()}))`;
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  const members = involving(sql`ARRAY(
    SELECT id FROM users
    WHERE ${text.includes('@') ? sql`email = ${text.toLowerCase()}` : sql`display_name ILIKE ${pattern}`}
    LIMIT ${MEMBERS_PER_SEARCH})`);
  return sql`(${receipt} OR ${members})`;
}

/** Bookings as an operator sees them. */
@Injectable()
export class BookingFiles {
  constructor(
    private readonly database: Database,
    private readonly charges: Charges
  ) {}

  async find(query: PageQuery & { q: string }): Promise<Page<BookingFile>> {
    const before = cursor.read(query.cursor);
    const rows = await this.database.rows<BookingFile>(sql`
      ${FILES} WHERE ${matching(query.q)} ${before ? sql`AND b.id < ${before}` : empty}
      ORDER BY b.id DESC LIMIT ${query.limit + 1}`);
    return cursor.page(rows, query.limit, ({ id }) => id);
  }

  async read(id: string): Promise<BookingFile> {
    const file = await this.database.row<BookingFile>(sql`${FILES} WHERE b.id = ${id}`, {
      prepared: true,
    });
    if (!file) throw Refusal.notFound('booking');
    return file;
  }

  async sessionsOf(bookingId: string): Promise<SessionFile[]> {
    const [sessions, statements] = await Promise.all([
      this.database.manager.find(CareSession, {
        where: { bookingId, status: Not('proposed') },
        order: { startsAt: 'ASC' },
      }),
      this.charges.statements(this.database, bookingId),
    ]);
    const money = new Map(statements.map((statement) => [statement.reference, statement]));
    return sessions.map((session) => ({
      ...session,
      ...checksOf(session),
      status: sessionStatusField.parse(session.status),
      start: session.startsAt,
      end: session.endsAt,
      money: money.get(session.id) ?? null,
    }));
  }
}
