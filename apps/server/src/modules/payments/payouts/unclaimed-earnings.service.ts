import { Injectable, type OnModuleInit } from '@nestjs/common';
import sql from 'sql-template-tag';
import { accountErased } from '#modules/accounts';
import { EventsService, Refusal, type Tx } from '#platform';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { creditBalance } from '../ledger/balances.service';
import { post } from '../ledger/ledger-postings';
import { lockPayoutAccount } from './payout-records';

/** What a former member is owed with no working bank account. Only an operator can settle it. */
@Injectable()
export class UnclaimedEarningsService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly concerns: MoneyConcernsService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) => this.review(tx, userId));
  }

  async review(tx: Tx, payeeId: string): Promise<void> {
    const hasLeft = sql`SELECT id FROM users WHERE id = ${payeeId} AND deleted_at IS NOT NULL`;
    if (!(await tx.row(hasLeft, { prepared: true }))) return;
    const amount = await this.lockAmount(tx, payeeId);
    if (amount <= 0) return this.concerns.clear(tx, 'unclaimed', payeeId);
    await this.concerns.raise(tx, 'unclaimed', payeeId, {
      memberId: payeeId,
      amount,
      detail: 'This caregiver deleted their account, and left no bank account that can be paid.',
    });
  }

  /** Books it as paid outside Tendnest, and resolves to the amount. */
  async settle(tx: Tx, payeeId: string): Promise<number> {
    const amount = await this.lockAmount(tx, payeeId);
    if (amount <= 0) throw Refusal.notFound('item');
    await post(tx, { kind: 'Settled by an operator' }, [
      ['available', payeeId, amount],
      ['paid_out', payeeId, -amount],
    ]);
    for (const kind of ['unclaimed', 'failed_payout', 'blocked_payout', 'withheld'] as const) {
      await this.concerns.clear(tx, kind, payeeId);
    }
    return amount;
  }

  private async lockAmount(tx: Tx, payeeId: string): Promise<number> {
    await lockPayoutAccount(tx, payeeId);
    await tx.lock(`unclaimed ${payeeId}`);
    const unclaimed = await tx.row<{ amount: number }>(sql`
      SELECT ${creditBalance(payeeId, 'available')} AS amount
      WHERE NOT EXISTS (
        SELECT FROM payout_accounts WHERE id = ${payeeId} AND status = 'active' AND NOT paused)`);
    return unclaimed?.amount ?? 0;
  }
}
