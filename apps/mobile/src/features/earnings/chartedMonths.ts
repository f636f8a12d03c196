import { firstOfMonthAfter } from '@tendnest/shared';

const MONTHS_BACK = [5, 4, 3, 2, 1, 0] as const;

/** The first day of each, ending with today's. */
export const chartedMonths = (today: string): string[] =>
  MONTHS_BACK.map((back) => firstOfMonthAfter(today, -back));

/** The request for totals that covers them. */
export const chartedTotals = (today: string): { query: { from: string } } => ({
  query: { from: firstOfMonthAfter(today, -MONTHS_BACK[0]).slice(0, 7) },
});
