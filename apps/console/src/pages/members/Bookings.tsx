import { bookingOperatorRoutes, dateText, type Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { MemberLink, PagedTable, usePages } from '@/kit';
import { bookingStatusText } from '../bookings/facts';

export function Bookings({ member }: { member: Person }): ReactElement {
  return (
    <PagedTable
      list={usePages(bookingOperatorRoutes.find, { query: { q: member.id } })}
      columns={[
        {
          title: 'Booking',
          cell: ({ id, title, createdAt }) => (
            <>
              <Link to={`/bookings?q=${member.id}&id=${id}`}>{title}</Link>
              <p className="secondary">Booked {dateText(createdAt)}</p>
            </>
          ),
        },
        {
          title: 'With',
          cell: ({ client, caregiver }) => (
            <MemberLink {...(client.id === member.id ? caregiver : client)} />
          ),
        },
        { title: 'Status', cell: bookingStatusText },
      ]}
      empty={<p className="secondary">This member has had no booking.</p>}
    />
  );
}
