import { DAY_MS } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';

// A wall time is what a zone's clocks show, as milliseconds from 1 January 1970 on those clocks.

/** No zone changes its clocks and changes them back within this time. */
const STEADY_MS = 14 * DAY_MS;
const OFFSETS_KEPT = 20_000;

const offsets = new Map<string, number>();

export function wallTimeOf(instant: Date, timeZone: string): number {
  const { offsetNanoseconds } = Temporal.Instant.fromEpochMilliseconds(
    instant.getTime()
  ).toZonedDateTimeISO(timeZone);
  return instant.getTime() + offsetNanoseconds / 1e6;
}

/** Temporal's default moves a skipped time forward and takes the earlier of a repeated one. */
function offsetAt(wall: number, timeZone: string): number {
  const shown = Temporal.PlainDateTime.from(new Date(wall).toISOString().slice(0, -1));
  return wall - shown.toZonedDateTime(timeZone).epochMilliseconds;
}

function offsetAtFortnight(fortnight: number, timeZone: string): number {
  if (offsets.size >= OFFSETS_KEPT) offsets.clear();
  const key = `${timeZone} ${fortnight}`;
  const offset = offsets.get(key) ?? offsetAt(fortnight * STEADY_MS, timeZone);
  offsets.set(key, offset);
  return offset;
}

/** Zone arithmetic is slow, so it is left out between clock changes. */
export function instantAt(wall: number, timeZone: string): Date {
  const fortnight = Math.floor(wall / STEADY_MS);
  const before = offsetAtFortnight(fortnight, timeZone);
  const isSteady = before === offsetAtFortnight(fortnight + 1, timeZone);
  return new Date(wall - (isSteady ? before : offsetAt(wall, timeZone)));
}
