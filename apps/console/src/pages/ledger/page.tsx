import {
  calendarDayOf,
  dayAndTimeText,
  ledgerAccountNames,
  moneyOperatorRoutes,
  routeUrl,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  DayBox,
  DownloadButton,
  Empty,
  Page,
  PagedTable,
  serverNow,
  useAddressValue,
  useMoney,
  usePages,
  type ConsolePage,
} from '@/kit';

const { ledger, ledgerExport } = moneyOperatorRoutes;

function Ledger(): ReactElement {
  const money = useMoney();
  const today = calendarDayOf(serverNow(), 'UTC');
  const [from = `${today.slice(0, 8)}01`, setFrom] = useAddressValue('from');
  const [to = today, setTo] = useAddressValue('to');
  const request = { query: { from, to } };
  const lines = usePages(ledger, request);
  return (
    <Page
      title="Ledger"
      hint="Every movement of money, in balanced entries that are never changed. Days run in UTC."
      tools={
        <>
          <div className="row">
            <DayBox label="First day" value={from} onChange={setFrom} />
            <DayBox label="Last day" value={to} onChange={setTo} />
          </div>
          <DownloadButton
            url={routeUrl(ledgerExport, request)}
            fileName={`tendnest-ledger-${from}-to-${to}.csv`}
          >
            Export CSV
          </DownloadButton>
        </>
      }
    >
      <PagedTable
        list={lines}
        columns={[
          { title: 'When', cell: ({ at }) => dayAndTimeText(at) },
          {
            title: 'Entry',
            cell: ({ kind, bookingId }) =>
              bookingId ? <Link to={`/bookings?id=${bookingId}`}>{kind}</Link> : kind,
          },
          { title: 'Account', cell: ({ account }) => ledgerAccountNames[account] },
          { title: 'Member', cell: ({ memberName }) => memberName },
          {
            title: 'Debit',
            numeric: true,
            cell: ({ amount }) => !amount.startsWith('-') && money(amount),
          },
          {
            title: 'Credit',
            numeric: true,
            cell: ({ amount }) => amount.startsWith('-') && money(amount.slice(1)),
          },
        ]}
        empty={<Empty title="No money moved">Choose another period.</Empty>}
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/ledger',
  title: 'Ledger',
  group: 'Manage',
  order: 2,
  Component: Ledger,
};
