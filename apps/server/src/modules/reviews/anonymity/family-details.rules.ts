import { plainCharacters, spellingsOf, splitFlat } from '@tendnest/shared';
import { isStreetType, plainWords } from '#modules/places';

export interface FamilyIdentity {
  names: string[];
  streets: string[];
}

interface Word {
  plain: string;
  /** A script without capitals cannot show that a word is an ordinary one, so it counts too. */
  capitalised: boolean;
  start: number;
  end: number;
}

/** Words in a row, each in any of its spellings. */
interface Phrase {
  spellings: string[][];
  anyCase: boolean;
}

type Span = Pick<Word, 'start' | 'end'>;

/** "Don't" is one word, and "Don's" two. */
const WORD = /[\p{L}\p{M}\p{N}]+(?:'t\b)?/gu;
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/gu;
const EMAIL = /[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const SEVEN_DIGITS_OR_MORE = /[+(]*\d(?:[\s()./\p{Pd}]{0,3}\d){6,}/gu;
const YEAR = '(?:19|20)\\d\\d';
const TIME = '[012]?\\d\\.[0-5]\\d';
const DATE_OR_RANGE = new RegExp(
  `^\\(?(?:${YEAR}(?:[-./]\\d\\d){2}|(?:\\d\\d?[-./]){2}${YEAR}|(?:${YEAR}|${TIME}) ?[-–/] ?(?:${YEAR}|${TIME}))$`
);
/** These turn up in names such as "Tom and Jerry" or "Mrs Patel", and identify nobody. */
const NO_NAME = /^(\d+|[a-z]|and|the|of|my|our|dr|mr|mrs|ms|mx|miss|family)$/;
/** Openings in which the first word cannot be a person. Any other capital is taken for a name. */
const SET_PHRASE =
  /(?<=^|[.!?]\s+|\n)(?:Will (?:(?:\w+ly|not|never) )?(?:be|book|do|hire|rebook|recommend|use)|(?:Happy|Lucky) to (?:book|have|help|recommend)|Hope (?:to|you|we)|May I)\b/g;

const spansOf = (text: string, pattern: RegExp): Span[] =>
  [...text.matchAll(pattern)].map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
  }));

const plainOf = (word: string): string =>
  plainWords(word)
    .join('')
    .replace(/strasse$/, 'str');

function wordsIn(text: string): Word[] {
  // In a script without spaces, each character stands as a word.
  return [
    ...spansOf(
      text.replace(UNSPACED, (sign) => ' '.repeat(sign.length)),
      WORD
    ),
    ...spansOf(text, UNSPACED),
  ]
    .sort((one, other) => one.start - other.start)
    .map((span) => {
      const word = text.slice(span.start, span.end);
      return { ...span, plain: plainOf(word), capitalised: !/^\p{Ll}\P{Lu}*$/u.test(word) };
    });
}

const plainWordsIn = (text: string): string[] =>
  wordsIn(plainCharacters(text)).map(({ plain }) => plain);

const withPlurals = (name: string): string[] => [
  name,
  `${name}s`,
  `${name}es`,
  name.replace(/y$/, 'ies'),
];

/** Each part of a name with its capital, and a whole name of several parts in any case. */
function phrasesOfName(name: string): Phrase[] {
  const parts = name
    .split(/[\s\p{Pd},/&+]+/u)
    .map((part) => plainWordsIn(part.replace(/['’]s$/, '')));
  const isName = (words: string[]): boolean => words.length > 0 && !NO_NAME.test(words.join(''));
  const names = parts.filter(isName);
  const untitled = names.length > 1 ? parts.slice(parts.findIndex(isName)).flat() : [];
  // "O'Brien" is also typed as "OBrien".
  const alone = names.flatMap((words) => [words, [words.join('')]]);
  return [
    ...alone.map((words) => ({ spellings: words.map(withPlurals), anyCase: false })),
    { spellings: untitled.map(withPlurals), anyCase: true },
  ];
}

/** "14 North Alder Lane" is found as "alder ln" in any case, and as "Alder" with its capital. */
function phrasesOfStreet(street: string): Phrase[] {
  return splitFlat(street)
    .door.split(',')
    .flatMap((line) => {
      const words = plainWordsIn(line).filter((word) => !/^\d+[a-z]?$/.test(word));
      const own = words.filter((word) => !isStreetType(word) && spellingsOf(word).length === 1);
      const short = words.filter(
        (word) => !spellingsOf(word).some((each) => /^[ns]?[ew]?$/.test(each))
      );
      // The rest of a line may be a note, such as "side door".
      const isStreet = /\d/.test(line) || words.some(isStreetType);
      return [
        { spellings: words.map(spellingsOf), anyCase: isStreet && words.length > 1 },
        { spellings: short.length > 1 ? short.map(spellingsOf) : [], anyCase: isStreet },
        { spellings: own.map(spellingsOf), anyCase: false },
      ];
    });
}

function spansOfPhrase(words: Word[], { spellings, anyCase }: Phrase): Span[] {
  return words.flatMap(({ start, capitalised }, at) => {
    const last = words[at + spellings.length - 1];
    const isHere =
      (anyCase || capitalised) &&
      spellings.every((forms, place) => forms.includes(words[at + place]?.plain ?? ''));
    return isHere && last ? [{ start, end: last.end }] : [];
  });
}

/** The parts of a text that identify a family: its names and streets, and any phone or email. */
export function familyDetailsIn(typed: string, { names, streets }: FamilyIdentity): string[] {
  const text = plainCharacters(typed);
  const textOf = ({ start, end }: Span): string => text.slice(start, end);
  const ordinary = new Set(spansOf(text, SET_PHRASE).map(({ start }) => start));
  const words = wordsIn(text).map((word) =>
    ordinary.has(word.start) ? { ...word, capitalised: false } : word
  );
  const used = new Set(words.map(({ plain }) => plain));
  const phrases = [...names.flatMap(phrasesOfName), ...streets.flatMap(phrasesOfStreet)].filter(
    ({ spellings }) => spellings[0]?.some((form) => used.has(form))
  );
  const spans = [
    ...spansOf(text, EMAIL),
    ...spansOf(text, SEVEN_DIGITS_OR_MORE).filter((span) => !DATE_OR_RANGE.test(textOf(span))),
    ...phrases.flatMap((phrase) => spansOfPhrase(words, phrase)),
  ].sort((one, other) => one.start - other.start || other.end - one.end);

  const details = new Set<string>();
  let reached = 0;
  for (const span of spans) {
    if (span.end > reached) details.add(textOf(span));
    reached = Math.max(reached, span.end);
  }
  return [...details];
}

export function namesFamily(text: string | null, identity: FamilyIdentity): boolean {
  return familyDetailsIn(text ?? '', identity).length > 0;
}
