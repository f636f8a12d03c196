import { Injectable } from '@nestjs/common';
import {
  slotsToSpans,
  spansToSlots,
  type UsualWeekSlots,
  type WeeklySlot,
  type WeekSpan,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { Database, DomainEvent, DomainEvents, Refusal, type Tx } from '#platform';

export const usualWeekChanged = new DomainEvent<{ caregiverId: string }>();

@Injectable()
export class UsualWeeks {
  constructor(
    private readonly database: Database,
    private readonly events: DomainEvents
  ) {}

  async read(caregiverId: string): Promise<UsualWeekSlots> {
    const week = await this.database.row<{ timeZone: string | null; spans: WeekSpan[] }>(
      sql`
        SELECT caregivers.time_zone,
          ARRAY(SELECT ARRAY[lower(span), upper(span)] FROM unnest(minutes) span) AS spans
        FROM users
        LEFT JOIN caregivers ON caregivers.id = users.id
        LEFT JOIN usual_weeks ON caregiver_id = users.id
        WHERE users.id = ${caregiverId}`,
      { prepared: true }
    );
    if (!week) throw Refusal.notFound('caregiver');
    return { timeZone: week.timeZone, slots: spansToSlots(week.spans) };
  }

  async replace(tx: Tx, caregiverId: string, slots: WeeklySlot[]): Promise<void> {
    const spans = slotsToSpans(slots).map(([from, to]) => `[${from},${to})`);
    await tx.rows(
      spans.length === 0
        ? sql`DELETE FROM usual_weeks WHERE caregiver_id = ${caregiverId}`
        : sql`
          INSERT INTO usual_weeks (caregiver_id, minutes)
          VALUES (${caregiverId}, ${`{${spans.join()}}`})
          ON CONFLICT (caregiver_id) DO UPDATE SET minutes = excluded.minutes`
    );
    await this.events.emit(tx, usualWeekChanged, { caregiverId });
  }
}
