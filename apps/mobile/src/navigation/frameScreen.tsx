import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { OnScreenContext } from '@/services';

function Frame({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  // A screen is drawn again when told that it is covered, so the one that covers it goes first.
  const wasFocused = useDeferredValue(isFocused);
  return <OnScreenContext value={isFocused || wasFocused}>{children}</OnScreenContext>;
}

/** Tells the reads of each screen whether it is the one showing. */
export function frameScreen({ children }: { children: ReactNode }): ReactElement {
  return <Frame>{children}</Frame>;
}
