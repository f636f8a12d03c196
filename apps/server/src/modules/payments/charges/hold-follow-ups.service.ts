import { Injectable } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import type { Tx } from '#platform';
import { StoredCard } from '../cards/card.entity';
import type { ProviderPayment } from '../provider/payment-provider';
import { triesAhead } from './charge-plan.rules';
import { ChargeProcessorService } from './charge-processor.service';
import type { LoadedCharge } from './charge-records';
import { HoldNoticesService } from './hold-notices.service';
import type { Hold } from './hold.entity';

const securesSession = ({ charge }: LoadedCharge, hold: Hold): boolean =>
  hold.purpose === 'ahead' && hold.wanted === 'hold' && charge.dueAmount === null;

/** What a bank's answer to a hold leads to: a mark on the card, another try, or a warning. */
@Injectable()
export class HoldFollowUpsService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly notices: HoldNoticesService
  ) {}

  async stateChanged(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    seen: ProviderPayment
  ): Promise<void> {
    const { state, cardId } = hold;
    if (state === 'held' && cardId) {
      await tx.manager.update(
        StoredCard,
        { id: cardId, failure: Not(IsNull()) },
        { failure: null }
      );
    } else if (state === 'challenged' && securesSession(records, hold)) {
      await this.notices.needsPayer(tx, records);
    } else if (state === 'declined' || state === 'capture_failed') {
      await this.failed(tx, records, hold, seen);
    }
  }

  private async failed(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    { reason }: ProviderPayment
  ): Promise<void> {
    const { charge } = records;
    const { purpose, amount } = hold;
    const cards = await tx.manager.findBy(StoredCard, { ownerId: charge.payerId });
    const card = cards.find(({ id }) => id === hold.cardId);
    if (card && reason) await tx.manager.update(StoredCard, card.id, { failure: reason });

    const secures = securesSession(records, hold);
    const fallback = cards.find((each) => each.isDefault && each !== card);
    if (fallback && (secures || purpose === 'fresh' || purpose === 'debt')) {
      if (card && !card.failure) await this.notices.tryingDefault(tx, charge, card, fallback);
      return this.processor.addHold(tx, records, { purpose, amount, cardId: fallback.id });
    }
    // A card that declines every retry is news only once.
    const firstDecline = triesAhead(records).find(
      (each) => each.state === 'declined' && each.cardId === hold.cardId
    );
    if (secures && firstDecline === hold) await this.notices.needsPayer(tx, records);
  }
}
