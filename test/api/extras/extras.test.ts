import * as cast from '@tendnest/dev/cast';
import {
  DAY_MS,
  disputeOperatorRoutes,
  earningsRoutes,
  extraRoutes,
  HOUR_MS,
  memberOperatorRoutes,
  MINUTE_MS,
  moneyOperatorRoutes,
  paymentRoutes,
  reviewRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, minutesAfter, noticesOf, providerBooks, sessionsOf } from '../../support/bookings';
import { parties } from '../../support/parties';
import { linesOf, moneyDesk } from '../../support/session-money';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const { approveExtra, askForExtra, declineExtra, readExtras, readSession, settleUp } = cast;
const stack = await stackForFile();
const operator = await cast.newOperator(stack);
const desk = moneyDesk(stack, operator);

const time = (minutes) => ({ kind: 'time', minutes });
const tip = (amount) => ({ kind: 'tip', amount });
const expense = (amount, more = {}) => ({ kind: 'expense', amount, note: 'Zoo tickets', ...more });
const refusal = (attempt) =>
  attempt.then(
    () => 'allowed',
    ({ code }) => code
  );
const statuses = async (member, session) =>
  (await readExtras(member, session)).items.map(({ status }) => status);
const stages = async (member, session) =>
  (await readExtras(member, session)).items.map(({ paymentStage }) => paymentStage);
const taken = async (client) =>
  (await providerBooks(stack, client)).flatMap(([status, cents]) =>
    status === 'succeeded' ? cents : []
  );

async function finished(card) {
  const story = await parties(stack, card);
  return { ...story, session: await story.finish() };
}

async function underWay() {
  const story = await parties(stack);
  const session = await story.book();
  await stack.travelTo(session.start);
  await cast.checkIn(story.caregiver, session);
  return { ...story, session };
}

test('40 minutes, an expense and a tip on 8 h at 22.00 are one payment, with a fee on the time alone', async () => {
  const { client, caregiver, book, receipt, earnings, payouts } = await parties(stack);
  await cast.setUpPayouts(caregiver);
  const session = await book(1, { rate: '22.00', durationMin: 480 });
  await cast.stayLate(stack, caregiver, session, 40);
  expect((await receipt(session)).account).toMatchObject({
    total: '176.00',
    fee: '17.60',
    caregiverAmount: '158.40',
  });
  expect(await readExtras(caregiver, session)).toMatchObject({
    phase: 'after',
    lateMinutes: 40,
    cardLabel: null,
  });

  await askForExtra(caregiver, session, time(40));
  await askForExtra(caregiver, session, expense('18,50'));
  expect(await taken(client)).toEqual([17600]);
  expect(await readExtras(client, session)).toMatchObject({ lateMinutes: 0, allowance: '157.50' });
  expect(await refusal(settleUp(client, session, { tip: '10', expectedCost: '24.67' }))).toBe(
    'cost_changed'
  );
  await stack.advance(HOUR_MS);
  const account = await settleUp(client, session, { tip: '10', expectedCost: '43.17' });

  expect(linesOf(account)).toEqual(['care 176.00', 'time 14.67', 'expense 18.50', 'tip 10.00']);
  expect(account).toMatchObject({
    stage: 'paid',
    total: '219.17',
    fee: '19.07',
    caregiverAmount: '200.10',
  });
  expect(await taken(client)).toEqual([17600, 4317]);
  expect((await client.call(paymentRoutes.history)).items).toMatchObject([{ account }]);
  expect((await caregiver.call(earningsRoutes.sessions)).items).toMatchObject([{ account }]);
  expect(await receipt(session)).toMatchObject({
    account,
    capturedAmount: '219.17',
    dependantNames: client.dependants.map(({ name }) => name),
  });
  expect(await sessionsOf(client, 'past')).toHaveLength(1);
  expect((await earnings()).nextPayout.amount).toBe('200.10');
  await stack.advance(2 * DAY_MS);
  expect(payouts().map(([cents]) => cents)).toEqual([15840, 1320 + 1850 + 1000]);
});

