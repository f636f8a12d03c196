import lookUpZone from '@photostructure/tz-lookup';
import type { Position } from '@tendnest/shared';

/** The IANA zone of a position, such as "America/New_York". */
export function timeZoneAt({ lat, lng }: Position): string {
  return lookUpZone(lat, lng);
}
