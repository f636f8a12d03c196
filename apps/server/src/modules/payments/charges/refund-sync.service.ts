import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { centsToDecimal } from '@tendnest/shared';
import { IsNull, Not, Repository } from 'typeorm';
import { DatabaseService, DeadlinesService, type Tx } from '#platform';
import { MoneyConcernsService, type ConcernFacts } from '../concerns/money-concerns.service';
import {
  OutcomeUnknown,
  PaymentProvider,
  type ProviderTransfer,
} from '../provider/payment-provider';
import { holdOffWebhooks } from '../provider/hold-off-webhooks';
import { toProviderId } from '../provider/provider-id';
import {
  nextLookUp,
  PROVIDER_LEASE_MS,
  ProviderCallsService,
} from '../provider/provider-calls.service';
import { transferProgress } from '../provider/transfer.rules';
import { lockCharge, addToTimeline, type LoadedCharge } from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { knownCardId } from './hold.rules';
import { Refund } from './refund.entity';

function concernAbout(
  { charge }: LoadedCharge,
  { id, amount }: Refund,
  detail: string
): ConcernFacts {
  const providerId = toProviderId('rfnd', id);
  return { memberId: charge.payerId, chargeId: charge.id, providerId, amount, detail };
}

/** Sees each refund through at the provider. */
@Injectable()
export class RefundSyncService implements OnModuleInit {
  constructor(
    @InjectRepository(Refund) private readonly refundRepository: Repository<Refund>,
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly provider: PaymentProvider,
    private readonly calls: ProviderCallsService,
    private readonly processor: ChargeProcessorService,
    private readonly concerns: MoneyConcernsService
  ) {}

  onModuleInit(): void {
    this.deadlines.lease({
      name: 'sync refund',
      entity: Refund,
      column: 'checkAt',
      pausesAfterRestore: true,
      leaseMs: PROVIDER_LEASE_MS,
      concurrency: 4,
      handle: ({ id }) => this.run(id),
    });
  }

  run(id: string): Promise<void> {
    return this.calls.inTurnUnlessPaused(id, async () => {
      const refund = await this.refundRepository.findOneBy({ id, checkAt: Not(IsNull()) });
      if (!refund) return;
      const answer = await this.calls.ask(() =>
        this.provider.refund(id, refund.holdId, refund.amount)
      );
      await this.database.transaction((tx) => this.record(tx, refund, answer));
    });
  }

  async end(
    tx: Tx,
    records: LoadedCharge,
    refund: Refund,
    { state, detail }: { state: 'done' | 'failed'; detail: string }
  ): Promise<void> {
    const { id, amount } = refund;
    if (refund.state === 'failed') await this.concerns.clear(tx, 'failed_refund', id);
    refund.state = state;
    await tx.manager.update(Refund, id, { state });
    await this.concerns.clearIfStuck(tx, id, refund.createdAt);
    if (state === 'failed')
      await this.concerns.raise(tx, 'failed_refund', id, concernAbout(records, refund, detail));
    const [cardId] = records.holds.filter((hold) => hold.id === refund.holdId).map(knownCardId);
    await addToTimeline(tx, records, state === 'done' ? 'refunded' : 'refund_failed', {
      amount,
      cardId,
    });
    await this.processor.advance(tx, records);
  }

  private async record(
    tx: Tx,
    asked: Refund,
    answer: ProviderTransfer | OutcomeUnknown
  ): Promise<void> {
    const records = await lockCharge(tx, { id: asked.chargeId });
    const refund = records.refunds.find(({ id }) => id === asked.id) as Refund;
    await holdOffWebhooks(tx, Refund, refund);
    if (refund.closedByHand || refund.state === 'failed' || refund.state === 'replaced')
      return this.recordAfterClosing(tx, records, refund, asked, answer);
    if (!(answer instanceof OutcomeUnknown)) await this.adoptAmount(tx, records, refund, answer);
    const { becomes, checkAt, detail } = transferProgress(asked, refund, answer, tx.now);
    await tx.manager.update(Refund, refund.id, { checkAt });
    if (becomes) return this.end(tx, records, refund, { state: becomes, detail });
    if (refund.state !== 'waiting') return;
    const facts = concernAbout(records, refund, `A refund is unfinished. ${detail}`);
    await this.concerns.raiseIfStuck(tx, refund.id, refund.createdAt, facts);
  }

  /** The id may have been used, for another amount, before the database was rewound. */
  private async adoptAmount(
    tx: Tx,
    records: LoadedCharge,
    refund: Refund,
    { amount = refund.amount }: ProviderTransfer
  ): Promise<void> {
    if (amount === refund.amount) return;
    const [theirs, ours] = [amount, refund.amount].map(centsToDecimal);
    const detail = `The provider already had this refund, for ${theirs} and not ${ours}. The ledger now follows it.`;
    refund.amount = amount;
    await tx.manager.update(Refund, refund.id, { amount });
    await this.concerns.raise(
      tx,
      'difference',
      refund.holdId,
      concernAbout(records, refund, detail)
    );
  }

  /** A processor can report that a refund went through after it was called failed. */
  private async recordAfterClosing(
    tx: Tx,
    records: LoadedCharge,
    refund: Refund,
    asked: Refund,
    answer: ProviderTransfer | OutcomeUnknown
  ): Promise<void> {
    const unanswered = answer instanceof OutcomeUnknown;
    // Only a webhook proves that the provider has it, and that asking again won't make it.
    const checkAt =
      unanswered && refund.webhookCount > 0 ? nextLookUp(refund.createdAt, tx.now) : null;
    const wentThrough = !unanswered && answer.state === 'done' && refund.state !== 'done';
    // A slow answer may be older than the failure.
    const outdated =
      refund.webhookCount !== asked.webhookCount || (wentThrough && refund.state !== asked.state);
    await tx.manager.update(Refund, refund.id, { checkAt: outdated ? tx.now : checkAt });
    if (outdated || !wentThrough) return;
    if (refund.state === 'failed')
      return this.end(tx, records, refund, { ...answer, state: 'done' });
    const detail =
      'A refund that was recorded as failed has gone through after it was sent again. Check whether the client got both.';
    await this.concerns.raise(
      tx,
      'difference',
      refund.holdId,
      concernAbout(records, refund, detail)
    );
  }
}
