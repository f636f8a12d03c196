import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { CODE_MINUTES, type TokenPair } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { PasswordCheckService } from '#modules/operators';
import {
  DatabaseService,
  OutboxService,
  Refusal,
  type Caller,
  type Outgoing,
  type Tx,
} from '#platform';
import { EmailConfirmationsService } from '../email/email-confirmations.service';
import { LoginsService } from './logins.service';
import { OneTimeCodesService } from './one-time-codes.service';
import { MembersService } from '../members/members.service';
import { securityMail } from '../email/security-mail';
import { lockUser, User } from '../members/user.entity';

const RESET = 'reset password';

function resetMail(recipient: string, code: string): Outgoing {
  return {
    channel: 'mail',
    recipient,
    subject: 'Your code to reset your Tendnest password',
    text: `Your code is ${code}\n\nEnter it in the Tendnest app within ${CODE_MINUTES} minutes to choose a new password. Never share it.\n\nIf you did not ask for it, your password stays as it is.`,
  };
}

/** Checks, changes and resets a member's password. */
@Injectable()
export class PasswordsService {
  constructor(
    @InjectRepository(User) private readonly userRepository: Repository<User>,
    private readonly database: DatabaseService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly codes: OneTimeCodesService,
    private readonly confirmations: EmailConfirmationsService,
    private readonly logins: LoginsService,
    private readonly members: MembersService,
    private readonly outbox: OutboxService
  ) {}

  /** Guards what an unlocked phone alone should not do. Someone with no password passes. */
  async demand(userId: string, currentPassword: string): Promise<void> {
    const { passwordHash } = await this.userRepository.findOneByOrFail({ id: userId });
    if (!passwordHash) return;
    if (!currentPassword) throw Refusal.invalid({ currentPassword: 'Enter your password' });
    if (await this.passwordCheck.matches(userId, currentPassword, passwordHash)) return;
    throw Refusal.invalid({ currentPassword: "That password isn't right" });
  }

  async change({ id, loginId }: Caller, currentPassword: string, password: string): Promise<void> {
    await this.demand(id, currentPassword);
    const passwordHash = await this.passwordCheck.hash(id, password);
    await this.database.transaction(async (tx) => {
      const user = await lockUser(tx, id);
      if (!user.email) {
        throw Refusal.conflict(
          'email_needed',
          'Add and confirm an email first. A password works together with it.'
        );
      }
      await this.replace(tx, user, passwordHash, loginId);
    });
  }

  /** Does the same work, and gives the same answer, whether or not the account exists. */
  async sendResetCode(email: string, networkAddress: string): Promise<void> {
    if (!this.outbox.offers('mail')) {
      throw Refusal.unavailable(
        'mail_not_set_up',
        'Password reset is unavailable. Contact support for help.'
      );
    }
    const exists = await this.userRepository.existsBy({ email });
    await this.codes.issue({ purpose: RESET, address: email }, networkAddress, (code) =>
      exists ? [resetMail(email, code)] : []
    );
  }

  async reset(email: string, code: string, password: string): Promise<TokenPair> {
    const passwordHash = await this.passwordCheck.hash(email, password);
    const tokens = await this.codes.redeem({ purpose: RESET, address: email }, code, async (tx) => {
      const user = await tx.manager.findOne(User, {
        where: { email },
        lock: { mode: 'for_no_key_update' },
      });
      if (!user) throw Refusal.notFound('account');
      if (!user.emailConfirmed) {
        // A mistyped address is a stranger's, who must not reach a family's home or a caregiver's pay.
        if (user.setupFinished) {
          throw Refusal.conflict(
            'email_unconfirmed',
            "This email was never confirmed, so it can't reset the password. Sign in with your phone number if you added one, or contact support."
          );
        }
        // Somebody else may have signed up with this address, and their phone would be a way back in.
        await tx.manager.update(User, user.id, { emailConfirmed: true, phone: null });
      }
      await this.replace(tx, user, passwordHash);
      return this.logins.start(tx, user);
    });
    await this.passwordCheck.forgive(email);
    return tokens;
  }

  private async replace(
    tx: Tx,
    user: User,
    passwordHash: string,
    keptLoginId?: string
  ): Promise<void> {
    await tx.manager.update(User, user.id, { passwordHash });
    await this.confirmations.withdrawChange(tx, user);
    await this.logins.endAll(tx, user.id, keptLoginId);
    await this.members.mail(tx, user.id, securityMail('password'));
  }
}
