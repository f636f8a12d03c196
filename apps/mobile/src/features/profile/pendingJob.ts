import type { ApplicationStatus, OpenJob } from '@tendnest/shared';

/** The open job that a caregiver has applied for, or else is invited to. */
export function pendingAmong(jobs: OpenJob[] = []): OpenJob | undefined {
  const where = (status: ApplicationStatus): OpenJob | undefined =>
    jobs.find(({ application }) => application?.status === status);
  return where('applied') ?? where('invited');
}
