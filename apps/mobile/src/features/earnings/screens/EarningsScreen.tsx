import { calendarDayOf, type PayoutSummary, type SessionEarning } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Empty, IconButton, Loaded, PagedList, Screen, Segments } from '@/components';
import { openTab, useLink, useReadsAhead } from '@/navigation';
import { useNow } from '@/services';
import type { Reads } from '@/services/api/ahead';
import { useEarnings, usePayouts, useSessionEarnings } from '@/services/api/endpoints/earnings';
import { useTotals } from '@/services/api/endpoints/records';
import { chartedTotals } from '../chartedMonths';
import { EarningLine } from '../components/EarningLine';
import { EarningsOverview } from '../components/EarningsOverview';
import { PayoutLine } from '../components/PayoutLine';
import { ThisMonth } from '../components/ThisMonth';

type Line = SessionEarning | PayoutSummary;

const LISTS = [
  { value: 'earned', label: 'Earned' },
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'payouts', label: 'Payouts' },
] as const;
type ListName = (typeof LISTS)[number]['value'];

const readsOfLists = (): Reads => [
  ...[false, true].map((upcoming) => useSessionEarnings.key({ query: { upcoming } })),
  usePayouts.key(),
];

const findWork = { label: 'Find jobs', onPress: () => openTab('JobsFeed') };
const NOTHING_YET: Record<ListName, ReactElement> = {
  earned: (
    <Empty
      icon="wallet-outline"
      title="Nothing earned yet"
      message="Each session appears here once you check out."
      action={findWork}
    />
  ),
  upcoming: (
    <Empty
      icon="calendar-outline"
      title="No sessions booked"
      message="Apply to a job to see what you'll take home."
      action={findWork}
    />
  ),
  payouts: (
    <Empty
      icon="business-outline"
      title="No payouts yet"
      message="Each transfer to your bank appears here."
    />
  ),
};

const keyOfLine = (line: Line): string => ('id' in line ? line.id : line.reference);
const renderLine = ({ item }: { item: Line }): ReactElement =>
  'id' in item ? <PayoutLine payout={item} /> : <EarningLine earning={item} />;

export function EarningsScreen(): ReactElement {
  const [list, setList] = useState<ListName>('earned');
  const openStatements = useLink('Statements');
  const summary = useEarnings();
  const today = calendarDayOf(useNow());
  const totals = useTotals(chartedTotals(today));
  const sessions = useSessionEarnings(
    { query: { upcoming: list === 'upcoming' } },
    { enabled: list !== 'payouts' }
  );
  const payouts = usePayouts({}, { enabled: list === 'payouts' });
  useReadsAhead(readsOfLists);
  return (
    <Screen
      title="Earnings"
      scroll={!summary.data}
      actions={<IconButton icon="documents-outline" label="Statements" onPress={openStatements} />}
    >
      <Loaded query={summary}>
        {(figures) => (
          <PagedList<Line>
            query={list === 'payouts' ? payouts : sessions}
            header={
              <>
                <ThisMonth today={today} summary={figures} totals={totals} />
                <EarningsOverview summary={figures} />
                <Segments label="Show" options={LISTS} value={list} onChange={setList} />
              </>
            }
            renderItem={renderLine}
            keyExtractor={keyOfLine}
            empty={NOTHING_YET[list]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
