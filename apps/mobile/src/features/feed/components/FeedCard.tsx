import {
  UNKNOWN_STATUS,
  withFallback,
  type ApplicationStatus,
  type FeedJob,
} from '@tendnest/shared';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { Pill } from '@/components';
import { JobCard } from '@/features/jobs';

type PillLook = ComponentProps<typeof Pill>;

const FITS: Record<FeedJob['fit'], PillLook> = withFallback(
  {
    free: { label: 'Fits your week', tone: 'success', icon: 'checkmark' },
    partly: { label: 'Fits on some days', tone: 'warning' },
    outside_week: { label: 'Outside your usual hours' },
    time_off: { label: 'During your time off' },
    booked: { label: "You're booked then" },
  },
  UNKNOWN_STATUS
);

const STATUS_PILLS: Partial<Record<ApplicationStatus, PillLook>> = {
  invited: { label: "You're invited", tone: 'violet', icon: 'mail-open-outline' },
  applied: { label: 'Applied', tone: 'info', icon: 'paper-plane-outline' },
};

interface Props {
  job: FeedJob;
  hasWeek: boolean;
}

export const FeedCard = memo(function FeedCard({ job, hasWeek }: Props): ReactElement {
  const statusPill = job.applicationStatus && STATUS_PILLS[job.applicationStatus];
  return (
    <JobCard job={job}>
      {(statusPill || hasWeek) && (
        <>
          {statusPill && <Pill {...statusPill} />}
          {hasWeek && <Pill {...FITS[job.fit]} />}
        </>
      )}
    </JobCard>
  );
});
