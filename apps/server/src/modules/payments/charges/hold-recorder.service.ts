import { Injectable } from '@nestjs/common';
import { DeadlinesService, type Tx } from '#platform';
import { MoneyConcernsService, type ConcernFacts } from '../concerns/money-concerns.service';
import { PaymentNoticesService } from '../payment-notices.service';
import {
  OutcomeUnknown,
  type Chargeback,
  type ProviderPayment,
} from '../provider/payment-provider';
import { holdOffWebhooks } from '../provider/hold-off-webhooks';
import { toProviderId } from '../provider/provider-id';
import { nextLookUp } from '../provider/provider-calls.service';
import { PaymentAttemptsService } from './payment-attempts.service';
import {
  changeHold,
  lockPayer,
  loadCharge,
  addToTimeline,
  type LoadedCharge,
} from './charge-records';
import { ChargeProcessorService } from './charge-processor.service';
import { adoptCapture, differenceOf, isNews } from './hold-answer.rules';
import { HoldFollowUpsService } from './hold-follow-ups.service';
import {
  awaitsProvider,
  isUnsettled,
  knownCardId,
  lacksAmount,
  lingers,
  nextAudit,
  stateAfter,
  withCapturedAmount,
} from './hold.rules';
import { Hold } from './hold.entity';

const CHARGEBACK_ENTRIES = {
  open: 'chargeback_opened',
  won: 'chargeback_won',
  lost: 'chargeback_lost',
} as const;

function concernAbout({ charge }: LoadedCharge, hold: Hold, detail: string): ConcernFacts {
  return {
    memberId: charge.payerId,
    chargeId: charge.id,
    providerId: toProviderId('hold', hold.id),
    amount: hold.captureAmount || hold.amount,
    detail,
  };
}

