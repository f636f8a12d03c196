import { createContext, type ReactElement, type ReactNode } from 'react';

const MOST_PINNED_SCALE = 1.4;

/** How far the phone's text size may enlarge the words inside. */
export const TextScaleLimitContext = createContext<number | undefined>(undefined);

/** Words that never scroll away grow less than the page's, so that the page keeps most of the screen. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return <TextScaleLimitContext value={MOST_PINNED_SCALE}>{children}</TextScaleLimitContext>;
}
