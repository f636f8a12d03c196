import { dayText, type ListedSession } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Empty, PagedList, Screen, Segments } from '@/components';
import { openTab, useLeadsTo, useReadsAhead, useStack } from '@/navigation';
import { useMe } from '@/services';
import type { Reads } from '@/services/api/ahead';
import { useCareSessions } from '@/services/api/endpoints/sessions';
import { SessionCalendar } from '../components/SessionCalendar';
import { SessionCard } from '../components/SessionCard';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const readsOfViews = (): Reads =>
  VIEWS.map(({ value }) => useCareSessions.key({ query: { view: value } }));

const renderSession = ({ item }: { item: ListedSession }): ReactElement => (
  <SessionCard session={item} />
);

function NoSessions({ view }: { view: string }): ReactElement {
  const { role } = useMe();
  const { navigate } = useStack();
  if (view === 'past') {
    return (
      <Empty
        icon="time-outline"
        title="No past sessions"
        message="Sessions move here once they have ended."
      />
    );
  }
  if (view !== 'upcoming') {
    return (
      <Empty
        icon="calendar-clear-outline"
        title={`Nothing on ${dayText(view)}`}
        message="Days with a session have a dot."
      />
    );
  }
  const nextStep =
    role === 'client'
      ? {
          message: 'Post a job and choose a caregiver, and your sessions will appear here.',
          action: { label: 'Post a job', onPress: () => navigate('PostJob') },
        }
      : {
          message: 'Apply for a job. Its sessions appear here once the family confirms.',
          action: { label: 'Find jobs', onPress: () => openTab('JobsFeed') },
        };
  return <Empty icon="calendar-outline" title="No upcoming sessions" {...nextStep} />;
}

export function SessionCalendarScreen(): ReactElement {
  const stack = useStack();
  const { role } = useMe();
  // "upcoming", "past" or a day.
  const [view, setView] = useState('upcoming');
  const sessions = useCareSessions({ query: { view } });
  useReadsAhead(readsOfViews);
  useLeadsTo(role === 'caregiver' && ['Availability']);

  return (
    <Screen
      title="Schedule"
      scroll={false}
      action={
        role === 'caregiver'
          ? { label: 'Availability', onPress: () => stack.navigate('Availability') }
          : undefined
      }
    >
      <PagedList
        query={sessions}
        renderItem={renderSession}
        empty={<NoSessions view={view} />}
        header={
          <>
            <SessionCalendar chosen={view} onChoose={setView} />
            <Segments label="Sessions to show" options={VIEWS} value={view} onChange={setView} />
          </>
        }
      />
    </Screen>
  );
}
