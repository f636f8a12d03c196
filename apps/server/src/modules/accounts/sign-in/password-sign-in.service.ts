import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { TokenPair } from '@tendnest/shared';
import { Repository } from 'typeorm';
import { PasswordCheckService, wrongCredentials } from '#modules/operators';
import { DatabaseService, newId, Refusal, violates } from '#platform';
import { EmailConfirmationsService } from '../email/email-confirmations.service';
import { LoginsService } from './logins.service';
import { lockUser, User } from '../members/user.entity';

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
    const found = await this.userRepository.findOneBy({ email });
    const checked = await this.passwordCheck.admit(email, password, found);
    return this.database.transaction(async (tx) => {
      const user = await lockUser(tx, checked.id);
      // A password that was replaced while it was being checked must not get in.
      if (user.passwordHash !== checked.passwordHash) throw wrongCredentials();
      return this.logins.start(tx, user);
    });
  }
}
