import {
  distanceInMetres,
  languageNames,
  type CaregiverCard,
  type Position,
  type SearchFilters,
  type SpokenLanguage,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { summaryFrom, summaryValues } from '#modules/caregivers';
import { Refusal } from '#platform';

interface Family extends Position {
  languages: SpokenLanguage[];
  wantsNonSmoker: boolean;
  wantsCar: boolean;
  budgetPerHour: number | null;
}

type StoredCard = [
  summary: unknown[],
  lat: number,
  lng: number,
  languages: SpokenLanguage[],
  nonSmoker: boolean,
  hasCar: boolean,
];

/** A `StoredCard`, from `caregivers c JOIN users u`. */
export const STORED_CARD = sql`json_build_array(
  ${summaryValues}, c.lat, c.lng, c.languages, c.non_smoker, c.has_car)::text`;

export interface CardsRow extends Family {
  /** JSON pairs of a key and a `StoredCard`, joined as text so that PostgreSQL parses none. */
  found: string | null;
  /** The searched time on the family's clocks, as "Saturday evening". */
  freeAt?: string | null;
}

/** Selects a `CardsRow` for the family in `ask`, from a query for `key` and `id`. */
export function cardColumns(ranked: Sql): Sql {
  return sql`ask.lat, ask.lng, ask.languages, ask.wants_non_smoker, ask.wants_car, ask.budget_per_hour,
    (SELECT '[' || string_agg('[' || to_json(ranked.key)::text || ',' ||
      (SELECT card FROM search_cards WHERE caregiver_id = ranked.id) || ']', ',') || ']'
    FROM (${ranked}) ranked) AS found`;
}

export function setupNeeded(): Refusal {
  return Refusal.conflict('setup_needed', 'Add your address to see caregivers near you.');
}

export function cardsFrom<Key>(
  row: CardsRow | undefined,
  filters: SearchFilters = {}
): (CaregiverCard & { key: Key })[] {
  if (!row) throw setupNeeded();
  const wished = filters.language ? [filters.language] : row.languages;
  const found: [Key, StoredCard][] = JSON.parse(row.found ?? '[]');
  return found.map(([key, [values, lat, lng, languages, nonSmoker, hasCar]]) => {
    const summary = summaryFrom(values);
    const spoken = wished.filter((language) => languages.includes(language)).slice(0, 2);
    const reasons = [
      spoken.length > 0 && `Speaks ${spoken.map((code) => languageNames[code]).join(' and ')}`,
      summary.hourlyRate <= (row.budgetPerHour ?? 0) && 'Within budget',
      row.freeAt && `Free ${row.freeAt}`,
      nonSmoker && (row.wantsNonSmoker || filters.nonSmoker) && 'Non-smoker',
      hasCar && (row.wantsCar || filters.hasCar) && 'Has a car',
    ].filter((reason) => typeof reason === 'string');
    const distanceM = Math.round(distanceInMetres(row, { lat, lng }));
    return Object.assign(summary, { key, distanceM, reasons });
  });
}
