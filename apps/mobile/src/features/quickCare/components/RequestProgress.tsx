import {
  countText,
  firstNameOf,
  isFormerMember,
  QUICK_CARE_WAIT_MINUTES,
  type QuickCareRequest,
  type SessionStatus,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Avatar, IconTile, ItemRow, Outcome, RowGroup } from '@/components';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';
import { HoldTrouble } from './HoldTrouble';

const ENDINGS: Partial<Record<SessionStatus, string>> = {
  completed: 'This care has ended',
  missed: "The caregiver didn't check in",
  cancelled: 'This booking was cancelled',
};

export function RequestProgress({ request }: { request: QuickCareRequest }): ReactElement {
  const { id, status, payment, hire, alertedCount } = request;
  const { navigate } = useStack();
  const { money } = useMoney();

  if (payment) {
    return (
      <>
        <Outcome
          mark={<IconTile icon="card-outline" tone="warning" size={72} />}
          title="Not sent yet"
        >
          We alert caregivers once {money(request.quote.total)} is held on your card.
        </Outcome>
        <HoldTrouble id={id} cost={request.quote.total} payment={payment} />
      </>
    );
  }
  if (hire) {
    const { caregiver } = hire;
    const ending = request.sessionStatus && ENDINGS[request.sessionStatus];
    return (
      <>
{ending ? <Outcome mark={<IconTile icon="calendar-outline" tone="neutral" size={72} />} title={ending}>The session shows what happened, and what became of your payment.</Outcome> :
        <Outcome title={`${firstNameOf(caregiver)} is booked`}>
          They have your address and care notes. You're only charged after the care.
        </Outcome>}
 {!isFormerMember(caregiver) && <RowGroup>
          <ItemRow
            leading={<Avatar person={caregiver} />}
            title={caregiver.displayName}
            subtitle="See their profile and reviews"
            onPress={() => navigate('CaregiverProfile', { caregiverId: caregiver.id })}
          />
        </RowGroup>}
      </>
    );
  }
  if (status === 'open') {
    return (
      <Outcome
        mark={<IconTile icon="radio-outline" tone="urgent" size={72} />}
        title="Looking for someone"
      >
        {alertedCount > 0
          ? `We alerted ${countText(alertedCount, 'caregiver')}.`
          : 'Nobody is free just now, but caregivers nearby can see your request.'}{' '}
        You can leave this screen; we'll tell you when someone accepts.
      </Outcome>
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
