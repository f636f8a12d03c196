import {
  distanceInMetres,
  spellingsOf,
  splitFlat,
  type Place,
  type Position,
} from '@tendnest/shared';
import { oneSlipFrom } from '../spelling';
import { CONFIRMS, evidenceAfter, postcodeBefore, townOfZipCode } from './evidence';
import type { Gazetteer, Town } from './gazetteer';
import { isWholeStreet, keyOf, piecesOf, streetBefore, type Piece } from './typed-address';

const LONGEST_NAME_IN_WORDS = 6;
const LONGEST_MISTYPED_IN_WORDS = 3;
/** A town, with all that can follow it. */
const LONGEST_ENDING_IN_WORDS = 14;
const DOUBT = { exact: 0, abroad: 0.75, alias: 0.8, unfinished: 1, mistyped: 2 };

type Spelling = 'exact' | 'unfinished' | 'mistyped';

interface Match {
  town: Town;
  spelling: Spelling;
  evidence: number;
  street: string;
  typedName: string;
}

export interface Seeker {
  /** The deployment's country. */
  home: string;
  near: Position | undefined;
}

function townsSpelled(gazetteer: Gazetteer, name: string, spelling: Spelling): Town[] {
  const [first = '', ...others] = name.split(' ');
  if (spelling === 'unfinished') return name.length > 2 ? gazetteer.startingWith(name) : [];
  if (spelling === 'exact') {
    return spellingsOf(first).flatMap((word) => gazetteer.named([word, ...others].join(' ')));
  }
  if (others.length >= LONGEST_MISTYPED_IN_WORDS) return [];
  return oneSlipFrom(name).flatMap((meant) => gazetteer.named(meant));
}

const isStreetWord = ({ plain }: Piece): boolean => spellingsOf(plain).length > 1;

/** Where a town's name could stand: each run of words within one part, near the end. */
function* spansOf(pieces: Piece[]): Generator<{ before: Piece[]; name: Piece[]; after: Piece[] }> {
  for (
    let start = Math.max(0, pieces.length - LONGEST_ENDING_IN_WORDS);
    pieces[start];
    start += 1
  ) {
    const name: Piece[] = [];
    for (const piece of pieces.slice(start, start + LONGEST_NAME_IN_WORDS)) {
      if (piece.hasDigit || (piece.opensPart && name.length > 0)) break;
      name.push(piece);
      yield { before: pieces.slice(0, start), name, after: pieces.slice(start + name.length) };
    }
  }
}

function* matchesIn(
  gazetteer: Gazetteer,
  text: string,
  home: string,
  spelling: Spelling
): Generator<Match> {
  const pieces = piecesOf(text);
  const lastPart = keyOf(pieces.slice(pieces.findLastIndex(({ opensPart }) => opensPart)));
  const country = gazetteer.areas.countryNamed(lastPart);
  for (const { before, name, after } of spansOf(pieces)) {
    const followsStreet = isWholeStreet(before) && !name.every(isStreetWord);
    if (spelling !== 'exact' && !name[0]?.opensPart && !followsStreet) continue;
    if (spelling === 'unfinished' && after.length > 0) continue;
    const typedName = name.map(({ plain }) => plain).join(' ');
    for (const town of townsSpelled(gazetteer, typedName, spelling)) {
      const postcode = postcodeBefore(town, before);
      const first = pieces[before.length - postcode.length];
      const street = streetBefore(text, first);
      if (country && town.country !== country) {
        // Georgia is a state too, and "12 Pine St, Lebanon" may be at home.
        const isNamesake =
          spelling === 'exact' &&
          town.country === home &&
          keyOf(name) === lastPart &&
          !/,.*\w/.test(splitFlat(street).door);
        if (!isNamesake && !gazetteer.areas.keysAt(town, 'region').has(lastPart)) continue;
      }
      let evidence = postcode.weight + evidenceAfter(gazetteer, town, after);
      if (!first?.opensPart) {
        // With no comma, the name may belong to the street: "12 Pine Street", "4 Old Salem Ct".
        const isBorneOut =
          evidence >= CONFIRMS &&
          before.length > 1 &&
          before.some(({ hasDigit }) => hasDigit) &&
          !after.every(isStreetWord) &&
          !name.every(isStreetWord);
        if (!followsStreet && !isBorneOut) continue;
        // Of "South Portland" and "Portland", the longer name leaves less to chance.
        evidence -= 1 / name.length;
      }
      if (evidence === -Infinity) continue;
      yield { town, spelling, evidence, street, typedName };
    }
  }
}

function unlikeliness({ town, spelling, evidence }: Match, { home, near }: Seeker): number {
  const kilometres = near ? distanceInMetres(near, town) / 1000 : 0;
  const doubt =
    DOUBT[spelling] +
    (town.country === home ? 0 : DOUBT.abroad) +
    (town.kind === 'alias' ? DOUBT.alias : 0);
  const size = 0.5 * Math.log10(1000 + town.population);
  return doubt - 3 * evidence + Math.log10(10 + kilometres) - size;
}

const strongest = (matches: Match[]): number =>
  matches.reduce((most, { evidence }) => Math.max(most, evidence), -Infinity);

export function townPlace(street: string, town: Position & { name: string }, area: string): Place {
  const { name, lat, lng } = town;
  const label = [street, name, area].filter(Boolean).join(', ');
  return { label, precision: 'town', street, town: name, lat, lng };
}

interface TownsFound {
  places: Place[];
  /** The likeliest reading. */
  best: Match | undefined;
  /** Its region, postcode or country bears it out. */
  isSure: boolean;
}

/** Finds the town by what follows it, and keeps the street before it as typed. */
export function searchTowns(
  gazetteer: Gazetteer,
  text: string,
  seeker: Seeker,
  limit: number
): TownsFound {
  const spelled = (spelling: Spelling): Match[] => [
    ...matchesIn(gazetteer, text, seeker.home, spelling),
  ];
  const matches = [...spelled('exact'), ...spelled('unfinished')];
  if (strongest(matches) < CONFIRMS) matches.push(...spelled('mistyped'));
  const most = strongest(matches);
  const [zipCode] = piecesOf(text)
    .slice(1)
    .flatMap((piece) => townOfZipCode(gazetteer, piece) ?? [])
    .slice(-1);
  const ranked = matches
    .filter(({ evidence }) => evidence > most - CONFIRMS)
    .map((match) => ({ ...match, rank: unlikeliness(match, seeker) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, limit);
  const places = ranked.map(({ town, street }) => {
    const namesake = ranked.find(
      (other) => other.town.name === town.name && other.town.country === town.country
    );
    const area = gazetteer.areas.label(town, { withRegion: namesake?.town.region !== town.region });
    // A ZIP code opens the map nearer the door than the centre of a city does.
    const isItsZipCode = zipCode?.name === town.name && zipCode.region === town.region;
    return townPlace(street, isItsZipCode ? zipCode : town, area);
  });
  return { places, best: ranked[0], isSure: most > 0 };
}
