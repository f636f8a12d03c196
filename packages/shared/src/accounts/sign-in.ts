import { z } from 'zod';
import { ANY_MEMBER, defineRoute, textField } from '../contract';
import {
  displayNameField,
  emailField,
  newPasswordField,
  oneTimeCodeField,
  passwordField,
  phoneField,
} from './fields';

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

/** The refusal's code when a proven number has no account. Send the same code with a name. */
export const NAME_NEEDED = 'name_needed';

/** The refusal's code when a reset needs a further proof: `phoneCode` or `answer`. */
export const EMAIL_UNCONFIRMED = 'email_unconfirmed';

const resetOutcomeSchema = tokenPairSchema.extend({
  phoneRemoved: z.boolean(),
  emailChangeWithdrawn: z.boolean(),
});
export type ResetOutcome = z.output<typeof resetOutcomeSchema>;

/** A sentence for each other thing that a new password changed. */
export function passwordSideEffects({
  phoneRemoved,
  emailChangeWithdrawn,
}: Partial<ResetOutcome>): string[] {
  return [
    ...(phoneRemoved ? ['The phone number was removed from your account.'] : []),
    ...(emailChangeWithdrawn ? ['Your change of email was withdrawn.'] : []),
  ];
}

export const authRoutes = {
  signUp: defineRoute({
    method: 'POST',
    path: '/auth/sign-up',
    summary: 'Create an account and sign in',
    access: 'public',
    body: z.object({
      displayName: displayNameField,
      email: emailField,
      password: newPasswordField,
    }),
    response: tokenPairSchema,
  }),
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in with an email and password',
    access: 'public',
    body: z.object({ email: emailField, password: passwordField }),
    response: tokenPairSchema,
  }),
  sendPhoneCode: defineRoute({
    method: 'POST',
    path: '/auth/phone/code',
    summary: 'Text a sign-in code, and say how the number was read',
    access: 'public',
    body: z.object({ phone: phoneField }),
    response: z.object({ phone: z.string() }),
  }),
  signInByPhone: defineRoute({
    method: 'POST',
    path: '/auth/phone/sign-in',
    summary: 'Sign in with a texted code. A new number also needs a name, and gets an account',
    access: 'public',
    body: z.object({
      phone: phoneField,
      code: oneTimeCodeField,
      displayName: displayNameField.optional(),
    }),
    response: tokenPairSchema,
  }),
  sendResetCode: defineRoute({
    method: 'POST',
    path: '/auth/password-reset/code',
    summary: 'Mail a reset code. The answer is the same whether or not the account exists',
    access: 'public',
    body: z.object({ email: emailField }),
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password with a mailed code, sign in, and sign out everywhere else',
    access: 'public',
    body: z.object({
      email: emailField,
      code: oneTimeCodeField,
      password: newPasswordField,
      phoneCode: oneTimeCodeField.optional(),
      answer: textField(200, 'Enter your answer').optional(),
    }),
    response: resetOutcomeSchema,
  }),
  refresh: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair. Safe to repeat until the new pair is used',
    access: 'public',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokenPairSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in and close its sockets',
    access: ANY_MEMBER,
    repeatable: true,
  }),
};
