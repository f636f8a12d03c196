import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS } from '@tendnest/shared';
import {
  FairQueue,
  passwordsBusy,
  RateLimitsService,
  Refusal,
  Settings,
  slowHashes,
  type RateLimit,
} from '#platform';
import { isCommonPassword } from './common-passwords';

const GUESSES: RateLimit = {
  name: 'password guesses',
  allowance: 10,
  windowMs: 15 * MINUTE_MS,
  reason: 'The password was wrong 10 times.',
};

/** Keyboards compose accented letters in different ways. */
const normalised = (password: string): string => password.normalize('NFKC');

export function wrongCredentials(): Refusal {
  return new Refusal(401, 'wrong_credentials', 'Wrong email or password');
}

/** Checks passwords and limits guessing, alike for operators and members. */
@Injectable()
export class PasswordCheckService {
  private readonly networkLimit: RateLimit;
  // Few at a time, so that a crowd signing in leaves database connections for everyone else.
  private readonly attempts = new FairQueue({
    running: 4,
    runningEach: 2,
    waiting: 500,
    refusal: passwordsBusy,
  });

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

  /** Runs an attempt by somebody not signed in, within their network's allowance and in its turn. */
  attemptFrom<Result>(networkAddress: string, attempt: () => Promise<Result>): Promise<Result> {
    return this.attempts.run(networkAddress, async () => {
      await this.limits.spend(this.networkLimit, networkAddress);
      return attempt();
    });
  }

  /** For a new password, which must not be one of the first that an intruder would try. */
  async hash(account: string, password: string): Promise<string> {
    if (await isCommonPassword(normalised(password))) {
      throw Refusal.invalid({
        password: 'That password is too common. Try a few unrelated words.',
      });
    }
    return this.slowHash(account, password);
  }

  private slowHash(account: string, password: string): Promise<string> {
    return slowHashes.run(account, () => hash(normalised(password)));
  }

  /** Takes as long, and counts the same, whether or not there is a hash to check against. */
  async matches(
    account: string,
    password: string,
    passwordHash: string | null | undefined
  ): Promise<boolean> {
    await this.limits.spend(GUESSES, account);
    const right = passwordHash
      ? await slowHashes.run(account, () => verify(passwordHash, normalised(password)))
      : await this.slowHash(account, password).then(() => false);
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
