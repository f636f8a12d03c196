import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In, Repository } from 'typeorm';
import { Clock } from '../clock';
import type { Tx } from '../database/database.service';
import { newId } from '../database/ids';
import { Log } from '../log';
import { DeadlinesService } from '../timers/deadlines.service';
import { DeliveryFaultsService } from './delivery-faults.service';
import { SendersService, SENDS_AT_ONCE } from './senders.service';
import { OutgoingMessage, type Channel } from './outgoing-message.entity';

const FIRST_PAUSE_MS = 5 * SECOND_MS;
const LONGEST_PAUSE_MS = HOUR_MS;

export type Outgoing = { recipient: string; text: string; namelessText?: string } & (
  { channel: 'mail'; subject: string; unsubscribeUrl?: string } | { channel: 'sms' }
);

interface Handling {
  /** How long the message is still worth sending. */
  usefulForMs?: number;
  /** What it can be withdrawn by: a member whom the text names, or a request that it offers. */
  aboutId?: string;
  /** The notification that it carries, and that one's key. `withdrawNotices` takes either. */
  notificationId?: string;
  key?: string | null;
  /** Someone is waiting for it, so it leaves ahead of whatever else is queued. */
  goesFirst?: boolean;
  /** It waits this long, so that it can be recalled by its key. */
  afterMs?: number;
}

/** Mail and SMS leave from committed rows, at least once. A row goes as soon as it is sent. */
@Injectable()
export class OutboxService implements OnModuleInit {
  constructor(
    @InjectRepository(OutgoingMessage)
    private readonly outgoingMessageRepository: Repository<OutgoingMessage>,
    private readonly senders: SendersService,
    private readonly faults: DeliveryFaultsService,
    private readonly deadlines: DeadlinesService,
    private readonly clock: Clock,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    for (const channel of ['mail', 'sms'] as const) {
      this.deadlines.lease({
        name: `send ${channel}`,
        entity: OutgoingMessage,
        column: `${channel}At`,
        priority: 'goesFirst',
        concurrency: SENDS_AT_ONCE,
        leaseMs: 2 * MINUTE_MS,
        handle: (message) => this.deliver(message),
      });
    }
  }

  offers(channel: Channel): boolean {
    return this.senders[channel] !== undefined;
  }

  /** Messages for a channel that this deployment lacks are left out. */
  async send(
    tx: Tx,
    messages: Outgoing[],
    {
      usefulForMs = 2 * DAY_MS,
      aboutId,
      notificationId,
      key,
      goesFirst = false,
      afterMs = 0,
    }: Handling = {}
  ): Promise<void> {
    const rows = messages
      .filter(({ channel }) => this.offers(channel))
      .map((message) => ({
        id: newId(),
        ...message,
        [`${message.channel}At`]: shifted(tx.now, afterMs),
      }));
    if (rows.length === 0) return;
    await tx.rows(sql`
      INSERT INTO outgoing_messages
        (id, channel, recipient, subject, text, nameless_text, unsubscribe_url, mail_at, sms_at,
          about_id, notification_id, key, goes_first, expires_at)
      SELECT message.*, ${aboutId}, ${notificationId}, ${key}, ${goesFirst},
        ${shifted(tx.now, usefulForMs)}
      FROM json_to_recordset(${JSON.stringify(rows)})
        AS message (id uuid, channel text, recipient text, subject text, text text,
          "namelessText" text, "unsubscribeUrl" text, "mailAt" timestamptz, "smsAt" timestamptz)`);
    tx.afterCommit(() => this.deadlines.wake());
  }

  /** Drops what has not yet left. */
  async withdraw(tx: Tx, aboutId: string): Promise<void> {
    await tx.manager.delete(OutgoingMessage, { aboutId });
  }

  /** Drops the mail with this key if it has not yet left, and gives its subject. */
  async recall(tx: Tx, key: string): Promise<string | undefined> {
    const waiting = await tx.row<{ subject: string }>(
      sql`DELETE FROM outgoing_messages WHERE key = ${key} RETURNING subject`
    );
    return waiting?.subject;
  }

  /** Leaves nothing queued that names this member, or is for their addresses. */
  async forget(tx: Tx, memberId: string, addresses: string[]): Promise<void> {
    await tx.manager.delete(OutgoingMessage, { recipient: In(addresses) });
    await tx.rows(sql`
      UPDATE outgoing_messages SET text = nameless_text, about_id = NULL
      WHERE about_id = ${memberId} AND nameless_text IS NOT NULL`);
    await this.withdraw(tx, memberId);
  }

  async withdrawNotices(tx: Tx, by: 'notificationId' | 'key', values: string[]): Promise<void> {
    await tx.manager.delete(OutgoingMessage, { [by]: In(values) });
  }

  private async deliver(message: OutgoingMessage): Promise<unknown> {
    const { id, channel, attempts, expiresAt } = message;
    const sender = this.senders[channel];
    if (!sender) return this.faults.abandon(message, 'The channel is no longer set up');
    if (expiresAt <= this.clock.now()) {
      return this.faults.abandon(message, message.fault ?? 'Its turn came too late');
    }
    const failure = await sender(message);
    if (!failure) return this.outgoingMessageRepository.delete(id);
    this.log.warn('message not sent', { channel, attempts, ...failure });
    if (failure.isFinal) return this.faults.abandon(message, failure.fault);
    const pauseMs = Math.min(FIRST_PAUSE_MS * 2 ** attempts, LONGEST_PAUSE_MS);
    return this.outgoingMessageRepository.update(id, {
      attempts: attempts + 1,
      fault: failure.fault,
      [`${channel}At`]: shifted(this.clock.now(), pauseMs),
    });
  }
}
