import { Injectable } from '@nestjs/common';
import { idField, runsOncePerKey, type Route } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Tx } from '../database/database.service';
import { RouteTableService, type BoundRoute } from '../http/route-table.service';
import type { KeyedWrite } from './keyed-write';
import { SavedWrite } from './saved-write.entity';

/** What is kept of a write so that it can be answered again. */
export type KeptAnswer = Partial<Pick<SavedWrite, 'subjectId' | 'answer'>>;

type Asker = Pick<KeyedWrite, 'caller' | 'route'>;

const collectionOf = ({ path }: Route): string | undefined => path.split('/')[1];

function idOf(thing: unknown): string | undefined {
  return idField.safeParse((thing as { id?: unknown } | undefined)?.id ?? thing).data;
}

/**
 * Answers a write for a second time. A reply that another route also gives is not stored but read
 * through that route, so it shows only what is still true and still the caller's to see.
 */
@Injectable()
export class SavedAnswersService {
  constructor(private readonly routes: RouteTableService) {}

  /** Undefined if `result`, a transaction's or a handler's, is not enough to answer from. */
  toKeep(write: KeyedWrite, result: unknown): KeptAnswer | undefined {
    const { route, params } = write;
    if (!route.response) return {};
    const reader = this.readerOf(write)?.route;
    if (reader) {
      if (!reader.params) return {};
      const named = collectionOf(reader) === collectionOf(route) ? idOf(params) : undefined;
      const subjectId = named ?? idOf(result);
      if (subjectId) return { subjectId };
    }
    const { success, data } = route.response.safeEncode(result);
    return success ? { answer: JSON.stringify(data) } : undefined;
  }

  /** What the handler would return; undefined if there is nothing to give. */
  async recall(write: Asker, { subjectId, answer }: SavedWrite): Promise<unknown> {
    if (answer) return write.route.response?.parse(JSON.parse(answer));
    const reader = this.readerOf(write);
    if (!reader || (reader.route.params && !subjectId)) return undefined;
    return reader.handle({ caller: write.caller, params: { id: subjectId } });
  }

  async eraseOwn(tx: Tx, callerId: string): Promise<void> {
    await tx.manager.delete(SavedWrite, { callerId });
  }

  /** Other people's answers that name a member go too. Their keys stay, so nothing runs twice. */
  async eraseNaming(tx: Tx, name: string): Promise<void> {
    await tx.rows(sql`
      UPDATE saved_writes SET answer = NULL WHERE (caller_id, key) IN (
        SELECT caller_id, key FROM saved_writes WHERE strpos(answer, ${`:${JSON.stringify(name)}`}) > 0
        FOR UPDATE SKIP LOCKED)`);
  }

  private readerOf({ route: write, caller }: Asker): BoundRoute | undefined {
    if (!write.response) return undefined;
    const readers = this.routes.bound.filter(
      ({ route }) =>
        route.response === write.response &&
        !runsOncePerKey(route) &&
        !(route.query ?? route.body) &&
        route.access.includes(caller.role)
    );
    // A payment's own check also waits for the provider, as the write did.
    return readers.find(({ route }) => route.repeatable) ?? readers[0];
  }
}
