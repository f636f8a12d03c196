import { Injectable } from '@nestjs/common';
import { snapPosition, type CareType, type Interval, type Position } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { timeZoneAt } from '#modules/places';
import type { Queryable } from '#platform';
import { askRow, MATCHES, VIA } from './criteria.sql';
import { NEARNESS } from './geometry.sql';
import { ranking } from './ranking.sql';
import { anyOf } from './timing.sql';
import { TRAIT_BITS } from './traits.sql';

const NEIGHBOURS_IN_MEDIAN = 21;

interface CareAt {
  careType: CareType;
  position: Position;
}

interface CareNeed extends CareAt {
  clientId: string;
  verifiedOnly: boolean;
  /** A caregiver must be free for at least one of these. */
  intervals: readonly Interval[];
  /** Asks about this caregiver alone. */
  caregiverId?: string;
}

interface NearbyRates {
  caregivers: number;
  quartiles: [low: number, median: number, high: number] | null;
}

function seekerAt(position: Position, clientId?: string): Sql {
  const { lat, lng } = snapPosition(position);
  return sql`SELECT ${clientId}::uuid AS user_id, ${lat}::float8 AS lat, ${lng}::float8 AS lng,
    ${timeZoneAt(position)}::text AS time_zone`;
}

function nearestTo({ careType, position }: CareAt, size: number): Sql {
  const { ask, ranked } = ranking(seekerAt(position), { careType }, { sort: 'distance', size });
  return sql`SELECT ranked.id FROM ${ask}, LATERAL (${ranked}) ranked`;
}

function freeCaregivers(need: CareNeed, ending: Sql): Sql {
  const { clientId, careType, position, verifiedOnly, intervals, caregiverId } = need;
  const timing = anyOf(intervals);
  const ask = askRow(seekerAt(position, clientId), { careType, verifiedOnly }, timing);
  return sql`
    SELECT ARRAY(
      SELECT e.caregiver_id FROM search_entries e
      WHERE ${MATCHES} AND ${timing.mayBeFree} AND ${timing.isFree}
        AND ${caregiverId ? sql`e.caregiver_id = ${caregiverId}` : VIA.rate}
      ${ending}) AS ids
    FROM (${ask} OFFSET 0) ask`;
}

/** The caregivers whom a search from some position would find. */
@Injectable()
export class NearbyCaregiversService {
  /** Their ids, nearest first. */
  async free(from: Queryable, need: CareNeed): Promise<string[]> {
    const query = freeCaregivers(need, sql`ORDER BY ${NEARNESS} DESC, e.caregiver_id`);
    return (await from.one<{ ids: string[] }>(query)).ids;
  }

  /** Stops at `most`, so that it is as quick in a city as in a village. */
  async countFree(from: Queryable, need: CareNeed, most: number): Promise<number> {
    const found = freeCaregivers(need, sql`LIMIT (SELECT ${most}::int)`);
    const query = sql`SELECT cardinality(ids) AS count FROM (${found}) found`;
    return (await from.one<{ count: number }>(query, { prepared: true })).count;
  }

  /** The ids of those who offer this care, whether or not they are free. */
  async nearest(from: Queryable, care: CareAt, size: number): Promise<string[]> {
    const rows = await from.rows<{ id: string }>(nearestTo(care, size), { prepared: true });
    return rows.map(({ id }) => id);
  }

  /** In cents, among the nearest who offer this care; null if nobody does. */
  async medianRate(from: Queryable, care: CareAt): Promise<number | null> {
    return (await this.rates(from, care)).quartiles?.[1] ?? null;
  }

  /** What the nearest ask for this care, leaving one caregiver out. */
  rates(from: Queryable, care: CareAt, exceptId?: string): Promise<NearbyRates> {
    return from.one(
      sql`
        SELECT count(*) AS caregivers, percentile_disc('{0.25, 0.5, 0.75}'::float8[]) WITHIN GROUP (
          ORDER BY (SELECT hourly_rate FROM search_entries
            WHERE caregiver_id = neighbour.id AND care = ${TRAIT_BITS[care.careType]} LIMIT 1)
        ) AS quartiles
        FROM (${nearestTo(care, NEIGHBOURS_IN_MEDIAN)}) neighbour
        WHERE neighbour.id IS DISTINCT FROM ${exceptId}`,
      { prepared: true }
    );
  }
}
