import { IsNull } from 'typeorm';
import { Refusal, type Tx } from '#platform';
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
