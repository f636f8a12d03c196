import type { Page, SearchFilters } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { Refusal } from '#platform';
import { matchOf, type CardFacts, type Match, type Seeker } from './reasons.rules';

export interface CardsRow extends Seeker {
  /** A line for each card, of its key, id, facts and face between tabs. JSON holds neither. */
  found: string | null;
}

interface FoundCard {
  key: string;
  id: string;
  face: string;
  match: Match;
}

/** Selects a `CardsRow` for the family in `ask`, from a query for `key` and `id`. */
export function cardColumns(ranked: Sql, freeThen: Sql = sql`NULL`): Sql {
  return sql`ask.lat, ask.lng, ask.care_types, ask.languages, ask.wants_non_smoker, ask.wants_car,
    ask.budget_per_hour, ask.suited, ${freeThen} AS free_then,
    (SELECT string_agg(concat_ws(chr(9), ranked.key, ranked.id, card.facts, card.face), chr(10))
      FROM (${ranked}) ranked,
        LATERAL (SELECT facts, face FROM search_cards WHERE caregiver_id = ranked.id OFFSET 0) card
    ) AS found`;
}

export function setupNeeded(): Refusal {
  return Refusal.conflict('setup_needed', 'Add your address to see caregivers near you.');
}

export function cardsFrom(row: CardsRow | undefined, filters: SearchFilters = {}): FoundCard[] {
  if (!row) throw setupNeeded();
  return (row.found?.split('\n') ?? []).map((line) => {
    const [key = '', id = '', facts = '', face = ''] = line.split('\t');
    return { key, id, face, match: matchOf(JSON.parse(facts) as CardFacts, row, filters) };
  });
}

/** The reply as JSON. Each face met the contract when it was stored, and is not read again. */
export function cardPageJson({ items, nextCursor }: Page<FoundCard>): string {
  const cards = items.map(
    ({ face, match }) => `${face.slice(0, -1)},${JSON.stringify(match).slice(1)}`
  );
  return `{"items":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
