import { WATCHLISTS } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Page, Section, useAddressValue, type ConsolePage } from '@/kit';
import { BookingPanel } from '../bookings/BookingPanel';
import { JobPanel } from './JobPanel';
import { Tiles } from './Tiles';
import './today.css';
import { WatchedJobs, WatchedSessions } from './Watchlists';
import { Weeks } from './Weeks';
import { WATCHLIST_WORDS } from './words';

function Today(): ReactElement {
  const [chosen, setList] = useAddressValue('list');
  const [id, setId] = useAddressValue('id');
  const [sessionId, setSessionId] = useAddressValue('session');
  const list = WATCHLISTS.find((each) => each === chosen) ?? 'live';
  const listsJobs = list === 'requests' || list === 'jobs';
  const Panel = listsJobs ? JobPanel : BookingPanel;
  function open(subject?: string, session?: string): void {
    setId(subject);
    setSessionId(session);
  }

  return (
    <Page
      title="Today"
      hint="What is happening now, and how the last weeks went."
      panel={id && <Panel key={id} id={id} onClose={() => open()} />}
    >
      <Tiles
        chosen={list}
        onChoose={(next) => {
          open();
          setList(next);
        }}
      />
      <Section title={WATCHLIST_WORDS[list].title}>
        <p className="secondary">{WATCHLIST_WORDS[list].hint}</p>
        {listsJobs ? (
          <WatchedJobs list={list} openId={id} onOpen={(job) => open(job.id)} />
        ) : (
          <WatchedSessions
            list={list}
            openId={sessionId}
            onOpen={(session) => open(session.bookingId, session.id)}
          />
        )}
      </Section>
      {/* Beside a panel there is no room for its columns. */}
      {!id && <Weeks />}
    </Page>
  );
}

export const page: ConsolePage = { path: '/today', title: 'Today', order: 1, Component: Today };
