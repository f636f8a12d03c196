import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { ExtraStatus, MemberSide } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { In } from 'typeorm';
import { accountErased } from '#modules/accounts';
import {
  AttendanceChangesService,
  BookingLifecycleService,
  CareSession,
  sessionClosed,
} from '#modules/bookings';
import { MediaService } from '#modules/media';
import { NotificationsService } from '#modules/notifications';
import { lockPayer, SessionChargesService } from '#modules/payments';
import { DeadlinesService, EventsService, type Tx } from '#platform';
import { ExtraNoticesService, reminderKey } from './extra-notices.service';
import { Extra } from './extra.entity';
import { isPending, itemOf, timersOf } from './extras.rules';

/** What follows once an extra is agreed, called off or left unanswered. */
@Injectable()
export class ExtraOutcomesService implements OnModuleInit {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly attendance: AttendanceChangesService,
    private readonly charges: SessionChargesService,
    private readonly notices: ExtraNoticesService,
    private readonly notifications: NotificationsService,
    private readonly media: MediaService,
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService
  ) {}

  onModuleInit(): void {
    this.events.on(sessionClosed, (tx, { session }) => this.closeTab(tx, session));
    this.events.on(accountErased, (tx, { userId }) => this.erase(tx, userId));
    this.watchUnanswered('remind of extras', 'remindAt', async (tx, session, waiting) => {
      await tx.manager.update(Extra, { sessionId: session.id }, { remindAt: null });
      await this.notices.remind(tx, session, waiting);
    });
    this.watchUnanswered('lapse extras', 'lapsesAt', async (tx, session, waiting) => {
      await this.end(tx, session, waiting, 'lapsed');
      await this.notices.lapsed(tx, session, waiting);
    });
  }

  /** What is agreed during a session is charged when it ends. */
  async agree(tx: Tx, session: CareSession, extras: Extra[], by: MemberSide): Promise<void> {
    await this.end(tx, session, extras, 'approved');
    if (session.closedAt) {
      await this.charges.assertPayable(tx, session.id);
      if (session.status === 'missed') await this.attendance.confirmTookPlace(tx, session);
      else await this.charge(tx, session, extras);
    } else {
      for (const { minutes } of extras) {
        if (minutes) await this.attendance.prolong(tx, session, minutes);
      }
    }
    await this.notices.agreed(tx, session, extras, by);
  }

  async end(
    tx: Tx,
    session: CareSession,
    extras: Extra[],
    status: Exclude<ExtraStatus, 'pending'>
  ): Promise<void> {
    if (extras.length === 0) return;
    const ids = extras.map(({ id }) => id);
    const change = { status, remindAt: null, lapsesAt: null };
    await tx.manager.update(Extra, { id: In(ids) }, change);
    for (const extra of extras) Object.assign(extra, change);
    const othersWait = await tx.manager.existsBy(Extra, {
      sessionId: session.id,
      status: 'pending',
    });
    await this.notifications.withdraw(tx, othersWait ? ids : [...ids, reminderKey(session)]);
    this.lifecycle.announceSession(tx, session);
  }

  private async charge(tx: Tx, { id, endsAt, rate }: CareSession, extras: Extra[]): Promise<void> {
    const items = extras.map((extra) => itemOf(extra, rate));
    const chargePosition = await this.charges.add(tx, id, endsAt, items);
    await tx.manager.update(Extra, { id: In(extras.map((extra) => extra.id)) }, { chargePosition });
  }

  private async closeTab(tx: Tx, session: CareSession): Promise<void> {
    if (session.status !== 'completed') return;
    const sessionId = session.id;
    const extras = await tx.manager.find(Extra, { where: { sessionId }, order: { id: 'ASC' } });
    const agreed = extras.filter(({ status, kind }) => status === 'approved' && kind !== 'care');
    if (agreed.length > 0) await this.charge(tx, session, agreed);
    const waiting = extras.filter(isPending);
    if (waiting.length === 0) return;
    // An operator has answered in the family's place, by keeping its payment.
    const care = waiting.filter(({ kind }) => kind === 'care');
    await this.end(tx, session, care, 'approved');
    // The family offered to pay for staying on, which can't be accepted after leaving.
    const offers = waiting.filter(({ askedBy }) => askedBy === 'client');
    await this.end(tx, session, offers, 'lapsed');
    await tx.manager.update(Extra, { sessionId, status: 'pending' }, timersOf(session, tx.now));
  }

  /** One deadline acts for all that is unanswered on its session, so that people are told once. */
  private watchUnanswered(
    name: string,
    column: 'remindAt' | 'lapsesAt',
    act: (tx: Tx, session: CareSession, waiting: Extra[]) => Promise<void>
  ): void {
    this.deadlines.watch({
      name,
      entity: Extra,
      column,
      lockFirst: (tx, { clientId }) => lockPayer(tx, clientId),
      handle: async (tx, { sessionId }) =>
        act(
          tx,
          await tx.manager.findOneByOrFail(CareSession, { id: sessionId }),
          await tx.manager.findBy(Extra, { sessionId, status: 'pending' })
        ),
    });
  }

  /** A note or a till receipt can tell of either side, so it goes with either account. */
  private async erase(tx: Tx, userId: string): Promise<void> {
    const theirs = await tx.manager.findBy(Extra, [{ clientId: userId }, { caregiverId: userId }]);
    for (const extra of theirs.filter(isPending)) {
      const session = await tx.manager.findOneByOrFail(CareSession, { id: extra.sessionId });
      // The client's lock is not held, so their yes may have come since.
      const where = { id: extra.id, status: 'pending' } as const;
      const still = await tx.manager.find(Extra, { where, lock: { mode: 'for_no_key_update' } });
      await this.end(tx, session, still, 'withdrawn');
    }
    await tx.rows(sql`
      UPDATE extras SET note = '', photo_id = NULL
      WHERE (client_id = ${userId} OR caregiver_id = ${userId}) AND note <> ''`);
    await this.media.release(
      tx,
      theirs.flatMap(({ photoId }) => photoId ?? [])
    );
  }
}
