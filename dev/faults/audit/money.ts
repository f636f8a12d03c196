import { HOUR_MS } from '@tendnest/shared';
import type { Finding, SessionRecord } from '../record';
import type { Evidence, Payment, Payout } from './evidence';
import { endingOf, rightfulPrice, wasRefused } from './outcomes';

const STILL_HOLDING = ['requires_capture', 'requires_customer_action', 'processing'];
const PAYOUT_DELAY_MS = 48 * HOUR_MS;

/** One thing to pay for, by the story's record, with the provider's payments for it. */
interface Bill {
  session: SessionRecord;
  price: number;
  /** By the decision of a dispute. */
  letOff: number;
  refunds: SessionRecord['refunds'];
  bearsFee: boolean;
  payments: Payment[];
}

function sum<Item>(items: Item[], amountOf: (item: Item) => number): number {
  return items.reduce((all, item) => all + amountOf(item), 0);
}

const netOf = (payments: Payment[]): number =>
  sum(payments, ({ captured, refunded, chargedBack }) => captured - refunded - chargedBack);
const capturedOn = ({ payments }: Bill): number => sum(payments, ({ captured }) => captured);
const keptOn = ({ payments }: Bill): number => Math.max(0, netOf(payments));
const feeOn = ({ bearsFee }: Bill, cents: number): number =>
  bearsFee ? Math.round(cents / 10) : 0;
const gap = (found: number, rightful: number, subject: string): Finding => [
  'centsAdrift',
  Math.abs(found - rightful),
  `${subject}: ${found}, not ${rightful}`,
];

/** The care first. `under` gives the provider's payments with a reference. */
function billsOf(
  evidence: Evidence,
  session: SessionRecord,
  under: (reference?: string) => Payment[]
): Bill[] {
  const { id, heldAs, dispute, refunds } = session;
  const forCare = [...under(heldAs), ...under(id)];
  const extras = session.extras.map(({ amount, bearsFee }, index) => {
    const payments = under(`${id}_${index + 1}`);
    return { session, price: amount, letOff: 0, refunds: [], bearsFee, payments };
  });
  const price = rightfulPrice(evidence, session);
  const letOff = dispute?.outcome === 'client' ? price : (dispute?.returned ?? 0);
  return [{ session, price, letOff, refunds, bearsFee: true, payments: forCare }, ...extras];
}

function* auditBill(bill: Bill): Generator<Finding> {
  const { session, price, letOff, refunds, payments } = bill;
  const captures = payments.filter(({ captured }) => captured > 0).length;
  yield ['doubleCharges', Math.max(0, captures - 1), `session ${session.id}`];
  const agreed = price - letOff - sum(refunds, ({ amount }) => amount);
  // A lost chargeback overrules whatever was agreed after the capture.
  yield payments.some(({ chargedBack }) => chargedBack > 0)
    ? gap(Math.max(capturedOn(bill), price), price, `capture of session ${session.id}`)
    : gap(netOf(payments), agreed, `price of session ${session.id}`);
}

function* auditSession(
  evidence: Evidence,
  session: SessionRecord,
  bills: Bill[]
): Generator<Finding> {
  const { id, clientId, checkIn } = session;
  const { collected = 0, fee = 0, wasOwed } = evidence.stored.charges.get(id) ?? {};
  const payments = bills.flatMap((bill) => bill.payments);
  for (const bill of bills) yield* auditBill(bill);
  yield gap(collected, netOf(payments), `ledger of session ${id}`);
  yield gap(
    fee,
    sum(bills, (bill) => feeOn(bill, keptOn(bill))),
    `fee of session ${id}`
  );
  if (wasOwed) {
    const dueFrom = (checkIn?.accepted ? checkIn : endingOf(evidence, session))?.at ?? Infinity;
    const wasAsked = payments.some((each) => wasRefused(each) && (each.createdAt ?? 0) >= dueFrom);
    if (!wasAsked) yield ['wrongOutcomes', 1, `session ${id} became a debt unasked`];
  }
  if (sum(bills, capturedOn) > 0 && !evidence.record.deletedIds.has(clientId)) {
    if (!evidence.mailByClient.get(clientId)?.includes(id.slice(-10).toUpperCase()))
      yield ['acknowledgedLost', 1, `receipt of session ${id}`];
  }
}

/** What went back to the card once its earnings may have left. It waits for later earnings. */
function returnedLate({ session, refunds, payments }: Bill): number {
  return (
    sum(refunds, ({ at, amount }) => (at >= session.end + PAYOUT_DELAY_MS ? amount : 0)) +
    sum(payments, ({ chargedBack }) => chargedBack)
  );
}

function* auditPayee(
  evidence: Evidence,
  id: string,
  payouts: Payout[],
  bills: Bill[]
): Generator<Finding> {
  const shareOf = (some: Bill[], amountOn: (bill: Bill) => number): number =>
    sum(some, (bill) => amountOn(bill) - feeOn(bill, amountOn(bill)));
  let sent = 0;
  for (const payout of payouts.filter(({ arrived }) => arrived)) {
    sent += payout.amount;
    const due = bills.filter(
      ({ session }) => session.end + PAYOUT_DELAY_MS <= (payout.createdAt ?? 0)
    );
    if (sent > shareOf(due, capturedOn)) yield ['wrongOutcomes', 1, `${payout.id} was not due`];
  }
  const earned = shareOf(bills, keptOn);
  const rightful = Math.min(Math.max(sent, earned), earned + sum(bills, returnedLate));
  yield gap(sent, rightful, `payouts to ${id}`);
  const { paidOut = 0, balance = 0 } = evidence.stored.payees.get(id) ?? {};
  yield gap(paidOut, sent, `ledger of payouts to ${id}`);
  yield gap(balance, earned - sent, `balance of ${id}`);

  for (const { payeeId, from, until, last4 } of evidence.record.payoutRules) {
    if (payeeId !== id) continue;
    const within = payouts.filter(({ createdAt = 0 }) => createdAt >= from && createdAt < until);
    // The first may have been on its way to the provider already.
    for (const payout of within.slice(1)) {
      if (payout.recipient?.last4 !== last4)
        yield ['wrongOutcomes', 1, `${payout.id} should have gone to ${last4 ?? 'nobody'}`];
    }
  }
}

export function* auditMoney(evidence: Evidence): Generator<Finding> {
  const byReference = new Map<string | undefined, Payment[]>();
  for (const payment of evidence.provider.payments)
    byReference.set(payment.reference, [...(byReference.get(payment.reference) ?? []), payment]);
  const under = (reference = ''): Payment[] => byReference.get(reference) ?? [];
  const bills: Bill[] = [];
  for (const session of evidence.record.sessions.values()) {
    const own = billsOf(evidence, session, under);
    yield* auditSession(evidence, session, own);
    bills.push(...own);
  }
  const billed = new Set(bills.flatMap(({ payments }) => payments));
  for (const payment of evidence.provider.payments) {
    const { id, status, lapsesAt } = payment;
    const leftToLapse = status === 'expired' && lapsesAt > 0;
    if (leftToLapse || STILL_HOLDING.includes(status))
      yield ['strandedHolds', 1, `${id} is ${status}`];
    if (!billed.has(payment)) yield gap(netOf([payment]), 0, `${id}, which is for no session`);
  }
  for (const [id, payouts] of evidence.provider.payoutsByPayee) {
    const own = bills.filter(({ session }) => session.caregiverId === id);
    yield* auditPayee(evidence, id, payouts, own);
  }
}
