import {
  askForExtra,
  cancelSession,
  checkIn,
  checkOut,
  newOperator,
  openDispute,
  readExtras,
  readSession,
  settleUp,
} from '@tendnest/dev/cast';
import {
  ACCOUNT_STAGES,
  bookingOperatorRoutes,
  centsToDecimal,
  DAY_MS,
  disputeOperatorRoutes,
  disputeRoutes,
  earningsRoutes,
  paymentRoutes,
} from '@tendnest/shared';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { about, minutesAfter } from '../../support/bookings';
import { parties } from '../../support/parties';
import { moneyDesk } from '../../support/session-money';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
const desk = moneyDesk(stack, operator);

const cents = (amount) => Math.round(Number(amount) * 100);
const sum = (amounts) => amounts.reduce((all, amount) => all + amount, 0);
const stagesSeen = new Set();

/** Gives the session's credit in the accounts named. */
async function ledgerOf(session) {
  const lines = await stack.database.rows(sql`
    SELECT account, line.amount FROM ledger_lines line JOIN charges ON charges.id = charge_id
    WHERE reference = ${session.id}`);
  return (...accounts) =>
    sum(lines.filter(({ account }) => accounts.includes(account)).map(({ amount }) => -amount));
}

/** What holds however many charges the session has. */
async function expectOneAccount({ client, caregiver, session, ...read }) {
  await stack.settle();
  const { account, ...detail } = await readSession(client, session);
  const listed = (upcoming) => caregiver.call(earningsRoutes.sessions, { query: { upcoming } });
  const earnings = [...(await listed(false)).items, ...(await listed(true)).items];
  const payments = [
    await read.receipt(session),
    ...(await client.call(paymentRoutes.history)).items,
  ];
  const [{ money }] = (
    await operator.call(bookingOperatorRoutes.read, about({ id: session.bookingId }))
  ).sessions;
  const { total, fee, caregiverAmount } = account;
  stagesSeen.add(account.stage);

  for (const view of [await readSession(caregiver, session), money, ...earnings]) {
    expect(view).toMatchObject({ account, fee, caregiverAmount });
  }
  expect(payments).toMatchObject([
    { account, total },
    { account, total },
  ]);
  expect(detail.dueAmount ?? total).toBe(total);
  if (detail.checkIn || cents(total) > 0) expect(earnings).toMatchObject([{ amount: total }]);
  expect(sum(account.lines.map(({ amount }) => cents(amount)))).toBe(cents(total));
  expect(cents(fee) + cents(caregiverAmount)).toBe(cents(total));

  const credit = await ledgerOf(session);
  const atProvider = sum(
    read.atProvider().map((each) => Math.max(0, each.captured - each.refunded - each.chargedBack))
  );
  expect(cents(account.paid)).toBe(atProvider);
  expect(credit('collected', 'losses') + cents(account.paid)).toBe(0);
  expect(credit('refunds_due')).toBe(cents(account.refundDue));
  const { upcoming, uncollected } = await read.earnings();
  expect(credit('pending', 'frozen', 'available') + cents(upcoming) + cents(uncollected)).toBe(
    cents(caregiverAmount)
  );
  return { account, detail, credit, earnings };
}

async function expectAgreement(story) {
  const { client, dispute, ...read } = story;
  const { account, detail, credit, earnings } = await expectOneAccount(story);
  const { total, fee, caregiverAmount } = account;
  if (dispute) {
    const file = await operator.call(disputeOperatorRoutes.read, about(dispute));
    expect(file).toMatchObject({ atStake: total, session: { money: { account } } });
  }
  expect(cents(fee)).toBe(Math.round(cents(total) / 10));
  const onceCaptured = (amount) => (cents(detail.capturedAmount) > 0 ? cents(amount) : 0);
  expect(credit('fees')).toBe(onceCaptured(fee));
  expect(credit('pending', 'frozen', 'available')).toBe(onceCaptured(caregiverAmount));
  expect(credit('uncollected')).toBe(account.stage === 'owed' ? cents(total) : 0);
  expect(cents((await client.call(paymentRoutes.debt)).total)).toBe(credit('uncollected'));

  const at = (stage) => (earnings[0]?.stage === stage ? caregiverAmount : '0.00');
  expect(await read.earnings()).toMatchObject({
    upcoming: at('upcoming'),
    uncollected: at('collecting'),
    pending: at('pending'),
    frozen: at('frozen'),
    available: at('released'),
  });
  return account;
}

const part = (amount, percent) => centsToDecimal(Math.ceil((cents(amount) * percent) / 100));
const capturedPayment = (story) => story.atProvider().find(({ captured }) => captured > 0);
const isRefundable = ({ stage }) => stage === 'paid' || stage === 'partly_refunded';
const wait =
  (minutes) =>
  ({ session }) =>
    stack.travelTo(minutesAfter(session.start, minutes));
const arrive = ({ caregiver, session }) => checkIn(caregiver, session);
const leave = ({ caregiver, session }) => checkOut(caregiver, session);
const cancel = ({ client, session }) => cancelSession(client, session);

