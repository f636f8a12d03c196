import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull, Not, Repository } from 'typeorm';
import { Clock, DatabaseService, DeadlinesService, type Tx } from '#platform';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { OutcomeUnknown } from '../provider/payment-provider';
import { PayoutProvider, type ProviderPayout, type Refused } from '../provider/payout-provider';
import {
  nextLookUp,
  PROVIDER_LEASE_MS,
  ProviderCallsService,
} from '../provider/provider-calls.service';
import { PayoutNoticesService } from './payout-notices.service';
import { PayoutRecorderService } from './payout-recorder.service';
import { changePayout, concernAboutPayout, lockPayout } from './payout-records';
import { Payout } from './payout.entity';
import { isOverdue, LATE_REQUEST_MS } from './payout.rules';

/** How long the provider is still asked about a payout that an operator has closed. */
const WATCH_CLOSED_MS = 30 * DAY_MS;

type Found = ProviderPayout | Refused | undefined;

/** Sees each payout through at the provider. */
@Injectable()
export class PayoutSyncService implements OnModuleInit {
  constructor(
    @InjectRepository(Payout) private readonly payoutRepository: Repository<Payout>,
    private readonly clock: Clock,
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly provider: PayoutProvider,
    private readonly calls: ProviderCallsService,
    private readonly concerns: MoneyConcernsService,
    private readonly recorder: PayoutRecorderService,
    private readonly notices: PayoutNoticesService
  ) {}

  onModuleInit(): void {
    this.deadlines.lease({
      name: 'sync payout',
      entity: Payout,
      column: 'checkAt',
      pausesAfterRestore: true,
      leaseMs: PROVIDER_LEASE_MS,
      concurrency: 4,
      handle: ({ id }) => this.run(id),
    });
  }

  run(id: string): Promise<void> {
    return this.calls.inTurnUnlessPaused(id, async () => {
      const payout = await this.payoutRepository.findOneBy({ id, checkAt: Not(IsNull()) });
      if (!payout) return;
      const found = await this.ask(payout, () => this.send(payout));
      if (found?.state !== 'stalled') return;
      // Left alone, it could still be started at the provider after we had sent another.
      const isOld =
        payout.state !== 'unsent' && shifted(payout.createdAt, LATE_REQUEST_MS) <= this.clock.now();
      if (found.rejection || isOld) await this.ask(payout, () => this.provider.cancelPayout(id));
    });
  }

  private async send({ id, customerId, methodId, amount, state }: Payout): Promise<Found> {
    const known = await this.provider.findPayout(id);
    if (known || state !== 'unsent' || amount === 0 || !customerId || !methodId) return known;
    // A suspension or a change of bank may have come during the look-up.
    const unchanged = await this.database.row(sql`
      UPDATE payouts SET sent_amounts = array_remove(sent_amounts, amount) || amount
      WHERE id = ${id} AND method_id = ${methodId} AND amount = ${amount} RETURNING id`);
    if (!unchanged) return undefined;
    return this.provider.payOut(id, { customerId, methodId }, amount);
  }

  private async ask(asked: Payout, call: () => Promise<Found>): Promise<Found> {
    const answer = await this.calls.ask(call);
    await this.database.transaction(async (tx) => {
      const payout = await lockPayout(tx, asked);
      if (answer instanceof OutcomeUnknown) await this.recordSilence(tx, payout, answer.message);
      else await this.record(tx, payout, answer);
      await changePayout(tx, payout, { checkAt: this.nextCheck(asked, payout, answer, tx.now) });
    });
    return answer instanceof OutcomeUnknown ? undefined : answer;
  }

  private async record(tx: Tx, payout: Payout, found: Found): Promise<void> {
    await this.concerns.clearIfStuck(tx, payout.id, payout.createdAt);
    if (!found) {
      if (payout.state !== 'waiting') return;
      return this.recorder.askOperator(tx, payout, 'The provider does not know this payout.');
    }
    if (found.state !== 'refused') return this.recorder.follow(tx, payout, found);
    if (payout.state !== 'unsent' || payout.amount === 0) return;
    await changePayout(tx, payout, { providerError: found.detail });
    await this.concerns.raise(
      tx,
      'blocked_payout',
      payout.payeeId,
      concernAboutPayout(payout, found.detail)
    );
    this.notices.refresh(tx, payout.payeeId);
  }

  private async recordSilence(tx: Tx, payout: Payout, detail: string): Promise<void> {
    if (payout.state === 'unsent' && payout.amount > 0) {
      await changePayout(tx, payout, { providerError: detail });
      const facts = concernAboutPayout(payout, `A payout is unfinished. ${detail}`);
      await this.concerns.raiseIfStuck(tx, payout.id, payout.createdAt, facts);
    } else if (payout.state === 'waiting' && isOverdue(payout, 'pending', tx.now)) {
      await this.recorder.askOperator(tx, payout, detail);
    }
  }

  private nextCheck(
    asked: Payout,
    payout: Payout,
    answer: Found | OutcomeUnknown,
    now: Date
  ): Date | null {
    const { state, amount, createdAt } = payout;
    if (payout.finalAtProvider) return null;
    const hasChanged = amount !== asked.amount || payout.methodId !== asked.methodId;
    if (state === 'unsent' && amount > 0 && hasChanged) return now;
    if (payout.webhookCount !== asked.webhookCount) return now;
    const isClosed = state === 'done' || state === 'failed';
    const isOver = isClosed ? shifted(createdAt, WATCH_CLOSED_MS) <= now : amount === 0 && !answer;
    return isOver ? null : nextLookUp(createdAt, now);
  }
}
