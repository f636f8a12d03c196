import type { ListedSession } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Loaded, Section, Skeleton } from '@/components';
import { openTab } from '@/navigation';
import { NEXT_FEW, useCareSessions } from '@/services/api/endpoints/sessions';
import { SessionCard } from './SessionCard';

const WAITING_SHOWN = 2;

const waitsForFamily = ({ id, paymentStatus, proposal }: ListedSession): boolean =>
  paymentStatus === 'failed' || (proposal?.sessionId === id && proposal.proposedBy === 'caregiver');

const cardsOf = (sessions: ListedSession[]): ReactElement[] =>
  sessions.map((session) => <SessionCard key={session.id} session={session} />);

/**
 * The care that is under way, or else the next, and then later sessions that wait for the family.
 * With none, it takes no room.
 */
export function NextSession(): ReactElement | null {
  const sessions = useCareSessions(NEXT_FEW);
  if (sessions.data?.items.length === 0) return null;
  const items = sessions.data?.items ?? [];
  const live = items.filter(({ status }) => status === 'in_progress');
  const leading = live.length > 0 ? live : items.slice(0, 1);
  const waiting = items.filter((session) => waitsForFamily(session) && !leading.includes(session));
  return (
    <>
      <Section
        title={live.length > 0 ? 'Happening now' : 'Next session'}
        action={{ label: 'See schedule', onPress: () => openTab('Schedule') }}
      >
        <Loaded query={sessions} placeholder={<Skeleton cards={1} />}>
          {() => cardsOf(leading)}
        </Loaded>
      </Section>
      {waiting.length > 0 && (
        <Section title="Needs your attention">{cardsOf(waiting.slice(0, WAITING_SHOWN))}</Section>
      )}
    </>
  );
}
