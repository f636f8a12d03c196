import { Injectable } from '@nestjs/common';
import { DAY_MS, type calendarFitSchema, type Interval, type Position } from '@tendnest/shared';
import sql from 'sql-template-tag';
import type { z } from 'zod';
import { promisedSessions, ReservationsService } from '#modules/availability';
import { DatabaseService } from '#platform';
import type { Job } from '../job.entity';
import { tightJourneys } from '../timetable/journeys.rules';

type Fit = z.output<typeof calendarFitSchema>;
type Visit = Interval & Position & { id: string };
/** One that is only promised has no id yet. */
type BookedVisit = Interval & Position & { id: string | null; bookingId: string };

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
  ): Promise<Fit> {
    if (sessions.length === 0) return { clashes: [], tightJourneys: [] };
    const [clashes, booked] = await Promise.all([
      this.reservations.clashes(this.database, caregiverId, sessions),
      this.bookedAround(caregiverId, sessions),
    ]);
    const lost = new Set(
      clashes.filter(({ reason }) => reason !== 'outside_week').map(({ start }) => start)
    );
    const possible = sessions.filter(({ start }) => !lost.has(start));
    const area = { lat: areaLat, lng: areaLng };
    return { clashes, tightJourneys: tightJourneys(possible, area, booked) };
  }

  /** Which of a booking's sessions could not be reached in time, were they at these times and places. */
  async tightIfMoved(
    { id: bookingId, caregiverId }: { id: string; caregiverId: string },
    moved: Visit[]
  ): Promise<Fit['tightJourneys']> {
    if (moved.length === 0) return [];
    const movedIds = new Set(moved.map(({ id }) => id));
    const booked = await this.bookedAround(caregiverId, moved);
    const staying = booked.filter((visit) =>
      visit.id ? !movedIds.has(visit.id) : visit.bookingId !== bookingId
    );
    return moved.flatMap((visit) => tightJourneys([visit], visit, staying));
  }

  private bookedAround(caregiverId: string, sessions: Interval[]): Promise<BookedVisit[]> {
    const from = new Date(Math.min(...sessions.map(({ start }) => start.getTime())) - DAY_MS);
    const until = new Date(Math.max(...sessions.map(({ end }) => end.getTime())) + DAY_MS);
    return this.database.rows<BookedVisit>(
      sql`SELECT s.id, s.booking_id, r.starts_at AS start, r.ends_at AS "end",
            coalesce((s.address -> 'lat')::float8, j.lat) AS lat,
            coalesce((s.address -> 'lng')::float8, j.lng) AS lng
          FROM reserved_time r
          JOIN sessions s ON s.id = r.session_id
          JOIN bookings b ON b.id = s.booking_id
          JOIN jobs j ON j.id = b.job_id
          WHERE r.caregiver_id = ${caregiverId} AND b.status = 'confirmed'
            AND r.ends_at > ${from}
            AND r.starts_at < ${until}
          UNION ALL
          SELECT NULL, b.id, p.starts_at, p.ends_at, j.lat, j.lng
          FROM (${promisedSessions({ caregiverId, start: from, end: until })}) p
          JOIN bookings b ON b.id = p.booking_id
          JOIN jobs j ON j.id = b.job_id
          WHERE b.status = 'confirmed'
          ORDER BY start`,
      { prepared: true }
    );
  }
}
