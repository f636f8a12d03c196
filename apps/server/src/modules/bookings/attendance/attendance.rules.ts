import {
  amountForMinutes,
  CHECK_IN_ACCURACY_M,
  CHECK_IN_OPENS_MS,
  CHECK_IN_RADIUS_M,
  distanceInMetres,
  distanceText,
  durationText,
  FURTHEST_SHOWN_M,
  MINUTE_MS,
  MISSED_AFTER_MS,
  PUNCTUALITY_MARGIN_MS,
  shifted,
  type DeviceFix,
  type DistanceUnit,
  type Position,
  type sessionChecksSchema,
} from '@tendnest/shared';
import type { z } from 'zod';
import type { ChargeFacts } from '#modules/payments';
import { Refusal } from '#platform';
import type { CareSession } from '../sessions/session.entity';

const FRESH_FOR_SECONDS = 120;
const LONGEST_SWEEP_LAG_MS = 5 * MINUTE_MS;

type Checks = z.output<typeof sessionChecksSchema>;
type Times = Pick<CareSession, 'startsAt' | 'endsAt'>;
export type PriceTerms = Times & Pick<CareSession, 'amount' | 'rate'>;
export type CheckFacts = Times &
  Pick<
    CareSession,
    'checkInAt' | 'checkInDistanceM' | 'arrivalConfirmed' | 'checkOutAt' | 'checkOutDistanceM'
  >;

export function missedAt({ startsAt }: Pick<CareSession, 'startsAt'>): Date {
  return shifted(startsAt, MISSED_AFTER_MS);
}

/** Noticed as missed only after its end, so the server was down and nobody could have checked in. */
export function passedInOutage(session: Times, noticedAt: Date): boolean {
  return (
    noticedAt >= session.endsAt && noticedAt > shifted(missedAt(session), LONGEST_SWEEP_LAG_MS)
  );
}

export function assertCheckInOpen({ startsAt, endsAt }: Times, now: Date): void {
  const wait = startsAt.getTime() - CHECK_IN_OPENS_MS - now.getTime();
  if (wait > 0) {
    const lead = durationText(CHECK_IN_OPENS_MS / MINUTE_MS);
    const left = durationText(Math.ceil(wait / MINUTE_MS));
    throw Refusal.conflict('too_early', `Check-in opens ${lead} before the start, in ${left}.`);
  }
  if (now >= endsAt) {
    throw Refusal.conflict('too_late', 'This session has ended, so check-in has closed.');
  }
}

export function isCredible(fix: DeviceFix): boolean {
  return !fix.mocked && fix.ageSeconds <= FRESH_FOR_SECONDS;
}

export function metresFrom(address: Position, fix: Position): number {
  return Math.round(distanceInMetres(address, fix));
}

/** The distance from the address, if the position is good enough to check in with. */
export function judgePosition(address: Position, fix: DeviceFix, unit: DistanceUnit): number {
  if (fix.mocked) {
    throw Refusal.conflict(
      'mocked_position',
      "Another app is setting your phone's location. " +
        'Turn it off and try again, or ask the family to confirm your arrival.'
    );
  }
  if (!isCredible(fix)) {
    throw Refusal.conflict('stale_position', 'Your phone gave an old location. Try again.');
  }
  if (fix.accuracyM > CHECK_IN_ACCURACY_M) {
    throw Refusal.conflict(
      'weak_position',
      `Your phone only knows where you are to within ${distanceText(Math.ceil(fix.accuracyM), unit)}. ` +
        'Step outside or near a window and try again, or ask the family to confirm your arrival.'
    );
  }
  const distance = metresFrom(address, fix);
  if (distance > CHECK_IN_RADIUS_M) {
    throw Refusal.conflict(
      'too_far',
      `You're ${distanceText(distance, unit)} from the address. ` +
        `Move within ${distanceText(CHECK_IN_RADIUS_M, unit)} to check in.`
    );
  }
  return distance;
}

/** Nobody pays for an absence: a missed session is charged from the minute of its check-in. */
export function priceOnArrival(session: PriceTerms, arrivedAt: Date): number {
  if (arrivedAt < missedAt(session)) return session.amount;
  const minutesLeft = Math.ceil((session.endsAt.getTime() - arrivedAt.getTime()) / MINUTE_MS);
  return amountForMinutes(session.rate, minutesLeft);
}

/** The booked price, which the hold covers until the payment for the care is decided. */
export function restorablePrice([care]: ChargeFacts[]): number | null {
  return care?.dueAmount === null ? care.amount : null;
}

/** Whole minutes from one instant to a later one, or 0 within the margin. */
export function minutesOff(from: Date, to: Date): number {
  const gap = to.getTime() - from.getTime();
  return gap > PUNCTUALITY_MARGIN_MS ? Math.floor(gap / MINUTE_MS) : 0;
}

function evidenceOf(
  distanceM: number | null
): Pick<NonNullable<Checks['checkIn']>, 'evidence' | 'distanceM'> {
  if (distanceM === null) return { evidence: 'none', distanceM };
  if (distanceM > FURTHEST_SHOWN_M) return { evidence: 'far', distanceM: null };
  return { evidence: 'position', distanceM };
}

/** All that anyone is shown of a check-in and check-out. */
export function checksOf(facts: CheckFacts): Checks {
  const { checkInAt, checkOutAt } = facts;
  return {
    checkIn: checkInAt && {
      at: checkInAt,
      minutesOff: minutesOff(facts.startsAt, checkInAt),
      ...evidenceOf(facts.checkInDistanceM),
      ...(facts.arrivalConfirmed && { evidence: 'client' }),
    },
    checkOut: checkOutAt && {
      at: checkOutAt,
      minutesOff: minutesOff(checkOutAt, facts.endsAt),
      ...evidenceOf(facts.checkOutDistanceM),
    },
  };
}
