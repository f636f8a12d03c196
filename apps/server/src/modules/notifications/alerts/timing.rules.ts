import {
  calendarDayAfter,
  calendarDayOf,
  DAY_MS,
  HOUR_MS,
  instantOn,
  MINUTE_MS,
  minuteOfDayOf,
  shifted,
  type AlertKind,
} from '@tendnest/shared';

const FOLLOW_UP_AFTER_MS = 5 * MINUTE_MS;
const MORNING_MIN = 8 * 60;
const NIGHT_MIN = 21 * 60;
/** What someone needs, after the morning's text, to read it and act. */
const TIME_TO_ACT_MS = 2 * HOUR_MS;

const comesBy = (deadline: Date | null, from: Date, withinMs: number): boolean =>
  deadline !== null && deadline <= shifted(from, withinMs);

/** A request is first given time to be seen in the app, unless that would use up most of its own. */
export function alertTime(kind: AlertKind, deadline: Date | null, now: Date): Date {
  const waits = kind === 'requests' && !comesBy(deadline, now, 2 * FOLLOW_UP_AFTER_MS);
  return waits ? shifted(now, FOLLOW_UP_AFTER_MS) : now;
}

export function isWorthTexting(kind: AlertKind, deadline: Date | null, now: Date): boolean {
  return kind === 'urgent' || comesBy(deadline, now, DAY_MS);
}

/** The first 08:00 after `now`. */
export function nextMorning(now: Date, timeZone: string): Date {
  const days = minuteOfDayOf(now, timeZone) < MORNING_MIN ? 0 : 1;
  return instantOn(calendarDayAfter(calendarDayOf(now, timeZone), days), MORNING_MIN, timeZone);
}

/** The zone is unknown until a member has given an address. */
export function textTime(deadline: Date | null, now: Date, timeZone: string | null): Date {
  if (!timeZone) return now;
  const minute = minuteOfDayOf(now, timeZone);
  if (minute >= MORNING_MIN && minute < NIGHT_MIN) return now;
  const morning = nextMorning(now, timeZone);
  return comesBy(deadline, morning, TIME_TO_ACT_MS) ? now : morning;
}
