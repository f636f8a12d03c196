import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CurrencyService, type Tx } from '#platform';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import type { ProviderPayout } from '../provider/payout-provider';
import { PayoutAccount } from './payout-account.entity';
import { PayoutNoticesService } from './payout-notices.service';
import { changePayout, concernAboutPayout } from './payout-records';
import type { Payout } from './payout.entity';
import { isFinal, isOverdue, payoutStateAfter } from './payout.rules';
import { PayoutsService } from './payouts.service';

/** Whose fault a failure was decides who must act before the money goes out again. */
const STOPS = {
  bank: { stop: { failing: true }, kind: 'failed_payout' },
  provider: { stop: { paused: true }, kind: 'blocked_payout' },
} as const;

/** Writes down what became of a locked payout, on the word of the provider or of an operator. */
@Injectable()
export class PayoutRecorderService {
  constructor(
    private readonly currency: CurrencyService,
    private readonly concerns: MoneyConcernsService,
    private readonly payouts: PayoutsService,
    private readonly notices: PayoutNoticesService
  ) {}

  async follow(tx: Tx, payout: Payout, seen: ProviderPayout): Promise<void> {
    const before = payout.state;
    const state = payoutStateAfter(payout, seen.state);
    if (before === 'unsent') await this.adopt(tx, payout, seen);
    if (isFinal(seen.state)) await changePayout(tx, payout, { finalAtProvider: true });
    if (state === 'waiting') {
      if (isOverdue(payout, seen.state, tx.now)) await this.askOperator(tx, payout, seen.detail);
      else await this.concerns.clear(tx, 'doubtful_payout', payout.id);
    }
    if (state === before) return;
    if (before === 'done' || before === 'failed') {
      await this.raiseDifference(
        tx,
        payout,
        `An operator had recorded another outcome for this payout. ${seen.detail}`
      );
    }
    if (state === 'done') return this.arrive(tx, payout);
    if (state === 'failed') {
      const fault = seen.state === 'returned' ? 'bank' : 'provider';
      return this.fail(tx, payout, fault, payout.providerError ?? seen.detail);
    }
    if (state === 'doubtful') {
      await changePayout(tx, payout, { state });
      await this.askOperator(tx, payout, seen.detail);
      await this.notices.inDoubt(tx, payout);
    }
    await this.payouts.review(tx, payout.payeeId);
  }

  askOperator(tx: Tx, payout: Payout, detail: string): Promise<void> {
    const facts = concernAboutPayout(payout, `${detail} ${payout.providerError ?? ''}`.trim());
    return this.concerns.raise(tx, 'doubtful_payout', payout.id, facts);
  }

  async arrive(tx: Tx, payout: Payout): Promise<void> {
    await this.end(tx, payout, 'done');
    await this.notices.sent(tx, payout);
  }

  async sendAgain(tx: Tx, payout: Payout): Promise<void> {
    await this.end(tx, payout, 'failed');
    await this.payouts.unblock(tx, payout.payeeId);
  }

  /** If the payee has given another account meanwhile, the money simply goes there. */
  async fail(tx: Tx, payout: Payout, fault: keyof typeof STOPS, detail: string): Promise<void> {
    const { payeeId: id, methodId } = payout;
    const isCurrent =
      methodId !== null && (await tx.manager.existsBy(PayoutAccount, { id, methodId }));
    if (isCurrent) {
      const { stop, kind } = STOPS[fault];
      await tx.manager.update(PayoutAccount, id, stop);
      await this.concerns.raise(tx, kind, id, concernAboutPayout(payout, detail));
    }
    await this.end(tx, payout, 'failed');
    if (fault === 'bank') await this.notices.returned(tx, payout, isCurrent);
  }

  private async end(tx: Tx, payout: Payout, state: 'done' | 'failed'): Promise<void> {
    await changePayout(tx, payout, { state });
    await this.concerns.clear(tx, 'doubtful_payout', payout.id);
    await this.concerns.clearIfStuck(tx, payout.id, payout.createdAt);
    await this.payouts.review(tx, payout.payeeId);
  }

  /** The provider may have had this id from an earlier request, for another amount or account. */
  private async adopt(
    tx: Tx,
    payout: Payout,
    { amount, methodId, ...seen }: ProviderPayout
  ): Promise<void> {
    const meant = payout.amount;
    await changePayout(tx, payout, {
      state: 'waiting',
      amount,
      createdAt: tx.now,
      providerError: seen.state === 'stalled' ? (seen.rejection ?? payout.providerError) : null,
      ...(methodId && methodId !== payout.methodId && { methodId, customerId: null, last4: null }),
    });
    await tx.rows(sql`
      UPDATE payout_accounts SET released_amount = greatest(0, released_amount - ${amount})
      WHERE id = ${payout.payeeId} AND withheld`);
    if (meant > 0) await this.concerns.clear(tx, 'blocked_payout', payout.payeeId);
    // Earnings that joined it after our request had left simply go in the next payout.
    if (amount === meant || (amount < meant && payout.sentAmounts.includes(amount))) return;
    const amounts = `${this.currency.text(amount)}, not ${this.currency.text(meant)}`;
    await this.raiseDifference(tx, payout, `The provider already had this payout, for ${amounts}.`);
  }

  private raiseDifference(tx: Tx, payout: Payout, what: string): Promise<void> {
    const facts = concernAboutPayout(payout, `${what} The ledger now follows the provider.`);
    return this.concerns.raise(tx, 'difference', payout.id, facts);
  }
}
