import { Injectable } from '@nestjs/common';
import {
  CARE_TYPES,
  MOST_UNFILTERED_COUNTED,
  SPOKEN_LANGUAGES,
  type SearchFilterName,
  type SearchFilters,
  type searchRoutes,
} from '@tendnest/shared';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { DatabaseService, type Reply } from '#platform';
import { askRow, familyOf, FREE_WHEN_ASKED, VIA } from './criteria.sql';
import { setupNeeded } from './cards.sql';
import { NEARNESS } from './geometry.sql';
import { ANY_CARE, FLAG_TRAITS, maskLiteral, type Trait } from './traits.sql';

const LACKING = sql`(ask.traits & (~e.traits))`;
const lacks = (...traits: Trait[]): Sql => sql`${LACKING} & ${maskLiteral(...traits)} <> 0`;
const hasOneBitAtMost = (bits: Sql): Sql => sql`${bits} & (${bits} - 1) = 0`;

const FAILS: [SearchFilterName, Sql][] = [
  ['distance', sql`${NEARNESS} <= ask.reach`],
  ['rate', sql`e.hourly_rate NOT BETWEEN ask.min_rate AND ask.max_rate`],
  ['rating', sql`e.star_tenths < ask.star_tenths`],
  ['careType', lacks(...CARE_TYPES)],
  ['language', lacks(...SPOKEN_LANGUAGES)],
  ...FLAG_TRAITS.map((flag): [SearchFilterName, Sql] => [flag, lacks(flag)]),
];

/** One bit for each of FAILS that entry `e` fails. */
const FAILED = join(
  FAILS.map(([, fails], index) => sql`CASE WHEN ${fails} THEN ${raw(`${2 ** index}`)} ELSE 0 END`),
  ' + '
);

const IN_REACH = sql`
  FROM search_entries e
  WHERE ${VIA.rate} AND e.area = ask.area AND e.care = ${raw(`${ANY_CARE}`)}
    AND ${NEARNESS} > e.reach AND e.caregiver_id <> ALL(ask.blocked)`;

const COUNTS = sql`
  (SELECT count(*) FROM (SELECT ${IN_REACH} LIMIT ${raw(`${MOST_UNFILTERED_COUNTED}`)}) everybody)
    AS unfiltered,
  ARRAY(
    SELECT json_build_array(failed, free, count(*)) FROM (
      SELECT failed, ask.starts_at IS NULL OR ${FREE_WHEN_ASKED} AS free FROM (
        SELECT e.caregiver_id, e.time_zone, ${FAILED} AS failed
        ${IN_REACH} AND ${hasOneBitAtMost(LACKING)} OFFSET 0) e
      WHERE ${hasOneBitAtMost(sql`failed`)} OFFSET 0) near
    GROUP BY failed, free) AS groups`;

interface Counts {
  unfiltered: number;
  groups: [failed: number, free: boolean, count: number][];
}

/** Finds which filter is worth loosening: the caregivers whom it alone keeps out. */
@Injectable()
export class NearMissesService {
  constructor(private readonly database: DatabaseService) {}

  async count(clientId: string, filters: SearchFilters): Reply<typeof searchRoutes.nearMisses> {
    const counts = await this.database.row<Counts>(
      sql`SELECT ${COUNTS} FROM (${askRow(familyOf(clientId), filters)} OFFSET 0) ask`,
      { prepared: true }
    );
    if (!counts) throw setupNeeded();
    const items = counts.groups.flatMap(([failed, free, count]) => {
      if (!free) return failed === 0 ? { filter: 'when' as const, count } : [];
      const [filter] = FAILS[Math.log2(failed)] ?? [];
      return filter ? { filter, count } : [];
    });
    items.sort((a, b) => b.count - a.count || a.filter.localeCompare(b.filter));
    return { items, unfiltered: counts.unfiltered };
  }
}
