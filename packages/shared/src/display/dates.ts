import { DAY_MS, HOUR_MS, MINUTE_MS } from '../basics';
import { countText } from './quantities';
import { remembered } from './remembered';

// Hermes has DateTimeFormat and NumberFormat, but no formatRange, RelativeTimeFormat or PluralRules.

/** A date, an ISO instant, or a calendar day such as "2027-03-12", which no zone shifts. */
export type Moment = Date | string;

function formatIn(
  locale: string | undefined,
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    // An older phone refuses a zone named since it was made, such as Europe/Kyiv. Its own clock is still true.
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}

const dateFormat = remembered((options: Intl.DateTimeFormatOptions) =>
  formatIn(undefined, options)
);
const monthDayYear = remembered((timeZone: string | undefined) =>
  formatIn('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
);
const hourAndMinute = remembered((timeZone: string | undefined) =>
  formatIn('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
);

const clockFace: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const A_SUNDAY = Date.UTC(2023, 0, 1);

/** Hermes goes by the locale alone, so the app passes on the phone's 24-hour switch. */
export function setClockSwitch(uses24Hours: boolean | null): void {
  if (uses24Hours === null) delete clockFace.hourCycle;
  else clockFace.hourCycle = uses24Hours ? 'h23' : 'h12';
}

const isCalendarDay = (moment: Moment): boolean =>
  typeof moment === 'string' && !moment.includes('T');

function written(moment: Moment, options: Intl.DateTimeFormatOptions, timeZone?: string): string {
  const format = dateFormat({ ...options, timeZone: isCalendarDay(moment) ? 'UTC' : timeZone });
  return format.format(new Date(moment));
}

/** The calendar day ("2027-03-12") on which an instant falls, in a zone or else on this device. */
export function calendarDayOf(moment: Moment, timeZone?: string): string {
  if (isCalendarDay(moment)) return String(moment);
  const [month, day, year] = monthDayYear(timeZone).format(new Date(moment)).split('/');
  return `${year}-${month}-${day}`;
}

export function calendarDayAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function firstOfMonthAfter(day: string, months: number): string {
  const first = new Date(`${day.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 10);
}

export function minuteOfDayOf(instant: Moment, timeZone?: string): number {
  const [hour, minute] = hourAndMinute(timeZone).format(new Date(instant)).split(':');
  return Number(hour) * 60 + Number(minute);
}

/** When a zone's clocks show that minute on that day. A time that they skip lands an hour off. */
export function instantOn(day: string, minuteOfDay: number, timeZone?: string): Date {
  const wanted = Date.parse(day) + minuteOfDay * MINUTE_MS;
  const corrected = (guess: Date): Date => {
    const shown =
      Date.parse(calendarDayOf(guess, timeZone)) + minuteOfDayOf(guess, timeZone) * MINUTE_MS;
    return new Date(guess.getTime() + wanted - shown);
  };
  // The second turn is for a clock change between the guess and the answer.
  return corrected(corrected(new Date(wanted)));
}

/** "Fri, Mar 12", with the year unless it is this one. */
export function dayText(moment: Moment, timeZone?: string): string {
  const isThisYear = calendarDayOf(moment, timeZone).startsWith(String(new Date().getFullYear()));
  const year = isThisYear ? undefined : 'numeric';
  return written(moment, { weekday: 'short', day: 'numeric', month: 'short', year }, timeZone);
}

/** "Today", "Tomorrow" or "Yesterday" where that holds both in the zone and for the reader, or else `dayText`. */
export function nearDayText(moment: Moment, timeZone?: string, now = new Date()): string {
  const wordIn = (zone?: string): string | undefined => {
    const ahead = Date.parse(calendarDayOf(moment, zone)) - Date.parse(calendarDayOf(now, zone));
    return ['Yesterday', 'Today', 'Tomorrow'][ahead / DAY_MS + 1];
  };
  const word = wordIn(timeZone);
  return word && word === wordIn() ? word : dayText(moment, timeZone);
}

/** "Mar 12, 2027". */
export function dateText(moment: Moment, timeZone?: string): string {
  return written(moment, { day: 'numeric', month: 'short', year: 'numeric' }, timeZone);
}

/** "Mar 2027", or "March 2027". */
export function monthText(moment: Moment, month: 'short' | 'long' = 'short'): string {
  return written(moment, { month, year: 'numeric' });
}

/** "12". */
export function dayOfMonthText(moment: Moment, timeZone?: string): string {
  return String(Number(calendarDayOf(moment, timeZone).slice(8)));
}

/** "Fri", "12" and "Mar", for a calendar tile. */
export function dayTileTexts(
  moment: Moment,
  timeZone?: string
): { weekday: string; day: string; month: string } {
  return {
    weekday: written(moment, { weekday: 'short' }, timeZone),
    day: dayOfMonthText(moment, timeZone),
    month: written(moment, { month: 'short' }, timeZone),
  };
}

/** "Sun" or "Sunday" for weekday 0. */
export function weekdayText(index: number, weekday: 'narrow' | 'short' | 'long' = 'short'): string {
  return written(new Date(A_SUNDAY + index * DAY_MS), { weekday }, 'UTC');
}

/** "9:30 AM" for 570 minutes after midnight. */
export function minuteOfDayText(minutes: number): string {
  return written(new Date(A_SUNDAY + minutes * MINUTE_MS), clockFace, 'UTC');
}

/** Whether that zone's clocks differ from the reader's, which are this device's unless given. */
export function isClockElsewhere(moment: Moment, timeZone?: string, readerZone?: string): boolean {
  if (timeZone === readerZone) return false;
  const clock = { ...clockFace, day: 'numeric' } as const;
  return written(moment, clock, timeZone) !== written(moment, clock, readerZone);
}

/** "9:30 AM", and "9:30 AM EST" where that zone's clocks differ from the reader's. */
export function timeText(moment: Moment, timeZone?: string, readerZone?: string): string {
  const timeZoneName = isClockElsewhere(moment, timeZone, readerZone) ? 'short' : undefined;
  return written(moment, { ...clockFace, timeZoneName }, timeZone);
}

/** "9:00 AM – 12:00 PM"; an end on another day is named: "10:00 PM – Sat 6:00 AM". */
export function timeRangeText(
  start: Moment,
  end: Moment,
  timeZone?: string,
  readerZone?: string
): string {
  const isSameDay = calendarDayOf(start, timeZone) === calendarDayOf(end, timeZone);
  const endDay = isSameDay ? '' : `${written(end, { weekday: 'short' }, timeZone)} `;
  return `${written(start, clockFace, timeZone)} – ${endDay}${timeText(end, timeZone, readerZone)}`;
}

/** "Fri, Mar 12 at 9:30 AM". */
export function dayAndTimeText(moment: Moment, timeZone?: string, readerZone?: string): string {
  return `${dayText(moment, timeZone)} at ${timeText(moment, timeZone, readerZone)}`;
}

/** "just now", "5 min ago", "in 3 h", "2 days ago"; the date from a week away. */
export function relativeTimeText(moment: Moment, now = new Date()): string {
  const ahead = new Date(moment).getTime() - now.getTime();
  const gap = Math.abs(ahead);
  if (gap < MINUTE_MS) return 'just now';
  if (gap >= 7 * DAY_MS) return dateText(moment);
  const directed = (span: string): string => (ahead > 0 ? `in ${span}` : `${span} ago`);
  if (gap < HOUR_MS) return directed(`${Math.floor(gap / MINUTE_MS)} min`);
  if (gap < DAY_MS) return directed(`${Math.floor(gap / HOUR_MS)} h`);
  return directed(countText(Math.floor(gap / DAY_MS), 'day'));
}

const DAYS_NAMED = 5;

/** "Fri, Mar 12; Fri, Mar 19", and "and 7 more" after the first few. */
export function daysText(times: { start: string }[], timeZone: string | undefined): string {
  const days = [...new Set(times.map(({ start }) => dayText(start, timeZone)))];
  const more = days.length > DAYS_NAMED ? ` and ${days.length - DAYS_NAMED} more` : '';
  return days.slice(0, DAYS_NAMED).join('; ') + more;
}
