import { z } from 'zod';
import { moneyField, personSchema } from '../basics';
import { defineRoute, idParams, instantField, pageOf, pageQuery, textField } from '../contract';
import { emailField, oneTimeCodeField } from './fields';

/** The code of a password reset, which shows that the caller reads this mailbox. */
const mailboxSchema = z.object({ email: emailField, code: oneTimeCodeField });
export type Mailbox = z.output<typeof mailboxSchema>;

const proofRequestSchema = z.object({
  /** A code has gone to the account's phone. */
  texted: z.boolean(),
  question: z.string().nullable(),
});
export type ProofRequest = z.output<typeof proofRequestSchema>;

/** Its id and name are those of the member whose account has the address. */
const emailClaimSchema = personSchema.extend({
  email: z.string(),
  createdAt: instantField,
  /** What the member owes. */
  debt: moneyField,
});
export type EmailClaimEntry = z.output<typeof emailClaimSchema>;

export const recoveryRoutes = {
  askForProof: defineRoute({
    method: 'POST',
    path: '/auth/password-reset/proof',
    summary: 'Say what further proof a reset through an unconfirmed email needs, and text its code',
    access: 'public',
    body: mailboxSchema,
    response: proofRequestSchema,
  }),
  claimEmail: defineRoute({
    method: 'POST',
    path: '/auth/email-claims',
    summary: 'Free an email from an account that never confirmed it, or refer that to an operator',
    access: 'public',
    body: mailboxSchema,
    response: z.object({ outcome: z.enum(['freed', 'referred']) }),
  }),
  claims: defineRoute({
    method: 'GET',
    path: '/operator/email-claims',
    summary: 'Claimed emails that await a decision, the oldest first',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(emailClaimSchema),
  }),
  decideClaim: defineRoute({
    method: 'POST',
    path: '/operator/email-claims/:id/decision',
    summary: "Free a member's claimed email, or leave it with them",
    access: ['operator'],
    params: idParams,
    body: z.object({ free: z.boolean(), reason: textField(500, 'Give a reason') }),
  }),
};
