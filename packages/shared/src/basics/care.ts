import { z } from 'zod';
import { withFallback } from './fallback';

export const CARE_TYPES = ['nanny', 'babysitter', 'pet', 'elder'] as const;
export const careTypeField = z.enum(CARE_TYPES, 'Choose a type of care');
export type CareType = z.output<typeof careTypeField>;

export const careTypeNames: Record<CareType, string> = withFallback(
  {
    nanny: 'Nanny',
    babysitter: 'Babysitting',
    pet: 'Pet sitting',
    elder: 'Elder care',
  },
  'Other care'
);

/** What a caregiver asks for a type of care: its own rate if it has one, and else the usual one. */
export function rateFor<Amount>(
  { hourlyRate, rates }: { hourlyRate: Amount; rates?: Partial<Record<CareType, Amount>> },
  careType: CareType
): Amount {
  return rates?.[careType] ?? hourlyRate;
}

/** The rate to show. With no type of care chosen, or one that is not offered, it is the lowest. */
export function askedRate(
  caregiver: Parameters<typeof rateFor<string>>[0] & { careTypes: CareType[] },
  careType?: CareType | null
): { amount: string; isLowest: boolean } {
  const types =
    careType && caregiver.careTypes.includes(careType) ? [careType] : caregiver.careTypes;
  const rates = [...new Set(types.map((type) => rateFor(caregiver, type)))];
  const [amount = caregiver.hourlyRate] = rates.sort((a, b) => Number(a) - Number(b));
  return { amount, isLowest: rates.length > 1 };
}
