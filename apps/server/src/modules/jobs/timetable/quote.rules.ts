import { amountForMinutes, splitFee, type quoteSchema } from '@tendnest/shared';
import type { z } from 'zod';
import { firstTwelveWeeks, type Timetable } from './recurrence.rules';

/** Prices twelve weeks of sessions, from the first that starts at `from` or later. */
export function quoteFor(
  job: Timetable & { rate: number },
  from: Date
): z.output<typeof quoteSchema> {
  const { sessions, nextStart } = firstTwelveWeeks(job, from);
  const amount = amountForMinutes(job.rate, job.durationMin);
  const shares = splitFee(amount);
  return {
    sessions: sessions.map((session) => ({ ...session, amount, ...shares })),
    durationMin: job.durationMin,
    total: amount * sessions.length,
    caregiverTotal: shares.caregiverAmount * sessions.length,
    continues: nextStart !== null,
  };
}
