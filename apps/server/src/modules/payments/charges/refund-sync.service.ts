import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, Not, Repository } from 'typeorm';
import { DatabaseService, DeadlinesService, type Tx } from '#platform';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import {
  OutcomeUnknown,
  PaymentProvider,
  type ProviderTransfer,
} from '../provider/payment-provider';
import { toProviderId } from '../provider/provider-id';
import { PROVIDER_LEASE_MS, ProviderCallsService } from '../provider/provider-calls.service';
import { transferProgress } from '../provider/transfer.rules';
import { lockCharge, addToTimeline } from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { Refund } from './refund.entity';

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
      leaseMs: PROVIDER_LEASE_MS,
      concurrency: 4,
      handle: ({ id }) => this.run(id),
    });
  }

  run(id: string): Promise<void> {
    return this.calls.inTurn(id, async () => {
      const refund = await this.refundRepository.findOneBy({ id, checkAt: Not(IsNull()) });
      if (!refund) return;
      const answer = await this.calls.ask(() =>
        this.provider.refund(id, refund.holdId, refund.amount)
      );
      await this.database.transaction((tx) => this.record(tx, refund, answer));
    });
  }

  private async record(
    tx: Tx,
    asked: Refund,
    answer: ProviderTransfer | OutcomeUnknown
  ): Promise<void> {
    const records = await lockCharge(tx, { id: asked.chargeId });
    const refund = records.refunds.find(({ id }) => id === asked.id) as Refund;
    const { id, amount, createdAt } = refund;
    const { becomes, checkAt, detail } = transferProgress(asked, refund, answer, tx.now);
    refund.state = becomes ?? refund.state;
    await tx.manager.update(Refund, id, { state: refund.state, checkAt });
    const facts = {
      memberId: records.charge.payerId,
      chargeId: records.charge.id,
      providerId: toProviderId('rfnd', id),
      amount,
      detail,
    };
    if (refund.state === 'waiting') {
      const unfinished = { ...facts, detail: `A refund is unfinished. ${detail}` };
      await this.concerns.raiseIfStuck(tx, id, createdAt, unfinished);
    }
    if (!becomes) return;
    await this.concerns.clearIfStuck(tx, id, createdAt);
    if (becomes === 'failed') await this.concerns.raise(tx, 'failed_refund', id, facts);
    const cardId = records.holds.find((hold) => hold.id === refund.holdId)?.cardId;
    await addToTimeline(tx, records, becomes === 'done' ? 'refunded' : 'refund_failed', {
      amount,
      cardId,
    });
    await this.processor.advance(tx, records);
  }
}
