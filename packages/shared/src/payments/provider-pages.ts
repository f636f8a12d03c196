import { z } from 'zod';
import { defineRoute } from '../contract';

const linkParams = z.object({ token: z.string().max(100) });

/** What the provider and the system browser call. A signature or a one-time link guards each. */
export const paymentPageRoutes = {
  webhook: defineRoute({
    method: 'POST',
    path: '/webhooks/payments',
    summary: 'A signed notice from the payment provider, which prompts a look-up',
    access: 'public',
  }),
  backToApp: defineRoute({
    method: 'GET',
    path: '/payment-return',
    summary: "Where the browser lands after the provider's card page or a bank challenge",
    access: 'public',
    produces: 'text/html',
  }),
  payoutForm: defineRoute({
    method: 'GET',
    path: '/payout-setup/:token',
    summary: 'The form for bank details',
    access: 'public',
    params: linkParams,
    produces: 'text/html',
  }),
  submitPayoutForm: defineRoute({
    method: 'POST',
    path: '/payout-setup/:token',
    summary: 'Forwards bank details to the provider',
    access: 'public',
    params: linkParams,
    body: z.record(z.string().max(40), z.string().max(1000)),
    consumes: 'application/x-www-form-urlencoded',
    produces: 'text/html',
  }),
};
