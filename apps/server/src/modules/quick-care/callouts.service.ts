import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import { IsNull, LessThanOrEqual, MoreThan, Not, Repository } from 'typeorm';
import { holdOffDeletion, readerZoneOf } from '#modules/accounts';
import { Job } from '#modules/jobs';
import { NearbyCaregiversService } from '#modules/matching';
import { NotificationsService } from '#modules/notifications';
import {
  BackgroundService,
  Clock,
  CurrencyService,
  DeadlinesService,
  newId,
  OutboxService,
  type Tx,
} from '#platform';
import { alertNotice } from './alert-notice';
import { Callout } from './callout.entity';
import { possibleSessions } from './quick-care.rules';
import { leftUncalled, planWaves } from './waves.rules';

/** Tells the nearest caregivers of an open request by SMS and mail, a wave at a time. */
@Injectable()
export class CalloutsService implements OnModuleInit {
  constructor(
    @InjectRepository(Callout) private readonly calloutRepository: Repository<Callout>,
    private readonly clock: Clock,
    private readonly currency: CurrencyService,
    private readonly background: BackgroundService,
    private readonly deadlines: DeadlinesService,
    private readonly notifications: NotificationsService,
    private readonly outbox: OutboxService,
    private readonly nearby: NearbyCaregiversService
  ) {}

  onModuleInit(): void {
    this.deadlines.watch({
      name: 'quick-care callout',
      entity: Callout,
      column: 'dueAt',
      lockFirst: (tx, { caregiverId }) => holdOffDeletion(tx, caregiverId),
      handle: (tx, callout) => this.callOut(tx, callout),
    });
    this.background.repeat('forget callouts', HOUR_MS, () =>
      this.calloutRepository.delete({
        plannedAt: LessThanOrEqual(shifted(this.clock.now(), -DAY_MS)),
      })
    );
  }

  /** Resolves to those who are left out because the client's allowance for the day is spent. */
  async plan(tx: Tx, { id: jobId, clientId }: Job, nearestFirst: string[]): Promise<string[]> {
    const earlier = await tx.manager.findBy(Callout, {
      clientId,
      plannedAt: MoreThan(shifted(tx.now, -DAY_MS)),
    });
    const reachable = await this.notifications.reachableOutsideApp(tx, nearestFirst, 'quick_care');
    const waves = planWaves(
      reachable,
      earlier.map(({ caregiverId }) => caregiverId)
    );
    await tx.manager.insert(
      Callout,
      waves.map(({ caregiverId, afterMs }) => ({
        id: newId(),
        jobId,
        clientId,
        caregiverId,
        plannedAt: tx.now,
        dueAt: shifted(tx.now, afterMs),
      }))
    );
    tx.afterCommit(() => this.deadlines.wake());
    return leftUncalled(
      reachable,
      waves.map(({ caregiverId }) => caregiverId)
    );
  }

  async stop(tx: Tx, { id: jobId, clientId }: Job): Promise<void> {
    // In this order, so that a callout being made just now has its messages withdrawn too.
    await tx.manager.delete(Callout, { clientId, jobId, dueAt: Not(IsNull()) });
    await this.outbox.withdraw(tx, jobId);
  }

  private async callOut(tx: Tx, { id, jobId, caregiverId }: Callout): Promise<unknown> {
    const job = await tx.manager.findOneByOrFail(Job, { id: jobId });
    const usefulForMs = (job.expiresAt ?? tx.now).getTime() - tx.now.getTime();
    const need = { ...job, position: job, intervals: possibleSessions(job, tx.now) };
    // Since the request opened, the caregiver may have been booked, paused or blocked.
    if (usefulForMs <= 0 || !(await this.nearby.isFree(tx, caregiverId, need))) {
      return tx.manager.delete(Callout, id);
    }
    const zone = await readerZoneOf(tx, caregiverId);
    const notice = { ...alertNotice(job, tx.now, this.currency, zone), usefulForMs };
    return this.notifications.sendOutsideApp(tx, caregiverId, notice);
  }
}
