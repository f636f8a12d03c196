import { Injectable, type OnModuleInit } from '@nestjs/common';
import { sessionUpdateEvent } from '@tendnest/shared';
import sql, { empty } from 'sql-template-tag';
import { notBlocked } from '#modules/accounts';
import { careSheetChanged } from '#modules/families';
import { EventsService, RealtimeService, type Tx } from '#platform';
import type { CareSession } from '../sessions/session.entity';
import { BookingNoticesService } from './booking-notices.service';

export const CARE_SHEET_CHANGED = 'care_sheet_changed';

const list = new Intl.ListFormat('en-GB');

/** Tells booked caregivers which part changed, and never how: a notice outlasts the booking. */
@Injectable()
export class CareSheetNoticesService implements OnModuleInit {
  constructor(
    private readonly events: EventsService,
    private readonly realtime: RealtimeService,
    private readonly notices: BookingNoticesService
  ) {}

  onModuleInit(): void {
    this.events.on(careSheetChanged, (tx, change) => this.tell(tx, change));
  }

  private async tell(
    tx: Tx,
    { clientId, dependantId, parts }: typeof careSheetChanged.facts
  ): Promise<void> {
    const nextOfEach = await tx.rows<CareSession>(sql`
      SELECT DISTINCT ON (s.caregiver_id) s.*
      FROM sessions s JOIN bookings b ON b.id = s.booking_id JOIN jobs j ON j.id = b.job_id
      WHERE s.client_id = ${clientId} AND s.closed_at IS NULL AND s.status <> 'proposed'
        AND b.status = 'confirmed' AND ${notBlocked(clientId, sql`s.caregiver_id`)}
        ${dependantId ? sql`AND ${dependantId} = ANY(j.dependant_ids)` : empty}
      ORDER BY s.caregiver_id, s.starts_at`);
    for (const session of nextOfEach) {
      const { id, bookingId, caregiverId, status } = session;
      this.realtime.send(tx, [caregiverId], sessionUpdateEvent, { bookingId, sessionId: null });
      if (parts.length === 0) continue;
      const isUnderWay = status === 'in_progress';
      await this.notices.tell(tx, session, ({ client }) => ({
        toCaregiver: {
          kind: CARE_SHEET_CHANGED,
          title: 'The care sheet has changed',
          body: `${client} changed the ${list.format(parts)}. Read it ${isUnderWay ? 'now' : 'before your next session'}.`,
          urgent: isUnderWay,
          alertIfUnseen: true,
          key: `care sheet:${id}:${parts.join()}`,
        },
      }));
    }
  }
}
