import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  alertPageRoutes,
  HOUR_MS,
  supportRoutes,
  type AlertKind,
  type Route,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { holdOffDeletion, notBlocked } from '#modules/accounts';
import {
  DeadlinesService,
  newId,
  OutboxService,
  publicLink,
  Settings,
  type Outgoing,
  type Tx,
} from '#platform';
import type { Notice } from '../notice';
import { AlertChoicesService, type Reach } from './alert-choices.service';
import { letterOf, textOf, withoutQuotes, type News } from './alert-wording.rules';
import { PendingAlert } from './pending-alert.entity';
import { alertTime, isWorthTexting, textTime } from './timing.rules';
import { UnsubscribeService } from './unsubscribe.service';

interface Told {
  title: string;
  body: string;
  namelessBody: string | null;
  aboutId: string | null;
  urgent: boolean;
  read: boolean;
  /** Whoever it is about can still deal with the reader. */
  inTouch: boolean;
}

/** One member's copy of a notification. */
interface Copy {
  userId: string;
  notificationId: string;
}

function pendingAlert(copy: Copy, kind: AlertKind, notice: Notice, now: Date): PendingAlert {
  const { key = null, vital = false, deadline = null, usefulForMs = 12 * HOUR_MS } = notice;
  const dueAt = alertTime(kind, deadline, now);
  return { id: newId(), ...copy, kind, key, vital, mailed: false, deadline, usefulForMs, dueAt };
}

function withNamelessTexts(messages: Outgoing[], news: News, { namelessBody }: Told): Outgoing[] {
  if (!namelessBody) return messages;
  return messages.map((message) => ({
    ...message,
    namelessText: message.text.replace(news.body, () => withoutQuotes(namelessBody)),
  }));
}

/** Carries notifications by mail and SMS to members whose app is closed. */
@Injectable()
export class AlertsService implements OnModuleInit {
  constructor(
    private readonly deadlines: DeadlinesService,
    private readonly outbox: OutboxService,
    private readonly settings: Settings,
    private readonly choices: AlertChoicesService,
    private readonly unsubscribing: UnsubscribeService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'alert',
      entity: PendingAlert,
      column: 'dueAt',
      lockFirst: (tx, { userId }) => holdOffDeletion(tx, userId),
      handle: async (tx, alert) => {
        await tx.manager.delete(PendingAlert, alert.id);
        await this.deliver(tx, alert);
      },
    });
  }

  async plan(tx: Tx, copies: Copy[], kind: AlertKind, notice: Notice): Promise<void> {
    const alerts = copies.map((copy) => pendingAlert(copy, kind, notice, tx.now));
    await tx.manager.insert(PendingAlert, alerts);
    if (alerts[0]?.dueAt === tx.now) tx.afterCommit(() => this.deadlines.wake());
  }

  sendNow(tx: Tx, copy: Copy, kind: AlertKind, notice: Notice): Promise<void> {
    return this.deliver(tx, pendingAlert(copy, kind, notice, tx.now), notice.aboutId);
  }

  async withdraw(tx: Tx, keys: string[]): Promise<void> {
    // In this order, so that an alert being delivered just now has its messages withdrawn too.
    await tx.manager.delete(PendingAlert, { key: In(keys) });
    await this.outbox.withdrawNotices(tx, 'key', keys);
  }

  /** As `withdraw`, for these members' copies of these notifications. */
  async stop(tx: Tx, userIds: string[], ids: string[]): Promise<void> {
    await tx.manager.delete(PendingAlert, { userId: In(userIds), notificationId: In(ids) });
    await this.outbox.withdrawNotices(tx, 'notificationId', ids);
  }

  private async deliver(tx: Tx, alert: PendingAlert, aboutId?: string): Promise<void> {
    const { userId, notificationId, kind, vital, mailed, deadline } = alert;
    const [reach] = await this.choices.reachesOf(tx, [userId], kind, vital);
    const told = await this.told(tx, alert);
    if (!reach || !told) return;
    // Only urgent news goes to someone who has seen it, and that is not repeated in the morning.
    if (told.urgent ? told.read && mailed : told.read || !told.inTouch || !reach.active) return;
    const leftMs = deadline && !told.urgent ? deadline.getTime() - tx.now.getTime() : Infinity;
    if (leftMs <= 0) return;

    const news: News = {
      kind,
      title: withoutQuotes(told.title) || 'You have an update',
      body: vital ? told.body : withoutQuotes(told.body),
      link: reach.active ? this.linkTo(alertPageRoutes.open, { id: notificationId }) : undefined,
    };
    const messages = mailed ? [] : await this.mail(tx, reach, news, vital);
    // Someone who signed up by phone has nowhere else to hear it.
    if (reach.phone && (isWorthTexting(kind, deadline, tx.now) || !reach.hasEmail)) {
      const dueAt = textTime(deadline, tx.now, reach.timeZone);
      if (dueAt > tx.now) await tx.manager.insert(PendingAlert, { ...alert, mailed: true, dueAt });
      else messages.push({ channel: 'sms', recipient: reach.phone, text: textOf(news) });
    }
    await this.outbox.send(tx, withNamelessTexts(messages, news, told), {
      usefulForMs: Math.min(alert.usefulForMs, leftMs),
      aboutId: aboutId ?? told.aboutId ?? undefined,
      notificationId,
      key: alert.key,
    });
  }

  /** Nothing for a notification that is outdated, or being erased. */
  private told(tx: Tx, { userId, notificationId }: Copy): Promise<Told | undefined> {
    return tx.row(sql`
      SELECT title, body, nameless_body, about_id, urgent, read,
        NOT EXISTS (SELECT FROM users WHERE id = n.about_id AND NOT active)
          AND ${notBlocked(sql`n.user_id`, sql`n.about_id`)} AS in_touch
      FROM notifications n WHERE user_id = ${userId} AND id = ${notificationId} AND postscript IS NULL
      FOR KEY SHARE OF n SKIP LOCKED`);
  }

  private async mail(tx: Tx, reach: Reach, news: News, vital: boolean): Promise<Outgoing[]> {
    if (!reach.email) return [];
    const { token, disowned } = await this.unsubscribing.linkFor(tx, reach.id, reach.email);
    if (disowned && !reach.emailConfirmed) return [];
    const unsubscribeUrl = vital
      ? undefined
      : this.linkTo(alertPageRoutes.unsubscribe, { token, kind: news.kind });
    const supportUrl = this.settings.values.SUPPORT_URL ?? this.linkTo(supportRoutes.page, {});
    const letter = letterOf(news, reach, { unsubscribeUrl, supportUrl });
    return [{ channel: 'mail', recipient: reach.email, unsubscribeUrl, ...letter }];
  }

  private linkTo(route: Route, params: object): string | undefined {
    return this.settings.values.PUBLIC_URL && publicLink(this.settings, route, params);
  }
}
