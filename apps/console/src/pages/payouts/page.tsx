import { dayAndTimeText, payoutLook, transferOperatorRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  DetailPanel,
  Empty,
  Facts,
  MemberLink,
  Page,
  PagedTable,
  Pill,
  SearchBox,
  useAddressValue,
  useMoney,
  usePages,
  type ConsolePage,
  type ItemOf,
} from '@/kit';
import { PayoutVerdict } from './PayoutVerdict';

type Payout = ItemOf<typeof transferOperatorRoutes.payouts>;

const NOTES: Record<Payout['status'], string> = {
  sending: 'If it is blocked, in doubt or over a week old, it is under Needs attention.',
  paid: 'The provider never reports a transfer that a bank sends back later. If your processor shows that this one came back, record it here.',
  failed: "This amount went back to the caregiver's balance.",
};

function StatusPill({ payout }: { payout: Payout }): ReactElement {
  const { tone, label } = payoutLook(payout);
  return <Pill tone={tone}>{label}</Pill>;
}

function PayoutPanel({ payout, onClose }: { payout: Payout; onClose(): void }): ReactElement {
  const money = useMoney();
  return (
    <DetailPanel
      title={`Payout of ${money(payout.amount)}`}
      onClose={onClose}
      actions={payout.status === 'paid' && <PayoutVerdict id={payout.id} outcome="returned" />}
    >
      <Facts
        facts={{
          Status: <StatusPill payout={payout} />,
          Caregiver: <MemberLink id={payout.payeeId} displayName={payout.payeeName} />,
          'Account ending': payout.bankLast4,
          Started: dayAndTimeText(payout.createdAt),
          'At the provider': payout.providerId,
        }}
      />
      <p className="secondary">{NOTES[payout.status]}</p>
    </DetailPanel>
  );
}

function Payouts(): ReactElement {
  const money = useMoney();
  const [id, setId] = useAddressValue('id');
  const [q, setQ] = useAddressValue('q');
  const list = usePages(transferOperatorRoutes.payouts, { query: { q } });
  const selected = list.data?.find((payout) => payout.id === id);
  return (
    <Page
      title="Payouts"
      hint="Transfers to caregivers' banks, newest first."
      tools={<SearchBox label="Caregiver or provider's id" value={q} onSearch={setQ} />}
      panel={selected && <PayoutPanel key={id} payout={selected} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        columns={[
          { title: 'Caregiver', cell: ({ payeeName }) => payeeName },
          { title: 'Started', cell: ({ createdAt }) => dayAndTimeText(createdAt) },
          { title: 'Status', cell: (payout) => <StatusPill payout={payout} /> },
          { title: 'Amount', numeric: true, cell: ({ amount }) => money(amount) },
        ]}
        isSelected={(payout) => payout.id === id}
        onSelect={(payout) => setId(payout.id)}
        empty={
          <Empty title="No payouts found">
            {q
              ? 'Try part of a name, or a whole id that begins with pout_.'
              : 'They appear here as earnings fall due.'}
          </Empty>
        }
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/payouts',
  title: 'Payouts',
  group: 'Look up',
  order: 3,
  Component: Payouts,
};
