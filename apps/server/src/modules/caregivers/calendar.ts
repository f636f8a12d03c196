import { Temporal } from 'temporal-polyfill';

export function dayIn(timeZone: string, instant: Date): string {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString();
}

export function startOfDayIn(timeZone: string, day: string, daysEarlier = 0): Date {
  const date = Temporal.PlainDate.from(day).subtract({ days: daysEarlier });
  return new Date(date.toZonedDateTime(timeZone).epochMilliseconds);
}

export function dayInWords(day: string): string {
  return Temporal.PlainDate.from(day).toLocaleString('en-GB', { dateStyle: 'long' });
}
