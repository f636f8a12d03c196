import {
  calendarDayOf,
  dateText,
  ledgerAccountNames,
  moneyOperatorRoutes,
  routeUrl,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  DownloadButton,
  Empty,
  Field,
  Form,
  Loaded,
  Page,
  Table,
  useMoney,
  useRead,
  type ConsolePage,
} from '@/kit';

const { ledgerTotals, ledgerExport } = moneyOperatorRoutes;

function thisMonth(): { from: string; to: string } {
  const today = calendarDayOf(new Date(), 'UTC');
  return { from: `${today.slice(0, 8)}01`, to: today };
}

function Ledger(): ReactElement {
  const money = useMoney();
  const [period, setPeriod] = useState(thisMonth);
  const totals = useRead(ledgerTotals, { query: period });
  return (
    <Page
      title="Ledger"
      hint="Every movement of money, in balanced entries that are never changed. Days run in UTC."
    >
      <div className="card">
        <Form
          schema={ledgerTotals.query}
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
      <div className="card flush">
        <Loaded query={totals}>
          {({ accounts }) =>
            accounts.length === 0 ? (
              <Empty title="No money moved">Choose another period.</Empty>
            ) : (
              <Table
                rows={accounts}
                columns={[
                  { title: 'Account', cell: ({ account }) => ledgerAccountNames[account] },
                  { title: 'Debits', numeric: true, cell: ({ debits }) => money(debits) },
                  { title: 'Credits', numeric: true, cell: ({ credits }) => money(credits) },
                ]}
              />
            )
          }
        </Loaded>
      </div>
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
