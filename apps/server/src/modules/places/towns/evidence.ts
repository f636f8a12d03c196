import { distanceInMetres } from '@tendnest/shared';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import type { AreaLevel } from './areas';
import type { Gazetteer, Town } from './gazetteer';
import { keyOf, type Piece } from './typed-address';

// How strongly the rest of an address speaks for a town.
export const CONFIRMS = 2;
const SUITS = 1;
const DIFFERS = -1;

const LONGEST_AREA_IN_WORDS = 5;
const ZIP_CODE_REACH_M = 60_000;
const POSTCODE_FOLLOWS_TOWN = ['AU', 'CA', 'GB', 'IE', 'IN', 'NZ', 'US', 'ZA'];

interface Clue {
  length: number;
  weight: number;
}

export function townOfZipCode(gazetteer: Gazetteer, { plain }: Piece): Town | undefined {
  return /^\d{5}( \d{4})?$/.test(plain) ? gazetteer.named(plain.slice(0, 5))[0] : undefined;
}

function looksLikePostcode(pieces: Piece[], country: string): boolean {
  const code = pieces.map(({ text }) => text.replace(/\.$/, '').toUpperCase()).join(' ');
  return postcodeValidatorExistsForCountry(country)
    ? /\d/.test(code) && postcodeValidator(code, country)
    : /^\d{4,}$/.test(code);
}

function postcodeClue(gazetteer: Gazetteer, town: Town, pieces: Piece[]): Clue | undefined {
  const [first] = pieces;
  if (!first?.hasDigit) return undefined;
  const zipCode = townOfZipCode(gazetteer, first);
  if (zipCode?.country === town.country) {
    const isNear = distanceInMetres(zipCode, town) < ZIP_CODE_REACH_M;
    return { length: 1, weight: isNear ? CONFIRMS : DIFFERS };
  }
  // "ME 04101" is in Maine, though Vietnam has a town called Me.
  if (zipCode && gazetteer.areas.keysAt(zipCode, 'region').has(town.name.toLowerCase())) {
    return { length: 1, weight: -Infinity };
  }
  const length = [2, 1].find((count) => looksLikePostcode(pieces.slice(0, count), town.country));
  return length ? { length, weight: SUITS } : { length: 1, weight: DIFFERS };
}

/** Takes the level that it finds out of `levels`, since an address names each but once. */
function areaClue(
  { areas }: Gazetteer,
  town: Town,
  pieces: Piece[],
  levels: Set<AreaLevel>
): Clue | undefined {
  for (let length = Math.min(pieces.length, LONGEST_AREA_IN_WORDS); length > 0; length -= 1) {
    const key = keyOf(pieces.slice(0, length));
    const level = [...levels].find((candidate) => areas.keysAt(town, candidate).has(key));
    if (!level) continue;
    levels.delete(level);
    return { length, weight: level === 'county' ? 0 : CONFIRMS };
  }
  const begun = keyOf(pieces);
  const isBeingTyped = [...levels].some(
    (level) =>
      level !== 'county' && [...areas.keysAt(town, level)].some((key) => key.startsWith(begun))
  );
  return isBeingTyped ? { length: pieces.length, weight: SUITS } : undefined;
}

/**
 * Weighs the region, postcode and country that follow a town's name. A part that means nothing
 * here counts against the town; words that run on from its name rule it out.
 */
export function evidenceAfter(gazetteer: Gazetteer, town: Town, pieces: Piece[]): number {
  const levels = new Set<AreaLevel>(['region', 'country', 'county']);
  let total = 0;
  for (let rest = pieces; rest[0];) {
    let clue = postcodeClue(gazetteer, town, rest) ?? areaClue(gazetteer, town, rest, levels);
    if (!clue) {
      if (!rest[0].opensPart && total <= 0) return -Infinity;
      const end = rest.findIndex((piece, at) => at > 0 && (piece.opensPart || piece.hasDigit));
      clue = { length: end === -1 ? rest.length : end, weight: DIFFERS };
    }
    total += clue.weight;
    rest = rest.slice(clue.length);
  }
  return total;
}

/** The postcode with which `pieces` end, where the town's country writes it before the town. */
export function postcodeBefore({ country }: Town, pieces: Piece[]): Clue {
  const length = [1, 2].find((count) => looksLikePostcode(pieces.slice(-count), country));
  return length && !POSTCODE_FOLLOWS_TOWN.includes(country)
    ? { length, weight: SUITS }
    : { length: 0, weight: 0 };
}
