import { reportReasonNames, reportRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Empty,
  Page,
  PagedTable,
  Pill,
  Tabs,
  fromNowText,
  useAddressValue,
  usePages,
  type ConsolePage,
} from '@/kit';
import { ReportPanel } from './ReportPanel';
import { KIND_NAMES, Outcome } from './words';

function Reports(): ReactElement {
  const [id, setId] = useAddressValue('id');
  const [authorId, setAuthorId] = useAddressValue('about');
  const [chosenView, setView] = useAddressValue('view');
  const view = chosenView === 'closed' ? 'closed' : 'open';
  const list = usePages(reportRoutes.queue, { query: { view, authorId } });
  return (
    <Page
      title="Reports"
      hint={
        view === 'open'
          ? 'Reports about safety come first, then the oldest.'
          : 'Latest decision first.'
      }
      tools={
        <>
          <Tabs
            label="Reports to show"
            options={{ open: 'Open', closed: 'Closed' }}
            value={view}
            onChange={setView}
          />
          {authorId && <Button onClick={() => setAuthorId()}>Show reports about everyone</Button>}
        </>
      }
      panel={id && <ReportPanel key={id} id={id} onClose={() => setId()} />}
    >
      <PagedTable
        list={list}
        isSelected={(report) => report.id === id}
        onSelect={(report) => setId(report.id)}
        columns={[
          {
            title: 'About',
            cell: ({ kind, author, counterpart }) => (
              <>
                <strong>{KIND_NAMES[kind]}</strong>
                <p className="caption">
                  {counterpart
                    ? `By ${author.displayName}, ${kind === 'review' ? 'of' : 'to'} ${counterpart.displayName}`
                    : author.displayName}
                </p>
              </>
            ),
          },
          {
            title: 'Why',
            cell: ({ reason, automatic }) =>
              automatic ? (
                'Flagged by screening'
              ) : reason === 'unsafe' ? (
                <Pill tone="error">{reportReasonNames[reason]}</Pill>
              ) : (
                reportReasonNames[reason]
              ),
          },
          view === 'open'
            ? { title: 'Sent', cell: ({ createdAt }) => fromNowText(createdAt) }
            : { title: 'Outcome', cell: ({ status }) => <Outcome status={status} /> },
        ]}
        empty={
          <Empty title={`No ${view} reports`}>
            Members report people and content from the app.
          </Empty>
        }
      />
    </Page>
  );
}

export const page: ConsolePage = {
  path: '/reports',
  title: 'Reports',
  group: 'Queues',
  order: 3,
  queue: reportRoutes.queue,
  Component: Reports,
};
