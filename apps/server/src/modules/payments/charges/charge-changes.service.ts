import { Injectable } from '@nestjs/common';
import { HOLD_AHEAD_MS, type PaymentOutcome } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { Queryable, Tx } from '#platform';
import { cardOfOrder } from '../cards/choose-card';
import { PaymentNoticesService } from '../payment-notices.service';
import { needsNewHold } from './charge-change.rules';
import { ChargeProcessorService } from './charge-processor.service';
import { changeHold, loadCharge, type LoadedCharge } from './charge-records';
import { outcome, outcomeOfTry } from './charge-state.rules';
import { readTerms } from './charge-terms.views';
import { Charge } from './charge.entity';
import { Hold } from './hold.entity';
import { isActive, isOnTrial } from './hold.rules';
import { outcomeSoFar } from './payment-attempts.service';

/** New terms for an undecided charge. */
export type ChargeChange = Pick<Charge, 'reference' | 'items' | 'amount' | 'startsAt' | 'endsAt'>;

interface Forecast {
  /** By reference. A charge keeps its fee rate through any change. */
  feePercents: Map<string, number>;
  needingHolds: ChargeChange[];
}

type ChargeWithHolds = Charge & { holds: Hold[] };

async function withHolds(
  db: Queryable,
  wanted: { reference: string[] } | { changeId: string }
): Promise<ChargeWithHolds[]> {
  const undecided = sql`AND position = 0 AND due_amount IS NULL`;
  const charges = await db.entities(Charge, wanted, sql`${undecided} ORDER BY starts_at`);
  const chargeId = charges.map(({ id }) => id);
  const holds = await db.entities(Hold, { chargeId }, sql`ORDER BY position`);
  return charges.map((charge) =>
    Object.assign(charge, { holds: holds.filter(({ chargeId }) => chargeId === charge.id) })
  );
}

async function pairedWithCharges(
  db: Queryable,
  changes: ChargeChange[]
): Promise<{ charge: ChargeWithHolds; change: ChargeChange }[]> {
  const byReference = new Map(changes.map((change) => [change.reference, change]));
  const charges = await withHolds(db, { reference: [...byReference.keys()] });
  return charges.map((charge) => ({
    charge,
    change: byReference.get(charge.reference) as ChargeChange,
  }));
}

/** Whether the payer has chosen another card instead of approving the hold on this one. */
async function leavesChallenge(tx: Tx, { holds, order }: LoadedCharge): Promise<boolean> {
  const trials = holds.filter(isOnTrial);
  if (trials.at(-1)?.state !== 'challenged') return false;
  const cardId = await cardOfOrder(tx, order.id);
  return trials.every((hold) => hold.cardId !== cardId);
}

/**
 * Gives undecided charges a new price or date, under their payer's lock. The holds that this needs
 * stand or fall together, and until all are in place the old ones count as if nothing had happened.
 */
@Injectable()
export class ChargeChangesService {
  constructor(
    private readonly processor: ChargeProcessorService,
    private readonly notices: PaymentNoticesService
  ) {}

  /** `references` may name more sessions than are changed. */
  async forecast(
    db: Queryable,
    changes: ChargeChange[],
    now: Date,
    references = changes.map(({ reference }) => reference)
  ): Promise<Forecast> {
    const byReference = new Map(changes.map((change) => [change.reference, change]));
    const charges = await readTerms(db, references);
    return {
      feePercents: new Map(charges.map((charge) => [charge.reference, charge.feePercent])),
      needingHolds: charges.flatMap((charge) => {
        const change = charge.dueAmount === null && byReference.get(charge.reference);
        return change && needsNewHold(charge, change, charge.holds, now) ? change : [];
      }),
    };
  }

  /** Places the holds that are still missing. Ask again after each `changeHoldAnswered`. */
  async secure(tx: Tx, changeId: string, changes: ChargeChange[]): Promise<PaymentOutcome> {
    const { needingHolds } = await this.forecast(tx, changes, tx.now);
    for (const { reference, amount } of needingHolds) {
      const records = await loadCharge(tx, { reference });
      if (records.charge.changeId === changeId && !(await leavesChallenge(tx, records))) continue;
      records.charge.changeId = changeId;
      await this.processor.addHold(tx, records, { purpose: 'change', amount });
      await this.processor.advance(tx, records);
    }
    const holds = (await withHolds(tx, { changeId })).flatMap(
      (charge) => charge.holds.findLast(({ purpose }) => purpose === 'change') ?? []
    );
    const fallen = holds.find((hold) => !isActive(hold));
    if (fallen) return { ...outcomeOfTry(fallen), status: 'failed' };
    return holds.every(({ state }) => state === 'held')
      ? outcome('authorised')
      : outcomeSoFar(holds);
  }

  /** For changes that `secure` has just authorised. Releases each hold that a new one replaces. */
  async apply(tx: Tx, changes: ChargeChange[]): Promise<void> {
    const pairs = await pairedWithCharges(tx, changes);
    // Most of a long booking has never been near a card, and needs no more than this.
    const untouched = pairs.flatMap(({ charge, change }) => (charge.holds[0] ? [] : change));
    await tx.rows(sql`
      UPDATE charges SET items = next.items, amount = next.amount, starts_at = "startsAt",
        ends_at = "endsAt", review_at = "startsAt" - ${HOLD_AHEAD_MS} * interval '1 millisecond'
      FROM jsonb_to_recordset(${JSON.stringify(untouched)}) AS next (
        reference uuid, items jsonb, amount int, "startsAt" timestamptz, "endsAt" timestamptz)
      WHERE charges.reference = next.reference AND position = 0`);
    for (const { charge, change } of pairs.filter((pair) => pair.charge.holds[0])) {
      const records = await loadCharge(tx, { id: charge.id });
      const placed = records.holds.find((hold) => isOnTrial(hold) && isActive(hold));
      if (placed) await changeHold(tx, placed, { purpose: 'ahead' });
      Object.assign(records.charge, change, { changeId: null });
      await this.processor.advance(tx, records);
    }
    if (pairs[0]) this.notices.refresh(tx, [pairs[0].charge.payerId, pairs[0].charge.payeeId]);
  }

  /** Releases the new holds, and leaves the charges as they were. */
  async callOff(tx: Tx, changeId: string): Promise<void> {
    for (const { id } of await tx.manager.findBy(Charge, { changeId })) {
      const records = await loadCharge(tx, { id });
      records.charge.changeId = null;
      await this.processor.advance(tx, records);
    }
  }
}
