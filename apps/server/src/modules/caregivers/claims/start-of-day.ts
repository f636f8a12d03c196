import { Temporal } from 'temporal-polyfill';

export function startOfDayIn(timeZone: string, day: string, daysEarlier = 0): Date {
  const date = Temporal.PlainDate.from(day).subtract({ days: daysEarlier });
  return new Date(date.toZonedDateTime(timeZone).epochMilliseconds);
}
