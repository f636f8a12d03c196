import { centsToDecimal, type CaregiverChange } from '@tendnest/shared';
import { Refusal } from '#platform';
import type { Caregiver } from './caregiver.entity';

export function assertAtLeast(minimum: number, { hourlyRate, rates = {} }: CaregiverChange): void {
  const byType = Object.entries(rates).map(([type, rate]) => [`rates.${type}`, rate] as const);
  const tooLow = [['hourlyRate', hourlyRate] as const, ...byType]
    .filter(([, rate]) => typeof rate === 'number' && rate < minimum)
    .map(([field]) => [field, `Enter at least ${centsToDecimal(minimum)} an hour`]);
  if (tooLow.length > 0) throw Refusal.invalid(Object.fromEntries(tooLow));
}

/** A rate goes with its type of care, so that none comes back unseen years later. */
export function ratesAfter(before: Caregiver, change: CaregiverChange): Caregiver['rates'] {
  const { careTypes = before.careTypes, rates = before.rates } = change;
  return Object.fromEntries(
    careTypes.flatMap((type) => (rates[type] ? [[type, rates[type]]] : []))
  );
}
