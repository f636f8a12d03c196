import type { PayoutLineInCents } from '@tendnest/shared';
import { sumOf } from '../session-account/price.rules';

/** A line of a payee's `available` account. A debit is above zero. */
export interface BalanceChange {
  amount: number;
  payoutId: string | null;
  session: { id: string; start: string; timeZone: string; wasQuestioned: boolean } | null;
}

type Deduction = PayoutLineInCents;

/**
 * A payout empties the balance, so what cut it is whatever a session took from the balance since
 * the payout before. Takes the changes oldest first, and gives the deductions by payout.
 */
export function deductionsByPayout(changes: BalanceChange[]): Map<string, Deduction[]> {
  const byPayout = new Map<string, Deduction[]>();
  const bySession = new Map<string, Deduction>();
  for (const { amount, payoutId, session } of changes) {
    if (session) {
      bySession.set(session.id, {
        kind: session.wasQuestioned ? 'chargeback' : 'refund',
        amount: (bySession.get(session.id)?.amount ?? 0) - amount,
        session: { ...session, start: new Date(session.start) },
      });
    } else if (amount > 0) {
      const deductions = [...bySession.values()].filter((line) => line.amount < 0);
      if (payoutId) byPayout.set(payoutId, [...(byPayout.get(payoutId) ?? []), ...deductions]);
      bySession.clear();
    }
  }
  return byPayout;
}

export function payoutLines(amount: number, deductions: Deduction[] = []): PayoutLineInCents[] {
  return [{ kind: 'earnings', amount: amount - sumOf(deductions), session: null }, ...deductions];
}
