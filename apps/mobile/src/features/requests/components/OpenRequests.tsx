import { firstNameOf, type BookingRequestSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup } from '@/components';
import { whenText } from '@/features/jobs';
import { useLink } from '@/navigation';
import { useMe, useMoney, useNow } from '@/services';
import { useOpenRequests } from '@/services/api/endpoints/bookingRequests';

interface RowProps {
  request: BookingRequestSummary;
  showsFace?: boolean;
}

function RequestRow({ request, showsFace }: RowProps): ReactElement {
  const { rate } = useMoney();
  const now = useNow();
  const isClient = useMe().role === 'client';
  const person = isClient ? request.caregiver : request.client;
  const name = firstNameOf(person);
  const isWaiting = request.state === 'waiting';

  function title(): string {
    if (!isClient) return isWaiting ? `${name} wants to book you` : `Waiting for ${name}`;
    if (request.state === 'countered') return `${name} asks ${rate(request.rate)}`;
    return isWaiting ? `Waiting for ${name}` : `Not sent to ${name} yet`;
  }

  return (
    <ItemRow
      face={showsFace ? person : undefined}
      title={title()}
      subtitle={whenText(request, now)}
      onPress={useLink('BookingRequest', { requestId: request.id })}
    />
  );
}

/** The request between this member and another that lapses first. */
export function useOpenRequest(personId: string): BookingRequestSummary | undefined {
  return useOpenRequests().data?.items.find(
    ({ client, caregiver }) => client.id === personId || caregiver.id === personId
  );
}

export function OpenRequest({ personId }: { personId: string }): ReactElement | null {
  const request = useOpenRequest(personId);
  return request ? <RequestRow request={request} /> : null;
}

/** Every request that still waits for someone. With none, it takes no room. */
export function OpenRequests(): ReactElement | null {
  const requests = useOpenRequests().data?.items;
  if (!requests?.length) return null;
  return (
    <RowGroup>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} showsFace />
      ))}
    </RowGroup>
  );
}
