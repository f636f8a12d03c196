import {
  amountForMinutes,
  minutesOf,
  splitFee,
  totalOf,
  usualWeekOf,
  type Interval,
  type quoteSchema,
} from '@tendnest/shared';
import type { z } from 'zod';
import { firstTwelveWeeks, type Timetable } from './recurrence.rules';

export type Quote = z.output<typeof quoteSchema>;
type PricedTimetable = Timetable & { rate: number };

/** A session that exists has its own `amount` and `feePercent`. */
export type QuotedTime = Interval & { amount?: number; feePercent?: number; leftOut?: boolean };

export function quoteOf(job: PricedTimetable, times: QuotedTime[], continues: boolean): Quote {
  const sessions = times
    .filter(({ leftOut }) => !leftOut)
    .map((time) => {
      const { start, end, feePercent, amount = amountForMinutes(job.rate, minutesOf(time)) } = time;
      return { start, end, amount, feePercent, ...splitFee(amount, feePercent) };
    });
  const { amount, caregiverAmount } = totalOf(sessions);
  const week = usualWeekOf(sessions);
  return {
    sessions,
    withoutCare: times.filter(({ leftOut }) => leftOut),
    durationMin: job.durationMin,
    total: amount,
    caregiverTotal: caregiverAmount,
    week: week && totalOf(week),
    continues,
  };
}

/** Prices twelve weeks of sessions, from the first that starts at `from` or later. */
export function quoteFor(job: PricedTimetable, from: Date): Quote {
  const { sessions, nextStart } = firstTwelveWeeks(job, from);
  return quoteOf(job, sessions, nextStart !== null);
}
