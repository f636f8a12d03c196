import type { BookingCard } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { Refusal, type Tx } from '#platform';
import { StoredCard } from './card.entity';
import { orderCardJson } from './order-card.sql';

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

/** What an order stores of the card picked for it. Picking the default means following it. */
export function ownCardId({ id, isDefault }: StoredCard): string | null {
  return isDefault ? null : id;
}

export async function cardOfOrder(tx: Tx, orderId: string): Promise<string | undefined> {
  const { card } = await tx.one<{ card: BookingCard | null }>(
    sql`SELECT ${orderCardJson(sql`${orderId}`)} AS card`
  );
  return card?.id;
}
