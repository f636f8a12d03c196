import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@tendnest/shared';
import { expect, onTestFinished, test } from 'vitest';
import { audit } from '.';
import { StoryRecord } from '../record';
import { readEvidence, saveEvidence } from './saved-evidence';

const hour = (count) => count * HOUR_MS;
const logged = (time, msg, stack, work = 'sync hold') =>
  `${JSON.stringify({ level: 50, time: new Date(time), msg, work, stack })}\n`;

/** Three hours at 20.00, of which 10.00 is refunded and the caregiver's share paid out. */
function soundBooks() {
  const session = {
    id: 'one',
    bookingId: 'booking',
    clientId: 'dana',
    caregiverId: 'maya',
    bookedAt: 0,
    confirmed: true,
    start: hour(30),
    end: hour(33),
    rate: 2000,
    checkIn: { at: hour(30), accepted: true },
    refunds: [{ at: hour(40), amount: 1000 }],
    extras: [],
  };
  const row = {
    status: 'completed',
    cancelReason: null,
    caregiverId: 'maya',
    startsAt: new Date(session.start),
    endsAt: new Date(session.end),
    disputeId: null,
    disputeOutcome: null,
  };
  const payment = {
    id: 'hold',
    reference: 'one',
    status: 'succeeded',
    createdAt: 0,
    lapsesAt: hour(114),
    captured: 6000,
    refunded: 1000,
    chargedBack: 0,
  };
  const payout = {
    id: 'payout',
    amount: 4500,
    arrived: true,
    createdAt: hour(81),
    recipient: { last4: '6789' },
  };
  const charge = { collected: 5000, fee: 500, wasOwed: false };
  const payee = { paidOut: 4500, balance: 0 };
  const [payments, payouts, record] = [[payment], [payout], new StoryRecord()];
  record.sessions.set('one', session);
  const evidence = {
    record,
    provider: { payments, payoutsByPayee: new Map([['maya', payouts]]) },
    stored: {
      sessions: new Map([['one', row]]),
      charges: new Map([['one', charge]]),
      payees: new Map([['maya', payee]]),
      clashes: [],
    },
    mailByClient: new Map([['dana', 'Receipt ONE']]),
    log: '',
    outages: [{ of: 'database', from: 1000, until: 2000 }],
    sessionsWanted: 1,
    tallies: {},
  };
  return { evidence, record, session, row, payment, payments, payout, payouts, charge, payee };
}

/** The ledger and the provider agree on every figure, so only the story can show them wrong. */
function settleAt({ evidence, session, payment, payout, charge, payee }, captured) {
  const [fee, share] = [captured / 10, captured * 0.9];
  session.refunds = [];
  Object.assign(payment, { captured, refunded: 0, status: captured ? 'succeeded' : 'cancelled' });
  Object.assign(charge, { collected: captured, fee });
  payout.amount = payee.paidOut = share;
  evidence.sessionsWanted = 0;
}

function uncared(books, status, cancelReason, captured = 0) {
  settleAt(books, captured);
  delete books.session.checkIn;
  Object.assign(books.row, { status, cancelReason });
}

const end = ({ record }, by, at) => record.endings.push({ by, at: hour(at), of: { id: 'one' } });

function payInTwo({ record, payout, payouts }, last4) {
  payouts.push({ ...payout, amount: 500 });
  payout.amount -= 500;
  record.payoutRules.push({ payeeId: 'maya', from: hour(50), until: Infinity, last4 });
}

const SOUND = {
  'books that agree with the story'() {},
  'a refund after the payout'({ session, payout, payee }) {
    session.refunds[0].at = hour(90);
    payout.amount = 5400;
    Object.assign(payee, { paidOut: 5400, balance: -900 });
  },
  'either winner of two late cancellations at once'(books) {
    end(books, 'caregiver', 10);
    end(books, 'client', 10);
    uncared(books, 'cancelled', 'client', 3000);
  },
  'an unpaid booking of a family that leaves just before its start'(books) {
    end(books, 'client', 10);
    uncared(books, 'cancelled', 'client');
    books.session.confirmed = false;
    books.evidence.stored.sessions.clear();
  },
  'an extra that bears no fee'({ session, payment, payments, payout, charge, payee }) {
    session.extras.push({ amount: 1200, bearsFee: false });
    payments.push({ ...payment, reference: 'one_1', captured: 1200, refunded: 0 });
    charge.collected += 1200;
    payout.amount = payee.paidOut = 5700;
  },
  'a lost connection while the database is down'({ evidence }) {
    evidence.log = logged(1500, 'background work failed', 'Error: Connection terminated');
  },
};

