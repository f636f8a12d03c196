import { HOUR_MS, meRoutes, MINUTE_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Sandbox } from '../sandbox';
import type { World } from './world';

export type Counter =
  'centsAdrift' | 'doubleCharges' | 'strandedHolds' | 'doubleBookings' | 'acknowledgedLost';
export type Finding = [counter: Counter, size: number, subject: string];

type Payment = ReturnType<Sandbox['paymentsOf']>[number];

interface SessionRow {
  id: string;
  clientId: string;
  caregiverId: string;
  /** The provider knows a quick-care hold by its job. */
  urgentJobId: string | null;
  rate: number;
  status: string;
  cancelReason: string | null;
  startsAt: Date;
  endsAt: Date;
  checkInAt: Date | null;
  closedAt: Date | null;
  returned: number;
  ledger: Record<string, number> | null;
}

const STILL_HOLDING = ['requires_capture', 'requires_customer_action', 'processing'];

const sum = (amounts: number[]): number => amounts.reduce((all, amount) => all + amount, 0);
const netOf = ({ captured, refunded, chargedBack }: Payment): number =>
  captured - refunded - chargedBack;
const gap = (ours: number, theirs: number, subject: string): Finding => [
  'centsAdrift',
  Math.abs(ours - theirs),
  `${subject}: ${ours}, not ${theirs}`,
];

/** The money rules, written apart from the code that charges. */
function rightfulPrice({
  rate,
  startsAt,
  endsAt,
  checkInAt,
  closedAt,
  cancelReason,
}: SessionRow): number {
  const priceFrom = (from: Date): number =>
    Math.round((rate * (Number(endsAt) - Number(from))) / HOUR_MS);
  const sinceStart = Number(checkInAt ?? closedAt) - Number(startsAt);
  const wasMissed = sinceStart >= 30 * MINUTE_MS;
  if (checkInAt) return priceFrom(wasMissed ? checkInAt : startsAt);
  const cancelledLate = cancelReason === 'client' && sinceStart >= -24 * HOUR_MS && !wasMissed;
  return cancelledLate ? Math.round(priceFrom(startsAt) / 2) : 0;
}

function readSessions({ database }: World): Promise<SessionRow[]> {
  return database.rows(sql`
    WITH sums AS (SELECT charge_id, account, sum(amount) FROM ledger_lines GROUP BY charge_id, account),
      books AS (SELECT charge_id, json_object_agg(account, sum) AS ledger FROM sums GROUP BY charge_id)
    SELECT s.*, b.rate, CASE WHEN j.urgent THEN j.id END AS urgent_job_id,
      coalesce(d.returned, 0) AS returned, ledger
    FROM sessions s JOIN bookings b ON b.id = s.booking_id JOIN jobs j ON j.id = b.job_id
    LEFT JOIN disputes d ON d.session_id = s.id
    LEFT JOIN charges c ON c.reference = s.id LEFT JOIN books ON books.charge_id = c.id
    WHERE s.cancel_reason IS DISTINCT FROM 'clash'`);
}

function* auditSession(world: World, session: SessionRow, payments: Payment[]): Generator<Finding> {
  const { id, ledger } = session;
  const net = sum(payments.map(netOf));
  const charged = payments.filter(({ captured }) => captured > 0);
  yield ['doubleCharges', Math.max(0, charged.length - 1), `session ${id}`];
  yield gap(ledger?.collected ?? 0, net, `ledger of session ${id}`);
  yield gap(-(ledger?.fees ?? 0), Math.round(Math.max(0, net) / 10), `fee of session ${id}`);
  // A lost chargeback overrules whatever was agreed.
  if (payments.every(({ chargedBack }) => chargedBack === 0)) {
    const agreed = rightfulPrice(session) - session.returned - (world.refunds.get(id) ?? 0);
    yield gap(net + (ledger?.debts ?? 0), agreed, `price of session ${id}`);
  }
  const email = world.clients.find((client) => client.id === session.clientId)?.email ?? '';
  const hasReceipt = world.inbox
    .messagesTo(email)
    .some(({ text }) => text.includes(id.slice(-10).toUpperCase()));
  yield ['acknowledgedLost', Number(charged.length > 0 && !hasReceipt), `receipt of session ${id}`];
  yield ['acknowledgedLost', Number(!session.closedAt), `ending of session ${id}`];
}

