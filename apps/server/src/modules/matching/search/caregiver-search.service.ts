import { Injectable } from '@nestjs/common';
import {
  idField,
  SEARCH_SORTS,
  type RouteInput,
  type SearchFilters,
  type searchRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { notBlocked } from '#modules/accounts';
import { Clock, Cursor, DatabaseService, Refusal } from '#platform';
import { askRow, familyOf } from './criteria.sql';
import { cardColumns, cardPageJson, cardsFrom, type CardsRow } from './cards.sql';
import { ranking } from './ranking.sql';
import type { Match } from './reasons.rules';
import { timingOf } from './timing.sql';

const byRank = new Cursor(z.tuple([z.enum(SEARCH_SORTS), z.tuple([z.int32(), idField])]));

@Injectable()
export class CaregiverSearchService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async pageJson(
    clientId: string,
    { sort, cursor, limit, ...filters }: RouteInput<typeof searchRoutes.caregivers>['query']
  ): Promise<string> {
    const [cursorSort = sort, after] = byRank.read(cursor) ?? [];
    if (cursorSort !== sort) {
      throw Refusal.invalid({ cursor: 'The order has changed. Load the list again from the top.' });
    }
    const family = familyOf(clientId, this.clock.now(), filters);
    const { ask, ranked } = ranking(family, filters, { sort, after, size: limit + 1 });
    const row = await this.database.row<CardsRow>(
      sql`SELECT ${cardColumns(ranked, timingOf(filters).reason)} FROM ${ask}`,
      { prepared: true }
    );
    const cards = cardsFrom(row, filters);
    return cardPageJson(byRank.page(cards, limit, ({ key, id }) => [sort, [Number(key), id]]));
  }

  async match(clientId: string, caregiverId: string, filters: SearchFilters): Promise<Match> {
    const [card] = cardsFrom(await this.cardRow(clientId, caregiverId, filters), filters);
    if (!card) throw Refusal.notFound('caregiver');
    return card.match;
  }

  /** Null where the member has no family's profile, or the caregiver is not listed. */
  async matchIfAny(
    memberId: string,
    caregiverId: string,
    filters: SearchFilters
  ): Promise<Match | null> {
    const row = await this.cardRow(memberId, caregiverId, filters);
    return (row && cardsFrom(row, filters)[0]?.match) ?? null;
  }

  private cardRow(
    clientId: string,
    caregiverId: string,
    filters: SearchFilters
  ): Promise<CardsRow | undefined> {
    const { isFree, reason } = timingOf(filters);
    const only = sql`SELECT 0 AS key, ${caregiverId}::uuid AS id
      WHERE ${notBlocked(clientId, caregiverId)}`;
    const freeThen = sql`(SELECT ${reason} FROM search_entries e
      WHERE e.caregiver_id = ${caregiverId} AND ${isFree} LIMIT 1)`;
    const ask = askRow(familyOf(clientId, this.clock.now(), filters), filters);
    return this.database.row(
      sql`SELECT ${cardColumns(only, freeThen)} FROM (${ask} OFFSET 0) ask`,
      {
        prepared: true,
      }
    );
  }
}
