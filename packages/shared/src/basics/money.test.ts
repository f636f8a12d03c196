import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountForMinutes, moneyField, shareOf, signedMoneyField, splitFee } from './money';

test.each([
  ['20.50', 2050],
  ['20,50', 2050],
  ['20,5', 2050],
  [' 20 ', 2000],
  ['20.', 2000],
  ['.5', 50],
  ['$20', 2000],
  ['20,50 €', 2050],
])('"%s" is %i cents', (typed, cents) => {
  expect(moneyField.parse(typed)).toBe(cents);
});

test.each([
  ['1,250', 'thousands separator'],
  ['1.250,50', 'thousands separator'],
  ['twenty', 'like 20.50'],
  ['', 'like 20.50'],
  ['1e3', 'like 20.50'],
  ['-5', 'zero or more'],
])('"%s" is refused with its cause', (typed, cause) => {
  expect(moneyField.safeParse(typed).error.issues[0].message).toContain(cause);
});

test.each([
  ['20.00 × 180 min', amountForMinutes(2000, 180), 6000, 600, 5400],
  ['21.45 × 90 min', amountForMinutes(2145, 90), 3218, 322, 2896],
  ['33.35 cancelled late', shareOf(3335, 50, 100), 1668, 167, 1501],
])('%s', (_, computed, amount, fee, caregiverAmount) => {
  expect(computed).toBe(amount);
  expect(splitFee(computed)).toEqual({ fee, caregiverAmount });
});

test('any amount survives the wire', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e12, max: 1e12 }), (cents) => {
      expect(signedMoneyField.parse(signedMoneyField.encode(cents))).toBe(cents);
    }),
    { seed: 1 }
  );
});

test('a session costs the nearest cent, with halves going up', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000), fc.nat(2880), (rate, minutes) => {
      const sixtiethsOver = amountForMinutes(rate, minutes) * 60 - rate * minutes;
      expect(sixtiethsOver).toBeGreaterThan(-30);
      expect(sixtiethsOver).toBeLessThanOrEqual(30);
    }),
    { seed: 2, numRuns: 1000 }
  );
});
