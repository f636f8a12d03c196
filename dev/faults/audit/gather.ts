import { readFile } from 'node:fs/promises';
import { meRoutes } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import type { World } from '../world';
import type { Evidence } from './evidence';

const credited = (...accounts: string[]): Sql =>
  sql`coalesce(-sum(l.amount) FILTER (WHERE l.account = ANY(${accounts})), 0)`;

async function readStored({ database }: World): Promise<Evidence['stored']> {
  async function byId<Row>(query: Sql): Promise<Map<string, Row>> {
    const rows = await database.rows<Row & { id: string }>(query);
    return new Map(rows.map((row) => [row.id, row]));
  }
  const clashes = await database.rows<{ one: string; other: string }>(sql`
    SELECT a.id AS one, b.id AS other FROM sessions a
    JOIN sessions b ON b.caregiver_id = a.caregiver_id AND a.id < b.id
    WHERE a.starts_at < b.ends_at AND b.starts_at < a.ends_at AND 'cancelled' NOT IN (a.status, b.status)
    UNION ALL
    SELECT a.id, b.id FROM bookings a JOIN bookings b ON b.job_id = a.job_id AND a.id < b.id
    WHERE 'cancelled' NOT IN (a.status, b.status)`);
  return {
    sessions: await byId(sql`
      SELECT s.*, d.id AS dispute_id, d.outcome AS dispute_outcome
      FROM sessions s LEFT JOIN disputes d ON d.session_id = s.id
      WHERE s.cancel_reason IS DISTINCT FROM 'clash'`),
    charges: await byId(sql`
      SELECT c.reference AS id, -${credited('collected')} AS collected, ${credited('fees')} AS fee,
        coalesce(bool_or(l.account = 'debts'), false) AS was_owed
      FROM charges c LEFT JOIN ledger_lines l ON l.charge_id = c.id GROUP BY c.reference`),
    payees: await byId(sql`
      SELECT member_id AS id, ${credited('paid_out')} AS paid_out,
        ${credited('pending', 'frozen', 'available', 'sending')} AS balance
      FROM ledger_lines l GROUP BY member_id`),
    clashes: clashes.map(({ one, other }) => `${one} and ${other}`),
  };
}

async function openUploads({ uploads, record }: World): Promise<void> {
  for (const { owner, url } of uploads.filter((each) => !record.deletedIds.has(each.owner.id))) {
    // Any signed-in request renews a token that has lapsed.
    await owner.call(meRoutes.read);
    const content = await (await owner.fetch(url)).text();
    if (!content.includes('%%EOF'))
      record.findings.push(['acknowledgedLost', 1, `upload ${url}: ${content.slice(0, 100)}`]);
  }
}

export async function gatherEvidence(
  world: World,
  aims: Pick<Evidence, 'sessionsWanted' | 'tallies'>
): Promise<Evidence> {
  const { record, sandbox, inbox, fleet, everybody, outages, logPath } = world;
  await openUploads(world);
  record.findings.push(['serverCrashes', fleet.crashes, 'processes ended unasked']);
  const mailTo = (email: string): string =>
    inbox
      .messagesTo(email)
      .map(({ text }) => text)
      .join();
  return {
    ...aims,
    record,
    provider: {
      payments: everybody.flatMap(({ id }) => sandbox.paymentsOf(id)),
      payoutsByPayee: new Map(everybody.map(({ id }) => [id, sandbox.payoutsOf(id)])),
    },
    stored: await readStored(world),
    mailByClient: new Map(everybody.map(({ id, email }) => [id, mailTo(email)])),
    log: await readFile(logPath, 'utf8'),
    outages,
  };
}
