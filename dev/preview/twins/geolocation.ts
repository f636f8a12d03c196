import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';
import { MINUTE_MS } from '@tendnest/shared';
import { device, type DevicePosition } from './device';
import { locationStatus } from './permissions';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const SWITCHED_OFF = 'Location not available (FusedLocationProvider/settings).';
/** A phone takes about a second. */
const FIX_GAP_MS = 50;

const watches: ReturnType<typeof setInterval>[] = [];

function responseOf(
  position: DevicePosition,
  ageMs: number
): GeolocationResponse & { mocked: boolean } {
  const { lat: latitude, lng: longitude, accuracy = 10, mocked = false } = position;
  const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return {
    coords: { latitude, longitude, accuracy, ...unknown },
    timestamp: Date.now() - ageMs,
    mocked,
  };
}

/** Gives the cached position, then a rough one from the masts, and only then the true one. */
function watchPosition(
  succeed: (response: GeolocationResponse) => void,
  fail: (error: GeolocationError) => void
): number {
  let turn = 0;
  function tell(): void {
    const { position, cachedPosition } = device.getState();
    turn += 1;
    if (locationStatus() !== 'granted') {
      fail({ ...CODES, code: CODES.PERMISSION_DENIED, message: 'Location access was denied.' });
    } else if (!position)
      fail({ ...CODES, code: CODES.POSITION_UNAVAILABLE, message: SWITCHED_OFF });
    else if (turn === 1) succeed(responseOf(cachedPosition ?? position, MINUTE_MS));
    else if (turn === 2)
      succeed(responseOf({ ...position, lat: position.lat + 0.01, accuracy: 3000 }, 0));
    else succeed(responseOf(position, 0));
  }
  return watches.push(setInterval(tell, FIX_GAP_MS)) - 1;
}

export default {
  watchPosition,
  clearWatch: (watch: number): void => clearInterval(watches[watch]),
  setRNConfiguration(): void {},
};
