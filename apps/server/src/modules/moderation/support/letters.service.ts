import { Injectable } from '@nestjs/common';
import { lockUser, type User } from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import { DatabaseService, newId, OutboxService, Refusal } from '#platform';
import { supportNotice } from './support-notice';
import { SupportRequest } from './support-request.entity';

/** A letter is an answer that nobody asked for, so it is read, replied to and erased like one. */
@Injectable()
export class LettersService {
  constructor(
    private readonly database: DatabaseService,
    private readonly outbox: OutboxService,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService
  ) {}

  send(operatorId: string, memberId: string, words: string): Promise<{ id: string }> {
    return this.database.transaction(async (tx) => {
      const member = await lockUser(tx, memberId);
      if (!this.canReach(member)) {
        throw Refusal.conflict(
          'member_unreachable',
          "This member is suspended, so can't open the app, and no confirmed email or phone reaches them."
        );
      }
      const id = newId();
      await tx.manager.insert(SupportRequest, {
        id,
        memberId,
        letter: true,
        text: '',
        answer: words,
        createdAt: tx.now,
        closedAt: tx.now,
      });
      const notice = { kind: 'support_letter', title: 'A message from Tendnest', body: words };
      await this.notifications.send(tx, [memberId], supportNotice(member, notice));
      await this.auditLog.record(tx, operatorId, {
        action: 'member.write',
        summary: 'Wrote to a member',
        subjectId: memberId,
      });
      return { id };
    });
  }

  private canReach({ active, emailConfirmed, phone }: User): boolean {
    const byMail = emailConfirmed && this.outbox.offers('mail');
    return active || byMail || (phone !== null && this.outbox.offers('sms'));
  }
}
