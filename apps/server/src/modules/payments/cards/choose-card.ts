import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { Refusal, type Tx } from '#platform';
import type { PaymentOrder } from '../charges/payment-order.entity';
import { StoredCard } from './card.entity';

/** The card that its owner picked, or else their default. */
export async function chooseCard(
  tx: Tx,
  ownerId: string,
  id: string | undefined
): Promise<StoredCard> {
  const card = await tx.manager.findOneBy(StoredCard, {
    ownerId,
    removedAt: IsNull(),
    ...(id ? { id } : { isDefault: true }),
  });
  if (card) return card;
  throw id ? Refusal.notFound('card') : Refusal.conflict('no_card', 'Add a card first.');
}

/** An order's card while it is on file, and otherwise its payer's default. */
export async function cardOfOrder(
  tx: Tx,
  { payerId, cardId }: PaymentOrder
): Promise<string | undefined> {
  const card = await tx.row<{ id: string }>(sql`
    SELECT id FROM cards WHERE owner_id = ${payerId} AND removed_at IS NULL
    ORDER BY id IS NOT DISTINCT FROM ${cardId} DESC, is_default DESC LIMIT 1`);
  return card?.id;
}
