import {
  dayAndTimeText,
  moneyConcernNames,
  moneyOperatorRoutes,
  relativeTimeText,
  type MoneyConcernKind,
  type Tone,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import {
  Button,
  DetailPanel,
  Empty,
  Facts,
  MemberLink,
  Page,
  PagedTable,
  Pill,
  ReasonDialog,
  Section,
  Tabs,
  useAction,
  useAddressValue,
  useMoney,
  usePages,
  type ConsolePage,
  type ItemOf,
} from '@/kit';

type Concern = ItemOf<typeof moneyOperatorRoutes.concerns>;

const REMEDIES: Record<MoneyConcernKind, { tone: Tone; action?: string; advice: string }> = {
  debt: {
    tone: 'error',
    action: 'Charge again',
    advice:
      'The client has been asked to settle it in the app. Charge their card again only if they say it will now work.',
  },
  stuck: {
    tone: 'warning',
    action: 'Ask the provider now',
    advice:
      'The server keeps asking by itself. Look the id up at the provider, where it may be waiting for a review.',
  },
  failed_refund: {
    tone: 'error',
    action: 'Send again',
    advice:
      "Put right the cause at the provider, then send it again. The session's earnings wait until it goes through.",
  },
  failed_payout: {
    tone: 'error',
    action: 'Send again',
    advice:
      'The money is back in their balance, and goes out once they enter new bank details. Send it again if the fault was not with their account.',
  },
  unclaimed: {
    tone: 'warning',
    advice:
      'It is still theirs. Pay it by hand if they come forward, or hand it over as the law on unclaimed money requires. Then record that here.',
  },
  chargeback: {
    tone: 'violet',
    action: 'Ask the provider now',
    advice:
      "The booking's check-in and check-out times are your evidence. The earnings stay frozen until the bank decides.",
  },
  difference: {
    tone: 'info',
    action: 'Mark as seen',
    advice:
      'Find out who changed this at the provider. If the two still differ, it comes back here.',
  },
};

const CLOSINGS = {
  debt: {
    route: moneyOperatorRoutes.writeOff,
    label: 'Write off',
    done: 'Debt written off',
    title: 'Write off this debt?',
    hint: 'The client can book again. The caregiver is not paid for the session, and is told.',
    submitLabel: 'Write off debt',
  },
  unclaimed: {
    route: moneyOperatorRoutes.settle,
    label: 'Record as paid',
    done: 'Recorded as paid',
    title: 'Record this as paid?',
    hint: "This sends no money, and can't be undone. Say where the money went.",
    submitLabel: 'Record payment',
  },
};

function CloseByHand({ id, kind }: { id: string; kind: keyof typeof CLOSINGS }): ReactElement {
  const { route, label, done, ...words } = CLOSINGS[kind];
  const [isAsking, setIsAsking] = useState(false);
  const closing = useAction(route, done);
  return (
    <>
      <Button look="danger" onClick={() => setIsAsking(true)}>
        {label}
      </Button>
      {isAsking && (
        <ReasonDialog
          {...words}
          rule={route.body.shape.reason}
          danger
          onSubmit={(reason) => closing.mutateAsync({ params: { id }, body: { reason } })}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function ConcernPanel({ concern, onClose }: { concern: Concern; onClose(): void }): ReactElement {
  const money = useMoney();
  const retry = useAction(
    moneyOperatorRoutes.retry,
    'Done. It leaves this list once the provider agrees.'
  );
  const { action, advice } = REMEDIES[concern.kind];
  return (
    <DetailPanel
      title={moneyConcernNames[concern.kind]}
      onClose={onClose}
      actions={
        <>
          {action && (
            <Button
              look="main"
              busy={retry.isPending}
              onClick={() => retry.mutate({ params: { id: concern.id } })}
            >
              {action}
            </Button>
          )}
          {(concern.kind === 'debt' || concern.kind === 'unclaimed') && (
            <CloseByHand id={concern.id} kind={concern.kind} />
          )}
        </>
      }
    >
      <p>{concern.detail}</p>
      <Facts
        facts={{
          Amount: money(concern.amount),
          Since: dayAndTimeText(concern.since),
          Member: <MemberLink id={concern.memberId} displayName={concern.memberName} />,
          Booking: concern.bookingId && (
            <Link to={`/bookings?id=${concern.bookingId}`}>See its money</Link>
          ),
          'At the provider': concern.providerId,
        }}
      />
      <Section title="What to do">
        <p className="secondary">{advice}</p>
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
        <Tabs
          label="Kind"
          options={{ '': 'All', ...moneyConcernNames }}
          value={kind ?? ''}
          onChange={setKind}
        />
      }
      panel={selected && <ConcernPanel concern={selected} onClose={() => setId()} />}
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
          { title: 'Member', cell: ({ memberName }) => memberName },
          { title: 'Since', cell: ({ since }) => relativeTimeText(since) },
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
