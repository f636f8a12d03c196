import { MINUTE_MS, setClockSwitch, setFirstWeekday } from '@tendnest/shared';
import { getCalendars } from 'expo-localization';
import { use, useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { OnScreenContext } from '../onScreen';

const ticks = createStore(() => 0);

/** Ticks on the minute while the app is in front, and as it comes back there. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    if (AppState.currentState === 'background') return;
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    setClockSwitch(uses24hourClock);
    // Both systems count Sunday as 1.
    setFirstWeekday(firstWeekday && firstWeekday - 1);
    ticks.setState((count) => count + 1);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  tick();
  const watch = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    watch.remove();
  };
}

export function onTick(listener: () => void): () => void {
  return ticks.subscribe(listener);
}

/**
 * The time, for whatever is drawn from it. The component is drawn again at each tick or, if its
 * screen is covered then, as that returns.
 */
export function useNow(): Date {
  const onScreen = use(OnScreenContext);
  const watch = useCallback(
    (catchUp: () => void) => {
      const listener = (): void => void (onScreen.getState() && catchUp());
      const stops = [ticks.subscribe(listener), onScreen.subscribe(listener)];
      return () => stops.forEach((stop) => stop());
    },
    [onScreen]
  );
  useSyncExternalStore(watch, ticks.getState);
  return new Date();
}
