import { HOLD_AHEAD_MS, HOUR_MS, type Tone, type Watchlist } from '@tendnest/shared';

/** `tone` colours a count above zero. */
export const WATCHLIST_WORDS: Record<
  Watchlist,
  { title: string; hint: string; none: string; tone?: Tone }
> = {
  live: {
    title: 'Live sessions',
    hint: 'Checked in and not yet out, the first to end on top.',
    none: 'No session is under way.',
  },
  missed: {
    title: 'Missed sessions',
    hint: 'Nobody checked in. Each stays for a day after its end, the latest on top.',
    none: 'No session was missed in the last day.',
    tone: 'error',
  },
  unsecured: {
    title: 'Unsecured sessions',
    hint: `Starting within ${HOLD_AHEAD_MS / HOUR_MS} hours with no hold on the card, the soonest on top.`,
    none: 'Every session that is near has its hold.',
    tone: 'warning',
  },
  requests: {
    title: 'Unanswered requests',
    hint: 'Booking requests and quick care, the first to lapse on top.',
    none: 'No request is waiting for a caregiver.',
  },
  jobs: {
    title: 'Unanswered jobs',
    hint: 'Open jobs to which nobody has applied, the first to start on top.',
    none: 'No open job is without an applicant.',
  },
};

export function jobNoun({ urgent, direct }: { urgent: boolean; direct?: boolean }): string {
  if (urgent) return 'Quick care';
  return direct ? 'Booking request' : 'Job';
}
