import { z } from 'zod';

export const CARE_TYPES = ['nanny', 'babysitter', 'pet', 'elder'] as const;
export const careTypeField = z.enum(CARE_TYPES, 'Choose a type of care');
export type CareType = z.output<typeof careTypeField>;

export const careTypeNames: Record<CareType, string> = {
  nanny: 'Nanny',
  babysitter: 'Babysitting',
  pet: 'Pet sitting',
  elder: 'Elder care',
};

/** What a caregiver asks for a type of care: its own rate if it has one, and else the usual one. */
export function rateFor<Amount>(
  { hourlyRate, rates }: { hourlyRate: Amount; rates?: Partial<Record<CareType, Amount>> },
  careType: CareType
): Amount {
  return rates?.[careType] ?? hourlyRate;
}
