import { spellingsOf } from '@tendnest/shared';
import { plainWords } from './spelling';

const STREET_TYPES = new Set(
  `alley avenue boulevard broadway circle close court cove crescent drive gardens grove highway lane
  loop mews parade parkway pike place plaza road row square street terrace trail walk way`.split(
    /\s+/
  )
);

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