test('nothing is charged without the yes of the client, and a second yes changes nothing', async () => {
  const { client, caregiver, session } = await finished();
  const asked = await askForExtra(caregiver, session, expense('12'));
  expect(await refusal(approveExtra(caregiver, asked))).toBe('own_request');
  await expect(askForExtra(caregiver, session, tip('5'))).rejects.toMatchObject({ status: 400 });
  await expect(askForExtra(client, session, expense('5'))).rejects.toMatchObject({ status: 400 });
  await expect(askForExtra(caregiver, session, expense('5', { note: ' ' }))).rejects.toMatchObject({
    status: 400,
  });
  await Promise.all([approveExtra(client, asked), approveExtra(client, asked, '12.00')]);
  expect(await refusal(declineExtra(client, asked))).toBe('extra_approved');

  const declined = await declineExtra(client, await askForExtra(caregiver, session, time(10)));
  expect(await refusal(approveExtra(client, declined))).toBe('extra_declined');
  expect(await noticesOf(caregiver, 'extra_declined')).toHaveLength(1);

  const both = await askForExtra(caregiver, session, time(30));
  expect(await askForExtra(client, session, time(30))).toMatchObject({
    id: both.id,
    status: 'approved',
  });
  expect((await taken(client)).sort()).toEqual([1000, 1200, 6000]);
});

test('late minutes and a tip are not paid again by a sender who has not seen them paid', async () => {
  const { client, caregiver, book } = await parties(stack);
  const session = await book();
  await cast.stayLate(stack, caregiver, session, 30);
  await settleUp(client, session, { minutes: 30, tip: '5', seenAgreed: [] });

  await expect(askForExtra(caregiver, session, { ...time(25), seenAgreed: [] })).rejects.toThrow(
    '$10.00 (30 min more) has already been paid.'
  );
  await expect(settleUp(client, session, { tip: '5', seenAgreed: [] })).rejects.toThrow(
    '$5.00 (a tip) has already been paid.'
  );
  expect(await refusal(askForExtra(caregiver, session, time(30)))).toBe('agreed_since_seen');
  expect(await refusal(settleUp(client, session, { minutes: 30 }))).toBe('agreed_since_seen');
  expect(await taken(client)).toEqual([6000, 1500]);

  const seenAgreed = (await readExtras(client, session)).items.map(({ id }) => id);
  await settleUp(client, session, { minutes: 30, tip: '5', seenAgreed });
  expect(await taken(client)).toEqual([6000, 1500, 1500]);
});

test('minutes asked for before a late check-out and paid after it are not suggested again', async () => {
  const { client, caregiver, session } = await underWay();
  await approveExtra(caregiver, await askForExtra(client, session, time(15)));
  expect(await stages(client, session)).toEqual([null]);
  await askForExtra(caregiver, session, time(20));
  await stack.travelTo(minutesAfter(session.end, 35));
  await cast.checkOut(caregiver, session);
  await settleUp(client, session);
  expect(await readExtras(client, session)).toMatchObject({ lateMinutes: 0 });
});

test('tips and expenses share one cap, which a declined request gives back', async () => {
  const { client, caregiver, session } = await finished();
  const large = await askForExtra(caregiver, session, expense('90'));
  await expect(askForExtra(client, session, tip('10.01'))).rejects.toThrow(
    '$100.00, and $10.00 of that is left'
  );
  await expect(askForExtra(caregiver, session, expense('25'))).rejects.toThrow(
    'Ask for $10.00 here, and message the family'
  );
  await declineExtra(client, large);
  await askForExtra(client, session, tip('100'));
  expect(await refusal(askForExtra(caregiver, session, expense('0.01')))).toBe('over_allowance');
  expect(await askForExtra(caregiver, session, time(720))).toMatchObject({ amount: '240.00' });
  await expect(askForExtra(client, session, time(1))).rejects.toMatchObject({ status: 400 });
});

test('what is unanswered gets one reminder, then lapses, and both are told', async () => {
  const { client, caregiver, session } = await finished();
  const asked = await askForExtra(caregiver, session, time(20));
  await askForExtra(caregiver, session, expense('4'));
  await stack.advance(7 * DAY_MS - 1);
  expect(await noticesOf(client, 'extra_reminder')).toMatchObject([
    { body: expect.stringContaining('$10.67') },
  ]);
  expect(await statuses(client, session)).toEqual(['pending', 'pending']);
  await stack.advance(1);
  for (const member of [client, caregiver])
    expect(await noticesOf(member, 'extra_lapsed')).toHaveLength(1);
  expect(await refusal(approveExtra(client, asked))).toBe('extra_lapsed');
  expect(await refusal(askForExtra(client, session, tip('5')))).toBe('settling_closed');
  expect(await taken(client)).toEqual([6000]);
});

