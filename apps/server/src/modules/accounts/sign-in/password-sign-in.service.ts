import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { TokenPair } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { PasswordCheckService, wrongCredentials } from '#modules/operators';
import { DatabaseService, newId, Refusal, violates } from '#platform';
import { EmailConfirmationsService } from '../email/email-confirmations.service';
import { LoginsService } from './logins.service';
import { lockUser, User } from '../members/user.entity';

const RELEASED_ACCOUNTS_TRIED = 3;

@Injectable()
export class PasswordSignInService {
  constructor(
    @InjectRepository(User) private readonly userRepository: Repository<User>,
    private readonly database: DatabaseService,
    private readonly passwordCheck: PasswordCheckService,
    private readonly logins: LoginsService,
    private readonly confirmations: EmailConfirmationsService
  ) {}

  async signUp(displayName: string, email: string, password: string): Promise<TokenPair> {
    const passwordHash = await this.passwordCheck.hash(email, password);
    try {
      return await this.database.transaction(async (tx) => {
        const id = newId();
        await tx.manager.insert(User, { id, displayName, email, passwordHash, createdAt: tx.now });
        await this.confirmations.start(tx, id, email);
        return this.logins.start(tx, { id, active: true });
      });
    } catch (error) {
      if (!violates(error, 'users_email')) throw error;
      const message = 'That email already has an account. Sign in, or reset its password.';
      throw new Refusal(409, 'email_taken', message, { email: message });
    }
  }

  async signIn(email: string, password: string): Promise<TokenPair> {
    const checked = await this.accountOpenedBy(email, password);
    return this.database.transaction(async (tx) => {
      const user = await lockUser(tx, checked.id);
      // A password that was replaced while it was being checked must not get in.
      if (user.passwordHash !== checked.passwordHash) throw wrongCredentials();
      return this.logins.start(tx, user);
    });
  }

  private async accountOpenedBy(email: string, password: string): Promise<User> {
    const holder = await this.userRepository.findOneBy({ email });
    if ((await this.passwordCheck.matches(email, password, holder?.passwordHash)) && holder)
      return holder;
    const formerHolders = await this.userRepository.find({
      where: { releasedEmail: email },
      order: { createdAt: 'ASC' },
      take: RELEASED_ACCOUNTS_TRIED,
    });
    for (const user of formerHolders) {
      // Counted apart, or signing in here would clear the guesses at the holder's password.
      if (await this.passwordCheck.matches(`former holder ${user.id}`, password, user.passwordHash))
        return user;
    }
    throw wrongCredentials();
  }
}
