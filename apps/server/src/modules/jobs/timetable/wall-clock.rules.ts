import { DAY_MS, MINUTE_MS } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';

// A wall time is what a zone's clocks show, as milliseconds from 1 January 1970 on those clocks.

/** No zone changes its clocks and changes them back within this time. */
const STEADY_MS = 14 * DAY_MS;
const OFFSETS_KEPT = 20_000;

/** By zone, and then by the minute of the wall time. */
const offsets = new Map<string, Map<number, number>>();
let offsetsFound = 0;

/** Temporal's default moves a skipped time forward and takes the earlier of a repeated one. */
function offsetAt(wall: number, timeZone: string): number {
  const minute = wall / MINUTE_MS;
  const known = offsets.get(timeZone)?.get(minute);
  if (known !== undefined) return known;
  const shown = Temporal.PlainDateTime.from(new Date(wall).toISOString().slice(0, -1));
  const offset = wall - shown.toZonedDateTime(timeZone).epochMilliseconds;
  offsetsFound += 1;
  if (offsetsFound % OFFSETS_KEPT === 0) offsets.clear();
  offsets.set(timeZone, (offsets.get(timeZone) ?? new Map<number, number>()).set(minute, offset));
  return offset;
}

/** Zone arithmetic is slow, so it is left out between clock changes. Undefined near one. */
function steadyOffset(wall: number, timeZone: string): number | undefined {
  const fortnight = Math.floor(wall / STEADY_MS) * STEADY_MS;
  const before = offsetAt(fortnight, timeZone);
  return before === offsetAt(fortnight + STEADY_MS, timeZone) ? before : undefined;
}

export function wallTimeOf(instant: Date, timeZone: string): number {
  const time = instant.getTime();
  // Every zone's clocks are within a day of UTC.
  const steady = steadyOffset(time - DAY_MS, timeZone);
  if (steady !== undefined && steady === steadyOffset(time + DAY_MS, timeZone))
    return time + steady;
  const zoned = Temporal.Instant.fromEpochMilliseconds(time).toZonedDateTimeISO(timeZone);
  return time + zoned.offsetNanoseconds / 1e6;
}

export function instantAt(wall: number, timeZone: string): Date {
  return new Date(wall - (steadyOffset(wall, timeZone) ?? offsetAt(wall, timeZone)));
}
