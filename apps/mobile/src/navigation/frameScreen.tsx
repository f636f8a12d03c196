import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { OnScreenContext } from '@/services';

function Frame({ children }: { children: ReactNode }): ReactElement {
  return <OnScreenContext value={useIsFocused()}>{children}</OnScreenContext>;
}

/** Tells the reads of each screen whether it is the one showing. */
export function frameScreen({ children }: { children: ReactNode }): ReactElement {
  return <Frame>{children}</Frame>;
}
