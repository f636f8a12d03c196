import { z } from 'zod';
import { dailyHoursSchema, weeklySlotSchema } from '../availability';
import { careTypeField, moneyField } from '../basics';
import { caregiverSummarySchema } from '../caregivers';
import { dayField, defineRoute, idField, idParams, queryNumber } from '../contract';
import { sessionMinutesField } from '../jobs';
import { addressSchema } from '../places';

export const REGULARS_LISTED = 12;

const regularSchema = caregiverSummarySchema.extend({
  /** How the family last booked them, if it has. */
  lastTime: z
    .object({
      careType: careTypeField,
      dependantIds: z.array(idField),
      address: addressSchema,
      /** Minutes after midnight, on the clocks there. */
      startMin: z.int(),
      durationMin: z.int(),
      rate: moneyField,
    })
    .nullable(),
  /** Without a last time: the family's address that suits their area best, or null if all are too far. */
  addressInReach: addressSchema.nullish(),
  /** Without a last time: their usual week. */
  usualWeek: z.array(weeklySlotSchema).optional(),
});
export type Regular = z.input<typeof regularSchema>;

export const regularRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/family/caregivers',
    summary: `Up to ${REGULARS_LISTED} caregivers to book: those I booked, latest first, then favourites`,
    access: ['client'],
    response: z.object({ items: z.array(regularSchema) }),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/family/caregivers/:id',
    summary: 'Any caregiver who can be booked, with how I last booked them',
    access: ['client'],
    params: idParams,
    response: regularSchema,
  }),
  freeDays: defineRoute({
    method: 'GET',
    path: '/caregivers/:id/free-days',
    summary: 'Whether a caregiver is free at a time on their clocks, today and for two weeks',
    access: ['client'],
    params: idParams,
    query: z.object({
      startMin: queryNumber(dailyHoursSchema.shape.startMin),
      durationMin: queryNumber(sessionMinutesField),
    }),
    response: z.object({
      days: z.array(z.object({ day: dayField, fit: z.enum(['free', 'busy', 'outside_week']) })),
    }),
  }),
};
