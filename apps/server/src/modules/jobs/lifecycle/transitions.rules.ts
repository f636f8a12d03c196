import type { ApplicationStatus, JobStatus } from '@tendnest/shared';
import { Refusal } from '#platform';

/** The statuses of a job that has nobody yet, and is not over. */
export const LOOKING: JobStatus[] = ['awaiting_hold', 'requested', 'open'];

export const JOB_MOVES: Record<JobStatus, JobStatus[]> = {
  awaiting_hold: ['open', 'requested', 'closed', 'expired'],
  requested: ['filled', 'closed', 'expired'],
  open: ['filled', 'closed', 'expired'],
  filled: ['open', 'closed', 'expired'],
  closed: [],
  expired: [],
};

const APPLICATION_MOVES: Record<ApplicationStatus, { to: ApplicationStatus[]; else: string }> = {
  invited: {
    to: ['applied', 'declined', 'withdrawn'],
    else: "The caregiver hasn't answered the invitation yet.",
  },
  applied: {
    to: ['accepted', 'declined', 'withdrawn'],
    else: 'This caregiver has already applied. You can accept them from the job.',
  },
  accepted: { to: [], else: 'This application was accepted. Cancel the booking instead.' },
  declined: { to: ['invited'], else: 'This application was declined.' },
  withdrawn: { to: ['applied'], else: "This caregiver can't take this job." },
};

export function assertApplicationCanMove(from: ApplicationStatus, to: ApplicationStatus): void {
  const moves = APPLICATION_MOVES[from];
  if (!moves.to.includes(to)) throw Refusal.conflict(`application_${from}`, moves.else);
}
