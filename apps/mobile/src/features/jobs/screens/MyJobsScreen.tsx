import type { OwnJob } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Empty, IconButton, PagedList, Screen, Segments } from '@/components';
import { useReadsAhead, type PropsOf } from '@/navigation';
import type { Reads } from '@/services/api/ahead';
import { useMyJobs } from '@/services/api/endpoints/jobs';
import { OwnJobCard } from '../components/OwnJobCard';

const VIEWS = [
  { value: 'current', label: 'Current' },
  { value: 'past', label: 'Past' },
] as const;

const readsOfViews = (): Reads =>
  VIEWS.map(({ value }) => useMyJobs.key({ query: { show: value } }));

const renderJob = ({ item }: { item: OwnJob }): ReactElement => <OwnJobCard job={item} />;

export function MyJobsScreen({ navigation }: PropsOf<'MyJobs'>): ReactElement {
  const [show, setShow] = useState<'current' | 'past'>('current');
  const jobs = useMyJobs({ query: { show } });
  useReadsAhead(readsOfViews);
  const post = { label: 'Post a job', onPress: (): void => navigation.navigate('PostJob') };
  return (
    <Screen title="My jobs" scroll={false} actions={<IconButton icon="add" {...post} />}>
      <PagedList
        query={jobs}
        header={<Segments label="Which jobs" options={VIEWS} value={show} onChange={setShow} />}
        renderItem={renderJob}
        empty={
          show === 'current' ? (
            <Empty
              icon="briefcase-outline"
              title="No current jobs"
              message="Say what you need, and caregivers nearby can apply."
              action={post}
            />
          ) : (
            <Empty
              icon="archive-outline"
              title="No past jobs"
              message="Jobs come here when they end, close or expire."
            />
          )
        }
      />
    </Screen>
  );
}
