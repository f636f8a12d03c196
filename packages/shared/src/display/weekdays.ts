import { weekdayText } from './dates';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** "Saturday", "Mon, Wed", "Mon to Fri" or "Every day". */
export function daysOfWeekText(chosen: readonly number[]): string {
  const weekdays = MONDAY_FIRST.filter((day) => chosen.includes(day));
  if (weekdays.length === 7) return 'Every day';
  const names = weekdays.map((day) => weekdayText(day, weekdays.length === 1 ? 'long' : 'short'));
  const isRun = weekdays.length > 2 && MONDAY_FIRST.join().includes(weekdays.join());
  return isRun ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}
