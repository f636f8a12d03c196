import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS } from '@tendnest/shared';
import { RateLimitsService, Refusal, Settings, type RateLimit } from '#platform';

const GUESSES: RateLimit = {
  name: 'password guesses',
  allowance: 10,
  windowMs: 15 * MINUTE_MS,
  reason: 'The password was wrong 10 times.',
};

/** Keyboards compose accented letters in different ways, so passwords are normalised. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function wrongCredentials(): Refusal {
  return new Refusal(401, 'wrong_credentials', 'Wrong email or password');
}

/** Checks passwords and limits guessing, alike for operators and members. */
@Injectable()
export class PasswordCheckService {
  private readonly networkLimit: RateLimit;

  constructor(
    private readonly limits: RateLimitsService,
    settings: Settings
  ) {
    const allowance = Math.ceil(settings.values.REQUESTS_PER_MINUTE / 4);
    this.networkLimit = {
      name: 'sign-in attempts',
      allowance,
      windowMs: 5 * MINUTE_MS,
      reason: `One network can try to sign in ${allowance} times in 5 minutes.`,
    };
  }

  admitNetwork(networkAddress: string): Promise<void> {
    return this.limits.spend(this.networkLimit, networkAddress);
  }

  /** Takes as long, and counts the same, whether or not there is a hash to check against. */
  async matches(
    account: string,
    password: string,
    passwordHash: string | null | undefined
  ): Promise<boolean> {
    await this.limits.spend(GUESSES, account);
    const right = passwordHash
      ? await verify(passwordHash, password.normalize('NFKC'))
      : await hashPassword(password).then(() => false);
    if (right) await this.forgive(account);
    return right;
  }

  /** Gives `holder` back, or refuses in words that do not say whether there is one. */
  async admit<Holder extends { passwordHash: string | null }>(
    account: string,
    password: string,
    holder: Holder | null
  ): Promise<Holder> {
    if ((await this.matches(account, password, holder?.passwordHash)) && holder) return holder;
    throw wrongCredentials();
  }

  forgive(account: string): Promise<void> {
    return this.limits.reset(GUESSES, account);
  }
}
