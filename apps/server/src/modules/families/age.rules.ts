import type { DependantOutline } from '@tendnest/shared';
import { Temporal } from 'temporal-polyfill';
import type { Dependant } from './dependant.entity';

type Age = Pick<DependantOutline, 'ageYears' | 'ageMonths'>;
type StoredAge = Pick<Dependant, 'ageFrom' | 'ageInMonths'>;

export const utcDayOf = (now: Date): string => now.toISOString().slice(0, 10);

export function storedAge({ ageYears, ageMonths = null }: Age, now: Date): StoredAge {
  const months = ageMonths ?? (ageYears === null ? null : 12 * ageYears);
  const today = Temporal.PlainDate.from(utcDayOf(now));
  return {
    ageFrom: months === null ? null : today.subtract({ months }).toString(),
    ageInMonths: ageMonths !== null,
  };
}

/** An age that is sent back as it was shown changes nothing, so no edit puts a birthday off. */
export function changedAge(shown: Age, sent: Age, now: Date): Partial<StoredAge> {
  const { ageYears, ageMonths = null } = sent;
  if (ageMonths !== null && ageMonths !== shown.ageMonths) return storedAge(sent, now);
  const isAsShown = ageYears === shown.ageYears || (ageYears === null && ageMonths !== null);
  return isAsShown ? {} : storedAge({ ageYears }, now);
}
