import { Injectable } from '@nestjs/common';
import { EventsService, Refusal, type Tx } from '#platform';
import { raisedBy } from '../session-account/price.rules';
import { ChargeProcessorService } from './charge-processor.service';
import { lockCharge } from './charge-records';
import { captureKept } from './charges.events';

/** An operator's two answers to money that the provider captured and that was not due. */
@Injectable()
export class UnexpectedCapturesService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly events: EventsService
  ) {}

  async refund(tx: Tx, chargeId: string): Promise<void> {
    const records = await lockCharge(tx, { id: chargeId });
    records.charge.unexpectedAmount = 0;
    await this.processor.advance(tx, records);
  }

  /** Makes it due, as far as the session's price allows. Resolves to the amount kept. */
  async keep(tx: Tx, chargeId: string): Promise<number> {
    const records = await lockCharge(tx, { id: chargeId });
    const { charge } = records;
    if (!charge.payeeId) {
      throw Refusal.conflict(
        'no_caregiver',
        'No caregiver took this request, so its payment can only be refunded.'
      );
    }
    const due = charge.dueAmount ?? charge.amount;
    const kept = Math.min(charge.unexpectedAmount, charge.amount - due);
    if (kept === 0) {
      throw Refusal.conflict(
        'paid_in_full',
        'This session is already paid in full, so the rest can only be refunded.'
      );
    }
    Object.assign(charge, raisedBy(charge, kept));
    // The payer's time to dispute it starts now.
    if (!charge.matured) charge.payoutDueAt = null;
    await this.processor.advance(tx, records);
    const { reference, position } = charge;
    if (position === 0) await this.events.emit(tx, captureKept, { reference, paid: due + kept });
    return kept;
  }
}
