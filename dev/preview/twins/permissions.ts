import type { LocationAccuracy, PermissionStatus } from 'react-native-permissions';
import { device, leaveAppFor, type LocationAccess } from './device';

const LOCATION_WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';
const ACCESS_COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const ACCESS_FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

export const PERMISSIONS = {
  IOS: { LOCATION_WHEN_IN_USE, CAMERA: 'camera', MICROPHONE: 'microphone' },
  ANDROID: { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION },
};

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
  const status = locationStatus();
  const isRough = device.getState().locationAccess === 'approximate';
  return {
    [LOCATION_WHEN_IN_USE]: status,
    [ACCESS_COARSE_LOCATION]: status,
    [ACCESS_FINE_LOCATION]: isRough ? 'denied' : status,
  };
}

export function requestMultiple(): Promise<Record<string, PermissionStatus>> {
  const { locationAccess } = device.getState();
  if (locationAccess === 'unasked') device.setState({ locationAccess: 'precise' });
  if (locationAccess === 'refusing') device.setState({ locationAccess: 'blocked' });
  return checkMultiple();
}

export async function request(thing: 'camera' | 'microphone'): Promise<PermissionStatus> {
  return device.getState().refusedAccess.includes(thing) ? 'blocked' : 'granted';
}

export async function checkLocationAccuracy(): Promise<LocationAccuracy> {
  return device.getState().locationAccess === 'precise' ? 'full' : 'reduced';
}

export async function openSettings(): Promise<void> {
  leaveAppFor('app-settings:');
}
