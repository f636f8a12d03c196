import { Injectable } from '@nestjs/common';
import { CurrencyService, DatabaseService, EventsService, type Tx } from '#platform';
import { StoredCard } from '../cards/card.entity';
import { ChargeProcessorService } from '../charges/charge-processor.service';
import {
  changeHold,
  loadCharge,
  lockCharge,
  operationId,
  type LoadedCharge,
} from '../charges/charge-records';
import { lostOutcomeFound } from '../charges/charges.events';
import { HoldRecorderService } from '../charges/hold-recorder.service';
import type { Hold } from '../charges/hold.entity';
import { isOpen, withCapturedAmount } from '../charges/hold.rules';
import { Refund } from '../charges/refund.entity';
import { receiptNumber } from '../charges/statement.views';
import { MoneyConcernsService } from '../concerns/money-concerns.service';
import {
  OutcomeUnknown,
  PaymentProvider,
  type ProviderPayment,
} from '../provider/payment-provider';
import { persistently } from '../provider/persistently';
import { toProviderId } from '../provider/provider-id';
import { reducedBy } from '../session-account/price.rules';
import {
  holdOfLostChange,
  lostOutcome,
  purposeOfLost,
  refundedBeyondDue,
  wasSentAgain,
  type Findings,
} from './adoption.rules';

/** What the provider has under each hold's id, in the order they were placed. */
type Payments = Map<string, ProviderPayment>;

const LOST_CHANGES = {
  held: 'This was held for a change that was made after the backup. The session is back on its old terms, so ask both sides to agree the change again.',
  captured:
    'This was taken for a session that has yet to start, so a change after the backup may have brought it forward. If the care has been given, ask the family to confirm that once the session closes as missed. They will not pay twice.',
};

