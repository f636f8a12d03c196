import type { OwnApplication } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, PagedList, Pill, Screen } from '@/components';
import { openTab } from '@/navigation';
import { useMyApplications } from '@/services/api/endpoints/jobs';
import { JobCard } from '../components/JobCard';
import { applicationStatusPill } from '../jobWords';

function renderApplication({
  item: { job, status, booked },
}: {
  item: OwnApplication;
}): ReactElement {
  return (
    <JobCard job={job}>
      <Pill {...applicationStatusPill(status, job.status, booked)} />
    </JobCard>
  );
}

export function MyApplicationsScreen(): ReactElement {
  return (
    <Screen title="My applications" scroll={false}>
      <PagedList
        query={useMyApplications()}
        renderItem={renderApplication}
        empty={
          <Empty
            icon="paper-plane-outline"
            title="No applications yet"
            message="Jobs that you apply to or are invited to are listed here."
            action={{ label: 'Find jobs', onPress: () => openTab('JobsFeed') }}
          />
        }
      />
    </Screen>
  );
}
