import { dateText, numberText, overviewRoutes, SECOND_MS } from '@tendnest/shared';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { Loaded, Section, Table, fromNowText, useMoney, useRead } from '@/kit';

// Not every browser knows on which day a locale's week starts.
const locale: object & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
  navigator.language
);
const firstWeekday = (locale.getWeekInfo?.().firstDay ?? 1) % 7;

function share(part: number, whole: number, remark = ''): ReactNode {
  if (whole === 0) return '–';
  return (
    <>
      <span className="caption">{`${numberText(part)} of ${numberText(whole)}${remark} · `}</span>
      {Math.round((100 * part) / whole)}%
    </>
  );
}

export function Weeks(): ReactElement {
  const money = useMoney();
  const reading = useRead(overviewRoutes.weeks, { query: { firstWeekday } });
  const { data, refetch } = reading;
  const isCounting = data?.counting;
  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), SECOND_MS);
    return () => clearInterval(timer);
  }, [isCounting, refetch]);

  return (
    <Section title="By week">
      <Loaded query={reading}>
        {({ weeks, countedAt, counting }) => (
          <>
            <p className="secondary">
              Days run in UTC, as in the ledger.
              {countedAt && ` Last counted: ${fromNowText(countedAt)}.`}
              {counting && ' Counting now…'}
            </p>
            <div className="card flush weeks" hidden={weeks.length === 0}>
              <Table
                rows={weeks}
                columns={[
                  { title: 'Week of', cell: ({ firstDay }) => dateText(firstDay) },
                  { title: 'Bookings', numeric: true, cell: (week) => numberText(week.bookings) },
                  {
                    title: 'Fees',
                    numeric: true,
                    cell: ({ fees, firstDay, lastDay }) => (
                      <Link to={`/ledger?from=${firstDay}&to=${lastDay}`}>{money(fees)}</Link>
                    ),
                  },
                  {
                    title: 'Jobs filled',
                    numeric: true,
                    cell: ({ jobsFilled, jobsPosted, jobsOpen }) =>
                      share(
                        jobsFilled,
                        jobsPosted,
                        jobsOpen ? `, ${numberText(jobsOpen)} open` : ''
                      ),
                  },
                  {
                    title: 'Families booking again',
                    numeric: true,
                    cell: (week) => share(week.returningFamilies, week.families),
                  },
                ]}
              />
            </div>
            <p className="caption">
              A job counts in the week when it was posted. A family books again when it has
              completed a session before.
            </p>
          </>
        )}
      </Loaded>
    </Section>
  );
}
