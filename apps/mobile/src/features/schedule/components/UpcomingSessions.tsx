import type { ReactElement } from 'react';
import { Loaded, Section, Skeleton } from '@/components';
import { openTab } from '@/navigation';
import { NEXT_FEW, useCareSessions } from '@/services/api/endpoints/sessions';
import { SessionCard } from './SessionCard';

/** The next few sessions, of everyone or of one booking. With none, it takes no room. */
export function UpcomingSessions({ bookingId }: { bookingId?: string }): ReactElement | null {
  const sessions = useCareSessions({ query: { ...NEXT_FEW.query, bookingId } });
  if (sessions.data?.items.length === 0) return null;
  return (
    <Section
      title="Upcoming"
      action={{ label: 'See schedule', onPress: () => openTab('Schedule') }}
    >
      <Loaded query={sessions} placeholder={<Skeleton cards={1} />}>
        {({ items }) => items.map((session) => <SessionCard key={session.id} session={session} />)}
      </Loaded>
    </Section>
  );
}
