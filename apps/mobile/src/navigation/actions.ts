import { createNavigationContainerRef } from '@react-navigation/native';
import { meRoutes, serviceRoutes } from '@tendnest/shared';
import { heldReplies } from '@/services';
import type { AllScreens, TabName } from './types';

export const navigationRef = createNavigationContainerRef<AllScreens>();

/** Closes every screen above the tabs and shows this one. */
export function openTab(screen: TabName): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}

/** Replaces the setup screens with the tabs. `next` comes first, then the offer to add a number. */
export function leaveSetup(next?: 'Availability'): void {
  const [[me], [deployment]] = [heldReplies(meRoutes.read), heldReplies(serviceRoutes.deployment)];
  const routes = [{ name: 'Tabs' }];
  if (deployment?.offers.sms && !me?.phone) routes.push({ name: 'OfferPhone' });
  if (next) routes.push({ name: next });
  navigationRef.reset({ routes });
}
