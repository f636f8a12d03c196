import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In, MoreThan } from 'typeorm';
import { DeadlinesService, type Tx } from '#platform';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { creditBalance } from '../ledger/balances.service';
import { PayoutAccount } from './payout-account.entity';
import { PayoutNoticesService } from './payout-notices.service';
import { changePayout, lockPayoutAccount } from './payout-records';
import { Payout } from './payout.entity';
import { LATE_REQUEST_MS, payoutId } from './payout.rules';
import { UnclaimedEarningsService } from './unclaimed-earnings.service';

const REMIND_AFTER_MS = 3 * DAY_MS;

/** Decides how much of a payee's balance goes out next, and to which account. */
@Injectable()
export class PayoutsService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly concerns: MoneyConcernsService,
    private readonly unclaimed: UnclaimedEarningsService,
    private readonly notices: PayoutNoticesService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'start payout',
      entity: PayoutAccount,
      column: 'payOutAt',
      pausesAfterRestore: true,
      handle: (tx, account) => this.prepare(tx, account),
    });
  }

  async payOutSoon(tx: Tx, payeeId: string): Promise<void> {
    await tx.manager.update(PayoutAccount, payeeId, { payOutAt: tx.now });
    await this.unclaimed.review(tx, payeeId);
  }

  /** For a change that must reach an unsent payout before the provider does. */
  async review(tx: Tx, payeeId: string): Promise<void> {
    const account = await lockPayoutAccount(tx, payeeId);
    if (account) await this.prepare(tx, account);
    await this.unclaimed.review(tx, payeeId);
    this.notices.refresh(tx, payeeId);
  }

  /** Lifts the stop that a failed payout put on the account, whoever was at fault. */
  async resume(tx: Tx, payeeId: string): Promise<void> {
    await tx.manager.update(PayoutAccount, payeeId, { failing: false });
    await this.concerns.clear(tx, 'failed_payout', payeeId);
    await this.unblock(tx, payeeId);
  }

  /** Lifts only the stop for a fault at the provider. */
  async unblock(tx: Tx, payeeId: string): Promise<void> {
    await tx.manager.update(PayoutAccount, payeeId, { paused: false });
    const unsent = { payeeId, state: 'unsent', amount: MoreThan(0) };
    const { affected } = await tx.manager.update(Payout, unsent, { providerError: null });
    // An unsent payout stays listed until the provider takes it.
    if (!affected) await this.concerns.clear(tx, 'blocked_payout', payeeId);
    await this.review(tx, payeeId);
  }

  private async prepare(tx: Tx, account: PayoutAccount): Promise<void> {
    const { id: payeeId, customerId, methodId, last4 } = account;
    const open = await tx.manager.findBy(Payout, { payeeId, state: In(['unsent', 'doubtful']) });
    const unsent = open.find(({ state }) => state === 'unsent');
    const { available } = await tx.one<{ available: number }>(
      sql`SELECT ${creditBalance(payeeId, 'available')} AS available`
    );
    const due = await this.withhold(tx, account, Math.max(0, available + (unsent?.amount ?? 0)));
    if (due > 0 && methodId && !customerId && !account.askForDetailsAt) {
      const askForDetailsAt = shifted(tx.now, REMIND_AFTER_MS);
      await tx.manager.update(PayoutAccount, payeeId, { askForDetailsAt });
    }
    const inDoubt = open.some((payout) => payout !== unsent && payout.methodId === methodId);
    const amount = account.status === 'active' && !account.paused && !inDoubt ? due : 0;
    if (amount > 0) {
      const payout = unsent ?? (await this.addPayout(tx, payeeId));
      const createdAt = payout.amount > 0 ? payout.createdAt : tx.now;
      await changePayout(tx, payout, {
        amount,
        customerId,
        methodId,
        last4,
        createdAt,
        checkAt: tx.now,
      });
      this.notices.refresh(tx, payeeId);
    } else if (unsent?.amount) {
      await changePayout(tx, unsent, { amount, checkAt: shifted(tx.now, LATE_REQUEST_MS) });
      await this.concerns.clear(tx, 'stuck', unsent.id);
      if (!account.paused) await this.concerns.clear(tx, 'blocked_payout', payeeId);
      this.notices.refresh(tx, payeeId);
    }
  }

  /** Lists what waits for an operator's release, and resolves to the rest. */
  private async withhold(
    tx: Tx,
    { id, withheld, releasedAmount }: PayoutAccount,
    due: number
  ): Promise<number> {
    if (!withheld) return due;
    if (due <= releasedAmount) {
      await this.concerns.clear(tx, 'withheld', id);
      return due;
    }
    await this.concerns.raise(tx, 'withheld', id, {
      memberId: id,
      amount: due - releasedAmount,
      detail: 'This caregiver was suspended, so their earnings wait for you.',
    });
    return releasedAmount;
  }

  private async addPayout(tx: Tx, payeeId: string): Promise<Payout> {
    const sequence = ((await tx.manager.maximum(Payout, 'sequence', { payeeId })) ?? 0) + 1;
    const payout = tx.manager.create(Payout, {
      id: payoutId(payeeId, sequence),
      payeeId,
      sequence,
      amount: 0,
      state: 'unsent',
      finalAtProvider: false,
      createdAt: tx.now,
    });
    await tx.manager.insert(Payout, payout);
    return payout;
  }
}
