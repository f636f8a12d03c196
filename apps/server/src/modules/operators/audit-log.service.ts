import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  idField,
  LATE_REASON_DAYS,
  shifted,
  type AuditEntry,
  type AuditMatter,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty, raw } from 'sql-template-tag';
import { Cursor, DatabaseService, newId, type Tx } from '#platform';
import { contextOf } from './audit-context.sql';
import { AuditLogEntry } from './audit-log-entry.entity';

interface OperatorAction {
  /** For programs, as "ad.create". */
  action: string;
  /** For people. It names no member. Typed words follow ": ", and are erased with an account. */
  summary: string;
  subjectId?: string;
  /** A further member or matter that it concerns, such as the report that led to it. */
  relatedId?: string | null;
}

interface Context {
  memberIds: string[];
  type: AuditMatter['type'] | null;
  id: string;
}

const byId = new Cursor(idField);

@Injectable()
export class AuditLogService {
  constructor(private readonly database: DatabaseService) {}

  async record(tx: Tx, operatorId: string, { relatedId, ...done }: OperatorAction): Promise<void> {
    const ids = [done.subjectId, relatedId].flatMap((id) => id ?? []);
    const found = ids.length > 0 ? await tx.rows<Context>(contextOf(ids), { prepared: true }) : [];
    const [matter = null] = found.flatMap(({ type, id }) => (type ? { type, id } : []));
    const memberIds = [...new Set(found.flatMap((context) => context.memberIds))];
    await tx.manager.insert(AuditLogEntry, {
      ...done,
      id: newId(),
      at: tx.now,
      operatorId,
      memberIds,
      matter,
      checkAt: memberIds.length > 0 ? shifted(tx.now, LATE_REASON_DAYS * DAY_MS) : null,
    });
  }

  async page({
    cursor,
    limit,
    subjectId,
  }: PageQuery & { subjectId?: string }): Promise<Page<AuditEntry>> {
    const before = byId.read(cursor);
    const entries = await this.database.rows<AuditEntry>(
      sql`
      SELECT id, at, action, summary, subject_id, matter,
        (SELECT name FROM operators WHERE id = operator_id) AS operator_name,
        (SELECT coalesce(json_agg(json_build_object('id', member_id, 'displayName',
            (SELECT display_name FROM users WHERE id = member_id))), '[]')
          FROM unnest(member_ids) member_id) AS members
      FROM audit_entries
      WHERE ${subjectId ? sql`(subject_id = ${subjectId} OR member_ids @> ${[subjectId]}::uuid[])` : sql`true`}
        ${before ? sql`AND id < ${before}` : empty}
      ORDER BY id DESC LIMIT ${raw(String(limit + 1))}`,
      { prepared: !subjectId }
    );
    return byId.page(entries, limit, ({ id }) => id);
  }
}