test("running late moves the deadlines at the caregiver's yes, unless she is booked elsewhere", async () => {
  const { client, caregiver, session } = await underWay();
  await cast.bookSession(await cast.newClient(stack), caregiver, {
    start: minutesAfter(session.end, 45),
  });
  expect(await refusal(askForExtra(client, session, tip('5')))).toBe('not_open_for_extras');
  const hour = await askForExtra(client, session, time(60));
  expect(await refusal(approveExtra(client, hour))).toBe('own_request');
  expect(await refusal(approveExtra(caregiver, hour))).toBe('already_booked');
  await approveExtra(caregiver, await askForExtra(client, session, time(30)));
  await askForExtra(client, session, time(15));
  await askForExtra(caregiver, session, expense('3'));

  await stack.travelTo(minutesAfter(session.end, 149));
  expect(await readSession(client, session)).toMatchObject({
    status: 'in_progress',
    end: minutesAfter(session.end, 30).toISOString(),
  });
  expect(await taken(client)).toEqual([]);
  await stack.travelTo(minutesAfter(session.end, 150));
  expect(await taken(client)).toEqual([6000, 1000]);
  expect(await statuses(client, session)).toEqual(['withdrawn', 'approved', 'lapsed', 'pending']);
  await stack.advance(7 * DAY_MS);
  expect((await statuses(client, session)).at(-1)).toBe('lapsed');
});

test('care with no check-in is charged once confirmed, can be reviewed, and leaves no mark', async () => {
  const { client, caregiver, book } = await parties(stack);
  const [session, forgotten] = [await book(), await book(6)];
  const care = { kind: 'care' };
  const noShows = async () =>
    (await client.call(reviewRoutes.reputation, about(caregiver))).record.noShows;
  expect(await refusal(askForExtra(caregiver, session, care))).toBe('not_open_for_extras');
  await stack.travelTo(forgotten.end);
  expect(await noShows()).toBe(2);
  const asked = await askForExtra(caregiver, session, care);
  expect(await refusal(askForExtra(caregiver, session, care))).toBe('already_asked');
  await stack.advance(6 * DAY_MS);
  await approveExtra(client, asked, '60.00');

  expect(await taken(client)).toEqual([6000]);
  const { account, ...detail } = await readSession(caregiver, session);
  expect(detail).toMatchObject({ status: 'completed', noShow: false, caregiverAmount: '54.00' });
  expect(linesOf(account)).toEqual(['care 60.00']);
  expect(await noShows()).toBe(1);
  expect(
    (await operator.call(memberOperatorRoutes.incidents, about(caregiver))).items
  ).toHaveLength(1);
  await cast.reviewSession(client, session);
  await stack.advance(DAY_MS);
  expect(await readExtras(client, session)).toMatchObject({ phase: 'after', rated: true });
  expect(await refusal(askForExtra(client, forgotten, care))).toBe('settling_closed');
});

test('an extra that the card refuses is a debt of its own amount', async () => {
  const { client, session, receipt } = await finished();
  stack.sandbox.turnCardsInto(client.id, 'declines');
  expect(await settleUp(client, session, { minutes: 30 })).toMatchObject({
    stage: 'owed',
    paid: '60.00',
  });
  expect(await receipt(session)).toMatchObject({
    owedAmount: '10.00',
    outcome: { status: 'failed' },
  });
  expect(await readSession(client, session)).toMatchObject({ paymentStatus: 'failed' });
  expect(await stages(client, session)).toEqual(['owed']);
  const { id: cardId } = await cast.addCard(client);
  const paid = await client.call(paymentRoutes.retry, about(session, { cardId }));
  expect(paid).toMatchObject({ status: 'captured', account: { paid: '70.00' } });
  expect(await stages(client, session)).toEqual(['paid']);
});

