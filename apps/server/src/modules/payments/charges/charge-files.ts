import type { PaymentMomentKind } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { newId, Refusal, type Queryable, type Tx } from '#platform';
import type { ChargeFile } from './charge-plan';
import { Charge } from './charge.entity';
import { Hold } from './hold.entity';
import { PaymentOrder } from './payment-order.entity';
import { Refund } from './refund.entity';

type ChargeKey = { id: string } | { reference: string };

/** A charge opened for change. `saved` is the row as the database has it. */
export interface OpenFile extends ChargeFile {
  saved: Charge;
}

/** Whatever changes a payer's cards, charges, holds or refunds takes this lock first. */
export function lockPayer(tx: Tx, payerId: string): Promise<void> {
  return tx.lock(`payer ${payerId}`);
}

export async function readFile(
  db: Queryable,
  key: ChargeKey & { payerId?: string }
): Promise<OpenFile> {
  const found = await db.manager
    .createQueryBuilder(Charge, 'charge')
    .innerJoinAndMapOne('charge.order', PaymentOrder, 'agreed', 'agreed.id = charge.orderId')
    .leftJoinAndMapMany('charge.holds', Hold, 'hold', 'hold.chargeId = charge.id')
    .leftJoinAndMapMany('charge.refunds', Refund, 'refund', 'refund.chargeId = charge.id')
    .where(key)
    .orderBy('hold.position')
    .getOne();
  if (!found) throw Refusal.notFound('payment');
  const { order, holds, refunds, ...charge } = found as Charge & Omit<ChargeFile, 'charge'>;
  return { charge, saved: { ...charge }, order, holds, refunds };
}

export async function openFile(tx: Tx, key: ChargeKey): Promise<OpenFile> {
  const charge = await tx.manager.findOne(Charge, { select: { payerId: true }, where: key });
  if (charge) await lockPayer(tx, charge.payerId);
  return readFile(tx, key);
}

export async function changeHold(tx: Tx, hold: Hold, change: Partial<Hold>): Promise<void> {
  Object.assign(hold, change);
  await tx.manager.update(Hold, hold.id, change);
}

interface MomentDetails {
  amount?: number;
  cardId?: string | null;
  reason?: string | null;
  requestId?: string;
}

/** Adds a line to the charge's timeline. */
export async function recordMoment(
  tx: Tx,
  { charge }: ChargeFile,
  kind: PaymentMomentKind,
  { amount, cardId, reason, requestId }: MomentDetails = {}
): Promise<void> {
  charge.activityAt = tx.now;
  await tx.rows(sql`
    INSERT INTO charge_moments (id, charge_id, kind, at, amount, card_id, reason, request_id)
    VALUES (${newId()}, ${charge.id}, ${kind}, ${tx.now}, ${amount}, ${cardId}, ${reason}, ${requestId})`);
}
