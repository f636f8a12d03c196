import {
  setUpPayouts,
  addCard,
  agreeChange,
  completeSession,
  newOperator,
  readSession,
  signInMember,
  signInOperator,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  DAY_MS,
  earningsRoutes,
  operatorRoutes,
  overviewRoutes,
  paymentRoutes,
  reportRoutes,
  reviewRoutes,
  searchRoutes,
  shifted,
  verificationRoutes,
  statementRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { bookingOf, noticesOf, sessionsOf } from '../../support/bookings';
import { formatOneStackForFile } from '../../support/format-1';
import { typedReasons } from '../../support/format-1-reasons';
import { tablesHolding } from '../../support/traces';

const stack = await formatOneStackForFile({ moreRows: typedReasons });
const signIn = (name) => signInMember(stack, `${name}@example.com`);

test('search shows the cards that release 1.0.0 stored', async () => {
  const dana = await signIn('dana');
  const { items } = await dana.call(searchRoutes.caregivers, { query: { nonSmoker: 'true' } });
  expect(items).toMatchObject([
    { displayName: 'Maya Okafor', hourlyRate: '20.00', ratingCount: 2, verifiedExperience: true },
    { displayName: 'Inés Núñez', pendingVerification: true, hasVideo: false },
  ]);
  expect(items[0]).toMatchObject({ distanceM: 0, reasons: ['Non-smoker'] });
});

test("Today counts release 1.0.0's weeks, and knows which of its jobs had an applicant", async () => {
  const olive = await signInOperator(stack, 'olive@example.com');
  await olive.call(overviewRoutes.weeks);
  await stack.settle();
  // Five whole sessions at 6.00 and a late cancellation at 3.00, less 1.00 for the refund.
  expect((await olive.call(overviewRoutes.weeks)).weeks[0]).toMatchObject({
    firstDay: '2027-03-01',
    bookings: 8,
    fees: '32.00',
    jobsPosted: 9,
    jobsFilled: 8,
    families: 3,
    returningFamilies: 2,
  });
  expect(await olive.call(overviewRoutes.counts)).toMatchObject({ unsecured: 0, jobs: 0 });
});

test("release 1.0.0's applications are at their job's rate, and its weekly job keeps its length", async () => {
  const { items } = await (await signIn('maya')).call(applicationRoutes.mine);
  expect(new Set(items.map(({ rate }) => rate))).toEqual(new Set(['20.00']));
  expect(items.flatMap(({ job }) => job.recurrence ?? [])).toMatchObject([
    { weekdays: [1, 3, 5], visits: null, fixedEnd: false },
  ]);
});

test("release 1.0.0's weekly booking keeps its times beyond the twelve weeks", async () => {
  const [dana, maya] = [await signIn('dana'), await signIn('maya')];
  const last = new Date((await sessionsOf(maya)).at(-1).start);
  const findsMaya = async (days) => {
    const query = { start: shifted(last, days * DAY_MS).toISOString(), durationMin: 60 };
    const { items } = await dana.call(searchRoutes.caregivers, { query });
    return items.some(({ id }) => id === maya.id);
  };
  expect([await findsMaya(6), await findsMaya(7)]).toEqual([true, false]);
});

test('a booking that release 1.0.0 put on the only card follows the default', async () => {
  const dana = await signIn('dana');
  const [{ bookingId }] = await sessionsOf(dana);
  const { id } = await addCard(dana, 'alsoWorks');
  expect((await bookingOf(dana, { bookingId })).card).toMatchObject({ id, followsDefault: true });
});

test("release 1.0.0's charges have their fee rate, price and reasons", async () => {
  const { items } = await (await signIn('dana')).call(paymentRoutes.history);
  const care = { kind: 'care', amount: '60.00', minutes: 180, hourlyRate: '20.00' };
  expect(items.slice(-3).map(({ account }) => account)).toMatchObject([
    { stage: 'paused', lines: [care], feePercent: 10 },
    { stage: 'paid', lines: [care, { kind: 'cancelled_late', amount: '-30.00' }], fee: '3.00' },
    { stage: 'partly_refunded', lines: [care, { kind: 'refund', amount: '-10.00' }], fee: '5.00' },
  ]);
});

test('balances and debts are as release 1.0.0 left them', async () => {
  const [maya, theo] = [await signIn('maya'), await signIn('theo')];
  expect(await maya.call(earningsRoutes.summary)).toMatchObject({
    paid: '126.00',
    pending: '54.00',
  });
  expect(await theo.call(paymentRoutes.debt)).toMatchObject({ total: '60.00' });
  const { paid, pending, frozen } = await maya.call(earningsRoutes.summary);
  expect(await maya.call(statementRoutes.totals)).toMatchObject({
    caregiverAmount: (Number(paid) + Number(pending) + Number(frozen)).toFixed(2),
  });
});

test('a payee of release 1.0.0 keeps her payouts, and is asked for her name and address', async () => {
  await stack.settle();
  const [maya, ines] = [await signIn('maya'), await signIn('ines')];
  const { items } = await maya.call(earningsRoutes.payouts);
  expect(items.map(({ status }) => status)).toEqual(['paid', 'paid', 'paid']);
  expect(await maya.call(earningsRoutes.summary)).toMatchObject({
    payoutStatus: 'pending',
    payoutNeedsDetails: true,
    payoutProblem: expect.stringContaining('legal name'),
  });
  expect(await noticesOf(maya, 'payout_details_needed')).toHaveLength(1);
  expect(await noticesOf(ines, 'payout_details_needed')).toEqual([]);
  await setUpPayouts(maya);
  expect(await maya.call(earningsRoutes.summary)).toMatchObject({
    payoutStatus: 'active',
    payoutProblem: null,
  });
});

test('a review with a reply, by a family that left under 1.0.0, is hidden and not erased', async () => {
  const maya = await signIn('maya');
  const { items } = await (await signIn('dana')).call(reviewRoutes.list, { params: maya });
  const [left, stayed] = [true, false].map((hasLeft) =>
    items.find(({ signature }) => (signature === 'Former member') === hasLeft)
  );
  expect(left).toMatchObject({ text: '', reply: null, wordsWithdrawn: true });
  expect(stayed).toMatchObject({ reply: expect.any(String), wordsWithdrawn: false });
  const stored = await stack.database.manager.query(
    'SELECT text, reply FROM reviews WHERE id = $1',
    [left.id]
  );
  expect(stored).toEqual([{ text: expect.stringMatching(/./), reply: expect.stringMatching(/./) }]);
});

test('reasons typed about a family that left under 1.0.0 are erased, and the others stay', async () => {
  const olive = await signInOperator(stack, 'olive@example.com');
  const erased = "The reason was erased with a member's account.";
  expect(await tablesHolding(stack, ['Quennell'])).toEqual([]);
  const log = await olive.call(operatorRoutes.auditLog);
  expect(log.items.map(({ summary }) => summary)).toEqual(
    expect.arrayContaining([`Refunded $5.00. ${erased}`, 'Refunded $10.00: Goodwill'])
  );
  const withoutReason = log.items.filter(({ summary }) => summary.endsWith(erased));
  expect(withoutReason.map(({ action }) => action)).toEqual(['session.refund']);
  const closed = await olive.call(reportRoutes.queue, { query: { view: 'closed' } });
  const reports = closed.items.map((params) => olive.call(reportRoutes.read, { params }));
  expect((await Promise.all(reports)).map(({ decision }) => decision).sort()).toEqual([
    'Shares private details. Mrs Stayer rang: it gives her away.',
    `Shares private details. ${erased}`,
  ]);
  expect((await tablesHolding(stack, ['Stayer'])).sort()).toEqual(
    ['audit_entries', 'disputes', 'incidents', 'notifications', 'reports'].map(
      (table) => `${table}: Stayer`
    )
  );
});

test('an operator made by release 1.0.0 signs in with the password alone', async () => {
  const olive = await signInOperator(stack, 'olive@example.com');
  expect(await olive.call(operatorRoutes.me)).toMatchObject({ hasSecondFactor: false });
});

test('a week on, each session has been held and charged once, and Maya has been paid', async () => {
  const [dana, maya] = [await signIn('dana'), await signIn('maya')];
  const sum = (amounts) => amounts.reduce((all, amount) => all + amount, 0);
  const taken = () => sum(stack.sandbox.paymentsOf(dana.id).map(({ captured }) => captured));
  const sent = () => sum(stack.sandbox.payoutsOf(maya.id).map(({ amount }) => amount));
  const before = { taken: taken(), sent: sent() };
  const weekEnd = shifted(stack.clock.now(), 7 * DAY_MS);
  const week = (await sessionsOf(maya)).filter(({ end }) => new Date(end) < weekEnd);
  expect(week).toHaveLength(3);

  for (const session of week) await completeSession(stack, maya, await readSession(dana, session));
  await stack.advance(2 * DAY_MS);
  const price = sum(week.map(({ amount }) => amount * 100));
  expect(taken() - before.taken).toBe(price);
  expect(sent() - before.sent).toBe(5400 + price * 0.9);
  expect(await maya.call(earningsRoutes.summary)).toMatchObject({
    paid: (sent() / 100).toFixed(2),
    pending: '0.00',
  });
});

test("release 1.0.0's badges stand, and wait for an operator to give them tags", async () => {
  const [maya, operator] = [await signIn('maya'), await newOperator(stack)];
  const proven = () =>
    stack.database.manager.query(
      'SELECT verified_care_types, verified_tag_months FROM caregivers WHERE id = $1',
      [maya.id]
    );
  const { items } = await operator.call(verificationRoutes.badges);
  const role = items.find(
    ({ kind, caregiver }) => kind === 'experience' && caregiver.id === maya.id
  );
  expect(role).toMatchObject({ status: 'verified', tags: [] });
  expect(await proven()).toEqual([{ verified_care_types: ['nanny'], verified_tag_months: {} }]);
  await operator.call(verificationRoutes.amend, {
    params: role,
    body: { version: role.version, tags: ['twins'] },
  });
  expect(await proven()).toMatchObject([{ verified_tag_months: { twins: 36 } }]);
});

test('each session that release 1.0.0 scheduled has its reminders coming', async () => {
  const ahead = await stack.database.manager.query(
    `SELECT r.due_at < s.starts_at AS coming FROM sessions s LEFT JOIN session_reminders r USING (id)
    WHERE s.status = 'scheduled' AND s.starts_at > $1::timestamptz + interval '2 days'`,
    [stack.clock.now()]
  );
  expect(new Set(ahead.map(({ coming }) => coming))).toEqual(new Set([true]));
});

test("release 1.0.0's sessions have their booking's rate, and take proposals", async () => {
  const [dana, maya] = [await signIn('dana'), await signIn('maya')];
  const [next] = await sessionsOf(maya);
  expect((await readSession(dana, next)).rate).toBe((await bookingOf(dana, next)).rate);
  await agreeChange(maya, dana, next, { scope: 'rest', rate: '40.00', durationMin: 180 });
  const raised = (await sessionsOf(maya)).filter(({ bookingId }) => bookingId === next.bookingId);
  expect([...new Set(raised.map(({ amount }) => amount))]).toEqual(['120.00']);
});
