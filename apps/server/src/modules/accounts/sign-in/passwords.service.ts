import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { passwordSideEffects } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { PasswordCheckService } from '#modules/operators';
import { DatabaseService, EventsService, Refusal, type Caller, type Tx } from '#platform';
import { passwordReplaced } from '../accounts.events';
import { EmailConfirmationsService } from '../email/email-confirmations.service';
import { LoginsService } from './logins.service';
import { MembersService } from '../members/members.service';
import { securityMail } from '../email/security-mail';
import { lockUser, User } from '../members/user.entity';

/** Checks and changes a member's password. */
@Injectable()
export class PasswordsService {
  constructor(
    @InjectRepository(User) private readonly userRepository: Repository<User>,
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly confirmations: EmailConfirmationsService,
    private readonly logins: LoginsService,
    private readonly members: MembersService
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
      await this.replace(tx, user, passwordHash, { keptLoginId: loginId });
    });
  }

  /** Resolves to whether it withdrew a change of email, which must not outlive the old password. */
  async replace(
    tx: Tx,
    user: User,
    passwordHash: string,
    { keptLoginId, phoneRemoved }: { keptLoginId?: string; phoneRemoved?: boolean }
  ): Promise<boolean> {
    await tx.manager.update(User, user.id, { passwordHash });
    const emailChangeWithdrawn = await this.confirmations.withdrawChange(tx, user);
    await this.logins.endAll(tx, user.id, keptLoginId);
    await this.events.emit(tx, passwordReplaced, { userId: user.id });
    const effects = passwordSideEffects({ phoneRemoved, emailChangeWithdrawn });
    await this.members.mail(tx, user.id, securityMail('password', effects));
    return emailChangeWithdrawn;
  }
}
