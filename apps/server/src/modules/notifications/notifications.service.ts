import { Injectable, type OnModuleInit } from '@nestjs/common';
import { inboxUpdateEvent, notificationArrived, type AlertKind } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { accountErased } from '#modules/accounts';
import { arrayOf, EventsService, newId, OutboxService, RealtimeService, type Tx } from '#platform';
import { AlertChoice } from './alerts/alert-choice.entity';
import { AlertChoicesService } from './alerts/alert-choices.service';
import { AlertsService } from './alerts/alerts.service';
import { UnsubscribeLink } from './alerts/unsubscribe-link.entity';
import { alertKindOf, isUrgent, type NoticeWithSubject } from './notice';
import { Notification } from './notification.entity';

interface Outdating {
  userIds: string[];
  subjectIds: string[];
  /** What has happened, as a sentence. */
  postscript: string;
  /** Notices of this kind leave the inbox. */
  hiddenKind: string;
  /** Those of this kind are as true as before. */
  sparedKind: string;
}

@Injectable()
export class NotificationsService implements OnModuleInit {
  /** Both sides can be told under one key in one transaction, and neither notice ends the other. */
  private readonly keysUsed = new WeakMap<Tx, Set<string>>();

  constructor(
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly outbox: OutboxService,
    private readonly alerts: AlertsService,
    private readonly choices: AlertChoicesService
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, async (tx, { userId }) => {
      await tx.rows(sql`
        UPDATE notifications SET body = nameless_body, about_id = NULL
        WHERE about_id = ${userId} AND nameless_body IS NOT NULL`);
      await tx.manager.delete(Notification, [{ userId }, { aboutId: userId }]);
      await tx.manager.delete(UnsubscribeLink, { userId });
      await tx.manager.delete(AlertChoice, { userId });
    });
  }

  /** Tells any number of members in at most three queries. Deleted ones are passed over. */
  async send(tx: Tx, recipientIds: string[], notice: NoticeWithSubject): Promise<void> {
    const ended = notice.key ?? notice.ends;
    if (ended) await this.supersede(tx, ended, notice.kind);
    const copies = await this.sendInApp(tx, recipientIds, notice);
    const kind = alertKindOf(notice);
    if (kind && copies.length > 0) await this.alerts.plan(tx, copies, kind, notice);
  }

  /**
   * The notices with these keys are answered or no longer true. No more mail or SMS goes for them,
   * and all but those of `sparedKind` count as read.
   */
  async withdraw(tx: Tx, keys: string[], sparedKind = ''): Promise<void> {
    if (keys.length === 0) return;
    await this.alerts.withdraw(tx, keys);
    // One that is locked is being read, outdated or erased.
    const marked = await tx.rows<{ userId: string }>(
      sql`
        UPDATE notifications SET read = true WHERE (user_id, id) IN (
          SELECT user_id, id FROM notifications
          WHERE key = ANY(${arrayOf('text', keys)}) AND NOT read AND kind <> ${sparedKind}
          FOR NO KEY UPDATE SKIP LOCKED)
        RETURNING user_id`,
      { prepared: true }
    );
    const readers = marked.map(({ userId }) => userId);
    this.realtime.send(tx, readers, inboxUpdateEvent, {});
  }

  /**
   * Corrects all that these members were told about these subjects, and stops its mail and SMS.
   * Resolves to the subjects of the notices that it hid.
   */
  async outdate(tx: Tx, outdating: Outdating): Promise<string[]> {
    const { userIds, subjectIds, postscript, hiddenKind, sparedKind } = outdating;
    // Ids rise with time, so only what came after the first subject is searched.
    const outdated = await tx.rows<{ id: string; subjectId: string; hidden: boolean }>(sql`
      UPDATE notifications
      SET postscript = ${postscript}, hidden = kind = ${hiddenKind}, read = read OR kind = ${hiddenKind}
      WHERE user_id = ANY(${userIds}) AND id > ${subjectIds.toSorted()[0]}
        AND subject ->> 'id' = ANY(${subjectIds}) AND kind <> ${sparedKind} AND NOT hidden
      RETURNING id, subject ->> 'id' AS subject_id, hidden`);
    if (outdated.length === 0) return [];
    await this.alerts.stop(
      tx,
      userIds,
      outdated.map(({ id }) => id)
    );
    this.realtime.send(tx, userIds, inboxUpdateEvent, {});
    return outdated.filter(({ hidden }) => hidden).map(({ subjectId }) => subjectId);
  }

  async sendInApp(
    tx: Tx,
    recipientIds: string[],
    notice: NoticeWithSubject
  ): Promise<{ userId: string; notificationId: string }[]> {
    if (recipientIds.length === 0) return [];
    const { kind, title, body, namelessBody, subject, aboutId, key } = notice;
    const urgent = isUrgent(notice);
    const readOnSight = alertKindOf(notice) !== undefined && !notice.vital;
    const id = newId();
    // A notice about someone already deleted says "Former member", and must outlast their erasure.
    const copies = await tx.rows<{ userId: string; notificationId: string }>(sql`
      INSERT INTO notifications
        (user_id, id, kind, title, body, nameless_body, subject, urgent, read_on_sight,
          created_at, key, about_id)
      SELECT id, ${id}, ${kind}, ${title}, ${body}, ${namelessBody}, ${subject}, ${urgent},
        ${readOnSight}, ${tx.now}, ${key},
        (SELECT id FROM users WHERE id = ${aboutId} AND deleted_at IS NULL)
      FROM users WHERE id = ANY(${recipientIds}) AND deleted_at IS NULL
      RETURNING user_id, id AS notification_id`);
    const notification = { id, kind, title, body, subject, urgent, read: false, createdAt: tx.now };
    this.realtime.send(
      tx,
      copies.map(({ userId }) => userId),
      notificationArrived,
      notification
    );
    return copies;
  }

  /** Sends by SMS and mail, as their settings allow, what `sendInApp` has told this member. */
  async sendOutsideApp(tx: Tx, userId: string, notice: NoticeWithSubject): Promise<void> {
    const copy = await tx.row<{ userId: string; notificationId: string }>(sql`
      SELECT user_id, id AS notification_id FROM notifications
      WHERE user_id = ${userId} AND kind = ${notice.kind} AND subject = ${notice.subject}
      ORDER BY id DESC LIMIT 1`);
    const kind = alertKindOf(notice);
    if (copy && kind) await this.alerts.sendNow(tx, copy, kind, notice);
  }

  /** Those of these members whom an SMS or a mail of this kind would reach, in the same order. */
  async reachableOutsideApp(tx: Tx, memberIds: string[], kind: AlertKind): Promise<string[]> {
    const [bySms, byMail] = [this.outbox.offers('sms'), this.outbox.offers('mail')];
    const reaches = await this.choices.reachesOf(tx, memberIds, kind);
    const reachable = new Set(
      reaches
        .filter(({ phone, email }) => (bySms && phone) || (byMail && email))
        .map(({ id }) => id)
    );
    return memberIds.filter((id) => reachable.has(id));
  }

  /** More news of the same kind takes over the mail, but leaves the earlier news to be read. */
  private async supersede(tx: Tx, key: string, kind: string): Promise<void> {
    const used = this.keysUsed.get(tx) ?? new Set();
    if (used.has(key)) return;
    this.keysUsed.set(tx, used.add(key));
    await this.withdraw(tx, [key], kind);
  }
}
