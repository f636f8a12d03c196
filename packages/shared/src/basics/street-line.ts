const FLAT = /(?:\b(?:apt|apartment|flat|unit|suite)\b\.?|#)\s*#?(?:\d\w*|\w\d*)(?:-\w{1,4})?\b/gi;

/** Sets apart the "Apt 2" or "#5C" of a street line. */
export function splitFlat(line: string): { door: string; flat: string } {
  return { door: line.replace(FLAT, ' '), flat: line.match(FLAT)?.join(' ') ?? '' };
}

function doorWords(line: string): string {
  const words = splitFlat(line).door.toLowerCase();
  return ` ${words} `.replace(/[\s.,]+/g, ' ');
}

/** Whether an edit left the door as it was, changing only the flat or adding a note after a comma. */
export function isSameDoor(before: string, after: string): boolean {
  const parts = after.split(',');
  return parts.some((_, at) => doorWords(parts.slice(0, at + 1).join()) === doorWords(before));
}
