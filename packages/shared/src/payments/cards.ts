import { z } from 'zod';
import { moneyField } from '../basics';
import { defineRoute, idField, idParams, pageOf } from '../contract';

export const SAVED_CARDS_LIMIT = 10;

const cardOnFileSchema = z.object({
  id: idField,
  /** Such as "Visa ending 4242". */
  label: z.string(),
  /** As printed on the card: "03/29". */
  expiry: z.string().nullable(),
  expired: z.boolean(),
  isDefault: z.boolean(),
  /** Why its latest payment failed, until one succeeds. */
  failure: z.string().nullable(),
});
export type CardOnFile = z.output<typeof cardOnFileSchema>;

/** The card for a booking's next hold. */
export const bookingCardSchema = cardOnFileSchema
  .pick({ id: true, label: true, failure: true })
  .extend({ followsDefault: z.boolean() });
export type BookingCard = z.output<typeof bookingCardSchema>;

export const paymentChoiceSchema = z.object({
  /** Without one, the default. */
  cardId: idField.optional(),
  /** The amount that the client saw would be held. If it has changed, nothing is held. */
  expectedCost: moneyField.optional(),
});
export type PaymentChoice = z.output<typeof paymentChoiceSchema>;

export const cardRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/cards',
    summary: 'Your saved cards, the default first',
    access: ['client'],
    response: pageOf(cardOnFileSchema),
  }),
  startSetup: defineRoute({
    method: 'POST',
    path: '/card-setups',
    summary: "A link to the payment provider's page for entering a card",
    access: ['client'],
    repeatable: true,
    response: z.object({ id: idField, url: z.string() }),
  }),
  checkSetup: defineRoute({
    method: 'POST',
    path: '/card-setups/:id/check',
    summary: 'Asks the provider whether the card was saved',
    access: ['client'],
    repeatable: true,
    params: idParams,
    response: z.object({
      status: z.enum(['waiting', 'saved', 'failed']),
      cardId: idField.nullable(),
      reason: z.string().nullable(),
    }),
  }),
  makeDefault: defineRoute({
    method: 'PUT',
    path: '/cards/:id/default',
    summary: 'Makes a card the default, and tries it for any hold that was declined',
    access: ['client'],
    params: idParams,
  }),
  remove: defineRoute({
    method: 'DELETE',
    path: '/cards/:id',
    summary: 'Removes a card; bookings that used it move to the default',
    access: ['client'],
    params: idParams,
  }),
};
