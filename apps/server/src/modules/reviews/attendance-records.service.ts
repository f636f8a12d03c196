import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  DAY_MS,
  idField,
  instantField,
  shifted,
  type Page,
  type PageQuery,
} from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import {
  mayHaveLostCheckIn,
  noShowLifted,
  sessionClosed,
  type CareSession,
} from '#modules/bookings';
import { CaregiversService } from '#modules/caregivers';
import {
  Cursor,
  DatabaseService,
  DeadlinesService,
  EventsService,
  Refusal,
  type Tx,
} from '#platform';
import { Incident } from './incident.entity';
import { ReviewTotalsService } from './review-totals.service';

const INCIDENT_COUNTS_MS = 365 * DAY_MS;

const byDate = new Cursor(z.tuple([instantField, idField]));

/** The record that nobody can type in: it follows how sessions ended. */
@Injectable()
export class AttendanceRecordsService implements OnModuleInit {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly deadlines: DeadlinesService,
    private readonly caregivers: CaregiversService,
    private readonly totals: ReviewTotalsService
  ) {}

  onModuleInit(): void {
    this.events.on(sessionClosed, (tx, { session }) => this.enter(tx, session));
    this.events.on(noShowLifted, async (tx, { session }) => {
      const { affected } = await tx.manager.delete(Incident, session.id);
      if (affected) await this.totals.recount(tx, session.caregiverId);
    });
    this.deadlines.watch({
      name: 'incident lapses',
      entity: Incident,
      column: 'lapsesAt',
      handle: (tx, { caregiverId }) => this.totals.recount(tx, caregiverId),
    });
  }

  async incidents(caregiverId: string, { cursor, limit }: PageQuery): Promise<Page<Incident>> {
    const before = byDate.read(cursor);
    const rows = await this.database.rows<Incident>(sql`
      SELECT * FROM incidents WHERE caregiver_id = ${caregiverId}
        ${before ? sql`AND (occurred_at, id) < (${before[0]}, ${before[1]})` : empty}
      ORDER BY occurred_at DESC, id DESC LIMIT ${limit + 1}`);
    return byDate.page(rows, limit, ({ occurredAt, id }) => [occurredAt, id]);
  }

  async excuse(tx: Tx, id: string, excuse: string): Promise<Incident> {
    const incident = await tx.manager.findOne(Incident, {
      where: { id },
      lock: { mode: 'for_no_key_update' },
    });
    if (!incident) throw Refusal.notFound('incident');
    if (incident.excuse) throw Refusal.conflict('already_excused', 'This is already excused.');
    await tx.manager.update(Incident, id, { excuse, lapsesAt: null });
    await this.totals.recount(tx, incident.caregiverId);
    return incident;
  }

  private async enter(tx: Tx, session: CareSession): Promise<void> {
    const { id, caregiverId, clientId, attendance } = session;
    if (!attendance) return;
    await this.caregivers.lock(tx, caregiverId);
    if (session.status === 'completed') {
      // Care that the family confirms afterwards had been entered as a no-show.
      await tx.manager.delete(Incident, id);
      await tx.rows(sql`
        INSERT INTO families_served (caregiver_id, client_id, sessions, bookings)
        SELECT ${caregiverId}, ${clientId}, count(*), count(DISTINCT booking_id) FROM sessions
        WHERE caregiver_id = ${caregiverId} AND client_id = ${clientId} AND status = 'completed'
        ON CONFLICT (caregiver_id, client_id)
          DO UPDATE SET sessions = excluded.sessions, bookings = excluded.bookings`);
    }
    if (attendance !== 'on_time' && !(await mayHaveLostCheckIn(tx, session))) {
      const lapsesAt = attendance === 'late' ? null : shifted(tx.now, INCIDENT_COUNTS_MS);
      await tx.manager.insert(Incident, {
        id,
        caregiverId,
        kind: attendance,
        occurredAt: tx.now,
        lapsesAt,
      });
    }
    await this.totals.recount(tx, caregiverId);
  }
}
