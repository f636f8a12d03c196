import {
  cancelSession,
  checkIn,
  checkOut,
  confirmEmail,
  newOperator,
  openDispute,
  proposeChange,
  readSession,
  setUpPayouts,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  DAY_MS,
  disputeOperatorRoutes,
  disputeRoutes,
  earningsRoutes,
  paymentRoutes,
  proposalRoutes,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { afterEach, expect, test } from 'vitest';
import { about, minutesAfter, noticesOf } from '../../support/bookings';
import { kindsOf, parties } from '../../support/parties';
import { linesOf, moneyDesk } from '../../support/session-money';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
const desk = moneyDesk(stack, operator);
afterEach(() => sandbox.calm());

const earned = async (caregiver) => (await caregiver.call(earningsRoutes.sessions)).items;
const lastMail = (client, { number }) =>
  stack.inbox.messagesTo(client.email).findLast(({ text }) => text.includes(number)).text;

test('a refund that the provider refuses is an error, and cannot be asked for twice', async () => {
  const { client, finish, atProvider, receipt } = await parties(stack);
  const session = await finish();
  sandbox.next('refund', 'decline');
  await expect(desk.refund(session, '25.00')).rejects.toThrow(/refused.*still owed \$25\.00/);
  await expect(desk.refund(session, '25.00')).rejects.toMatchObject({ code: 'refund_outstanding' });
  expect((await receipt(session)).account).toMatchObject({
    stage: 'refund_failed',
    total: '35.00',
    paid: '60.00',
    refundDue: '25.00',
  });
  await desk.resendRefund(client);
  expect(atProvider()).toMatchObject([{ refunded: 2500 }]);
  expect((await receipt(session)).account).toMatchObject({
    stage: 'partly_refunded',
    paid: '35.00',
  });
});

test('a session lost in full promises no earnings while its refund is refused', async () => {
  const { client, caregiver, finish, earnings } = await parties(stack);
  const dispute = await openDispute(client, await finish());
  sandbox.next('refund', 'decline');
  await desk.decide(dispute, 'client');
  expect(await earnings()).toMatchObject({ pending: '0.00', frozen: '0.00' });
  expect(await earned(caregiver)).toMatchObject([{ stage: 'refunded', caregiverAmount: '0.00' }]);
  expect(await noticesOf(client, 'refund_delayed')).toMatchObject([
    { body: expect.stringContaining("couldn't return $60.00") },
  ]);
  expect(await noticesOf(caregiver, 'refund_delayed')).toMatchObject([
    { body: expect.stringContaining('You now earn $0.00') },
  ]);
  expect(await noticesOf(client, 'payment_refunded')).toEqual([]);
});

test('a lost chargeback on 20.00 leaves 0.00 everywhere, and nothing to dispute', async () => {
  const { client, caregiver, finish, atProvider, receipt } = await parties(stack);
  const session = await finish({ durationMin: 60 });
  await sandbox.closeChargeback(atProvider()[0].id, 'lost');
  await stack.settle();
  const seen = await readSession(caregiver, session);
  expect(seen).toMatchObject({ dueAmount: '0.00', fee: '0.00', caregiverAmount: '0.00' });
  expect(linesOf(seen.account)).toEqual(['care 20.00', 'chargeback -20.00']);
  expect(await receipt(session)).toMatchObject({
    total: '0.00',
    account: { stage: 'charged_back' },
  });
  expect(await earned(caregiver)).toMatchObject([{ caregiverAmount: '0.00' }]);
  expect((await client.call(disputeRoutes.read, about(session))).canOpen).toBe(false);
  expect(await noticesOf(caregiver, 'earnings_refunded')).toMatchObject([
    { body: expect.stringContaining('bank took back $20.00') },
  ]);
});

test('a written-off debt stays in Earnings, with its reason', async () => {
  const { client, caregiver, finish, earnings, receipt } = await parties(stack, 'captureFails');
  const session = await finish();
  await desk.writeOff(client);
  const [earning] = await earned(caregiver);
  expect(earning).toMatchObject({
    stage: 'unpaid',
    caregiverAmount: '0.00',
    account: { stage: 'written_off' },
  });
  expect(linesOf(earning.account)).toEqual(['care 60.00', 'written_off -60.00']);
  expect((await earnings()).uncollected).toBe('0.00');
  expect(kindsOf(await receipt(session)).at(-1)).toBe('written_off');
});

test('a dispute pauses a debt, and what is left of it is due after the decision', async () => {
  const { client, caregiver, finish, earnings, receipt, concerns, statuses } = await parties(
    stack,
    'captureFails'
  );
  const session = await finish();
  const dispute = await openDispute(client, session);
  expect(await receipt(session)).toMatchObject({
    owedAmount: '0.00',
    outcome: { status: 'none' },
    account: { stage: 'paused' },
  });
  expect((await client.call(paymentRoutes.debt)).total).toBe('0.00');
  expect(await concerns(operator)).toEqual([]);
  expect(await earnings()).toMatchObject({ uncollected: '54.00', frozen: '0.00' });
  expect(await earned(caregiver)).toMatchObject([{ stage: 'collecting' }]);
  await client.call(paymentRoutes.retry, about(session, {}));
  expect(statuses()).toEqual(['failed', 'failed']);

  await desk.decide(dispute, 'split', '20.00');
  expect((await client.call(paymentRoutes.debt)).total).toBe('40.00');
  expect(await concerns(operator)).toMatchObject([{ kind: 'debt', amount: '40.00' }]);
});

test("a late cancellation's receipt says why it is half, and only that is at stake", async () => {
  const { client, book, receipt } = await parties(stack);
  await confirmEmail(stack, client);
  const session = await cancelSession(client, await book(5, { durationMin: 240 }));
  await stack.settle();
  expect(lastMail(client, await receipt(session))).toContain(
    'Care, 4 h at $20.00/h: $80.00\nCancelled late, so half is charged: -$40.00\nTotal paid: $40.00'
  );
  const { id } = await openDispute(client, session);
  const { items } = await operator.call(disputeOperatorRoutes.queue);
  expect(items.find((dispute) => dispute.id === id).amount).toBe('40.00');
});

test('a late arrival, a split and then a refund are a line each', async () => {
  const { client, caregiver, book, receipt } = await parties(stack);
  await confirmEmail(stack, client);
  const session = await book();
  await stack.travelTo(minutesAfter(session.start, 45));
  expect(linesOf((await receipt(session)).account)).toEqual(['care 60.00', 'missed -60.00']);
  await checkIn(caregiver, session);
  await checkOut(caregiver, session);
  await stack.settle();
  await desk.decide(await openDispute(client, session), 'split', '5.00');
  await desk.refund(session, '10.00');
  expect(lastMail(client, await receipt(session))).toContain(
    [
      'Care, 3 h at $20.00/h: $60.00',
      'Late arrival, 45 min: -$15.00',
      'Taken off after a dispute: -$5.00',
      'Refund: -$10.00',
      'Total paid: $30.00',
    ].join('\n')
  );
});

test('a payout that a refund cut names the session, on whichever page it is', async () => {
  const { caregiver, finish } = await parties(stack);
  const first = await finish();
  await stack.advance(2 * DAY_MS);
  expect(await earned(caregiver)).toMatchObject([{ stage: 'released', paidOut: false }]);
  await setUpPayouts(caregiver);
  await stack.settle();
  expect(await earned(caregiver)).toMatchObject([{ stage: 'released', paidOut: true }]);
  await desk.refund(first, '25.00');
  for (const days of [2, 2]) {
    await finish();
    await stack.advance(days * DAY_MS);
  }
  const { items } = await caregiver.call(earningsRoutes.payouts);
  expect(items.map((payout) => [payout.amount, ...linesOf(payout)])).toEqual([
    ['54.00', 'earnings 54.00'],
    ['31.50', 'earnings 54.00', 'refund -22.50'],
    ['54.00', 'earnings 54.00'],
  ]);
  expect(items[1].lines[1].session.id).toBe(first.id);
  const page = await caregiver.call(earningsRoutes.payouts, { query: { limit: 2 } });
  expect(page.items).toEqual(items.slice(0, 2));
});

test('a charge made at another fee keeps it through capture, refund and payout', async () => {
  const { caregiver, book, earnings } = await parties(stack);
  const session = await book();
  await stack.database.rows(
    sql`UPDATE charges SET fee_percent = 15 WHERE reference = ${session.id}`
  );
  expect((await earnings()).upcoming).toBe('51.00');
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await checkOut(caregiver, session);
  await stack.settle();
  await desk.refund(session, '20.00');
  await stack.advance(3 * DAY_MS);
  expect((await readSession(caregiver, session)).account).toMatchObject({
    feePercent: 15,
    fee: '6.00',
  });
  expect(await earnings()).toMatchObject({ pending: '0.00', available: '34.00' });
});

test("a booked job's quote, and a proposal's, go by the fee that the charge was made at", async () => {
  const { caregiver, book } = await parties(stack);
  const session = await book(30);
  await stack.database.rows(
    sql`UPDATE charges SET fee_percent = 15 WHERE reference = ${session.id}`
  );
  const { jobId } = await readSession(caregiver, session);
  const { quote } = await caregiver.call(applicationRoutes.offer, about({ id: jobId }));
  expect(quote).toMatchObject({
    sessions: [{ feePercent: 15, fee: '9.00', caregiverAmount: '51.00' }],
    caregiverTotal: '51.00',
  });
  const proposal = await proposeChange(caregiver, session, { durationMin: 240 });
  expect((await caregiver.call(proposalRoutes.read, about(proposal))).effect).toMatchObject({
    before: { caregiverAmount: '51.00' },
    after: { caregiverAmount: '68.00' },
    caregiverDifference: '17.00',
  });
});
