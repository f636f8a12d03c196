import { calendarDayAfter, calendarDayOf } from '@tendnest/shared';

const WEEKS_SHOWN = 12;

/** The first days of this week and those before it. Days run in UTC, as the ledger's do. */
export function latestWeeks(now: Date, firstWeekday: number): string[] {
  const today = calendarDayOf(now, 'UTC');
  const daysIn = (now.getUTCDay() + 7 - firstWeekday) % 7;
  return Array.from({ length: WEEKS_SHOWN }, (_, weeksAgo) =>
    calendarDayAfter(today, -daysIn - 7 * weeksAgo)
  );
}
