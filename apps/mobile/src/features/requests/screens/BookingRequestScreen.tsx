import type { ReactElement } from 'react';
import { NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { isWithheld, useMe } from '@/services';
import { useBookingRequest } from '@/services/api/endpoints/bookingRequests';
import { ReceivedRequest } from '../components/ReceivedRequest';
import { SentRequest } from '../components/SentRequest';

export function BookingRequestScreen({ route }: PropsOf<'BookingRequest'>): ReactElement {
  const isClient = useMe().role === 'client';
  const reading = useBookingRequest({ params: { id: route.params.requestId } });
  const request = reading.data;
  if (!request || isWithheld(reading.error)) {
    return (
      <Screen title={isClient ? 'Your request' : 'Request'}>
        <NotLoaded query={reading} />
      </Screen>
    );
  }
  return isClient ? <SentRequest request={request} /> : <ReceivedRequest request={request} />;
}
