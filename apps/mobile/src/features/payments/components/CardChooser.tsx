import type { CardOnFile } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Column, Fact, Loaded, RadioCards, Skeleton } from '@/components';
import { useCards } from '@/services/api/endpoints/cards';
import { CARD_PRIVACY, DEFAULT_FALLBACK, expiryText } from '../cardWords';
import { useAddCard } from '../hooks/useAddCard';
import type { ChosenCard } from '../hooks/useChosenCard';

function describe(card: CardOnFile): string {
  return [card.isDefault && 'Default', card.failure ? 'Last payment failed' : expiryText(card)]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  card: ChosenCard;
  waitingCardId?: string | null;
}

export function CardChooser({ card: { cardId, choose }, waitingCardId }: Props): ReactElement {
  const cards = useCards();
  const addCard = useAddCard();
  const usual = cards.data?.items.find(({ isDefault }) => isDefault);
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
                description:
                  card.id === waitingCardId
                    ? 'Waiting for your approval. Choose or add another.'
                    : describe(card),
                icon: 'card-outline',
              }))}
            />
          ) : (
            <Fact icon="lock-closed-outline">{CARD_PRIVACY}</Fact>
          )}
          {usual && (
            <Fact icon="information-circle-outline">
              {usual.id === cardId
                ? 'Later holds and charges go to whichever card is then your default.'
                : `This booking keeps the card you choose. ${DEFAULT_FALLBACK}, ${usual.label}.`}
            </Fact>
          )}
          <Button variant="secondary" icon="add" {...addCard} />
        </Column>
      )}
    </Loaded>
  );
}
