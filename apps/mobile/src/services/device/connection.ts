import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SECOND_MS } from '@tendnest/shared';
import { AppState } from 'react-native';
import { create } from 'zustand';

const PROBE_GAP_MS = 2 * SECOND_MS;

interface Connection {
  /** Whether the server can be reached, as far as the phone knows. */
  isOnline: boolean;
  /** True for a moment after the start, while reads wait for the socket. */
  isDialling: boolean;
  /** Chat messages that wait for a connection. */
  unsent: number;
}

export const useConnection = create<Connection>(() => ({
  isOnline: true,
  isDialling: false,
  unsent: 0,
}));

useConnection.subscribe(({ isOnline, isDialling }) =>
  onlineManager.setOnline(isOnline && !isDialling)
);

export function useHasConnection(): boolean {
  return useConnection(({ isOnline }) => isOnline);
}

let recheck: (() => Promise<void>) | undefined;

/** For when a request got no answer, or the socket dropped. */
export function recheckConnection(): void {
  void recheck?.();
}

/** The phone counts as online while it has a network, until a probe of the server fails. */
export function watchConnection(isServerAnswering: () => Promise<boolean>): () => void {
  let hasNetwork = true;
  let probing: Promise<boolean> | undefined;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  // The system cuts an app off in the background, so what fails there proves nothing.
  const isAway = (): boolean => AppState.currentState === 'background';

  function stopProbing(): void {
    probing = undefined;
    clearTimeout(nextProbe);
  }

  function conclude(isOnline: boolean): void {
    stopProbing();
    if (isOnline !== useConnection.getState().isOnline) useConnection.setState({ isOnline });
  }

  async function probe(): Promise<void> {
    if (probing || !hasNetwork || isAway()) return;
    const asked = (probing = isServerAnswering());
    const answered = await asked;
    if (asked !== probing) return;
    conclude(answered);
    if (!answered) nextProbe = setTimeout(probe, PROBE_GAP_MS);
  }

  function followNetwork({ isConnected }: { isConnected: boolean | null }): void {
    if (isAway() || hasNetwork === (isConnected !== false)) return;
    hasNetwork = !hasNetwork;
    conclude(hasNetwork);
  }

  // NetInfo's own probe goes to Google, and on Android the system's verdict overrides its result.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopFollowing = NetInfo.addEventListener(followNetwork);
  const appState = AppState.addEventListener('change', () => {
    if (isAway()) return stopProbing();
    conclude(hasNetwork);
    void NetInfo.refresh().then(followNetwork);
  });
  recheck = probe;
  return () => {
    recheck = undefined;
    stopProbing();
    stopFollowing();
    appState.remove();
  };
}
