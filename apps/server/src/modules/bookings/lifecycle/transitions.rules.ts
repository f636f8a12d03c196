import type { BookingStatus } from '@tendnest/shared';
import type { StoredSessionStatus } from '../sessions/session.entity';

type Transitions<Status extends string> = Record<Status, readonly Status[]>;

export const BOOKING_TRANSITIONS: Transitions<BookingStatus> = {
  pending_payment: ['confirmed', 'cancelled'],
  confirmed: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

export const SESSION_TRANSITIONS: Transitions<StoredSessionStatus> = {
  proposed: ['scheduled', 'cancelled'],
  scheduled: ['in_progress', 'missed', 'cancelled'],
  // It closes as missed at its end, and completes if the family then confirms the care.
  missed: ['in_progress', 'missed', 'cancelled', 'completed'],
  // A check-out before the start undoes the check-in.
  in_progress: ['completed', 'scheduled'],
  completed: [],
  cancelled: [],
};

/** The services refuse wrong requests in words; this stops a fault of theirs from being stored. */
export function assertTransition<Status extends string>(
  transitions: Transitions<Status>,
  from: Status,
  to: Status
): void {
  if (!transitions[from].includes(to)) throw new Error(`No transition from ${from} to ${to}`);
}
