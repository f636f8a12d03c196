import type { ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useCheckout } from '@/services/api/endpoints/bookings';
import { BookingResult } from '../components/BookingResult';
import { Checkout } from '../components/Checkout';

export function ConfirmPayScreen({ route }: PropsOf<'ConfirmPay'>): ReactElement {
  const reading = useCheckout({ params: { id: route.params.bookingId } });
  const booking = reading.data;
  if (!booking) {
    return (
      <Screen title="Confirm & Pay">
        <NotLoaded query={reading} />
      </Screen>
    );
  }
  return booking.status === 'pending_payment' ? (
    <Checkout booking={booking} />
  ) : (
    <BookingResult booking={booking} />
  );
}
