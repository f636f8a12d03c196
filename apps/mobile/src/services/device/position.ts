import { useQuery } from '@tanstack/react-query';
import { SECOND_MS, type DeviceFix } from '@tendnest/shared';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { queryClient } from '../api/cache';
import { watchForFix } from './watchForFix';

/** After `denied` or `approximate`, asking again may show nothing: offer the phone's settings. */
export type LocationAccess = 'precise' | 'approximate' | 'denied';

type PositionReading =
  { outcome: 'found'; fix: DeviceFix } | { outcome: 'denied' | 'approximate' | 'unavailable' };

const ACCESS_KEY = ['location access'];

async function locationAccess(find: typeof checkMultiple): Promise<LocationAccess> {
  if (Platform.OS === 'android') {
    // Android ignores a request for the fine permission that comes without the coarse one.
    const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } = PERMISSIONS.ANDROID;
    const statuses = await find([fine, coarse]);
    if (statuses[fine] === 'granted') return 'precise';
    return statuses[coarse] === 'granted' ? 'approximate' : 'denied';
  }
  const whileInUse = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
  if ((await find([whileInUse]))[whileInUse] !== 'granted') return 'denied';
  return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
}

/** Shows the system's question, unless it has been answered for good. */
export async function askForLocation(): Promise<LocationAccess> {
  const access = await locationAccess(requestMultiple);
  queryClient.setQueryData(ACCESS_KEY, access);
  return access;
}

/** The permission as it stands, checked again on returning from the phone's settings. */
export function useLocationAccess({ enabled = true } = {}): LocationAccess | undefined {
  return useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () => locationAccess(checkMultiple),
    enabled,
    networkMode: 'always',
  }).data;
}

export function openPhoneSettings(): Promise<void> {
  return openSettings('application');
}

/** Asks for permission if need be, then takes a fresh position. */
export async function readPosition(patienceMs = 20 * SECOND_MS): Promise<PositionReading> {
  const access = await askForLocation();
  if (access !== 'precise') return { outcome: access };
  const fix = await watchForFix(patienceMs);
  return fix ? { outcome: 'found', fix } : { outcome: 'unavailable' };
}
