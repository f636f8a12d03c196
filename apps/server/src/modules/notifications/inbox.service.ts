import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  DAY_MS,
  HOUR_MS,
  idField,
  MOST_UNREAD_NOTIFICATIONS,
  shifted,
  type InboxNotification,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { LessThan, Repository } from 'typeorm';
import { BackgroundService, Clock, Cursor, DatabaseService, Refusal, type Tx } from '#platform';
import { Notification } from './notification.entity';

const KEPT_MS = 180 * DAY_MS;

const byId = new Cursor(idField);

@Injectable()
export class InboxService implements OnModuleInit {
  constructor(
    @InjectRepository(Notification)
    private readonly notificationRepository: Repository<Notification>,
    private readonly database: DatabaseService,
    private readonly background: BackgroundService,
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
        SELECT id, kind, title, body, subject, urgent, read, created_at FROM notifications
        WHERE user_id = ${userId} ${before ? sql`AND id < ${before}` : empty}
        ORDER BY id DESC LIMIT ${limit + 1}`,
      { prepared: true }
    );
    return byId.page(notifications, limit, ({ id }) => id);
  }

  unread(userId: string): Promise<{ count: number }> {
    return this.database.one(
      sql`
        SELECT count(*) FROM (
          SELECT FROM notifications WHERE user_id = ${userId} AND NOT read
          LIMIT ${MOST_UNREAD_NOTIFICATIONS}
        ) unread`,
      { prepared: true }
    );
  }

  async markRead(userId: string, id: string): Promise<void> {
    const { affected } = await this.notificationRepository.update({ userId, id }, { read: true });
    if (!affected) throw Refusal.notFound('notification');
  }

  async markAllRead(userId: string): Promise<void> {
    await this.notificationRepository.update({ userId, read: false }, { read: true });
  }

  /** Replaces words that are no longer true in what these members were told of a subject. */
  async reword(
    tx: Tx,
    userIds: string[],
    subjectId: string,
    words: { from: string; to: string }
  ): Promise<void> {
    // Ids rise with time, so only what came after the subject is searched.
    await tx.rows(sql`
      UPDATE notifications SET body = replace(body, ${words.from}, ${words.to})
      WHERE user_id = ANY(${userIds}) AND id > ${subjectId} AND subject ->> 'id' = ${subjectId}`);
  }

  private forgetOld(): Promise<unknown> {
    const oldest = shifted(this.clock.now(), -KEPT_MS);
    return this.notificationRepository.delete({ createdAt: LessThan(oldest) });
  }
}
