import {
  cancelSession,
  checkIn,
  checkOut,
  completeSession,
  newOperator,
  readSession,
  settleUp,
  setUpPayouts,
} from '@tendnest/dev/cast';
import { DAY_MS, moneyOperatorRoutes, sessionRoutes } from '@tendnest/shared';
import { describe, expect, test } from 'vitest';
import { about, minutesAfter, noticesOf } from '../../support/bookings';
import { parties } from '../../support/parties';
import { rewindPoint } from '../../support/rewind';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);

test('a hold that is placed again is the one that the provider already has', async () => {
  const { client, book, statuses } = await parties(stack);
  const session = await book(104);
  const rewind = await rewindPoint(stack);
  await stack.travelTo(minutesAfter(session.start, -47 * 60));
  await rewind();
  await stack.settle();
  expect(statuses()).toEqual(['cancelled', 'requires_capture']);
  expect((await readSession(client, session)).secured).toBe(true);
});

test('a tip that is given again is the one that the provider already has', async () => {
  const { client, finish, atProvider } = await parties(stack);
  const session = await finish();
  const rewind = await rewindPoint(stack);
  await settleUp(client, session, { tip: '10.00' });
  await rewind();
  await settleUp(client, session, { tip: '10.00' });
  await stack.settle();
  expect(atProvider()).toMatchObject([{ captured: 6000 }, { captured: 1000, refunded: 0 }]);
  expect((await readSession(client, session)).account.paid).toBe('70.00');
});

test('one that we have since released is replaced at once, and is no decline', async () => {
  const { client, book, statuses } = await parties(stack);
  const session = await book(104);
  const rewind = await rewindPoint(stack);
  await stack.travelTo(minutesAfter(session.start, -47 * 60));
  await cancelSession(client, session);
  await rewind();
  await stack.settle();
  expect(statuses()).toEqual(['cancelled', 'cancelled', 'requires_capture']);
  expect(await noticesOf(client, 'hold_declined')).toEqual([]);
});

test('a partial capture that we never asked for waits for an operator to give its amount', async () => {
  const { client, book, atProvider, receipt, concerns } = await parties(stack);
  const session = await book(3);
  stack.sandbox.payments.capture(atProvider()[0].id, 4500);
  await stack.settle();
  await cancelSession(client, session);
  await stack.advance(DAY_MS);
  const [concern, ...others] = await concerns(operator);
  expect([concern.kind, others]).toEqual(['unknown_amount', []]);
  expect((await receipt(session)).capturedAmount).toBe('0.00');

  const enter = (amount) =>
    operator.call(moneyOperatorRoutes.recordCapture, about(concern, { amount, reason: 'Seen' }));
  await expect(enter('60.00')).rejects.toMatchObject({ status: 400 });
  await enter('45.00');
  await expect(enter('45.00')).rejects.toMatchObject({ status: 404 });
  await stack.settle();
  expect((await receipt(session)).capturedAmount).toBe('45.00');
  expect(await concerns(operator)).toContainEqual(
    expect.objectContaining({ kind: 'unexpected_capture', amount: '15.00' })
  );
  expect(atProvider()).toMatchObject([{ refunded: 0 }]);
});

test("a refund that is asked for again moves nothing, and takes the provider's amount", async () => {
  const { finish, atProvider, receipt, concerns } = await parties(stack);
  const session = await finish();
  const refund = (amount) =>
    operator.call(sessionRoutes.refund, about(session, { amount, reason: 'Goodwill' }));
  const rewind = await rewindPoint(stack);
  await refund('25.00');
  await rewind();
  await refund('20.00');
  await stack.settle();
  expect(atProvider()).toMatchObject([{ refunded: 2500 }]);
  expect((await receipt(session)).refundedAmount).toBe('25.00');
  expect(await concerns(operator)).toMatchObject([{ kind: 'difference', amount: '25.00' }]);
});

test('a check-out that is made again charges once, and troubles nobody', async () => {
  const { caregiver, book, atProvider, receipt, concerns } = await parties(stack);
  const session = await book();
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await stack.travelTo(session.end);
  const rewind = await rewindPoint(stack);
  await checkOut(caregiver, session);
  await rewind();
  await checkOut(caregiver, session);
  await stack.settle();
  expect(atProvider()).toMatchObject([{ captured: 6000, refunded: 0 }]);
  expect((await receipt(session)).capturedAmount).toBe('60.00');
  expect(await concerns(operator)).toEqual([]);
});

describe('a session whose attendance was lost looks missed, and its capture waits for an operator', () => {
  async function forgotten() {
    const people = await parties(stack);
    const session = await people.book();
    const rewind = await rewindPoint(stack);
    await completeSession(stack, people.caregiver, session);
    await rewind();
    await stack.advance(DAY_MS);
    expect(people.atProvider()).toMatchObject([{ captured: 6000, refunded: 0 }]);
    const waiting = async () =>
      (await people.concerns(operator)).filter(({ kind }) => kind === 'unexpected_capture');
    const [concern] = await waiting();
    expect(concern.amount).toBe('60.00');
    return { ...people, concern, waiting };
  }

  test('who can refund it', async () => {
    const { concern, waiting, atProvider, earnings } = await forgotten();
    await operator.call(moneyOperatorRoutes.retry, about(concern));
    await stack.settle();
    expect(atProvider()).toMatchObject([{ refunded: 6000 }]);
    expect((await earnings()).pending).toBe('0.00');
    expect(await waiting()).toEqual([]);
  });

  test('or keep it, which pays the caregiver', async () => {
    const { caregiver, concern, waiting, atProvider, payouts } = await forgotten();
    await setUpPayouts(caregiver);
    await operator.call(moneyOperatorRoutes.keep, about(concern, { reason: 'She was there' }));
    await stack.advance(2 * DAY_MS);
    expect(atProvider()).toMatchObject([{ refunded: 0 }]);
    expect(payouts()).toEqual([[5400, 'success']]);
    expect(await waiting()).toEqual([]);
  });
});
