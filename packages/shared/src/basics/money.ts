import { z } from 'zod';
import { plainCharacters } from './typed-text';

export const PLATFORM_FEE_PERCENT = 10;
const HIGHEST_RATE_CENTS = 1_000_000;

const TYPED_AMOUNT = /^(-?)(?=[.,]?\d)(\d{0,12})(?:[.,](\d{0,2}))?$/;
const GROUPED_DIGITS = /\d[.,' ]\d{3}/;

export function centsToDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Decimal text on the wire and in forms ("20.50", or "20,50" as typed); whole cents inside. */
function amountField(cents: z.ZodNumber): z.ZodCodec<z.ZodString, z.ZodNumber> {
  return z.codec(z.string('Enter an amount'), cents, {
    encode: centsToDecimal,
    decode: (typed, { issues }) => {
      const text = plainCharacters(typed);
      const match = TYPED_AMOUNT.exec(text.replace(/^\s*[$€£]|[$€£]\s*$/, '').trim());
      if (!match) {
        const message = GROUPED_DIGITS.test(text)
          ? 'Use at most two decimals and no thousands separator, like 1250.50'
          : 'Enter an amount, like 20.50';
        issues.push({ code: 'custom', input: text, message });
        return z.NEVER;
      }
      const [, sign, whole, fraction = ''] = match;
      return Number(`${sign}${whole}${fraction.padEnd(2, '0')}`);
    },
  });
}

export const moneyField = amountField(z.int().min(0, 'Enter an amount of zero or more'));
export const signedMoneyField = amountField(z.int());
export const hourlyRateField = amountField(
  z
    .int()
    .min(1, 'Enter a rate above zero')
    .max(HIGHEST_RATE_CENTS, `Enter a rate up to ${centsToDecimal(HIGHEST_RATE_CENTS)}`)
);

/** `cents × numerator / denominator`, rounded half-up. All rounding of money happens here. */
export function shareOf(cents: number, numerator: number, denominator: number): number {
  return Math.floor((2 * cents * numerator + denominator) / (2 * denominator));
}

export function amountForMinutes(hourlyRate: number, minutes: number): number {
  return shareOf(hourlyRate, minutes, 60);
}

/** Splits money between the platform and the caregiver. Only unbooked care goes by today's rate. */
export function splitFee(
  kept: number,
  feePercent = PLATFORM_FEE_PERCENT
): { fee: number; caregiverAmount: number } {
  const fee = shareOf(kept, feePercent, 100);
  return { fee, caregiverAmount: kept - fee };
}
