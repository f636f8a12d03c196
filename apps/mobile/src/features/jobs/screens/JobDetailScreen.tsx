import type { JobApplicant } from '@tendnest/shared';
import { useCallback, type ReactElement } from 'react';
import { Empty, NotLoaded, PagedList, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useApplicants, useJob } from '@/services/api/endpoints/jobs';
import { ApplicantCard } from '../components/ApplicantCard';
import { OwnJobActions } from '../components/OwnJobActions';
import { OwnJobHeader } from '../components/OwnJobHeader';
import { useClosing } from '../hooks/useClosing';

export function JobDetailScreen({ route }: PropsOf<'JobDetail'>): ReactElement {
  const request = { params: { id: route.params.jobId } };
  const job = useJob(request);
  const applicants = useApplicants(request);
  const closing = useClosing(route.params.jobId, 'job');
  const isOpen = job.data?.status === 'open';
  const renderApplicant = useCallback(
    ({ item }: { item: JobApplicant }) =>
      job.data ? <ApplicantCard applicant={item} job={job.data} /> : null,
    [job.data]
  );
  return (
    <Screen
      title="Your job"
      scroll={!job.data}
      action={isOpen ? closing : undefined}
      footer={job.data && <OwnJobActions job={job.data} />}
    >
      {job.data ? (
        <PagedList
          query={applicants}
          header={<OwnJobHeader job={job.data} />}
          renderItem={renderApplicant}
          empty={
            <Empty
              icon="people-outline"
              title={isOpen ? 'No applicants yet' : 'Nobody applied'}
              message={
                isOpen
                  ? "Caregivers nearby can see your job. We'll tell you when one applies."
                  : 'Inviting caregivers, or posting further ahead, can help.'
              }
            />
          }
        />
      ) : (
        <NotLoaded query={job} />
      )}
    </Screen>
  );
}
