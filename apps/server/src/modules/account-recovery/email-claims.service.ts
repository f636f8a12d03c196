import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  idField,
  type EmailClaimEntry,
  type Mailbox,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import {
  accountErased,
  EmailConfirmationsService,
  emailSettled,
  lockUser,
  User,
} from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import { BalancesService, creditBalance } from '#modules/payments';
import {
  Cursor,
  DatabaseService,
  EventsService,
  newId,
  OutboxService,
  Refusal,
  type Tx,
} from '#platform';
import { EmailClaim } from './email-claim.entity';
import { emailIsConfirmed, PasswordResetsService } from './password-resets.service';

const byId = new Cursor(idField);

const ANSWERS = {
  freed: {
    subject: 'Your email is free to use on Tendnest',
    text: 'No Tendnest account has this email now. You can create your own with it in the app.',
  },
  kept: {
    subject: "We couldn't free your email on Tendnest",
    text: 'The account that has this email keeps it for now. If you think that is wrong, contact Tendnest support.',
  },
};

const emailWantedKey = (userId: string): string => `email:${userId}`;

/** Lets whoever reads a mailbox take its address back from an account that never confirmed it. */
@Injectable()
export class EmailClaimsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly outbox: OutboxService,
    private readonly resets: PasswordResetsService,
    private readonly confirmations: EmailConfirmationsService,
    private readonly balances: BalancesService,
    private readonly notifications: NotificationsService,
    private readonly auditLog: AuditLogService
  ) {}

  onModuleInit(): void {
    this.events.on(emailSettled, async (tx, { userId }) => {
      await this.close(tx, userId);
      await this.notifications.withdraw(tx, [emailWantedKey(userId)]);
    });
    this.events.on(accountErased, (tx, { userId }) => this.close(tx, userId));
  }

  /** Leaves the code unspent, so that a claim whose reply was lost can be made again. */
  async claim(mailbox: Mailbox): Promise<'freed' | 'referred'> {
    const { user: found } = await this.resets.checkMailbox(mailbox);
    if (!found) return 'freed';
    return this.database.transaction(async (tx) => {
      const user = await lockUser(tx, found.id);
      if (user.email !== mailbox.email) return 'freed';
      if (user.emailConfirmed) throw emailIsConfirmed();
      // A suspended member must not get a fresh start in this way.
      if (user.active && !(await this.hasOpenMatters(tx, user.id))) {
        await this.free(tx, user);
        return 'freed';
      }
      await tx.rows(sql`
        INSERT INTO email_claims (id, user_id, email, created_at)
        VALUES (${newId()}, ${user.id}, ${user.email}, ${tx.now}) ON CONFLICT DO NOTHING`);
      return 'referred';
    });
  }

  async waiting({ cursor, limit }: PageQuery): Promise<Page<EmailClaimEntry>> {
    const after = byId.read(cursor);
    const rows = await this.database.rows<EmailClaimEntry & { claimId: string }>(sql`
      SELECT claim.id AS claim_id, claim.email, claim.created_at, u.id, u.display_name, u.photo_url,
        -${creditBalance(sql`u.id`, 'debts')} AS debt
      FROM email_claims claim JOIN users u ON u.id = claim.user_id
      ${after ? sql`WHERE claim.id > ${after}` : empty}
      ORDER BY claim.id LIMIT ${limit + 1}`);
    return byId.page(rows, limit, ({ claimId }) => claimId);
  }

  decide(
    operatorId: string,
    userId: string,
    { free, reason }: { free: boolean; reason: string }
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const user = await lockUser(tx, userId);
      if (!(await tx.manager.existsBy(EmailClaim, { userId }))) {
        throw Refusal.conflict('claim_closed', 'This claim has already been settled.');
      }
      await (free ? this.free(tx, user) : this.close(tx, userId));
      await this.auditLog.record(tx, operatorId, {
        action: free ? 'member.free_email' : 'member.keep_email',
        summary: `${free ? 'Freed' : 'Declined to free'} a member's email: ${reason}`,
        subjectId: userId,
      });
    });
  }

  private async hasOpenMatters(tx: Tx, userId: string): Promise<boolean> {
    const { hasOpenMoney, owedToMember, owedByMember } = await this.balances.of(tx, userId);
    if (hasOpenMoney || owedToMember > 0 || owedByMember > 0) return true;
    const session = await tx.row(sql`
      SELECT id FROM sessions
      WHERE closed_at IS NULL AND ${userId} IN (client_id, caregiver_id) LIMIT 1`);
    return session !== undefined;
  }

  private async free(tx: Tx, user: User): Promise<void> {
    await this.confirmations.release(tx, user);
    await this.notifications.send(tx, [user.id], {
      kind: 'email_released',
      title: 'Add your right email',
      body: "The email on your account is someone else's, so we took it off. Add yours in Settings.",
      subject: { type: 'account' },
      urgent: true,
      key: emailWantedKey(user.id),
    });
  }

  /** Ends a waiting claim, and tells its maker how things stand. */
  private async close(tx: Tx, userId: string): Promise<void> {
    const claim = await tx.manager.findOneBy(EmailClaim, { userId });
    if (!claim) return;
    await tx.manager.delete(EmailClaim, claim.id);
    const isKept = await tx.manager.existsBy(User, { email: claim.email });
    await this.outbox.send(tx, [
      { channel: 'mail', recipient: claim.email, ...ANSWERS[isKept ? 'kept' : 'freed'] },
    ]);
  }
}
