import { Injectable } from '@nestjs/common';
import type { SearchFilterName, SearchFilters, searchRoutes } from '@tendnest/shared';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { Database, type Reply } from '#platform';
import { askRow, familyOf, FREE_WHEN_ASKED, VIA } from './ask';
import { setupNeeded } from './cards';
import { NEARNESS } from './geometry';
import { ANY_CARE, FLAG_TRAITS, maskLiteral, maskOf } from './traits';

const lacks = (mask: Sql): Sql => sql`(~e.traits) & ask.traits & ${mask} <> 0`;

const FAILS: [SearchFilterName, Sql][] = [
  ['distance', sql`${NEARNESS} <= ask.reach`],
  ['rate', sql`e.hourly_rate NOT BETWEEN ask.min_rate AND ask.max_rate`],
  ['rating', sql`e.star_tenths < ask.star_tenths`],
  ['language', lacks(raw(`(~${maskOf([...FLAG_TRAITS])}::bigint)`))],
  ...FLAG_TRAITS.map((flag): [SearchFilterName, Sql] => [flag, lacks(maskLiteral(flag))]),
  ['careType', sql`ask.care <> ${raw(`${ANY_CARE}`)} AND (e.traits >> ask.care) & 1 = 0`],
];

/** One bit for each entry of FAILS that entry `e` fails. */
const FAILED = join(
  FAILS.map(([, fails], index) => sql`CASE WHEN ${fails} THEN ${raw(`${2 ** index}`)} ELSE 0 END`),
  ' + '
);

/** Finds which filter is worth loosening: the caregivers whom it alone keeps out. */
@Injectable()
export class NearMisses {
  constructor(private readonly database: Database) {}

  async count(clientId: string, filters: SearchFilters): Reply<typeof searchRoutes.nearMisses> {
    const row = await this.database.row<{ groups: [number, boolean | null, number][] | null }>(
      sql`
        SELECT (
          SELECT json_agg(json_build_array(failed, free, caregivers)) FROM (
            SELECT failed, count(*) AS caregivers,
              CASE WHEN failed & (failed - 1) = 0
                THEN ask.starts_at IS NULL OR ${FREE_WHEN_ASKED} END AS free
            FROM (
              SELECT e.caregiver_id, e.time_zone, ${FAILED} AS failed FROM search_entries e
              WHERE e.area = ask.area AND e.care = ${raw(`${ANY_CARE}`)} AND ${NEARNESS} > e.reach
                AND e.caregiver_id <> ALL(ask.blocked) AND ${VIA.position}
              OFFSET 0) e
            GROUP BY failed, free) counted
        ) AS groups
        FROM (${askRow(familyOf(clientId), filters)} OFFSET 0) ask`,
      { prepared: true }
    );
    if (!row) throw setupNeeded();
    const groups = row.groups ?? [];
    const items = groups.flatMap(([failed, free, count]) => {
      if (!free) return failed === 0 ? { filter: 'when' as const, count } : [];
      const [filter] = FAILS[Math.log2(failed)] ?? [];
      return filter ? { filter, count } : [];
    });
    return {
      items: items.sort((a, b) => b.count - a.count || a.filter.localeCompare(b.filter)),
      unfiltered: groups.reduce((total, [, , count]) => total + count, 0),
    };
  }
}
