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
