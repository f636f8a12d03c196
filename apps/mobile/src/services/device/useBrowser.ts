import { useRef } from 'react';
import { Linking } from 'react-native';
import { onServer } from '../api/client';
import { useAppReturn } from './useAppReturn';

/** Gives a function that opens a page in the system browser. `onReturn` runs once, on coming back. */
export function useBrowser(onReturn?: () => unknown): (url: string) => Promise<void> {
  const isAway = useRef(false);
  useAppReturn(() => {
    if (isAway.current) onReturn?.();
    isAway.current = false;
  });
  return async (url) => {
    isAway.current = true;
    await Linking.openURL(onServer(url));
  };
}
