import { Injectable } from '@nestjs/common';
import {
  slotsToSpans,
  spansToSlots,
  type UsualWeekSlots,
  type WeeklySlot,
  type WeekSpan,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import { CaregiversService, profileIsOpenTo } from '#modules/caregivers';
import { DatabaseService, EventsService, Refusal, type Caller, type Tx } from '#platform';
import { usualWeekChanged } from './availability.events';
import { UsualWeek } from './usual-week.entity';

@Injectable()
export class UsualWeeksService {
  constructor(
    private readonly database: DatabaseService,
    private readonly events: EventsService,
    private readonly caregivers: CaregiversService
  ) {}

  async read(caregiverId: string, viewer: Caller): Promise<UsualWeekSlots> {
    const week = await this.database.row<{ timeZone: string; spans: WeekSpan[] }>(
      sql`
        SELECT c.time_zone,
          ARRAY(SELECT ARRAY[lower(span), upper(span)] FROM unnest(minutes) span) AS spans
        FROM users u JOIN caregivers c USING (id) LEFT JOIN usual_weeks ON caregiver_id = id
        WHERE u.id = ${caregiverId} AND ${profileIsOpenTo(viewer)}`,
      { prepared: true }
    );
    if (!week) throw Refusal.notFound('caregiver');
    return { timeZone: week.timeZone, slots: spansToSlots(week.spans) };
  }

  replace(caregiverId: string, slots: WeeklySlot[]): Promise<void> {
    const spans = slotsToSpans(slots).map(([from, to]) => `[${from},${to})`);
    return this.database.transaction(async (tx) => {
      await this.caregivers.lockActive(tx, caregiverId);
      await this.clear(tx, caregiverId);
      if (spans.length > 0) {
        await tx.manager.insert(UsualWeek, { caregiverId, minutes: `{${spans.join()}}` });
      }
      await this.events.emit(tx, usualWeekChanged, { caregiverId });
    });
  }

  async clear(tx: Tx, caregiverId: string): Promise<void> {
    await tx.manager.delete(UsualWeek, { caregiverId });
  }
}
