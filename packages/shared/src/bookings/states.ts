import { z } from 'zod';
import { UNKNOWN_STATUS, withFallback } from '../basics';
import type { Tone } from '../display';

export const bookingStatusField = z.enum([
  'pending_payment',
  'confirmed',
  'cancelled',
  'completed',
]);
export type BookingStatus = z.output<typeof bookingStatusField>;

export const bookingStatusNames: Record<BookingStatus, string> = {
  pending_payment: 'Awaiting payment',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
  completed: 'Completed',
};

export const sessionStatusField = z.enum([
  'scheduled',
  'in_progress',
  'completed',
  'missed',
  'cancelled',
]);
export type SessionStatus = z.output<typeof sessionStatusField>;

export const sessionStatusNames: Record<SessionStatus, string> = withFallback(
  {
    scheduled: 'Scheduled',
    in_progress: 'In progress',
    completed: 'Completed',
    missed: 'Missed',
    cancelled: 'Cancelled',
  },
  UNKNOWN_STATUS.label
);

export const sessionStatusTones: Record<SessionStatus, Tone> = withFallback(
  {
    scheduled: 'info',
    in_progress: 'violet',
    completed: 'success',
    missed: 'error',
    cancelled: 'neutral',
  },
  UNKNOWN_STATUS.tone
);

/** Blocking and deleting an account count as that side's own cancellation. */
export const cancelReasonField = z.enum([
  'client',
  'caregiver',
  'suspension',
  'unsecured',
  'clash',
  'expired',
  // A restore lost the cancellation, and the release of its hold showed it.
  'unknown',
]);
export type CancelReason = z.output<typeof cancelReasonField>;

export const cancelReasonNames: Record<CancelReason, string> = withFallback(
  {
    client: 'Cancelled by the family',
    caregiver: 'Cancelled by the caregiver',
    suspension: 'Cancelled by Tendnest',
    unsecured: "Cancelled because the payment couldn't be secured",
    clash: "Skipped because the caregiver wasn't free",
    expired: 'Not paid for in time',
    unknown: 'Cancelled at no cost',
  },
  'Cancelled'
);

/** Whether a booking that ends for this reason leaves its family looking for somebody else. */
export function reopensJob(reason: CancelReason | null): boolean {
  return reason === 'caregiver' || reason === 'suspension';
}
