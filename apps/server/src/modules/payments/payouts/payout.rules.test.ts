import fc from 'fast-check';
import { validate } from 'uuid';
import { expect, test } from 'vitest';
import { isFinal, payoutId, payoutStateAfter } from './payout.rules';

test("a payee's ids are valid, repeatable, in order and nobody else's", () => {
  const payees = fc.uniqueArray(fc.uuid({ version: 7 }), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(payees, fc.integer({ min: 1, max: 1e6 }), ([payee, other], sequence) => {
      const id = payoutId(payee, sequence);
      expect(validate(id)).toBe(true);
      expect(id).toBe(payoutId(payee, sequence));
      expect(id < payoutId(payee, sequence + 1)).toBe(true);
      expect(id).not.toBe(payoutId(other, sequence));
    }),
    { seed: 12 }
  );
});

test("in any order of answers, the provider's first final word decides", () => {
  const ENDS = { paid: 'done', doubtful: 'doubtful', returned: 'failed', cancelled: 'failed' };
  const answer = fc.constantFrom('stalled', 'review', 'pending', ...Object.keys(ENDS));
  fc.assert(
    fc.property(fc.array(answer, { minLength: 1 }), (answers) => {
      const { state } = answers.reduce(
        (payout, seen) => ({
          state: payoutStateAfter(payout, seen),
          finalAtProvider: payout.finalAtProvider || isFinal(seen),
        }),
        { state: 'unsent', finalAtProvider: false }
      );
      expect(state).toBe(ENDS[answers.find((seen) => seen in ENDS)] ?? 'waiting');
    }),
    { seed: 12 }
  );
});

test('the formula is the one that made the ids which the provider already has', () => {
  expect(payoutId('01a2f2c1-d51a-72bf-9f09-75ecb4865504', 26)).toBe(
    '113e7b04-1ada-5ebc-b6b9-78f60000001a'
  );
});
