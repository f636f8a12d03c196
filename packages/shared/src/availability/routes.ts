import { z } from 'zod';
import { defineRoute, EITHER_SIDE, idField, idParams, instantField, textField } from '../contract';
import { weeklySlotSchema } from './week';

const MOST_WEEKLY_SLOTS = 100;
export const MOST_TIME_OFF_ENTRIES = 200;

const usualWeekSchema = z.object({
  /** The zone of the caregiver's home, whose wall clock the slots follow. */
  timeZone: z.string(),
  slots: z.array(weeklySlotSchema),
});
export type UsualWeekSlots = z.output<typeof usualWeekSchema>;

export const newTimeOffSchema = z
  .object({ start: instantField, end: instantField, reason: textField(200).default('') })
  .refine(({ start, end }) => end > start, {
    path: ['end'],
    error: 'The end must be after the start',
  });
export type NewTimeOff = z.output<typeof newTimeOffSchema>;

export const timeOffSchema = z.object({
  id: idField,
  start: instantField,
  end: instantField,
  reason: z.string(),
  /** These stay booked until somebody cancels them. */
  bookedSessions: z.array(
    z.object({ id: idField, start: instantField, end: instantField, clientName: z.string() })
  ),
  /** What it covers of each weekly booking, beyond the sessions that are on the schedule so far. */
  laterSessions: z
    .array(
      z.object({
        bookingId: idField,
        count: z.int(),
        firstStart: instantField,
        clientName: z.string(),
      })
    )
    .optional(),
});
export type TimeOffEntry = z.output<typeof timeOffSchema>;
export type TimeOffReply = z.input<typeof timeOffSchema>;

export const availabilityRoutes = {
  mine: defineRoute({
    method: 'GET',
    path: '/me/availability',
    summary: 'My usual week, and my time off that has not ended',
    access: ['caregiver'],
    response: usualWeekSchema.extend({ timeOff: z.array(timeOffSchema) }),
  }),
  setWeek: defineRoute({
    method: 'PUT',
    path: '/me/availability/week',
    summary: 'Replaces my weekly slots, merging those that touch',
    access: ['caregiver'],
    body: z.object({
      slots: z
        .array(weeklySlotSchema)
        .max(MOST_WEEKLY_SLOTS, `A week can have up to ${MOST_WEEKLY_SLOTS} slots`),
    }),
    response: usualWeekSchema,
  }),
  addTimeOff: defineRoute({
    method: 'POST',
    path: '/me/availability/time-off',
    summary: 'Adds time off, naming any booked session that it covers',
    access: ['caregiver'],
    body: newTimeOffSchema,
    response: timeOffSchema,
  }),
  removeTimeOff: defineRoute({
    method: 'DELETE',
    path: '/me/availability/time-off/:id',
    summary: 'Removes time off',
    access: ['caregiver'],
    params: idParams,
  }),
  usualWeek: defineRoute({
    method: 'GET',
    path: '/caregivers/:id/week',
    summary: "A caregiver's usual week, without their time off or bookings",
    access: EITHER_SIDE,
    params: idParams,
    response: usualWeekSchema,
  }),
};