/** Writes down what the provider said about a hold, and all that follows from it. */
@Injectable()
export class HoldRecorderService {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly processor: ChargeProcessorService,
    private readonly attempts: PaymentAttemptsService,
    private readonly followUps: HoldFollowUpsService,
    private readonly concerns: MoneyConcernsService,
    private readonly notices: PaymentNoticesService
  ) {}

  /** `asked` is the hold as it was before the provider was called. */
  async record(
    tx: Tx,
    asked: Hold & { customerId: string },
    answer: ProviderPayment | OutcomeUnknown
  ): Promise<void> {
    await lockPayer(tx, asked.customerId);
    const records = await loadCharge(tx, { id: asked.chargeId });
    const hold = records.holds.find(({ id }) => id === asked.id) as Hold;
    await holdOffWebhooks(tx, Hold, hold);
    const unanswered = answer instanceof OutcomeUnknown;
    if (!unanswered) await this.recordAnswer(tx, records, hold, asked, answer);
    else if (awaitsProvider(hold)) await this.raiseIfStuck(tx, records, hold, answer.message);
    const outdated =
      hold.webhookCount !== asked.webhookCount ||
      (hold.wanted !== asked.wanted && isUnsettled(hold));
    // The next look-up voids a hold that we have written off and the provider has not.
    const nextCheck =
      unanswered || lingers(hold, answer) || isUnsettled(hold)
        ? nextLookUp(hold.changedAt, tx.now)
        : nextAudit(hold, tx.now);
    await changeHold(tx, hold, { ...hold, checkAt: outdated ? tx.now : nextCheck });
    if (outdated) tx.afterCommit(() => this.deadlines.wake());
    await this.processor.advance(tx, records);
    if (records.order.state === 'attempting') await this.attempts.judge(tx, records.order.id);
  }

  /** Leaves it to the caller to save the hold and advance its charge. */
  async follow(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    seen: ProviderPayment,
    asked: Hold = hold
  ): Promise<void> {
    if (lacksAmount(seen)) {
      const detail = "The provider captured part of this hold unasked, and doesn't say how much.";
      const facts = { ...concernAbout(records, hold, detail), amount: seen.amount };
      await this.concerns.raise(tx, 'unknown_amount', hold.id, facts);
      return this.followState(tx, records, hold, { ...seen, state: 'held' });
    }
    if (seen.state === 'captured' && seen.capturedAmount < seen.amount)
      await this.concerns.clear(tx, 'unknown_amount', hold.id);
    const difference = differenceOf(hold, seen, asked);
    if (difference) {
      await this.concerns.raise(tx, 'difference', hold.id, concernAbout(records, hold, difference));
    }
    hold.amount = seen.amount || hold.amount;
    if (seen.state === 'captured') adoptCapture(records, hold, seen);
    if (seen.state === 'challenged') hold.challengeUrl = seen.challengeUrl;
    await this.followState(tx, records, hold, seen);
    for (const chargeback of seen.chargebacks)
      await this.followChargeback(tx, records, hold, chargeback);
  }

  private async recordAnswer(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    asked: Hold,
    answer: ProviderPayment
  ): Promise<void> {
    const [seen, before] = [withCapturedAmount(hold, answer), hold.state];
    await this.follow(tx, records, hold, seen, asked);
    if (hold.state !== before) await this.followUps.stateChanged(tx, records, hold, seen);
    // A capture that lingers has been listed as a difference.
    const isUnfinished = awaitsProvider(hold) || (lingers(hold, seen) && hold.state !== 'captured');
    if (isUnfinished && !lacksAmount(seen))
      await this.raiseIfStuck(tx, records, hold, `The provider reports "${seen.providerStatus}".`);
    else await this.concerns.clearIfStuck(tx, hold.id, hold.createdAt);
  }

  private raiseIfStuck(tx: Tx, records: LoadedCharge, hold: Hold, cause: string): Promise<void> {
    const ours = isUnsettled(hold)
      ? `A ${hold.wanted} is unfinished.`
      : `Our books have this as ${hold.state.replace('_', ' ')}.`;
    const facts = concernAbout(records, hold, `${ours} ${cause}`);
    return this.concerns.raiseIfStuck(tx, hold.id, hold.changedAt, facts);
  }

  private async followState(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    seen: ProviderPayment
  ): Promise<void> {
    const state = stateAfter(hold, seen);
    if (state === hold.state || state === 'unsent' || state === 'sent') return;
    await this.concerns.clearIfStuck(tx, hold.id, hold.createdAt);
    const failed = state === 'declined' || state === 'capture_failed';
    // Should a failed capture turn out to have gone through, it is an unexpected one.
    if (state === 'capture_failed') hold.wanted = 'release';
    const kind = hold.state === 'challenged' && state === 'released' ? 'approval_ended' : state;
    hold.state = state;
    hold.changedAt = tx.now;
    hold.reason = failed ? (seen.reason ?? "Your bank didn't let this payment through.") : null;
    const isCapture = state === 'captured' || state === 'capture_failed';
    const amount = isCapture ? hold.captureAmount : hold.amount;
    // To its payer, a decline for want of approval is the request for approval that follows it.
    if (!(state === 'declined' && seen.needsApproval && !hold.onSession)) {
      const cardId = knownCardId(hold);
      await addToTimeline(tx, records, kind, { amount, cardId, reason: hold.reason });
    }
    if (state === 'release_failed') {
      const detail =
        "The processor refused to release this hold, so it is still on the client's card.";
      await this.concerns.raise(tx, 'failed_release', hold.id, concernAbout(records, hold, detail));
    }
    if (state === 'captured' && seen.keepsRest) {
      const detail = "Part of this hold was captured, and the rest is still on the client's card.";
      await this.concerns.raise(tx, 'failed_release', hold.id, {
        ...concernAbout(records, hold, detail),
        amount: hold.amount - hold.captureAmount,
      });
    }
    this.notices.refresh(tx, [records.charge.payerId]);
  }

  private async followChargeback(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    seen: Chargeback
  ): Promise<void> {
    const known = hold.chargebacks.find(({ id }) => id === seen.id);
    if (known && !isNews(seen, known)) return;
    hold.chargebacks = [...hold.chargebacks.filter((each) => each !== known), seen];
    if (seen.state === known?.state) return;
    await addToTimeline(tx, records, CHARGEBACK_ENTRIES[seen.state], { amount: seen.amount });
    if (hold.chargebacks.every(({ state }) => state !== 'open')) {
      return this.concerns.clear(tx, 'chargeback', hold.id);
    }
    const detail = "The client's bank has questioned this charge. Answer it at the provider.";
    await this.concerns.raise(tx, 'chargeback', hold.id, {
      ...concernAbout(records, hold, detail),
      amount: seen.amount,
    });
  }
}
