import type { Position } from '@tendnest/shared';
import { useLocality } from '@/services/api/endpoints/places';

export function useTimeZoneAt(position: Position | undefined): string | undefined {
  const body = position && { lat: position.lat, lng: position.lng };
  return useLocality({ body }, { enabled: body !== undefined }).data?.timeZone;
}
