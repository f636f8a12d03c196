import fc from 'fast-check';
import { expect, test } from 'vitest';
import { careItem, raisedBy, reducedBy, settledOf, spread, sumOf, totalOf } from './price.rules';
import { accountOf } from './session-account.rules';

function paidCharge(items, feePercent = 10) {
  const amount = sumOf(items);
  const sums = { amount, dueAmount: amount, capturedAmount: amount, refundedAmount: 0 };
  return { ...sums, items, feePercent, reductions: [], chargedBackAmount: 0, owedAmount: 0 };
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
    unpaidPart: 4317,
  });
  expect(accountOf([{ ...care, capturedAmount: 0, owedAmount: 17600 }]).unpaidPart).toBeUndefined();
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

test('however much goes back of care and extras, the parts add up and only care bears the fee', () => {
  const cents = fc.integer({ min: 1, max: 9000 });
  const item = fc.oneof(
    fc
      .integer({ min: 1, max: 200 })
      .map((minutes) => ({ ...careItem(2145, minutes), kind: 'time' })),
    fc.record({
      kind: fc.constantFrom('tip', 'expense'),
      amount: cents,
      bearsFee: fc.constant(false),
    })
  );
  const further = fc.array(fc.array(item, { minLength: 1, maxLength: 3 }), { maxLength: 3 });
  fc.assert(
    fc.property(further, fc.nat(100), (payments, percent) => {
      const charges = [[careItem(2145, 180)], ...payments].map((items) => paidCharge(items));
      const returned = Math.floor((sumOf(charges) * percent) / 100);
      for (const [charge, part] of spread(returned, charges, totalOf)) {
        Object.assign(charge, reducedBy(charge, 'refund', part), { refundedAmount: part });
      }
      const { lines, total, fee, caregiverAmount } = accountOf(charges);
      const { care, tips, expenses, ...settled } = settledOf(charges);
      expect(total).toBe(sumOf(charges) - returned);
      expect([sumOf(lines), care + tips + expenses]).toEqual([total, total]);
      expect(settled).toEqual({ total, fee, caregiverAmount });
      expect(Math.min(care, tips, expenses)).toBeGreaterThanOrEqual(0);
      expect(Math.abs(10 * fee - care)).toBeLessThanOrEqual(5 * charges.length);
    }),
    { seed: 2, numRuns: 300 }
  );
});
