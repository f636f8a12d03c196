import { dependantsText, roughDistanceText, type Address, type JobSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Fact } from '@/components';
import { useDistanceUnit, useNow } from '@/services';
import { spanText, whenText } from '../jobWords';

/** A job with whatever its reader may know of the place. */
export type PlacedJob = JobSummary & { address?: Address; distanceM?: number | null };

export function JobTimes({ job }: { job: JobSummary }): ReactElement {
  const now = useNow();
  return (
    <>
      <Fact icon="time-outline">{whenText(job, now)}</Fact>
      {job.recurrence && <Fact icon="repeat-outline">{spanText(job)}</Fact>}
    </>
  );
}

/** When, where and for whom. */
export function JobFacts({ job }: { job: PlacedJob }): ReactElement {
  const unit = useDistanceUnit();
  const { address, town, distanceM, dependants } = job;
  return (
    <Column gap={6}>
      <JobTimes job={job} />
      {town !== '' && (
        <Fact icon="location-outline">
          {address ? `${address.street}, ${town}` : town}
          {!address &&
            typeof distanceM === 'number' &&
            ` · ${roughDistanceText(distanceM, unit)} away`}
        </Fact>
      )}
      {dependants.length > 0 && <Fact icon="people-outline">{dependantsText(dependants)}</Fact>}
    </Column>
  );
}
