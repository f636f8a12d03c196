import { Injectable } from '@nestjs/common';
import { snapPosition, type CareType, type Interval, type Position } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { timeZoneAt } from '#modules/places';
import type { Queryable } from '#platform';
import { askRow, MATCHES, VIA } from './criteria.sql';
import { NEARNESS } from './geometry.sql';
import { AROUND_RING, ranking } from './ranking.sql';
import { anyOf } from './timing.sql';
import { maskLiteral } from './traits.sql';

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

function nearestTo({ careType, position }: CareAt, size: number): ReturnType<typeof ranking> {
  return ranking(seekerAt(position), { careType }, { sort: 'distance', size });
}

/** `ask` is a FROM item of one row. `isFree` reads it, and tests entry `e`. */
function asking(need: CareNeed, among: Sql = VIA.rate): { ask: Sql; isFree: Sql } {
  const { clientId, careType, position, verifiedOnly, intervals } = need;
  const timing = anyOf(intervals);
  return {
    ask: sql`(${askRow(seekerAt(position, clientId), { careType, verifiedOnly }, timing)} OFFSET 0) ask`,
    isFree: sql`${MATCHES} AND ${timing.mayBeFree} AND ${timing.isFree} AND ${among}`,
  };
}

/** The caregivers whom a search from some position would find. */
@Injectable()
export class NearbyCaregiversService {
  /** Their ids, nearest first. */
  async free(from: Queryable, need: CareNeed): Promise<string[]> {
    const { ask, isFree } = asking(need);
    const query = sql`
      SELECT ARRAY(
        SELECT e.caregiver_id FROM search_entries e WHERE ${isFree}
        ORDER BY ${NEARNESS} DESC, e.caregiver_id) AS ids
      FROM ${ask}`;
    return (await from.one<{ ids: string[] }>(query, { prepared: true })).ids;
  }

  async isFree(from: Queryable, caregiverId: string, need: CareNeed): Promise<boolean> {
    const { ask, isFree } = asking(need, sql`e.caregiver_id = ${caregiverId}`);
    const query = sql`SELECT EXISTS (SELECT FROM search_entries e WHERE ${isFree}) FROM ${ask}`;
    return (await from.one<{ exists: boolean }>(query, { prepared: true })).exists;
  }

  /**
   * Each count stops at `most`, so that it is as quick in a city as in a village. The verified are
   * counted first, and so no more than `most` are found for both.
   */
  countFree(
    from: Queryable,
    need: Omit<CareNeed, 'verifiedOnly'>,
    most: number
  ): Promise<{ free: number; freeVerified: number }> {
    const { ask, isFree } = asking({ ...need, verifiedOnly: false });
    const query = sql`
      SELECT count(*) AS free, count(*) FILTER (WHERE verified) AS free_verified
      FROM ${ask}, LATERAL (
        SELECT verified FROM (VALUES (true), (false)) turn (verified), LATERAL (
          SELECT FROM search_entries e
          WHERE (e.traits & ${maskLiteral('verifiedOnly')} > 0) = verified AND ${isFree}
          OFFSET 0) in_turn
        LIMIT (SELECT ${most}::int)) found`;
    return from.one(query, { prepared: true });
  }

  /** The ids of those who offer this care, whether or not they are free. */
  async nearest(from: Queryable, care: CareAt, size: number): Promise<string[]> {
    const { ask, ranked } = nearestTo(care, size);
    const query = sql`SELECT ranked.id FROM ${ask}, LATERAL (${ranked}) ranked`;
    const rows = await from.rows<{ id: string }>(query, { prepared: true });
    return rows.map(({ id }) => id);
  }

  /** In cents, among the nearest who offer this care; null if nobody does. */
  async medianRate(from: Queryable, care: CareAt): Promise<number | null> {
    return (await this.rates(from, care)).quartiles?.[1] ?? null;
  }

  /** What the nearest ask for this care, leaving one caregiver out. */
  rates(from: Queryable, care: CareAt, exceptId?: string): Promise<NearbyRates> {
    const { ask, ranked } = nearestTo(care, NEIGHBOURS_IN_MEDIAN);
    // The rates come from the pages that found them. IS TRUE keeps the planner off the table's key.
    return from.one(
      sql`
        SELECT count(*) AS caregivers,
          percentile_disc('{0.25, 0.5, 0.75}'::float8[]) WITHIN GROUP (ORDER BY hourly_rate) AS quartiles
        FROM ${ask},
          LATERAL (
            SELECT array_agg(id) AS ids, lat_span(max(key) + 1), lng_span(ask.lat, max(key) + 1)
            FROM (${ranked}) ranked WHERE id IS DISTINCT FROM ${exceptId}) ring,
          LATERAL (
            SELECT hourly_rate FROM search_entries e
            WHERE ${AROUND_RING} AND ${MATCHES} AND (e.caregiver_id = ANY(ring.ids)) IS TRUE
            OFFSET 0) neighbour`,
      { prepared: true }
    );
  }
}
