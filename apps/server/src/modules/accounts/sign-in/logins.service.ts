import { createHmac } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted, type TokenPair } from '@tendnest/shared';
import DataLoader from 'dataloader';
import sql from 'sql-template-tag';
import { LessThan, Repository } from 'typeorm';
import {
  BackgroundService,
  CallersService,
  Clock,
  DatabaseService,
  newId,
  newSecretToken,
  RealtimeService,
  Refusal,
  tokenDigest,
  type Caller,
  type Tx,
} from '#platform';
import { Login } from './login.entity';
import type { User } from '../members/user.entity';

type Holder = Caller & { digest: string; isFirstUse: boolean };

const ACCESS_PREFIX = 'tna';
const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const REFRESH_LIFE_MS = 90 * DAY_MS;

const chainOf = (refreshToken: string): string => refreshToken.replace(/\..*/s, '');
const newSalt = (): string => newSecretToken('salt');

function pairAfter(refreshToken: string, salt: string): TokenPair {
  const derive = (use: string): string =>
    createHmac('sha256', salt).update(`${use} ${refreshToken}`).digest('base64url');
  return {
    accessToken: `${ACCESS_PREFIX}_${derive('access')}`,
    refreshToken: `${chainOf(refreshToken)}.${derive('refresh')}`,
  };
}

function storedForm({ accessToken, refreshToken }: TokenPair, now: Date): Partial<Login> {
  return {
    accessDigest: tokenDigest(accessToken),
    accessExpiresAt: shifted(now, ACCESS_LIFE_MS),
    refreshDigest: tokenDigest(refreshToken),
    refreshExpiresAt: shifted(now, REFRESH_LIFE_MS),
  };
}

/** Issues, recognises, rotates and ends members' tokens. */
@Injectable()
export class LoginsService implements OnModuleInit {
  /** Requests that arrive together share a query. Nothing is kept, so a sign-out counts at once. */
  private readonly holders = new DataLoader(
    (digests: readonly string[]) => this.findHolders(digests),
    {
      cache: false,
      maxBatchSize: 100,
      batchScheduleFn: setImmediate,
    }
  );

  constructor(
    @InjectRepository(Login) private readonly loginRepository: Repository<Login>,
    private readonly database: DatabaseService,
    private readonly callers: CallersService,
    private readonly realtime: RealtimeService,
    private readonly background: BackgroundService,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.callers.register(ACCESS_PREFIX, (token) => this.identify(token));
    this.background.repeat('forget lapsed logins', HOUR_MS, () =>
      this.loginRepository.delete({ refreshExpiresAt: LessThan(this.clock.now()) })
    );
  }

  async start(tx: Tx, { id: userId, active }: Pick<User, 'id' | 'active'>): Promise<TokenPair> {
    if (!active) {
      throw new Refusal(
        403,
        'suspended',
        'This account is suspended. Contact support if you think that is a mistake.'
      );
    }
    const chain = newSecretToken('tnr');
    const salt = newSalt();
    const pair = pairAfter(chain, salt);
    await tx.manager.insert(Login, {
      id: newId(),
      userId,
      chainDigest: tokenDigest(chain),
      salt,
      ...storedForm(pair, tx.now),
    });
    return pair;
  }

  async refresh(refreshToken: string): Promise<TokenPair> {
    // Refused outside the transaction, so that ending a stolen login is committed.
    const pair = await this.database.transaction((tx) => this.rotate(tx, refreshToken));
    if (!pair) throw new Refusal(401, 'signed_out', 'Please sign in again.');
    return pair;
  }

  signOut(loginId: string): Promise<void> {
    return this.database.transaction((tx) => this.end(tx, loginId));
  }

  async endAll(tx: Tx, userId: string, keptLoginId?: string): Promise<void> {
    for (const { id } of await tx.manager.findBy(Login, { userId })) {
      if (id !== keptLoginId) await this.end(tx, id);
    }
  }

  private async end(tx: Tx, loginId: string): Promise<void> {
    await tx.manager.delete(Login, loginId);
    this.realtime.disconnect(tx, loginId);
  }

  private async rotate(tx: Tx, refreshToken: string): Promise<TokenPair | undefined> {
    const login = await tx.manager.findOne(Login, {
      where: { chainDigest: tokenDigest(chainOf(refreshToken)) },
      lock: { mode: 'pessimistic_write' },
    });
    if (!login) return undefined;
    const digest = tokenDigest(refreshToken);
    const isRetry = digest === login.retryDigest;
    const isReused = !isRetry && digest !== login.refreshDigest;
    if (isReused || login.refreshExpiresAt <= tx.now) {
      await this.end(tx, login.id);
      return undefined;
    }
    const salt = isRetry ? login.salt : newSalt();
    const pair = pairAfter(refreshToken, salt);
    await tx.manager.update(Login, login.id, {
      ...storedForm(pair, tx.now),
      retryDigest: digest,
      salt,
    });
    return pair;
  }

  private async identify(accessToken: string): Promise<Caller | undefined> {
    const accessDigest = tokenDigest(accessToken);
    const caller = await this.holders.load(accessDigest);
    if (caller?.isFirstUse) {
      await this.loginRepository.update({ accessDigest }, { retryDigest: null });
    }
    return caller;
  }

  private async findHolders(accessDigests: readonly string[]): Promise<(Holder | undefined)[]> {
    // The subquery hides how many there are, so that one plan serves every batch.
    const holders = await this.database.rows<Holder>(
      sql`
        SELECT digest, holder.* FROM unnest((SELECT ${accessDigests}::text[])) digest, LATERAL (
          SELECT users.id, users.role, logins.id AS login_id, retry_digest IS NOT NULL AS is_first_use
          FROM logins JOIN users ON users.id = logins.user_id
          WHERE access_digest = digest AND access_expires_at > ${this.clock.now()} AND users.active
          LIMIT 1) holder`,
      { prepared: true }
    );
    return accessDigests.map((wanted) => holders.find(({ digest }) => digest === wanted));
  }
}
