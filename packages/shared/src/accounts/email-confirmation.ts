import { z } from 'zod';
import { defineRoute } from '../contract';
import { currentPasswordField } from './fields';

const link = {
  path: '/email-confirmation/:token',
  access: 'public',
  params: z.object({ token: z.string().max(100) }),
  produces: 'text/html',
} as const;

export const emailConfirmationRoutes = {
  page: defineRoute({
    ...link,
    method: 'GET',
    summary: 'The page that a confirmation email links to',
  }),
  confirm: defineRoute({
    ...link,
    method: 'POST',
    summary: "That page's form, with the account's password or, if it has none, its phone number",
    body: z.object({ proof: currentPasswordField }),
  }),
};
