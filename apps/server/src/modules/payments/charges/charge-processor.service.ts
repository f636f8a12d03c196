import { isDeepStrictEqual } from 'node:util';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS } from '@tendnest/shared';
import { DatabaseService, DeadlinesService, EventsService, type Tx } from '#platform';
import { cardOfOrder } from '../cards/choose-card';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import { postChargeChange } from '../ledger/ledger-postings';
import { PaymentNoticesService } from '../payment-notices.service';
import { PayoutsService } from '../payouts/payouts.service';
import { chargeChanged, chargeUnsecured } from './charges.events';
import {
  changeHold,
  lockCharge,
  addToTimeline,
  operationId,
  type LoadedCharge,
} from './charge-records';
import { planCharge, type Step } from './charge-plan.rules';
import { derivedColumns, hasDebtApprovalLapsed, stateOf } from './charge-state.rules';
import { Charge } from './charge.entity';
import { HoldNoticesService } from './hold-notices.service';
import { Hold } from './hold.entity';
import { Refund } from './refund.entity';

/** Without a card, a hold goes on its order's. */
type NewHold = Pick<Hold, 'purpose' | 'amount'> &
  Partial<Pick<Hold, 'id' | 'createdAt' | 'cardId' | 'onSession'>>;

/** Commits what a charge needs next, and keeps its row and the ledger true to its holds. */
@Injectable()
export class ChargeProcessorService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly concerns: MoneyConcernsService,
    private readonly payouts: PayoutsService,
    private readonly notices: PaymentNoticesService,
    private readonly holdNotices: HoldNoticesService
  ) {}

  onModuleInit(): void {
    // Leased, not watched, so that the payer's lock comes before the row's.
    this.deadlines.lease({
      name: 'review charge',
      entity: Charge,
      column: 'reviewAt',
      pausesAfterRestore: true,
      leaseMs: MINUTE_MS,
      concurrency: 2,
      handle: ({ id }) =>
        this.database.transaction(async (tx) => this.advance(tx, await lockCharge(tx, { id }))),
    });
  }

  /** Listeners may change the charge again, so the records are out of date once this returns. */
  async advance(
    tx: Tx,
    records: LoadedCharge,
    { retry = false, cardId }: { retry?: boolean; cardId?: string } = {}
  ): Promise<void> {
    let steps = planCharge(records, tx.now, retry);
    while (steps.some((step) => step.do !== 'wait')) {
      for (const step of steps) await this.take(tx, records, step, cardId);
      steps = planCharge(records, tx.now, false);
    }
    const charge = Object.assign(records.charge, derivedColumns(records, tx.now));
    const waits = steps.flatMap((step) => (step.do === 'wait' ? step.until : []));
    if (charge.payoutDueAt && charge.payoutDueAt > tx.now) waits.push(charge.payoutDueAt);
    charge.reviewAt = waits.sort((a, b) => a.getTime() - b.getTime())[0] ?? null;
    if (isDeepStrictEqual(charge, records.saved)) return;
    await this.trackDebt(tx, records);
    await this.trackUnexpectedCapture(tx, records);
    await tx.manager.update(Charge, charge.id, charge);
    await this.publish(tx, records);
  }

  async addHold(
    tx: Tx,
    records: LoadedCharge,
    { id, purpose, amount, cardId, onSession = false, createdAt = tx.now }: NewHold
  ): Promise<void> {
    const { charge, order, holds } = records;
    const position = holds.length + 1;
    const hold: Hold = {
      id: id ?? operationId(charge.id, 'hold', position),
      chargeId: charge.id,
      cardId: cardId ?? (await cardOfOrder(tx, charge.orderId)) ?? null,
      purpose,
      onSession,
      position,
      attempt: order.attempt,
      amount,
      state: 'unsent',
      wanted: 'hold',
      captureAmount: 0,
      refundedElsewhere: 0,
      chargebacks: [],
      reason: null,
      challengeUrl: null,
      createdAt,
      changedAt: tx.now,
      checkAt: this.atOnce(tx),
      webhookCount: 0,
    };
    await tx.manager.insert(Hold, hold);
    holds.push(hold);
  }

  private async take(tx: Tx, records: LoadedCharge, step: Step, cardId?: string): Promise<void> {
    switch (step.do) {
      case 'hold':
        return this.addHold(tx, records, { ...step, cardId });
      case 'capture':
        return this.want(tx, step.hold, { wanted: 'capture', captureAmount: step.amount });
      case 'release':
        return step.hold.state === 'unsent'
          ? changeHold(tx, step.hold, { wanted: 'release', state: 'released', checkAt: null })
          : this.want(tx, step.hold, { wanted: 'release' });
      case 'refund':
        return this.addRefund(tx, records, step.hold, step.amount);
      case 'give up':
        records.charge.givenUp = true;
    }
  }

  private want(tx: Tx, hold: Hold, wish: Partial<Hold>): Promise<void> {
    return changeHold(tx, hold, { ...wish, changedAt: tx.now, checkAt: this.atOnce(tx) });
  }

  private async addRefund(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    amount: number
  ): Promise<void> {
    const position = (await tx.manager.countBy(Refund, { chargeId: hold.chargeId })) + 1;
    const refund: Refund = {
      id: operationId(hold.chargeId, 'refund', position),
      chargeId: hold.chargeId,
      holdId: hold.id,
      amount,
      state: 'waiting',
      createdAt: tx.now,
      checkAt: this.atOnce(tx),
      webhookCount: 0,
    };
    await tx.manager.insert(Refund, refund);
    records.refunds.push(refund);
  }

  private atOnce(tx: Tx): Date {
    tx.afterCommit(() => this.deadlines.wake());
    return tx.now;
  }

  private async trackDebt(tx: Tx, records: LoadedCharge): Promise<void> {
    const { charge, saved } = records;
    const isNewAmount = charge.owedAmount !== saved.owedAmount;
    if (!isNewAmount && charge.awaitsApproval === saved.awaitsApproval) return;
    if (charge.owedAmount === 0) return this.concerns.clear(tx, 'debt', charge.id);
    const cause = charge.awaitsApproval
      ? "The client's bank is waiting for their approval."
      : "The client's card couldn't be charged.";
    await this.concerns.raise(tx, 'debt', charge.id, {
      memberId: charge.payerId,
      chargeId: charge.id,
      amount: charge.owedAmount,
      detail: `${cause} They can't book until it is paid.`,
    });
    if (isNewAmount) await addToTimeline(tx, records, 'owed', { amount: charge.owedAmount });
  }

  private async trackUnexpectedCapture(tx: Tx, { charge, saved }: LoadedCharge): Promise<void> {
    // Until its session has ended, the capture may yet turn out to be due.
    const undue = (row: Charge): number => (row.dueAmount === null ? 0 : row.unexpectedAmount);
    const amount = undue(charge);
    if (amount === undue(saved)) return;
    if (amount === 0) return this.concerns.clear(tx, 'unexpected_capture', charge.id);
    await this.concerns.raise(tx, 'unexpected_capture', charge.id, {
      memberId: charge.payerId,
      chargeId: charge.id,
      amount,
      detail:
        "The provider took this from the client's card, and our records don't show it as due.",
    });
  }

  private async publish(tx: Tx, records: LoadedCharge): Promise<void> {
    const { charge, saved } = records;
    await postChargeChange(tx, saved, charge);
    if (charge.matured && charge.payeeId) await this.payouts.payOutSoon(tx, charge.payeeId);
    await this.notices.chargeChanged(tx, saved, charge);
    if (saved.awaitsApproval && hasDebtApprovalLapsed(records, tx.now))
      await this.notices.approvalLapsed(tx, charge);
    const { reference } = charge;
    if (!isDeepStrictEqual(stateOf(saved), stateOf(charge))) {
      await this.events.emit(tx, chargeChanged, { reference });
    }
    if (charge.givenUp && !saved.givenUp) {
      await this.events.emit(tx, chargeUnsecured, { reference });
      await this.holdNotices.bookingAtStake(tx, charge.orderId);
    }
  }
}
