import type { QuickCareRequest } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Sheet, toast } from '@/components';
import { CardChooser, PaymentOutcomePanel, useChosenCard } from '@/features/payments';
import { useCheckQuickCareHold, useRetryQuickCareHold } from '@/services/api/endpoints/quickCare';

interface Props {
  id: string;
  payment: NonNullable<QuickCareRequest['payment']>;
}

/** A hold that was declined, awaits the bank's check, or has no known outcome yet. */
export function HoldTrouble({ id, payment }: Props): ReactElement {
  const { cardId, choose } = useChosenCard();
  const [isChoosing, setChoosing] = useState(false);
  const attempt = useRetryQuickCareHold();
  const check = useCheckQuickCareHold();

  function retry(): void {
    setChoosing(false);
    attempt.mutate({ params: { id }, body: { cardId } }, { onError: toast.error });
  }

  return (
    <>
      <PaymentOutcomePanel
        outcome={payment}
        busy={attempt.isPending || check.isPending}
        onRetry={retry}
        onUseAnotherCard={() => setChoosing(true)}
        onCheckAgain={() => check.mutate({ params: { id } }, { onError: toast.error })}
      />
      <Sheet
        visible={isChoosing}
        title="Choose a card"
        onClose={() => setChoosing(false)}
        footer={<Button variant="urgent" icon="flash" label="Hold and alert" onPress={retry} />}
      >
        <CardChooser cardId={cardId} onChoose={choose} />
      </Sheet>
    </>
  );
}
