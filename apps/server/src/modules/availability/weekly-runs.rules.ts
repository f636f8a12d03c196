import { DAY_MS, minutesOf, type Interval } from '@tendnest/shared';
import type { PromisedTime } from './promised-time.entity';

type WeeklyRun = Pick<PromisedTime, 'startsAt' | 'endsAt' | 'minutes'>;

/** Joins each of these times to the one of the same length exactly a week before it. */
export function weeklyRuns(times: readonly Interval[]): WeeklyRun[] {
  const runs: WeeklyRun[] = [];
  for (const { start, end } of times.toSorted((a, b) => a.start.getTime() - b.start.getTime())) {
    const minutes = minutesOf({ start, end });
    const weekBefore = end.getTime() - 7 * DAY_MS;
    const run = runs.findLast(
      (each) => each.endsAt.getTime() === weekBefore && each.minutes === minutes
    );
    if (run) run.endsAt = end;
    else runs.push({ startsAt: start, endsAt: end, minutes });
  }
  return runs;
}
