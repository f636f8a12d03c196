import { supportRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Empty,
  Page,
  PagedTable,
  Tabs,
  fromNowText,
  useAddressValue,
  usePages,
  type ConsolePage,
  type ItemOf,
} from '@/kit';
import { RequestPanel } from './RequestPanel';

function topicOf({ ad, inReplyTo }: ItemOf<typeof supportRoutes.queue>): string {
  if (ad) return `Ad: ${ad.title}`;
  return inReplyTo ? 'Reply to us' : 'Help';
}

function Support(): ReactElement {
  const [id, setId] = useAddressValue('id');
  const [chosenView, setView] = useAddressValue('view');
  const view = chosenView === 'closed' ? 'closed' : 'open';
  const list = usePages(supportRoutes.queue, { query: { view } });
  const selected = list.data?.find((request) => request.id === id);
  return (
    <Page
      title="Support"
      hint={`Requests for help and reports of ads, ${view === 'open' ? 'oldest' : 'newest'} first.`}
      tools={
        <Tabs
          label="Requests to show"
          options={{ open: 'Open', closed: 'Closed' }}
          value={view}
          onChange={setView}
        />
      }
      panel={selected && <RequestPanel key={id} request={selected} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        columns={[
          { title: 'From', cell: ({ member, email }) => member?.displayName ?? email },
          { title: 'About', cell: topicOf },
          { title: 'Sent', cell: ({ createdAt }) => fromNowText(createdAt) },
        ]}
        isSelected={(request) => request.id === id}
        onSelect={(request) => setId(request.id)}
        empty={
          <Empty title={`No ${view} requests`}>
            People write from Settings in the app, or from the support page on the web.
          </Empty>
        }
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/support',
  title: 'Support',
  group: 'Queues',
  order: 6,
  queue: supportRoutes.queue,
  Component: Support,
};
