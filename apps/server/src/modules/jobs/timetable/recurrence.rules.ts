import { DAY_MS, MINUTE_MS, PLANNED_WEEKS, shifted, type Interval } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';

/** When a job's sessions happen. A `Job` is one. */
export interface Timetable {
  timeZone: string;
  startsAt: Date;
  startTime: string;
  durationMin: number;
  weekdays: number[] | null;
  repeatsUntil: string | null;
}

export interface PlannedSessions {
  sessions: Interval[];
  /** The start of the first session left out, if there is one. */
  nextStart: Date | null;
}

/** No zone changes its clocks and changes them back within this many days. */
const STEADY_DAYS = 14;

// Local days are numbered from 1 January 1970.
const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;

function dayOf(instant: Date, timeZone: string): number {
  const { offsetNanoseconds } = Temporal.Instant.fromEpochMilliseconds(
    instant.getTime()
  ).toZonedDateTimeISO(timeZone);
  return Math.floor((instant.getTime() + offsetNanoseconds / 1e6) / DAY_MS);
}

/** Temporal's default moves a skipped time forward and takes the earlier of a repeated one. */
function startOn(day: number, { timeZone, startTime }: Timetable): Date {
  const wall = new Date(day * DAY_MS).toISOString().slice(0, 11) + startTime;
  return new Date(Temporal.PlainDateTime.from(wall).toZonedDateTime(timeZone).epochMilliseconds);
}

/** `startOn` for rising days. Zone arithmetic is slow, so it is left out between clock changes. */
function startFinder(timetable: Timetable): (day: number) => Date {
  const intoDay = (day: number): number => startOn(day, timetable).getTime() - day * DAY_MS;
  let ahead = { day: -Infinity, ms: NaN };
  let ms = NaN;
  return (day) => {
    if (day > ahead.day || ms !== ahead.ms) ms = intoDay(day);
    if (day > ahead.day) ahead = { day: day + STEADY_DAYS, ms: intoDay(day + STEADY_DAYS) };
    return new Date(day * DAY_MS + ms);
  };
}

/** Every session that starts at `from` or later, in order. Endless for a job with no last day. */
export function* sessionsFrom(timetable: Timetable, from: Date): Generator<Interval, undefined> {
  const { timeZone, startsAt, durationMin, weekdays, repeatsUntil } = timetable;
  const lasting = (start: Date): Interval => ({
    start,
    end: shifted(start, durationMin * MINUTE_MS),
  });
  if (!weekdays) {
    if (startsAt >= from) yield lasting(startsAt);
    return;
  }
  const firstDay = dayOf(startsAt, timeZone);
  const lastDay = repeatsUntil ? dayNumber(repeatsUntil) : Infinity;
  const findStart = startFinder(timetable);
  // A day early, because a skipped time can move a session past midnight.
  for (let day = from > startsAt ? dayOf(from, timeZone) - 1 : firstDay; day <= lastDay; day += 1) {
    if (!weekdays.includes(new Date(day * DAY_MS).getUTCDay())) continue;
    const start = day === firstDay ? startsAt : findStart(day);
    if (start >= from && start >= startsAt) yield lasting(start);
  }
}

/** The sessions that start in `[from, before)`. */
export function sessionsBetween(timetable: Timetable, from: Date, before: Date): PlannedSessions {
  const sessions: Interval[] = [];
  for (const session of sessionsFrom(timetable, from)) {
    if (session.start >= before) return { sessions, nextStart: session.start };
    sessions.push(session);
  }
  return { sessions, nextStart: null };
}

/** Twelve weeks of sessions, counted from the first that starts at `from` or later. */
export function firstTwelveWeeks(timetable: Timetable, from: Date): PlannedSessions {
  const first = sessionsFrom(timetable, from).next().value;
  if (!first || !timetable.weekdays) return { sessions: first ? [first] : [], nextStart: null };
  const horizon = dayOf(first.start, timetable.timeZone) + 7 * PLANNED_WEEKS;
  return sessionsBetween(timetable, first.start, startOn(horizon, timetable));
}

/** The next session on each of the job's weekdays, which is enough to hold it against a usual week. */
export function nextWeekOf(timetable: Timetable, from: Date): Interval[] {
  const sessions: Interval[] = [];
  for (const session of sessionsFrom(timetable, from)) {
    if (sessions.push(session) === timetable.weekdays?.length) break;
  }
  return sessions;
}

/** Undefined for a job with no last day. */
export function lastSession(timetable: Timetable): Interval | undefined {
  const { weekdays, repeatsUntil, startsAt } = timetable;
  if (weekdays && !repeatsUntil) return undefined;
  const from = repeatsUntil ? startOn(dayNumber(repeatsUntil) - 7, timetable) : startsAt;
  return [...sessionsFrom(timetable, from)].at(-1);
}
