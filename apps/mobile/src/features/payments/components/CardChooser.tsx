import type { ReactElement } from 'react';
import { Button, Column, Fact, Loaded, RadioCards, Skeleton } from '@/components';
import { useCards } from '@/services/api/endpoints/cards';
import { CARD_PRIVACY, expiryText } from '../cardWords';
import { useAddCard } from '../hooks/useAddCard';
import type { ChosenCard } from '../hooks/useChosenCard';

export function CardChooser({ card: { cardId, choose } }: { card: ChosenCard }): ReactElement {
  const cards = useCards();
  const addCard = useAddCard();
  return (
    <Loaded query={cards} placeholder={<Skeleton cards={1} />}>
      {({ items }) => (
        <Column>
          {items.length > 0 ? (
            <RadioCards
              label="Card"
              value={cardId}
              onChange={choose}
              options={items.map((card) => ({
                value: card.id,
                label: card.label,
                description: expiryText(card),
                icon: 'card-outline',
              }))}
            />
          ) : (
            <Fact icon="lock-closed-outline">{CARD_PRIVACY}</Fact>
          )}
          <Button variant="secondary" icon="add" {...addCard} />
        </Column>
      )}
    </Loaded>
  );
}
