import { Injectable } from '@nestjs/common';
import { idField, type AuditEntry, type Page, type PageQuery } from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { Cursor, DatabaseService, newId, type Tx } from '#platform';
import { AuditLogEntry } from './audit-log-entry.entity';

interface OperatorAction {
  /** For programs, as "ad.create". */
  action: string;
  /** For people. It outlives deleted accounts, so it must not name a member. */
  summary: string;
  subjectId?: string;
}

const byId = new Cursor(idField);

@Injectable()
export class AuditLogService {
  constructor(private readonly database: DatabaseService) {}

  async record(tx: Tx, operatorId: string, done: OperatorAction): Promise<void> {
    await tx.manager.insert(AuditLogEntry, { id: newId(), at: tx.now, operatorId, ...done });
  }

  async page({
    cursor,
    limit,
    subjectId,
  }: PageQuery & { subjectId?: string }): Promise<Page<AuditEntry>> {
    const before = byId.read(cursor);
    const entries = await this.database.rows<AuditEntry>(sql`
      SELECT entry.id, entry.at, operators.name AS operator_name, action, summary, subject_id
      FROM audit_entries entry JOIN operators ON operators.id = entry.operator_id
      WHERE true
        ${subjectId ? sql`AND subject_id = ${subjectId}` : empty}
        ${before ? sql`AND entry.id < ${before}` : empty}
      ORDER BY entry.id DESC LIMIT ${limit + 1}`);
    return byId.page(entries, limit, ({ id }) => id);
  }
}
