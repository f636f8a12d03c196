import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { CHECK_IN_ACCURACY_M, SECOND_MS, type DeviceFix } from '@tendnest/shared';

const FRESH_SECONDS = 15;
/** Fixes come about once a second. After this many rough ones, waiting seldom helps. */
const MOST_ROUGH_FIXES = 10;
/** Android's words for location being switched off. A passing gap in the signal has the same code. */
const SWITCHED_OFF = /No location provider available|FusedLocationProvider\/settings/;

/** Only Android says whether a position is mocked, and the library's types leave that out. */
function fixOf({
  coords,
  timestamp,
  mocked = false,
}: GeolocationResponse & { mocked?: boolean }): DeviceFix {
  const ageSeconds = Math.max(0, Date.now() - timestamp) / SECOND_MS;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    ageSeconds,
    mocked,
  };
}

/** The first fresh and accurate fix, or else the best fresh one. A phone's first is often cached. */
export function watchForFix(patienceMs: number): Promise<DeviceFix | undefined> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // Adds Wi-Fi to the satellites. A phone without Play services keeps Android's own provider.
    locationProvider: 'playServices',
  });
  return new Promise((resolve) => {
    const fixes: DeviceFix[] = [];
    const deadline = setTimeout(finish, patienceMs);
    const watch = Geolocation.watchPosition(
      (response) => {
        const fix = fixOf(response);
        // iOS marks an invalid position with a negative accuracy.
        if (fix.ageSeconds > FRESH_SECONDS || fix.accuracyM < 0) return;
        fixes.unshift(fix);
        if (fix.accuracyM <= CHECK_IN_ACCURACY_M || fixes.length >= MOST_ROUGH_FIXES) finish();
      },
      ({ code, message, PERMISSION_DENIED }) => {
        if (code === PERMISSION_DENIED || SWITCHED_OFF.test(message)) finish();
      },
      { enableHighAccuracy: true, distanceFilter: 0, interval: SECOND_MS, maximumAge: 0 }
    );

    function finish(): void {
      clearTimeout(deadline);
      Geolocation.clearWatch(watch);
      resolve(fixes.sort((one, other) => one.accuracyM - other.accuracyM)[0]);
    }
  });
}
