import { Injectable } from '@nestjs/common';
import {
  MOST_MISSES_COUNTED,
  type Proof,
  type SearchFilterName,
  type SearchFilters,
  type searchRoutes,
} from '@tendnest/shared';
import { Clock, DatabaseService, type Reply } from '#platform';
import { setupNeeded } from './cards.sql';
import { familyOf } from './criteria.sql';
import { countsOf, type WantedCount } from './near-misses.sql';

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
    const looser = loosenings(filters);
    const upTo = (most: number): WantedCount[] =>
      looser.map(({ rest }) => ({ filters: rest, most }));
    const [found = 0, unfiltered = 0, ...first] = await this.counts(clientId, filters, [
      { filters, most: 2 ** 30 },
      { filters: { lat, lng }, most: MOST_MISSES_COUNTED },
      ...upTo(MOST_MISSES_COUNTED),
    ]);
    // The app asks only when nobody was found, and then the first counts have gone far enough.
    const counts =
      found === 0 ? first : await this.counts(clientId, filters, upTo(found + MOST_MISSES_COUNTED));
    const items = looser
      .map(({ filter }, index) => ({ filter, count: (counts[index] ?? 0) - found }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count || a.filter.localeCompare(b.filter));
    return { items, unfiltered };
  }

  private async counts(
    clientId: string,
    filters: SearchFilters,
    wanted: WantedCount[]
  ): Promise<number[]> {
    if (wanted.length === 0) return [];
    const row = await this.database.row<{ counts: number[] }>(
      countsOf(familyOf(clientId, this.clock.now(), filters), filters, wanted),
      { prepared: true }
    );
    if (!row) throw setupNeeded();
    return row.counts;
  }
}
