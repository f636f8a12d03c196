import { Injectable } from '@nestjs/common';
import { CONVERSATION_REACH, type ConversationExcerpt } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, Refusal } from '#platform';
import { GROUNDS, type Grounds } from './grounds.sql';

/** The only way for an operator to read a chat. */
@Injectable()
export class ConversationsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly auditLog: AuditLogService
  ) {}

  read(operatorId: string, matter: keyof typeof GROUNDS, id: string): Promise<ConversationExcerpt> {
    return this.database.transaction(async (tx) => {
      const grounds = await tx.row<Grounds>(GROUNDS[matter](id));
      if (!grounds) throw Refusal.notFound(matter);
      const { allowed, memberIds, position, moment } = grounds;
      if (!allowed) {
        throw Refusal.conflict(
          'chat_private',
          'A chat can be read only for an open dispute, or an open report of a message, session or person.'
        );
      }
      const thread = await tx.row<{ id: string; messageCount: number; middle: number }>(sql`
        SELECT id, message_count, coalesce(${position}::int,
          (SELECT max(position) FROM messages WHERE thread_id = t.id AND sent_at <= ${moment}),
          0) AS middle
        FROM threads t
        WHERE client_id = ANY(${memberIds}) AND caregiver_id = ANY(${memberIds}) AND message_count > 0`);
      if (!thread) return { messages: [], earlier: 0, later: 0 };

      await this.auditLog.record(tx, operatorId, {
        action: 'chat.read',
        summary: `Read part of a chat, for a ${matter}`,
        subjectId: id,
        relatedId: thread.id,
      });
      const first = Math.max(1, thread.middle - CONVERSATION_REACH);
      const last = Math.min(thread.messageCount, thread.middle + CONVERSATION_REACH);
      const messages = await tx.rows<ConversationExcerpt['messages'][number]>(sql`
        SELECT id, text, image ->> 'url' AS image_url, removed, sent_at,
          (position = ${position}) IS TRUE AS reported,
          (SELECT display_name FROM users WHERE id = sender_id) AS sender_name
        FROM messages WHERE thread_id = ${thread.id} AND position BETWEEN ${first} AND ${last}
        ORDER BY position`);
      return { messages, earlier: first - 1, later: thread.messageCount - last };
    });
  }
}
