import { Injectable } from '@nestjs/common';
import { heldAtConfirmation, HOLD_AHEAD_MS, type PaymentOutcome } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { EventsService, Refusal, type Queryable, type Tx } from '#platform';
import { chooseCard } from '../cards/choose-card';
import { bookingAuthorised, jobAuthorised } from './charges.events';
import { lockPayer, loadCharge } from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { outcome, UNANSWERED_CHALLENGE } from './charge-state.rules';
import { Charge } from './charge.entity';
import { isActive } from './hold.rules';
import { Hold } from './hold.entity';
import { PaymentOrder } from './payment-order.entity';

const ATTEMPTS_PER_ORDER = 30;

export async function lockOrder(tx: Tx, orderId: string): Promise<PaymentOrder | null> {
  const order = await tx.manager.findOneBy(PaymentOrder, { id: orderId });
  if (!order) return null;
  await lockPayer(tx, order.payerId);
  return tx.manager.findOneBy(PaymentOrder, { id: orderId });
}

function holdsOfAttempt(db: Queryable, { id, attempt }: PaymentOrder): Promise<Hold[]> {
  return db.manager
    .createQueryBuilder(Hold, 'hold')
    .innerJoin(Charge, 'charge', 'charge.id = hold.chargeId')
    .where('charge.orderId = :id AND charge.dueAmount IS NULL', { id })
    .andWhere({ attempt })
    .orderBy('charge.startsAt')
    .getMany();
}

function outcomeSoFar(holds: Hold[]): PaymentOutcome {
  const challenged = holds.find(({ state }) => state === 'challenged');
  const answered = holds.every(({ state }) => state === 'held' || state === 'challenged');
  return challenged && answered
    ? outcome('challenge', { challengeUrl: challenged.challengeUrl })
    : outcome('unknown');
}

/** Confirming an order: its first holds are placed together, and stand or fall together. */
@Injectable()
export class PaymentAttemptsService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly events: EventsService
  ) {}

  async start(tx: Tx, order: PaymentOrder, chosenCardId: string | undefined): Promise<void> {
    const { id: cardId } = await chooseCard(tx, order.payerId, chosenCardId);
    if (order.state === 'attempting') {
      const { status } = outcomeSoFar(await holdsOfAttempt(tx, order));
      const leavesChallenge = status === 'challenge' && cardId !== order.cardId;
      if (!leavesChallenge) return;
    }
    if (order.attempt >= ATTEMPTS_PER_ORDER) {
      throw Refusal.conflict(
        'too_many_attempts',
        `This payment has been tried ${ATTEMPTS_PER_ORDER} times. Talk to your bank, then book again.`
      );
    }
    const charges = await tx.manager.find(Charge, {
      select: { id: true, startsAt: true },
      where: { orderId: order.id, dueAmount: IsNull() },
      order: { startsAt: 'ASC' },
    });
    const open = charges.map(({ id, startsAt }) => ({ id, start: startsAt }));
    if (open.length === 0)
      throw Refusal.conflict('nothing_to_pay', 'There is nothing left to pay for.');
    const attempt = order.attempt + 1;
    await this.move(tx, order, { state: 'attempting', attempt, cardId, reason: null });
    for (const { id } of heldAtConfirmation(open, tx.now)) {
      const records = await loadCharge(tx, { id });
      await this.processor.addHold(tx, records, 'confirmation', records.charge.amount);
      await this.processor.advance(tx, records);
    }
  }

  /** Ends the attempt if its holds have all been placed, or one of them never will be. */
  async judge(tx: Tx, orderId: string): Promise<void> {
    const order = await tx.manager.findOneBy(PaymentOrder, { id: orderId, state: 'attempting' });
    if (!order) return;
    const holds = await holdsOfAttempt(tx, order);
    if (holds.length === 0) {
      return this.move(tx, order, { state: 'failed', reason: 'This payment was called off.' });
    }
    const fallen = holds.find((hold) => !isActive(hold));
    if (fallen) {
      await this.move(tx, order, {
        state: 'failed',
        reason: fallen.reason ?? UNANSWERED_CHALLENGE,
      });
    } else if (holds.every(({ state }) => state === 'held')) {
      await tx.rows(sql`
        UPDATE charges SET review_at = starts_at - ${HOLD_AHEAD_MS} * interval '1 millisecond'
        WHERE order_id = ${orderId} AND due_amount IS NULL`);
      await this.move(tx, order, { state: 'authorised' });
      const awaitsPayee = await tx.manager.existsBy(Charge, { orderId, payeeId: IsNull() });
      if (awaitsPayee) await this.events.emit(tx, jobAuthorised, { jobId: orderId });
      else await this.events.emit(tx, bookingAuthorised, { bookingId: orderId });
    }
  }

  async outcome(db: Queryable, orderId: string): Promise<PaymentOutcome> {
    const order = await db.manager.findOneBy(PaymentOrder, { id: orderId });
    if (!order || order.state === 'new') return outcome('none');
    if (order.state === 'attempting') return outcomeSoFar(await holdsOfAttempt(db, order));
    return outcome(order.state, { reason: order.reason });
  }

  private async move(tx: Tx, order: PaymentOrder, change: Partial<PaymentOrder>): Promise<void> {
    await tx.manager.update(PaymentOrder, order.id, change);
    const affected = await tx.rows<{ id: string }>(sql`
      SELECT id FROM charges
      WHERE order_id = ${order.id} AND EXISTS (SELECT FROM holds WHERE charge_id = charges.id)`);
    for (const { id } of affected) await this.processor.advance(tx, await loadCharge(tx, { id }));
  }
}
