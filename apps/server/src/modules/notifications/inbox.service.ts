import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  DAY_MS,
  HOUR_MS,
  idField,
  inboxUpdateEvent,
  MOST_UNREAD_NOTIFICATIONS,
  shifted,
  type InboxNotification,
  type notificationRoutes,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { In, LessThan, Repository } from 'typeorm';
import {
  BackgroundService,
  Clock,
  Cursor,
  DatabaseService,
  RealtimeService,
  Refusal,
  type Reply,
  type Tx,
} from '#platform';
import { Notification } from './notification.entity';

const KEPT_MS = 180 * DAY_MS;

const byId = new Cursor(idField);

const SHOWN = sql`id, kind, title, concat_ws(' ', body, postscript) AS body, subject, urgent, read,
  created_at`;

@Injectable()
export class InboxService implements OnModuleInit {
  constructor(
    @InjectRepository(Notification)
    private readonly notificationRepository: Repository<Notification>,
    private readonly database: DatabaseService,
    private readonly background: BackgroundService,
    private readonly realtime: RealtimeService,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.background.run('forget old notifications', () => this.forgetOld());
    this.background.repeat('forget old notifications', HOUR_MS, () => this.forgetOld());
  }

  async page(userId: string, { cursor, limit }: PageQuery): Promise<Page<InboxNotification>> {
    const before = byId.read(cursor);
    const notifications = await this.database.rows<InboxNotification>(
      sql`
        SELECT ${SHOWN} FROM notifications
        WHERE user_id = ${userId} AND NOT hidden ${before ? sql`AND id < ${before}` : empty}
        ORDER BY id DESC LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(notifications, limit, ({ id }) => id);
  }

  async one(userId: string, id: string): Promise<InboxNotification> {
    const notification = await this.database.row<InboxNotification>(
      sql`SELECT ${SHOWN} FROM notifications WHERE user_id = ${userId} AND id = ${id}`,
      { prepared: true }
    );
    if (!notification) throw Refusal.notFound('notification');
    return notification;
  }

  unread(userId: string): Reply<typeof notificationRoutes.unread> {
    return this.database.one(
      sql`
        SELECT count(*), coalesce(
          json_agg(json_build_object('id', id, 'subject', subject)) FILTER (WHERE read_on_sight),
          '[]') AS unseen
        FROM (
          SELECT id, subject, read_on_sight FROM notifications WHERE user_id = ${userId} AND NOT read
          ORDER BY id DESC LIMIT ${MOST_UNREAD_NOTIFICATIONS}
        ) unread`,
      { prepared: true }
    );
  }

  async markRead(userId: string, id: string): Promise<void> {
    const { affected } = await this.notificationRepository.update({ userId, id }, { read: true });
    if (!affected) throw Refusal.notFound('notification');
  }

  async markSeen(userId: string, ids: string[]): Promise<void> {
    await this.notificationRepository.update({ userId, id: In(ids) }, { read: true });
  }

  async markReadAbout(tx: Tx, userId: string, aboutId: string, kinds: string[]): Promise<void> {
    const unread = { userId, aboutId, kind: In(kinds), read: false };
    await tx.manager.update(Notification, unread, { read: true });
  }

  async markAllRead(userId: string): Promise<void> {
    await this.notificationRepository.update({ userId, read: false }, { read: true });
  }

  /** Replaces a call that no longer holds in what these members were told, and marks that read. */
  async reword(
    tx: Tx,
    userIds: string[],
    subjectId: string,
    words: { from: string; to: string }
  ): Promise<void> {
    // Ids rise with time, so only what came after the subject is searched.
    await tx.rows(sql`
      UPDATE notifications SET body = replace(body, ${words.from}, ${words.to}), read = true
      WHERE user_id = ANY(${userIds}) AND id > ${subjectId} AND subject ->> 'id' = ${subjectId}`);
    this.realtime.send(tx, userIds, inboxUpdateEvent, {});
  }

  private forgetOld(): Promise<unknown> {
    const oldest = shifted(this.clock.now(), -KEPT_MS);
    return this.notificationRepository.delete({ createdAt: LessThan(oldest) });
  }
}
