import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { Tx } from '#platform';
import { loadCharge, type LoadedCharge } from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { Charge } from './charge.entity';
import { isActive } from './hold.rules';
import { PaymentOrder } from './payment-order.entity';

/** A payer's own tries at a debt, or at a later hold that did not go through. */
@Injectable()
export class PaymentRetriesService {
  constructor(private readonly processor: ChargeProcessorService) {}

  /** The card also takes over the rest of the order. */
  async retry(tx: Tx, records: LoadedCharge, cardId: string): Promise<void> {
    const { charge, order, holds } = records;
    const underWay = holds.some(
      (hold) => isActive(hold) && hold.state !== 'held' && hold.cardId === cardId
    );
    if (charge.status !== 'failed' || order.state !== 'authorised' || underWay) return;
    order.cardId = cardId;
    await tx.manager.update(PaymentOrder, order.id, { cardId });
    await this.processor.advance(tx, records, { retry: true });
  }

  /** Debts are left out: money leaves a new card only when its owner asks. */
  async retryDeclinedHolds(tx: Tx, payerId: string, cardId: string): Promise<void> {
    const declined = await tx.manager.findBy(Charge, {
      payerId,
      status: 'failed',
      dueAmount: IsNull(),
    });
    for (const { id } of declined) await this.retry(tx, await loadCharge(tx, { id }), cardId);
  }
}
