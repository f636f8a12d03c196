import { navigationRef } from '@/navigation';
import { memberScreens, newcomerScreens, signedOutScreens } from '@/navigation/screens';
import type { Whereabouts } from '../protocol';

/** Opens a screen by name, be it on the stack or a tab. False while no navigator offers it. */
export function goTo(screen: string, params?: object): boolean {
  const root = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  const tabs = root?.routes.find(({ state }) => state?.routeNames?.includes(screen));
  if (!tabs && !root?.routeNames.includes(screen)) return false;
  const payload = tabs
    ? { name: tabs.name, params: { screen, params }, pop: true }
    : { name: screen, params };
  navigationRef.dispatch({ type: 'NAVIGATE', payload });
  return true;
}

export function whereabouts(): Whereabouts {
  return {
    showing: navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined,
    all: Object.keys({ ...signedOutScreens, ...newcomerScreens, ...memberScreens }),
  };
}
