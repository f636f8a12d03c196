import { isDeepStrictEqual } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS } from '@tendnest/shared';
import { Database, Deadlines, DomainEvents, newId, type Tx } from '#platform';
import { cardOfOrder } from '../cards/choose-card';
import { MoneyConcerns } from '../concerns/money-concerns';
import { postChargeChange } from '../ledger/postings';
import { MoneyNews } from '../money-news';
import { Payouts } from '../payouts/payouts';
import { chargeChanged, chargeUnsecured } from './charge-events';
import { changeHold, openFile, recordMoment, type OpenFile } from './charge-files';
import { planCharge, type Step } from './charge-plan';
import { standingOf, stateOf } from './charge-standing';
import { Charge } from './charge.entity';
import { Hold, type HoldPurpose } from './hold.entity';
import { Refund } from './refund.entity';

/** Commits what a charge needs next, and keeps its row and the ledger true to its holds. */
@Injectable()
export class ChargeKeeper implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly deadlines: Deadlines,
    private readonly events: DomainEvents,
    private readonly concerns: MoneyConcerns,
    private readonly payouts: Payouts,
    private readonly news: MoneyNews
  ) {}

  onModuleInit(): void {
    // Leased, not watched, so that the payer's lock comes before the row's.
    this.deadlines.lease({
      name: 'review charge',
      entity: Charge,
      column: 'reviewAt',
      leaseMs: MINUTE_MS,
      concurrency: 2,
      handle: ({ id }) =>
        this.database.transaction(async (tx) => this.review(tx, await openFile(tx, { id }))),
    });
  }

  /** Listeners may change the charge again, so the file is out of date once this returns. */
  async review(tx: Tx, file: OpenFile, { retry = false } = {}): Promise<void> {
    let steps = planCharge(file, tx.now, retry);
    while (steps.some((step) => step.do !== 'wait')) {
      for (const step of steps) await this.take(tx, file, step);
      steps = planCharge(file, tx.now, false);
    }
    const charge = Object.assign(file.charge, standingOf(file, tx.now));
    const waits = steps.flatMap((step) => (step.do === 'wait' ? step.until : []));
    if (charge.payoutDueAt && charge.payoutDueAt > tx.now) waits.push(charge.payoutDueAt);
    charge.reviewAt = waits.sort((a, b) => a.getTime() - b.getTime())[0] ?? null;
    if (isDeepStrictEqual(charge, file.saved)) return;
    await this.trackDebt(tx, file);
    await tx.manager.update(Charge, charge.id, charge);
    await this.publish(tx, file);
  }

  async addHold(tx: Tx, file: OpenFile, purpose: HoldPurpose, amount: number): Promise<void> {
    const { charge, order, holds } = file;
    const hold: Hold = {
      id: newId(),
      chargeId: charge.id,
      cardId: (await cardOfOrder(tx, order)) ?? null,
      purpose,
      position: holds.length + 1,
      attempt: order.attempt,
      amount,
      state: 'unsent',
      wanted: 'hold',
      captureAmount: 0,
      refundedElsewhere: 0,
      chargebacks: [],
      reason: null,
      challengeUrl: null,
      createdAt: tx.now,
      changedAt: tx.now,
      checkAt: this.atOnce(tx),
      prompts: 0,
    };
    await tx.manager.insert(Hold, hold);
    holds.push(hold);
  }

  private async take(tx: Tx, file: OpenFile, step: Step): Promise<void> {
    switch (step.do) {
      case 'hold':
        return this.addHold(tx, file, step.purpose, step.amount);
      case 'capture':
        return this.want(tx, step.hold, { wanted: 'capture', captureAmount: step.amount });
      case 'release':
        return step.hold.state === 'unsent'
          ? changeHold(tx, step.hold, { wanted: 'release', state: 'released', checkAt: null })
          : this.want(tx, step.hold, { wanted: 'release' });
      case 'refund':
        return this.addRefund(tx, file, step.hold, step.amount);
      case 'give up':
        file.charge.givenUp = true;
    }
  }

  private want(tx: Tx, hold: Hold, wish: Partial<Hold>): Promise<void> {
    return changeHold(tx, hold, { ...wish, changedAt: tx.now, checkAt: this.atOnce(tx) });
  }

  private async addRefund(tx: Tx, file: OpenFile, hold: Hold, amount: number): Promise<void> {
    const refund: Refund = {
      id: newId(),
      chargeId: hold.chargeId,
      holdId: hold.id,
      amount,
      state: 'waiting',
      createdAt: tx.now,
      checkAt: this.atOnce(tx),
      prompts: 0,
    };
    await tx.manager.insert(Refund, refund);
    file.refunds.push(refund);
  }

  private atOnce(tx: Tx): Date {
    tx.afterCommit(() => this.deadlines.wake());
    return tx.now;
  }

  private async trackDebt(tx: Tx, file: OpenFile): Promise<void> {
    const { charge, saved } = file;
    if (charge.owedAmount === saved.owedAmount) return;
    if (charge.owedAmount === 0) return this.concerns.clear(tx, 'debt', charge.id);
    await this.concerns.raise(tx, 'debt', charge.id, {
      memberId: charge.payerId,
      chargeId: charge.id,
      amount: charge.owedAmount,
      detail: "The capture and a fresh charge both failed. The client can't book until it is paid.",
    });
    await recordMoment(tx, file, 'owed', { amount: charge.owedAmount });
  }

  private async publish(tx: Tx, { charge, saved }: OpenFile): Promise<void> {
    await postChargeChange(tx, saved, charge);
    if (charge.matured && charge.payeeId) await this.payouts.payOutSoon(tx, charge.payeeId);
    await this.news.chargeChanged(tx, saved, charge);
    const { reference, orderId, payerId, payeeId } = charge;
    if (!isDeepStrictEqual(stateOf(saved), stateOf(charge))) {
      await this.events.emit(tx, chargeChanged, { reference, orderId, payerId, payeeId });
    }
    if (charge.givenUp && !saved.givenUp) {
      await this.events.emit(tx, chargeUnsecured, { reference, orderId });
    }
  }
}
