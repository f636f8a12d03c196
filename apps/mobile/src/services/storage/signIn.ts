import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenPair } from '@tendnest/shared';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { create } from 'zustand';

const INSTALLED_KEY = 'tendnest.installed';

/** Why a member was signed out without asking to be. */
type SignOutCause = 'ended' | 'unreadable';

const useSignIn = create<{ tokens?: TokenPair; cause?: SignOutCause }>(() => ({}));
const forgetters: (() => unknown)[] = [];

export function useAccessToken(): string | undefined {
  return useSignIn(({ tokens }) => tokens?.accessToken);
}

export function useIsSignedIn(): boolean {
  return useSignIn(({ tokens }) => tokens !== undefined);
}

export function useSignOutCause(): SignOutCause | undefined {
  return useSignIn(({ cause }) => cause);
}

export function currentTokens(): TokenPair | undefined {
  return useSignIn.getState().tokens;
}

/** Signs in. The pair is saved before it is used, since using it spends the one before. */
export async function keepTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
  const tokens = { accessToken, refreshToken };
  await setGenericPassword('tendnest', JSON.stringify(tokens), {
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  useSignIn.setState({ tokens });
}

/** Registers something that this phone must forget when the member signs out. */
export function onSignOut(forget: () => unknown): void {
  forgetters.push(forget);
}

/** Signs out on this phone alone, for when the server has already ended the sign-in. */
export async function forgetSignIn(cause?: SignOutCause): Promise<void> {
  useSignIn.setState({ tokens: undefined, cause });
  await Promise.all([resetGenericPassword(), ...forgetters.map((forget) => forget())]);
}

export async function restoreSignIn(): Promise<void> {
  try {
    // iOS keeps the keychain when an app is removed; the marker goes with the app.
    const saved = (await AsyncStorage.getItem(INSTALLED_KEY)) && (await getGenericPassword());
    if (saved) return useSignIn.setState({ tokens: JSON.parse(saved.password) });
  } catch (error) {
    // Whoever signs in next must not inherit this member's reads and queue.
    await forgetSignIn('unreadable');
    throw error;
  }
  await forgetSignIn();
  await AsyncStorage.setItem(INSTALLED_KEY, 'yes');
}
