import {
  DAY_MS,
  MINUTE_MS,
  minutesOf,
  SESSION_MINUTES,
  shifted,
  type Interval,
} from '@tendnest/shared';
import { instantAt, nameOfHours, wallTimeOf, type Retiming, type Timetable } from '#modules/jobs';

const dayOf = (wallTime: number): number => Math.floor(wallTime / DAY_MS);

/** Names the hours that a timetable gave the session which it planned for this instant. */
export function hoursOf({ visits, timeZone }: Timetable, plannedStart: Date): string {
  const wall = visits && new Date(wallTimeOf(plannedStart, timeZone));
  // The last that has begun, since a start that the clocks skip comes an hour late.
  const visit = visits?.findLast(
    ({ weekday, startMin }) =>
      weekday === wall?.getUTCDay() && startMin * MINUTE_MS <= wall.getTime() % DAY_MS
  );
  return nameOfHours(visit);
}

/** What giving one session this start and length means for those like it. */
export function retimingOf(
  { timeZone }: Timetable,
  from: Date,
  { startsAt, durationMin }: { startsAt: Date | null; durationMin: number | null }
): Retiming {
  const wall = startsAt && wallTimeOf(startsAt, timeZone);
  return {
    days: wall ? dayOf(wall) - dayOf(wallTimeOf(from, timeZone)) : 0,
    ...(wall && { intoDayMs: wall % DAY_MS }),
    ...(durationMin && { durationMin }),
  };
}

export function followedBy(earlier: Retiming | undefined, later: Retiming): Retiming {
  return { ...earlier, ...later, days: (earlier?.days ?? 0) + later.days };
}

export function retimed(
  { timeZone, fixedEnd }: Timetable,
  time: Interval,
  { days, intoDayMs, durationMin }: Retiming
): Interval {
  const was = wallTimeOf(time.start, timeZone);
  const wall = (dayOf(was) + days) * DAY_MS + (intoDayMs ?? was % DAY_MS);
  const start = wall === was ? time.start : instantAt(wall, timeZone);
  const lasting = { start, end: shifted(start, (durationMin ?? minutesOf(time)) * MINUTE_MS) };
  if (!fixedEnd) return lasting;
  const wallLength = durationMin ? durationMin * MINUTE_MS : wallTimeOf(time.end, timeZone) - was;
  const byClock = { start, end: instantAt(wall + wallLength, timeZone) };
  return minutesOf(byClock) >= SESSION_MINUTES.min ? byClock : lasting;
}
