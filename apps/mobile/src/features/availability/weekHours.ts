import {
  DAY_MINUTES,
  daysOfWeekText,
  isClockElsewhere,
  minuteOfDayText,
  slotsToSpans,
  spansToSlots,
  weekdaysInOrder,
  type WeeklySlot,
  type WeekSpan,
} from '@tendnest/shared';

export function withSlots(week: readonly WeeklySlot[], added: WeeklySlot[]): WeeklySlot[] {
  return spansToSlots(slotsToSpans([...week, ...added]));
}

export function withoutSlots(
  week: readonly WeeklySlot[],
  removed: readonly WeeklySlot[]
): WeeklySlot[] {
  let spans = slotsToSpans(week);
  for (const [cutFrom, cutTo] of slotsToSpans(removed)) {
    spans = spans
      .flatMap(([from, to]): WeekSpan[] => [
        [from, Math.min(to, cutFrom)],
        [Math.max(from, cutTo), to],
      ])
      .filter(([from, to]) => from < to);
  }
  return spansToSlots(spans);
}

export function minutesIn(slots: readonly WeeklySlot[]): number {
  return slotsToSpans(slots).reduce((total, [from, to]) => total + to - from, 0);
}

export function hoursText({ startMin, endMin }: Omit<WeeklySlot, 'weekday'>): string {
  if (endMin - startMin === DAY_MINUTES) return 'All day';
  const end = endMin === DAY_MINUTES ? 'midnight' : minuteOfDayText(endMin);
  return `${minuteOfDayText(startMin)} – ${end}${endMin < startMin ? ' next day' : ''}`;
}

/** Days that keep the same hours share a line. */
export function weekLines(
  week: readonly WeeklySlot[]
): { days: string; hours: string; slots: WeeklySlot[] }[] {
  const byHours = new Map<string, WeeklySlot[]>();
  for (const slot of weekdaysInOrder().flatMap((day) =>
    week.filter(({ weekday }) => weekday === day)
  )) {
    const hours = hoursText(slot);
    byHours.set(hours, [...(byHours.get(hours) ?? []), slot]);
  }
  return [...byHours].map(([hours, slots]) => ({
    days: daysOfWeekText(slots.map(({ weekday }) => weekday)),
    hours,
    slots,
  }));
}

/** Nothing where the phone's clocks agree with that zone's. */
export function otherZoneName(timeZone: string): string | undefined {
  if (!isClockElsewhere(new Date(), timeZone)) return;
  return `${timeZone.split('/').at(-1)?.replaceAll('_', ' ')} time`;
}
