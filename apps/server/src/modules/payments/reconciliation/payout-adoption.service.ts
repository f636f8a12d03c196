import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { NotificationsService } from '#modules/notifications';
import { CurrencyService, DatabaseService, type Tx } from '#platform';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { creditBalance } from '../ledger/balances.service';
import { PayoutAccount } from '../payouts/payout-account.entity';
import { bankDetailsKey } from '../payouts/payout-notices.service';
import { PayoutRecorderService } from '../payouts/payout-recorder.service';
import { concernAboutPayout, lockPayoutAccount } from '../payouts/payout-records';
import { Payout } from '../payouts/payout.entity';
import { RETURN_WINDOW_MS } from '../payouts/payout.rules';
import { PayoutsService } from '../payouts/payouts.service';
import { PayoutProvider, type ProviderPayout } from '../provider/payout-provider';
import { persistently } from '../provider/persistently';
import { ProviderErasure } from '../provider/provider-erasure.entity';
import { ProviderErasuresService } from '../provider/provider-erasures.service';
import { toProviderId } from '../provider/provider-id';

/** Brings a payee's payouts and bank account up to what the provider did in the lost time. */
@Injectable()
export class PayoutAdoptionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly currency: CurrencyService,
    private readonly notifications: NotificationsService,
    private readonly provider: PayoutProvider,
    private readonly erasures: ProviderErasuresService,
    private readonly concerns: MoneyConcernsService,
    private readonly payouts: PayoutsService,
    private readonly recorder: PayoutRecorderService
  ) {}

  /** Resolves to a line for it, if it was adopted. Take one payee's payouts oldest first. */
  async adopt(id: string, payeeId: string | null): Promise<string[]> {
    const seen = await persistently(() => this.provider.findPayout(id));
    if (!seen) return [];
    return this.database.transaction(async (tx) => {
      if (!payeeId) return this.list(tx, id, seen).then(() => []);
      const account = await lockPayoutAccount(tx, payeeId);
      const payout =
        (await tx.manager.findOneBy(Payout, { id })) ??
        (await this.addLostPayout(tx, { id, payeeId, amount: seen.amount }, account));
      if (payout.state !== 'unsent') return [];
      await this.recorder.follow(tx, payout, seen);
      await tx.manager.update(Payout, id, { checkAt: tx.now });
      await this.checkEarned(tx, payout);
      return [
        `Payout ${toProviderId('pout', id)}: ${this.currency.text(seen.amount)} ${seen.state}`,
      ];
    });
  }

  /** A customer that the records lack is a bank account given in the lost time, so ours is old. */
  dropReplacedAccount(payeeId: string, customerId: string): Promise<string[]> {
    return this.database.transaction(async (tx) => {
      const account = await lockPayoutAccount(tx, payeeId);
      const isKnown =
        account?.customerId === customerId ||
        (await tx.manager.existsBy(ProviderErasure, { providerId: customerId }));
      if (isKnown) return [];
      for (const stale of [customerId, account?.customerId ?? []].flat())
        await this.erasures.schedule(tx, 'customer', stale, RETURN_WINDOW_MS);
      const none = { customerId: null, methodId: null, last4: null };
      await tx.manager.update(PayoutAccount, payeeId, none);
      await this.payouts.review(tx, payeeId);
      await this.notifications.send(tx, [payeeId], {
        kind: 'payout_account_lost',
        title: 'Please enter your bank details again',
        body: 'A fault on our side lost the details that you recently gave us. Add them under Earnings in the app. Your earnings wait in your balance until then.',
        subject: { type: 'earnings' },
        vital: true,
        key: bankDetailsKey(payeeId),
      });
      return [`Bank account ${customerId}: the caregiver is asked for it again`];
    });
  }

  /** Answers with it as unsent and empty, since the ledger has none of it yet. */
  private async addLostPayout(
    tx: Tx,
    lost: Pick<Payout, 'id' | 'payeeId' | 'amount'>,
    account: PayoutAccount | null
  ): Promise<Payout> {
    const { customerId = null, methodId = null, last4 = null } = account ?? {};
    const last = await tx.manager.maximum(Payout, 'sequence', { payeeId: lost.payeeId });
    const payout = tx.manager.create(Payout, {
      ...lost,
      sequence: (last ?? 0) + 1,
      customerId,
      methodId,
      last4,
      state: 'waiting',
      finalAtProvider: false,
      createdAt: tx.now,
    });
    await tx.manager.insert(Payout, payout);
    return { ...payout, state: 'unsent', amount: 0, sentAmounts: [] };
  }

  /** That the records did not expect a lost payout is no difference, but that it is unearned is. */
  private async checkEarned(tx: Tx, payout: Payout): Promise<void> {
    const { left } = await tx.one<{ left: number }>(
      sql`SELECT ${creditBalance(payout.payeeId, 'pending', 'frozen', 'available')} AS left`
    );
    if (left >= 0) return this.concerns.clear(tx, 'difference', payout.id);
    const detail = `This payout was made after the backup, and is ${this.currency.text(-left)} more than the records show as earned. That comes off later earnings, so pay it back by hand if it was for care that the restore lost.`;
    await this.concerns.raise(tx, 'difference', payout.id, concernAboutPayout(payout, detail));
  }

  private async list(tx: Tx, id: string, { amount, state, detail }: ProviderPayout): Promise<void> {
    if (state === 'cancelled') return;
    await this.concerns.raise(tx, 'unknown_payout', id, {
      memberId: null,
      providerId: toProviderId('pout', id),
      amount,
      detail: `This was for a caregiver who joined after the backup. ${detail}`,
    });
  }
}
