import { bookingOperatorRoutes, dateText, type BookingStatus, type Tone } from '@tendnest/shared';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import {
  Empty,
  Page,
  PagedTable,
  Pill,
  SearchBox,
  useAddressValue,
  usePages,
  type ConsolePage,
} from '@/kit';
import { BookingPanel } from './BookingPanel';
import { bookingStatusText } from './facts';

const TONES: Record<BookingStatus, Tone> = {
  pending_payment: 'warning',
  confirmed: 'info',
  completed: 'success',
  cancelled: 'neutral',
};

function BookingsPage(): ReactElement {
  const [q, setQ] = useAddressValue('q');
  const [id, setId] = useAddressValue('id');
  const [, setSessionId] = useAddressValue('session');
  const list = usePages(bookingOperatorRoutes.find, { query: { q } });
  function open(booking?: { id: string; sessionId: string | null }): void {
    setId(booking?.id);
    setSessionId(booking?.sessionId ?? undefined);
  }

  // A receipt number names one session, which opens without another click.
  const named = list.data?.find(({ sessionId }) => sessionId);
  const openNamed = useEffectEvent(() => named && open(named));
  useEffect(() => void openNamed(), [named?.sessionId]);

  return (
    <Page
      title="Bookings"
      hint="Find a booking to see its attendance and money, or to refund a session."
      tools={<SearchBox label="Name, email, phone or receipt no." value={q} onSearch={setQ} />}
      panel={id && <BookingPanel key={id} id={id} onClose={() => open()} />}
    >
      <PagedTable
        list={list}
        isSelected={(booking) => booking.id === id}
        onSelect={(booking) => open(booking)}
        empty={
          <Empty title="No bookings found">
            {q
              ? 'Try part of a name, or a whole email address.'
              : 'They appear here once a family chooses a caregiver.'}
          </Empty>
        }
        columns={[
          {
            title: 'Family and caregiver',
            cell: ({ client, caregiver, title, createdAt }) => (
              <>
                <p>{`${client.displayName} and ${caregiver.displayName}`}</p>
                <p className="secondary">{`${title} · booked ${dateText(createdAt)}`}</p>
              </>
            ),
          },
          {
            title: 'Status',
            cell: (booking) => (
              <Pill tone={booking.missed ? 'error' : TONES[booking.status]}>
                {bookingStatusText(booking)}
              </Pill>
            ),
          },
        ]}
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/bookings',
  title: 'Bookings',
  group: 'Look up',
  order: 1,
  Component: BookingsPage,
};
