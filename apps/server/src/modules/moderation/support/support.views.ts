import { Injectable } from '@nestjs/common';
import { idField, type Page, type PageQuery, type QueuedSupportRequest } from '@tendnest/shared';
import sql, { empty, type Sql } from 'sql-template-tag';
import { personJson } from '#modules/accounts';
import { Cursor, DatabaseService } from '#platform';

const byId = new Cursor(idField);
const OLDEST_FIRST = { beyond: sql`>`, order: sql`ASC` };
const NEWEST_FIRST = { beyond: sql`<`, order: sql`DESC` };

@Injectable()
export class SupportViews {
  constructor(private readonly database: DatabaseService) {}

  of(memberId: string, query: PageQuery): Promise<Page<QueuedSupportRequest>> {
    return this.page(sql`member_id = ${memberId}`, NEWEST_FIRST, query);
  }

  queue(query: PageQuery & { view: 'open' | 'closed' }): Promise<Page<QueuedSupportRequest>> {
    return query.view === 'open'
      ? this.page(sql`closed_at IS NULL`, OLDEST_FIRST, query)
      : this.page(sql`closed_at IS NOT NULL AND NOT letter`, NEWEST_FIRST, query);
  }

  private async page(
    chosen: Sql,
    { beyond, order }: typeof OLDEST_FIRST,
    { cursor, limit }: PageQuery
  ): Promise<Page<QueuedSupportRequest>> {
    const last = byId.read(cursor);
    const rows = await this.database.rows<QueuedSupportRequest>(sql`
      SELECT r.*, (SELECT ${personJson('u')} FROM users u WHERE u.id = r.member_id) AS member,
        (SELECT answer FROM support_requests WHERE id = r.reply_to) AS in_reply_to
      FROM support_requests r WHERE ${chosen} ${last ? sql`AND r.id ${beyond} ${last}` : empty}
      ORDER BY r.id ${order} LIMIT ${limit + 1}`);
    return byId.page(rows, limit, ({ id }) => id);
  }
}
