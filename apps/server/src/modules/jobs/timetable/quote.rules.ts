import {
  minutesOf,
  priceOf,
  weeklyLengths,
  type Interval,
  type quoteSchema,
} from '@tendnest/shared';
import type { z } from 'zod';
import { firstTwelveWeeks, type Timetable } from './recurrence.rules';

export type Quote = z.output<typeof quoteSchema>;
type PricedTimetable = Timetable & { rate: number };

function quoteOf(job: PricedTimetable, times: Interval[], continues: boolean): Quote {
  const { rate, durationMin } = job;
  const week = weeklyLengths(job, durationMin);
  const whole = priceOf(rate, times.map(minutesOf));
  return {
    sessions: times.map((time) => ({ ...time, ...priceOf(rate, [minutesOf(time)]) })),
    durationMin,
    total: whole.amount,
    caregiverTotal: whole.caregiverAmount,
    week: times.length > week.length ? priceOf(rate, week) : null,
    continues,
  };
}

/** Prices twelve weeks of sessions, from the first that starts at `from` or later. */
export function quoteFor(job: PricedTimetable, from: Date): Quote {
  const { sessions, nextStart } = firstTwelveWeeks(job, from);
  return quoteOf(job, sessions, nextStart !== null);
}
