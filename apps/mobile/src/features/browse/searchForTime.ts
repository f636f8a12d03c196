import { MINUTE_MS, type Address, type CareType } from '@tendnest/shared';
import { isSamePlace } from '@/features/places';
import { useFamily } from '@/services/api/endpoints/family';
import { NO_FILTERS } from './filters';
import { changeFilters } from './store';

/** Makes Browse show everyone who is free for this care, whatever it was filtered by before. */
export function searchForTime(
  careType: CareType,
  session: { start: string; end: string } | undefined,
  place: Address | undefined
): void {
  // Browse looks near home unless it is given another place.
  const home = useFamily.known()?.profile?.address;
  const isAway = place && !(home && isSamePlace(place, home));
  changeFilters({
    ...NO_FILTERS,
    careType,
    ...(session && {
      start: session.start,
      durationMin: (Date.parse(session.end) - Date.parse(session.start)) / MINUTE_MS,
    }),
    near: isAway ? { town: place.town, lat: place.lat, lng: place.lng } : null,
  });
}
