import { CHECK_IN_OPENS_MS, shifted } from '@tendnest/shared';
import { meetsLostTime, type Queryable } from '#platform';
import type { CareSession } from '../sessions/session.entity';
import { missedAt } from './attendance.rules';

/** Whether a restore may have lost a check-in that was in time. Its caregiver must not pay for that. */
export function mayHaveLostCheckIn(db: Queryable, session: CareSession): Promise<boolean> {
  const start = shifted(session.startsAt, -CHECK_IN_OPENS_MS);
  return meetsLostTime(db, { start, end: missedAt(session) });
}
