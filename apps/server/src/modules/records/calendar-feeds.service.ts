import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  calendarFeedRoutes,
  careTypeNames,
  DAY_MS,
  firstNameOf,
  shifted,
  type CareType,
  type Interval,
} from '@tendnest/shared';
import ical from 'ical-generator';
import sql from 'sql-template-tag';
import type { Repository } from 'typeorm';
import { accountErased, passwordReplaced } from '#modules/accounts';
import { NotificationsService } from '#modules/notifications';
import {
  Clock,
  DatabaseService,
  EventsService,
  newSecretToken,
  publicLink,
  Refusal,
  Settings,
  type Tx,
} from '#platform';
import { CalendarFeed } from './calendar-feed.entity';
import type { Holder } from './statement.views';

const LOOKS_BACK_MS = 90 * DAY_MS;
const REFRESH_SECONDS = 3600;

const feedOffKey = (userId: string): string => `calendar:${userId}`;

type Visit = Interval & { id: string; careType: CareType; displayName: string };

/** Calendar providers copy a feed, so it has no address, and no job title, which can name a child. */
@Injectable()
export class CalendarFeedsService implements OnModuleInit {
  constructor(
    @InjectRepository(CalendarFeed)
    private readonly calendarFeedRepository: Repository<CalendarFeed>,
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly notifications: NotificationsService,
    private readonly settings: Settings,
    private readonly clock: Clock
  ) {}

  onModuleInit(): void {
    this.events.on(accountErased, (tx, { userId }) => this.revoke(tx, userId));
    this.events.on(passwordReplaced, async (tx, { userId }) => {
      if (!(await tx.manager.existsBy(CalendarFeed, { id: userId }))) return;
      await this.revoke(tx, userId);
      await this.notifications.send(tx, [userId], {
        kind: 'calendar_feed_revoked',
        title: 'Your calendar feed is off',
        body: 'Its address stopped working when your password changed. Turn the feed on again, and add the new address to each calendar that followed it.',
        subject: { type: 'account' },
        alertIfUnseen: true,
        key: feedOffKey(userId),
      });
    });
  }

  async addressOf(id: string): Promise<{ url: string | null }> {
    const params = await this.calendarFeedRepository.findOneBy({ id });
    return { url: params && publicLink(this.settings, calendarFeedRoutes.feed, params) };
  }

  async turnOn(id: string): Promise<void> {
    const feed = { id, token: newSecretToken('calendar') };
    await this.database.transaction(async (tx) => {
      await tx.manager
        .createQueryBuilder()
        .insert()
        .into(CalendarFeed)
        .values(feed)
        .orIgnore()
        .execute();
      await this.notifications.withdraw(tx, [feedOffKey(id)]);
    });
  }

  async revoke(tx: Tx, id: string): Promise<void> {
    await tx.manager.delete(CalendarFeed, id);
  }

  async write(token: string): Promise<string> {
    const owner = await this.database.row<Holder>(
      sql`SELECT id, role FROM calendar_feeds JOIN users USING (id) WHERE token = ${token} AND active`,
      { prepared: true }
    );
    if (!owner) throw Refusal.notFound('calendar');
    const [mine, theirs] =
      owner.role === 'client'
        ? [sql`client_id`, sql`caregiver_id`]
        : [sql`caregiver_id`, sql`client_id`];
    const stamp = this.clock.now();
    const visits = await this.database.rows<Visit>(
      sql`
        SELECT s.id, s.care_type, s.starts_at AS start, s.ends_at AS "end", u.display_name
        FROM sessions s JOIN users u ON u.id = ${theirs}
        WHERE ${mine} = ${owner.id} AND s.starts_at > ${shifted(stamp, -LOOKS_BACK_MS)}
          AND s.status NOT IN ('proposed', 'cancelled')
        ORDER BY s.starts_at`,
      { prepared: true }
    );
    const events = visits.map((visit) => {
      const { id, start, end, careType } = visit;
      return {
        id,
        start,
        end,
        stamp,
        summary: `${careTypeNames[careType]}: ${firstNameOf(visit)}`,
      };
    });
    const prodId = { company: 'Tendnest', product: 'Sessions' };
    return ical({ name: 'Tendnest', prodId, ttl: REFRESH_SECONDS, events }).toString();
  }
}
