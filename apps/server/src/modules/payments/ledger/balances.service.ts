import { Injectable } from '@nestjs/common';
import type { LedgerAccount, PayoutStatus } from '@tendnest/shared';
import sql, { join, type Sql } from 'sql-template-tag';
import type { Queryable } from '#platform';
import { shareToCollect } from '../session-account/price.rules';
import { likeChargesJson, type LikeCharges } from '../session-account/session-account.sql';

/** SQL for a member's credits less their debits in these accounts. */
export function creditBalance(memberId: string | Sql, ...accounts: LedgerAccount[]): Sql {
  // One at a time: for a list of accounts, the index would be read through all the member's lines.
  const balances = accounts.map(
    (account) => sql`(
      SELECT coalesce(-sum(amount), 0) FROM ledger_lines
      WHERE member_id = ${memberId} AND account = ${account})`
  );
  return join(balances, ' + ', '(', ')');
}

/** SQL for a payee's charges that are due and not yet captured. */
export function uncollectedCharges(payeeId: string): Sql {
  return likeChargesJson(sql`payee_id = ${payeeId} AND due_amount > captured_amount`);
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
      Omit<MemberBalance, 'hasOpenMoney'> & { hasOpenCharge: boolean; uncollected: LikeCharges[] }
    >(
      sql`
      SELECT
        greatest(0, ${creditBalance(memberId, 'pending', 'frozen', 'available', 'sending')}) AS owed_to_member,
        -${creditBalance(memberId, 'debts')} AS owed_by_member,
        coalesce((SELECT status FROM payout_accounts WHERE id = ${memberId}), 'none') AS payout_status,
        (
          SELECT id FROM charges WHERE payer_id = ${memberId} AND (
            due_amount NOT BETWEEN captured_amount - refunded_amount AND captured_amount
            OR disputed OR chargeback_open
            OR EXISTS (
              SELECT FROM holds
              WHERE charge_id = charges.id AND state IN ('unsent', 'sent', 'challenged', 'held')))
          ORDER BY starts_at DESC LIMIT 1
        ) IS NOT NULL AS has_open_charge,
        ${uncollectedCharges(memberId)} AS uncollected`,
      { prepared: true }
    );
    // Earnings with no account to go to wait for an operator, and hold back no erasure.
    const awaitsPayout = balance.owedToMember > 0 && balance.payoutStatus !== 'none';
    const toCome = shareToCollect(uncollected);
    return {
      ...balance,
      owedToMember: balance.owedToMember + toCome,
      hasOpenMoney: hasOpenCharge || toCome > 0 || awaitsPayout,
    };
  }
}
