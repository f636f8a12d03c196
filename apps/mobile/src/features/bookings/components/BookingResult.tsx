import { cancelReasonNames, type BookingToConfirm } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Empty, Outcome, Row, Screen } from '@/components';
import { MessageButton } from '@/features/chat';
import { openTab, useStack } from '@/navigation';
import { useMoney } from '@/services';
import { useBackToSource } from '../hooks/useBackToSource';
import { BookedSessions } from './BookedSessions';
import { CancellationTerms, HoldRenewal } from './PriceAndTerms';

function endingOf({ endReason }: BookingToConfirm): { title: string; message: string } {
  if (endReason === 'expired') {
    return {
      title: 'This reservation ran out',
      message: "You haven't been charged. Go back to your job to choose a caregiver again.",
    };
  }
  return {
    title: 'This booking has ended',
    message: endReason ? `${cancelReasonNames[endReason]}.` : 'It has no sessions left.',
  };
}

/** A booking that no longer awaits payment. */
export function BookingResult({ booking }: { booking: BookingToConfirm }): ReactElement {
  const stack = useStack();
  const { money } = useMoney();
  const backToSource = useBackToSource(booking);
  const { caregiver, heldNow } = booking;
  const [next] = booking.sessions;
  if (!next) {
    return (
      <Screen title="Booking">
        <Empty
          icon="hourglass-outline"
          tone="neutral"
          {...endingOf(booking)}
          action={{
            label: booking.direct ? 'Go to the request' : 'Go to the job',
            onPress: backToSource,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Booking"
      action={{ label: 'Done', onPress: () => openTab('Home') }}
      footer={
        <Row wrap>
          <MessageButton personId={caregiver.id} />
          <Button
            grow
            label="View session"
            onPress={() => stack.replace('SessionDetail', { sessionId: next.id })}
          />
        </Row>
      }
    >
      <Outcome title="Booking confirmed">
        {Number(heldNow) > 0 && `${money(heldNow)} is held on your card. `}You're only charged after
        the care.
      </Outcome>
      <HoldRenewal booking={booking} />
      <BookedSessions booking={booking} isConfirmed />
      <CancellationTerms booking={booking} />
    </Screen>
  );
}
