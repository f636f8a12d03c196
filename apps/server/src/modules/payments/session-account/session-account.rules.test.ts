import fc from 'fast-check';
import { expect, test } from 'vitest';
import { careItem, raisedBy, reducedBy, sumOf } from './price.rules';
import { accountOf } from './session-account.rules';

function paidCharge(items, feePercent = 10) {
  const amount = sumOf(items);
  const sums = { amount, dueAmount: amount, capturedAmount: amount, refundedAmount: 0 };
  return { ...sums, items, feePercent, reductions: [], chargedBackAmount: 0 };
}

test('several charges make one account, and only items that bear the fee pay it', () => {
  const further = paidCharge([
    careItem(2200, 40),
    { amount: 1850, bearsFee: false },
    { amount: 1000, bearsFee: false },
  ]);
  const care = paidCharge([careItem(2200, 480)]);
  expect(accountOf([care, further])).toMatchObject({
    stage: 'paid',
    total: 21917,
    fee: 1907,
    caregiverAmount: 20010,
  });
  expect(accountOf([care, { ...further, capturedAmount: 0, owedAmount: 4317 }])).toMatchObject({
    stage: 'owed',
    total: 21917,
    paid: 17600,
  });
});

test('a capture that was not due is being checked, until keeping it undoes the latest reductions', () => {
  const charge = { ...paidCharge([careItem(2000, 180)]), unexpectedAmount: 2500 };
  Object.assign(charge, reducedBy(charge, 'late_arrival', 1500));
  Object.assign(charge, reducedBy(charge, 'dispute', 1000));
  expect(accountOf([charge])).toMatchObject({ stage: 'overcharged', total: 3500, refundDue: 2500 });
  expect(raisedBy(charge, 1200)).toEqual({
    dueAmount: 4700,
    reductions: [{ reason: 'late_arrival', amount: 1300 }],
  });
});

test('each amount that goes back keeps its own reason, in any order', () => {
  const step = fc.tuple(
    fc.constantFrom('dispute', 'refund', 'chargeback'),
    fc.integer({ min: 1, max: 900 })
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 6 }), fc.nat(100), (steps, feePercent) => {
      const charge = paidCharge([careItem(2145, 180)], feePercent);
      for (const [reason, amount] of steps) {
        if (reason === 'chargeback') charge.chargedBackAmount += amount;
        else Object.assign(charge, reducedBy(charge, reason, amount));
        charge.refundedAmount += amount;
      }
      const { lines, total, paid, fee, caregiverAmount } = accountOf([charge]);
      expect([sumOf(lines), paid, fee + caregiverAmount]).toEqual([total, total, total]);
      for (const [reason] of steps) {
        const asked = steps.filter(([each]) => each === reason).map(([, amount]) => ({ amount }));
        expect(sumOf(lines.filter(({ kind }) => kind === reason))).toBe(-sumOf(asked));
      }
    }),
    { seed: 1, numRuns: 500 }
  );
});
