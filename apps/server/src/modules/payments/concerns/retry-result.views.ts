import { Injectable } from '@nestjs/common';
import type { RetryResult } from '@tendnest/shared';
import { MoreThan } from 'typeorm';
import { CurrencyService, DatabaseService } from '#platform';
import { loadCharge, operationId } from '../charges/charge-records';
import { isActive } from '../charges/hold.rules';
import { PayoutAccount } from '../payouts/payout-account.entity';
import { Payout } from '../payouts/payout.entity';
import { MoneyConcern } from './money-concern.entity';

const done = (message: string): RetryResult => ({ result: 'done', message });
const waiting = (message: string): RetryResult => ({ result: 'waiting', message });
const failed = (message: string): RetryResult => ({ result: 'failed', message });

/** How things stand after an operator has tried an item again. */
@Injectable()
export class RetryResultViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService
  ) {}

  async after(concern: MoneyConcern): Promise<RetryResult> {
    const { kind, subjectId, chargeId } = concern;
    if (kind === 'debt') return this.ofDebt(subjectId);
    if (kind === 'unexpected_capture') return this.ofRefund(subjectId);
    if (kind === 'failed_refund' && chargeId) return this.ofRefund(chargeId);
    if (kind === 'failed_payout' || kind === 'blocked_payout') return this.ofPayout(concern);
    const isMarked = kind === 'difference' || kind === 'failed_release';
    // What was stuck may have become a failure.
    const standing = await this.database.manager.findOneBy(MoneyConcern, {
      subjectId,
      ...(kind !== 'stuck' && { kind }),
    });
    if (standing) return waiting(`It still needs attention. ${standing.detail}`);
    return done(isMarked ? 'Marked as seen' : 'It has moved on, and left this list.');
  }

  private async ofDebt(id: string): Promise<RetryResult> {
    const { charge, holds } = await loadCharge(this.database, { id });
    const last = holds.at(-1);
    if (!last || charge.capturedAmount >= (charge.dueAmount ?? 0)) return done('The debt is paid.');
    if (!isActive(last))
      return failed(`The charge failed again. The client's receipt says: "${last.reason}"`);
    return waiting(
      last.state === 'challenged'
        ? "Not paid yet. The client's bank wants them to approve it in the app."
        : 'Not paid yet. The provider is still working on the charge.'
    );
  }

  private async ofRefund(chargeId: string): Promise<RetryResult> {
    const { refunds } = await loadCharge(this.database, { id: chargeId });
    const again = await this.database.manager.findOneBy(MoneyConcern, {
      chargeId,
      kind: 'failed_refund',
    });
    if (again) return failed(`The refund failed again. ${again.detail}`);
    if (refunds.some(({ state }) => state === 'waiting'))
      return waiting('The provider has yet to finish the refund.');
    const newest = refunds.find(({ id }) => id === operationId(chargeId, 'refund', refunds.length));
    return newest?.state === 'done'
      ? done(`${this.currency.text(newest.amount)} was refunded.`)
      : waiting('Nothing was sent: a chargeback is open, or the money has gone back another way.');
  }

  private async ofPayout({ subjectId: payeeId, since }: MoneyConcern): Promise<RetryResult> {
    const { manager } = this.database;
    const payout = await manager.findOne(Payout, {
      where: { payeeId, amount: MoreThan(0) },
      order: { sequence: 'DESC' },
    });
    if (payout?.state === 'unsent') {
      return payout.providerError
        ? failed(`It didn't go through. ${payout.providerError}`)
        : waiting('The provider has yet to answer.');
    }
    const standing = await manager.findOneBy(MoneyConcern, [
      { subjectId: payeeId },
      { subjectId: payout?.id ?? payeeId, kind: 'doubtful_payout' },
    ]);
    if (standing) return failed(`It didn't go through. ${standing.detail}`);
    if (!(await manager.existsBy(PayoutAccount, { id: payeeId, status: 'active' }))) {
      return waiting('Nothing was sent. The caregiver must enter their bank details first.');
    }
    if (payout?.state === 'waiting') return waiting('The provider has yet to finish the payout.');
    return payout?.state === 'done' && payout.createdAt >= since
      ? done(`${this.currency.text(payout.amount)} was sent.`)
      : done('Nothing is left to send.');
  }
}
