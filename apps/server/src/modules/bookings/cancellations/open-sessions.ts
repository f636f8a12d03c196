import sql, { empty } from 'sql-template-tag';
import type { Queryable } from '#platform';
import type { CareSession } from '../sessions/session.entity';

type OpenSession = Pick<
  CareSession,
  'id' | 'bookingId' | 'clientId' | 'status' | 'startsAt' | 'amount' | 'movedLate' | 'checkInAt'
>;

/** What a suspension, a deletion or a block of `otherId` meets. Their previews and acts both ask here. */
export async function openSessionsOf(
  source: Queryable,
  memberId: string,
  otherId?: string
): Promise<{ toCancel: OpenSession[]; inProgress: OpenSession[] }> {
  const sessions = await source.rows<OpenSession>(
    sql`
      SELECT id, booking_id, client_id, status, starts_at, amount, moved_late, check_in_at
      FROM sessions
      WHERE closed_at IS NULL AND cancel_reason IS NULL AND ${memberId} IN (client_id, caregiver_id)
        ${otherId ? sql`AND ${otherId} IN (client_id, caregiver_id)` : empty}
      ORDER BY starts_at`,
    { prepared: true }
  );
  return {
    toCancel: sessions.filter(({ checkInAt }) => !checkInAt),
    inProgress: sessions.filter(({ checkInAt }) => checkInAt),
  };
}
