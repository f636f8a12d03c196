import { z } from 'zod';
import { weekdayField } from '../contract';

export const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Wall-clock minutes from midnight. An end before the start falls on the next day. */
export const dailyHoursSchema = z
  .object({
    startMin: z
      .int('Choose a start time')
      .min(0)
      .max(DAY_MINUTES - 1),
    endMin: z.int('Choose an end time').min(0).max(DAY_MINUTES),
  })
  .refine(({ startMin, endMin }) => startMin !== endMin, {
    path: ['endMin'],
    error: 'Choose an end time that differs from the start',
  });

export const weeklySlotSchema = dailyHoursSchema.safeExtend({ weekday: weekdayField });
export type WeeklySlot = z.output<typeof weeklySlotSchema>;

/** Half-open, in minutes from Sunday 00:00. */
export type WeekSpan = [from: number, to: number];

/** The minutes that the slots cover, as sorted spans that neither touch nor pass the week's end. */
export function slotsToSpans(slots: readonly WeeklySlot[]): WeekSpan[] {
  const pieces = slots.flatMap(({ weekday, startMin, endMin }): WeekSpan[] => {
    const from = weekday * DAY_MINUTES + startMin;
    const to = (endMin < startMin ? weekday + 1 : weekday) * DAY_MINUTES + endMin;
    if (to <= WEEK_MINUTES) return [[from, to]];
    return [
      [from, WEEK_MINUTES],
      [0, to - WEEK_MINUTES],
    ];
  });
  const spans: WeekSpan[] = [];
  for (const [from, to] of pieces.sort((a, b) => a[0] - b[0])) {
    const last = spans.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else spans.push([from, to]);
  }
  return spans;
}

function slotBetween(from: number, to: number): WeeklySlot {
  return {
    weekday: Math.floor(from / DAY_MINUTES) % 7,
    startMin: from % DAY_MINUTES,
    endMin: to % DAY_MINUTES || DAY_MINUTES,
  };
}

function splitAtMidnights([from, to]: WeekSpan): WeeklySlot[] {
  const midnight = (Math.floor(from / DAY_MINUTES) + 1) * DAY_MINUTES;
  return to <= midnight
    ? [slotBetween(from, to)]
    : [slotBetween(from, midnight), ...splitAtMidnights([midnight, to])];
}

/** A stretch under a day long is one slot, overnight or not. A longer one is a slot a day. */
export function spansToSlots(spans: readonly WeekSpan[]): WeeklySlot[] {
  const [first] = spans;
  const last = spans.at(-1);
  const stretches: readonly WeekSpan[] =
    first !== last && first?.[0] === 0 && last?.[1] === WEEK_MINUTES
      ? [...spans.slice(1, -1), [last[0], WEEK_MINUTES + first[1]]]
      : spans;
  return stretches
    .flatMap(([from, to]) =>
      to - from < DAY_MINUTES ? slotBetween(from, to) : splitAtMidnights([from, to])
    )
    .sort((a, b) => a.weekday - b.weekday || a.startMin - b.startMin);
}
