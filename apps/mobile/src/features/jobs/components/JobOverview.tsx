import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components';
import { JobFacts, type PlacedJob } from './JobFacts';
import { JobHeading } from './JobHeading';

/** The card at the top of a job's own screen. */
export function JobOverview({
  job,
  children,
}: {
  job: PlacedJob;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card>
      <JobHeading job={job} large />
      <JobFacts job={job} />
      {children}
    </Card>
  );
}