const PLANTED = {
  centsAdrift: {
    '5,400.00 paid out, and booked as an advance'({ payout, payee }) {
      payout.amount = 540_000;
      Object.assign(payee, { paidOut: 540_000, balance: 4500 - 540_000 });
    },
    'a refund that never came off the payout'({ payout, payee }) {
      payout.amount = 5400;
      Object.assign(payee, { paidOut: 5400, balance: -900 });
    },
    'earnings that were never sent'({ payout, payee }) {
      payout.amount = 500;
      Object.assign(payee, { paidOut: 500, balance: 4000 });
    },
    'a dispute that the family won, and paid for'(books) {
      settleAt(books, 6000);
      books.session.dispute = { id: 'dispute', outcome: 'client' };
      Object.assign(books.row, { disputeId: 'dispute', disputeOutcome: 'caregiver' });
    },
    'care that was never collected': (books) => settleAt(books, 0),
    'a fee for cancelling in good time'(books) {
      end(books, 'client', 5);
      uncared(books, 'cancelled', 'client', 3000);
    },
    'a ledger that misses a refund': ({ charge }) => (charge.collected = 6000),
    'a capture for no session': ({ payment, payments }) =>
      payments.push({ ...payment, reference: 'other' }),
  },
  wrongOutcomes: {
    'a dispute stored with the wrong outcome'({ session, row }) {
      session.dispute = { id: 'dispute', outcome: 'caregiver' };
      Object.assign(row, { disputeId: 'dispute', disputeOutcome: 'client' });
    },
    'a debt that no card was asked for': ({ charge }) => (charge.wasOwed = true),
    'a check-in wrongly refused'(books) {
      uncared(books, 'missed', null);
      books.session.checkIn = { at: hour(30), accepted: false };
    },
    'a session called unsecured though no bank refused': (books) =>
      uncared(books, 'cancelled', 'unsecured'),
    'a payout before its time': ({ payout }) => (payout.createdAt = hour(80)),
    'payouts during a suspension': (books) => payInTwo(books, null),
    'payouts to the old bank': (books) => payInTwo(books, '4321'),
  },
  doubleCharges: {
    'two captures, though one was refunded': ({ payment, payments }) =>
      payments.push({ ...payment, refunded: 6000 }),
  },
  strandedHolds: {
    'a hold left on the card': ({ payment, payments }) =>
      payments.push({ ...payment, status: 'requires_capture', captured: 0, refunded: 0 }),
  },
  acknowledgedLost: {
    'a session that is gone': ({ evidence }) => evidence.stored.sessions.clear(),
    'care that went on after a block': (books) => end(books, 'caregiver', 10),
    'care that went on after the rest of its booking was cancelled'({ record, session }) {
      record.sessions.set('first', { ...session, id: 'first', start: hour(6), confirmed: false });
      record.endings.push({ by: 'caregiver', at: hour(1), of: { id: 'first' }, andLater: true });
    },
    'a receipt never mailed': ({ evidence }) => evidence.mailByClient.clear(),
  },
  serverErrors: {
    'a bug in background work during an outage'({ evidence }) {
      evidence.log = logged(1500, 'background work failed', 'TypeError: hold is undefined');
    },
    'a lost connection with no outage'({ evidence }) {
      evidence.log = logged(5000, 'background work failed', 'Error: Connection terminated');
    },
  },
  deadlockRetries: {
    'a deadlock': ({ evidence }) => (evidence.log = logged(1500, 'transaction deadlocked', '')),
  },
  shortfalls: {
    'a run in which nothing was refunded'(books) {
      settleAt(books, 6000);
      books.evidence.sessionsWanted = 1;
    },
    'a story that never happened': ({ evidence }) =>
      (evidence.tallies.block = { count: 0, floor: 1 }),
  },
};

function auditAfter(change) {
  const books = soundBooks();
  change(books);
  return audit(books.evidence);
}

test.each(Object.entries(SOUND))('it passes %s', (_, change) => {
  expect(auditAfter(change).findings).toEqual([]);
});

for (const [counter, faults] of Object.entries(PLANTED)) {
  test.each(Object.entries(faults))(`${counter} counts %s`, (_, plant) => {
    expect(auditAfter(plant).counters[counter]).toBeGreaterThan(0);
  });
}

test('evidence that was saved gives the same findings', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'tendnest-evidence-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'evidence');
  for (const change of [SOUND, ...Object.values(PLANTED)].flatMap(Object.values)) {
    const books = soundBooks();
    change(books);
    await saveEvidence(books.evidence, path);
    expect(audit(await readEvidence(path))).toEqual(audit(books.evidence));
  }
});
