import { Injectable } from '@nestjs/common';
import type { AccountStage, ChargeState, SessionAccountInCents } from '@tendnest/shared';
import { In } from 'typeorm';
import { derivedId, Refusal, type Queryable, type Tx } from '#platform';
import { cardOfOrder, chooseCard } from '../cards/choose-card';
import { ChargeProcessorService } from '../charges/charge-processor.service';
import {
  addToTimeline,
  chargesOfSession,
  loadCharge,
  lockCharge,
  lockChargesOfSession,
} from '../charges/charge-records';
import { stateOf } from '../charges/charge-state.rules';
import { Charge } from '../charges/charge.entity';
import { assertRefundable } from '../charges/refund.rules';
import { TimelineEntry } from '../charges/timeline-entry.entity';
import { MoneyConcern } from '../concerns/money-concern.entity';
import { ProviderCallsService } from '../provider/provider-calls.service';
import {
  decidedAt,
  raisedBy,
  reducedBy,
  spread,
  sumOf,
  totalOf,
  type PriceItem,
} from './price.rules';
import { accountOf } from './session-account.rules';

interface RefundRequest {
  /** All that is left, unless given. */
  amount?: number;
  /** The one charge to take it from. */
  position?: number;
  requestId?: string;
}

/** What concerns all of a session's charges: the one for its care, and one for each settling up. */
@Injectable()
export class SessionChargesService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly calls: ProviderCallsService
  ) {}

  /** Collects these items in one charge, at the session's fee rate. Gives that charge's position. */
  async add(tx: Tx, reference: string, endsAt: Date, items: PriceItem[]): Promise<number> {
    const earlier = await lockChargesOfSession(tx, reference);
    const [care] = earlier;
    const { orderId, payerId, payeeId, careType, timeZone, startsAt, feePercent } = care;
    const position = earlier.length;
    const id = derivedId(care.id, `charge ${position} ${care.lostPayments}`);
    const amount = sumOf(items);
    const terms = { orderId, payerId, payeeId, careType, timeZone, startsAt, endsAt, feePercent };
    await tx.manager.insert(Charge, { ...terms, id, reference, position, items, amount });
    const records = await loadCharge(tx, { id });
    Object.assign(records.charge, decidedAt(records.charge));
    records.charge.disputed = earlier.some(({ disputed }) => disputed);
    await this.processor.advance(tx, records);
    return position;
  }

  /** Collects, after all, for care that had been let off as missed. */
  async reinstate(tx: Tx, reference: string): Promise<void> {
    const records = await lockCharge(tx, { reference });
    Object.assign(records.charge, raisedBy(records.charge, sumOf(records.charge.reductions)));
    await this.processor.advance(tx, records);
  }

  /** Holds back each capture, or its earnings, until `resolve`. Those already due stay out of it. */
  async freeze(tx: Tx, reference: string): Promise<void> {
    const charges = await lockChargesOfSession(tx, reference);
    if (charges.some(({ disputed }) => disputed)) return;
    const inTime = charges.filter(({ payoutDueAt }) => !payoutDueAt || payoutDueAt > tx.now);
    if (inTime.length === 0) {
      throw Refusal.conflict('too_late_to_dispute', 'The time to report a problem has passed.');
    }
    for (const [index, { id }] of inTime.entries()) {
      const records = await loadCharge(tx, { id });
      records.charge.disputed = true;
      if (index === 0) await addToTimeline(tx, records, 'frozen');
      await this.processor.advance(tx, records);
    }
  }

  /** Ends a freeze. `returned` is what the payer is let off or given back, from the care first. */
  async resolve(tx: Tx, reference: string, returned: number): Promise<void> {
    const frozen = (await lockChargesOfSession(tx, reference)).filter(({ disputed }) => disputed);
    for (const [index, [{ id }, part]] of spread(returned, frozen, totalOf).entries()) {
      const records = await loadCharge(tx, { id });
      const { charge } = records;
      if (index === 0) await addToTimeline(tx, records, 'unfrozen');
      charge.disputed = false;
      if (part > 0) Object.assign(charge, reducedBy(charge, 'dispute', part));
      await this.processor.advance(tx, records);
    }
  }

  /** Resolves to the amount, or to 0 if a refund with this `requestId` was made before. */
  async refund(tx: Tx, reference: string, request: RefundRequest): Promise<number> {
    const { position, requestId } = request;
    const charges = await lockChargesOfSession(tx, reference);
    const chargeId = In(charges.map(({ id }) => id));
    if (requestId && (await tx.manager.existsBy(TimelineEntry, { chargeId, requestId }))) return 0;
    await this.calls.assertNotPaused(tx);
    const [first, ...rest] = charges.filter(
      (each) => (position ?? each.position) === each.position
    );
    if (!first) throw Refusal.notFound('payment');
    const { amount = stateOf(first, ...rest).refundableAmount } = request;
    assertRefundable([first, ...rest], amount);
    const parts = spread(amount, [first, ...rest], (each) => stateOf(each).refundableAmount);
    for (const [{ id }, part] of parts.filter(([, cents]) => cents > 0)) {
      const records = await loadCharge(tx, { id });
      Object.assign(records.charge, reducedBy(records.charge, 'refund', part));
      await addToTimeline(tx, records, 'refund_requested', { amount: part, requestId });
      await this.processor.advance(tx, records);
    }
    return amount;
  }

  async assertPayable(tx: Tx, reference: string): Promise<void> {
    await this.calls.assertNotPaused(tx);
    const [{ id: chargeId, payerId, orderId }] = await chargesOfSession(tx, reference);
    if (await tx.manager.existsBy(MoneyConcern, { kind: 'unknown_payment', chargeId })) {
      throw Refusal.conflict(
        'earlier_payment_lost',
        "A fault on our side lost a payment that you made for this session. So that you don't pay twice, nothing more can be paid until we have put that right."
      );
    }
    await chooseCard(tx, payerId, await cardOfOrder(tx, orderId));
  }

  async state(db: Queryable, reference: string): Promise<ChargeState> {
    return stateOf(...(await chargesOfSession(db, reference)));
  }

  async latestPayment(
    db: Queryable,
    reference: string
  ): Promise<{ account: SessionAccountInCents; paymentStage: AccountStage }> {
    const charges = await chargesOfSession(db, reference);
    return {
      account: stateOf(...charges).account,
      paymentStage: accountOf(charges.slice(-1)).stage,
    };
  }
}
