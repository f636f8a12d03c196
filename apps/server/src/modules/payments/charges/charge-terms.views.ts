import sql from 'sql-template-tag';
import { arrayOf, type Queryable } from '#platform';
import type { HoldCover, Terms } from './charge-change.rules';
import type { Charge } from './charge.entity';

type CareTerms = Terms & Pick<Charge, 'reference' | 'feePercent' | 'dueAmount'>;
type HoldJson = Omit<HoldCover, 'createdAt'> & { createdAt: string };

/** The charge for each of these sessions' care, with its holds, earliest first. */
export async function readTerms(
  db: Queryable,
  references: string[]
): Promise<(CareTerms & { holds: HoldCover[] })[]> {
  const charges = await db.rows<CareTerms & { holds: HoldJson[] }>(
    sql`
      SELECT reference, amount, fee_percent, due_amount, starts_at, ends_at, (
        SELECT coalesce(json_agg(json_build_object('state', h.state, 'wanted', h.wanted,
          'purpose', h.purpose, 'amount', h.amount, 'createdAt', h.created_at)), '[]')
        FROM holds h WHERE h.charge_id = charges.id) AS holds
      FROM charges WHERE reference = ANY(${arrayOf('uuid', references)}) AND position = 0
      ORDER BY starts_at`,
    { prepared: true }
  );
  return charges.map((charge) => ({
    ...charge,
    holds: charge.holds.map((hold) => ({ ...hold, createdAt: new Date(hold.createdAt) })),
  }));
}
