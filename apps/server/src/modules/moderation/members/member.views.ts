import { Injectable } from '@nestjs/common';
import {
  idField,
  type MemberEntry,
  type OperatorMember,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { MembersService } from '#modules/accounts';
import { Cursor, DatabaseService, Refusal } from '#platform';

const byId = new Cursor(idField);

const entryColumns = sql`u.id, u.display_name, u.photo_url, u.role, u.created_at,
  CASE WHEN u.active THEN 'active' WHEN u.deleted_at IS NULL THEN 'suspended' ELSE 'deleted' END
    AS standing,
  coalesce((SELECT town FROM caregivers WHERE id = u.id),
    (SELECT town FROM client_profiles WHERE user_id = u.id)) AS town`;

/** Members as operators see them. An email or phone number finds a member but is never shown. */
@Injectable()
export class MemberViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly members: MembersService
  ) {}

  async find({ q, cursor, limit }: PageQuery & { q: string }): Promise<Page<MemberEntry>> {
    const before = byId.read(cursor);
    const rows = await this.database.rows<MemberEntry>(sql`
      SELECT ${entryColumns} FROM users u
      WHERE u.deleted_at IS NULL ${q ? sql`AND ${this.members.matching(q)}` : empty}
        ${before ? sql`AND u.id < ${before}` : empty}
      ORDER BY u.id DESC LIMIT ${limit + 1}`);
    return byId.page(rows, limit, ({ id }) => id);
  }

  async read(id: string): Promise<OperatorMember> {
    const member = await this.database.row<OperatorMember>(
      sql`
      SELECT ${entryColumns}, c.rating_avg, coalesce(c.rating_count, 0) AS rating_count, reported.*,
        u.email IS NOT NULL AND NOT u.email_confirmed AS email_unconfirmed,
        (SELECT record FROM reputations WHERE id = u.id),
        (SELECT reason FROM standing_reasons WHERE user_id = u.id) AS standing_reason,
        (SELECT count(*) FROM sessions WHERE (client_id = u.id OR caregiver_id = u.id)
          AND closed_at IS NULL AND status = 'scheduled') AS upcoming_sessions
      FROM users u LEFT JOIN caregivers c USING (id), LATERAL (
        SELECT count(*) FILTER (WHERE status = 'open') AS open_reports,
          count(DISTINCT subject_id) FILTER (WHERE status = 'removed') AS removals
        FROM reports WHERE author_id = u.id) reported
      WHERE u.id = ${id}`,
      { prepared: true }
    );
    if (!member) throw Refusal.notFound('member');
    return member;
  }
}
