import { SecondTapGuard } from '@tendnest/shared';
import { useLayoutEffect, useState } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

declare const performance: { now(): number };

const guard = new SecondTapGuard();

interface Manner {
  /** Changes whenever the control comes to mean something else. */
  meaning?: string;
  repeats?: boolean;
}

/** `onPress`, deaf to the second half of a double tap. */
export function useDeliberatePress(
  onPress: PressableProps['onPress'],
  { meaning, repeats }: Manner = {}
): (event?: GestureResponderEvent) => void {
  const [control] = useState({});
  useLayoutEffect(() => {
    const noteChange = (): void => guard.noteChange(control, performance.now());
    noteChange();
    return noteChange;
  }, [control, meaning]);
  return (event) => {
    // A keyboard or screen reader presses at no position, and is never ignored.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    const tap = { control, x: pageX || NaN, y: pageY || NaN, at: performance.now() };
    if (guard.admits(tap, repeats)) onPress?.(event as GestureResponderEvent);
  };
}
