import type { ApplicationStatus, OpenJob } from '@tendnest/shared';
import { canInviteTo } from '@/features/jobs';
import { useOpenJobs } from '@/services/api/endpoints/jobs';

interface JobsWith {
  /** The open job that this caregiver has applied for, or else is invited to. */
  pending: OpenJob | undefined;
  /** An invitation would have to come with a new job. */
  needsJob: boolean;
}

export function useJobsWith(caregiverId: string): JobsWith {
  const jobs = useOpenJobs({ params: { id: caregiverId } }).data?.items;
  const where = (status: ApplicationStatus): OpenJob | undefined =>
    jobs?.find(({ application }) => application?.status === status);
  return {
    pending: where('applied') ?? where('invited'),
    needsJob: jobs?.some(canInviteTo) === false,
  };
}
