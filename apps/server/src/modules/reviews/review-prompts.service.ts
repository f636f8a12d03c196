import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ASK_AGAIN_AFTER_MS, shifted } from '@tendnest/shared';
import { MoreThan } from 'typeorm';
import { MembersService } from '#modules/accounts';
import { sessionClosed, type CareSession } from '#modules/bookings';
import { NotificationsService } from '#modules/notifications';
import { EventsService, type Tx } from '#platform';
import { ReviewPrompt } from './review-prompt.entity';

const promptKey = (sessionId: string): string => `review:${sessionId}`;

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
  async close(tx: Tx, clientId: string, sessionId: string): Promise<boolean> {
    const { affected } = await tx.manager.update(
      ReviewPrompt,
      { sessionId, clientId },
      { open: false }
    );
    if (affected) await this.notifications.withdraw(tx, [promptKey(sessionId)]);
    return affected === 1;
  }

  private async ask(tx: Tx, session: CareSession): Promise<void> {
    const { id, bookingId, clientId, caregiverId, startsAt } = session;
    if (session.status !== 'completed') return;
    const thisWeek = { bookingId, sessionStart: MoreThan(shifted(startsAt, -ASK_AGAIN_AFTER_MS)) };
    if (await tx.manager.existsBy(ReviewPrompt, thisWeek)) return;
    await tx.manager.update(ReviewPrompt, { bookingId, open: true }, { open: false });
    await tx.manager.insert(ReviewPrompt, {
      sessionId: id,
      bookingId,
      clientId,
      sessionStart: startsAt,
    });
    const { displayName } = await this.members.get(tx, caregiverId);
    await this.notifications.sendInApp(tx, [clientId], {
      kind: 'review_requested',
      title: `How was ${displayName}?`,
      body: 'Your review helps other families choose.',
      subject: { type: 'review_request', id },
      aboutId: caregiverId,
      key: promptKey(id),
    });
  }
}
