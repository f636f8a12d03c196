import type { DependantDetails } from '@tendnest/shared';

const PARTS: Record<string, (keyof DependantDetails)[]> = {
  allergies: ['allergies'],
  medicines: ['medicines'],
  'pet details': ['species', 'vetName', 'vetPhone'],
  notes: ['notes'],
};

export function changedParts(before: DependantDetails, after: DependantDetails): string[] {
  return Object.entries(PARTS)
    .filter(([, fields]) => fields.some((field) => before[field] !== after[field]))
    .map(([part]) => part);
}

export function fittedToKind<Stated extends Pick<DependantDetails, 'kind'>>(
  stated: Stated
): Stated {
  return stated.kind === 'pet' ? stated : { ...stated, species: '', vetName: '', vetPhone: '' };
}
