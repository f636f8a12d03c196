import { z } from 'zod';
import { careTypeField, hourlyRateField, languageField, moneyField, personSchema } from '../basics';
import { caregiverSummarySchema } from '../caregivers';
import {
  defineRoute,
  idField,
  idParams,
  instantField,
  pageOf,
  pageQuery,
  queryFlag,
  queryList,
  queryNumber,
  textField,
  weekdayField,
} from '../contract';
import { sessionMinutesField } from '../jobs';
import { proofField, PROOFS } from './proofs';

/** No caregiver's service radius is wider. */
export const FURTHEST_SEARCH_KM = 50;
export const MOST_FAVOURITES = 500;
/** Counting stops here, so that it is as quick in a city as in a village. */
export const MOST_MISSES_COUNTED = 50;
export const SEARCH_WORDS_LENGTH = 80;

export const SEARCH_SORTS = ['best', 'distance', 'rating', 'rate'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** The server snaps it to about 500 m. */
const positionQuery = {
  lat: queryNumber(z.number().min(-90).max(90)),
  lng: queryNumber(z.number().min(-180).max(180)),
};
const isWholePosition = ({ lat, lng }: { lat?: number; lng?: number }): boolean =>
  (lat === undefined) === (lng === undefined);
const HALF_A_POSITION = { path: ['lat'], error: 'Give both a latitude and a longitude' };

export const searchFiltersSchema = z
  .object({
    careType: careTypeField,
    /** A name, or words from a profile. */
    q: textField(SEARCH_WORDS_LENGTH),
    /** Where the care is wanted, if not at my address. */
    ...positionQuery,
    maxKm: queryNumber(z.int().min(1).max(FURTHEST_SEARCH_KM)),
    minRate: hourlyRateField,
    maxRate: hourlyRateField,
    /** Compared with the average as it is shown, to one decimal. */
    minRating: queryNumber(z.number().min(1).max(5).multipleOf(0.1)),
    verifiedOnly: queryFlag,
    /** Each of these must have been verified. */
    proven: queryList(proofField, PROOFS.length),
    start: instantField,
    durationMin: queryNumber(sessionMinutesField),
    /** Repeats the time on these days, in the week that begins at `start`. */
    weekdays: queryList(queryNumber(weekdayField), 7),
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
  .refine(({ start, weekdays }) => start !== undefined || !weekdays?.length, {
    path: ['start'],
    error: 'Choose when the first week starts',
  })
  .refine(isWholePosition, HALF_A_POSITION)
  .refine(({ minRate = 0, maxRate = Infinity }) => minRate <= maxRate, {
    path: ['maxRate'],
    error: "The highest rate can't be below the lowest",
  });
export type SearchFilters = z.output<typeof searchFiltersSchema>;

const searchFilterName = z.enum([
  'careType',
  'q',
  'distance',
  'rate',
  'rating',
  'verifiedOnly',
  'when',
  'language',
  'nonSmoker',
  'hasCar',
  'hasVideo',
  ...PROOFS,
]);
export type SearchFilterName = z.output<typeof searchFilterName>;

/** The part of a card that is the same for every family. */
export const cardFaceSchema = caregiverSummarySchema.extend({
  /** The start of the latest written review, or with no `stars` of a reference's words. */
  quote: z.object({ text: z.string(), stars: z.int().nullable() }).nullable(),
});

const caregiverCardSchema = cardFaceSchema.extend({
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
    summary: 'For each filter, how many more caregivers a search finds without it, up to 50',
    access: ['client'],
    query: searchFiltersSchema,
    response: z.object({
      items: z.array(z.object({ filter: searchFilterName, count: z.int() })),
      /** How many it finds at the same place with no filter at all. */
      unfiltered: z.int(),
    }),
  }),
  goingRates: defineRoute({
    method: 'GET',
    path: '/going-rates',
    summary: 'What other caregivers ask near my home, or near the given position',
    access: ['caregiver'],
    query: z.object(positionQuery).partial().refine(isWholePosition, HALF_A_POSITION),
    response: z.object({
      /** Half of them ask from `low` to `high`. A type that too few offer is left out. */
      items: z.array(
        z.object({ careType: careTypeField, low: moneyField, median: moneyField, high: moneyField })
      ),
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
