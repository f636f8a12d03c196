import { randomInt } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hash, verify } from '@node-rs/argon2';
import { CODE_DIGITS, CODE_MINUTES, DAY_MS, HOUR_MS, MINUTE_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { LessThanOrEqual, Repository } from 'typeorm';
import {
  BackgroundService,
  Clock,
  DatabaseService,
  OutboxService,
  RateLimitsService,
  Refusal,
  Settings,
  slowHashes,
  tokenDigest,
  type Outgoing,
  type RateLimit,
  type Tx,
} from '#platform';
import { OneTimeCode } from './one-time-code.entity';

const CODE_LIFE_MS = CODE_MINUTES * MINUTE_MS;
const TRIES = 5;

const SENDS: RateLimit[] = [
  {
    name: 'codes an hour',
    allowance: 5,
    windowMs: HOUR_MS,
    reason: 'We can send 5 codes an hour.',
  },
  { name: 'codes a day', allowance: 10, windowMs: DAY_MS, reason: 'We can send 10 codes a day.' },
];

/** A code proves that someone reads this address, and is good for this one purpose. */
export interface Challenge {
  purpose: string;
  address: string;
}

const keyOf = ({ purpose, address }: Challenge): string => tokenDigest(`${purpose} ${address}`);

/** Uses a checked code up. It refuses if another request has done so first. */
export type SpendCode = (tx: Tx) => Promise<void>;

@Injectable()
export class OneTimeCodesService implements OnModuleInit {
  private readonly networkLimit: RateLimit;

  constructor(
    @InjectRepository(OneTimeCode) private readonly oneTimeCodeRepository: Repository<OneTimeCode>,
    private readonly database: DatabaseService,
    private readonly outbox: OutboxService,
    private readonly limits: RateLimitsService,
    private readonly clock: Clock,
    private readonly background: BackgroundService,
    settings: Settings
  ) {
    const allowance = Math.ceil(settings.values.REQUESTS_PER_MINUTE / 20);
    this.networkLimit = {
      name: 'codes per network',
      allowance,
      windowMs: HOUR_MS,
      reason: `One network can ask for ${allowance} codes an hour.`,
    };
  }

  onModuleInit(): void {
    this.background.repeat('forget lapsed codes', CODE_LIFE_MS, () =>
      this.oneTimeCodeRepository.delete({ expiresAt: LessThanOrEqual(this.clock.now()) })
    );
  }

  /** Replaces any earlier code. It costs the same when `compose` gives nothing to send. */
  async issue(
    challenge: Challenge,
    networkAddress: string,
    compose: (code: string) => Outgoing[]
  ): Promise<void> {
    await this.limits.spend(this.networkLimit, networkAddress);
    for (const limit of SENDS) await this.limits.spend(limit, challenge.address);
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    // A slow hash, because a quick one of six digits is undone in a moment.
    const codeHash = await slowHashes.run(challenge.address, () => hash(code));
    await this.database.transaction(async (tx) => {
      const expiresAt = shifted(tx.now, CODE_LIFE_MS);
      await tx.manager.upsert(
        OneTimeCode,
        { key: keyOf(challenge), codeHash, expiresAt, tries: 0 },
        ['key']
      );
      await this.outbox.send(tx, compose(code), { usefulForMs: CODE_LIFE_MS, goesFirst: true });
    });
  }

  /** Spends the code together with `work`, so that a refusal from `work` leaves it usable. */
  async redeem<Result>(
    challenge: Challenge,
    code: string,
    work: (tx: Tx) => Promise<Result>
  ): Promise<Result> {
    const spend = await this.check(challenge, code);
    return this.database.transaction(async (tx) => {
      await spend(tx);
      return work(tx);
    });
  }

  /** Refuses a wrong or lapsed code, as a fault in `field`. */
  async check(challenge: Challenge, code: string, field = 'code'): Promise<SpendCode> {
    const codeRefusal = (cause: string, message: string): Refusal =>
      new Refusal(400, cause, message, { [field]: message });
    const lapsed = (): Refusal =>
      codeRefusal('code_lapsed', 'That code no longer works. Ask for a new one.');
    const key = keyOf(challenge);
    // The try is counted before it is checked, so guesses sent at once share the same five.
    const held = await this.database.row<{ codeHash: string; tries: number }>(sql`
      UPDATE one_time_codes SET tries = tries + 1
      WHERE key = ${key} AND tries < ${TRIES} AND expires_at > ${this.clock.now()}
      RETURNING code_hash, tries`);
    if (!held) throw lapsed();
    if (!(await slowHashes.run(challenge.address, () => verify(held.codeHash, code)))) {
      const advice = held.tries < TRIES ? 'Check it and try again.' : 'Ask for a new one.';
      throw codeRefusal('wrong_code', `That code isn't right. ${advice}`);
    }
    const thisCode = { key, codeHash: held.codeHash };
    await this.oneTimeCodeRepository.decrement(thisCode, 'tries', 1);
    return async (tx) => {
      const { affected } = await tx.manager.delete(OneTimeCode, thisCode);
      if (!affected) throw lapsed();
    };
  }
}
