import { z } from 'zod';
import { careTypeField, hourlyRateField, languageField, personSchema } from '../basics';
import { caregiverSummarySchema } from '../caregivers';
import {
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  queryFlag,
  queryNumber,
} from '../contract';
import { sessionMinutesField } from '../jobs';

/** No caregiver's service radius is wider. */
export const FURTHEST_SEARCH_KM = 50;
export const MOST_FAVOURITES = 500;
export const MOST_UNFILTERED_COUNTED = 100;

export const SEARCH_SORTS = ['best', 'distance', 'rating', 'rate'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

export const searchFiltersSchema = z
  .object({
    careType: careTypeField,
    maxKm: queryNumber(z.int().min(1).max(FURTHEST_SEARCH_KM)),
    minRate: hourlyRateField,
    maxRate: hourlyRateField,
    /** Compared with the average as it is shown, to one decimal. */
    minRating: queryNumber(z.number().min(1).max(5).multipleOf(0.1)),
    verifiedOnly: queryFlag,
    start: instantField,
    durationMin: queryNumber(sessionMinutesField),
    language: languageField,
    nonSmoker: queryFlag,
    hasCar: queryFlag,
    hasVideo: queryFlag,
  })
  .partial()
  .refine(({ start, durationMin }) => (start === undefined) === (durationMin === undefined), {
    path: ['start'],
    error: 'Choose both a start and a length',
  })
  .refine(({ minRate = 0, maxRate = Infinity }) => minRate <= maxRate, {
    path: ['maxRate'],
    error: "The highest rate can't be below the lowest",
  });
export type SearchFilters = z.output<typeof searchFiltersSchema>;

const searchFilterName = z.enum([
  'careType',
  'distance',
  'rate',
  'rating',
  'verifiedOnly',
  'when',
  'language',
  'nonSmoker',
  'hasCar',
  'hasVideo',
]);
export type SearchFilterName = z.output<typeof searchFilterName>;

const caregiverCardSchema = caregiverSummarySchema.extend({
  /** Between positions snapped to about 500 m. */
  distanceM: z.int(),
  /** What this caregiver has that this family asked for, as "Speaks Spanish". */
  reasons: z.array(z.string()),
});
export type CaregiverCard = z.output<typeof caregiverCardSchema>;
export type CaregiverCardReply = z.input<typeof caregiverCardSchema>;

export const searchRoutes = {
  caregivers: defineRoute({
    method: 'GET',
    path: '/caregivers',
    summary: 'Caregivers who travel to my address',
    access: ['client'],
    query: searchFiltersSchema.safeExtend({
      ...pageQuery.shape,
      sort: z.enum(SEARCH_SORTS).default('best'),
    }),
    response: pageOf(caregiverCardSchema),
  }),
  match: defineRoute({
    method: 'GET',
    path: '/caregivers/:id/match',
    summary: 'How far away a caregiver lives, and what they have that I asked for',
    access: ['client'],
    params: idParams,
    query: searchFiltersSchema,
    response: caregiverCardSchema.pick({ distanceM: true, reasons: true }),
  }),
  nearMisses: defineRoute({
    method: 'GET',
    path: '/caregivers/near-misses',
    summary: 'For each filter, how many more caregivers a search finds without it; most first',
    access: ['client'],
    query: searchFiltersSchema,
    response: z.object({
      items: z.array(z.object({ filter: searchFilterName, count: z.int() })),
      /** How many it finds with no filter at all, up to `MOST_UNFILTERED_COUNTED`. */
      unfiltered: z.int(),
    }),
  }),
};

export const favouriteRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/favourites',
    summary: 'My favourite caregivers whose profiles are showing, latest first',
    access: ['client'],
    query: pageQuery,
    response: pageOf(caregiverCardSchema),
  }),
  ids: defineRoute({
    method: 'GET',
    path: '/favourites/ids',
    summary: 'Which caregivers are my favourites',
    access: ['client'],
    response: z.object({
      ids: z.array(idField),
      /** Favourites who are out of the list, and out of `ids`, until they take work again. */
      paused: z.array(personSchema),
    }),
  }),
  set: defineRoute({
    method: 'PUT',
    path: '/favourites/:id',
    summary: 'Makes a caregiver a favourite, or no longer one',
    access: ['client'],
    params: idParams,
    body: z.object({ favourite: z.boolean() }),
  }),
};
