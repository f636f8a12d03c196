import { Injectable, type OnModuleInit } from '@nestjs/common';
import { messagesReadEvent, newMessageEvent, type sendMessageRequest } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { accountErased, BlocksService } from '#modules/accounts';
import { MediaService, photoOf } from '#modules/media';
import {
  DatabaseService,
  EventsService,
  newId,
  RealtimeService,
  Refusal,
  type Caller,
  type Tx,
} from '#platform';
import { ChatNoticesService } from './chat-notices.service';
import { Message } from './message.entity';
import { ThreadOpenerService } from './thread-opener.service';
import { Thread } from './thread.entity';

type Draft = z.output<typeof sendMessageRequest.body>;

const EMPTIED = { text: '', image: null, removed: true };

function lockThread(
  tx: Tx,
  pair: Pick<Thread, 'clientId' | 'caregiverId'>
): Promise<Thread | null> {
  return tx.manager.findOne(Thread, { where: pair, lock: { mode: 'pessimistic_write' } });
}

@Injectable()
export class MessagesService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly blocks: BlocksService,
    private readonly media: MediaService,
    private readonly opener: ThreadOpenerService,
    private readonly notices: ChatNoticesService
  ) {}

  onModuleInit(): void {
    // The media module deletes the member's pictures itself.
    this.events.on(accountErased, (tx, { userId }) =>
      tx.manager.update(Message, { senderId: userId }, EMPTIED)
    );
  }

  send(
    { id: senderId, role }: Caller,
    { localId, recipientId, text, imageId, mayEnquire }: Draft
  ): Promise<Message> {
    const [clientId, caregiverId] =
      role === 'client' ? [senderId, recipientId] : [recipientId, senderId];
    const pair = { clientId, caregiverId };
    return this.database.transaction(async (tx) => {
      const isAllowed = await this.blocks.canDeal(tx, senderId, recipientId);
      let thread = await lockThread(tx, pair);
      if (!thread && mayEnquire && role === 'client' && isAllowed) {
        const isOpened = await this.opener.enquire(tx, pair);
        thread = await lockThread(tx, pair);
        if (isOpened) await this.notices.enquired(tx, { senderId, recipientId });
      }
      if (!thread) throw Refusal.notFound('chat');

      // Before the block is weighed: a message that got through is never reported as refused.
      const earlier = await tx.manager.findOneBy(Message, { senderId, recipientId, localId });
      if (earlier) return earlier;
      if (!isAllowed) throw Refusal.conflict('chat_closed', 'This chat is closed.');

      const upload = imageId
        ? await this.media.attach(tx, {
            id: imageId,
            ownerId: senderId,
            purpose: 'chat_image',
            viewerIds: [recipientId],
          })
        : null;
      const message: Message = {
        id: newId(),
        threadId: thread.id,
        position: thread.messageCount + 1,
        senderId,
        recipientId,
        localId,
        text,
        image: upload && photoOf(upload),
        removed: false,
        sentAt: tx.now,
        readAt: null,
      };
      await tx.manager.insert(Message, message);
      await tx.manager.update(Thread, thread.id, {
        messageCount: message.position,
        lastMessageAt: tx.now,
      });
      await this.notices.sent(tx, message);
      this.announce(tx, message);
      return message;
    });
  }

  markRead(recipientId: string, senderId: string, upTo: number): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { last } = await tx.one<{ last: number | null }>(sql`
        WITH marked AS (
          UPDATE messages SET read_at = ${tx.now}
          WHERE recipient_id = ${recipientId} AND sender_id = ${senderId} AND position <= ${upTo}
            AND read_at IS NULL AND NOT removed
          RETURNING position
        )
        SELECT max(position) AS last FROM marked`);
      if (last === null) return;
      await this.notices.read(tx, { senderId, recipientId });
      const mark = { senderId, recipientId, upTo: last, readAt: tx.now };
      this.realtime.send(tx, [senderId, recipientId], messagesReadEvent, mark);
    });
  }

  /** Takes a message down for both people, leaving a mark where it stood. */
  async remove(tx: Tx, id: string): Promise<void> {
    const message = await tx.manager.findOneByOrFail(Message, { id });
    await tx.manager.update(Message, id, EMPTIED);
    if (message.image) await this.media.release(tx, [message.image.id]);
    await this.notices.removed(tx, message);
    this.announce(tx, { ...message, ...EMPTIED });
  }

  private announce(tx: Tx, message: Message): void {
    this.realtime.send(tx, [message.senderId, message.recipientId], newMessageEvent, message);
  }
}
