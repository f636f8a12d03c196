import { z } from 'zod';
import { displayNameField, emailField, newPasswordField, passwordField } from '../accounts';
import { defineRoute, idField, instantField, pageOf, pageQuery } from '../contract';

export const newOperatorSchema = z.object({
  name: displayNameField,
  email: emailField,
  password: newPasswordField,
});

const operatorSchema = z.object({ id: idField, name: z.string(), email: z.string() });
export type OperatorAccount = z.output<typeof operatorSchema>;

const auditEntrySchema = z.object({
  id: idField,
  at: instantField,
  operatorName: z.string(),
  action: z.string(),
  summary: z.string(),
  subjectId: idField.nullable(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const operatorRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/operator/sign-in',
    summary: 'Sign in to the console for 12 hours',
    access: 'public',
    body: z.object({ email: emailField, password: passwordField }),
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
  auditLog: defineRoute({
    method: 'GET',
    path: '/operator/audit-log',
    summary: 'What operators have done, newest first',
    access: ['operator'],
    query: pageQuery.extend({ subjectId: idField.optional() }),
    response: pageOf(auditEntrySchema),
  }),
};
