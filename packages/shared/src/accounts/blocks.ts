import { z } from 'zod';
import { moneyField, personSchema } from '../basics';
import { defineRoute, EITHER_SIDE, idParams, pageOf, pageQuery } from '../contract';

/** The late-cancellation charge that the person was shown. A higher one is refused. */
export const agreedCostField = moneyField.default(0);

export const blockRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people whom the caller has blocked',
    access: EITHER_SIDE,
    query: pageQuery,
    response: pageOf(personSchema),
  }),
  read: defineRoute({
    method: 'GET',
    path: '/me/blocks/:id',
    summary: 'Whether the caller has blocked this person',
    access: EITHER_SIDE,
    params: idParams,
    response: z.object({ person: personSchema, blocked: z.boolean() }),
  }),
  block: defineRoute({
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: "Block a person, cancelling the pair's future sessions as the caller's cancellation",
    access: EITHER_SIDE,
    params: idParams,
    body: z.object({ agreedCost: agreedCostField }),
  }),
  unblock: defineRoute({
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: "Lift the caller's own block",
    access: EITHER_SIDE,
    params: idParams,
  }),
};
