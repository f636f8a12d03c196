import { HOUR_MS } from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planCharge } from './charge-plan.rules';
import { derivedColumns } from './charge-state.rules';
import { isOpen, isUnsettled, stateAfter } from './hold.rules';

const PRICE = 6000;
const atHour = (hour) => new Date(hour * HOUR_MS);

/** One confirmed charge with no database, and a provider that answers as it is told to. */
function simulation(startHour) {
  const charge = {
    amount: PRICE,
    startsAt: atHour(startHour),
    endsAt: atHour(startHour + 3),
    dueAmount: null,
    payoutDueAt: null,
    unexpectedAmount: 0,
  };
  const records = { charge, order: { state: 'authorised', attempt: 1 }, holds: [], refunds: [] };
  let hour = 0;
  const STEPS = {
    hold: ({ purpose, amount, state = 'sent' }) =>
      records.holds.push({
        id: records.holds.length,
        purpose,
        amount,
        state,
        wanted: 'hold',
        attempt: 1,
        createdAt: atHour(hour),
        refundedElsewhere: 0,
        chargebacks: [],
      }),
    capture: ({ hold, amount }) => {
      expect([hold.state, hold.wanted]).toEqual(['held', 'hold']);
      Object.assign(hold, { wanted: 'capture', captureAmount: amount });
    },
    release: ({ hold }) => {
      expect(hold.wanted).not.toBe('capture');
      hold.wanted = 'release';
    },
    refund: ({ hold, amount }) => records.refunds.push({ holdId: hold.id, amount, state: 'done' }),
    'give up': () => (charge.givenUp = true),
  };
  STEPS.hold({ purpose: 'confirmation', amount: PRICE, state: 'held' });

  function review(retry, rounds = 0) {
    const steps = planCharge(records, atHour(hour), retry).filter((step) => step.do !== 'wait');
    expect(rounds).toBeLessThan(5);
    for (const step of steps) STEPS[step.do](step);
    if (steps.length > 0) review(false, rounds + 1);
  }

  function happen({ hours = 0, answer, due, disputed = charge.disputed, retry = false }) {
    hour += hours;
    charge.disputed = disputed;
    if (due !== undefined) charge.dueAmount = Math.min(due, charge.dueAmount ?? PRICE);
    const hold = answer && records.holds.find(isUnsettled);
    if (hold) {
      const asWanted = { hold: 'held', capture: 'captured', release: 'ended' }[hold.wanted];
      hold.state = stateAfter(hold, { state: answer === 'yes' ? asWanted : answer });
    }
    review(retry);
  }

  return { records, happen, derived: () => derivedColumns(records, atHour(hour)) };
}

const dueAmount = fc.constantFrom(0, 1, 3000, PRICE);
const event = fc.oneof(
  fc.record({ hours: fc.constantFrom(1, 6, 24, 60) }),
  fc.record({ answer: fc.constantFrom('yes', 'failed', 'challenged', 'waiting') }),
  fc.record({ answer: fc.constant('failed') }),
  fc.record({ due: dueAmount }),
  fc.record({ disputed: fc.boolean() }),
  fc.constant({ retry: true })
);

test('a capture that nobody asked for is never refunded, and never followed by another hold', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.array(
        event.filter(({ due }) => due === undefined),
        { maxLength: 20 }
      ),
      dueAmount,
      (startHour, events, due) => {
        const { records, happen, derived } = simulation(startHour);
        Object.assign(records.holds[0], { state: 'captured', captureAmount: PRICE });
        records.charge.unexpectedAmount = PRICE;
        for (const each of [...events, { due }]) happen(each);
        expect(records).toMatchObject({ holds: [{}], refunds: [] });
        expect(records.charge.givenUp).toBeUndefined();
        expect(derived().unexpectedAmount).toBe(PRICE - due);
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

test('whatever happens, a charge ends paid or owed exactly, captured at most once, with no hold left', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 200 }),
      fc.array(event, { maxLength: 30, size: 'max' }),
      dueAmount,
      (startHour, events, due) => {
        const { records, happen, derived } = simulation(startHour);
        for (const each of [...events, { due, disputed: false }]) happen(each);
        while (records.holds.some(isUnsettled)) happen({ answer: 'yes' });

        const { capturedAmount, refundedAmount, owedAmount } = derived();
        expect(capturedAmount - refundedAmount + owedAmount).toBe(records.charge.dueAmount);
        expect(
          records.holds.filter(({ state }) => state === 'captured').length
        ).toBeLessThanOrEqual(1);
        expect(
          records.holds.filter(({ purpose }) => purpose === 'fresh').length
        ).toBeLessThanOrEqual(1);
        expect(records.holds.filter(isOpen)).toEqual([]);
      }
    ),
    { seed: 1, numRuns: 2000 }
  );
});
