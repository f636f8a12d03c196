import { disputeOperatorRoutes, disputeOutcomeNames, disputeReasonNames } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Empty,
  Page,
  PagedTable,
  Pill,
  Tabs,
  fromNowText,
  useAddressValue,
  useMoney,
  usePages,
  type ConsolePage,
  type ItemOf,
} from '@/kit';
import { DisputePanel } from './DisputePanel';

function progressOf({ outcome, answeredAt }: ItemOf<typeof disputeOperatorRoutes.queue>): string {
  if (outcome) return disputeOutcomeNames[outcome];
  return answeredAt ? 'Answered' : 'No answer';
}

function DisputesPage(): ReactElement {
  const money = useMoney();
  const [tab, setTab] = useAddressValue('state');
  const [id, setId] = useAddressValue('id');
  const state = tab === 'decided' ? 'decided' : 'open';
  const list = usePages(disputeOperatorRoutes.queue, { query: { state } });
  return (
    <Page
      title="Disputes"
      hint="The money for an open dispute is paused until you decide."
      tools={
        <Tabs
          label="Disputes to show"
          options={{ open: 'Open', decided: 'Decided' }}
          value={state}
          onChange={setTab}
        />
      }
      panel={id && <DisputePanel key={id} id={id} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        isSelected={(dispute) => dispute.id === id}
        onSelect={(dispute) => setId(dispute.id)}
        empty={
          <Empty title={`No ${state} disputes`}>
            A dispute starts when a family reports a problem with a session.
          </Empty>
        }
        columns={[
          {
            title: 'Problem',
            cell: ({ reason, client, caregiver }) => (
              <>
                <Pill tone={reason === 'safety' ? 'error' : 'neutral'}>
                  {disputeReasonNames[reason]}
                </Pill>
                <p>{`${client.displayName} and ${caregiver.displayName}`}</p>
              </>
            ),
          },
          {
            title: 'Opened',
            cell: (dispute) => (
              <>
                <p>{fromNowText(dispute.openedAt)}</p>
                <p className="caption">{progressOf(dispute)}</p>
              </>
            ),
          },
          {
            title: state === 'open' ? 'At stake' : 'Family pays',
            numeric: true,
            cell: ({ amount }) => money(amount),
          },
        ]}
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/disputes',
  title: 'Disputes',
  group: 'Queues',
  order: 2,
  queue: disputeOperatorRoutes.queue,
  Component: DisputesPage,
};
