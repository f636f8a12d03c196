import type { BookingCard } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, ItemRow, RowGroup, toast } from '@/components';
import { useChangeBookingCard } from '@/services/api/endpoints/cards';
import { failureText } from '../cardWords';
import { useChosenCard } from '../hooks/useChosenCard';
import { CardSheet } from './CardSheet';

interface ChoiceProps {
  current: BookingCard;
  onChoose: (cardId: string) => unknown;
  onClose: () => void;
}

/** Mounted only while open, so that a session is read without its owner's cards. */
function Choice({ current, onChoose, onClose }: ChoiceProps): ReactElement {
  const card = useChosenCard(current.id);
  return (
    <CardSheet
      visible
      hint="For all of this booking's sessions. An amount that is already held stays on its card."
      card={card}
      action={{ label: 'Use this card', onPress: () => card.cardId && onChoose(card.cardId) }}
      onClose={onClose}
    />
  );
}

interface Props {
  bookingId: string;
  card: BookingCard;
}

export function BookingCardRow({ bookingId, card }: Props): ReactElement {
  const change = useChangeBookingCard();
  const [isChoosing, setChoosing] = useState(false);
  const use = (cardId: string): Promise<unknown> =>
    change
      .mutateAsync({ params: { id: bookingId }, body: { cardId } })
      .then(() => toast.success('Card changed'), toast.error);
  const role = card.followsDefault
    ? 'This booking follows your default'
    : 'Chosen for this booking';
  return (
    <>
      <RowGroup>
        <ItemRow
          icon="card-outline"
          tone={card.failure ? 'error' : undefined}
          title={card.label}
          subtitle={failureText(card) ?? `For new payments. ${role}`}
          aside={
            <Button
              variant="quiet"
              compact
              label="Change"
              spokenLabel="Change card"
              busy={change.isPending}
              onPress={() => setChoosing(true)}
            />
          }
        />
      </RowGroup>
      {isChoosing && <Choice current={card} onChoose={use} onClose={() => setChoosing(false)} />}
    </>
  );
}
