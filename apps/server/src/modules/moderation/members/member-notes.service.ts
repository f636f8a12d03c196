import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { accountErased, lockUser } from '#modules/accounts';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, EventsService, newId } from '#platform';
import { MemberNote } from './member-note.entity';

@Injectable()
export class MemberNotesService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly auditLog: AuditLogService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.delete(MemberNote, { memberId: userId })
    );
  }

  add(operatorId: string, memberId: string, text: string): Promise<{ id: string }> {
    return this.database.transaction(async (tx) => {
      await lockUser(tx, memberId);
      const id = newId();
      await tx.manager.insert(MemberNote, { id, memberId, operatorId, text, createdAt: tx.now });
      await this.auditLog.record(tx, operatorId, {
        action: 'member.note',
        summary: 'Kept a note on a member',
        subjectId: memberId,
      });
      return { id };
    });
  }

  /** A note that is already gone is no error. */
  remove(operatorId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const removed = await tx.row<Pick<MemberNote, 'memberId'>>(
        sql`DELETE FROM member_notes WHERE id = ${id} RETURNING member_id`
      );
      if (!removed) return;
      await this.auditLog.record(tx, operatorId, {
        action: 'member.remove_note',
        summary: 'Removed a note on a member',
        subjectId: removed.memberId,
      });
    });
  }
}
