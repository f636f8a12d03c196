import type { OwnJob } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Pill } from '@/components';
import { jobStatusPill } from '../jobWords';
import { JobCard } from './JobCard';

export function OwnJobCard({ job }: { job: OwnJob }): ReactElement {
  return (
    <JobCard job={job}>
      <Pill {...jobStatusPill(job)} />
    </JobCard>
  );
}
