import { radiusText, type FeedJob } from '@tendnest/shared';
import { useCallback, type ReactElement } from 'react';
import { Column, Empty, IconButton, Notice, PagedList, Screen, Text } from '@/components';
import { EmailReminder, useNeedsEmail } from '@/features/auth';
import { FamilyQuestion, useFamilyQuestion } from '@/features/familyRecord';
import { NotificationBell } from '@/features/notifications';
import { OpenRequests } from '@/features/requests';
import { SessionCard, useSessionAtHand, useSessionsToAnswer } from '@/features/schedule';
import { openTab, useLink, useStack } from '@/navigation';
import { useDistanceUnit } from '@/services';
import { useOpenRequests } from '@/services/api/endpoints/bookingRequests';
import { useJobsFeed } from '@/services/api/endpoints/matching';
import { FeedCard } from '../components/FeedCard';

export function JobsFeedScreen(): ReactElement {
  const { navigate } = useStack();
  const feed = useJobsFeed();
  const { missing, paused, radiusKm = 0 } = feed.data ?? {};
  const radius = radiusText(radiusKm, useDistanceUnit());
  const session = useSessionAtHand();
  const toAnswer = useSessionsToAnswer().filter(({ id }) => id !== session?.id);
  const showsSessions = Boolean(session) || toAnswer.length > 0;
  const isAsked = Boolean(useOpenRequests().data?.items.length);
  const needsEmail = useNeedsEmail();
  const question = useFamilyQuestion();
  const hasWeek = !missing;
  const renderJob = useCallback(
    ({ item }: { item: FeedJob }) => <FeedCard job={item} hasWeek={hasWeek} />,
    [hasWeek]
  );

  const prompts = (
    <Column>
      <OpenRequests />
      {session && (
        <>
          <Text variant="overline" role="heading">
            {session.status === 'in_progress' ? 'Your session now' : 'Your next session'}
          </Text>
          <SessionCard session={session} />
        </>
      )}
      {toAnswer.length > 0 && (
        <Text variant="overline" role="heading">
          Needs your attention
        </Text>
      )}
      {toAnswer.map((waiting) => (
        <SessionCard key={waiting.id} session={waiting} />
      ))}
      <FamilyQuestion />
      <EmailReminder />
      {(showsSessions || question) && (
        <Text variant="overline" role="heading" style={{ marginTop: 8 }}>
          Open jobs
        </Text>
      )}
      {missing === 'availability' && (
        <Notice
          tone="warning"
          icon="calendar"
          title="Add availability to apply"
          action={{ label: 'Set my week', onPress: () => navigate('Availability') }}
        >
          {"Families can't find you until they know when you work."}
        </Notice>
      )}
      {paused && (
        <Notice
          icon="pause-circle"
          title="Your profile is paused"
          action={{ label: 'Open my profile', onPress: () => openTab('MyProfile') }}
        >
          {"You can still apply, but you're not in searches and get no quick care."}
        </Notice>
      )}
    </Column>
  );

  const empty =
    missing === 'profile' ? (
      <Empty
        icon="person-outline"
        title="Complete your profile to see jobs"
        message="Jobs are chosen by the care you offer and how far you travel."
        action={{ label: 'Complete my profile', onPress: () => openTab('MyProfile') }}
      />
    ) : (
      <Empty
        icon="briefcase-outline"
        title="No open jobs near you"
        message={`New jobs within ${radius} will appear here. A wider radius or another type of care finds more.`}
        action={{ label: 'Edit my profile', onPress: () => openTab('MyProfile') }}
      />
    );

  return (
    <Screen
      title="Jobs"
      subtitle={feed.data && missing !== 'profile' ? `Within ${radius} of you` : undefined}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="documents-outline"
            label="My applications"
            onPress={useLink('MyApplications')}
          />
          <NotificationBell />
        </>
      }
    >
      <PagedList
        query={feed}
        renderItem={renderJob}
        header={
          isAsked || showsSessions || question || missing === 'availability' || paused || needsEmail
            ? prompts
            : undefined
        }
        empty={empty}
      />
    </Screen>
  );
}
