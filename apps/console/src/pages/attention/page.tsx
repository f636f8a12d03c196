import {
  dayAndTimeText,
  moneyConcernNames,
  moneyOperatorRoutes,
  type MoneyConcernKind,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  DetailPanel,
  Empty,
  Facts,
  Page,
  PagedTable,
  Pill,
  Section,
  fromNowText,
  useAddressValue,
  useMoney,
  usePages,
  type ConsolePage,
} from '@/kit';
import { MemberRecord } from '../members/MemberRecord';
import { ConcernActions, type Concern } from './ConcernActions';
import { REMEDIES } from './remedies';

function ConcernPanel({ concern, onClose }: { concern: Concern; onClose(): void }): ReactElement {
  const money = useMoney();
  return (
    <DetailPanel
      title={moneyConcernNames[concern.kind]}
      onClose={onClose}
      actions={<ConcernActions concern={concern} />}
    >
      <p>{concern.detail}</p>
      <Facts
        facts={{
          Amount: money(concern.amount),
          Since: dayAndTimeText(concern.since),
          Member: concern.memberId && concern.memberName && (
            <MemberRecord id={concern.memberId} displayName={concern.memberName} />
          ),
          Booking: concern.bookingId && (
            <Link to={`/bookings?id=${concern.bookingId}&q=${concern.sessionId}`}>
              See its money
            </Link>
          ),
          'At the provider': concern.providerId,
        }}
      />
      <Section title="What to do">
        <p className="secondary">{REMEDIES[concern.kind].advice}</p>
      </Section>
    </DetailPanel>
  );
}

function NeedsAttention(): ReactElement {
  const money = useMoney();
  const [id, setId] = useAddressValue('id');
  const [kind, setKind] = useAddressValue('kind');
  const list = usePages(moneyOperatorRoutes.concerns, {
    query: { kind: kind as MoneyConcernKind | undefined },
  });
  const selected = list.data?.find((concern) => concern.id === id);
  return (
    <Page
      title="Needs attention"
      hint="Money that the server can't put right by itself, oldest first."
      tools={
        <label className="row">
          Kind
          <select value={kind ?? ''} onChange={({ target }) => setKind(target.value)}>
            {Object.entries({ '': 'All', ...moneyConcernNames }).map(([value, name]) => (
              <option key={value} value={value}>
                {name}
              </option>
            ))}
          </select>
        </label>
      }
      panel={selected && <ConcernPanel key={id} concern={selected} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        columns={[
          {
            title: 'Kind',
            cell: (concern) => (
              <Pill tone={REMEDIES[concern.kind].tone}>{moneyConcernNames[concern.kind]}</Pill>
            ),
          },
          { title: 'Member', cell: ({ memberName }) => memberName ?? 'Not in the records' },
          { title: 'Since', cell: ({ since }) => fromNowText(since) },
          { title: 'Amount', numeric: true, cell: ({ amount }) => money(amount) },
        ]}
        isSelected={(concern) => concern.id === id}
        onSelect={(concern) => setId(concern.id)}
        empty={
          <Empty title="Nothing needs you">
            Debts, stuck operations, failed transfers and differences from the provider appear here.
          </Empty>
        }
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/attention',
  title: 'Needs attention',
  group: 'Queues',
  order: 4,
  queue: moneyOperatorRoutes.concerns,
  Component: NeedsAttention,
};
