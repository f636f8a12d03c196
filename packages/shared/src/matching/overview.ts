import { z } from 'zod';
import { availabilityRoutes } from '../availability';
import { caregiverRoutes } from '../caregivers';
import { dayField, defineRoute, EITHER_SIDE, idParams } from '../contract';
import { reviewRoutes } from '../reviews';
import { searchFiltersSchema, searchRoutes } from './search';

const freeDaySchema = z.object({
  /** Where the caregiver lives. */
  day: dayField,
  /** How much of that day's usual hours is still free. */
  free: z.enum(['all', 'part', 'none']),
});
export type FreeDay = z.output<typeof freeDaySchema>;

const overviewSchema = z.object({
  profile: caregiverRoutes.profile.response,
  /** Null for a caregiver's own profile, and for a paused one. */
  match: searchRoutes.match.response.nullable(),
  reputation: reviewRoutes.reputation.response,
  week: availabilityRoutes.usualWeek.response,
  /** Two weeks from today. */
  freeDays: z.array(freeDaySchema),
  /** Most families' first message was answered within this. Null until there are enough of them. */
  answersWithinMinutes: z.int().nullable(),
});

export const overviewRoute = defineRoute({
  method: 'GET',
  path: '/caregivers/:id/overview',
  summary: 'A profile with its reviews, its free days and how it suits my search',
  access: EITHER_SIDE,
  params: idParams,
  query: searchFiltersSchema,
  response: overviewSchema,
});
