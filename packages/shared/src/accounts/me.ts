import { z } from 'zod';
import { personSchema } from '../basics';
import { ANY_MEMBER, defineRoute, type SocketEvent } from '../contract';
import { DISTANCE_UNITS } from '../display';
import {
  currentPasswordField,
  displayNameField,
  emailField,
  memberSideField,
  newPasswordField,
  oneTimeCodeField,
  phoneField,
} from './fields';

export const TIME_ZONE_RULE = 'Name a time zone, like America/New_York';

export const meSchema = personSchema.extend({
  role: z.enum(ANY_MEMBER),
  setupFinished: z.boolean(),
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  /** A new address whose confirmation link has not been used yet. */
  pendingEmail: z.string().nullable(),
  phone: z.string().nullable(),
  hasPassword: z.boolean(),
  alertsBySms: z.boolean(),
  alertsByMail: z.boolean(),
  /** For words only: every field of the API is in kilometres or metres. */
  distanceUnit: z.enum(DISTANCE_UNITS).optional(),
  /** The zone that their phone last gave, or else their home's. Times in it do not name it. */
  timeZone: z.string().optional(),
});
export type Me = z.output<typeof meSchema>;
export type MemberRole = Me['role'];

/** The member changed something under another sign-in. `path` is the route's, as `/jobs/:id/close`. */
export const writeElsewhereEvent = {
  name: 'write:elsewhere',
  payload: z.object({ method: z.string(), path: z.string() }),
} satisfies SocketEvent;

/** The account changed outside the app, as when an email is confirmed in a browser. */
export const accountChanged = {
  name: 'account:update',
  payload: z.object({}),
} satisfies SocketEvent;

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
  change: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary:
      "Change the name, which sends a caregiver's items back for checking, the alerts, the unit of distance, the time zone or this phone's push token",
    access: ANY_MEMBER,
    body: z
      .object({
        displayName: displayNameField,
        alertsBySms: z.boolean(),
        alertsByMail: z.boolean(),
        distanceUnit: z.enum(DISTANCE_UNITS, 'Choose km or mi'),
        // Not an offset, in which Node 20 cannot word a time.
        timeZone: z
          .string()
          .max(64)
          .regex(/^[A-Za-z]/, TIME_ZONE_RULE),
        pushToken: z.string().max(4096),
      })
      .partial(),
    response: meSchema,
  }),
  changePassword: defineRoute({
    method: 'PUT',
    path: '/me/password',
    summary: 'Set a new password, and sign out everywhere else',
    access: ANY_MEMBER,
    body: z.object({ currentPassword: currentPasswordField, password: newPasswordField }),
    response: meSchema,
  }),
  changeEmail: defineRoute({
    method: 'PUT',
    path: '/me/email',
    summary: 'Mail a link to a new address, which takes over once the link is used',
    access: ANY_MEMBER,
    body: z.object({ email: emailField, currentPassword: currentPasswordField }),
    response: meSchema,
  }),
  resendConfirmation: defineRoute({
    method: 'POST',
    path: '/me/email/confirmation',
    summary: 'Mail the confirmation link again',
    access: ANY_MEMBER,
  }),
  sendPhoneCode: defineRoute({
    method: 'POST',
    path: '/me/phone/code',
    summary: 'Text a code to a number that the caller wants on their account',
    access: ANY_MEMBER,
    body: z.object({ phone: phoneField, currentPassword: currentPasswordField }),
    response: z.object({ phone: z.string() }),
  }),
  changePhone: defineRoute({
    method: 'PUT',
    path: '/me/phone',
    summary: 'Put that number on the account',
    access: ANY_MEMBER,
    body: z.object({ phone: phoneField, code: oneTimeCodeField }),
    response: meSchema,
  }),
};
