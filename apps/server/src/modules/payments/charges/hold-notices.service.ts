import { Injectable } from '@nestjs/common';
import { dayAndTimeText } from '@tendnest/shared';
import { IsNull } from 'typeorm';
import { readerZoneOf } from '#modules/accounts';
import { CurrencyService, type Tx } from '#platform';
import type { StoredCard } from '../cards/card.entity';
import { cardTroubleKey, PaymentNoticesService, sessionOf } from '../payment-notices.service';
import type { ChargeRecords } from './charge-plan.rules';
import { loadCharge } from './charge-records';
import { Charge } from './charge.entity';
import { readLatestTry, type LatestTry } from './latest-try.views';

/** What a payer is told when a hold does not go through. */
@Injectable()
export class HoldNoticesService {
  constructor(
    private readonly currency: CurrencyService,
    private readonly notices: PaymentNoticesService
  ) {}

  async needsPayer(tx: Tx, records: ChargeRecords): Promise<void> {
    await this.warn(tx, records.charge, await readLatestTry(tx, records));
  }

  /** A session has been lost, so a warning already given about its neighbour said too little. */
  async bookingAtStake(tx: Tx, orderId: string): Promise<void> {
    const troubled = await tx.manager.findBy(Charge, {
      orderId,
      status: 'failed',
      dueAmount: IsNull(),
    });
    for (const charge of troubled) {
      const latest = await readLatestTry(tx, await loadCharge(tx, { id: charge.id }));
      if (latest.endsBooking) await this.warn(tx, charge, latest);
    }
  }

  tryingDefault(tx: Tx, charge: Charge, declined: StoredCard, next: StoredCard): Promise<void> {
    return this.notices.tellPayer(tx, charge, {
      kind: 'default_card_tried',
      title: `${declined.label} was declined`,
      body: `We're trying your default card, ${next.label}, for ${sessionOf(charge)}.`,
    });
  }

  private async warn(tx: Tx, charge: Charge, latest: LatestTry): Promise<void> {
    const { outcome, secureBy, triedCard, endsBooking } = latest;
    if (!secureBy) return;
    const what = `${this.currency.text(charge.amount)} on ${triedCard ?? 'your card'} for ${sessionOf(charge)}`;
    const orElse = endsBooking
      ? 'the whole booking ends and all its remaining sessions are cancelled'
      : 'the session is cancelled';
    const readerZone = await readerZoneOf(tx, charge.payerId);
    const deadline = `by ${dayAndTimeText(secureBy, charge.timeZone, readerZone)}, or ${orElse}`;
    await this.notices.tellPayer(tx, charge, {
      urgent: true,
      deadline: secureBy,
      key: cardTroubleKey(charge),
      ...(outcome.status === 'challenge'
        ? {
            kind: 'hold_challenged',
            title: 'Your bank needs your approval',
            body: `Approve the hold of ${what} ${deadline}.`,
          }
        : {
            kind: 'hold_declined',
            title: 'Your card was declined',
            body: `We couldn't hold ${what}. Use another card ${deadline}.`,
          }),
    });
  }
}
