import { centsToDecimal, moneyField, priceOf, visitMinutes } from '@tendnest/shared';
import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Fact, Row } from '@/components';
import { useLink, type Destination } from '@/navigation';
import { useMe, useMoney } from '@/services';
import { JobFacts, JobTimes, type PlacedJob } from './JobFacts';
import { JobHeading } from './JobHeading';

interface Props {
  job: PlacedJob;
  /** Pills, on the last line. */
  children?: ReactNode;
}

/** A job in a list. It opens the screen that suits the job and its reader. */
export function JobCard({ job, children }: Props): ReactElement {
  const { money } = useMoney();
  const isClient = useMe().role === 'client';
  const screens = isClient
    ? ({ posted: 'JobDetail', urgent: 'QuickCareWaiting' } as const)
    : ({ posted: 'JobOffer', urgent: 'QuickCareOffer' } as const);
  const visits = job.recurrence?.visits;
  const lengths = visits?.map(visitMinutes) ?? [job.durationMin];
  const { caregiverAmount } = priceOf(moneyField.parse(job.rate), lengths);
  const destination: Destination =
    job.direct && job.status !== 'filled'
      ? ['BookingRequest', { requestId: job.id }]
      : [screens[job.urgent ? 'urgent' : 'posted'], { jobId: job.id }];
  const open = useLink(...destination);
  return (
    <Card tone={job.urgent && job.status === 'open' ? 'urgent' : undefined} onPress={open}>
      <JobHeading job={job} />
      <Column gap={6}>
        {isClient ? <JobTimes job={job} /> : <JobFacts job={job} />}
        {!isClient && (
          <Fact icon="wallet-outline" colour="success">
            You take home {money(centsToDecimal(caregiverAmount))}
            {job.recurrence && (visits ? ' a week' : ' a session')}
          </Fact>
        )}
      </Column>
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}
