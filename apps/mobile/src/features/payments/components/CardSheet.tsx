import type { ReactElement } from 'react';
import { Button, Sheet, Text, type Action } from '@/components';
import type { ChosenCard } from '../hooks/useChosenCard';
import { CardChooser } from './CardChooser';

interface Props {
  visible: boolean;
  hint?: string;
  card: ChosenCard;
  action: Action;
  onClose: () => void;
}

export function CardSheet({ visible, hint, card, action, onClose }: Props): ReactElement {
  const go = (): void => {
    onClose();
    action.onPress();
  };
  return (
    <Sheet
      visible={visible}
      title="Pay with"
      onClose={onClose}
      footer={<Button label={action.label} disabled={!card.cardId} onPress={go} />}
    >
      {hint ? <Text colour="secondary">{hint}</Text> : null}
      <CardChooser card={card} />
    </Sheet>
  );
}
