import { join } from 'node:path';
import * as cast from '@tendnest/dev/cast';
import { commandTime } from '@tendnest/dev/clock';
import { Stack } from '@tendnest/dev/stack';
import {
  DAY_MS,
  HOUR_MS,
  memberOperatorRoutes,
  moneyOperatorRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { expect, onTestFinished, test } from 'vitest';
import { about, noticesOf } from '../support/bookings';
import { scratchDatabase, scratchFolder, tendnest } from '../support/command';
import { parties } from '../support/parties';
import { rewindPoint } from '../support/rewind';

const RECONCILE = ['payments', 'reconcile'];

/** A server that can lose its database, and come back from a backup at the same address. */
async function deployment() {
  const keepIn = await scratchFolder();
  const backup = join(keepIn, 'backup');
  const settings = { DATA_DIR: keepIn, DATABASE_URL: await scratchDatabase() };
  const emptyDatabase = await scratchDatabase();
  const stack = await Stack.start({ keepIn, settings });
  onTestFinished(() => stack.stop());
  const run = (args, reject = true) =>
    tendnest(
      args,
      {
        ...settings,
        PUBLIC_URL: stack.url,
        ...stack.sandbox.settings,
        ...commandTime(stack.clock),
      },
      { reject }
    );
  return {
    stack,
    run,
    operator: await cast.newOperator(stack),
    backUp: () => stack.settle().then(() => run(['backup', backup])),
    books: () =>
      JSON.stringify([stack.sandbox.books.payments.all(), stack.sandbox.books.payouts.all()]),
    async restore() {
      await stack.settle();
      await stack.stop();
      settings.DATABASE_URL = emptyDatabase;
      const { all } = await run(['restore', backup]);
      const ports = { server: Number(new URL(stack.url).port) };
      Object.assign(stack, await Stack.start({ keepIn, settings, ports, clock: stack.clock }));
      return all;
    },
  };
}

const refund = (operator, session, amount) =>
  operator.call(sessionRoutes.refund, about(session, { amount, reason: 'Goodwill' }));

test('back up, run on for 16 hours, restore and start: no money moves twice', async () => {
  const { stack, operator, run, backUp, restore, books } = await deployment();
  const [paid, worked, held, calledOff, calledOffLate, underWay, newlyBooked] = await Promise.all(
    Array.from({ length: 7 }, () => parties(stack))
  );
  await Promise.all([paid, worked].map(({ caregiver }) => cast.setUpPayouts(caregiver)));
  paid.session = await paid.finish();
  held.session = await held.book(104);
  await stack.advance(42 * HOUR_MS);
  worked.session = await worked.book(2);
  calledOff.session = await calledOff.book(40);
  calledOffLate.session = await calledOffLate.book(22);
  underWay.session = await underWay.book(15);

  await backUp();
  await cast.cancelSession(calledOff.client, calledOff.session);
  await cast.cancelSession(calledOffLate.client, calledOffLate.session);
  await cast.completeSession(stack, worked.caregiver, worked.session);
  await refund(operator, worked.session, '10.00');
  await newlyBooked.book(40);
  await stack.travelTo(underWay.session.start);
  await cast.checkIn(underWay.caregiver, underWay.session);
  await stack.advance(HOUR_MS);
  expect(paid.payouts()).toEqual([[5400, 'success']]);
  expect(held.statuses()).toEqual(['cancelled', 'requires_capture']);
  const booksAtRestore = books();

  expect(await restore()).toContain('No money moves until you run "tendnest payments reconcile"');
  await stack.settle();
  const { lostTime } = await operator.call(moneyOperatorRoutes.pause);
  expect(new Date(lostTime.end) - new Date(lostTime.start)).toBe(16 * HOUR_MS);
  const read = ({ client, session }) => cast.readSession(client, session);
  await cast.checkIn(underWay.caregiver, underWay.session);
  await stack.travelTo(underWay.session.end);
  await cast.checkOut(underWay.caregiver, underWay.session);
  await underWay.client.call(sessionRoutes.capture, about(underWay.session));
  const paused = { status: 503, code: 'payments_paused' };
  await expect(paid.book(30)).rejects.toMatchObject(paused);
  await expect(refund(operator, paid.session, '5.00')).rejects.toMatchObject(paused);

  stack.sandbox.down = true;
  expect(await run(RECONCILE, false)).toMatchObject({
    exitCode: 1,
    all: expect.stringContaining('Money is still paused'),
  });
  stack.sandbox.down = false;
  await stack.settle();
  expect((await read(worked)).status).toBe('scheduled');
  expect(books()).toBe(booksAtRestore);

  const { all } = await run(RECONCILE);
  expect(all).toMatch(/adopted +Payout \w+: \$54.00 paid/);
  expect(all).toMatch(/listed +Unknown payment hold_\w+: \$60.00/);
  expect(all).toContain('Adopted 6 changes, and listed 2');
  await stack.settle();
  expect(await operator.call(moneyOperatorRoutes.pause)).toEqual({ lostTime: null });
  expect(await read(worked)).toMatchObject({ status: 'completed', account: { total: '50.00' } });
  expect(await read(calledOff)).toMatchObject({ status: 'cancelled', account: { total: '0.00' } });
  expect((await read(held)).secured).toBe(true);
  expect(held.statuses()).toEqual(['cancelled', 'requires_capture']);
  expect(calledOff.statuses()).toEqual(['cancelled']);
  expect(underWay.atProvider()).toMatchObject([{ captured: 6000 }]);
  expect(
    (await operator.call(memberOperatorRoutes.incidents, about(underWay.caregiver))).items
  ).toEqual([]);

  const [partial] = await calledOffLate.concerns(operator);
  await operator.call(
    moneyOperatorRoutes.recordCapture,
    about(partial, { amount: '30.00', reason: 'As the processor shows it' })
  );
  expect(await read(calledOffLate)).toMatchObject({
    cancelReason: 'client',
    account: { paid: '30.00' },
  });
  const [unknown] = await newlyBooked.concerns(operator);
  expect(await operator.call(moneyOperatorRoutes.retry, about(unknown))).toMatchObject({
    result: 'done',
  });
  expect(newlyBooked.statuses()).toEqual(['cancelled']);
  expect(await noticesOf(newlyBooked.client, 'booking_lost')).toHaveLength(1);

  await stack.advance(3 * DAY_MS);
  expect(paid.payouts()).toEqual([[5400, 'success']]);
  expect(await paid.earnings()).toMatchObject({ paid: '54.00', pending: '0.00' });
  expect(worked.atProvider()).toMatchObject([{ captured: 6000, refunded: 1000 }]);
  expect(worked.payouts()).toEqual([[4500, 'success']]);
  expect((await operator.call(moneyOperatorRoutes.concerns)).items).toEqual([]);
});

test('an older backup: a change of bank, a chargeback, a failed refund and people it never knew', async () => {
  const { stack, operator, run, backUp, restore } = await deployment();
  const [moved, questioned, refunded, unpaid] = await Promise.all(
    Array.from({ length: 4 }, () => parties(stack))
  );
  await cast.setUpPayouts(moved.caregiver);
  for (const people of [questioned, refunded]) people.session = await people.finish();
  moved.session = await moved.book(50);
  await unpaid.book(51);
  await stack.advance(2 * HOUR_MS);

  await backUp();
  await cast.setUpPayouts(moved.caregiver, 'alsoWorks');
  await stack.sandbox.openChargeback(questioned.atProvider()[0].id);
  stack.sandbox.next('refund', 'decline');
  await expect(refund(operator, refunded.session, '20.00')).rejects.toMatchObject({ status: 409 });
  await operator.call(moneyOperatorRoutes.retry, about((await refunded.concerns(operator))[0]));
  const strangers = await parties(stack);
  await cast.setUpPayouts(strangers.caregiver);
  await strangers.finish();
  // Other business at the provider pushes the strangers' payment off its list's first two pages.
  for (let count = 0; count < 250; count += 1) {
    const payment = { payment_id: `other_${count}`, amount: 0, customer_id: strangers.client.id };
    stack.sandbox.payments.create({ ...payment, currency: 'USD' });
  }
  await cast.completeSession(stack, moved.caregiver, moved.session);
  stack.sandbox.next('void', 'dropRequest', 100);
  await stack.advance(HOUR_MS);

  await restore();
  await run(RECONCILE);
  expect((await run(RECONCILE)).all).toContain('nothing to reconcile');
  await stack.advance(3 * DAY_MS);
  expect(moved.payouts()).toEqual([]);
  expect(await noticesOf(moved.caregiver, 'payout_account_lost')).toHaveLength(1);
  await cast.setUpPayouts(moved.caregiver, 'alsoWorks');
  await stack.settle();
  expect(stack.sandbox.payoutsOf(moved.caregiver.id)).toMatchObject([
    { amount: 5400, recipient: { last4: '4321' } },
  ]);
  expect(await questioned.concerns(operator)).toMatchObject([{ kind: 'chargeback' }]);
  expect(refunded.atProvider()).toMatchObject([{ refunded: 2000 }]);
  expect((await refunded.receipt(refunded.session)).refundedAmount).toBe('20.00');
  expect(await refunded.concerns(operator)).toEqual([]);
  expect(await unpaid.concerns(operator)).toMatchObject([
    { detail: expect.stringContaining('whether the care took place') },
  ]);

  const listed = async (kind) =>
    (await operator.call(moneyOperatorRoutes.concerns, { query: { kind } })).items;
  const [[payment], [payout]] = [await listed('unknown_payment'), await listed('unknown_payout')];
  expect([payment, payout]).toMatchObject([
    { amount: '60.00', memberId: null },
    { amount: '54.00', memberId: null },
  ]);
  await operator.call(moneyOperatorRoutes.retry, about(payment));
  await operator.call(moneyOperatorRoutes.settle, about(payout, { reason: 'Written off' }));
  expect(strangers.atProvider()).toMatchObject([{ refunded: 6000 }]);
  expect([await listed('unknown_payment'), await listed('unknown_payout')]).toEqual([[], []]);
});

test('--since does the same for a database that its own tools rewound', async () => {
  const { stack, run } = await deployment();
  const { client, caregiver, book, atProvider } = await parties(stack);
  const session = await book();
  const [since, rewind] = [stack.clock.now().toISOString(), await rewindPoint(stack)];
  await cast.cancelSession(caregiver, session);
  await rewind();
  expect((await run([...RECONCILE, '--since', 'yesterday'], false)).all).toContain(
    'Give a past time'
  );
  await run([...RECONCILE, '--since', since]);
  await stack.settle();
  expect((await cast.readSession(client, session)).status).toBe('cancelled');
  expect(atProvider()).toMatchObject([{ status: 'cancelled' }]);
});

test('after a planned move, --nothing-lost lets money move and troubles no member', async () => {
  const { stack, run, backUp, restore } = await deployment();
  const { client, caregiver, book, atProvider } = await parties(stack);
  const session = await book();
  await backUp();
  await restore();
  expect((await run([...RECONCILE, '--nothing-lost'])).all).not.toContain('told');
  await cast.completeSession(stack, caregiver, session);
  expect(atProvider()).toMatchObject([{ captured: 6000 }]);
  for (const member of [client, caregiver])
    expect(await noticesOf(member, 'changes_lost')).toEqual([]);
});

test('lost extras are not charged again, and a lost change is listed', async () => {
  const { stack, operator, run, backUp, restore } = await deployment();
  const [late, repaid, raised] = await Promise.all(Array.from({ length: 3 }, () => parties(stack)));
  repaid.session = await repaid.finish();
  const zoo = { kind: 'expense', amount: '18.50', note: 'Zoo' };
  await cast.askForExtra(repaid.caregiver, repaid.session, zoo);
  raised.session = await raised.book(30);
  late.session = await late.book();
  await stack.travelTo(late.session.start);
  await cast.checkIn(late.caregiver, late.session);
  const time = await cast.askForExtra(late.client, late.session, { kind: 'time', minutes: 30 });
  await cast.approveExtra(late.caregiver, time);
  const raise = () =>
    cast.agreeChange(raised.caregiver, raised.client, raised.session, { rate: '30.00' });
  const kept = (people) => people.atProvider().map(({ captured, refunded }) => captured - refunded);

  await backUp();
  await cast.settleUp(repaid.client, repaid.session);
  await raise();
  await stack.advance(3.5 * HOUR_MS);
  await cast.checkOut(late.caregiver, late.session);
  await restore();
  await run(RECONCILE);
  await stack.settle();

  expect(kept(late)).toEqual([6000, 1000]);
  expect((await cast.readSession(late.client, late.session)).account.paid).toBe('70.00');
  expect(await late.concerns(operator)).toEqual([]);

  await expect(cast.settleUp(repaid.client, repaid.session)).rejects.toMatchObject({
    code: 'earlier_payment_lost',
  });
  const [lost] = await repaid.concerns(operator);
  expect(lost).toMatchObject({ kind: 'unknown_payment', amount: '18.50' });
  await operator.call(moneyOperatorRoutes.retry, about(lost));
  await cast.settleUp(repaid.client, repaid.session);
  await stack.settle();
  expect(kept(repaid)).toEqual([6000, 0, 1850]);

  expect(await raised.concerns(operator)).toMatchObject([
    { amount: '90.00', detail: expect.stringContaining('agree the change again') },
  ]);
  await raise();
  await cast.completeSession(stack, raised.caregiver, raised.session);
  expect(kept(raised)).toEqual([0, 9000]);
});

test('members are told to check for lost changes, and those that left any trace are listed', async () => {
  const { stack, operator, run, backUp, restore } = await deployment();
  const [traceless, cheaper, sooner, worked, idle] = await Promise.all(
    Array.from({ length: 5 }, () => parties(stack))
  );
  traceless.session = await traceless.book(200);
  await traceless.book(300);
  cheaper.session = await cheaper.book(160);
  sooner.session = await sooner.book(250);
  await stack.advance(109 * HOUR_MS);
  worked.session = await worked.book(30);
  const { caregiver, client, session } = traceless;
  const proposal = await cast.proposeChange(caregiver, session, { rate: '25.00' });
  const change = (people, terms) =>
    cast.agreeChange(people.caregiver, people.client, people.session, terms);

  await backUp();
  await cast.acceptProposal(client, proposal);
  await change(cheaper, { durationMin: 120 });
  await change(sooner, { start: sooner.inHours(20) });
  await change(worked, { start: worked.inHours(2) });
  const moved = await cast.readSession(worked.client, worked.session);
  await cast.completeSession(stack, worked.caregiver, moved);
  await restore();
  expect((await run(RECONCILE)).all).toMatch(/told +8 members/);
  await stack.settle();

  for (const member of [client, caregiver]) {
    expect(await noticesOf(member, 'changes_lost')).toMatchObject([
      { urgent: true, subject: { type: 'session', id: session.id } },
    ]);
  }
  expect(await noticesOf(idle.client, 'changes_lost')).toEqual([]);
  const saying = (words) => [{ kind: 'difference', detail: expect.stringContaining(words) }];
  expect(await cheaper.concerns(operator)).toMatchObject(saying('agree the change again'));
  expect(await sooner.concerns(operator)).toMatchObject(saying('agree the change again'));
  expect(await worked.concerns(operator)).toMatchObject(saying('brought it forward'));

  await stack.advance(2 * DAY_MS);
  expect(await noticesOf(caregiver, 'change_lapsed')).toMatchObject([
    { body: expect.stringContaining('may have lost') },
  ]);
  await cast.askForExtra(worked.client, worked.session, { kind: 'care' });
  await stack.settle();
  expect(worked.atProvider()).toMatchObject([{ captured: 6000, refunded: 0 }]);
  expect((await worked.earnings()).pending).toBe('54.00');
});
