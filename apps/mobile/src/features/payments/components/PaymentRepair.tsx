import { dayAndTimeText, type SessionReceipt } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Sheet, toast } from '@/components';
import { haptics, useMoney } from '@/services';
import { useCheckPayment, useRetryPayment } from '@/services/api/endpoints/payments';
import { useChosenCard } from '../hooks/useChosenCard';
import { CardChooser } from './CardChooser';
import { PaymentOutcomePanel } from './PaymentOutcomePanel';

function announce({ status, outcome }: SessionReceipt): void {
  if (outcome.status === 'failed') toast.error(outcome.reason);
  if (status !== 'captured' && status !== 'authorised') return;
  haptics.success();
  toast.success(status === 'captured' ? 'Paid. Thank you.' : 'The session is secured.');
}

/** Settles a debt, or gets a later session's hold through. */
export function PaymentRepair({ receipt }: { receipt: SessionReceipt }): ReactElement {
  const { reference, outcome, secureBy, total, timeZone } = receipt;
  const { money } = useMoney();
  const { cardId, choose } = useChosenCard();
  const [isChoosing, setIsChoosing] = useState(false);
  const retry = useRetryPayment();
  const check = useCheckPayment();
  const params = { id: reference };

  function pay(body: { cardId?: string }): void {
    setIsChoosing(false);
    retry.mutateAsync({ params, body }).then(announce, toast.error);
  }

  return (
    <>
      <Notice tone="warning">
        {secureBy
          ? `This session is cancelled on ${dayAndTimeText(secureBy, timeZone)} unless we can hold ${money(total)} by then.`
          : `${money(total)} is still to pay. You can book again once it's settled.`}
      </Notice>
      <PaymentOutcomePanel
        outcome={outcome}
        busy={retry.isPending || check.isPending}
        onRetry={() => pay({})}
        onUseAnotherCard={() => setIsChoosing(true)}
        onCheckAgain={() => check.mutateAsync({ params }).then(announce, toast.error)}
      />
      <Sheet
        visible={isChoosing}
        title="Choose a card"
        onClose={() => setIsChoosing(false)}
        footer={
          <Button
            label={`${secureBy ? 'Hold' : 'Pay'} ${money(total)}`}
            disabled={!cardId}
            onPress={() => pay({ cardId })}
          />
        }
      >
        <CardChooser cardId={cardId} onChoose={choose} />
      </Sheet>
    </>
  );
}
