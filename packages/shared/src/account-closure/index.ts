import { z } from 'zod';
import { agreedCostField, currentPasswordField } from '../accounts';
import { moneyField } from '../basics';
import { memberCancellationSchema } from '../bookings';
import { ANY_MEMBER, defineRoute } from '../contract';

const closurePreviewSchema = memberCancellationSchema.extend({
  owedToMember: moneyField,
  owedByMember: moneyField,
  needsPayoutAccount: z.boolean(),
});
export type ClosurePreview = z.output<typeof closurePreviewSchema>;

export const closureRoutes = {
  preview: defineRoute({
    method: 'GET',
    path: '/me/deletion',
    summary: 'What deleting the account would cancel and cost, and what money is still open',
    access: ANY_MEMBER,
    response: closurePreviewSchema,
  }),
  page: defineRoute({
    method: 'GET',
    path: '/delete-account',
    summary: 'The page for deleting an account without the app',
    access: 'public',
    produces: 'text/html',
  }),
  submitPage: defineRoute({
    method: 'POST',
    path: '/delete-account',
    summary: 'One step of that page: sign in, then see the cost and confirm',
    access: 'public',
    body: z.record(z.string().max(40), z.string().max(1000)),
    consumes: 'application/x-www-form-urlencoded',
    produces: 'text/html',
  }),
  deleteAccount: defineRoute({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Delete the account for good',
    access: ANY_MEMBER,
    repeatable: true,
    body: z.object({
      currentPassword: currentPasswordField,
      agreedCost: agreedCostField,
      /** Drops the text and reply of all a client's reviews, not only of those that name the family. */
      dropReviewWords: z.boolean().default(false),
    }),
  }),
};
