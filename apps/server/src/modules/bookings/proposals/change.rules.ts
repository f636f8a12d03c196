import { isDeepStrictEqual } from 'node:util';
import {
  amountForMinutes,
  MINUTE_MS,
  minutesOf,
  shifted,
  type Address,
  type Interval,
} from '@tendnest/shared';
import type { Job } from '#modules/jobs';
import { careItem, type ChargeChange } from '#modules/payments';
import type { Booking } from '../booking.entity';
import { freeUntil } from '../cancellations/cancellation.rules';
import { hoursOf, retimed, retimingOf } from '../sessions/retiming.rules';
import type { CareSession } from '../sessions/session.entity';
import type { Proposal } from './proposal.entity';

export type Change = Pick<
  Proposal,
  'scope' | 'startsAt' | 'durationMin' | 'rate' | 'address' | 'proposedBy' | 'createdAt'
>;

interface Terms extends Interval {
  rate: number;
  amount: number;
  address: Address;
}

export interface Revision {
  session: CareSession;
  before: Terms;
  after: Terms;
  /** It was booked with other hours than the named session, so it keeps its time. */
  hasOtherHours: boolean;
}

/** A change, worked out against the booking as it now stands. The named session comes first. */
export interface ChangePlan {
  change: Change;
  booking: Booking;
  job: Job;
  revisions: [Revision, ...Revision[]];
}

export function isChangeable({ status, startsAt }: CareSession, now: Date): boolean {
  return status === 'scheduled' && now < startsAt;
}

export const addressOf = ({ street, town, lat, lng }: Address): Address => ({
  street,
  town,
  lat,
  lng,
});

export const bookedHoursOf = (job: Job, { movedFrom, startsAt }: CareSession): string =>
  hoursOf(job, movedFrom ?? startsAt);

export const changesTime = ({ startsAt, durationMin }: Change): boolean =>
  startsAt !== null || durationMin !== null;

export const isDifferent = ({ before, after }: Revision): boolean =>
  !isDeepStrictEqual(before, after);

export const isMoved = ({ before, after }: Revision): boolean =>
  before.start.getTime() !== after.start.getTime();

export const changesJourney = ({ before, after }: Revision): boolean =>
  (['start', 'end', 'address'] as const).some(
    (term) => !isDeepStrictEqual(before[term], after[term])
  );

/** Counted from the asking, when the client was told, so that a slow answer costs them nothing. */
export function isMovedLate({ proposedBy, createdAt }: Change, revision: Revision): boolean {
  const { session } = revision;
  const isLate = proposedBy === 'client' && createdAt >= freeUntil(session);
  return session.movedLate || (isLate && isMoved(revision));
}

export function revise(
  job: Job,
  change: Change,
  named: CareSession,
  later: CareSession[]
): ChangePlan['revisions'] {
  const hours = bookedHoursOf(job, named);
  const retiming = retimingOf(job, named.startsAt, change);

  const timeOf = (session: CareSession, was: Interval): Interval => {
    if (session !== named) return retimed(job, was, retiming);
    const start = change.startsAt ?? was.start;
    return { start, end: shifted(start, (change.durationMin ?? minutesOf(was)) * MINUTE_MS) };
  };

  const revisionOf = (session: CareSession): Revision => {
    const was = { start: session.startsAt, end: session.endsAt };
    const address = addressOf(session.address ?? job);
    const hasOtherHours = changesTime(change) && bookedHoursOf(job, session) !== hours;
    const time = changesTime(change) && !hasOtherHours ? timeOf(session, was) : was;
    const rate = change.rate ?? session.rate;
    const amount = amountForMinutes(rate, minutesOf(time));
    return {
      session,
      hasOtherHours,
      before: { ...was, rate: session.rate, amount: session.amount, address },
      after: { ...time, rate, amount, address: change.address ?? address },
    };
  };

  return [revisionOf(named), ...later.map(revisionOf)];
}

export function chargeChangesOf({ revisions }: ChangePlan): ChargeChange[] {
  return revisions.filter(isDifferent).map(({ session, after }) => ({
    reference: session.id,
    items: [careItem(after.rate, minutesOf(after))],
    amount: after.amount,
    startsAt: after.start,
    endsAt: after.end,
  }));
}
