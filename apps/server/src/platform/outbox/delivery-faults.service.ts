import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  ABANDONED_MESSAGE_DAYS,
  DAY_MS,
  HOUR_MS,
  shifted,
  type serviceRoutes,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { LessThanOrEqual } from 'typeorm';
import { Clock } from '../clock';
import { DatabaseService } from '../database/database.service';
import type { Reply } from '../http/handles';
import { BackgroundService } from '../timers/background.service';
import { AbandonedMessage } from './abandoned-message.entity';
import { OutgoingMessage, type Channel } from './outgoing-message.entity';

const FAULTS_LISTED = 20;

interface Tally {
  channel: Channel;
  fault: string;
  messages: number;
  at: Date;
}

/** Why mail and SMS do not leave, for the operator. */
@Injectable()
export class DeliveryFaultsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly background: BackgroundService
  ) {}

  onModuleInit(): void {
    this.background.repeat('forget abandoned messages', HOUR_MS, () =>
      this.database.manager.delete(AbandonedMessage, { abandonedAt: LessThanOrEqual(this.cutOff) })
    );
  }

  abandon({ id, channel }: OutgoingMessage, fault: string): Promise<void> {
    return this.database.transaction(async ({ manager, now }) => {
      const { affected } = await manager.delete(OutgoingMessage, id);
      if (affected)
        await manager.insert(AbandonedMessage, { id, channel, fault, abandonedAt: now });
    });
  }

  async list(): Reply<typeof serviceRoutes.deliveryFaults> {
    const [items, abandoned] = await Promise.all([
      this.tally(
        sql`min(coalesce(mail_at, sms_at))`,
        sql`outgoing_messages WHERE fault IS NOT NULL`
      ),
      this.tally(
        sql`max(abandoned_at)`,
        sql`abandoned_messages WHERE abandoned_at > ${this.cutOff}`
      ),
    ]);
    return { items, nextCursor: null, abandoned };
  }

  private get cutOff(): Date {
    return shifted(this.clock.now(), -ABANDONED_MESSAGE_DAYS * DAY_MS);
  }

  private tally(at: Sql, source: Sql): Promise<Tally[]> {
    return this.database.rows(sql`
      SELECT channel, fault, count(*) AS messages, ${at} AS at FROM ${source}
      GROUP BY channel, fault ORDER BY messages DESC, channel, fault LIMIT ${FAULTS_LISTED}`);
  }
}
