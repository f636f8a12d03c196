import type { Interval } from '@tendnest/shared';

export const overlap = (one: Interval, other: Interval): boolean =>
  one.start.getTime() < other.end.getTime() && other.start.getTime() < one.end.getTime();