/** Brings one charge up to what the provider did in the lost time. It only reads from the provider. */
@Injectable()
export class ChargeAdoptionService {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly currency: CurrencyService,
    private readonly provider: PaymentProvider,
    private readonly processor: ChargeProcessorService,
    private readonly recorder: HoldRecorderService,
    private readonly concerns: MoneyConcernsService
  ) {}

  /** Resolves to a line for each thing adopted. */
  async adopt(id: string, listedHoldIds: string[], restoredAt: Date): Promise<string[]> {
    const { holds } = await loadCharge(this.database, { id });
    const payments = await this.findKnown(holds, restoredAt);
    await this.findLost(id, holds, listedHoldIds, payments);
    return this.database.transaction(async (tx) =>
      this.record(tx, await lockCharge(tx, { id }), payments)
    );
  }

  /** All holds are written down before the charge is advanced, so that no step is taken twice. */
  async record(tx: Tx, records: LoadedCharge, payments: Payments): Promise<string[]> {
    const { id, reference } = records.charge;
    const lines: string[] = [];
    const released: Hold[] = [];
    const holdsKnown = records.holds.length;
    for (const [holdId, seen] of payments) {
      const hold =
        records.holds.find((each) => each.id === holdId) ??
        (await this.addLostHold(tx, records, holdId, seen));
      const { state, chargebacks } = hold;
      // A page for approval is also called off when nobody answers it.
      if (seen.wasReleased && isOpen(hold) && (state === 'held' || !hold.onSession))
        released.push(hold);
      await this.followHold(tx, records, hold, seen);
      const amount = this.currency.text(seen.capturedAmount || hold.amount);
      if (hold.state !== state && hold.state !== 'sent')
        lines.push(`${amount} ${hold.state.replace('_', ' ')}`);
      if (hold.chargebacks !== chargebacks) lines.push('a chargeback');
    }
    const amount = lostOutcome(records, released);
    const lost = records.holds.slice(holdsKnown);
    await this.processor.advance(tx, records);
    if (amount !== undefined) await this.events.emit(tx, lostOutcomeFound, { reference, amount });
    const after = await loadCharge(tx, { id });
    await this.listLostChange(tx, after, { released, lost });
    lines.push(...(await this.adoptRefunds(tx, after, payments)));
    return lines.map((line) => `Receipt ${receiptNumber(records.charge)}: ${line}`);
  }

  private async listLostChange(tx: Tx, records: LoadedCharge, found: Findings): Promise<void> {
    const hold = holdOfLostChange(records, found, tx.now);
    if (!hold) return;
    await this.concerns.raise(tx, 'difference', hold.chargeId, {
      memberId: records.charge.payerId,
      chargeId: hold.chargeId,
      providerId: toProviderId('hold', hold.id),
      amount: hold.amount,
      detail: hold.state === 'captured' ? LOST_CHANGES.captured : LOST_CHANGES.held,
    });
  }

  private find(holdId: string): Promise<ProviderPayment | undefined> {
    return persistently(() => this.provider.findHold(holdId));
  }

  private async findKnown(holds: Hold[], restoredAt: Date): Promise<Payments> {
    const payments: Payments = new Map();
    for (const hold of holds) {
      const seen = await this.find(hold.id);
      if (!seen && hold.state === 'held') {
        const missing = toProviderId('hold', hold.id);
        throw new OutcomeUnknown(`The provider does not know ${missing}. Is it the right one?`);
      }
      // A capture that was asked for since the restore is not the one that the provider made.
      const partialCaptureSent = hold.changedAt < restoredAt;
      if (seen) payments.set(hold.id, withCapturedAmount({ ...hold, partialCaptureSent }, seen));
    }
    return payments;
  }

  /** A list can lag, so the next derived id is tried first. Release 1.0.0's ids are only listed. */
  private async findLost(
    chargeId: string,
    holds: Hold[],
    listedIds: string[],
    payments: Payments
  ): Promise<void> {
    for (let position = holds.length + 1; ; position += 1) {
      const derived = operationId(chargeId, 'hold', position);
      const probed = await this.find(derived);
      const id = probed ? derived : listedIds.find((listed) => !payments.has(listed));
      const seen = probed ?? (id ? await this.find(id) : undefined);
      if (!id || !seen) return;
      payments.set(id, seen);
    }
  }

  private async addLostHold(
    tx: Tx,
    records: LoadedCharge,
    id: string,
    { amount, challengeUrl, methodId, createdAt = tx.now }: ProviderPayment
  ): Promise<Hold> {
    const purpose = purposeOfLost(records, createdAt);
    const onSession = challengeUrl !== null;
    await this.processor.addHold(tx, records, { id, purpose, amount, onSession, createdAt });
    const ownerId = records.charge.payerId;
    const card = methodId ? await tx.manager.findOneBy(StoredCard, { ownerId, methodId }) : null;
    return Object.assign(records.holds.at(-1) as Hold, { cardId: card?.id ?? null });
  }

  private async followHold(
    tx: Tx,
    records: LoadedCharge,
    hold: Hold,
    seen: ProviderPayment
  ): Promise<void> {
    if (hold.state === 'unsent') hold.state = 'sent';
    if (seen.wasReleased && isOpen(hold)) hold.wanted = 'release';
    const state = seen.wasReleased && seen.state === 'failed' ? 'release_failed' : seen.state;
    await this.recorder.follow(tx, records, hold, { ...seen, state });
    // A capture that was not expected is accounted for, or listed, with its charge.
    if (seen.state === 'captured' && records.charge.unexpectedAmount > 0)
      await this.concerns.clear(tx, 'difference', hold.id);
    // Whatever is still wanted of it is done by its next look-up, once money moves again.
    await changeHold(tx, hold, { ...hold, checkAt: tx.now });
  }

  /** Each is left waiting, and its next look-up books it as any other. */
  private async adoptRefunds(tx: Tx, records: LoadedCharge, payments: Payments): Promise<string[]> {
    const { charge, holds } = records;
    const lines: string[] = [];
    for (const { id: holdId } of holds.filter(({ state }) => state === 'captured')) {
      const { refunds: theirs = [] } = payments.get(holdId) ?? {};
      for (const seen of theirs) {
        const { id, amount } = seen;
        const known = records.refunds.find((each) => each.id === id);
        const refund: Refund = known ?? {
          id,
          chargeId: charge.id,
          holdId,
          amount,
          state: 'waiting',
          createdAt: tx.now,
          checkAt: tx.now,
          webhookCount: 0,
        };
        refund.amount = amount;
        if (refund.state !== 'done' && wasSentAgain(seen, theirs)) {
          Object.assign(refund, { state: 'replaced', checkAt: null });
          await this.concerns.clear(tx, 'failed_refund', id);
        }
        await tx.manager.upsert(Refund, { ...refund }, ['id']);
        if (known) continue;
        records.refunds.push(refund);
        lines.push(`${this.currency.text(amount)} ${seen.failed ? 'refund failed' : 'refunded'}`);
      }
    }
    const givenBack = refundedBeyondDue(records);
    if (givenBack > 0) Object.assign(charge, reducedBy(charge, 'refund', givenBack));
    await this.processor.advance(tx, records);
    return lines;
  }
}
