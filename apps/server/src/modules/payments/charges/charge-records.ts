import type { PaymentTimelineKind } from '@tendnest/shared';
import { derivedId, newId, Refusal, type Queryable, type Tx } from '#platform';
import type { OfSession } from '../session-account/session-account.sql';
import type { ChargeRecords } from './charge-plan.rules';
import { Charge } from './charge.entity';
import { Hold } from './hold.entity';
import { PaymentOrder } from './payment-order.entity';
import { Refund } from './refund.entity';
import { TimelineEntry } from './timeline-entry.entity';

/** A reference alone names the charge for the care itself. */
type ChargeKey = { id: string } | { reference: string };

/** A charge opened for change. `saved` is the row as the database has it. */
export interface LoadedCharge extends ChargeRecords {
  saved: Charge;
}

/** Follows from the records, so that the provider refuses a repeat even after a database's rewind. */
export function operationId(chargeId: string, kind: 'hold' | 'refund', position: number): string {
  return derivedId(chargeId, `${kind} ${position}`);
}

/** Whatever changes a client's jobs, bookings, cards or charges takes this before any row. */
export function lockPayer(tx: Tx, payerId: string): Promise<void> {
  return tx.lock(`payer ${payerId}`);
}

export async function loadCharge(
  db: Queryable,
  key: ChargeKey & { payerId?: string }
): Promise<LoadedCharge> {
  const found = await db.manager
    .createQueryBuilder(Charge, 'charge')
    .innerJoinAndMapOne('charge.order', PaymentOrder, 'agreed', 'agreed.id = charge.orderId')
    .leftJoinAndMapMany('charge.holds', Hold, 'hold', 'hold.chargeId = charge.id')
    .leftJoinAndMapMany('charge.refunds', Refund, 'refund', 'refund.chargeId = charge.id')
    .where('reference' in key ? { ...key, position: 0 } : key)
    .orderBy('hold.position')
    .getOne();
  if (!found) throw Refusal.notFound('payment');
  const { order, holds, refunds, ...charge } = found as Charge & Omit<ChargeRecords, 'charge'>;
  return { charge, saved: { ...charge }, order, holds, refunds };
}

export async function lockCharge(tx: Tx, key: ChargeKey): Promise<LoadedCharge> {
  const charge = await tx.manager.findOne(Charge, { select: { payerId: true }, where: key });
  if (charge) await lockPayer(tx, charge.payerId);
  return loadCharge(tx, key);
}

export async function chargesOfSession(
  db: Queryable,
  reference: string
): Promise<OfSession<Charge>> {
  const [care, ...further] = await db.manager.find(Charge, {
    where: { reference },
    order: { position: 'ASC' },
  });
  if (!care) throw Refusal.notFound('payment');
  return [care, ...further];
}

export async function lockChargesOfSession(tx: Tx, reference: string): Promise<OfSession<Charge>> {
  const [{ payerId }] = await chargesOfSession(tx, reference);
  await lockPayer(tx, payerId);
  return chargesOfSession(tx, reference);
}

export async function changeHold(tx: Tx, hold: Hold, change: Partial<Hold>): Promise<void> {
  Object.assign(hold, change);
  await tx.manager.update(Hold, hold.id, change);
}

type TimelineDetails = Partial<Pick<TimelineEntry, 'amount' | 'cardId' | 'reason' | 'requestId'>>;

/** Adds a line to the charge's timeline. */
export async function addToTimeline(
  tx: Tx,
  { charge }: ChargeRecords,
  kind: PaymentTimelineKind,
  details: TimelineDetails = {}
): Promise<void> {
  charge.activityAt = tx.now;
  await tx.manager.insert(TimelineEntry, {
    id: newId(),
    chargeId: charge.id,
    kind,
    at: tx.now,
    ...details,
  });
}
