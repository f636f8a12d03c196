import { dependantKindNames, type DependantOutline } from '@tendnest/shared';

/** "Juniper (age 4)", or without a name "Child (age 4)". */
function dependantText({ name, kind, ageYears }: DependantOutline & { name?: string }): string {
  const who = name ?? dependantKindNames[kind];
  return ageYears === null ? who : `${who} (${ageYears === 0 ? 'under 1' : `age ${ageYears}`})`;
}

export function dependantsText(dependants: DependantOutline[]): string {
  return dependants.map(dependantText).join(', ');
}
