import type { LedgerAccount } from '@tendnest/shared';
import type { Tx } from '#platform';
import type { ConcernFacts } from '../concerns/money-concerns.service';
import { post } from '../ledger/ledger-postings';
import { toProviderId } from '../provider/provider-id';
import { PayoutAccount } from './payout-account.entity';
import { Payout } from './payout.entity';

const LOCK = { mode: 'for_no_key_update' } as const;

const BOOKED_IN: Record<Payout['state'], LedgerAccount> = {
  unsent: 'sending',
  waiting: 'sending',
  doubtful: 'sending',
  done: 'paid_out',
  failed: 'available',
};

/** Whatever changes a payee's payouts takes this first. A former member may have no account. */
export function lockPayoutAccount(tx: Tx, payeeId: string): Promise<PayoutAccount | null> {
  return tx.manager.findOne(PayoutAccount, { where: { id: payeeId }, lock: LOCK });
}

export async function lockPayout(tx: Tx, { id, payeeId }: Payout): Promise<Payout> {
  await lockPayoutAccount(tx, payeeId);
  return tx.manager.findOneOrFail(Payout, { where: { id }, lock: LOCK });
}

function entryKind(before: Payout, after: Payout): string {
  if (after.state === 'done') return 'Payout sent';
  if (after.state === 'failed') return 'Payout failed';
  return before.amount === 0 ? 'Payout started' : 'Payout changed';
}

/** Keeps the ledger true to the payout's amount and state. */
export async function changePayout(tx: Tx, payout: Payout, change: Partial<Payout>): Promise<void> {
  const before = { ...payout };
  const { id, payeeId, state, amount } = Object.assign(payout, change);
  await tx.manager.update(Payout, id, change);
  await post(tx, { kind: entryKind(before, payout), payoutId: id }, [
    ['available', payeeId, amount - before.amount],
    [BOOKED_IN[before.state], payeeId, before.amount],
    [BOOKED_IN[state], payeeId, -amount],
  ]);
}

export function concernAboutPayout({ id, payeeId, amount }: Payout, detail: string): ConcernFacts {
  return { memberId: payeeId, providerId: toProviderId('pout', id), amount, detail };
}
