import { distanceInMetres, type Place, type Position } from '@tendnest/shared';
import { oneSlipFrom, plainWords, spellingsOf } from '../spelling';
import { areaName, areaWords } from './areas';
import type { Gazetteer, Town } from './gazetteer';

const LONGEST_NAME_IN_WORDS = 6;
const LONGEST_AREA_IN_WORDS = 4;
const LONGEST_STREET_IN_WORDS = 8;
const HOUSE_NUMBER = /^\d{1,3}\D?$/;
const DOUBT = { exact: 0, unfinished: 1, mistyped: 2 };

interface Match {
  town: Town;
  doubt: number;
}

/** Towns named by the first words, where the rest give their area or a postcode. */
function matchesFor(gazetteer: Gazetteer, words: string[], forgiving: boolean): Match[] {
  const [first = '', ...others] = words.filter((word) => !/\d/.test(word));
  const matches: Match[] = [];
  for (let taken = 0; taken <= others.length && taken < LONGEST_NAME_IN_WORDS; taken += 1) {
    const rest = others.slice(taken);
    const nameFrom = (word: string): string => [word, ...others.slice(0, taken)].join(' ');
    const add = (towns: Town[], doubt: number): void => {
      for (const town of towns) {
        const inArea = rest.every((word) => areaWords(town).some((its) => its.startsWith(word)));
        if (inArea) matches.push({ town, doubt });
      }
    };
    const name = nameFrom(first);
    for (const word of spellingsOf(first)) add(gazetteer.named(nameFrom(word)), DOUBT.exact);
    if (!forgiving || rest.length > LONGEST_AREA_IN_WORDS) continue;
    if (rest.length === 0 && name.length > 2) add(gazetteer.startingWith(name), DOUBT.unfinished);
    for (const meant of oneSlipFrom(name)) add(gazetteer.named(meant), DOUBT.mistyped);
  }
  return matches;
}

function unlikeliness({ town, doubt }: Match, near: Position | undefined): number {
  const kilometres = near ? distanceInMetres(near, town) / 1000 : 0;
  return doubt + Math.log10(10 + kilometres) - 0.5 * Math.log10(1000 + town.population);
}

/** Reads "Portland", "Portland ME" and "12 Pine Street, Portland", keeping the street as typed. */
export function searchTowns(
  gazetteer: Gazetteer,
  text: string,
  near: Position | undefined,
  limit: number
): Place[] {
  for (const { index } of [...text.matchAll(/[^\s,]+/g)].slice(0, LONGEST_STREET_IN_WORDS)) {
    const before = text.slice(0, index).trim();
    const words = plainWords(text.slice(index));
    // A house number stays with its street, and "12 Pine" is not in the town of Pine.
    if (HOUSE_NUMBER.test(words[0] ?? '') || HOUSE_NUMBER.test(before)) continue;
    const matches = matchesFor(gazetteer, words, before === '' || before.endsWith(','));
    if (matches.length === 0) continue;
    const street = before.replace(/[\s,]+$/, '');
    return matches
      .map((match) => ({ ...match, rank: unlikeliness(match, near) }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, limit)
      .map(({ town }) => ({
        label: [street, town.name, areaName(town)].filter(Boolean).join(', '),
        precision: 'town',
        street,
        town: town.name,
        lat: town.lat,
        lng: town.lng,
      }));
  }
  return [];
}
