import type { CareType, Proof, SpokenLanguage } from '@tendnest/shared';
import sql, { raw, type Sql } from 'sql-template-tag';

export const FLAG_TRAITS = ['verifiedOnly', 'nonSmoker', 'hasCar', 'hasVideo'] as const;
export type Trait = CareType | SpokenLanguage | Proof | (typeof FLAG_TRAITS)[number];

/** In `search_entries.care`, marks the row that a search for any type of care reads. */
export const ANY_CARE = 0;

/** These numbers are stored. A new trait takes the next one, up to 62. */
// prettier-ignore
export const TRAIT_BITS: Record<Trait, number> = {
  nanny: 1, babysitter: 2, pet: 3, elder: 4,
  verifiedOnly: 5, nonSmoker: 6, hasCar: 7, hasVideo: 8,
  en: 9, es: 10, fr: 11, de: 12, pt: 13, it: 14, zh: 15, yue: 16, hi: 17, ar: 18,
  bn: 19, nl: 20, el: 21, ht: 22, he: 23, id: 24, ja: 25, ko: 26, fa: 27, pl: 28,
  pa: 29, ro: 30, ru: 31, sgn: 32, sw: 33, tl: 34, tr: 35, uk: 36, ur: 37, vi: 38,
  identity: 39, background_report: 40,
  infants: 41, toddlers: 42, school_age: 43, twins: 44, additional_needs: 45,
  dogs: 46, cats: 47, medication: 48, dementia: 49, mobility: 50, personal_care: 51,
  child_cpr: 52, first_aid: 53, childcare: 54, nursing: 55, dementia_care: 56, pet_first_aid: 57,
  driving_licence: 58,
};

const BITS_BY_NAME = raw(`'${JSON.stringify(TRAIT_BITS)}'::jsonb`);

export function maskOf(traits: Trait[]): string {
  return traits.reduce((mask, trait) => mask | (1n << BigInt(TRAIT_BITS[trait])), 0n).toString();
}

export function bitNumberSql(name: Sql): Sql {
  return sql`(${BITS_BY_NAME} -> ${name})::int`;
}

/** The same as `maskOf`, for a text array in SQL. */
export function maskSql(names: Sql): Sql {
  return sql`(SELECT coalesce(bit_or(1::bigint << ${bitNumberSql(sql`trait`)}), 0)
    FROM unnest(${names}) trait)`;
}

export function maskLiteral(...traits: Trait[]): Sql {
  return raw(`${maskOf(traits)}::bigint`);
}
