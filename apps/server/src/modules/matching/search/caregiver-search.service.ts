import { Injectable } from '@nestjs/common';
import {
  idField,
  SEARCH_SORTS,
  type CaregiverCard,
  type Page,
  type RouteInput,
  type SearchFilters,
  type searchRoutes,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import { notBlocked } from '#modules/accounts';
import { Cursor, DatabaseService, Refusal } from '#platform';
import { askRow, familyOf, FREE_WHEN_ASKED } from './criteria.sql';
import { cardColumns, cardsFrom, type CardsRow } from './cards.sql';
import { ranking } from './ranking.sql';

const byRank = new Cursor(z.tuple([z.enum(SEARCH_SORTS), z.tuple([z.int32(), idField])]));

// The day turns at 05:00, so that 01:00 on Sunday is "Saturday night".
const LOCAL_START = sql`(ask.starts_at AT TIME ZONE ask.time_zone - interval '5 hours')`;
const FREE_AT = sql`to_char(${LOCAL_START}, 'FMDay ') ||
  (ARRAY['morning', 'afternoon', 'evening', 'night'])
    [width_bucket(date_part('hour', ${LOCAL_START}) + 5, '{5, 12, 17, 22}'::float8[])]`;

@Injectable()
export class CaregiverSearchService {
  constructor(private readonly database: DatabaseService) {}

  async page(
    clientId: string,
    { sort, cursor, limit, ...filters }: RouteInput<typeof searchRoutes.caregivers>['query']
  ): Promise<Page<CaregiverCard>> {
    const [cursorSort = sort, after] = byRank.read(cursor) ?? [];
    if (cursorSort !== sort) {
      throw Refusal.invalid({ cursor: 'The order has changed. Load the list again from the top.' });
    }
    const { ask, ranked } = ranking(familyOf(clientId), filters, { sort, after, size: limit + 1 });
    const freeAt = filters.start ? sql`${FREE_AT} AS free_at,` : empty;
    const row = await this.database.row<CardsRow>(
      sql`SELECT ${freeAt} ${cardColumns(ranked)} FROM ${ask}`,
      { prepared: true }
    );
    return byRank.page(cardsFrom<number>(row, filters), limit, ({ key, id }) => [sort, [key, id]]);
  }

  async match(
    clientId: string,
    caregiverId: string,
    filters: SearchFilters
  ): Promise<CaregiverCard> {
    const only = sql`SELECT 0 AS key, caregiver_id AS id FROM search_cards
      WHERE caregiver_id = ${caregiverId} AND ${notBlocked(clientId, caregiverId)}`;
    const freeAt = filters.start
      ? sql`(SELECT ${FREE_AT} FROM search_entries e
          WHERE e.caregiver_id = ${caregiverId} AND ${FREE_WHEN_ASKED} LIMIT 1) AS free_at,`
      : empty;
    const row = await this.database.row<CardsRow>(
      sql`SELECT ${freeAt} ${cardColumns(only)} FROM (${askRow(familyOf(clientId), filters)}) ask`,
      { prepared: true }
    );
    const [card] = cardsFrom(row, filters);
    if (!card) throw Refusal.notFound('caregiver');
    return card;
  }
}
