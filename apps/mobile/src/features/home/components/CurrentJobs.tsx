import type { OwnJob } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, Loaded, RowGroup, Section, Skeleton } from '@/components';
import { OwnJobCard } from '@/features/jobs';
import { useStack } from '@/navigation';
import { CURRENT_JOBS, LAST_JOB, useMyJobs } from '@/services/api/endpoints/jobs';

const JOBS_ON_HOME = 3;

const isBooked = ({ hire }: OwnJob): boolean => hire?.confirmed ?? false;

/** Booked jobs give way to the others, since their sessions are on Home already. */
function mostPressing(jobs: OwnJob[]): OwnJob[] {
  return jobs.every(isBooked) ? jobs : jobs.filter((job) => !isBooked(job));
}

/** Whether a job is still looking for someone or waiting to be paid for. */
export function useHasUnsettledJob(): boolean {
  return useMyJobs(CURRENT_JOBS).data?.items.every(isBooked) === false;
}

export function CurrentJobs(): ReactElement {
  const { navigate } = useStack();
  const current = useMyJobs(CURRENT_JOBS);
  const past = useMyJobs(LAST_JOB);
  const hasPosted = [current, past].some(({ data }) => data?.items.length);
  const placeholder = <Skeleton cards={1} />;
  const prompt = (): ReactElement => (
    <RowGroup>
      <ItemRow
        icon="add"
        title={hasPosted ? 'Post a job' : 'Post your first job'}
        subtitle="Say what you need, and caregivers nearby can apply."
        onPress={() => navigate('PostJob')}
      />
      <ItemRow
        icon="search-outline"
        tone="info"
        title="Browse caregivers"
        subtitle="See who is near you, and what we checked."
        onPress={() => navigate('Browse')}
      />
    </RowGroup>
  );
  return (
    <Section
      title="My jobs"
      action={hasPosted ? { label: 'All jobs', onPress: () => navigate('MyJobs') } : undefined}
    >
      <Loaded query={current} placeholder={placeholder}>
        {({ items }) =>
          items.length > 0 ? (
            mostPressing(items)
              .slice(0, JOBS_ON_HOME)
              .map((job) => <OwnJobCard key={job.id} job={job} />)
          ) : (
            <Loaded query={past} placeholder={placeholder}>
              {prompt}
            </Loaded>
          )
        }
      </Loaded>
    </Section>
  );
}
