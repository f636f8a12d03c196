import { Injectable } from '@nestjs/common';
import { dayAndTimeText, SETTLE_UP_MS, shifted, type Interval } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { readerZone } from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import type { Tx } from '#platform';

interface Concerned {
  memberId: string;
  sessionId: string;
  startsAt: Date;
  zone: string;
}

/** The provider has no trace of what moved no money, so only members know what they have lost. */
@Injectable()
export class LostTimeNoticesService {
  constructor(private readonly notifications: NotificationsService) {}

  /** Tells, once each, all who had a session that could still change. Resolves to their number. */
  async tellMembers(tx: Tx, lost: Interval): Promise<number> {
    // The notice opens a member's next session, or else their latest.
    const concerned = await tx.rows<Concerned>(sql`
      SELECT DISTINCT ON (member_id) member_id, s.id AS session_id, s.starts_at,
        ${readerZone(sql`member_id`)} AS zone
      FROM sessions s CROSS JOIN unnest(ARRAY[s.client_id, s.caregiver_id]) member_id
      JOIN users u ON u.id = member_id AND u.active
      WHERE s.status <> 'proposed'
        AND (s.closed_at IS NULL OR s.closed_at > ${shifted(lost.start, -SETTLE_UP_MS)})
      ORDER BY member_id, s.closed_at DESC NULLS FIRST, s.starts_at`);
    for (const { memberId, sessionId, startsAt, zone } of concerned) {
      const [from, to] = [lost.start, lost.end].map((time) => dayAndTimeText(time, zone, zone));
      await this.notifications.send(tx, [memberId], {
        kind: 'changes_lost',
        title: 'Please check your sessions',
        body: `A fault on our side lost what was done in Tendnest from ${from} to ${to}. If you changed or cancelled a session then, updated care notes, reported a problem or sent a message, check it and do it again.`,
        subject: { type: 'session', id: sessionId },
        vital: true,
        deadline: startsAt > tx.now ? startsAt : undefined,
      });
    }
    return concerned.length;
  }
}
