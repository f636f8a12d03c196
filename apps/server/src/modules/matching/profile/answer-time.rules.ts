const FEWEST_COUNTED = 3;
/** Only these are told, so that no single answer can be read from a profile. */
const LIMITS_IN_MINUTES = [15, 60, 4 * 60, 24 * 60, 3 * 24 * 60];

/** The least limit within which most were answered. Null stands for a message that never was. */
export function usualAnswerMinutes(waits: (number | null)[]): number | null {
  if (waits.length < FEWEST_COUNTED) return null;
  const answeredWithin = (limit: number): number =>
    waits.filter((minutes) => minutes !== null && minutes <= limit).length;
  return LIMITS_IN_MINUTES.find((limit) => 2 * answeredWithin(limit) > waits.length) ?? null;
}
