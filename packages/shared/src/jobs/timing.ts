import { z } from 'zod';
import { hourlyRateField, moneyField } from '../basics';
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

/** When care happens. The first session's length is given by `durationMin` or by its `end`. */
export const jobTimingInput = z.object({
  start: jobTimeField,
  durationMin: sessionMinutesField.optional(),
  end: jobTimeField.optional(),
  recurrence: z
    .object({
      weekdays: z.array(weekdayField).min(1, 'Choose at least one day').max(7),
      until: dayField.nullish(),
    })
    .nullish(),
});
export type JobTimingInput = z.output<typeof jobTimingInput>;

export const quoteSchema = z.object({
  sessions: z.array(
    z.object({
      start: instantField,
      end: instantField,
      amount: moneyField,
      fee: moneyField,
      caregiverAmount: moneyField,
    })
  ),
  durationMin: z.int(),
  total: moneyField,
  caregiverTotal: moneyField,
  /** Whether more sessions follow these first twelve weeks. */
  continues: z.boolean(),
});
export type JobQuote = z.input<typeof quoteSchema>;

export const quoteRoute = defineRoute({
  method: 'POST',
  path: '/quotes',
  summary: 'The sessions of the first twelve weeks, each with its price',
  access: ANY_MEMBER,
  repeatable: true,
  body: jobTimingInput.extend({ rate: hourlyRateField, timeZone: z.string().max(64) }),
  response: quoteSchema,
});
