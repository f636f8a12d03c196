import type { CardOnFile } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Column,
  confirm,
  Empty,
  Fact,
  IconButton,
  IconTile,
  Loaded,
  Ornament,
  Pill,
  Row,
  Screen,
  Text,
  toast,
} from '@/components';
import { useCards, useMakeDefaultCard, useRemoveCard } from '@/services/api/endpoints/cards';
import { CARD_PRIVACY, expiryText, failureText } from '../cardWords';
import { useAddCard } from '../hooks/useAddCard';

function CardTile({ card }: { card: CardOnFile }): ReactElement {
  const makeDefault = useMakeDefaultCard();
  const removal = useRemoveCard();
  const params = { id: card.id };

  async function remove(): Promise<void> {
    const successor = card.isDefault ? 'the newest of your other cards' : 'your default card';
    const agreed = await confirm({
      title: `Remove ${card.label}?`,
      message: `An amount already held on it is still charged to it. Later sessions move to ${successor}.`,
      confirmLabel: 'Remove card',
      destructive: true,
    });
    if (agreed)
      await removal.mutateAsync({ params }).then(() => toast.success('Card removed'), toast.error);
  }

  return (
    <Card>
      <Row gap={12}>
        <Ornament>
          <IconTile icon="card-outline" tone={card.expired || card.failure ? 'error' : 'action'} />
        </Ornament>
        <Column gap={2} grow accessible>
          <Text variant="strong">{card.label}</Text>
          <Row wrap>
            <Text variant="small" colour={card.expired ? 'error' : undefined}>
              {expiryText(card)}
            </Text>
            {card.isDefault && <Pill label="Default" tone="action" />}
            {card.failure ? <Pill label="Failing" tone="error" /> : null}
          </Row>
        </Column>
        <IconButton
          icon="trash-outline"
          label={`Remove ${card.label}`}
          colour="secondary"
          disabled={removal.isPending}
          onPress={remove}
        />
      </Row>
      {card.failure ? (
        <Text variant="small" colour="error">
          {failureText(card)}
        </Text>
      ) : null}
      {!card.isDefault && (
        <Button
          variant="secondary"
          compact
          label="Make default"
          spokenLabel={`Make default: ${card.label}`}
          busy={makeDefault.isPending}
          onPress={() => makeDefault.mutate({ params }, { onError: toast.error })}
        />
      )}
    </Card>
  );
}

export function CardsScreen(): ReactElement {
  const cards = useCards();
  const addCard = useAddCard();
  return (
    <Screen
      title="Cards"
      refreshable
      footer={cards.data?.items.length ? <Button icon="add" {...addCard} /> : undefined}
    >
      <Loaded query={cards}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="card-outline"
              title="No cards yet"
              message={CARD_PRIVACY}
              action={addCard}
            />
          ) : (
            <Column>
              {items.map((card) => (
                <CardTile key={card.id} card={card} />
              ))}
              <Fact icon="lock-closed-outline">{CARD_PRIVACY}</Fact>
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}
