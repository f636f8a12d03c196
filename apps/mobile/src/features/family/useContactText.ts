import type { EmergencyContactDetails } from '@tendnest/shared';
import { useLacksCountryCode } from './useLacksCountryCode';

/** "Neighbour · 555-0142", with a warning where the number may not connect. */
export function useContactText(): (contact: EmergencyContactDetails) => string {
  const lacksCountryCode = useLacksCountryCode();
  return ({ relationship, phone }) =>
    [relationship, phone, lacksCountryCode(phone) && 'May need a country code']
      .filter(Boolean)
      .join(' · ');
}
