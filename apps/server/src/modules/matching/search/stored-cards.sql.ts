import {
  cardFaceSchema,
  proofsOf,
  rateFor,
  type CaregiverCard,
  type CaregiverSummary,
} from '@tendnest/shared';
import sql, { join } from 'sql-template-tag';
import { summaryJson } from '#modules/caregivers';
import { latestReviewJson } from '#modules/reviews';
import type { Queryable } from '#platform';
import type { CardFacts } from './reasons.rules';

const QUOTE_LENGTH = 140;

type Source = Omit<CardFacts, 'rates' | 'proofs'> &
  Pick<CaregiverCard, 'quote'> & { summary: CaregiverSummary };

const REFERENCE_JSON = sql`(
  SELECT json_build_object('text', k.reference_answer ->> 'text', 'stars', NULL)
  FROM caregiver_claims k WHERE k.caregiver_id = c.id AND k.status = 'verified' AND k.words_shown
  ORDER BY k.id DESC LIMIT 1)`;

function opening(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const kept = characters.slice(0, QUOTE_LENGTH).join('');
  return characters.length > QUOTE_LENGTH ? `${kept.replace(/ \S*$/, '')}…` : kept;
}

function faceOf({ summary, quote }: Source): string {
  const face = { ...summary, quote: quote && { ...quote, text: opening(quote.text) } };
  return JSON.stringify(cardFaceSchema.encode(face));
}

function factsOf({ summary, lat, lng, languages, nonSmoker, hasCar }: Source): string {
  const rates = Object.fromEntries(summary.careTypes.map((type) => [type, rateFor(summary, type)]));
  const proofs = proofsOf(summary);
  const facts: CardFacts = { lat, lng, rates, proofs, languages, nonSmoker, hasCar };
  return JSON.stringify(facts);
}

export async function insertCards(tx: Queryable, caregiverIds: string[]): Promise<void> {
  const sources = await tx.rows<Source>(
    sql`
    SELECT ${summaryJson} AS summary, coalesce(${latestReviewJson}, ${REFERENCE_JSON}) AS quote,
      c.lat, c.lng, c.languages, c.non_smoker, c.has_car
    FROM caregivers c JOIN users u USING (id) WHERE id IN (${join(caregiverIds)}) AND c.listed`,
    { prepared: caregiverIds.length === 1 }
  );
  await tx.rows(sql`
    INSERT INTO search_cards (caregiver_id, face, facts)
    SELECT * FROM unnest(${sources.map(({ summary }) => summary.id)}::uuid[],
      ${sources.map(faceOf)}::text[], ${sources.map(factsOf)}::text[])`);
}
