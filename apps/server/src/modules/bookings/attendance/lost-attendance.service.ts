import { Injectable, type OnModuleInit } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { lostOutcomeFound } from '#modules/payments';
import { CurrencyService, EventsService, type Tx } from '#platform';
import { lateCancellationCost } from '../cancellations/cancellation.rules';
import { BookingLifecycleService } from '../lifecycle/booking-lifecycle.service';
import { BookingNoticesService } from '../lifecycle/booking-notices.service';
import { CareSession } from '../sessions/session.entity';

/** Ends a session as its payment shows that it ended, in the time that a restore lost. */
@Injectable()
export class LostAttendanceService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly currency: CurrencyService,
    private readonly lifecycle: BookingLifecycleService,
    private readonly notices: BookingNoticesService
  ) {}

  onModuleInit(): void {
    this.events.on(lostOutcomeFound, async (tx, { reference: id, amount }) => {
      const open = { id, closedAt: IsNull(), status: Not('proposed' as const) };
      const session = await tx.manager.findOneBy(CareSession, open);
      if (!session) return;
      const isCancelled = amount === 0 || amount === lateCancellationCost(session.amount);
      if (!session.checkInAt && isCancelled) await this.cancel(tx, session, amount);
      else if (tx.now >= session.startsAt) await this.complete(tx, session, amount);
    });
  }

  private async cancel(tx: Tx, session: CareSession, cost: number): Promise<void> {
    const cancelReason = cost > 0 ? 'client' : 'unknown';
    const change = { status: 'cancelled', cancelReason } as const;
    await this.lifecycle.closeSessions(tx, [{ session, change, charge: cost }]);
    const lateSessions = Number(cost > 0);
    await this.notices.cancelled(tx, session, cancelReason, { sessions: 1, lateSessions, cost });
  }

  private async complete(tx: Tx, session: CareSession, paid: number): Promise<void> {
    if (!session.checkInAt) {
      const checkInAt = session.startsAt;
      await this.lifecycle.moveSession(tx, session, { status: 'in_progress', checkInAt });
    }
    const change = { status: 'completed', attendance: 'on_time' } as const;
    const charge = Math.min(paid, session.amount);
    await this.lifecycle.closeSessions(tx, [{ session, change, charge }]);
    await this.notices.tell(tx, session, ({ when }) => {
      const notice = {
        kind: 'attendance_lost',
        title: 'Session completed',
        body: `A fault on our side lost the check-in or check-out of the session on ${when}. Its payment of ${this.currency.text(charge)} stands.`,
      };
      return { toClient: notice, toCaregiver: notice };
    });
  }
}
