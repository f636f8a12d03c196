import { createNavigationContainerRef } from '@react-navigation/native';
import type { AllScreens, TabName } from './types';

export const navigationRef = createNavigationContainerRef<AllScreens>();

/** Closes every screen above the tabs and shows this one. */
export function openTab(screen: TabName): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}

/** Replaces the setup screens with the tabs, and opens `next` above them. */
export function leaveSetup(next?: 'Availability'): void {
  navigationRef.reset({ routes: next ? [{ name: 'Tabs' }, { name: next }] : [{ name: 'Tabs' }] });
}
