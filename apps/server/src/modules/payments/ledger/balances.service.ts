import { Injectable } from '@nestjs/common';
import { splitFee, type LedgerAccount, type PayoutStatus } from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '#platform';
import { total } from '../charges/charge-plan.rules';

/** SQL for a member's credits less their debits in these accounts. */
export function creditBalance(memberId: string, ...accounts: LedgerAccount[]): Sql {
  return sql`(
    SELECT coalesce(-sum(amount), 0) FROM ledger_lines
    WHERE member_id = ${memberId} AND account = ANY(${accounts}))`;
}

interface MemberBalance {
  /** With their share of what is due and not yet captured. */
  owedToMember: number;
  owedByMember: number;
  payoutStatus: PayoutStatus;
  /** Whether their card or bank account may still be needed. */
  hasOpenMoney: boolean;
}

@Injectable()
export class BalancesService {
  async of(db: Queryable, memberId: string): Promise<MemberBalance> {
    const { hasOpenCharge, uncollected, ...balance } = await db.one<
      Omit<MemberBalance, 'hasOpenMoney'> & { hasOpenCharge: boolean; uncollected: number[] }
    >(
      sql`
      SELECT
        greatest(0, ${creditBalance(memberId, 'pending', 'frozen', 'available', 'sending')}) AS owed_to_member,
        -${creditBalance(memberId, 'debts')} AS owed_by_member,
        coalesce((SELECT status FROM payout_accounts WHERE id = ${memberId}), 'none') AS payout_status,
        EXISTS (
          SELECT FROM charges WHERE payer_id = ${memberId} AND (
            due_amount NOT BETWEEN captured_amount - refunded_amount AND captured_amount
            OR disputed OR chargeback_open
            OR EXISTS (
              SELECT FROM holds
              WHERE charge_id = charges.id AND state IN ('unsent', 'sent', 'challenged', 'held')))
        ) AS has_open_charge,
        ARRAY(
          SELECT due_amount - captured_amount FROM charges
          WHERE payee_id = ${memberId} AND due_amount > 0 AND due_amount > captured_amount
        ) AS uncollected`,
      { prepared: true }
    );
    // Earnings with no account to go to wait for an operator, and hold back no erasure.
    const awaitsPayout = balance.owedToMember > 0 && balance.payoutStatus !== 'none';
    const toCome = total(uncollected, (amount) => splitFee(amount).caregiverAmount);
    return {
      ...balance,
      owedToMember: balance.owedToMember + toCome,
      hasOpenMoney: hasOpenCharge || toCome > 0 || awaitsPayout,
    };
  }
}
