import { HOUR_MS } from '../basics/time';
import { remembered } from './remembered';

const numberFormat = remembered(
  (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(undefined, options)
);

/** "$1,250.50", from an amount in wire form. */
export function moneyText(amount: string, currency: string): string {
  return numberFormat({ style: 'currency', currency, minimumFractionDigits: 2 }).format(
    Number(amount)
  );
}

/** "$880", or "$21.45" where there are cents. */
export function shortMoneyText(amount: string, currency: string): string {
  const digits = Number.isInteger(Number(amount)) ? 0 : 2;
  const format = numberFormat({
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  return format.format(Number(amount));
}

/** "$20/h" or "$21.45/h". */
export function rateText(rate: string, currency: string): string {
  return `${shortMoneyText(rate, currency)}/h`;
}

/** "1,250", or "4.8" with one decimal. */
export function numberText(value: number, decimals = 0): string {
  return numberFormat({ minimumFractionDigits: decimals, maximumFractionDigits: decimals }).format(
    value
  );
}

/** "1 review", "23 reviews"; give `several` where adding an s is wrong. */
export function countText(count: number, one: string, several = `${one}s`): string {
  return `${numberText(count)} ${count === 1 ? one : several}`;
}

/** "45 min", "3 h", "1 h 30 min". */
export function durationText(minutes: number): string {
  const whole = Math.round(minutes);
  if (whole < 60) return `${whole} min`;
  const hours = `${numberText(Math.floor(whole / 60))} h`;
  return whole % 60 === 0 ? hours : `${hours} ${whole % 60} min`;
}

/** "24 hours", for a rule that is stated in a sentence. */
export function hoursText(milliseconds: number): string {
  return countText(milliseconds / HOUR_MS, 'hour');
}

/** "$", as it stands before an amount being typed. Hermes on iOS has no `formatToParts` for numbers. */
export function currencySymbol(currency: string): string {
  return moneyText('0', currency)
    .replace(/\p{Nd}.*\p{Nd}/u, '')
    .trim();
}
