import { Injectable } from '@nestjs/common';
import {
  HOLD_AHEAD_MS,
  PLATFORM_FEE_PERCENT,
  shifted,
  type CareType,
  type Interval,
  type PaymentChoice,
  type PaymentOutcome,
  type ReductionReason,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { In, IsNull, MoreThan, type FindOptionsWhere } from 'typeorm';
import { DatabaseService, newId, Refusal, type Queryable, type Tx } from '#platform';
import { ProviderCallsService } from '../provider/provider-calls.service';
import {
  decidedAt,
  reducedBy,
  reductionsTo,
  sumOf,
  type Price,
  type PriceItem,
} from '../session-account/price.rules';
import { PaymentAttemptsService, lockOrder } from './payment-attempts.service';
import { lockPayer, lockCharge, loadCharge } from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { Charge } from './charge.entity';
import { HoldSyncService } from './hold-sync.service';
import { PaymentOrder } from './payment-order.entity';
import { PaymentRetriesService } from './payment-retries.service';
import { RefundSyncService } from './refund-sync.service';

// A failed capture, a fresh hold and its capture on each of two cards, then a refund.
const ROUNDS_TO_CATCH_UP = 6;

interface NewCharge extends Interval {
  reference: string;
  items: PriceItem[];
}

interface OrderTerms {
  orderId: string;
  payerId: string;
  payeeId: string | null;
  careType: CareType;
  timeZone: string;
}

/**
 * What other modules ask of money. A call records a goal in the caller's transaction, and is safe
 * to repeat; the provider is brought in line after the commit.
 */
@Injectable()
export class ChargesService {
  constructor(
    private readonly database: DatabaseService,
    private readonly processor: ChargeProcessorService,
    private readonly attempts: PaymentAttemptsService,
    private readonly retries: PaymentRetriesService,
    private readonly holdSync: HoldSyncService,
    private readonly refundSync: RefundSyncService,
    private readonly calls: ProviderCallsService
  ) {}

  /** Nothing is held until an attempt at the order succeeds. */
  async open(tx: Tx, terms: OrderTerms, charges: NewCharge[]): Promise<void> {
    await lockPayer(tx, terms.payerId);
    const order = await tx.manager.findOneBy(PaymentOrder, { id: terms.orderId });
    if (!order)
      await tx.manager.insert(PaymentOrder, { id: terms.orderId, payerId: terms.payerId });
    if (charges.length === 0) return;
    const rows = charges.map(({ reference, items, start, end }) => ({
      ...terms,
      id: newId(),
      reference,
      items,
      amount: sumOf(items),
      feePercent: PLATFORM_FEE_PERCENT,
      startsAt: start,
      endsAt: end,
      reviewAt: order?.state === 'authorised' ? shifted(start, -HOLD_AHEAD_MS) : null,
    }));
    await tx.manager.createQueryBuilder().insert().into(Charge).values(rows).orIgnore().execute();
  }

  /** Holds the first charge and all that start soon. `attemptSettled` tells how it ended. */
  async attempt(tx: Tx, orderId: string, choice: PaymentChoice): Promise<void> {
    this.calls.assertSetUp();
    const order = await lockOrder(tx, orderId);
    if (!order) throw Refusal.notFound('payment');
    if (order.state === 'authorised') return;
    await this.calls.assertNotPaused(tx);
    await this.assertNoDebt(tx, order.payerId);
    await this.attempts.start(tx, order, choice);
  }

  /** What is already held stays on its card. */
  changeCard(tx: Tx, order: { orderId: string; payerId: string }, cardId: string): Promise<void> {
    return this.retries.changeCard(tx, order, cardId);
  }

  outcome(db: Queryable, orderId: string): Promise<PaymentOutcome> {
    return this.attempts.outcome(db, orderId);
  }

  /** Asks the provider first, so call it outside a transaction. */
  async awaitOutcome(orderId: string): Promise<PaymentOutcome> {
    await this.catchUp(sql`order_id = ${orderId}`);
    return this.outcome(this.database, orderId);
  }

  /** Asks the provider, so call it outside a transaction. */
  awaitCharge(reference: string): Promise<void> {
    return this.catchUp(sql`reference = ${reference}`);
  }

  /** Gives a charge that was held before its payee was known to that payee, under a new order. */
  async assign(
    tx: Tx,
    oldReference: string,
    to: Interval & { reference: string; orderId: string; payeeId: string }
  ): Promise<void> {
    const records = await lockCharge(tx, { reference: oldReference });
    if (records.order.state !== 'authorised' || records.charge.dueAmount !== null) {
      throw Refusal.conflict('not_held', 'The payment for this care is no longer held.');
    }
    const { reference, orderId, payeeId, start, end } = to;
    await tx.manager.update(PaymentOrder, records.order.id, { id: orderId });
    Object.assign(records.charge, { reference, orderId, payeeId, startsAt: start, endsAt: end });
    await this.processor.advance(tx, records);
  }

  /** Changes what an undecided charge is expected to come to. Its hold stays as it is. */
  async reprice(tx: Tx, reference: string, price: Price): Promise<void> {
    const records = await lockCharge(tx, { reference });
    if (records.charge.dueAmount !== null) return;
    records.charge.reductions = reductionsTo(records.charge, price);
    await this.processor.advance(tx, records);
  }

  /** The first capture or release of a charge decides it; later ones change nothing. */
  async capture(tx: Tx, reference: string, price: Price): Promise<void> {
    const records = await lockCharge(tx, { reference });
    const { charge } = records;
    if (charge.dueAmount === null) Object.assign(charge, decidedAt(charge, price));
    await this.processor.advance(tx, records);
  }

  async release(tx: Tx, references: string[]): Promise<void> {
    if (references.length === 0) return;
    await this.releaseWhere(tx, { reference: In(references) }, 'cancelled');
  }

  releaseOrder(tx: Tx, orderId: string): Promise<void> {
    return this.releaseWhere(tx, { orderId }, 'not_booked');
  }

  async assertNoDebt(db: Queryable, payerId: string): Promise<void> {
    if (await db.manager.existsBy(Charge, { payerId, status: 'failed', owedAmount: MoreThan(0) })) {
      throw Refusal.conflict(
        'debt_unpaid',
        'An earlier session is still unpaid. Settle it in Payment history before you book again.'
      );
    }
  }

  private async releaseWhere(
    tx: Tx,
    where: FindOptionsWhere<Charge>,
    reason: ReductionReason
  ): Promise<void> {
    const charges = await tx.manager.find(Charge, {
      select: { id: true, payerId: true, orderId: true },
      where: { ...where, dueAmount: IsNull() },
      order: { payerId: 'ASC' },
    });
    if (charges.length === 0) return;
    for (const payerId of new Set(charges.map((charge) => charge.payerId)))
      await lockPayer(tx, payerId);
    // Most of a long booking has never been near a card, and needs no more than this.
    const untouched = await tx.rows<{ id: string }>(sql`
      UPDATE charges SET due_amount = 0, status = 'voided', review_at = NULL,
        reductions = jsonb_build_array(jsonb_build_object('reason', ${reason}::text, 'amount', amount))
      WHERE id = ANY(${charges.map(({ id }) => id)}) AND due_amount IS NULL AND reductions = '[]'
        AND NOT EXISTS (SELECT FROM holds WHERE charge_id = charges.id)
      RETURNING id`);
    const done = new Set(untouched.map(({ id }) => id));
    for (const { id } of charges.filter((charge) => !done.has(charge.id))) {
      const records = await loadCharge(tx, { id });
      const { charge } = records;
      if (charge.dueAmount === null) Object.assign(charge, reducedBy(charge, reason));
      await this.processor.advance(tx, records);
    }
    for (const orderId of new Set(charges.map((charge) => charge.orderId))) {
      await this.attempts.judge(tx, orderId);
    }
  }

  /** Runs each unfinished operation once, and then those that its outcome gave rise to. */
  private catchUp(whichCharges: Sql): Promise<void> {
    return this.calls.waitBriefly(async () => {
      const tried = new Set<string>();
      for (let round = 0; round < ROUNDS_TO_CATCH_UP; round += 1) {
        const unfinished = await this.database.rows<{ id: string; wanted: string }>(
          sql`
          WITH chosen AS (SELECT id AS charge_id FROM charges WHERE ${whichCharges})
          SELECT id, wanted FROM holds JOIN chosen USING (charge_id)
          WHERE check_at IS NOT NULL AND state <> 'captured'
          UNION ALL
          SELECT id, 'refund' FROM refunds JOIN chosen USING (charge_id) WHERE state = 'waiting'`,
          { prepared: true }
        );
        const untried = unfinished.filter(({ id, wanted }) => !tried.has(id + wanted));
        if (untried.length === 0) return;
        await Promise.all(
          untried.map(({ id, wanted }) => {
            tried.add(id + wanted);
            return (wanted === 'refund' ? this.refundSync : this.holdSync).run(id);
          })
        );
      }
    });
  }
}
