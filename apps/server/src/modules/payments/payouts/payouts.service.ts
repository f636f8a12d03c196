import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { DatabaseService, DeadlinesService, newId, type Tx } from '#platform';
import { MoneyConcernsService, type ConcernFacts } from '../concerns/money-concerns.service';
import { creditBalance } from '../ledger/balances.service';
import { post } from '../ledger/ledger-postings';
import { PaymentNoticesService } from '../payment-notices.service';
import { OutcomeUnknown, type ProviderTransfer } from '../provider/payment-provider';
import { PayoutProvider } from '../provider/payout-provider';
import { toProviderId } from '../provider/provider-id';
import { PROVIDER_LEASE_MS, ProviderCallsService } from '../provider/provider-calls.service';
import { transferProgress } from '../provider/transfer.rules';
import { PayoutAccount } from './payout-account.entity';
import { Payout } from './payout.entity';
import { UnclaimedEarningsService } from './unclaimed-earnings.service';

/** How long a bank may take to send back a transfer that it first accepted. */
export const RETURN_WINDOW_MS = 7 * DAY_MS;

/** Sends each payee's available balance to their bank, and sees the transfer through. */
@Injectable()
export class PayoutsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly provider: PayoutProvider,
    private readonly calls: ProviderCallsService,
    private readonly concerns: MoneyConcernsService,
    private readonly unclaimed: UnclaimedEarningsService,
    private readonly notices: PaymentNoticesService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'start payout',
      entity: PayoutAccount,
      column: 'payOutAt',
      handle: (tx, account) => this.start(tx, account),
    });
    this.deadlines.lease({
      name: 'sync payout',
      entity: Payout,
      column: 'checkAt',
      leaseMs: PROVIDER_LEASE_MS,
      concurrency: 4,
      handle: async (payout) => {
        const answer = await this.calls.ask(() => this.send(payout));
        await this.database.transaction((tx) => this.record(tx, payout, answer));
      },
    });
  }

  async payOutSoon(tx: Tx, payeeId: string): Promise<void> {
    await tx.manager.update(PayoutAccount, payeeId, { payOutAt: tx.now });
    await this.unclaimed.review(tx, payeeId);
  }

  /** Lifts the stop that a failed payout put on the account. */
  async resume(tx: Tx, payeeId: string): Promise<void> {
    await tx.manager.update(PayoutAccount, payeeId, { failing: false, payOutAt: tx.now });
    await this.concerns.clear(tx, 'failed_payout', payeeId);
    await this.unclaimed.review(tx, payeeId);
    this.notices.refresh(tx, [payeeId]);
  }

  private async start(
    tx: Tx,
    { id: payeeId, methodId, last4, failing }: PayoutAccount
  ): Promise<void> {
    if (!methodId || failing) return;
    const { amount } = await tx.one<{ amount: number }>(
      sql`SELECT ${creditBalance(payeeId, 'available')} AS amount`
    );
    if (amount <= 0) return;
    const id = newId();
    await tx.manager.insert(Payout, {
      id,
      payeeId,
      methodId,
      last4,
      amount,
      createdAt: tx.now,
      checkAt: tx.now,
    });
    await post(tx, { kind: 'Payout started', payoutId: id }, [
      ['available', payeeId, amount],
      ['sending', payeeId, -amount],
    ]);
    this.notices.refresh(tx, [payeeId]);
  }

  private async send({ id, payeeId, methodId, amount, state }: Payout): Promise<ProviderTransfer> {
    const known = await this.provider.findPayout(id);
    if (known) return known;
    if (state !== 'waiting' || !methodId) {
      throw new OutcomeUnknown('The provider does not know this payout.');
    }
    return this.provider.payOut(id, { customerId: payeeId, methodId }, amount);
  }

  private async record(
    tx: Tx,
    asked: Payout,
    answer: ProviderTransfer | OutcomeUnknown
  ): Promise<void> {
    const { id, payeeId, amount, createdAt } = asked;
    const payout = await tx.manager.findOneOrFail(Payout, {
      where: { id },
      lock: { mode: 'for_no_key_update' },
    });
    const { becomes, checkAt, detail } = transferProgress(asked, payout, answer, tx.now);
    const state = becomes ?? payout.state;
    const lastLook = shifted(createdAt, RETURN_WINDOW_MS);
    const audit = state === 'done' && lastLook > tx.now ? lastLook : null;
    await tx.manager.update(Payout, id, { state, checkAt: checkAt ?? audit });
    const facts = { memberId: payeeId, providerId: toProviderId('pout', id), amount, detail };
    // A transfer that the provider has accepted can rightly take days.
    if (state === 'waiting' && (answer instanceof OutcomeUnknown || lastLook <= tx.now)) {
      const unfinished = { ...facts, detail: `A payout is unfinished. ${detail}` };
      await this.concerns.raiseIfStuck(tx, id, createdAt, unfinished);
    }
    if (!becomes) return;
    await this.concerns.clearIfStuck(tx, id, createdAt);
    await post(tx, { kind: becomes === 'done' ? 'Payout sent' : 'Payout failed', payoutId: id }, [
      [payout.state === 'done' ? 'paid_out' : 'sending', payeeId, amount],
      [becomes === 'done' ? 'paid_out' : 'available', payeeId, -amount],
    ]);
    if (becomes === 'failed') await this.stop(tx, payout, facts);
    await this.notices.payoutEnded(tx, { ...payout, state });
    this.notices.refresh(tx, [payeeId]);
  }

  /** If the payee has given another account meanwhile, the money simply goes there. */
  private async stop(tx: Tx, { payeeId, methodId }: Payout, facts: ConcernFacts): Promise<void> {
    const account = await tx.row<{ failing: boolean }>(sql`
      UPDATE payout_accounts
      SET failing = failing OR method_id IS NOT DISTINCT FROM ${methodId}, pay_out_at = ${tx.now}
      WHERE id = ${payeeId} RETURNING failing`);
    if (account?.failing) await this.concerns.raise(tx, 'failed_payout', payeeId, facts);
    await this.unclaimed.review(tx, payeeId);
  }
}
