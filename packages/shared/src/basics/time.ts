export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Half-open: it holds `start` and not `end`. */
export interface Interval {
  start: Date;
  end: Date;
}

export function shifted(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}

export function minutesOf({ start, end }: Interval): number {
  return Math.round((end.getTime() - start.getTime()) / MINUTE_MS);
}
