import Geolocation from '@react-native-community/geolocation';
import { useQuery } from '@tanstack/react-query';
import { SECOND_MS, type Position } from '@tendnest/shared';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { queryClient } from '../api/cache';

/** After `denied` or `approximate`, asking again may show nothing: offer the phone's settings. */
export type LocationAccess = 'precise' | 'approximate' | 'denied';

type PositionReading =
  | { outcome: 'found'; position: Position & { accuracyM: number }; ageSeconds: number }
  | { outcome: 'denied' | 'approximate' | 'unavailable' };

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
export function useLocationAccess(): LocationAccess | undefined {
  return useQuery({
    queryKey: ACCESS_KEY,
    queryFn: () => locationAccess(checkMultiple),
    networkMode: 'always',
  }).data;
}

export function openPhoneSettings(): Promise<void> {
  return openSettings('application');
}

function freshPosition(enableHighAccuracy: boolean, timeout: number): Promise<PositionReading> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords, timestamp }) =>
        resolve({
          outcome: 'found',
          position: { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy },
          ageSeconds: Math.max(0, Date.now() - timestamp) / SECOND_MS,
        }),
      () => resolve({ outcome: 'unavailable' }),
      { enableHighAccuracy, maximumAge: 0, timeout }
    );
  });
}

/** Asks for permission if need be, then takes a fresh position. */
export async function readPosition(patienceMs = 20 * SECOND_MS): Promise<PositionReading> {
  const access = await askForLocation();
  if (access !== 'precise') return { outcome: access };
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  const reading = await freshPosition(true, patienceMs / 2);
  // On Android, high accuracy means satellites alone. Indoors, Wi-Fi is often accurate enough.
  return reading.outcome === 'found' ? reading : freshPosition(false, patienceMs / 2);
}
