import sql from 'sql-template-tag';
import type { Queryable } from '#platform';
import { deductionsByPayout, type BalanceChange } from './payout-lines.rules';

/** What cut each of these payouts, which are a payee's from the newest back. */
export async function readDeductions(
  db: Queryable,
  payeeId: string,
  payouts: { createdAt: Date }[]
): Promise<ReturnType<typeof deductionsByPayout>> {
  const [newest, oldest] = [payouts.at(0), payouts.at(-1)];
  if (!newest || !oldest) return new Map();
  const inPeriod = sql`
    member_id = ${payeeId} AND account = 'available' AND at <= ${newest.createdAt}
    AND at >= (SELECT coalesce(max(created_at), '-infinity') FROM payouts
               WHERE payee_id = ${payeeId} AND created_at < ${oldest.createdAt})`;
  const changes = await db.rows<BalanceChange>(
    sql`
      SELECT amount, payout_id,
        (SELECT json_build_object('id', reference, 'start', starts_at, 'timeZone', time_zone,
           'wasQuestioned', EXISTS (
             SELECT FROM holds WHERE holds.charge_id = charges.id AND chargebacks <> '[]'))
         FROM charges WHERE id = ledger_lines.charge_id) AS session
      FROM ledger_lines
      WHERE ${inPeriod} AND (charge_id IS NULL
        OR charge_id IN (SELECT charge_id FROM ledger_lines WHERE ${inPeriod} AND amount > 0))
      ORDER BY at, entry_id`,
    { prepared: true }
  );
  return deductionsByPayout(changes);
}
