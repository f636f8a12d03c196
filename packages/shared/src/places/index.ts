import { z } from 'zod';
import { positionSchema } from '../basics';
import { ANY_MEMBER, defineRoute, pageOf, queryNumber, textField } from '../contract';

const PLACE_THE_PIN = 'Place the pin on the door, or use your current location';

/** The street line as its owner writes it, the town that others may see, and the door. */
export const addressSchema = z.object(
  {
    street: textField(200, 'Enter the street and number'),
    town: textField(120, 'Choose a town'),
    lat: z.number(PLACE_THE_PIN).min(-90).max(90),
    lng: z.number(PLACE_THE_PIN).min(-180).max(180),
  },
  'Add the address'
);
export type Address = z.output<typeof addressSchema>;

export const placeSchema = positionSchema.extend({
  label: z.string(),
  /** What the position marks. Only a `door` can be used without placing the pin. */
  precision: z.enum(['door', 'street', 'town']),
  street: z.string(),
  town: z.string(),
});
export type Place = z.output<typeof placeSchema>;

export const PLACE_QUERY_LENGTH = { min: 2, max: 200 };

export const placeRoutes = {
  search: defineRoute({
    method: 'GET',
    path: '/places',
    summary: 'Find addresses, streets and towns, preferring those near a position',
    access: ANY_MEMBER,
    query: z.object({
      q: textField(PLACE_QUERY_LENGTH.max),
      lat: queryNumber(positionSchema.shape.lat).optional(),
      lng: queryNumber(positionSchema.shape.lng).optional(),
    }),
    response: pageOf(placeSchema),
  }),
  locate: defineRoute({
    method: 'POST',
    path: '/places/locate',
    summary: 'The nearest town and the time zone of a position',
    access: ANY_MEMBER,
    repeatable: 'look-up',
    body: positionSchema,
    response: z.object({ town: z.string(), timeZone: z.string() }),
  }),
};