async function* auditMoney(world: World, sessions: SessionRow[]): AsyncGenerator<Finding> {
  const { sandbox, clients, caregivers, database } = world;
  const unclaimed = new Set(clients.flatMap(({ id }) => sandbox.paymentsOf(id)));
  for (const { id, status, lapsesAt } of unclaimed) {
    const leftToLapse = status === 'expired' && lapsesAt > 0;
    yield [
      'strandedHolds',
      Number(leftToLapse || STILL_HOLDING.includes(status)),
      `${id} is ${status}`,
    ];
  }
  const earned = new Map<string, number>();
  for (const session of sessions) {
    const payments = [...unclaimed].filter(
      ({ reference }) => reference === session.id || reference === session.urgentJobId
    );
    for (const payment of payments) unclaimed.delete(payment);
    yield* auditSession(world, session, payments);
    const kept = Math.max(0, sum(payments.map(netOf)));
    earned.set(
      session.caregiverId,
      (earned.get(session.caregiverId) ?? 0) + kept - Math.round(kept / 10)
    );
  }
  for (const payment of unclaimed)
    yield gap(netOf(payment), 0, `${payment.id}, which is for no session`);
  for (const { id } of caregivers) {
    const sent = sum(sandbox.payoutsOf(id).map(({ arrived, amount }) => (arrived ? amount : 0)));
    const { booked, overpaid } = await database.one<{ booked: number; overpaid: number }>(sql`
      SELECT coalesce(-sum(amount) FILTER (WHERE account = 'paid_out'), 0) AS booked,
        greatest(0, sum(amount) FILTER (WHERE account = 'available')) AS overpaid
      FROM ledger_lines WHERE member_id = ${id}`);
    yield gap(booked, sent, `ledger of payouts to ${id}`);
    // A refund after the last payout waits for later earnings.
    yield gap(sent - overpaid, earned.get(id) ?? 0, `payouts to ${id}`);
  }
}

async function* auditPromises({ database, acknowledged, uploads }: World): AsyncGenerator<Finding> {
  const clashes = await database.rows<{ one: string; other: string }>(sql`
    SELECT a.id AS one, b.id AS other FROM sessions a
    JOIN sessions b ON b.caregiver_id = a.caregiver_id AND a.id < b.id
    WHERE a.starts_at < b.ends_at AND b.starts_at < a.ends_at AND 'cancelled' NOT IN (a.status, b.status)
    UNION ALL
    SELECT a.id, b.id FROM bookings a JOIN bookings b ON b.job_id = a.job_id AND a.id < b.id
    WHERE 'cancelled' NOT IN (a.status, b.status)`);
  for (const { one, other } of clashes) yield ['doubleBookings', 1, `${one} and ${other}`];
  for (const { what, proof } of acknowledged)
    yield ['acknowledgedLost', Number(!(await database.row(proof))), what];
  for (const { owner, url } of uploads) {
    // Any signed-in request renews a token that has lapsed.
    await owner.call(meRoutes.read);
    const content = await (await owner.fetch(url)).text();
    yield [
      'acknowledgedLost',
      Number(!content.includes('%%EOF')),
      `upload ${url}: ${content.slice(0, 100)}`,
    ];
  }
}

/** Holds the database against the provider's books, the money rules and what people were told. */
export async function audit(world: World): Promise<{ sessions: number; findings: Finding[] }> {
  const sessions = await readSessions(world);
  const findings: Finding[] = [];
  for (const checks of [auditMoney(world, sessions), auditPromises(world)]) {
    for await (const finding of checks) if (finding[1] !== 0) findings.push(finding);
  }
  return { sessions: sessions.length, findings };
}
