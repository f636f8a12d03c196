import type { ThreadSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, PagedList, Screen } from '@/components';
import { openTab } from '@/navigation';
import { useMe } from '@/services';
import { useThreads } from '@/services/api/endpoints/chat';
import { ThreadCard } from '../components/ThreadCard';

const FOR_CLIENT = {
  message:
    "Tap Message on a caregiver's profile to ask a question. A chat also opens with each applicant.",
  action: { label: 'Browse caregivers', onPress: () => openTab('Browse') },
};
const FOR_CAREGIVER = {
  message: 'A chat opens when you apply to a job, or when a family writes to you or invites you.',
  action: { label: 'Find jobs', onPress: () => openTab('JobsFeed') },
};

const renderThread = ({ item }: { item: ThreadSummary }): ReactElement => (
  <ThreadCard thread={item} />
);

export function ThreadsScreen(): ReactElement {
  const threads = useThreads();
  const nextStep = useMe().role === 'client' ? FOR_CLIENT : FOR_CAREGIVER;
  return (
    <Screen title="Chats" scroll={false}>
      <PagedList
        query={threads}
        renderItem={renderThread}
        empty={<Empty icon="chatbubbles-outline" title="No chats yet" {...nextStep} />}
      />
    </Screen>
  );
}
