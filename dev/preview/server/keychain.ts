import { authRoutes } from '@tendnest/shared';
import type { Stack } from '../../stack';

export interface Credentials {
  email: string;
  password: string;
}

/** What the keychain holds once that member has signed in on a phone. */
export async function keychainOf(stack: Stack, member?: Credentials): Promise<string | null> {
  if (!member) return null;
  const body = { email: member.email, password: member.password };
  return JSON.stringify(await stack.nobody.call(authRoutes.signIn, { body }));
}
