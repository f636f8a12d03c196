import { Injectable, type OnModuleInit } from '@nestjs/common';
import { jobUpdateEvent, QUICK_CARE_WAIT_MINUTES, type quickCareRoutes } from '@tendnest/shared';
import sql from 'sql-template-tag';
import { notBlocked, readersByZone } from '#modules/accounts';
import { isVerifiedFor } from '#modules/caregivers';
import { jobStatusChanged, jobSummaryAt, type Job } from '#modules/jobs';
import { NearbyCaregiversService } from '#modules/matching';
import { InboxService, NotificationsService } from '#modules/notifications';
import {
  Clock,
  CurrencyService,
  DatabaseService,
  EventsService,
  RealtimeService,
  type Reply,
  type Tx,
} from '#platform';
import { ALERT_CALL, alertNotice } from './alert-notice';
import { CalloutsService } from './callouts.service';
import { QuickCareAlert } from './quick-care-alert.entity';
import { possibleSessions } from './quick-care.rules';

const ALERTS_LISTED = 20;

/** Tells caregivers when a request opens, and clears up when it stops being open. */
@Injectable()
export class QuickCareAlertsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly currency: CurrencyService,
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly notifications: NotificationsService,
    private readonly inbox: InboxService,
    private readonly callouts: CalloutsService,
    private readonly nearby: NearbyCaregiversService
  ) {}

  onModuleInit(): void {
    this.events.on(jobStatusChanged, async (tx, { job, from }) => {
      // Once it is filled, the people belong to the booking.
      if (!job.urgent || from === undefined || from === 'filled') return;
      if (job.status === 'open') return this.raise(tx, job);
      await this.withdraw(tx, job);
      if (job.status === 'expired') await this.tellExpired(tx, job, from === 'open');
    });
  }

  async list(caregiverId: string): Reply<typeof quickCareRoutes.alerts> {
    const query = sql`
      SELECT ${jobSummaryAt(this.clock.now())}
      FROM quick_care_alerts alert
      JOIN jobs j ON j.id = alert.job_id
      JOIN caregivers c ON c.id = alert.caregiver_id
      WHERE c.id = ${caregiverId} AND c.listed
        AND (NOT j.verified_only OR ${isVerifiedFor(sql`c`, sql`j.care_type`)})
        AND ${notBlocked(caregiverId, sql`j.client_id`)}
      ORDER BY j.expires_at, j.id LIMIT ${ALERTS_LISTED}`;
    return { items: await this.database.rows(query, { prepared: true }), nextCursor: null };
  }

  private async raise(tx: Tx, job: Job): Promise<void> {
    const intervals = possibleSessions(job, tx.now);
    const caregiverIds = await this.nearby.free(tx, { ...job, position: job, intervals });
    const uncalled = await this.callouts.plan(tx, job, caregiverIds);
    await tx.rows(sql`
      INSERT INTO quick_care_alerts (caregiver_id, job_id, over_allowance)
      SELECT id, ${job.id}, id = ANY(${uncalled}) FROM unnest(${caregiverIds}::uuid[]) id`);
    for (const { zone, ids } of await readersByZone(tx, caregiverIds)) {
      await this.notifications.sendInApp(tx, ids, alertNotice(job, tx.now, this.currency, zone));
    }
    this.realtime.send(tx, caregiverIds, jobUpdateEvent, { jobId: job.id });
  }

  private async withdraw(tx: Tx, job: Job): Promise<void> {
    const alerted = await tx.manager.findBy(QuickCareAlert, { jobId: job.id });
    await tx.manager.delete(QuickCareAlert, { jobId: job.id });
    await this.callouts.stop(tx, job);
    const caregiverIds = alerted.map(({ caregiverId }) => caregiverId);
    const outcome = job.status === 'filled' ? 'It has now been filled.' : 'It is no longer needed.';
    await this.inbox.reword(tx, caregiverIds, job.id, { from: ALERT_CALL, to: outcome });
    this.realtime.send(tx, caregiverIds, jobUpdateEvent, { jobId: job.id });
  }

  private tellExpired(tx: Tx, job: Job, wasSent: boolean): Promise<void> {
    return this.notifications.send(tx, [job.clientId], {
      kind: 'quick_care_expired',
      title: wasSent
        ? 'Nobody took your quick care request'
        : "Your quick care request wasn't sent",
      body: wasSent
        ? `No caregiver accepted within ${QUICK_CARE_WAIT_MINUTES} minutes. The hold on your card is released and you pay nothing.`
        : "The hold on your card didn't go through, so nobody was alerted. You pay nothing.",
      subject: { type: 'quick_care', id: job.id },
      urgent: true,
      deadline: job.startsAt,
    });
  }
}
