import * as cast from '@tendnest/dev/cast';
import { DeadlinesService } from '@tendnest/server/platform';
import {
  DAY_MS,
  earningsRoutes,
  HOUR_MS,
  memberOperatorRoutes,
  MINUTE_MS,
  moneyOperatorRoutes,
  moneyUpdateEvent,
  operatorRoutes,
  sessionRoutes,
  transferOperatorRoutes,
} from '@tendnest/shared';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { about, noticesOf } from '../../support/bookings';
import { parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await cast.newOperator(stack);
afterEach(() => sandbox.calm());

const reason = 'As the processor shows it.';
const retry = ({ id }) => operator.call(moneyOperatorRoutes.retry, { params: { id } });

async function act(route, id, body) {
  await operator.call(route, about({ id }, { ...body, reason }));
  await sandbox.webhooks.delivered();
  await stack.settle();
}
const close = (id, outcome) => act(transferOperatorRoutes.closePayout, id, { outcome });
const release = ({ id, amount }) => act(transferOperatorRoutes.release, id, { amount });

/** A caregiver with a bank account, whose 54.00 falls due in 48 hours. */
async function payee() {
  const people = await parties(stack);
  const { caregiver } = people;
  await cast.setUpPayouts(caregiver);
  return {
    ...people,
    session: await people.finish(),
    listed: () => people.concerns(operator),
    history: async () => (await caregiver.call(earningsRoutes.payouts)).items,
    received: () =>
      sandbox
        .payoutsOf(caregiver.id)
        .filter(({ arrived }) => arrived)
        .map(({ amount, recipient }) => `${amount} to ${recipient.last4}`),
  };
}

async function payoutMeeting(mishap) {
  const people = await payee();
  sandbox.next('payout', mishap);
  await stack.advance(2 * DAY_MS);
  return people;
}

test('a change of bank pays the new bank, and the provider forgets the old one', async () => {
  const { caregiver, finish, received } = await payoutMeeting();
  await cast.setUpPayouts(caregiver, 'alsoWorks');
  await finish();
  await stack.advance(7 * DAY_MS);
  expect(received()).toEqual(['5400 to 6789', '5400 to 4321']);
  const customers = sandbox.payouts
    .accountsOf(caregiver.id)
    .map(({ customerId }) => sandbox.books.customers.get(customerId));
  expect(customers).toMatchObject([{ erased: true }, { erased: false }]);
});

describe('a fault of configuration goes to the operator', () => {
  test.each([
    [{ allowed: false }, 'Payouts are disabled'],
    [{ maxAmount: 5000 }, 'at most 5000'],
  ])('with %o the payout waits, and then goes to her latest account', async (settings, words) => {
    const { caregiver, finish, earnings, listed, history, received } = await payee();
    Object.assign(sandbox.payouts.settings, settings);
    await finish();
    await stack.advance(2 * DAY_MS);
    expect(await listed()).toMatchObject([{ kind: 'blocked_payout', amount: '108.00' }]);
    expect(await earnings()).toMatchObject({
      payoutStatus: 'active',
      payoutProblem: null,
      payoutDelayed: true,
    });
    expect(await history()).toMatchObject([{ status: 'sending', delayed: true }]);
    await cast.setUpPayouts(caregiver, 'alsoWorks');
    await stack.settle();
    expect(await retry((await listed())[0])).toEqual({
      result: 'failed',
      message: expect.stringContaining(words),
    });

    sandbox.calm();
    expect(await retry((await listed())[0])).toEqual({
      result: 'done',
      message: '$108.00 was sent.',
    });
    expect(received()).toEqual(['10800 to 4321']);
    expect(await listed()).toEqual([]);
    expect(await noticesOf(caregiver, 'payout_failed')).toEqual([]);
  });

  test.each(['rejectCreation', 'rejectFulfilment'])(
    'after %s it is cancelled before the balance returns',
    async (mishap) => {
      const { caregiver, earnings, listed, payouts, received } = await payoutMeeting(mishap);
      expect(await listed()).toMatchObject([
        { kind: 'blocked_payout', detail: expect.stringContaining('IR_19') },
      ]);
      await stack.advance(DAY_MS);
      expect(payouts()).toEqual([[5400, 'cancelled']]);
      expect(await earnings()).toMatchObject({ available: '54.00', payoutStatus: 'active' });
      expect(await noticesOf(caregiver, 'payout_failed')).toEqual([]);
      await retry((await listed())[0]);
      expect(received()).toEqual(['5400 to 6789']);
    }
  );

  test('while a rejected payout cannot be cancelled its money stays out, and its error is kept', async () => {
    const { earnings, listed } = await payee();
    sandbox.next('payout', 'rejectCreation');
    sandbox.next('other', 'dropRequest', 100);
    await stack.advance(2 * DAY_MS + 25 * MINUTE_MS);
    expect(await earnings()).toMatchObject({ available: '0.00', sending: '54.00' });
    const detail = expect.stringContaining('IR_19');
    expect(await listed()).toMatchObject([{ kind: 'doubtful_payout', detail }]);
    sandbox.calm();
    await stack.advance(HOUR_MS);
    expect(await listed()).toMatchObject([{ kind: 'blocked_payout', detail }]);
  });

  test('a vault that takes no accounts is not blamed on her details', async () => {
    const { caregiver, concerns } = await parties(stack);
    sandbox.payouts.settings.modularVault = true;
    await expect(cast.setUpPayouts(caregiver)).rejects.toThrow('the fault is on our side');
    expect(await concerns(operator)).toMatchObject([
      { detail: expect.stringContaining('Deprecated route') },
    ]);
    sandbox.calm();
    await cast.setUpPayouts(caregiver);
    await stack.advance(HOUR_MS);
    expect(await concerns(operator)).toEqual([]);
    const customers = sandbox.books.customers.all().filter(({ id }) => id.startsWith(caregiver.id));
    expect(customers).toMatchObject([{ erased: true }, { erased: false }]);
  });
});

describe('a payout that may have left', () => {
  test('is not sent again, even to a new bank, and an operator records that it arrived', async () => {
    const { caregiver, earnings, listed, received } = await payoutMeeting('failAfterPaying');
    await cast.setUpPayouts(caregiver, 'alsoWorks');
    const [concern] = await listed();
    expect((await retry(concern)).result).toBe('waiting');
    await stack.advance(DAY_MS);
    expect(await earnings()).toMatchObject({ sending: '54.00', payoutDelayed: true });
    await close(concern.payoutId, 'arrived');
    await expect(close(concern.payoutId, 'never_left')).rejects.toMatchObject({
      code: 'payout_changed',
    });
    expect(received()).toEqual(['5400 to 6789']);
    expect(await earnings()).toMatchObject({ paid: '54.00', payoutDelayed: false });
    expect((await operator.call(operatorRoutes.auditLog)).items[0].summary).toContain(
      '$54.00 arrived'
    );
  });

  test('holds back later pay to that account, and goes once when two say it never left', async () => {
    const { finish, listed, payouts, received } = await payoutMeeting('decline');
    await finish();
    await stack.advance(2 * DAY_MS);
    expect(payouts()).toEqual([[5400, 'failed']]);
    const [{ payoutId }] = await listed();
    const tries = await Promise.allSettled([1, 2].map(() => close(payoutId, 'never_left')));
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(received()).toEqual(['10800 to 6789']);
  });

  test('is listed after a week of pending', async () => {
    const { earnings, listed } = await payoutMeeting('payUnreported');
    expect(await listed()).toEqual([]);
    await stack.advance(7 * DAY_MS + 6 * HOUR_MS);
    await close((await listed())[0].payoutId, 'arrived');
    await stack.advance(DAY_MS);
    expect(await earnings()).toMatchObject({ sending: '0.00', paid: '54.00' });
    expect(await listed()).toEqual([]);
  });

  test.each(['ineligible', 'review'])('waits and alerts when it meets %s', async (mishap) => {
    const { caregiver, earnings, listed } = await payoutMeeting(mishap);
    expect(await listed()).toMatchObject([{ kind: 'doubtful_payout' }]);
    expect((await earnings()).sending).toBe('54.00');
    sandbox.payouts.changePayout(sandbox.payoutsOf(caregiver.id)[0], { status: 'success' });
    await stack.advance(MINUTE_MS);
    expect((await earnings()).paid).toBe('54.00');
    expect(await listed()).toEqual([]);
  });

  test('is cancelled at the provider before an operator sends it again', async () => {
    const { listed, payouts } = await payoutMeeting('review');
    await close((await listed())[0].payoutId, 'never_left');
    expect(payouts()).toEqual([
      [5400, 'cancelled'],
      [5400, 'success'],
    ]);
    expect(await listed()).toEqual([]);
  });

  test("is booked if it goes through against an operator's word", async () => {
    const { caregiver, earnings, listed } = await payoutMeeting('ineligible');
    await close((await listed())[0].payoutId, 'never_left');
    sandbox.payouts.changePayout(sandbox.payoutsOf(caregiver.id)[0], { status: 'success' });
    await stack.advance(MINUTE_MS);
    expect(await earnings()).toMatchObject({ paid: '108.00', available: '-54.00' });
    expect(await listed()).toMatchObject([{ kind: 'difference' }]);
  });
});

test('a name that the bank refuses is for the caregiver to mend', async () => {
  const { caregiver, earnings } = await payoutMeeting('notPermitted');
  expect(await earnings()).toMatchObject({ available: '54.00', payoutStatus: 'pending' });
  expect(await noticesOf(caregiver, 'payout_failed')).toHaveLength(1);
});

test("an operator finds a sent payout by the provider's id, and records its return", async () => {
  const { caregiver, earnings, received } = await payoutMeeting();
  const sent = sandbox.payouts.changePayout(sandbox.payoutsOf(caregiver.id)[0], {
    status: 'reversed',
  });
  const find = async (q) =>
    (await operator.call(transferOperatorRoutes.payouts, { query: { q } })).items;
  const found = await find(` ${sent.id} `);
  expect(found).toMatchObject([{ payeeId: caregiver.id, status: 'paid' }]);
  expect(await find(caregiver.email)).toEqual(found);
  await close(found[0].id, 'returned');
  await stack.advance(DAY_MS);
  expect(await earnings()).toMatchObject({ available: '54.00', paid: '0.00' });
  await cast.setUpPayouts(caregiver, 'alsoWorks');
  await stack.settle();
  expect(received()).toEqual(['5400 to 4321']);
});

test('earnings that fall due after a lost reply go in the next payout, and trouble nobody', async () => {
  const { finish, earnings, listed, received } = await payee();
  const due = (await earnings()).nextPayout.at;
  await finish({ durationMin: 60 });
  sandbox.webhooks.intercept = () => undefined;
  sandbox.next('payout', 'dropReply');
  await stack.travelTo(due);
  sandbox.down = true;
  await stack.advance(3 * HOUR_MS);
  expect([received(), (await earnings()).sending]).toEqual([['5400 to 6789'], '72.00']);
  sandbox.calm();
  await stack.advance(6 * HOUR_MS);
  expect(received()).toEqual(['5400 to 6789', '1800 to 6789']);
  expect(await earnings()).toMatchObject({ sending: '0.00', paid: '72.00' });
  expect(await listed()).toEqual([]);
});

test.each([
  ['the provider stays silent', () => void (sandbox.down = true), HOUR_MS],
  ['it stays pending', () => sandbox.next('payout', 'payUnreported'), 8 * DAY_MS],
])('an open app hears that a payout is delayed when %s', async (_, goWrong, waitMs) => {
  const { caregiver, earnings } = await payee();
  goWrong();
  await stack.advance(2 * DAY_MS);
  expect((await earnings()).payoutDelayed).toBe(false);
  const socket = await cast.openSocket(caregiver);
  onTestFinished(() => socket.close());
  await stack.advance(waitMs);
  expect((await earnings()).payoutDelayed).toBe(true);
  await expect.poll(() => socket.heard(moneyUpdateEvent)).not.toEqual([]);
});

test("a database that has forgotten a payout adopts the provider's amount, and pays nothing twice", async () => {
  const { caregiver, finish, earnings, history, listed, received } = await payoutMeeting();
  await stack.database.transaction(async ({ manager }) => {
    // As a recovery to an earlier time would, this goes past the ledger's triggers.
    await manager.query('SET LOCAL session_replication_role = replica');
    await manager.query('DELETE FROM ledger_lines WHERE member_id = $1 AND payout_id IS NOT NULL', [
      caregiver.id,
    ]);
    await manager.query('DELETE FROM payouts WHERE payee_id = $1', [caregiver.id]);
  });
  await finish({ durationMin: 60 });
  await stack.advance(2 * DAY_MS);
  expect(received()).toEqual(['5400 to 6789', '1800 to 6789']);
  expect((await history()).map(({ amount }) => amount)).toEqual(['18.00', '54.00']);
  expect(await earnings()).toMatchObject({ available: '0.00', sending: '0.00', paid: '72.00' });
  expect(await listed()).toMatchObject([
    { kind: 'difference', detail: expect.stringContaining('$54.00, not $72.00') },
  ]);
});

describe("a suspended caregiver's earnings", () => {
  const reinstate = ({ id }) => act(memberOperatorRoutes.reinstate, id);

  test('wait until an operator releases the amount shown, and later ones wait again', async () => {
    const { caregiver, finish, listed, received } = await payee();
    await finish({ durationMin: 60 });
    await cast.suspendMember(operator, caregiver);
    await stack.advance(2 * DAY_MS - MINUTE_MS);
    const [concern] = await listed();
    expect(concern).toMatchObject({ kind: 'withheld', amount: '54.00' });
    await expect(release({ ...concern, amount: '50.00' })).rejects.toMatchObject({
      code: 'amount_changed',
    });
    expect((await retry(concern)).result).toBe('waiting');
    expect(received()).toEqual([]);
    await Promise.allSettled([release(concern), release(concern)]);
    await stack.advance(DAY_MS);
    expect(received()).toEqual(['5400 to 6789']);
    expect(await listed()).toMatchObject([{ kind: 'withheld', amount: '18.00' }]);
  });

  test('include a payout that had not left, and outlast deleting the account', async () => {
    const { caregiver, listed, received } = await payee();
    sandbox.payouts.settings.allowed = false;
    await stack.advance(2 * DAY_MS);
    await cast.suspendMember(operator, caregiver);
    sandbox.calm();
    await reinstate(caregiver);
    const reinstated = await cast.signInMember(stack, caregiver.email);
    expect((await reinstated.call(earningsRoutes.summary)).payoutDelayed).toBe(true);
    await cast.deleteAccount(reinstated);
    await stack.advance(3 * DAY_MS);
    expect(received()).toEqual([]);
    expect(await listed()).toMatchObject([{ kind: 'withheld', amount: '54.00' }]);
    await release((await listed())[0]);
    expect(received()).toEqual(['5400 to 6789']);
  });

  test('stay listed while she has no bank account, and cannot sign in to give one', async () => {
    const { caregiver, finish, concerns } = await parties(stack);
    await finish();
    await cast.suspendMember(operator, caregiver);
    await stack.advance(2 * DAY_MS);
    const [concern] = await concerns(operator);
    await expect(release(concern)).rejects.toMatchObject({ code: 'no_bank_account' });
    expect(await concerns(operator)).toMatchObject([{ kind: 'withheld', amount: '54.00' }]);

    await reinstate(caregiver);
    await release(concern);
    await cast.setUpPayouts(await cast.signInMember(stack, caregiver.email));
    await stack.settle();
    expect(sandbox.payoutsOf(caregiver.id)).toMatchObject([{ amount: 5400, arrived: true }]);
  });

  test('flow again once she is reinstated with nothing withheld', async () => {
    const { client, caregiver, received } = await payoutMeeting();
    await cast.suspendMember(operator, caregiver);
    await reinstate(caregiver);
    await cast.attendedSession(stack, client, await cast.signInMember(stack, caregiver.email));
    await stack.advance(2 * DAY_MS);
    expect(received()).toHaveLength(2);
  });
});

describe('a refund that stays pending', () => {
  const closeRefund = ({ refundId }, outcome) =>
    act(transferOperatorRoutes.closeRefund, refundId, { outcome });

  async function pendingRefund() {
    const people = await parties(stack);
    const session = await people.finish();
    sandbox.next('refund', 'processing');
    await act(sessionRoutes.refund, session.id, { amount: '40.00' });
    await stack.advance(HOUR_MS);
    return { ...people, session, first: async () => (await people.concerns(operator))[0] };
  }

  test('is closed as arrived, once', async () => {
    const { session, receipt, earnings, first } = await pendingRefund();
    const stuck = await first();
    expect((await retry(stuck)).result).toBe('waiting');
    await closeRefund(stuck, 'arrived');
    await expect(closeRefund(stuck, 'never_left')).rejects.toMatchObject({
      code: 'refund_changed',
    });
    await sandbox.finishProcessing();
    await stack.settle();
    expect((await receipt(session)).refundedAmount).toBe('40.00');
    expect((await earnings()).pending).toBe('18.00');
    expect(await first()).toBeUndefined();
  });

  test('that never left, and that the provider will not repeat, is made by hand', async () => {
    const { earnings, first } = await pendingRefund();
    await closeRefund(await first(), 'never_left');
    expect(await retry(await first())).toEqual({
      result: 'failed',
      message: expect.stringContaining('exceeds'),
    });
    await closeRefund(await first(), 'arrived');
    expect((await earnings()).pending).toBe('18.00');
    expect(await first()).toBeUndefined();
  });

  test("is booked if it goes through against an operator's word", async () => {
    const { earnings, first } = await pendingRefund();
    await closeRefund(await first(), 'never_left');
    await sandbox.finishProcessing();
    await stack.settle();
    expect((await earnings()).pending).toBe('18.00');
    expect(await first()).toBeUndefined();
  });
});

test('charging a debt again says whether it was paid', async () => {
  const { client, finish, concerns } = await parties(stack, 'captureFails');
  await finish();
  expect((await retry((await concerns(operator))[0])).result).toBe('failed');
  sandbox.turnCardsInto(client.id, 'works');
  expect(await retry((await concerns(operator))[0])).toEqual({
    result: 'done',
    message: 'The debt is paid.',
  });
});

test('earnings that fall due while a payout is being sent go in the next, and alarm nobody', async () => {
  const { session, finish, earnings, payouts, listed } = await payee();
  const later = await finish();
  const fallDue = ({ end }) => {
    stack.clock.set(new Date(Date.parse(end) + 48 * HOUR_MS + MINUTE_MS));
    stack.server.get(DeadlinesService).wake();
  };
  await new Promise((resolve) => {
    sandbox.mishaps.chance = (operation) =>
      operation === 'payout' ? (resolve(), 'stall') : undefined;
    fallDue(session);
  });
  fallDue(later);
  await expect.poll(earnings, { timeout: 10_000 }).toMatchObject({ sending: '108.00' });
  sandbox.calm();
  await stack.settle();
  expect(payouts().map(([cents]) => cents)).toEqual([5400, 5400]);
  expect(await listed()).toEqual([]);
});
