import { DAY_MS, minutesOf, type Interval } from '@tendnest/shared';
import type { PromisedTime } from './promised-time.entity';

type WeeklyRun = Pick<PromisedTime, 'startsAt' | 'endsAt' | 'minutes'>;

/** Joins each of these times to the one of the same length exactly a week before it. */
export function weeklyRuns(times: readonly Interval[]): WeeklyRun[] {
  const runs: WeeklyRun[] = [];
  const byNextTime = new Map<string, WeeklyRun>();
  for (const { start, end } of times.toSorted((a, b) => a.start.getTime() - b.start.getTime())) {
    const minutes = minutesOf({ start, end });
    const continued = byNextTime.get(`${start.getTime()} ${minutes}`);
    const run = continued ?? { startsAt: start, endsAt: end, minutes };
    if (!continued) runs.push(run);
    run.endsAt = end;
    byNextTime.set(`${start.getTime() + 7 * DAY_MS} ${minutes}`, run);
  }
  return runs;
}
