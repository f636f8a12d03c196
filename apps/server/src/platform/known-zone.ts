import { TIME_ZONE_RULE } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';
import { Refusal } from './http/refusal';

/** The `timeZone` of a request, in its proper letter case. */
export function knownZone(timeZone: string): string {
  try {
    return new Temporal.ZonedDateTime(0n, timeZone).timeZoneId;
  } catch {
    throw Refusal.invalid({ timeZone: TIME_ZONE_RULE });
  }
}
