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

const useSignIn = create<{ tokens?: TokenPair }>(() => ({}));
const forgetters: (() => unknown)[] = [];

export function useAccessToken(): string | undefined {
  return useSignIn(({ tokens }) => tokens?.accessToken);
}

export function useIsSignedIn(): boolean {
  return useSignIn(({ tokens }) => tokens !== undefined);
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
export async function forgetSignIn(): Promise<void> {
  useSignIn.setState({ tokens: undefined });
  await Promise.all([resetGenericPassword(), ...forgetters.map((forget) => forget())]);
}

export async function restoreSignIn(): Promise<void> {
  // iOS keeps the keychain when an app is removed; the marker goes with the app.
  const saved = (await AsyncStorage.getItem(INSTALLED_KEY)) && (await getGenericPassword());
  if (saved) return useSignIn.setState({ tokens: JSON.parse(saved.password) });
  await forgetSignIn();
  await AsyncStorage.setItem(INSTALLED_KEY, 'yes');
}
