import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { SECOND_MS } from '@tendnest/shared';
import { create } from 'zustand';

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

export function recheckConnection(): void {
  void NetInfo.refresh();
}

export function watchConnection(healthUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status < 500,
    reachabilityShortTimeout: 2 * SECOND_MS,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Reachability is null while a probe is under way; the last answer stands until it ends.
    const isOnline =
      isConnected !== false && (isInternetReachable ?? useConnection.getState().isOnline);
    useConnection.setState({ isOnline });
  });
}
