import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromProviderId, toProviderId } from './provider-id';

test('every row id becomes 30 safe characters that lead back to it', () => {
  fc.assert(
    fc.property(fc.constantFrom('card', 'hold', 'rfnd', 'pout'), fc.uuid(), (kind, rowId) => {
      const providerId = toProviderId(kind, rowId);
      expect(providerId).toMatch(/^\w{30}$/);
      expect(fromProviderId(providerId)).toEqual({ kind, rowId });
    }),
    { seed: 1 }
  );
});

test.each(['pay_mbabizu24mvu3mela5njyhpit4', `hold_${'z'.repeat(25)}`, ''])(
  '"%s" is not ours',
  (text) => {
    expect(fromProviderId(text)).toBeUndefined();
  }
);
