import { weekdayText } from './dates';

const MONDAY = 1;
let firstWeekday = MONDAY;

const weekFrom = (first: number): number[] =>
  Array.from({ length: 7 }, (_, index) => (first + index) % 7);

/** Hermes has no `Intl.Locale` to ask, so the app passes on the phone's day. Sunday is 0. */
export function setFirstWeekday(weekday: number | null): void {
  firstWeekday = weekday ?? MONDAY;
}

/** The seven weekdays, from the one on which the reader's week starts. */
export function weekdaysInOrder(): number[] {
  return weekFrom(firstWeekday);
}

/** "Saturday", "Mon, Wed", "Mon to Fri" or "Every day". */
export function daysOfWeekText(chosen: readonly number[]): string {
  const isChosen = (day: number): boolean => chosen.includes(day);
  if (weekdaysInOrder().every(isChosen)) return 'Every day';
  const [runStart, ...otherRuns] = weekdaysInOrder().filter(
    (day) => isChosen(day) && !isChosen((day + 6) % 7)
  );
  // Days in a row stay together where the week's start would part them: "Fri to Sun".
  const isOneRun = runStart !== undefined && otherRuns.length === 0;
  const weekdays = weekFrom(isOneRun ? runStart : firstWeekday).filter(isChosen);
  const names = weekdays.map((day) => weekdayText(day, weekdays.length === 1 ? 'long' : 'short'));
  return isOneRun && names.length > 2 ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
}
