import {
  careTypeNames,
  countText,
  dayAndTimeText,
  daysOfWeekText,
  dependantsText,
  durationText,
  overviewRoutes,
  type JobStatus,
  type RouteReply,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import {
  DetailPanel,
  Facts,
  Loaded,
  MemberLink,
  Pill,
  Quote,
  Section,
  useMoney,
  useRead,
} from '@/kit';
import { jobNoun } from './words';

const STATUSES: Record<JobStatus, ReactElement> = {
  awaiting_hold: <Pill tone="warning">Awaits its hold</Pill>,
  requested: <Pill tone="warning">Awaits an answer</Pill>,
  open: <Pill tone="info">Open</Pill>,
  filled: <Pill tone="success">Filled</Pill>,
  closed: <Pill tone="neutral">Closed</Pill>,
  expired: <Pill tone="neutral">Lapsed</Pill>,
};

function JobFacts({ job }: { job: RouteReply<typeof overviewRoutes.job> }): ReactElement {
  const money = useMoney();
  const { timeZone, asked, recurrence, expiresAt, bookingId } = job;
  const isPosted = !job.urgent && !job.direct;
  return (
    <>
      <Facts
        facts={{
          [jobNoun(job)]: STATUSES[job.status],
          Family: <MemberLink {...job.client} />,
          'Asked of': asked && <MemberLink {...asked} />,
          Care: careTypeNames[job.careType],
          For: dependantsText(job.dependants),
          Town: job.town,
          Starts: dayAndTimeText(job.start, timeZone),
          [recurrence?.visits ? 'Longest visit' : 'Length']: durationText(job.durationMin),
          Repeats: recurrence && daysOfWeekText(recurrence.weekdays),
          Rate: `${money(job.rate)} an hour`,
          [isPosted ? 'Posted' : 'Asked']: dayAndTimeText(job.createdAt, timeZone),
          Lapses: expiresAt && dayAndTimeText(expiresAt, timeZone),
          Waiting:
            isPosted &&
            `${countText(job.applications, 'application')}, ${countText(job.invitations, 'invitation')}`,
          Booking: bookingId && <Link to={`/bookings?id=${bookingId}`}>Open the booking</Link>,
        }}
      />
      {job.description && (
        <Section title="In the family's words">
          <Quote>{job.description}</Quote>
        </Section>
      )}
    </>
  );
}

export function JobPanel({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const reading = useRead(overviewRoutes.job, { params: { id } });
  return (
    <DetailPanel title={reading.data?.title ?? 'Job'} onClose={onClose}>
      <Loaded query={reading}>{(job) => <JobFacts job={job} />}</Loaded>
    </DetailPanel>
  );
}
