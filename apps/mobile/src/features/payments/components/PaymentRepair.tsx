import { dayAndTimeText, DEBT_STOPS_BOOKING, type SessionReceipt } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice, toast } from '@/components';
import { haptics, useMoney } from '@/services';
import { useCheckPayment, useRetryPayment } from '@/services/api/endpoints/payments';
import { useChosenCard } from '../hooks/useChosenCard';
import { PaymentOutcomePanel } from './PaymentOutcomePanel';

function announce({ status }: SessionReceipt): void {
  if (status !== 'captured' && status !== 'authorised') return;
  haptics.success();
  toast.success(status === 'captured' ? 'Paid. Thank you.' : 'The session is secured.');
}

/** Settles a debt, or gets a later session's hold through. */
export function PaymentRepair({ receipt }: { receipt: SessionReceipt }): ReactElement {
  const { reference, outcome, secureBy, timeZone, triedCard, triedAmount, endsBooking } = receipt;
  const total = secureBy ? receipt.total : receipt.owedAmount;
  const { money } = useMoney();
  const card = useChosenCard();
  const retry = useRetryPayment();
  const check = useCheckPayment();
  const params = { id: reference };
  const asksForPart = outcome.status === 'challenge' && triedAmount && triedAmount !== total;
  const part = asksForPart ? ` Your bank asks about ${money(triedAmount)} of it first.` : '';
  const atStake = endsBooking ? 'The whole booking will end' : 'This session will be cancelled';

  function pay(body: { cardId?: string }): void {
    retry.mutateAsync({ params, body }).then(announce, toast.error);
  }

  return (
    <>
      <Notice tone="warning">
        {secureBy
          ? `${atStake} on ${dayAndTimeText(secureBy, timeZone)} unless we can hold ${money(total)} by then.`
          : `${money(total)} is still to pay.${part} ${DEBT_STOPS_BOOKING}`}
        {triedCard ? ` We last tried ${triedCard}.` : ''}
      </Notice>
      <PaymentOutcomePanel
        outcome={outcome}
        busy={retry.isPending || check.isPending}
        onRetry={() => pay({})}
        card={card}
        pay={{
          label: `${secureBy ? 'Hold' : 'Pay'} ${money(total)}`,
          onPress: () => pay({ cardId: card.cardId }),
        }}
        onCheckAgain={() => check.mutateAsync({ params }).then(announce, toast.error)}
      />
    </>
  );
}
