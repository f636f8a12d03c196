import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { IsNull } from 'typeorm';
import { accountErased, BlocksService, holdOffDeletion, MembersService } from '#modules/accounts';
import { InboxService, NotificationsService, type Notice } from '#modules/notifications';
import { DeadlinesService, EventsService, newId, type Tx } from '#platform';
import { Message } from './message.entity';
import { UnreadChat } from './unread-chat.entity';

const UNREAD_FOR_MS = 10 * MINUTE_MS;
const [ENQUIRY, UNREAD] = ['enquiry', 'chat_unread'];

type Direction = Pick<UnreadChat, 'senderId' | 'recipientId'>;

/** One notice for a thread, and no other until it has been read. None repeats a message's words. */
@Injectable()
export class ChatNoticesService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly events: EventsService,
    private readonly blocks: BlocksService,
    private readonly members: MembersService,
    private readonly notifications: NotificationsService,
    private readonly inbox: InboxService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'unread chat',
      entity: UnreadChat,
      column: 'dueAt',
      lockFirst: (tx, { recipientId, senderId }) => holdOffDeletion(tx, recipientId, senderId),
      handle: (tx, unread) => this.tellUnread(tx, unread),
    });
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.delete(UnreadChat, [{ senderId: userId }, { recipientId: userId }])
    );
  }

  sent(tx: Tx, direction: Direction): Promise<void> {
    return this.watch(tx, direction, shifted(tx.now, UNREAD_FOR_MS));
  }

  async enquired(tx: Tx, direction: Direction): Promise<void> {
    await this.watch(tx, direction, null);
    await this.tell(tx, direction, (name) => ({
      kind: ENQUIRY,
      title: `${name} sent you an enquiry`,
      body: 'They saw your profile and have a question. Answering commits you to nothing.',
      alertIfUnseen: true,
    }));
  }

  async read(tx: Tx, direction: Direction): Promise<void> {
    const { senderId, recipientId } = direction;
    await tx.manager.delete(UnreadChat, { senderId, recipientId });
    await this.inbox.markReadAbout(tx, recipientId, senderId, [ENQUIRY, UNREAD]);
    if (await this.hasUnread(tx, direction)) await this.sent(tx, direction);
  }

  /** A removed message can never be read, so nothing may go on waiting for that. */
  async removed(tx: Tx, direction: Direction): Promise<void> {
    if (!(await this.hasUnread(tx, direction))) await this.read(tx, direction);
  }

  private async watch(
    tx: Tx,
    { senderId, recipientId }: Direction,
    dueAt: Date | null
  ): Promise<void> {
    // The idle update locks the row, so a read made just now waits and then sees this message.
    await tx.rows(
      sql`
        INSERT INTO unread_chats (id, recipient_id, sender_id, due_at)
        VALUES (${newId()}, ${recipientId}, ${senderId}, ${dueAt})
        ON CONFLICT (recipient_id, sender_id) DO UPDATE SET due_at = NULL WHERE false`,
      { prepared: true }
    );
  }

  private hasUnread(tx: Tx, { senderId, recipientId }: Direction): Promise<boolean> {
    return tx.manager.existsBy(Message, {
      senderId,
      recipientId,
      readAt: IsNull(),
      removed: false,
    });
  }

  private tellUnread(tx: Tx, unread: UnreadChat): Promise<void> {
    return this.tell(tx, unread, (name) => ({
      kind: UNREAD,
      title: `${name} sent you a message`,
      body: 'Open your chat to read it and reply.',
      alert: 'messages',
    }));
  }

  private async tell(
    tx: Tx,
    { senderId, recipientId }: Direction,
    write: (senderName: string) => Notice
  ): Promise<void> {
    const { displayName, active } = await this.members.get(tx, senderId);
    if (!active || (await this.blocks.between(tx, senderId, recipientId))) return;
    await this.notifications.send(tx, [recipientId], {
      ...write(displayName),
      subject: { type: 'chat', id: senderId },
      aboutId: senderId,
    });
  }
}
