import { countText, QUICK_CARE_WAIT_MINUTES, type QuickCareRequest } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { IconTile, Notice, Outcome } from '@/components';
import { HoldTrouble } from '@/features/payments';
import { openTab } from '@/navigation';
import { useMoney } from '@/services';
import { useCheckQuickCareHold, useRetryQuickCareHold } from '@/services/api/endpoints/quickCare';
import { Hired } from './Hired';

export function RequestProgress({ request }: { request: QuickCareRequest }): ReactElement {
  const { id, status, payment, hire, sessionId, alertedCount, overAllowanceCount } = request;
  const { money } = useMoney();
  const retry = useRetryQuickCareHold();
  const check = useCheckQuickCareHold();

  if (payment) {
    return (
      <>
        <Outcome
          mark={<IconTile icon="card-outline" tone="warning" size={72} />}
          title="Not sent yet"
        >
          We alert caregivers once {money(request.quote.total)} is held on your card.
        </Outcome>
        <HoldTrouble
          id={id}
          cost={request.quote.total}
          payment={payment}
          label="Hold and alert"
          retry={retry}
          check={check}
        />
      </>
    );
  }
  if (hire && sessionId) return <Hired caregiver={hire.caregiver} sessionId={sessionId} />;
  if (status === 'open') {
    return (
      <>
        <Outcome
          mark={<IconTile icon="radio-outline" tone="urgent" size={72} />}
          title="Looking for someone"
        >
          {alertedCount > 0
            ? `We alerted ${countText(alertedCount, 'caregiver')}.`
            : 'Nobody is free just now, but caregivers nearby can see your request.'}{' '}
          You can leave this screen; we'll tell you when someone accepts.
        </Outcome>
        {overAllowanceCount > 0 && (
          <Notice
            tone="warning"
            title="Daily limit on texts reached"
            action={{ label: 'Ask someone directly', onPress: () => openTab('Browse') }}
          >
            {`${countText(overAllowanceCount, 'caregiver')} will see this request only in the app, with no text or email.`}
          </Notice>
        )}
      </>
    );
  }
  const hasExpired = status === 'expired';
  return (
    <Outcome
      mark={<IconTile icon={hasExpired ? 'hourglass-outline' : 'close'} tone="neutral" size={72} />}
      title={hasExpired ? 'Your request has expired' : 'This request is closed'}
    >
      {hasExpired
        ? `Nobody was booked within ${QUICK_CARE_WAIT_MINUTES} minutes. Any hold on your card is released and you pay nothing.`
        : 'Nobody is coming, and caregivers can no longer accept it.'}
    </Outcome>
  );
}
