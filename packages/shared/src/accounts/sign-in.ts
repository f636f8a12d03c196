import { z } from 'zod';
import { ANY_MEMBER, defineRoute } from '../contract';
import { displayNameField, emailField, newPasswordField, passwordField } from './fields';

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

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
  }),
};
