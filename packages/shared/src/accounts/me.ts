import { z } from 'zod';
import { personSchema } from '../basics';
import { ANY_MEMBER, defineRoute } from '../contract';
import { memberSideField } from './fields';

export const meSchema = personSchema.extend({
  role: z.enum(ANY_MEMBER),
  setupFinished: z.boolean(),
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  phone: z.string().nullable(),
  hasPassword: z.boolean(),
  alertsBySms: z.boolean(),
  alertsByMail: z.boolean(),
});
export type Me = z.output<typeof meSchema>;
export type MemberRole = Me['role'];

export const meRoutes = {
  read: defineRoute({
    method: 'GET',
    path: '/me',
    summary: "The caller's own account",
    access: ANY_MEMBER,
    response: meSchema,
  }),
  chooseRole: defineRoute({
    method: 'PUT',
    path: '/me/role',
    summary: 'Choose client or caregiver, once. The same token goes on working',
    access: ANY_MEMBER,
    body: z.object({ role: memberSideField }),
    response: meSchema,
  }),
};
