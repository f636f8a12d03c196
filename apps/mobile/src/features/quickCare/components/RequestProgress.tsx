import {
  countText,
  dayAndTimeText,
  QUICK_CARE_WAIT_MINUTES,
  type QuickCareRequest,
} from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Column, IconTile, ItemRow, RowGroup, Text, Tick } from '@/components';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';
import { HoldTrouble } from './HoldTrouble';

function Headline({
  mark,
  title,
  children,
}: {
  mark: ReactNode;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column align="center" aria-live="polite" style={{ paddingVertical: 16 }}>
      {mark}
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      <Text colour="secondary" align="center">
        {children}
      </Text>
    </Column>
  );
}

export function RequestProgress({ request }: { request: QuickCareRequest }): ReactElement {
  const { id, status, payment, hire, alertedCount } = request;
  const { navigate } = useStack();
  const { money } = useMoney();

  if (payment) {
    return (
      <>
        <Headline
          mark={<IconTile icon="card-outline" tone="warning" size={72} />}
          title="Not sent yet"
        >
          We alert caregivers once {money(request.quote.total)} is held on your card.
        </Headline>
        <HoldTrouble id={id} payment={payment} />
      </>
    );
  }
  if (hire) {
    const { caregiver } = hire;
    return (
      <>
        <Headline mark={<Tick />} title="You have a caregiver">
          The session is booked for {dayAndTimeText(request.start, request.timeZone)}.
        </Headline>
        <RowGroup>
          <ItemRow
            leading={<Avatar person={caregiver} />}
            title={caregiver.displayName}
            subtitle="See their profile and reviews"
            onPress={() => navigate('CaregiverProfile', { caregiverId: caregiver.id })}
          />
        </RowGroup>
      </>
    );
  }
  if (status === 'open') {
    return (
      <Headline
        mark={<IconTile icon="radio-outline" tone="urgent" size={72} />}
        title="Looking for someone"
      >
        {alertedCount > 0
          ? `We alerted ${countText(alertedCount, 'caregiver')}.`
          : 'Nobody is free just now, but caregivers nearby can see your request.'}{' '}
        You can leave this screen; we'll tell you when someone accepts.
      </Headline>
    );
  }
  const hasExpired = status === 'expired';
  return (
    <Headline
      mark={<IconTile icon={hasExpired ? 'hourglass-outline' : 'close'} tone="neutral" size={72} />}
      title={hasExpired ? 'Your request has expired' : 'This request is closed'}
    >
      {hasExpired
        ? `Nobody was booked within ${QUICK_CARE_WAIT_MINUTES} minutes. Any hold on your card is released and you pay nothing.`
        : 'Nobody is coming, and caregivers can no longer accept it.'}
    </Headline>
  );
}
