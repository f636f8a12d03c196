import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { DatabaseService } from '#platform';
import type { ClashReason } from './is-free.sql';
import { bookedHours, hoursOff, usualHours } from './taken-time.sql';

/** In epoch milliseconds, since a few months hold hundreds. */
export type Stretch = [start: number, end: number];

/** For each reason why a caregiver may not be free, when it holds: in order, and apart. */
export type ClosedTimes = Record<ClashReason, Stretch[]>;

const ASKED = { caregiverId: sql`asked.id`, start: sql`asked.opens`, end: sql`asked.closes` };

const stretchesOf = (hours: Sql): Sql => sql`ARRAY(
  SELECT ARRAY[1000 * date_part('epoch', lower(stretch)), 1000 * date_part('epoch', upper(stretch))]::bigint[]
  FROM unnest(${hours}) stretch)`;

const CLOSED_JSON = sql`json_build_object(
  'booked', ${stretchesOf(bookedHours(ASKED))},
  'time_off', ${stretchesOf(hoursOff(ASKED))},
  'outside_week', ${stretchesOf(sql`multirange(tstzrange(asked.opens, asked.closes)) - ${usualHours(ASKED)}`)})`;

/** A caregiver's whole calendar, for a reader that does not yet know which times it will ask about. */
@Injectable()
export class ClosedTimesViews {
  constructor(private readonly database: DatabaseService) {}

  async between(caregiverId: string, start: Date, end: Date): Promise<ClosedTimes> {
    const { closed } = await this.database.one<{ closed: ClosedTimes }>(
      sql`SELECT ${CLOSED_JSON} AS closed
        FROM (SELECT ${caregiverId}::uuid, ${start}::timestamptz, ${end}::timestamptz) asked (id, opens, closes)`,
      { prepared: true }
    );
    return closed;
  }
}
