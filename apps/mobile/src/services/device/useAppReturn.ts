import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs when the app comes back to the front. */
export function useAppReturn(onReturn: () => unknown): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && returned());
    return () => watch.remove();
  }, []);
}
