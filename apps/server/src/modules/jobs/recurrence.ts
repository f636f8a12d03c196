import { MINUTE_MS, PLANNED_WEEKS, shifted, type Interval } from '@tendnest/shared';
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

function dayOf(instant: Date, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate();
}

/** Temporal's default moves a skipped time forward and takes the earlier of a repeated one. */
function startOn(day: Temporal.PlainDate, { timeZone, startTime }: Timetable): Date {
  return new Date(day.toZonedDateTime({ timeZone, plainTime: startTime }).epochMilliseconds);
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
  // A day early, because a skipped time can move a session past midnight.
  let day = from > startsAt ? dayOf(from, timeZone).subtract({ days: 1 }) : firstDay;
  for (; repeatsUntil === null || day.toString() <= repeatsUntil; day = day.add({ days: 1 })) {
    if (!weekdays.includes(day.dayOfWeek % 7)) continue;
    const start = day.equals(firstDay) ? startsAt : startOn(day, timetable);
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
  const horizon = dayOf(first.start, timetable.timeZone).add({ weeks: PLANNED_WEEKS });
  return sessionsBetween(timetable, first.start, startOn(horizon, timetable));
}

/** Undefined for a job with no last day. */
export function lastSession(timetable: Timetable): Interval | undefined {
  const { weekdays, repeatsUntil, startsAt } = timetable;
  if (weekdays && !repeatsUntil) return undefined;
  const from = repeatsUntil
    ? startOn(Temporal.PlainDate.from(repeatsUntil).subtract({ weeks: 1 }), timetable)
    : startsAt;
  return [...sessionsFrom(timetable, from)].at(-1);
}
