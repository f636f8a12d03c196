import { MINUTE_MS, setClockSwitch, setFirstWeekday } from '@tendnest/shared';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';

const useTicks = create(() => 0);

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
    useTicks.setState((ticks) => ticks + 1);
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
  return useTicks.subscribe(listener);
}

/** The time, for whatever is drawn from it. The component is drawn again at each tick. */
export function useNow(): Date {
  useTicks();
  return new Date();
}
