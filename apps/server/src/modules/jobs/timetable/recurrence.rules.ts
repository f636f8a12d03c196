import {
  DAY_MS,
  MINUTE_MS,
  minutesOf,
  PLANNED_WEEKS,
  SESSION_MINUTES,
  shifted,
  visitMinutes,
  type Interval,
  type WeeklySlot,
} from '@tendnest/shared';
import { instantAt, wallTimeOf } from './wall-clock.rules';

/** When a job's sessions happen. A `Job` is one. */
export interface Timetable {
  timeZone: string;
  startsAt: Date;
  startTime: string;
  durationMin: number;
  weekdays: number[] | null;
  visits: WeeklySlot[] | null;
  fixedEnd: boolean;
  repeatsUntil: string | null;
}

export interface PlannedSessions {
  sessions: Interval[];
  /** The start of the first session left out, if there is one. */
  nextStart: Date | null;
}

// Local days are numbered from Thursday, 1 January 1970.
const THURSDAY = 4;
const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;
const dayOf = (instant: Date, timeZone: string): number =>
  Math.floor(wallTimeOf(instant, timeZone) / DAY_MS);

function lasting(start: Date, minutes: number): Interval {
  return { start, end: shifted(start, minutes * MINUTE_MS) };
}

function weekOf(timetable: Timetable): { weekday: number; intoDayMs: number; minutes: number }[] {
  const { visits, weekdays, startTime, durationMin } = timetable;
  if (visits) {
    return visits.map((visit) => ({
      weekday: visit.weekday,
      intoDayMs: visit.startMin * MINUTE_MS,
      minutes: visitMinutes(visit),
    }));
  }
  const intoDayMs = Date.parse(`1970-01-01T${startTime}Z`);
  return (weekdays ?? []).map((weekday) => ({ weekday, intoDayMs, minutes: durationMin }));
}

function sessionsPerWeek({ visits, weekdays }: Timetable): number {
  return visits?.length ?? weekdays?.length ?? 1;
}

/** Every session that starts at `from` or later, in order. Endless for a job with no last day. */
export function* sessionsFrom(timetable: Timetable, from: Date): Generator<Interval, undefined> {
  const { timeZone, startsAt, weekdays, visits, fixedEnd, repeatsUntil } = timetable;
  if (!weekdays) {
    if (startsAt >= from) yield lasting(startsAt, timetable.durationMin);
    return;
  }
  const week = weekOf(timetable);
  const earliest = Math.max(from.getTime(), startsAt.getTime());
  const firstDay = dayOf(startsAt, timeZone);
  const lastDay = repeatsUntil ? dayNumber(repeatsUntil) : Infinity;
  // Two days early: a zone's day may be behind UTC's, and a skipped time can move past midnight.
  for (let day = Math.floor(earliest / DAY_MS) - 2; day <= lastDay; day += 1) {
    if (!visits && day < firstDay) continue;
    const today = (day + THURSDAY) % 7;
    for (const { weekday, intoDayMs, minutes } of week) {
      if (weekday !== today) continue;
      const wall = day * DAY_MS + intoDayMs;
      const start = day === firstDay && !visits ? startsAt : instantAt(wall, timeZone);
      if (start.getTime() < earliest) continue;
      const byClock = fixedEnd && { start, end: instantAt(wall + minutes * MINUTE_MS, timeZone) };
      // The hour that the clocks skip can swallow a short visit, which then keeps its length.
      yield byClock && minutesOf(byClock) >= SESSION_MINUTES.min
        ? byClock
        : lasting(start, minutes);
    }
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

export function firstWeeks(timetable: Timetable, from: Date, weeks: number): PlannedSessions {
  const wanted = weeks * sessionsPerWeek(timetable);
  const sessions: Interval[] = [];
  for (const session of sessionsFrom(timetable, from)) {
    if (sessions.length === wanted) return { sessions, nextStart: session.start };
    sessions.push(session);
  }
  return { sessions, nextStart: null };
}

/** Twelve weeks of sessions, counted from the first that starts at `from` or later. */
export function firstTwelveWeeks(timetable: Timetable, from: Date): PlannedSessions {
  return firstWeeks(timetable, from, PLANNED_WEEKS);
}

/** A time by which the first twelve weeks of each are over, wherever in a week they begin. */
export function plannedHorizon(timetables: Timetable[], from: Date): Date {
  const latest = Math.max(from.getTime(), ...timetables.map(({ startsAt }) => startsAt.getTime()));
  return new Date(latest + (PLANNED_WEEKS + 1) * 7 * DAY_MS);
}

/** Undefined for a job with no last day. */
export function lastSession(timetable: Timetable): Interval | undefined {
  const { weekdays, repeatsUntil, startsAt } = timetable;
  if (weekdays && !repeatsUntil) return undefined;
  const from = repeatsUntil ? shifted(new Date(repeatsUntil), -8 * DAY_MS) : startsAt;
  return [...sessionsFrom(timetable, from)].at(-1);
}
