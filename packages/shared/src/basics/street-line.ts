import { spellingsOf } from './street-words';

const FLAT = /(?:\b(?:apt|apartment|flat|unit|suite)\b\.?|#)\s*#?(?:\d\w*|\w\d*)(?:-\w{1,4})?\b/gi;

/** Sets apart the "Apt 2" or "#5C" of a street line. */
export function splitFlat(line: string): { door: string; flat: string } {
  return { door: line.replace(FLAT, ' '), flat: line.match(FLAT)?.join(' ') ?? '' };
}

function doorWords(line: string): string[] {
  return (
    splitFlat(line)
      .door.toLowerCase()
      .match(/[^\s.,]+/g) ?? []
  );
}

/** Whether an edit changed only the flat or an abbreviation, or added a note after a comma. */
export function isSameDoor(before: string, after: string): boolean {
  const known = doorWords(before).map(spellingsOf);
  const parts = after.split(',');
  return parts.some((_, last) => {
    const words = doorWords(parts.slice(0, last + 1).join());
    return words.length === known.length && words.every((word, at) => known[at]?.includes(word));
  });
}
