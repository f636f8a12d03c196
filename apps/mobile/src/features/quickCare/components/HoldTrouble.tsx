import type { QuickCareRequest } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { toast } from '@/components';
import { PaymentOutcomePanel, useChosenCard } from '@/features/payments';
import { useCheckQuickCareHold, useRetryQuickCareHold } from '@/services/api/endpoints/quickCare';

interface Props {
  id: string;
  cost: string;
  payment: NonNullable<QuickCareRequest['payment']>;
}

/** A hold that was declined, awaits the bank's check, or has no known outcome yet. */
export function HoldTrouble({ id, cost, payment }: Props): ReactElement {
  const card = useChosenCard();
  const attempt = useRetryQuickCareHold();
  const check = useCheckQuickCareHold();

  const retry = (): void =>
    attempt.mutate(
      { params: { id }, body: { cardId: card.cardId, expectedCost: cost } },
      { onError: toast.error }
    );
  return (
    <PaymentOutcomePanel
      outcome={payment}
      busy={attempt.isPending || check.isPending}
      card={card}
      pay={{ label: 'Hold and alert', onPress: retry }}
      onCheckAgain={() => check.mutate({ params: { id } }, { onError: toast.error })}
    />
  );
}
