import { Injectable } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { EventsService, type Tx } from '#platform';
import { StoredCard } from '../cards/card.entity';
import type { ProviderPayment } from '../provider/payment-provider';
import { triesAhead } from './charge-plan.rules';
import { ChargeProcessorService } from './charge-processor.service';
import type { LoadedCharge } from './charge-records';
import { changeHoldAnswered } from './charges.events';
import { HoldNoticesService } from './hold-notices.service';
import type { Hold } from './hold.entity';
import { knownCardId } from './hold.rules';

const securesSession = ({ charge }: LoadedCharge, hold: Hold): boolean =>
  hold.purpose === 'ahead' && hold.wanted === 'hold' && charge.dueAmount === null;

/** What a bank's answer to a hold leads to: a mark on the card, another try, or a warning. */
@Injectable()
export class HoldFollowUpsService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly events: EventsService,
    private readonly notices: HoldNoticesService
  ) {}

  async stateChanged(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    seen: ProviderPayment
  ): Promise<void> {
    const { state } = hold;
    const cardId = knownCardId(hold);
    const { changeId } = records.charge;
    if (changeId) await this.events.emit(tx, changeHoldAnswered, { changeId });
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
    { reason, needsApproval }: ProviderPayment
  ): Promise<void> {
    // Its payer saw it fail, and may have refused it on purpose.
    if (hold.onSession) return;
    const { charge } = records;
    const { purpose, amount, cardId } = hold;
    const secures = securesSession(records, hold);
    const isForChange = purpose === 'change' && hold.wanted === 'hold';
    const isLater = secures || isForChange || purpose === 'fresh' || purpose === 'debt';
    if (needsApproval && hold.state === 'declined' && (isLater || purpose === 'confirmation')) {
      return this.processor.addHold(tx, records, { purpose, amount, cardId, onSession: true });
    }

    const cards = await tx.manager.findBy(StoredCard, { ownerId: charge.payerId });
    const card = cards.find(({ id }) => id === cardId);
    if (card && reason) await tx.manager.update(StoredCard, card.id, { failure: reason });
    const fallback = cards.find((each) => each.isDefault && each !== card);
    if (fallback && isLater) {
      if (card && !card.failure) await this.notices.tryingDefault(tx, charge, card, fallback);
      return this.processor.addHold(tx, records, { purpose, amount, cardId: fallback.id });
    }
    // A card that declines every retry is news only once.
    const firstDecline = triesAhead(records).find(
      (each) => each.state === 'declined' && each.cardId === cardId && each.reason === hold.reason
    );
    if (secures && firstDecline === hold) await this.notices.needsPayer(tx, records);
  }
}
