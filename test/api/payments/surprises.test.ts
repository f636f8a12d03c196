import { setTimeout as pause } from 'node:timers/promises';
import { cancelSession, completeSession, newOperator, requestQuickCare } from '@tendnest/dev/cast';
import { HOUR_MS, moneyOperatorRoutes, sessionRoutes } from '@tendnest/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { about } from '../../support/bookings';
import { parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
afterEach(() => {
  vi.restoreAllMocks();
  sandbox.calm();
});

/** A session in three hours, whose hold was placed an hour ago. */
async function held() {
  const people = await parties(stack);
  const session = await people.book(4);
  await stack.advance(HOUR_MS);
  return { ...people, session, payment: sandbox.payments.find(people.atProvider()[0].id) };
}

async function listed({ concerns }) {
  await stack.settle();
  return concerns(operator);
}

test('a webhook that comes as an earlier answer is being written down is not lost', async () => {
  const people = await held();
  const managers = Object.getPrototypeOf(stack.database.manager);
  const { update } = managers;
  const spy = vi.spyOn(managers, 'update').mockImplementation(async function (...args) {
    if (args[2].checkAt === null) {
      spy.mockRestore();
      sandbox.payments.capture(people.payment.id, 4500);
      // The webhook is either stored at once, or made to wait for this transaction.
      await Promise.race([sandbox.webhooks.delivered(), pause(300)]);
    }
    return update.apply(this, args);
  });
  sandbox.payments.change(people.payment, {});
  expect(await listed(people)).toMatchObject([{ kind: 'unknown_amount' }]);
});

test("somebody else's partial capture is not taken for ours when its webhook is lost", async () => {
  const people = await held();
  sandbox.loseWebhooks();
  sandbox.payments.capture(people.payment.id, 4500);
  await cancelSession(people.client, people.session);
  expect(await listed(people)).toMatchObject([{ kind: 'unknown_amount' }]);
  expect((await people.receipt(people.session)).capturedAmount).toBe('0.00');
});

test('our own is booked, though its reply is lost too', async () => {
  const people = await held();
  sandbox.loseWebhooks();
  sandbox.next('capture', 'dropReply');
  await cancelSession(people.client, people.session);
  await stack.advance(HOUR_MS);
  expect(await listed(people)).toEqual([]);
  expect((await people.receipt(people.session)).capturedAmount).toBe('30.00');
});

test('a partial capture that leaves the rest on the card is listed, and then so is the rest', async () => {
  const people = await held();
  const status = 'partially_captured_and_capturable';
  sandbox.payments.change(people.payment, { status, captured: 4500 });
  const [unknown] = await listed(people);
  await operator.call(
    moneyOperatorRoutes.recordCapture,
    about(unknown, { amount: '45.00', reason: 'Seen' })
  );
  expect(await listed(people)).toContainEqual(
    expect.objectContaining({ kind: 'failed_release', amount: '15.00' })
  );
});

test('a hold that the provider calls into question is listed until it is in order again', async () => {
  const people = await held();
  sandbox.payments.change(people.payment, { status: 'conflicted' });
  expect(await listed(people)).toMatchObject([
    { kind: 'stuck', detail: 'Our books have this as held. The provider reports "conflicted".' },
  ]);
  sandbox.loseWebhooks();
  sandbox.payments.change(people.payment, { status: 'requires_capture' });
  await stack.advance(HOUR_MS);
  expect(await listed(people)).toEqual([]);
});

test('a hold that is released at the provider is listed, and the care is still paid for', async () => {
  const people = await held();
  sandbox.payments.cancel(people.payment.id, 'duplicate');
  expect(await listed(people)).toMatchObject([
    { kind: 'difference', detail: expect.stringContaining('released at the provider') },
  ]);
  await completeSession(stack, people.caregiver, people.session);
  expect(people.statuses()).toEqual(['cancelled', 'succeeded']);
});

test('a capture for a request that nobody took cannot be kept', async () => {
  const people = await parties(stack);
  await requestQuickCare(people.client, { verifiedOnly: false });
  await stack.settle();
  const [{ id, amount }] = people.atProvider();
  sandbox.payments.capture(id, amount);
  await stack.advance(6 * HOUR_MS);
  const concern = (await listed(people)).find(({ kind }) => kind === 'unexpected_capture');
  await expect(
    operator.call(moneyOperatorRoutes.keep, about(concern, { reason: 'Taken' }))
  ).rejects.toMatchObject({ code: 'no_caregiver' });
});

describe('a refund that goes through after it was called failed', () => {
  async function failedRefund() {
    const people = await parties(stack);
    const session = await people.finish();
    sandbox.next('refund', 'decline');
    await expect(
      operator.call(sessionRoutes.refund, about(session, { amount: '20.00', reason: 'Goodwill' }))
    ).rejects.toMatchObject({ code: 'refund_refused' });
    const payment = sandbox.payments.find(people.atProvider()[0].id);
    const succeed = () =>
      sandbox.transfers.changeRefund(payment, payment.refunds[0], { status: 'succeeded' });
    return { ...people, session, succeed };
  }

  test('is booked, and can no longer be sent again', async () => {
    const people = await failedRefund();
    people.succeed();
    expect(await listed(people)).toEqual([]);
    expect((await people.receipt(people.session)).refundedAmount).toBe('20.00');
  });

  test('is listed if it has been sent again already', async () => {
    const people = await failedRefund();
    await operator.call(moneyOperatorRoutes.retry, about((await listed(people))[0]));
    people.succeed();
    expect(await listed(people)).toMatchObject([
      { kind: 'difference', detail: expect.stringContaining('whether the client got both') },
    ]);
  });
});
