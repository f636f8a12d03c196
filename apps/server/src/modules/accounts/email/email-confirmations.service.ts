import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  accountChanged,
  DAY_MS,
  emailConfirmationRoutes,
  HOUR_MS,
  shifted,
} from '@tendnest/shared';
import { MoreThan, Not, Repository } from 'typeorm';
import { PasswordCheckService } from '#modules/operators';
import {
  Clock,
  DatabaseService,
  EventsService,
  newSecretToken,
  OutboxService,
  publicLink,
  RateLimitsService,
  RealtimeService,
  Refusal,
  Settings,
  tokenDigest,
  violates,
  type Queryable,
  type RateLimit,
  type Tx,
} from '#platform';
import { EmailConfirmation } from './email-confirmation.entity';
import { accountErased } from '../accounts.events';
import { MembersService } from '../members/members.service';
import { mobileNumberOf } from '../sign-in/phone-number.rules';
import { emailSettled } from './email.events';
import { securityMail } from './security-mail';
import { lockUser, User } from '../members/user.entity';

const LINK_DAYS = 3;
const LINKS: RateLimit = {
  name: 'confirmation links',
  allowance: 5,
  windowMs: HOUR_MS,
  reason: 'We can send 5 confirmation emails an hour.',
};
const NUMBERS: RateLimit = {
  name: 'phone number guesses',
  allowance: 10,
  windowMs: DAY_MS,
  reason: 'You can enter the number 10 times a day.',
};

export function nothingToConfirm(): Refusal {
  return Refusal.conflict('nothing_to_confirm', 'No email is waiting to be confirmed.');
}

/** What the account's owner knows, and a stranger who was mailed by mistake does not. */
export type Proof = 'password' | 'phone';
export type ConfirmationState = Proof | 'confirmed' | 'lapsed' | 'taken';

const proofFor = ({ passwordHash }: User): Proof => (passwordHash ? 'password' : 'phone');

@Injectable()
export class EmailConfirmationsService implements OnModuleInit {
  constructor(
    @InjectRepository(User) private readonly userRepository: Repository<User>,
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly outbox: OutboxService,
    private readonly members: MembersService,
    private readonly realtime: RealtimeService,
    private readonly limits: RateLimitsService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly settings: Settings,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.delete(EmailConfirmation, { userId })
    );
  }

  demandMail(): void {
    if (this.outbox.offers('mail')) return;
    throw Refusal.unavailable(
      'mail_not_set_up',
      "Email isn't set up here, so an address can't be confirmed."
    );
  }

  /** Sends the link again, or sends one to a new address. It never says whether that is taken. */
  async request(userId: string, email: string): Promise<void> {
    this.demandMail();
    for (const subject of [userId, email]) await this.limits.spend(LINKS, subject);
    await this.database.transaction(async (tx) => {
      await lockUser(tx, userId);
      await this.start(tx, userId, email);
    });
  }

  async start(tx: Tx, userId: string, email: string): Promise<void> {
    const token = newSecretToken('tne');
    const expiresAt = shifted(tx.now, LINK_DAYS * DAY_MS);
    await tx.manager.upsert(
      EmailConfirmation,
      { userId, email, tokenDigest: tokenDigest(token), expiresAt },
      ['userId']
    );
    if (!this.outbox.offers('mail')) return;
    const link = publicLink(this.settings, emailConfirmationRoutes.page, { token });
    await this.outbox.send(
      tx,
      [
        {
          channel: 'mail',
          recipient: email,
          subject: 'Confirm your email for Tendnest',
          text: `Open this link to confirm your email, so that receipts and urgent updates reach you and you can reset a forgotten password:\n\n${link}\n\nIt works for ${LINK_DAYS} days. If you did not ask for it, ignore this email.`,
        },
      ],
      { aboutId: userId }
    );
  }

  /** Resolves to whether a change of address was waiting. */
  async withdrawChange(tx: Tx, { id, email }: User): Promise<boolean> {
    const { affected } = await tx.manager.delete(EmailConfirmation, {
      userId: id,
      email: Not(email ?? ''),
      expiresAt: MoreThan(tx.now),
    });
    return Boolean(affected);
  }

  async cancelChange(userId: string): Promise<void> {
    await this.database.transaction(async (tx) => {
      await this.withdrawChange(tx, await lockUser(tx, userId));
    });
  }

  /** Gives an unconfirmed address back to the owner of its mailbox. */
  async release(tx: Tx, { id: userId, email }: User): Promise<void> {
    await tx.manager.update(User, userId, { email: null, releasedEmail: email });
    await tx.manager.delete(EmailConfirmation, { userId, email: email ?? '' });
    await this.announce(tx, userId);
  }

  async state(token: string): Promise<ConfirmationState> {
    const owner = await this.ownerOf(token);
    return owner ? proofFor(owner) : 'lapsed';
  }

  /** Safe to repeat. A wrong answer resolves to the proof that is still needed. */
  async confirm(token: string, answer: string): Promise<ConfirmationState> {
    const owner = await this.ownerOf(token);
    if (!owner) return 'lapsed';
    if (!(await this.isProven(owner, answer))) return proofFor(owner);
    try {
      return await this.database.transaction(async (tx) => {
        const link = await this.find(tx, token);
        if (!link) return 'lapsed';
        await this.adopt(tx, await lockUser(tx, link.userId), link.email);
        return 'confirmed';
      });
    } catch (error) {
      if (violates(error, 'users_email')) return 'taken';
      throw error;
    }
  }

  /** For when the member has been made sure of in another way. */
  async vouch(tx: Tx, userId: string): Promise<void> {
    const user = await lockUser(tx, userId);
    if (!user.email || user.emailConfirmed) throw nothingToConfirm();
    await this.adopt(tx, user, user.email);
  }

  async adopt(tx: Tx, user: User, email: string): Promise<void> {
    if (user.email !== email) await this.members.mail(tx, user.id, securityMail('email'));
    await tx.manager.update(User, user.id, { email, emailConfirmed: true, releasedEmail: null });
    await this.announce(tx, user.id);
  }

  private async announce(tx: Tx, userId: string): Promise<void> {
    await this.events.emit(tx, emailSettled, { userId });
    this.realtime.send(tx, [userId], accountChanged, {});
  }

  private async isProven({ id, passwordHash, phone }: User, answer: string): Promise<boolean> {
    if (passwordHash) return this.passwordCheck.matches(`confirming ${id}`, answer, passwordHash);
    await this.limits.spend(NUMBERS, id);
    return mobileNumberOf(answer, this.settings.values.PHONE_COUNTRY) === phone;
  }

  private async ownerOf(token: string): Promise<User | null> {
    const link = await this.find(this.database, token);
    return link && this.userRepository.findOneBy({ id: link.userId });
  }

  private find(source: Queryable, token: string): Promise<EmailConfirmation | null> {
    return source.manager.findOneBy(EmailConfirmation, {
      tokenDigest: tokenDigest(token),
      expiresAt: MoreThan(this.clock.now()),
    });
  }
}
