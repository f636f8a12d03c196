import type { Interval } from '@tendnest/shared';

/** Those that begin before an earlier one has ended. The rest can all take place. */
export function overlapping<Time extends Interval>(times: Time[]): Time[] {
  let freeFrom = new Date(0);
  return times
    .toSorted((a, b) => a.start.getTime() - b.start.getTime())
    .filter(({ start, end }) => {
      if (start < freeFrom) return true;
      freeFrom = end;
      return false;
    });
}
