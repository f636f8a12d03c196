import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  CHECK_IN_OPENS_MS,
  COMPLETES_ITSELF_AFTER_MS,
  shifted,
  type Arrival,
  type DeviceFix,
  type Position,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { accountErased, BlocksService, User } from '#modules/accounts';
import { Job } from '#modules/jobs';
import { ChargesService, lockPayer, sessionChargesJson, type ChargeFacts } from '#modules/payments';
import {
  CurrencyService,
  DeadlinesService,
  EventsService,
  Refusal,
  type Caller,
  type Tx,
} from '#platform';
import {
  assertCheckInOpen,
  isCredible,
  judgePosition,
  metresFrom,
  minutesOff,
  missedAt,
  passedInOutage,
  restorablePrice,
} from './attendance.rules';
import { priceFrom } from './lost-check-in';
import { BookingNoticesService } from '../lifecycle/booking-notices.service';
import { BookingLifecycleService, partyTo } from '../lifecycle/booking-lifecycle.service';
import { CareSession } from '../sessions/session.entity';

const NO_POSITION = { checkInLat: null, checkInLng: null, checkInDistanceM: null };

/** Check-in and check-out, and what happens when either never comes. Each is safe to repeat. */
@Injectable()
export class AttendanceService implements OnModuleInit {
  constructor(
    private readonly lifecycle: BookingLifecycleService,
    private readonly notices: BookingNoticesService,
    private readonly charges: ChargesService,
    private readonly blocks: BlocksService,
    private readonly currency: CurrencyService,
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'overdue sessions',
      entity: CareSession,
      column: 'dueAt',
      pausesAfterRestore: true,
      concurrency: 4,
      lockFirst: (tx, { clientId }) => lockPayer(tx, clientId),
      handle: (tx, session) => this.handleOverdue(tx, session),
    });
    // These positions are the family's address, and where the caregiver has been.
    this.events.on(accountErased, (tx, { userId, role }) =>
      tx.manager.update(CareSession, partyTo({ id: userId, role }), {
        checkInLat: null,
        checkInLng: null,
        checkOutLat: null,
        checkOutLng: null,
      })
    );
  }

  async checkIn(tx: Tx, caregiver: Caller<'caregiver'>, id: string, fix: DeviceFix): Promise<void> {
    const { distanceUnit } = await tx.manager.findOneByOrFail(User, { id: caregiver.id });
    const session = await this.lockUncancelled(tx, caregiver, id);
    if (session.checkInAt) return;
    assertCheckInOpen(session, session.closedAt ?? tx.now);
    await this.start(tx, session, {
      checkInDistanceM: judgePosition(await this.doorOf(tx, session), fix, distanceUnit),
      checkInLat: fix.lat,
      checkInLng: fix.lng,
      checkInAt: tx.now,
      amount: await priceFrom(tx, session, tx.now),
    });
  }

  async confirmArrival(
    tx: Tx,
    client: Caller<'client'>,
    id: string,
    { since, expectedCost }: Arrival
  ): Promise<void> {
    const session = await this.lockUncancelled(tx, client, id);
    if (session.checkInAt) {
      const isLate = minutesOff(session.startsAt, session.checkInAt) > 0;
      if (isLate && since === 'start') await this.backdate(tx, session, expectedCost);
      return;
    }
    assertCheckInOpen(session, session.closedAt ?? tx.now);
    const checkInAt = since === 'start' && session.startsAt < tx.now ? session.startsAt : tx.now;
    const amount = await priceFrom(tx, session, checkInAt);
    this.assertCost(amount, expectedCost);
    await this.start(tx, session, { checkInAt, amount, arrivalConfirmed: true });
  }

  async checkOut(
    tx: Tx,
    caregiver: Caller<'caregiver'>,
    id: string,
    fix?: DeviceFix
  ): Promise<void> {
    const session = await this.lockUncancelled(tx, caregiver, id);
    if (session.status === 'completed') return;
    const checkInOpens = shifted(session.startsAt, -CHECK_IN_OPENS_MS);
    if (tx.now >= checkInOpens && tx.now < session.startsAt) return this.undoCheckIn(tx, session);
    if (!session.checkInAt) {
      throw Refusal.conflict('not_checked_in', "You haven't checked in to this session.");
    }
    const place = fix &&
      isCredible(fix) && {
        checkOutDistanceM: metresFrom(await this.doorOf(tx, session), fix),
        checkOutLat: fix.lat,
        checkOutLng: fix.lng,
      };
    await this.complete(tx, session, { checkOutAt: tx.now, ...place });
  }

  private async start(
    tx: Tx,
    session: CareSession,
    arrival: Partial<CareSession> & Pick<CareSession, 'checkInAt' | 'amount'>
  ): Promise<void> {
    const { amount } = arrival;
    const isRepriced = session.status === 'missed' || amount !== session.amount;
    await this.lifecycle.moveSession(tx, session, {
      ...arrival,
      status: 'in_progress',
      dueAt: shifted(session.endsAt, COMPLETES_ITSELF_AFTER_MS),
    });
    if (isRepriced) await this.charges.reprice(tx, session.id, { amount, reason: 'late_arrival' });
    await this.notices.checkedIn(tx, session);
  }

  /** The check-in was late, but the family says that the caregiver was not. */
  private async backdate(tx: Tx, session: CareSession, expectedCost?: number): Promise<void> {
    const { id, startsAt: checkInAt } = session;
    const { charges } = await tx.one<{ charges: ChargeFacts[] }>(
      sql`SELECT ${sessionChargesJson(sql`${id}`)} AS charges`
    );
    const amount = restorablePrice(charges);
    if (amount === null) {
      throw Refusal.conflict(
        'already_charged',
        "This session has been charged, so its arrival can't be changed."
      );
    }
    this.assertCost(amount, expectedCost);
    const change = { ...NO_POSITION, checkInAt, amount, arrivalConfirmed: true };
    await tx.manager.update(CareSession, id, change);
    this.lifecycle.announceSession(tx, Object.assign(session, change));
    await this.charges.reprice(tx, id, { amount, reason: 'late_arrival' });
    await this.notices.checkedIn(tx, session);
  }

  private assertCost(cost: number, expectedCost = cost): void {
    if (cost <= expectedCost) return;
    throw Refusal.conflict(
      'cost_changed',
      `This now comes to ${this.currency.text(cost)}. Nothing has been changed.`
    );
  }

  /** No care took place, so the session is as it was before the check-in. */
  private async undoCheckIn(tx: Tx, session: CareSession): Promise<void> {
    if (!session.checkInAt) return;
    const canGoAhead = await this.blocks.canDeal(tx, session.clientId, session.caregiverId);
    await this.lifecycle.moveSession(tx, session, {
      status: 'scheduled',
      checkInAt: null,
      ...NO_POSITION,
      arrivalConfirmed: false,
      dueAt: missedAt(session),
    });
    if (!canGoAhead) await this.cancelSpared(tx, session);
    await this.notices.checkInUndone(tx, session);
  }

  /** A block or suspension spared this session only as it was in progress, and quoted no cost. */
  private async cancelSpared(tx: Tx, session: CareSession): Promise<void> {
    const cancelReason = (await this.lifecycle.bookingOf(tx, session)).endReason ?? 'suspension';
    const change = { status: 'cancelled', cancelReason } as const;
    await this.lifecycle.closeSessions(tx, [{ session, change, charge: 0 }]);
  }

  private async complete(tx: Tx, session: CareSession, facts: Partial<CareSession>): Promise<void> {
    const isLate = session.checkInAt && minutesOff(session.startsAt, session.checkInAt) > 0;
    const change = {
      ...facts,
      status: 'completed',
      attendance: isLate ? 'late' : 'on_time',
    } as const;
    await this.lifecycle.closeSessions(tx, [{ session, change, charge: session.amount }]);
    await this.notices.completed(tx, session);
  }

  private async handleOverdue(tx: Tx, session: CareSession): Promise<void> {
    if (session.status === 'in_progress') return this.complete(tx, session, {});
    if (session.status === 'missed') return this.closeMissed(tx, session, 'no_show');
    await this.lifecycle.moveSession(tx, session, { status: 'missed', dueAt: session.endsAt });
    await this.charges.reprice(tx, session.id, { amount: 0, reason: 'missed' });
    await this.notices.missed(tx, session);
    if (passedInOutage(session, tx.now)) await this.closeMissed(tx, session, null);
  }

  private closeMissed(tx: Tx, session: CareSession, attendance: 'no_show' | null): Promise<void> {
    const change = { status: 'missed', attendance } as const;
    return this.lifecycle.closeSessions(tx, [{ session, change, charge: 0 }]);
  }

  private async lockUncancelled(tx: Tx, caller: Caller, id: string): Promise<CareSession> {
    const session = await this.lifecycle.lockSession(tx, caller, id);
    if (session.status === 'cancelled') {
      throw Refusal.conflict('session_cancelled', 'This session has been cancelled.');
    }
    return session;
  }

  private async doorOf(tx: Tx, session: CareSession): Promise<Position> {
    if (session.address) return session.address;
    const { jobId } = await this.lifecycle.bookingOf(tx, session);
    return tx.manager.findOneByOrFail(Job, { id: jobId });
  }
}
