import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { MembersService } from '#modules/accounts';
import { sessionClosed, type CareSession } from '#modules/bookings';
import { NotificationsService } from '#modules/notifications';
import { EventsService, type Queryable, type Tx } from '#platform';

/** The week in which the clocks go forward is an hour short. */
const SHORTEST_WEEK_MS = 7 * DAY_MS - HOUR_MS;

/** Asks a client for a review after a session, at most once a week for each booking. */
@Injectable()
export class ReviewPromptsService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsService
  ) {}

  onModuleInit(): void {
    this.events.on(sessionClosed, (tx, { session }) => this.ask(tx, session));
  }

  /** Resolves to whether that client was ever asked about that session. */
  async close(source: Queryable, clientId: string, sessionId: string): Promise<boolean> {
    const closed = await source.row(sql`
      UPDATE review_prompts SET open = false
      WHERE session_id = ${sessionId} AND client_id = ${clientId} RETURNING session_id`);
    return closed !== undefined;
  }

  private async ask(tx: Tx, session: CareSession): Promise<void> {
    const { id, bookingId, clientId, caregiverId, startsAt } = session;
    if (session.status !== 'completed') return;
    const isDue = await tx.row(sql`
      INSERT INTO review_prompts (session_id, booking_id, client_id, session_start)
      SELECT ${id}, ${bookingId}, ${clientId}, ${startsAt}
      WHERE NOT EXISTS (
        SELECT FROM review_prompts
        WHERE booking_id = ${bookingId} AND session_start > ${shifted(startsAt, -SHORTEST_WEEK_MS)})
      RETURNING session_id`);
    if (!isDue) return;
    await tx.rows(sql`
      UPDATE review_prompts SET open = false
      WHERE booking_id = ${bookingId} AND session_id <> ${id} AND open`);
    const { displayName } = await this.members.get(tx, caregiverId);
    await this.notifications.send(tx, [clientId], {
      kind: 'review_requested',
      title: `How was ${displayName}?`,
      body: 'Your review helps other families choose.',
      subject: { type: 'review_request', id },
      aboutId: caregiverId,
    });
  }
}
