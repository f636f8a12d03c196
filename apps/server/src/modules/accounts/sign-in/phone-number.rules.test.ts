import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mobileNumberOf } from './phone-number.rules';

test.each([
  ['(207) 555-0142', 'US', '+12075550142'],
  ['\u202a+1 (207) 555‑0142\u202c', 'GB', '+12075550142'],
  ['２０７５５５０１４２', 'US', '+12075550142'],
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['0044 7400 123456', 'US', '+447400123456'],
  ['011 44 7400 123456', 'US', '+447400123456'],
  ['555-0142', 'US', undefined],
  ['1 900 555 0142', 'US', undefined],
  ['207 555 0142 ext. 3', 'US', undefined],
  ['020 7946 0000', 'GB', undefined],
  ['call me', 'US', undefined],
])('%s typed in %s is %s', (typed, home, number) => {
  expect(mobileNumberOf(typed, home)).toBe(number);
});

test('separators between the digits never change the number', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0', '/'), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(separators, (after) => {
      const typed = [...'2075550142'].map((digit, index) => digit + after[index]).join('');
      expect(mobileNumberOf(typed, 'US')).toBe('+12075550142');
    }),
    { seed: 7 }
  );
});
