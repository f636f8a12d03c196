import type { ReactElement } from 'react';
import { Button, Sheet, Text, type Action } from '@/components';
import type { ChosenCard } from '../hooks/useChosenCard';
import { CardChooser } from './CardChooser';

interface Props {
  visible: boolean;
  hint?: string;
  card: ChosenCard;
  /** One that waits for its bank's approval, and can't be tried again meanwhile. */
  waitingCardId?: string | null;
  action: Action;
  onClose: () => void;
}

export function CardSheet(props: Props): ReactElement {
  const { visible, hint, card, waitingCardId, action, onClose } = props;
  const isWaiting = card.cardId !== undefined && card.cardId === waitingCardId;
  const go = (): void => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet
      visible={visible}
      title="Pay with"
      onClose={onClose}
      footer={<Button label={action.label} disabled={!card.cardId || isWaiting} onPress={go} />}
    >
      {hint ? <Text colour="secondary">{hint}</Text> : null}
      <CardChooser card={card} waitingCardId={waitingCardId} />
    </Sheet>
  );
}
