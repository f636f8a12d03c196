import {
  distanceInMetres,
  languageNames,
  type CaregiverCard,
  type CaregiverSummary,
  type Position,
  type SearchFilters,
  type SpokenLanguage,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { summaryJson } from '#modules/caregivers';
import { Refusal } from '#platform';

interface Family extends Position {
  languages: SpokenLanguage[];
  wantsNonSmoker: boolean;
  wantsCar: boolean;
  budgetPerHour: number | null;
}

interface StoredCard extends Position {
  summary: CaregiverSummary;
  languages: SpokenLanguage[];
  nonSmoker: boolean;
  hasCar: boolean;
}

/** A `StoredCard`, from `caregivers c JOIN users u`. */
export const STORED_CARD = sql`json_build_object(
  'summary', ${summaryJson}, 'lat', c.lat, 'lng', c.lng, 'languages', c.languages,
  'nonSmoker', c.non_smoker, 'hasCar', c.has_car)::text`;

export interface CardsRow extends Family {
  found: [key: unknown, card: StoredCard][] | null;
  /** The searched time on the family's clocks, as "Saturday evening". */
  freeAt?: string | null;
}

/** Selects a `CardsRow` for the family in `ask`, from a query for `key` and `id`. */
export function cardColumns(ranked: Sql): Sql {
  return sql`ask.lat, ask.lng, ask.languages, ask.wants_non_smoker, ask.wants_car, ask.budget_per_hour,
    (SELECT json_agg(json_build_array(ranked.key, stored.card::json))
      FROM (${ranked}) ranked,
        LATERAL (SELECT card FROM search_cards WHERE caregiver_id = ranked.id OFFSET 0) stored
    ) AS found`;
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
  return (row.found ?? []).map(([key, { summary, lat, lng, languages, nonSmoker, hasCar }]) => {
    const spoken = wished.filter((language) => languages.includes(language)).slice(0, 2);
    const reasons = [
      spoken.length > 0 && `Speaks ${spoken.map((code) => languageNames[code]).join(' and ')}`,
      summary.hourlyRate <= (row.budgetPerHour ?? 0) && 'Within budget',
      row.freeAt && `Free ${row.freeAt}`,
      nonSmoker && (row.wantsNonSmoker || filters.nonSmoker) && 'Non-smoker',
      hasCar && (row.wantsCar || filters.hasCar) && 'Has a car',
    ].filter((reason) => typeof reason === 'string');
    const distanceM = Math.round(distanceInMetres(row, { lat, lng }));
    return Object.assign(summary, { key: key as Key, distanceM, reasons });
  });
}
