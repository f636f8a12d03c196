import { amountForMinutes, moneyField, type ExtrasOfSession } from '@tendnest/shared';

/** In cents. The request carries it as the expected cost, so the server has the last word. */
export function timePrice({ rate }: ExtrasOfSession, minutes: number): number {
  return amountForMinutes(moneyField.decode(rate), minutes);
}
