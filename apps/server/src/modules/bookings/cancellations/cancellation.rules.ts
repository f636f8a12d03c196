import {
  FREE_CANCELLATION_MS,
  LATE_CANCELLATION_PERCENT,
  shareOf,
  shifted,
  type CancellationCost,
  type CancelReason,
} from '@tendnest/shared';
import { missedAt } from '../attendance/attendance.rules';
import type { Closing } from '../lifecycle/booking-lifecycle.service';
import type { AttendanceMark, CareSession } from '../sessions/session.entity';

type Priced = Pick<CareSession, 'startsAt' | 'amount' | 'movedLate'>;

interface CancellationTerms {
  isLate: boolean;
  cost: number;
  attendance: AttendanceMark | null;
}

/** Cancelling is free before this instant, and late from it on. */
export function freeUntil({ startsAt }: Pick<CareSession, 'startsAt'>): Date {
  return shifted(startsAt, -FREE_CANCELLATION_MS);
}

export function lateCancellationCost(amount: number): number {
  return shareOf(amount, LATE_CANCELLATION_PERCENT, 100);
}

/** Prices both the quote and the cancellation of a session that nobody has checked into. */
export function cancellationTerms(
  session: Priced,
  reason: CancelReason,
  now: Date
): CancellationTerms {
  const isByMember = reason === 'client' || reason === 'caregiver';
  // Moving a session must not be a way round the fee.
  const isInTime = now < freeUntil(session) && !(session.movedLate && reason === 'client');
  if (!isByMember || isInTime) return { isLate: false, cost: 0, attendance: null };
  if (now >= missedAt(session)) return { isLate: false, cost: 0, attendance: 'no_show' };
  return reason === 'client'
    ? { isLate: true, cost: lateCancellationCost(session.amount), attendance: null }
    : { isLate: true, cost: 0, attendance: 'late_cancellation' };
}

export function closingsOf(
  sessions: CareSession[],
  cancelReason: CancelReason,
  now: Date
): Closing[] {
  return sessions.map((session) => {
    const { cost, attendance } = cancellationTerms(session, cancelReason, now);
    return { session, change: { status: 'cancelled', cancelReason, attendance }, charge: cost };
  });
}

export function costOfCancelling(
  sessions: Priced[],
  reason: CancelReason,
  now: Date
): CancellationCost {
  const terms = sessions.map((session) => cancellationTerms(session, reason, now));
  return {
    sessions: terms.length,
    lateSessions: terms.filter(({ isLate }) => isLate).length,
    cost: terms.reduce((sum, { cost }) => sum + cost, 0),
  };
}
