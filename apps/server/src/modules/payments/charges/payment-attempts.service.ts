import { Injectable } from '@nestjs/common';
import {
  heldAtConfirmation,
  HOLD_AHEAD_MS,
  type PaymentChoice,
  type PaymentOutcome,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { CurrencyService, EventsService, Refusal, type Queryable, type Tx } from '#platform';
import { chooseCard, ownCardId } from '../cards/choose-card';
import { total } from './charge-plan.rules';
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

/** The latest for each charge, since one that the bank wants approved is replaced. */
async function holdsOfAttempt(db: Queryable, { id, attempt }: PaymentOrder): Promise<Hold[]> {
  const holds = await db.manager
    .createQueryBuilder(Hold, 'hold')
    .innerJoin(Charge, 'charge', 'charge.id = hold.chargeId')
    .where('charge.orderId = :id AND charge.dueAmount IS NULL', { id })
    .andWhere({ attempt })
    .orderBy('charge.startsAt')
    .addOrderBy('hold.position')
    .getMany();
  return [...new Map(holds.map((hold) => [hold.chargeId, hold])).values()];
}

export function outcomeSoFar(holds: Hold[]): PaymentOutcome {
  const challenged = holds.filter(({ state }) => state === 'challenged');
  const answered = holds.every(({ state }) => state === 'held' || state === 'challenged');
  if (!challenged[0] || !answered) return outcome('unknown');
  const given = holds.filter(({ state, challengeUrl }) => state === 'held' && challengeUrl).length;
  const needed = given + challenged.length;
  return outcome('challenge', {
    challengeUrl: challenged[0].challengeUrl,
    cardId: challenged[0].cardId,
    ...(needed > 1 && { approvals: { given, needed } }),
  });
}

/** Confirming an order: its first holds are placed together, and stand or fall together. */
@Injectable()
export class PaymentAttemptsService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly currency: CurrencyService,
    private readonly events: EventsService
  ) {}

  async start(tx: Tx, order: PaymentOrder, choice: PaymentChoice): Promise<void> {
    const card = await chooseCard(tx, order.payerId, choice.cardId);
    if (order.state === 'attempting') {
      const holds = await holdsOfAttempt(tx, order);
      const isOtherCard = holds.some(({ cardId }) => cardId !== card.id);
      const leavesChallenge = outcomeSoFar(holds).status === 'challenge' && isOtherCard;
      if (!leavesChallenge) return;
    }
    if (order.attempt >= ATTEMPTS_PER_ORDER) {
      throw Refusal.conflict(
        'too_many_attempts',
        `This payment has been tried ${ATTEMPTS_PER_ORDER} times. Talk to your bank, then book again.`
      );
    }
    const charges = await tx.manager.find(Charge, {
      select: { id: true, startsAt: true, amount: true },
      where: { orderId: order.id, dueAmount: IsNull() },
      order: { startsAt: 'ASC' },
    });
    const open = charges.map(({ id, startsAt, amount }) => ({ id, amount, start: startsAt }));
    if (open.length === 0)
      throw Refusal.conflict('nothing_to_pay', 'There is nothing left to pay for.');
    const heldNow = heldAtConfirmation(open, tx.now);
    const cost = total(heldNow, ({ amount }) => amount);
    if (cost !== (choice.expectedCost ?? cost)) {
      throw Refusal.conflict(
        'cost_changed',
        `The amount to hold is now ${this.currency.text(cost)}. Nothing has been held yet.`
      );
    }
    const attempt = order.attempt + 1;
    await this.move(tx, order, {
      state: 'attempting',
      attempt,
      cardId: ownCardId(card),
      reason: null,
    });
    for (const { id, amount } of heldNow) {
      const records = await loadCharge(tx, { id });
      await this.processor.addHold(tx, records, {
        purpose: 'confirmation',
        amount,
        cardId: card.id,
      });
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
    const [order] = await db.entities(PaymentOrder, { id: orderId });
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
