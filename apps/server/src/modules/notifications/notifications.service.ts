import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HOUR_MS, notificationArrived, type NotificationSubject } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { accountErased } from '#modules/accounts';
import { EventsService, newId, OutboxService, RealtimeService, Settings, type Tx } from '#platform';
import { Notification } from './notification.entity';
import { urgentMessages, type Reach } from './urgent-messages.rules';

export interface Notice {
  /** For programs, as "session_cancelled". */
  kind: string;
  title: string;
  body: string;
  subject?: NotificationSubject;
  /** Also goes by SMS and mail, as each recipient's settings allow. */
  urgent?: boolean;
  /** Goes out whatever those settings say: an intruder can change them, and a suspended member can't. */
  vital?: boolean;
  /** How long that SMS or mail is still worth sending after an outage. */
  usefulForMs?: number;
  /** The member whose name or words it holds, with whom it is erased, or the request it offers. */
  aboutId?: string;
}

const isUrgent = ({ vital = false, urgent = vital }: Notice): boolean => urgent;

/** Whatever reaches the inbox opens something. */
export type NoticeWithSubject = Notice & { subject: NotificationSubject };

@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly outbox: OutboxService,
    private readonly settings: Settings
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.delete(Notification, [{ userId }, { aboutId: userId }])
    );
  }

  /** Tells any number of members in at most three queries. Deleted ones are passed over. */
  async send(tx: Tx, recipientIds: string[], notice: NoticeWithSubject): Promise<void> {
    await this.sendInApp(tx, recipientIds, notice);
    if (isUrgent(notice)) await this.sendOutsideApp(tx, recipientIds, notice);
  }

  async sendInApp(tx: Tx, recipientIds: string[], notice: NoticeWithSubject): Promise<void> {
    if (recipientIds.length === 0) return;
    const { kind, title, body, subject, aboutId } = notice;
    const urgent = isUrgent(notice);
    const id = newId();
    // A notice about someone already deleted says "Former member", and must outlast their erasure.
    const told = await tx.rows<{ userId: string }>(sql`
      INSERT INTO notifications (user_id, id, kind, title, body, subject, urgent, created_at, about_id)
      SELECT id, ${id}, ${kind}, ${title}, ${body}, ${subject}, ${urgent}, ${tx.now},
        (SELECT id FROM users WHERE id = ${aboutId} AND deleted_at IS NULL)
      FROM users WHERE id = ANY(${recipientIds}) AND deleted_at IS NULL
      RETURNING user_id`);
    const notification = { id, kind, title, body, subject, urgent, read: false, createdAt: tx.now };
    this.realtime.send(
      tx,
      told.map(({ userId }) => userId),
      notificationArrived,
      notification
    );
  }

  /** By SMS and mail, as each recipient's settings allow. */
  async sendOutsideApp(tx: Tx, recipientIds: string[], notice: NoticeWithSubject): Promise<void> {
    const { vital, usefulForMs = 12 * HOUR_MS, aboutId } = notice;
    const reaches = await this.reachesOf(tx, recipientIds, vital);
    const messages = reaches.flatMap((reach) =>
      urgentMessages(reach, notice, this.settings.values.SUPPORT_URL)
    );
    await this.outbox.send(tx, messages, { usefulForMs, aboutId });
  }

  /** Those of these members whom an SMS or a mail would reach, in the same order. */
  async reachableOutsideApp(tx: Tx, memberIds: string[]): Promise<string[]> {
    const [bySms, byMail] = [this.outbox.offers('sms'), this.outbox.offers('mail')];
    const reaches = await this.reachesOf(tx, memberIds);
    const reachable = new Set(
      reaches
        .filter(({ phone, email }) => (bySms && phone) || (byMail && email))
        .map(({ id }) => id)
    );
    return memberIds.filter((id) => reachable.has(id));
  }

  private reachesOf(
    tx: Tx,
    memberIds: string[],
    vital = false
  ): Promise<(Reach & { id: string })[]> {
    return tx.rows(sql`
      SELECT id, email_confirmed, active,
        CASE WHEN alerts_by_sms OR ${vital} THEN phone END AS phone,
        CASE WHEN alerts_by_mail OR ${vital} THEN email END AS email
      FROM users WHERE id = ANY(${memberIds}) AND deleted_at IS NULL`);
  }
}
