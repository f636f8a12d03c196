import {
  careTypeNames,
  dayAndTimeText,
  dayText,
  overviewRoutes,
  timeRangeText,
  type JobWatchlist,
  type SessionWatchlist,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { PagedTable, fromNowText, usePages, type ItemOf } from '@/kit';
import { jobNoun, WATCHLIST_WORDS } from './words';

/** Few enough that the weekly totals stay near. */
const ROWS = 10;

type Session = ItemOf<typeof overviewRoutes.sessions>;
type Job = ItemOf<typeof overviewRoutes.jobs>;

interface Props<List, Row> {
  list: List;
  openId?: string;
  onOpen(row: Row): void;
}

function twoLines(first: string, second: string): ReactElement {
  return (
    <>
      <p>{first}</p>
      <p className="secondary">{second}</p>
    </>
  );
}

function stateText({ status, checkInAt, closedAt }: Session): string {
  if (checkInAt) return `Checked in ${fromNowText(checkInAt)}`;
  if (status === 'scheduled') return 'No hold yet';
  if (status === 'cancelled') return 'Cancelled';
  return closedAt ? 'Ended with no check-in' : 'Can still check in';
}

export function WatchedSessions(props: Props<SessionWatchlist, Session>): ReactElement {
  const { list, openId, onOpen } = props;
  return (
    <PagedTable
      list={usePages(overviewRoutes.sessions, { query: { list, limit: ROWS } })}
      isSelected={({ id }) => id === openId}
      onSelect={onOpen}
      columns={[
        {
          title: 'Family and caregiver',
          cell: ({ client, caregiver, careType, town }) =>
            twoLines(
              `${client.displayName} and ${caregiver.displayName}`,
              [careTypeNames[careType], town].filter(Boolean).join(' · ')
            ),
        },
        {
          title: 'Session',
          cell: (session) => {
            const { start, end, timeZone } = session;
            const when = `${dayText(start, timeZone)}, ${timeRangeText(start, end, timeZone)}`;
            return twoLines(when, stateText(session));
          },
        },
      ]}
      empty={<p className="nothing-listed">{WATCHLIST_WORDS[list].none}</p>}
    />
  );
}

export function WatchedJobs({ list, openId, onOpen }: Props<JobWatchlist, Job>): ReactElement {
  return (
    <PagedTable
      list={usePages(overviewRoutes.jobs, { query: { list, limit: ROWS } })}
      isSelected={({ id }) => id === openId}
      onSelect={onOpen}
      columns={[
        {
          title: list === 'jobs' ? 'Job' : 'Request',
          cell: (job) =>
            twoLines(
              list === 'jobs' ? job.title : jobNoun(job),
              `${job.client.displayName} · ${job.town}`
            ),
        },
        {
          title: 'Starts',
          cell: ({ start, timeZone, createdAt, expiresAt }) =>
            twoLines(
              dayAndTimeText(start, timeZone),
              list === 'requests' && expiresAt
                ? `Lapses ${fromNowText(expiresAt)}`
                : `Posted ${fromNowText(createdAt)}`
            ),
        },
      ]}
      empty={<p className="nothing-listed">{WATCHLIST_WORDS[list].none}</p>}
    />
  );
}
