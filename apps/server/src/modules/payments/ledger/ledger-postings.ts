import type { LedgerAccount } from '@tendnest/shared';
import { newId, type Tx } from '#platform';
import type { Charge } from '../charges/charge.entity';
import { keptOf, paidOn, sharesOf } from '../session-account/price.rules';
import { LedgerLine } from './ledger-line.entity';

type Line = [account: LedgerAccount, memberId: string | null, amount: number];

interface Entry {
  kind: string;
  chargeId?: string;
  payoutId?: string;
}

/** The database refuses an entry whose lines don't add up to zero. */
export async function post(tx: Tx, entry: Entry, lines: Line[]): Promise<void> {
  const netted = new Map<string, Line>();
  for (const [account, memberId, amount] of lines) {
    const key = `${account} ${memberId}`;
    netted.set(key, [account, memberId, amount + (netted.get(key)?.[2] ?? 0)]);
  }
  const entryId = newId();
  const rows = [...netted.values()]
    .filter(([, , amount]) => amount !== 0)
    .map(([account, memberId, amount], index) => ({
      ...entry,
      entryId,
      at: tx.now,
      line: index + 1,
      account,
      memberId,
      amount,
    }));
  await tx.manager.insert(LedgerLine, rows);
}

function earningsAccount({ disputed, chargebackOpen, matured }: Charge): LedgerAccount {
  if (disputed || chargebackOpen) return 'frozen';
  return matured ? 'available' : 'pending';
}

/** What all of a charge's ledger lines add up to, in each account. */
function positionOf(charge: Charge): Line[] {
  const { payerId, payeeId, lostAmount, owedAmount } = charge;
  const [paid, kept] = [paidOn(charge), keptOf(charge)];
  const { fee, caregiverAmount } = sharesOf(charge, kept);
  return [
    ['collected', payerId, paid - lostAmount],
    ['losses', null, lostAmount],
    ['fees', null, -fee],
    [earningsAccount(charge), payeeId, -caregiverAmount],
    ['refunds_due', payerId, kept - paid],
    ['debts', payerId, owedAmount],
    ['uncollected', null, -owedAmount],
  ];
}

function entryKind(before: Charge, after: Charge): string {
  if (after.capturedAmount !== before.capturedAmount) return 'Capture';
  if (after.refundedAmount + after.lostAmount !== before.refundedAmount + before.lostAmount)
    return 'Refund';
  if (keptOf(after) !== keptOf(before)) return 'Refund due';
  if (after.owedAmount !== before.owedAmount) return 'Debt';
  return `Earnings ${earningsAccount(after)}`;
}

export function postChargeChange(tx: Tx, before: Charge, after: Charge): Promise<void> {
  const reversal = positionOf(before).map(([account, member, amount]): Line => [
    account,
    member,
    -amount,
  ]);
  return post(tx, { kind: entryKind(before, after), chargeId: after.id }, [
    ...reversal,
    ...positionOf(after),
  ]);
}
