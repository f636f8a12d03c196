import { Injectable, type OnModuleInit } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { Database, Deadlines, type Tx } from '#platform';
import { MoneyConcerns } from '../concerns/money-concerns';
import {
  OutcomeUnknown,
  PaymentProvider,
  type ProviderTransfer,
} from '../provider/payment-provider';
import { toProviderId } from '../provider/provider-id';
import { PROVIDER_LEASE_MS, ProviderWork } from '../provider/provider-work';
import { transferProgress } from '../provider/transfer-progress';
import { openFile, recordMoment } from './charge-files';
import { ChargeKeeper } from './charge-keeper';
import { Refund } from './refund.entity';

/** Sees each refund through at the provider. */
@Injectable()
export class RefundSync implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly deadlines: Deadlines,
    private readonly provider: PaymentProvider,
    private readonly work: ProviderWork,
    private readonly keeper: ChargeKeeper,
    private readonly concerns: MoneyConcerns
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
    return this.work.inTurn(id, async () => {
      const refund = await this.database.manager.findOneBy(Refund, { id, checkAt: Not(IsNull()) });
      if (!refund) return;
      const answer = await this.work.ask(() =>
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
    const file = await openFile(tx, { id: asked.chargeId });
    const refund = file.refunds.find(({ id }) => id === asked.id) as Refund;
    const { id, amount, createdAt } = refund;
    const { becomes, checkAt, detail } = transferProgress(asked, refund, answer, tx.now);
    refund.state = becomes ?? refund.state;
    await tx.manager.update(Refund, id, { state: refund.state, checkAt });
    const facts = {
      memberId: file.charge.payerId,
      chargeId: file.charge.id,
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
    const cardId = file.holds.find((hold) => hold.id === refund.holdId)?.cardId;
    await recordMoment(tx, file, becomes === 'done' ? 'refunded' : 'refund_failed', {
      amount,
      cardId,
    });
    await this.keeper.review(tx, file);
  }
}
