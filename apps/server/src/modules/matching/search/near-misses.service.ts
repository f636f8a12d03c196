import { Injectable } from '@nestjs/common';
import {
  MOST_MISSES_COUNTED,
  type Proof,
  type SearchFilterName,
  type SearchFilters,
  type searchRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Clock, DatabaseService, type Reply } from '#platform';
import { setupNeeded } from './cards.sql';
import { familyOf } from './criteria.sql';
import { ranking } from './ranking.sql';

const FIELDS_OF_FILTER = Object.entries({
  careType: ['careType'],
  q: ['q'],
  distance: ['maxKm'],
  rate: ['minRate', 'maxRate'],
  rating: ['minRating'],
  verifiedOnly: ['verifiedOnly'],
  when: ['start', 'durationMin'],
  language: ['language'],
  nonSmoker: ['nonSmoker'],
  hasCar: ['hasCar'],
  hasVideo: ['hasVideo'],
} satisfies Record<Exclude<SearchFilterName, Proof>, (keyof SearchFilters)[]>);

/** The same search without each of its filters in turn. */
function loosenings(filters: SearchFilters): { filter: SearchFilterName; rest: SearchFilters }[] {
  const proven = [...new Set(filters.proven)];
  const used = FIELDS_OF_FILTER.filter(([, fields]) => fields.some((field) => filters[field]));
  return [
    ...used.map(([filter, fields]) => ({
      filter: filter as SearchFilterName,
      rest: { ...filters, ...Object.fromEntries(fields.map((field) => [field, undefined])) },
    })),
    ...proven.map((filter) => ({
      filter,
      rest: { ...filters, proven: proven.filter((other) => other !== filter) },
    })),
  ];
}

/** Finds which filter is worth loosening: the caregivers whom it alone keeps out. */
@Injectable()
export class NearMissesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock
  ) {}

  async count(clientId: string, filters: SearchFilters): Reply<typeof searchRoutes.nearMisses> {
    const { lat, lng } = filters;
    // The app asks only when nobody was found, so this first count has nothing to count.
    const [found, unfiltered] = await Promise.all([
      this.countFound(clientId, filters, 2 ** 30),
      this.countFound(clientId, { lat, lng }, MOST_MISSES_COUNTED),
    ]);
    const counts = await Promise.all(
      loosenings(filters).map(async ({ filter, rest }) => ({
        filter,
        count: (await this.countFound(clientId, rest, found + MOST_MISSES_COUNTED)) - found,
      }))
    );
    const items = counts
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count || a.filter.localeCompare(b.filter));
    return { items, unfiltered };
  }

  private async countFound(
    clientId: string,
    filters: SearchFilters,
    most: number
  ): Promise<number> {
    const family = familyOf(clientId, this.clock.now(), filters);
    // By distance, nobody beyond the limit is read.
    const sort = filters.maxKm ? 'distance' : 'rate';
    const { ask, ranked } = ranking(family, filters, { sort, size: most });
    const row = await this.database.row<{ count: number }>(
      sql`SELECT (SELECT count(*) FROM (${ranked}) found) AS count FROM ${ask}`,
      { prepared: true }
    );
    if (!row) throw setupNeeded();
    return row.count;
  }
}
