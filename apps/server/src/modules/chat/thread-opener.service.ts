import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DAY_MS, shifted } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { MoreThan } from 'typeorm';
import { assertTakingWork } from '#modules/caregivers';
import { contactOpened } from '#modules/jobs';
import { EventsService, newId, Refusal, type Tx } from '#platform';
import { Thread } from './thread.entity';

const ENQUIRIES_A_DAY = 20;

type Pair = Pick<Thread, 'clientId' | 'caregiverId'>;

/** A pair's thread opens with their first application or invitation, and an enquiry counts as one. */
@Injectable()
export class ThreadOpenerService implements OnModuleInit {
  constructor(private readonly events: EventsService) {}

  onModuleInit(): void {
    this.events.on(contactOpened, (tx, pair) => this.open(tx, pair, null));
  }

  /** Gives false if the two already have a thread, in which case nothing is counted. */
  async enquire(tx: Tx, pair: Pair): Promise<boolean> {
    const { clientId, caregiverId } = pair;
    // One at a time for a client, so that the count below misses none.
    await tx.lock(`enquiries:${clientId}`);
    if (!(await this.open(tx, pair, tx.now))) return false;
    await assertTakingWork(tx, caregiverId);
    const enquiredAt = MoreThan(shifted(tx.now, -DAY_MS));
    if ((await tx.manager.countBy(Thread, { clientId, enquiredAt })) <= ENQUIRIES_A_DAY)
      return true;
    // Not a 429, which the phone's queue would keep trying while later messages waited.
    throw Refusal.conflict(
      'enquiry_limit',
      `You can write to ${ENQUIRIES_A_DAY} new caregivers a day. Try again tomorrow, or post a job.`
    );
  }

  private async open(
    tx: Tx,
    { clientId, caregiverId }: Pair,
    enquiredAt: Date | null
  ): Promise<boolean> {
    const opened = await tx.rows(sql`
      INSERT INTO threads (id, client_id, caregiver_id, last_message_at, enquired_at)
      VALUES (${newId()}, ${clientId}, ${caregiverId}, ${tx.now}, ${enquiredAt})
      ON CONFLICT DO NOTHING RETURNING id`);
    return opened.length > 0;
  }
}
