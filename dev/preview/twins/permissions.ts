import type { LocationAccuracy, PermissionStatus } from 'react-native-permissions';
import { device, leaveAppFor, type LocationAccess } from './device';

const LOCATION_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
export const PERMISSIONS = { IOS: { LOCATION_WHEN_IN_USE } };

const STATUS: Record<LocationAccess, PermissionStatus> = {
  unasked: 'denied',
  refusing: 'denied',
  precise: 'granted',
  approximate: 'granted',
  blocked: 'blocked',
};

export function locationStatus(): PermissionStatus {
  return STATUS[device.getState().locationAccess];
}

export async function checkMultiple(): Promise<Record<string, PermissionStatus>> {
  return { [LOCATION_WHEN_IN_USE]: locationStatus() };
}

export function requestMultiple(): Promise<Record<string, PermissionStatus>> {
  const { locationAccess } = device.getState();
  if (locationAccess === 'unasked') device.setState({ locationAccess: 'precise' });
  if (locationAccess === 'refusing') device.setState({ locationAccess: 'blocked' });
  return checkMultiple();
}

export async function checkLocationAccuracy(): Promise<LocationAccuracy> {
  return device.getState().locationAccess === 'precise' ? 'full' : 'reduced';
}

export async function openSettings(): Promise<void> {
  leaveAppFor('app-settings:');
}
