import type { EmergencyContactDetails } from '@tendnest/shared';

export function contactText({
  relationship,
  phone,
}: Pick<EmergencyContactDetails, 'relationship' | 'phone'>): string {
  return [relationship, phone].filter(Boolean).join(' · ');
}
