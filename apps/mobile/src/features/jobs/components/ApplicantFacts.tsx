import {
  monthsText,
  roughDistanceText,
  type JobApplicant,
  type OwnJobDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Fact } from '@/components';
import { useDistanceUnit, useMoney } from '@/services';

function freeText(free: number, wanted: number): string {
  if (free === 0) return 'Not free then';
  if (free < wanted) return `Free for ${free} of ${wanted} sessions`;
  return wanted === 1 ? 'Free then' : `Free for all ${wanted} sessions`;
}

/** The same lines on each card, so that applicants can be compared. */
export function ApplicantFacts({
  applicant: { status, rate: applied, distanceM, freeSessions, caregiver },
  job,
}: {
  applicant: JobApplicant;
  job: OwnJobDetail;
}): ReactElement {
  const unit = useDistanceUnit();
  const { rate } = useMoney();
  // A booked job has the rate that the two have agreed since.
  const asked = job.hire && status === 'accepted' ? job.rate : applied;
  const wanted = job.quote.sessions.length;
  const { verifiedMonths } = caregiver;
  return (
    <Column gap={6}>
      <Fact icon="wallet-outline" colour={Number(asked) > Number(job.rate) ? 'warning' : undefined}>
        {asked === job.rate || job.hire
          ? rate(asked)
          : `Asks ${rate(asked)}; you offered ${rate(job.rate)}`}
      </Fact>
      <Fact icon="shield-checkmark-outline">
        {verifiedMonths > 0 ? `${monthsText(verifiedMonths)} verified` : 'No verified years yet'}
      </Fact>
      {distanceM !== null && (
        <Fact icon="location-outline">Lives {roughDistanceText(distanceM, unit)} away</Fact>
      )}
      {freeSessions !== null && (
        <Fact icon="calendar-outline" colour={freeSessions < wanted ? 'warning' : 'success'}>
          {freeText(freeSessions, wanted)}
        </Fact>
      )}
    </Column>
  );
}
