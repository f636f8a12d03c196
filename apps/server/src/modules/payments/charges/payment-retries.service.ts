import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { Tx } from '#platform';
import { cardOfOrder, chooseCard, ownCardId } from '../cards/choose-card';
import { PaymentNoticesService } from '../payment-notices.service';
import { loadCharge, lockPayer, type LoadedCharge } from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { Charge } from './charge.entity';
import { isActive } from './hold.rules';
import { PaymentOrder } from './payment-order.entity';

/** A payer's own tries at a debt, or at a later hold that did not go through. */
@Injectable()
export class PaymentRetriesService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly notices: PaymentNoticesService
  ) {}

  /** A card that is named also takes over the rest of the order. */
  async retry(tx: Tx, records: LoadedCharge, namedCardId: string | undefined): Promise<void> {
    const { id, payerId } = records.order;
    const card = await chooseCard(tx, payerId, namedCardId ?? (await cardOfOrder(tx, id)));
    const tried = await this.tryCard(tx, records, card.id);
    if (tried && namedCardId)
      await tx.manager.update(PaymentOrder, id, { cardId: ownCardId(card) });
  }

  async changeCard(
    tx: Tx,
    order: { orderId: string; payerId: string },
    cardId: string
  ): Promise<void> {
    await lockPayer(tx, order.payerId);
    const card = await chooseCard(tx, order.payerId, cardId);
    await tx.manager.update(PaymentOrder, order.orderId, { cardId: ownCardId(card) });
    await this.retryDeclinedHolds(tx, order, cardId);
    this.notices.refresh(tx, [order.payerId]);
  }

  /** Debts are left out: adding or choosing a card takes no money from it. */
  async retryDeclinedHolds(
    tx: Tx,
    among: { payerId: string; orderId?: string },
    cardId: string
  ): Promise<void> {
    const declined = await tx.manager.findBy(Charge, {
      ...among,
      status: 'failed',
      dueAmount: IsNull(),
    });
    for (const { id } of declined) await this.tryCard(tx, await loadCharge(tx, { id }), cardId);
  }

  private async tryCard(tx: Tx, records: LoadedCharge, cardId: string): Promise<boolean> {
    const { charge, order, holds } = records;
    const underWay = holds.some(
      (hold) => isActive(hold) && hold.state !== 'held' && hold.cardId === cardId
    );
    if (charge.status !== 'failed' || order.state !== 'authorised' || underWay) return false;
    await this.processor.advance(tx, records, { retry: true, cardId });
    return true;
  }
}
