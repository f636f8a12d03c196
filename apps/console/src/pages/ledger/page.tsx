import {
  calendarDayOf,
  dateText,
  dayAndTimeText,
  ledgerAccountNames,
  moneyOperatorRoutes,
  routeUrl,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import {
  DownloadButton,
  Empty,
  Field,
  Form,
  Page,
  PagedTable,
  useMoney,
  usePages,
  type ConsolePage,
} from '@/kit';

const { ledger, ledgerExport } = moneyOperatorRoutes;

function thisMonth(): { from: string; to: string } {
  const today = calendarDayOf(new Date(), 'UTC');
  return { from: `${today.slice(0, 8)}01`, to: today };
}

function Ledger(): ReactElement {
  const money = useMoney();
  const [period, setPeriod] = useState(thisMonth);
  const lines = usePages(ledger, { query: period });
  return (
    <Page
      title="Ledger"
      hint="Every movement of money, in balanced entries that are never changed. Days run in UTC."
    >
      <div className="card">
        <Form
          schema={ledgerExport.query}
          defaults={period}
          submitLabel="Show period"
          onSubmit={async (chosen) => setPeriod(chosen)}
        >
          <div className="columns">
            <Field name="from" label="First day" type="date" />
            <Field name="to" label="Last day" type="date" />
          </div>
        </Form>
      </div>
      <div className="row spread">
        <h2>{`${dateText(period.from)} to ${dateText(period.to)}`}</h2>
        <DownloadButton
          url={routeUrl(ledgerExport, { query: period })}
          fileName={`tendnest-ledger-${period.from}-to-${period.to}.csv`}
        >
          Export CSV
        </DownloadButton>
      </div>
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
