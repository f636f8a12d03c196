import type { ListedSession } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Loaded, Section, Skeleton } from '@/components';
import { openTab } from '@/navigation';
import { NEXT_FEW, useCareSessions } from '@/services/api/endpoints/sessions';
import { SessionCard } from './SessionCard';

const UNPAID_SHOWN = 2;

const besides = (shown: ListedSession[], sessions: ListedSession[]): ListedSession[] =>
  sessions.filter(({ id }) => !shown.some((each) => each.id === id));

const cardsOf = (sessions: ListedSession[]): ReactElement[] =>
  sessions.map((session) => <SessionCard key={session.id} session={session} />);

/**
 * The care that is under way, or else the next, and then other sessions that wait for the family.
 * With none, it takes no room.
 */
export function NextSession(): ReactElement {
  const sessions = useCareSessions(NEXT_FEW);
  const { items = [], toAnswer = [] } = sessions.data ?? {};
  const live = items.filter(({ status }) => status === 'in_progress');
  const leading = live.length > 0 ? live : items.slice(0, 1);
  const unpaid = besides(leading, items)
    .filter(({ paymentStatus }) => paymentStatus === 'failed')
    .slice(0, UNPAID_SHOWN);
  const waiting = [...unpaid, ...besides([...leading, ...unpaid], toAnswer)];
  return (
    <>
      {sessions.data?.items.length !== 0 && (
        <Section
          title={live.length > 0 ? 'Happening now' : 'Next session'}
          action={{ label: 'See schedule', onPress: () => openTab('Schedule') }}
        >
          <Loaded query={sessions} placeholder={<Skeleton cards={1} />}>
            {() => cardsOf(leading)}
          </Loaded>
        </Section>
      )}
      {waiting.length > 0 && <Section title="Needs your attention">{cardsOf(waiting)}</Section>}
    </>
  );
}
