import { z } from 'zod';
import {
  displayNameField,
  emailField,
  newPasswordField,
  oneTimeCodeField,
  passwordField,
} from '../accounts';
import { defineRoute, idField, instantField, pageOf, pageQuery } from '../contract';

export const newOperatorSchema = z.object({
  name: displayNameField,
  email: emailField,
  password: newPasswordField,
});

const operatorSchema = z.object({
  id: idField,
  name: z.string(),
  email: z.string(),
  hasSecondFactor: z.boolean(),
});
export type OperatorAccount = z.output<typeof operatorSchema>;

const credentialsSchema = z.object({
  email: emailField,
  password: passwordField,
  code: oneTimeCodeField.optional(),
});
export type OperatorCredentials = z.output<typeof credentialsSchema>;

/** The refusal of a right password that came without its code. */
export const CODE_NEEDED = 'code_needed';

/** The instant of each JSON answer to an operator, by which the console says how long ago things were. */
export const SERVER_TIME_HEADER = 'server-time';

const secretField = z.string().regex(/^[A-Z2-7]{32}$/, 'Use the key that you were given');

const secondFactorKeySchema = z.object({ secret: secretField, uri: z.string() });
export type SecondFactorKey = z.output<typeof secondFactorKeySchema>;

const enrolmentSchema = z.object({
  secret: secretField,
  code: oneTimeCodeField,
  password: passwordField,
});
export type SecondFactorEnrolment = z.output<typeof enrolmentSchema>;

export function inGroupsOfFour(secret: string): string {
  return secret.replace(/.{4}\B/g, '$& ');
}

/** How long a reason that was typed after a member left is kept, so that the other side can read it. */
export const LATE_REASON_DAYS = 30;

const auditMatterSchema = z.object({
  type: z.enum(['session', 'dispute', 'report', 'payout', 'ad', 'support']),
  id: idField,
});
export type AuditMatter = z.output<typeof auditMatterSchema>;

const auditEntrySchema = z.object({
  id: idField,
  at: instantField,
  operatorName: z.string(),
  action: z.string(),
  summary: z.string(),
  subjectId: idField.nullable(),
  /** Whom it concerns, by their present names. */
  members: z.array(z.object({ id: idField, displayName: z.string() })),
  matter: auditMatterSchema.nullable(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const operatorRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/operator/sign-in',
    summary: 'Sign in to the console for 12 hours, with an authenticator code if one is set up',
    access: 'public',
    body: credentialsSchema,
    response: z.object({ accessToken: z.string(), operator: operatorSchema }),
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/operator/sign-out',
    summary: 'End this sign-in',
    access: ['operator'],
    repeatable: true,
  }),
  me: defineRoute({
    method: 'GET',
    path: '/operator/me',
    summary: 'The signed-in operator',
    access: ['operator'],
    response: operatorSchema,
  }),
  newSecondFactorKey: defineRoute({
    method: 'POST',
    path: '/operator/second-factor-keys',
    summary: 'A key for an authenticator app. It counts for nothing until it is enrolled',
    access: ['operator'],
    repeatable: true,
    response: secondFactorKeySchema,
  }),
  enrol: defineRoute({
    method: 'PUT',
    path: '/operator/me/second-factor',
    summary: "Ask for this key's code at every sign-in from now on",
    access: ['operator'],
    repeatable: true,
    body: enrolmentSchema,
  }),
  auditLog: defineRoute({
    method: 'GET',
    path: '/operator/audit-log',
    summary: 'What operators have done, newest first',
    access: ['operator'],
    query: pageQuery.extend({ subjectId: idField.optional() }),
    response: pageOf(auditEntrySchema),
  }),
};
