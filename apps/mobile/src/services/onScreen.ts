import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

/**
 * Holds false under a screen that another one covers. It is a store and not a plain value, or each
 * tap would draw the whole of the screen that it leaves or returns to.
 */
export const OnScreenContext = createContext(createStore<boolean>(() => true));

/** Stays false, and so draws nothing again, for as long as the answer does not matter. */
export function useIsOnScreen(matters = true): boolean {
  return useStore(use(OnScreenContext), (isOnScreen) => isOnScreen && matters);
}
