import type { ReactElement } from 'react';
import { Loaded, Section, Skeleton } from '@/components';
import { openTab } from '@/navigation';
import { NEXT_FEW, useCareSessions } from '@/services/api/endpoints/sessions';
import { SessionCard } from './SessionCard';

/** The care that is under way, or else the next. With none, it takes no room. */
export function NextSession(): ReactElement | null {
  const sessions = useCareSessions(NEXT_FEW);
  if (sessions.data?.items.length === 0) return null;
  const live = sessions.data?.items.filter(({ status }) => status === 'in_progress') ?? [];
  return (
    <Section
      title={live.length > 0 ? 'Happening now' : 'Next session'}
      action={{ label: 'See schedule', onPress: () => openTab('Schedule') }}
    >
      <Loaded query={sessions} placeholder={<Skeleton cards={1} />}>
        {({ items }) =>
          (live.length > 0 ? live : items.slice(0, 1)).map((session) => (
            <SessionCard key={session.id} session={session} />
          ))
        }
      </Loaded>
    </Section>
  );
}
