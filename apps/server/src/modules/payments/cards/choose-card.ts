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
  const cards = await tx.manager.findBy(StoredCard, { ownerId: payerId, removedAt: IsNull() });
  return (cards.find(({ id }) => id === cardId) ?? cards.find(({ isDefault }) => isDefault))?.id;
}
