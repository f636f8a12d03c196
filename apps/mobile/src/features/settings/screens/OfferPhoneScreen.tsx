import type { ReactElement } from 'react';
import { Button, Fact, ItemRow, RowGroup, Screen, Text } from '@/components';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';

const FOR_CLIENT = [
  {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    title: 'A yes at short notice',
    subtitle: 'Know as soon as care for today is settled.',
  },
  {
    icon: 'alert-circle-outline',
    tone: 'urgent',
    title: 'A cancellation or a missed check-in',
    subtitle: 'Hear in time to find someone else.',
  },
  {
    icon: 'card-outline',
    tone: 'info',
    title: 'A declined card',
    subtitle: 'Put it right before the session is lost.',
  },
] as const;

const FOR_CAREGIVER = [
  {
    icon: 'flash-outline',
    tone: 'urgent',
    title: 'Work at short notice',
    subtitle: 'Quick care goes to the first who accepts.',
  },
  {
    icon: 'calendar-outline',
    tone: 'success',
    title: 'Bookings and cancellations',
    subtitle: "Don't set out for a session that is off.",
  },
  {
    icon: 'alarm-outline',
    tone: 'info',
    title: 'A reminder before you start',
    subtitle: 'It comes an hour ahead.',
  },
] as const;

export function OfferPhoneScreen({ navigation }: PropsOf<'OfferPhone'>): ReactElement {
  const reasons = useMe().role === 'client' ? FOR_CLIENT : FOR_CAREGIVER;
  return (
    <Screen
      title="One last thing"
      footer={
        <>
          <Button label="Add my mobile number" onPress={() => navigation.replace('ChangePhone')} />
          <Button variant="quiet" compact label="Not now" onPress={navigation.goBack} />
        </>
      }
    >
      <Text variant="heading" role="heading">
        Get a text when it can't wait
      </Text>
      <Text colour="secondary">
        While the app is closed, a text message is the quickest way for us to reach you.
      </Text>
      <RowGroup>
        {reasons.map((reason) => (
          <ItemRow key={reason.title} {...reason} />
        ))}
      </RowGroup>
      <Fact icon="lock-closed-outline">Other members never see your number.</Fact>
      <Fact icon="moon-outline">At night we text only what can't wait for the morning.</Fact>
    </Screen>
  );
}
