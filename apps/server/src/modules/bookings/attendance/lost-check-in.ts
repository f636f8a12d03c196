import { CHECK_IN_OPENS_MS, shifted } from '@tendnest/shared';
import { meetsLostTime, type Queryable } from '#platform';
import type { CareSession } from '../sessions/session.entity';
import { missedAt, priceOnArrival, type PriceTerms } from './attendance.rules';

/** Whether a restore may have lost a check-in that was in time. Its caregiver must not pay for that. */
export function mayHaveLostCheckIn(
  db: Queryable,
  session: Pick<CareSession, 'startsAt'>
): Promise<boolean> {
  const start = shifted(session.startsAt, -CHECK_IN_OPENS_MS);
  return meetsLostTime(db, { start, end: missedAt(session) });
}

/** The price on arrival, or the whole price where a check-in may have been lost. */
export async function priceFrom(
  db: Queryable,
  session: PriceTerms,
  arrivedAt: Date
): Promise<number> {
  const isExcused = arrivedAt >= missedAt(session) && (await mayHaveLostCheckIn(db, session));
  return isExcused ? session.amount : priceOnArrival(session, arrivedAt);
}