const CARE = {
  'on time': [wait(0), arrive, leave],
  late: [wait(41), arrive, leave],
  'still going on': [wait(0), arrive],
  'cancelled late': [cancel],
  'no-show': [wait(31), cancel],
};

/** Each does what the account allows at that point, or nothing. */
const TURNS = {
  async refund(story, account, percent) {
    if (isRefundable(account)) await desk.refund(story.session, part(account.total, percent));
    if (account.stage === 'refund_failed') await desk.resendRefund(story.client);
    if (account.stage === 'owed') await desk.writeOff(story.client);
  },
  async refusedRefund(story, account, percent) {
    if (!isRefundable(account)) return;
    sandbox.next('refund', 'decline');
    await expect(desk.refund(story.session, part(account.total, percent))).rejects.toThrow(
      'refused'
    );
  },
  async dispute(story, _, percent) {
    if (!story.dispute) {
      const { canOpen } = await story.client.call(disputeRoutes.read, about(story.session));
      if (canOpen) story.dispute = await openDispute(story.client, story.session);
    } else if (!story.isDecided) {
      const { atStake } = await operator.call(disputeOperatorRoutes.read, about(story.dispute));
      const returned = part(atStake, percent);
      await desk.decide(story.dispute, returned === atStake ? 'client' : 'split', returned);
      story.isDecided = true;
    }
  },
  async chargeback(story, _, percent) {
    const payment = capturedPayment(story);
    if (!payment || story.chargeback === 'closed') return;
    if (story.chargeback) await sandbox.closeChargeback(payment.id, percent > 33 ? 'lost' : 'won');
    else await sandbox.openChargeback(payment.id);
    story.chargeback = story.chargeback ? 'closed' : 'open';
  },
  async settleOrWait({ client, session }, { stage }) {
    if (stage !== 'owed') return stack.advance(3 * DAY_MS);
    sandbox.turnCardsInto(client.id, 'works');
    await client.call(paymentRoutes.retry, about(session, {}));
  },
};

const plot = fc.record({
  card: fc.constantFrom('works', 'works', 'captureFails'),
  rate: fc.integer({ min: 1500, max: 4999 }).map(centsToDecimal),
  durationMin: fc.constantFrom(75, 90, 195),
  care: fc.constantFrom(...Object.keys(CARE)),
  turns: fc.array(fc.tuple(fc.constantFrom(...Object.keys(TURNS)), fc.constantFrom(33, 50, 100)), {
    minLength: 6,
    maxLength: 6,
  }),
});

const ending = (card, care, ...names) => [
  { card, care, rate: '21.45', durationMin: 90, turns: names.map((name) => [name, 100]) },
];
/** The rarer endings, which a few random plots could leave out. */
const examples = [
  ending('captureFails', 'late', 'refund'),
  ending('works', 'on time', 'refusedRefund', 'refund'),
  ending('works', 'cancelled late', 'chargeback', 'chargeback'),
  ending('works', 'no-show'),
];

async function live({ card, care, turns, ...terms }) {
  const story = await parties(stack, card);
  story.session = await story.book(1, terms);
  let account = await expectAgreement(story);
  const later = turns.map(
    ([name, percent]) =>
      () =>
        TURNS[name](story, account, percent)
  );
  for (const step of [...CARE[care], ...later]) {
    await step(story);
    account = await expectAgreement(story);
  }
}

test("whatever happens to a session, every screen's figures agree with the ledger", async () => {
  await fc.assert(fc.asyncProperty(plot, live), {
    seed: 12,
    numRuns: 14,
    examples,
    unbiased: true,
    endOnFailure: true,
  });
  // These last only until the provider answers, or follow its faults and the holds of later sessions.
  expect(ACCOUNT_STAGES.filter((stage) => !stagesSeen.has(stage))).toEqual([
    'declined',
    'needs_approval',
    'overcharged',
    'refunding',
    'collecting',
    'not_held',
  ]);
}, 180_000);

async function addExtras({ client, caregiver, session }, _, percent) {
  if ((await readExtras(client, session)).phase !== 'after') return;
  await askForExtra(caregiver, session, { kind: 'expense', amount: '7.77', note: 'Bus' });
  await settleUp(client, session, { minutes: percent, tip: part('9.99', percent) });
}

test('and so they do with extras, whenever those are paid', async () => {
  const liveWithExtras = async ({ card, turns, rate, durationMin }) => {
    const story = await parties(stack, card);
    story.session = await story.finish({ rate, durationMin });
    const steps = turns.map(([name, percent]) => [TURNS[name], percent]);
    let account;
    for (const [step, percent] of [[addExtras, 33], ...steps.toSpliced(2, 0, [addExtras, 50])]) {
      await step(story, account, percent);
      ({ account } = await expectOneAccount(story));
    }
  };
  await fc.assert(fc.asyncProperty(plot, liveWithExtras), {
    seed: 17,
    numRuns: 5,
    unbiased: true,
    endOnFailure: true,
  });
}, 90_000);
