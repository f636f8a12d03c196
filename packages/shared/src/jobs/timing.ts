import { z } from 'zod';
import { DAY_MINUTES, weeklySlotSchema, type WeeklySlot } from '../availability';
import {
  amountForMinutes,
  DAY_MS,
  HOUR_MS,
  hourlyRateField,
  moneyField,
  splitFee,
} from '../basics';
import { ANY_MEMBER, dayField, defineRoute, instantField, weekdayField } from '../contract';

export const SESSION_MINUTES = { min: 30, max: 48 * 60 };
export const SESSION_LENGTH_RULE = `A session lasts from ${SESSION_MINUTES.min} minutes to ${SESSION_MINUTES.max / 60} hours`;
/** How far ahead a recurring job's sessions exist. */
export const PLANNED_WEEKS = 12;

/** An instant, or with no offset ("2027-03-12T08:00") a time on the clocks at the job's address. */
export const jobTimeField = z.iso
  .datetime({ offset: true, local: true, error: 'Choose a date and time' })
  .max(35, 'Choose a date and time')
  .refine((text) => dayField.safeParse(text.slice(0, 10)).success, 'Check the date');

export const sessionMinutesField = z
  .int(SESSION_LENGTH_RULE)
  .min(SESSION_MINUTES.min, SESSION_LENGTH_RULE)
  .max(SESSION_MINUTES.max, SESSION_LENGTH_RULE);

export const VISITS_A_DAY = 4;

/** A visit's length on the clocks. One that ends before it starts runs into the next day. */
export function visitMinutes({ startMin, endMin }: WeeklySlot): number {
  return endMin - startMin + (endMin < startMin ? DAY_MINUTES : 0);
}

const visitsField = z
  .array(
    weeklySlotSchema.refine((visit) => visitMinutes(visit) >= SESSION_MINUTES.min, {
      path: ['endMin'],
      error: `A visit lasts at least ${SESSION_MINUTES.min} minutes`,
    })
  )
  .min(1, 'Choose at least one day')
  .max(7 * VISITS_A_DAY, `A week can have ${7 * VISITS_A_DAY} visits at most`);

/**
 * When care happens. The first session's length is given by `durationMin` or by its `end`. With
 * `visits` there is neither, and `start` is the earliest that the first visit may begin.
 */
export const jobTimingInput = z.object({
  start: jobTimeField,
  durationMin: sessionMinutesField.optional(),
  end: jobTimeField.optional(),
  recurrence: z
    .object({
      weekdays: z.array(weekdayField).min(1, 'Choose at least one day').max(7).optional(),
      /** Every visit of the week, each with its own hours. */
      visits: visitsField.nullish(),
      until: dayField.nullish(),
    })
    .nullish(),
});
export type JobTimingInput = z.output<typeof jobTimingInput>;

export const recurrenceSchema = z.object({
  weekdays: z.array(weekdayField),
  until: dayField.nullable(),
  /** Null where every session has the hours of the first. */
  visits: z.array(weeklySlotSchema).nullish(),
  /** Sessions end at a time on the clocks, so a clock change alters their length. */
  fixedEnd: z.boolean().optional(),
});

interface SplitPrice {
  amount: number;
  fee: number;
  caregiverAmount: number;
}

/** The fee is taken from each session by itself. */
export function totalOf(sessions: { amount: number; feePercent?: number }[]): SplitPrice {
  const amount = sessions.reduce((sum, each) => sum + each.amount, 0);
  const fee = sessions.reduce((sum, each) => sum + splitFee(each.amount, each.feePercent).fee, 0);
  return { amount, fee, caregiverAmount: amount - fee };
}

/** What sessions of these lengths come to. */
export function priceOf(rate: number, lengths: number[]): SplitPrice {
  return totalOf(lengths.map((minutes) => ({ amount: amountForMinutes(rate, minutes) })));
}

/** The sessions of the middling week, by cost, or null where all fall within one week. */
export function usualWeekOf<Session extends { start: Date; amount: number }>(
  sessions: Session[]
): Session[] | null {
  // Two hours early, so that a clock change moves no session into the week before.
  const opening = (sessions[0]?.start.getTime() ?? 0) - 2 * HOUR_MS;
  const weeks = new Map<number, Session[]>();
  for (const session of sessions) {
    const week = Math.floor((session.start.getTime() - opening) / (7 * DAY_MS));
    weeks.set(week, [...(weeks.get(week) ?? []), session]);
  }
  const byCost = [...weeks.values()].sort((a, b) => totalOf(a).amount - totalOf(b).amount);
  return (weeks.size > 1 && byCost[Math.floor(weeks.size / 2)]) || null;
}

export const intervalSchema = z.object({ start: instantField, end: instantField });

export const quoteSchema = z.object({
  sessions: z.array(
    intervalSchema.extend({
      amount: moneyField,
      /** A booked session keeps the rate at which it was booked. */
      feePercent: z.int().optional(),
      fee: moneyField,
      caregiverAmount: moneyField,
    })
  ),
  /** Times of a booking that were skipped or cancelled. They are in no total. */
  withoutCare: z.array(intervalSchema),
  durationMin: z.int(),
  total: moneyField,
  caregiverTotal: moneyField,
  /** What a usual week comes to, for care that goes on for longer than one. */
  week: z.object({ amount: moneyField, caregiverAmount: moneyField }).nullable(),
  /** Whether more sessions follow these first twelve weeks. */
  continues: z.boolean(),
});
export type JobQuote = z.input<typeof quoteSchema>;

export const quoteRoute = defineRoute({
  method: 'POST',
  path: '/quotes',
  summary: 'The sessions of the first twelve weeks, each with its price',
  access: ANY_MEMBER,
  repeatable: 'look-up',
  body: jobTimingInput.extend({ rate: hourlyRateField, timeZone: z.string().max(64) }),
  response: quoteSchema,
});
