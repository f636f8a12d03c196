import { durationText } from '@tendnest/shared';
import { sumOf } from '#modules/payments';
import type { CurrencyService } from '#platform';
import type { Extra } from './extra.entity';

const inWords = new Intl.ListFormat('en-GB');

export function nameOf({ kind, minutes }: Extra): string {
  if (kind === 'time') return `${durationText(minutes ?? 0)} more`;
  return { expense: 'expenses', tip: 'a tip', care: 'care with no check-in' }[kind];
}

/** "$33.17 (40 min more and expenses)". */
export function describe(extras: Extra[], currency: CurrencyService): string {
  return `${currency.text(sumOf(extras))} (${inWords.format(new Set(extras.map(nameOf)))})`;
}
