import type { ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useConfirmation } from '@/services/api/endpoints/bookings';
import { BookingResult } from '../components/BookingResult';
import { Confirmation } from '../components/Confirmation';

export function ConfirmPayScreen({ route }: PropsOf<'ConfirmPay'>): ReactElement {
  const reading = useConfirmation({ params: { id: route.params.bookingId } });
  const booking = reading.data;
  if (!booking) {
    return (
      <Screen title="Confirm & Pay">
        <NotLoaded query={reading} />
      </Screen>
    );
  }
  return booking.status === 'pending_payment' ? (
    <Confirmation booking={booking} />
  ) : (
    <BookingResult booking={booking} />
  );
}
