import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  shifted,
  type calendarFitSchema,
  type Interval,
  type Position,
} from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { ReservationsService } from '#modules/availability';
import { DatabaseService } from '#platform';
import type { Job } from '../job.entity';
import { tightJourneys } from '../timetable/journeys.rules';

@Injectable()
export class CalendarFitViews {
  constructor(
    private readonly database: DatabaseService,
    private readonly reservations: ReservationsService
  ) {}

  /** Which of a job's sessions clash with a caregiver's calendar, or can't be reached in time. */
  async fit(
    caregiverId: string,
    { areaLat, areaLng }: Pick<Job, 'areaLat' | 'areaLng'>,
    sessions: Interval[]
  ): Promise<z.output<typeof calendarFitSchema>> {
    const [first, last] = [sessions.at(0), sessions.at(-1)];
    if (!first || !last) return { clashes: [], tightJourneys: [] };
    const [clashes, booked] = await Promise.all([
      this.reservations.clashesAhead(this.database, caregiverId, sessions),
      this.database.rows<Interval & Position>(
        sql`SELECT r.starts_at AS start, r.ends_at AS "end",
            coalesce((s.address -> 'lat')::float8, j.lat) AS lat,
            coalesce((s.address -> 'lng')::float8, j.lng) AS lng
          FROM reserved_time r
          JOIN sessions s ON s.id = r.session_id
          JOIN bookings b ON b.id = s.booking_id
          JOIN jobs j ON j.id = b.job_id
          WHERE r.caregiver_id = ${caregiverId} AND b.status = 'confirmed'
            AND r.ends_at > ${shifted(first.start, -DAY_MS)}
            AND r.starts_at < ${shifted(last.end, DAY_MS)}
          ORDER BY r.starts_at`,
        { prepared: true }
      ),
    ]);
    const lost = new Set(
      clashes.filter(({ reason }) => reason !== 'outside_week').map(({ start }) => start)
    );
    const possible = sessions.filter(({ start }) => !lost.has(start));
    const area = { lat: areaLat, lng: areaLng };
    return { clashes, tightJourneys: tightJourneys(possible, area, booked) };
  }
}