test('like extras that are paid out of order each show their own payment', async () => {
  const { client, caregiver, session } = await finished();
  const first = await askForExtra(caregiver, session, expense('12'));
  await approveExtra(client, await askForExtra(caregiver, session, expense('12')));
  await stack.advance(MINUTE_MS);
  stack.sandbox.turnCardsInto(client.id, 'declines');
  await approveExtra(client, first);
  await stack.advance(MINUTE_MS);
  expect(await stages(client, session)).toEqual(['owed', 'paid']);
});

test('the next payout counts a tip that falls due later on the same day', async () => {
  const { client, session, earnings } = await finished();
  await stack.advance(MINUTE_MS);
  await settleUp(client, session, { tip: '10' });
  await stack.advance(DAY_MS);
  await settleUp(client, session, { tip: '5' });
  expect(await earnings()).toMatchObject({ pending: '69.00', nextPayout: { amount: '64.00' } });
});

test('a debt that waits for the bank needs approval, and has not failed', async () => {
  const { client, caregiver, session, receipt } = await finished();
  stack.sandbox.turnCardsInto(client.id, 'challenges');
  expect(await settleUp(client, session, { minutes: 30 })).toMatchObject({
    stage: 'needs_approval',
  });
  expect(await stages(client, session)).toEqual(['needs_approval']);
  expect(await noticesOf(client, 'payment_failed')).toMatchObject([
    { title: 'Your bank needs your approval' },
  ]);
  const [delay] = await noticesOf(caregiver, 'earnings_delayed');
  expect(delay.body).toMatch(
    /^\$10\.00 \(extra time\) for the session .* approve it with their bank\.$/
  );
  const concern = async () =>
    (await operator.call(moneyOperatorRoutes.concerns)).items.find(
      ({ memberId }) => memberId === client.id
    );
  expect((await concern()).detail).toContain('waiting for their approval');
  expect((await readSession(caregiver, session)).account.stage).toBe('needs_approval');
  expect((await client.call(paymentRoutes.history)).items).toMatchObject([
    { owedAmount: '10.00', account: { stage: 'needs_approval', unpaidPart: '10.00' } },
  ]);
  await stack.advance(2 * DAY_MS);
  expect(await stages(client, session)).toEqual(['owed']);
  expect((await concern()).detail).toContain("couldn't be charged");
  expect(await noticesOf(client, 'payment_failed')).toMatchObject([{ read: true }]);
  expect(await noticesOf(client, 'approval_lapsed')).toMatchObject([{ read: false }]);
  expect(await noticesOf(caregiver, 'earnings_delayed')).toHaveLength(1);
  expect((await receipt(session)).timeline.at(-1).kind).toBe('approval_ended');
});

test.each(['approve', 'refuse'])(
  'a client who retries and then answers "%s" is told of no lapse or failure',
  async (answer) => {
    const { client, session } = await finished();
    stack.sandbox.turnCardsInto(client.id, 'declines');
    await settleUp(client, session, { tip: '5' });
    stack.sandbox.turnCardsInto(client.id, 'challenges');
    const { outcome } = await client.call(paymentRoutes.retry, about(session, {}));
    await cast.answerChallenge(outcome.challengeUrl, answer);
    await stack.advance(DAY_MS);
    expect(await stages(client, session)).toEqual([answer === 'approve' ? 'paid' : 'owed']);
    expect(await noticesOf(client, 'payment_failed')).toHaveLength(1);
    expect(await noticesOf(client, 'approval_lapsed')).toEqual([]);
  }
);

test('each payment reports its own result beside an earlier debt, and an approval leads', async () => {
  const { client, session, receipt } = await finished();
  const pay = async (card, amount) => {
    stack.sandbox.turnCardsInto(client.id, card);
    return client.call(extraRoutes.settleUp, about(session, { tip: amount }));
  };
  expect(await pay('declines', '5')).toMatchObject({ paymentStage: 'owed' });
  expect(await pay('works', '7')).toMatchObject({
    paymentStage: 'paid',
    account: { stage: 'owed' },
  });
  expect(await pay('challenges', '9')).toMatchObject({ paymentStage: 'needs_approval' });
  expect(await receipt(session)).toMatchObject({
    owedAmount: '14.00',
    triedAmount: '9.00',
    outcome: { status: 'challenge' },
  });
});

