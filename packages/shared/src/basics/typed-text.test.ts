import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstNameOf } from '../display';
import { reviewSignature } from '../reviews';
import { centsToDecimal, moneyField } from './money';
import { isSameDoor } from './street-line';

test.each(['arab', 'arabext', 'fullwide', 'deva', 'thai'])(
  'an amount in %s digits is read as its number',
  (numberingSystem) => {
    const style = { numberingSystem, useGrouping: false, minimumFractionDigits: 2 };
    const { format } = new Intl.NumberFormat('fa', style);
    const reads = fc.property(fc.nat(99_999_999), (cents) => {
      expect(moneyField.parse(format(centsToDecimal(cents)))).toBe(cents);
    });
    fc.assert(reads, { seed: 1 });
  }
);

test('a thousands separator is refused in any script', () => {
  expect(moneyField.parse('２０．５')).toBe(2050);
  expect(() => moneyField.parse('١٬٢٥٠')).toThrow('no thousands separator');
});

test.each([
  ['Dr. Maya Okafor', 'Maya'],
  ['Prof Dr Maya Okafor', 'Maya'],
  ['Dr. Okafor', 'Dr. Okafor'],
  ['Drew Hale', 'Drew'],
  ['Maya', 'Maya'],
])('%s is greeted as %s', (displayName, greeted) => {
  expect(firstNameOf({ displayName })).toBe(greeted);
});

test.each([
  ['14 alder lane #5C', true],
  ['Flat 2, 14 Alder Lane', true],
  ['14 Alder Lane, side door', true],
  ['14 Alder Ln.', true],
  ['14 Alder Rd', false],
  ['141 Alder Lane', false],
  ['14 Alder Lane North', false],
])('%s is the door of 14 Alder Lane: %s', (edited, isSame) => {
  expect(isSameDoor('14 Alder Lane', edited)).toBe(isSame);
});

test('a title does not take the place of a first name under a review', () => {
  expect(['Dr. Dana Whitlock', 'Dr. Whitlock'].map(reviewSignature)).toEqual(['Dana W.', 'Dr. W.']);
});
