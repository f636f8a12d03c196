import { calendarDayAfter, weekdaysInOrder } from '@tendnest/shared';

// Days are calendar days, as "2027-03-12", so no zone can shift them.

export const monthOf = (day: string): string => day.slice(0, 7);
export const weekdayOf = (day: string): number => new Date(day).getUTCDay();

export function weekAround(day: string): string[] {
  const intoWeek = weekdaysInOrder().indexOf(weekdayOf(day));
  return Array.from({ length: 7 }, (_, index) => calendarDayAfter(day, index - intoWeek));
}

/** Every week that holds a day of this day's month. */
export function weeksAround(day: string): string[][] {
  const month = monthOf(day);
  return Array.from({ length: 6 }, (_, week) =>
    weekAround(calendarDayAfter(`${month}-01`, week * 7))
  ).filter((week) => week.some((each) => monthOf(each) === month));
}

export function firstDayShown(day: string): string {
  return weeksAround(day)[0]?.[0] ?? day;
}