test('an unpaid tip is named when it is written off, and shown while a dispute pauses it', async () => {
  const [writtenOff, disputed] = [await finished(), await finished()];
  for (const { client, session } of [writtenOff, disputed]) {
    stack.sandbox.turnCardsInto(client.id, 'declines');
    await settleUp(client, session, { tip: '5' });
  }
  const { items } = await operator.call(moneyOperatorRoutes.concerns);
  const debt = items.find(({ memberId }) => memberId === writtenOff.client.id);
  await operator.call(moneyOperatorRoutes.writeOff, about(debt, { reason: 'Too small to chase' }));
  const [notice] = await noticesOf(writtenOff.caregiver, 'earnings_uncollected');
  expect(notice.body).toMatch(/collect \$5\.00 \(tip\) .* You now earn \$54\.00 for the session/);

  await cast.openDispute(disputed.client, disputed.session);
  expect((await disputed.receipt(disputed.session)).account).toMatchObject({
    stage: 'paused',
    unpaidPart: '5.00',
  });
});

test('a debt that a dispute lowers is announced as owed, with no claim of a new try', async () => {
  const { client, session } = await finished();
  await stack.advance(3 * DAY_MS);
  stack.sandbox.turnCardsInto(client.id, 'declines');
  await settleUp(client, session, { tip: '10' });
  await desk.decide(await cast.openDispute(client, session), 'split', '4.00');
  const [notice] = await noticesOf(client, 'payment_failed');
  expect(notice.body).toMatch(/^\$6\.00 \(tip\) for the session on .* is still to pay\./);
});

test('the receipt of a session under way ends when the agreed time does', async () => {
  const { client, caregiver, session, receipt } = await underWay();
  await approveExtra(caregiver, await askForExtra(client, session, time(45)));
  expect(new Date((await receipt(session)).end)).toEqual(new Date(minutesAfter(session.end, 45)));
});

test('a dispute and a refund reach every charge, or the one that is named', async () => {
  const { client, caregiver, session, earnings } = await finished();
  await settleUp(client, session, { tip: '10' });
  const dispute = await cast.openDispute(client, session);
  await settleUp(client, session, { minutes: 60 });
  expect(await taken(client)).toEqual([6000, 1000]);
  expect(await earnings()).toMatchObject({ frozen: '64.00', nextPayout: null });
  await desk.decide(dispute, 'split', '20.00');
  expect(await taken(client)).toEqual([4000, 1000, 2000]);
  await operator.call(
    sessionRoutes.refund,
    about(session, { amount: '4', position: 1, reason: 'Slip' })
  );
  expect(await readSession(caregiver, session)).toMatchObject({
    fee: '6.00',
    caregiverAmount: '60.00',
  });
  expect(await stages(caregiver, session)).toEqual(['partly_refunded', 'paid']);
  expect(await desk.refund(session)).toMatchObject({ status: 'refunded', refundedAmount: '90.00' });
});

test('a late tip does not reopen a dispute over pay that has fallen due', async () => {
  const { client, session } = await finished();
  await stack.advance(3 * DAY_MS);
  await settleUp(client, session, { tip: '1' });
  const dispute = await cast.openDispute(client, session);
  expect(await operator.call(disputeOperatorRoutes.read, about(dispute))).toMatchObject({
    atStake: '1.00',
  });
  await desk.decide(dispute, 'client');
  expect(await taken(client)).toEqual([6000, 0]);
});

test.each(['client', 'caregiver'])(
  "an expense is private, and goes with the %s's account",
  async (side) => {
    const story = await finished();
    const { client, caregiver, session } = story;
    const photo = await cast.upload(caregiver, 'expense_photo', cast.samplePhoto());
    await askForExtra(
      caregiver,
      session,
      expense('9', { note: 'Mittens for Isaura', photoId: photo.id })
    );
    const [{ photoUrl }] = (await readExtras(client, session)).items;
    const canSee = async (member) => (await member.fetch(photoUrl)).ok;
    expect(await Promise.all([client, operator, await cast.newClient(stack)].map(canSee))).toEqual([
      true,
      true,
      false,
    ]);
    expect(await tablesHolding(stack, ['Isaura'])).toEqual(['extras: Isaura']);
    await cast.deleteAccount(story[side]);
    expect(await tablesHolding(stack, ['Isaura'])).toEqual([]);
    expect(await canSee(operator)).toBe(false);
    expect(await statuses(operator, session)).toEqual(['withdrawn']);
  }
);
