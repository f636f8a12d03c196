import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hashRaw } from '@node-rs/argon2';
import {
  ALREADY_SAVED,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  shifted,
  type Route,
  type WriteOutcome,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { LessThanOrEqual, Repository } from 'typeorm';
import { Clock } from '../clock';
import { DatabaseService, type Tx } from '../database/database.service';
import { tokenDigest, type Caller } from '../http/callers.service';
import { Refusal } from '../http/refusal';
import { inWireForm } from '../http/request-hooks';
import { RouteTableService } from '../http/route-table.service';
import { RateLimitsService, type RateLimit } from '../limits/rate-limits.service';
import { slowHashes } from '../limits/slow-hashes';
import { BackgroundService } from '../timers/background.service';
import type { KeyedWrite } from './keyed-write';
import { SavedAnswersService, type KeptAnswer } from './saved-answers.service';
import { SavedWrite } from './saved-write.entity';

type Identity = Omit<SavedWrite, keyof KeptAnswer>;

const SLOW_DIGESTS: RateLimit = {
  name: 'writes with a password',
  allowance: 60,
  windowMs: HOUR_MS,
  reason: 'You can enter your password 60 times an hour.',
};

const nameOf = ({ method, path }: Route): string => `${method} ${path}`;

function insertion(
  { callerId, key, route, fingerprint, expiresAt }: Identity,
  kept: KeptAnswer | undefined
): Sql {
  return sql`
    INSERT INTO saved_writes AS saved (caller_id, key, route, fingerprint, expires_at, subject_id, answer)
    SELECT ${callerId}, ${key}, ${route}, ${fingerprint}, ${expiresAt}, ${kept?.subjectId}, ${kept?.answer}`;
}

/**
 * Carries a write out once per key. The key is inserted by the write's own transaction, so a crash
 * keeps both or neither, and of two tries at once, on any servers, the later one rolls back.
 */
@Injectable()
export class IdempotencyService implements OnModuleInit {
  /** The first tries that this server is at work on, by caller and key. */
  private readonly underWay = new Map<string, Promise<unknown>>();

  constructor(
    @InjectRepository(SavedWrite) private readonly savedWriteRepository: Repository<SavedWrite>,
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly background: BackgroundService,
    private readonly limits: RateLimitsService,
    private readonly answers: SavedAnswersService,
    private readonly routes: RouteTableService
  ) {}

  onModuleInit(): void {
    this.background.repeat('forget saved writes', 5 * MINUTE_MS, () =>
      this.savedWriteRepository.delete({ expiresAt: LessThanOrEqual(this.clock.now()) })
    );
  }

  once(write: KeyedWrite, handle: () => Promise<unknown>, onReplay: () => void): Promise<unknown> {
    const name = write.caller.id + write.key;
    const answer = this.answer(write, handle, onReplay);
    if (this.underWay.has(name)) return answer;
    this.underWay.set(name, answer);
    return answer.finally(() => this.underWay.delete(name));
  }

  async outcomeOf(caller: Caller, key: string): Promise<WriteOutcome> {
    await Promise.allSettled([this.underWay.get(caller.id + key)]);
    const earlier = await this.find({ callerId: caller.id, key });
    if (!earlier) return { status: 'unused' };
    const route = this.routes.list().find((each) => nameOf(each) === earlier.route);
    if (!route) return { status: 'saved' };
    if (!route.response) return { status: 'answered' };
    const reply = await this.answers.recall({ caller, route }, earlier);
    return reply
      ? { status: 'answered', answer: inWireForm(route, reply as never) }
      : { status: 'saved' };
  }

  private async answer(
    write: KeyedWrite,
    handle: () => Promise<unknown>,
    onReplay: () => void
  ): Promise<unknown> {
    const identity = await this.identify(write);
    let earlier = await this.find(identity);
    if (!earlier) {
      const progress = { hasSavedKey: false };
      try {
        return await this.carryOut(write, identity, handle, progress);
      } catch (error) {
        // A try that ran at the same moment may be why this one failed.
        if (!progress.hasSavedKey) earlier = await this.find(identity);
        else if (error instanceof Refusal && error.status < 500) await this.release(identity);
        if (!earlier) throw error;
      }
    }
    onReplay();
    return this.answerAgain(write, identity, earlier);
  }

  private async carryOut(
    write: KeyedWrite,
    identity: Identity,
    handle: () => Promise<unknown>,
    progress: { hasSavedKey: boolean }
  ): Promise<unknown> {
    let kept: KeptAnswer | undefined;
    const saveKey = async (tx: Tx, result: unknown): Promise<void> => {
      kept = this.answers.toKeep(write, result);
      const inserted = await tx.rows(
        sql`${insertion(identity, kept)} WHERE pg_current_xact_id_if_assigned() IS NOT NULL RETURNING key`,
        { prepared: true }
      );
      progress.hasSavedKey = inserted.length > 0;
    };
    const reply = await this.database.endingFirstTransaction(saveKey, handle);
    if (!progress.hasSavedKey || !kept) await this.saveLate(write, identity, reply);
    return reply;
  }

  /** For a reply that is put together after the commit, or a write of one statement. */
  private async saveLate(write: KeyedWrite, identity: Identity, reply: unknown): Promise<void> {
    await this.database.rows(
      sql`${insertion(identity, this.answers.toKeep(write, reply))}
        ON CONFLICT (caller_id, key) DO UPDATE
        SET subject_id = excluded.subject_id, answer = excluded.answer
        WHERE saved.fingerprint = excluded.fingerprint AND saved.answer IS NULL`,
      { prepared: true }
    );
  }

  private async answerAgain(
    write: KeyedWrite,
    identity: Identity,
    earlier: SavedWrite
  ): Promise<unknown> {
    if (earlier.route !== identity.route) {
      throw Refusal.conflict(ALREADY_SAVED, 'That key has been used for another request.');
    }
    const reply = await this.answers.recall(write, earlier);
    if (earlier.fingerprint !== identity.fingerprint) {
      throw Refusal.conflict(
        ALREADY_SAVED,
        "Your first try did reach us, so what you changed since then hasn't been saved.",
        reply && inWireForm(write.route, reply as never)
      );
    }
    if (reply || !write.route.response) return reply;
    throw Refusal.conflict(ALREADY_SAVED, 'Your first try went through. Nothing was done twice.');
  }

  private async identify(write: KeyedWrite): Promise<Identity> {
    const { caller, key, route, isKeyInBody } = write;
    return {
      callerId: caller.id,
      key,
      route: nameOf(route),
      fingerprint: isKeyInBody ? '' : await this.fingerprintOf(write),
      expiresAt: isKeyInBody ? null : shifted(this.clock.now(), DAY_MS),
    };
  }

  /** A quick digest of a body would let whoever copied the database guess a password in it. */
  private async fingerprintOf({ caller, key, url, body }: KeyedWrite): Promise<string> {
    const sent = JSON.stringify([url, body]);
    if (!Object.keys(body).some((field) => /password/i.test(field))) return tokenDigest(sent);
    await this.limits.spend(SLOW_DIGESTS, caller.id);
    const salt = Buffer.from(caller.id + key);
    return (await slowHashes.run(caller.id, () => hashRaw(sent, { salt }))).toString('base64url');
  }

  private async find(
    identity: Pick<Identity, 'callerId' | 'key'>
  ): Promise<SavedWrite | undefined> {
    const found = await this.database.row<SavedWrite>(
      sql`SELECT * FROM saved_writes WHERE caller_id = ${identity.callerId} AND key = ${identity.key}`,
      { prepared: true }
    );
    if (!found?.expiresAt || found.expiresAt > this.clock.now()) return found;
    await this.release(found);
    return undefined;
  }

  private async release({ callerId, key, expiresAt }: Identity): Promise<void> {
    await this.database.rows(sql`
      DELETE FROM saved_writes
      WHERE caller_id = ${callerId} AND key = ${key} AND expires_at IS NOT DISTINCT FROM ${expiresAt}`);
  }
}
