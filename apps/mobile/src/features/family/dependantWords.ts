import {
  countText,
  dependantKindNames,
  type DependantOutline,
  type EmergencyContactDetails,
} from '@tendnest/shared';

function ageText({ ageYears, ageMonths = null }: DependantOutline): string | null {
  if (ageMonths !== null) return ageMonths === 0 ? 'newborn' : countText(ageMonths, 'month');
  if (ageYears === null) return null;
  return ageYears === 0 ? 'under 1' : `age ${ageYears}`;
}

/** "Juniper (age 4)", "Theo (7 months)", or without a name "Child (age 4)". */
function dependantText(dependant: DependantOutline & { name?: string }): string {
  const who = dependant.name ?? dependantKindNames[dependant.kind];
  const age = ageText(dependant);
  return age ? `${who} (${age})` : who;
}

export function contactText({
  relationship,
  phone,
}: Pick<EmergencyContactDetails, 'relationship' | 'phone'>): string {
  return [relationship, phone].filter(Boolean).join(' · ');
}

export function dependantsText(dependants: DependantOutline[]): string {
  return dependants.map(dependantText).join(', ');
}
