import { Injectable, type OnModuleInit } from '@nestjs/common';
import { hoursText, PAYOUT_DELAY_MS } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { captureKept } from '#modules/payments';
import { CurrencyService, EventsService, type Tx } from '#platform';
import { noShowLifted, sessionClosed } from '../bookings.events';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';
import { BookingNoticesService } from '../lifecycle/booking-notices.service';
import { CareSession } from '../sessions/session.entity';

/** An operator who keeps a payment has found that care was given, so nobody is paid and marked absent. */
@Injectable()
export class KeptPaymentsService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly currency: CurrencyService,
    private readonly lifecycle: BookingLifecycleService,
    private readonly notices: BookingNoticesService
  ) {}

  onModuleInit(): void {
    this.events.on(captureKept, async (tx, { reference: id, paid }) => {
      const session = await tx.manager.findOneBy(CareSession, { id });
      if (!session) return;
      const wasNoShow = session.attendance === 'no_show';
      // After a part, it stays missed, so that the family can still agree to the rest.
      const isPaidUp = session.status === 'missed' && paid >= session.amount;
      if (isPaidUp && (await this.hasBothMembers(tx, session))) await this.complete(tx, session);
      else if (wasNoShow) await this.liftNoShow(tx, session);
      await this.tell(tx, session, paid, wasNoShow);
    });
  }

  /** Completing a session asks each about the other, which a deleted account is spared. */
  private async hasBothMembers(tx: Tx, { clientId, caregiverId }: CareSession): Promise<boolean> {
    const deleted = await tx.rows(
      sql`SELECT id FROM users WHERE id IN (${clientId}, ${caregiverId}) AND deleted_at IS NOT NULL`
    );
    return deleted.length === 0;
  }

  private async complete(tx: Tx, session: CareSession): Promise<void> {
    await this.lifecycle.moveSession(tx, session, {
      status: 'completed',
      attendance: 'on_time',
      checkInAt: session.startsAt,
      closedAt: tx.now,
    });
    await this.events.emit(tx, sessionClosed, { session });
  }

  private async liftNoShow(tx: Tx, session: CareSession): Promise<void> {
    await tx.manager.update(CareSession, session.id, { attendance: null });
    this.lifecycle.announceSession(tx, session);
    await this.events.emit(tx, noShowLifted, { session });
  }

  private tell(tx: Tx, session: CareSession, paid: number, wasNoShow: boolean): Promise<void> {
    const notice = { kind: 'payment_kept', title: 'A payment stands' };
    return this.notices.tell(tx, session, ({ when }) => {
      const finding = `We looked into the session on ${when}, and its payment of ${this.currency.text(paid)} stands.`;
      return {
        toClient: {
          ...notice,
          body: `${finding} If that isn't right, report a problem within ${hoursText(PAYOUT_DELAY_MS)}.`,
          urgent: true,
        },
        toCaregiver: {
          ...notice,
          body: `${finding} You'll be paid your share${wasNoShow ? ', and it leaves no mark' : ''}.`,
        },
      };
    });
  }
}
