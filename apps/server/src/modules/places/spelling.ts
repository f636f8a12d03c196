const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

const SAME_WORDS = [
  'street st str',
  'saint st',
  'sainte ste',
  'strasse str',
  'avenue ave av',
  'avenida avda av',
  'road rd',
  'drive dr',
  'lane ln',
  'boulevard blvd bd',
  'court ct',
  'circle cir',
  'crescent cres',
  'place pl',
  'platz pl',
  'square sq',
  'terrace ter terr',
  'parkway pkwy',
  'highway hwy',
  'route rte',
  'trail trl',
  'mount mt',
  'fort ft',
  'north n',
  'south s',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
  'seventh 7th',
  'eighth 8th',
  'ninth 9th',
  'tenth 10th',
].map((group) => group.split(' '));

const STREET_TYPES = new Set(
  `alley avenue boulevard broadway circle close court cove crescent drive gardens grove highway lane
  loop mews parade parkway pike place plaza road row square street terrace trail walk way`.split(
    /\s+/
  )
);

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const SHORTEST_WITH_TYPO = 4;
const LONGEST_WITH_TYPO = 40;

/** The words of a text, without case, accents or punctuation. */
export function plainWords(text: string): string[] {
  const plain = text
    // Or "527½" would come apart as 5271 and 2.
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßæœøđðþłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function plainName(text: string): string {
  return plainWords(text).join(' ');
}

/** A word with its abbreviations and what it may abbreviate. */
export function spellingsOf(word: string): string[] {
  return [...new Set([word, ...SAME_WORDS.filter((group) => group.includes(word)).flat()])];
}

export function isStreetType(word: string): boolean {
  return spellingsOf(word).some((spelling) => STREET_TYPES.has(spelling));
}

/** Every word that should find a street of this name. */
export function wordsOfStreet(name: string): string[] {
  // German runs "strasse" into the name or sets it apart, and people type either.
  const words = plainWords(name).flatMap((word) => word.split(/(?<=..)(?=str(?:asse)?$)/));
  const joined = words.flatMap((word, index) =>
    /^str(asse)?$/.test(words[index + 1] ?? '') ? [`${word}strasse`, `${word}str`] : []
  );
  return [...words.flatMap(spellingsOf), ...joined];
}

/** What a text could have been before one letter was dropped, added, changed or swapped. */
export function oneSlipFrom(text: string): string[] {
  if (text.length < SHORTEST_WITH_TYPO || text.length > LONGEST_WITH_TYPO || /\d/.test(text)) {
    return [];
  }
  const meant = new Set<string>();
  for (let at = 0; at <= text.length; at += 1) {
    const [head, tail] = [text.slice(0, at), text.slice(at)];
    meant.add(head + tail.slice(1)).add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of `${ALPHABET} `) {
      meant.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
  }
  meant.delete(text);
  return [...meant];
}
