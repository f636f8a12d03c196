import { Injectable } from '@nestjs/common';
import {
  MOST_TIME_OFF_ENTRIES,
  timeOffSchema,
  type NewTimeOff,
  type TimeOffEntry,
} from '@tendnest/shared';
import sql, { type Sql } from 'sql-template-tag';
import { LessThanOrEqual } from 'typeorm';
import { CaregiversService } from '#modules/caregivers';
import { Clock, DatabaseService, newId, Refusal } from '#platform';
import { promisedSessions } from './taken-time.sql';
import { TimeOff } from './time-off.entity';

const AWAY = {
  caregiverId: sql`away.caregiver_id`,
  start: sql`away.starts_at`,
  end: sql`away.ends_at`,
};

function entriesWhere(condition: Sql): Sql {
  return sql`
    SELECT away.id, away.starts_at AS start, away.ends_at AS end, away.reason, ARRAY(
      SELECT json_build_object(
        'id', session_id, 'start', booked.starts_at, 'end', booked.ends_at,
        'clientName', client.display_name)
      FROM reserved_time booked JOIN users client ON client.id = booked.client_id
      WHERE booked.caregiver_id = away.caregiver_id
        AND booked.ends_at > away.starts_at AND booked.starts_at < away.ends_at
      ORDER BY booked.ends_at
    ) AS booked_sessions, ARRAY(
      SELECT json_build_object(
        'bookingId', booking_id, 'count', count(*), 'firstStart', min(promised.starts_at),
        'clientName', client.display_name)
      FROM (${promisedSessions(AWAY)}) promised JOIN users client ON client.id = promised.client_id
      GROUP BY booking_id, client.id ORDER BY min(promised.starts_at)
    ) AS later_sessions
    FROM time_off away WHERE ${condition}
    ORDER BY away.starts_at, away.id`;
}

const coveredSchema = timeOffSchema.pick({ bookedSessions: true, laterSessions: true });

type EntryRow = Omit<TimeOffEntry, keyof typeof coveredSchema.shape>;

const toEntry = (row: EntryRow): TimeOffEntry => ({ ...row, ...coveredSchema.parse(row) });

@Injectable()
export class TimeOffService {
  constructor(
    private readonly database: DatabaseService,
    private readonly clock: Clock,
    private readonly caregivers: CaregiversService
  ) {}

  async upcoming(caregiverId: string): Promise<TimeOffEntry[]> {
    const rows = await this.database.rows<EntryRow>(
      entriesWhere(sql`away.caregiver_id = ${caregiverId} AND away.ends_at > ${this.clock.now()}`),
      { prepared: true }
    );
    return rows.map(toEntry);
  }

  /** Adding the same period again only changes its reason. */
  add(caregiverId: string, { start, end, reason }: NewTimeOff): Promise<TimeOffEntry> {
    return this.database.transaction(async (tx) => {
      if (end <= tx.now) throw Refusal.invalid({ end: 'This time has already passed' });
      await this.caregivers.lockActive(tx, caregiverId);
      await tx.manager.delete(TimeOff, { caregiverId, endsAt: LessThanOrEqual(tx.now) });
      const period = { caregiverId, startsAt: start, endsAt: end };
      const id = (await tx.manager.findOneBy(TimeOff, period))?.id ?? newId();
      await tx.manager.upsert(TimeOff, { id, ...period, reason }, ['id']);
      if ((await tx.manager.countBy(TimeOff, { caregiverId })) > MOST_TIME_OFF_ENTRIES) {
        throw Refusal.conflict(
          'too_much_time_off',
          `You can plan up to ${MOST_TIME_OFF_ENTRIES} periods of time off. Remove one first.`
        );
      }
      return toEntry(await tx.one<EntryRow>(entriesWhere(sql`away.id = ${id}`)));
    });
  }

  remove(caregiverId: string, id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { affected } = await tx.manager.delete(TimeOff, { id, caregiverId });
      if (!affected) throw Refusal.notFound('time off');
    });
  }
}
