import { useDeferredValue, type ReactNode } from 'react';

/** The end of a long screen. It is drawn just after the rest, so that the screen opens sooner. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
