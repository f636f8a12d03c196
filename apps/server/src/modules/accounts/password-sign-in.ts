import { Injectable } from '@nestjs/common';
import type { TokenPair } from '@tendnest/shared';
import { hashPassword, PasswordGate } from '#modules/operators';
import { Database, newId, Refusal, violates } from '#platform';
import { Logins } from './logins';
import { User } from './user.entity';

@Injectable()
export class PasswordSignIn {
  constructor(
    private readonly database: Database,
    private readonly gate: PasswordGate,
    private readonly logins: Logins
  ) {}

  async signUp(displayName: string, email: string, password: string): Promise<TokenPair> {
    const passwordHash = await hashPassword(password);
    try {
      return await this.database.transaction(async (tx) => {
        const id = newId();
        await tx.manager.insert(User, { id, displayName, email, passwordHash, createdAt: tx.now });
        return this.logins.start(tx, id);
      });
    } catch (error) {
      if (!violates(error, 'users_email')) throw error;
      const message = 'That email already has an account. Sign in, or reset its password.';
      throw new Refusal(409, 'email_taken', message, { email: message });
    }
  }

  async signIn(email: string, password: string): Promise<TokenPair> {
    const found = await this.database.manager.findOneBy(User, { email });
    const user = await this.gate.admit(email, password, found);
    if (!user.active) throw new Refusal(403, 'suspended', 'This account is suspended.');
    return this.database.transaction((tx) => this.logins.start(tx, user.id));
  }
}
