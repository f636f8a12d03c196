import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';
import { device } from './device';
import { locationStatus } from './permissions';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function getCurrentPosition(
  succeed: (response: GeolocationResponse) => void,
  fail?: (error: GeolocationError) => void
): void {
  const { position } = device.getState();
  if (locationStatus() !== 'granted') {
    fail?.({ ...CODES, code: CODES.PERMISSION_DENIED, message: 'Location access was denied.' });
  } else if (!position) {
    fail?.({ ...CODES, code: CODES.POSITION_UNAVAILABLE, message: 'Unable to retrieve location.' });
  } else {
    const { lat: latitude, lng: longitude, accuracy = 10 } = position;
    const unknown = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
    succeed({ coords: { latitude, longitude, accuracy, ...unknown }, timestamp: Date.now() });
  }
}

export default { getCurrentPosition, setRNConfiguration(): void {} };
