import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { CLOSED_SUPPORT_REQUEST_DAYS, DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import { IsNull, LessThan, Not, Repository } from 'typeorm';
import { accountAnonymising, accountErased, User } from '#modules/accounts';
import { Ad } from '#modules/ads';
import { NotificationsService } from '#modules/notifications';
import { AuditLogService } from '#modules/operators';
import {
  BackgroundService,
  Clock,
  DatabaseService,
  EventsService,
  newId,
  OutboxService,
  RateLimitsService,
  Refusal,
  type RateLimit,
  type Tx,
} from '#platform';
import { supportNotice } from './support-notice';
import { SupportRequest } from './support-request.entity';

const WRITING: RateLimit = {
  name: 'support requests',
  allowance: 10,
  windowMs: DAY_MS,
  reason: 'You can write to support 10 times a day.',
};

const ANSWERED = {
  kind: 'support_answered',
  title: 'Support has answered you',
  subject: { type: 'support' },
} as const;

type Writer = { memberId: string } | { email: string };

@Injectable()
export class SupportService implements OnModuleInit {
  constructor(
    @InjectRepository(SupportRequest)
    private readonly requestRepository: Repository<SupportRequest>,
    private readonly database: DatabaseService,
    private readonly background: BackgroundService,
    private readonly clock: Clock,
    private readonly events: EventsService,
    private readonly limits: RateLimitsService,
    private readonly outbox: OutboxService,
    private readonly auditLog: AuditLogService,
    private readonly notifications: NotificationsService
  ) {}

  onModuleInit(): void {
    this.events.on(accountAnonymising, async (tx, { former: { email } }) => {
      if (email) await tx.manager.delete(SupportRequest, { email });
    });
    this.events.on(accountErased, async (tx, { userId }) => {
      await tx.manager.delete(SupportRequest, { memberId: userId });
    });
    this.background.repeat('forget closed support requests', HOUR_MS, () =>
      this.requestRepository.delete({
        closedAt: LessThan(shifted(this.clock.now(), -CLOSED_SUPPORT_REQUEST_DAYS * DAY_MS)),
      })
    );
  }

  /** `sender` is whose allowance it spends: the member, or else the network address. */
  async write(
    writer: Writer,
    text: string,
    sender: string,
    replyTo?: string
  ): Promise<{ id: string }> {
    await this.limits.spend(WRITING, sender);
    return this.database.transaction(async (tx) => {
      if (
        replyTo &&
        !(await tx.manager.existsBy(SupportRequest, { ...writer, id: replyTo, answer: Not('') }))
      ) {
        throw Refusal.notFound('message');
      }
      return this.open(tx, writer, text, { replyTo });
    });
  }

  /** An ad has no member as its author, so its report waits here and not among the others. */
  async reportAd(tx: Tx, memberId: string, id: string, text: string): Promise<{ id: string }> {
    const ad = await tx.manager.findOneBy(Ad, { id });
    if (!ad) throw Refusal.notFound('ad');
    return this.open(tx, { memberId }, text, { ad: { id, title: ad.title, link: ad.link } });
  }

  close(operatorId: string, id: string, answer = ''): Promise<void> {
    return this.database.transaction(async (tx) => {
      const request = await tx.manager.findOne(SupportRequest, {
        where: { id },
        lock: { mode: 'for_no_key_update' },
      });
      if (!request) throw Refusal.notFound('request');
      if (request.closedAt)
        throw Refusal.conflict('request_closed', 'This request has already been closed.');
      await tx.manager.update(SupportRequest, id, { answer, closedAt: tx.now });
      await this.auditLog.record(tx, operatorId, {
        action: 'support.close',
        summary: `${answer ? 'Answered' : 'Closed'} a ${request.ad ? 'report of an ad' : 'support request'}`,
        subjectId: request.memberId ?? id,
        relatedId: id,
      });
      if (answer) await this.tell(tx, request, answer);
      else if (request.ad && request.memberId) {
        const body = 'We looked at the ad and closed your report.';
        await this.notifications.send(tx, [request.memberId], { ...ANSWERED, body });
      }
    });
  }

  /** The same words, sent again while they wait, are one request. */
  private async open(
    tx: Tx,
    writer: Writer,
    text: string,
    { ad = null, replyTo = null }: Partial<Pick<SupportRequest, 'ad' | 'replyTo'>>
  ): Promise<{ id: string }> {
    const alike = await tx.manager.findBy(SupportRequest, { ...writer, text, closedAt: IsNull() });
    const waiting = alike.find(
      (request) => request.ad?.id === ad?.id && request.replyTo === replyTo
    );
    if (waiting) return { id: waiting.id };
    const id = newId();
    await tx.manager.insert(SupportRequest, {
      id,
      ...writer,
      text,
      ad,
      replyTo,
      answer: '',
      createdAt: tx.now,
    });
    return { id };
  }

  private async tell(tx: Tx, { memberId, email }: SupportRequest, answer: string): Promise<void> {
    if (email) {
      // The question is not quoted, or anyone could have their words mailed to a stranger.
      const text = `${answer}\n\nThis answers a message to Tendnest's support that gave your address.`;
      await this.outbox.send(tx, [
        { channel: 'mail', recipient: email, subject: 'Your message to Tendnest', text },
      ]);
    } else if (memberId) {
      const member = await tx.manager.findOneByOrFail(User, { id: memberId });
      const notice = supportNotice(member, { ...ANSWERED, body: answer });
      await this.notifications.send(tx, [memberId], notice);
    }
  }
}
