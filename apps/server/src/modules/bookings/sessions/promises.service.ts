import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import sql from 'sql-template-tag';
import { ReservationsService } from '#modules/availability';
import type { Job } from '#modules/jobs';
import { DatabaseService, type Tx } from '#platform';
import type { Booking } from '../booking.entity';
import { promisedTimes } from './unplanned';

const RENEWED_AT_ONCE = 200;

type SeriesRow = Job &
  Pick<Booking, 'caregiverId' | 'breaks' | 'retimings' | 'extendAt'> & {
    seriesId: string;
    goesOn: boolean;
    lastStart: Date;
  };

/** Keeps in each caregiver's calendar the sessions that their repeating bookings have yet to add. */
@Injectable()
export class PromisesService implements OnApplicationBootstrap {
  constructor(
    private readonly database: DatabaseService,
    private readonly reservations: ReservationsService
  ) {}

  /** Call it once a booking has gained sessions, changed its terms or ended. */
  async renew(tx: Tx, bookingIds: string[]): Promise<void> {
    const rows = await tx.rows<SeriesRow>(
      sql`SELECT j.*, b.id AS series_id, b.caregiver_id, b.breaks, b.retimings, b.extend_at,
          b.extend_at IS NOT NULL OR b.status = 'pending_payment' AS goes_on,
          (SELECT max(coalesce(s.moved_from, s.starts_at)) FROM sessions s
            WHERE s.booking_id = b.id) AS last_start
        FROM bookings b JOIN jobs j ON j.id = b.job_id
        WHERE b.id = ANY(${bookingIds}) AND j.weekdays IS NOT NULL`,
      { prepared: true }
    );
    const promises = rows.map((row) => {
      const last = { startsAt: row.lastStart, movedFrom: null };
      const times = row.goesOn ? promisedTimes({ booking: row, job: row, last }, tx.now) : [];
      return { ...row, bookingId: row.seriesId, times };
    });
    await this.reservations.promise(tx, promises);
  }

  /** A database from an earlier release has running bookings with no promises. */
  async onApplicationBootstrap(): Promise<void> {
    const { missing } = await this.database.one<{ missing: string[] }>(sql`
      SELECT ARRAY(
        SELECT id FROM bookings
        WHERE extend_at IS NOT NULL AND NOT EXISTS (SELECT FROM promised_time WHERE booking_id = id)
      ) AS missing`);
    while (missing.length > 0) {
      const batch = missing.splice(-RENEWED_AT_ONCE);
      await this.database.transaction(async (tx) => {
        await tx.rows(
          sql`SELECT FROM bookings WHERE id = ANY(${batch}) ORDER BY id FOR NO KEY UPDATE`
        );
        await this.renew(tx, batch);
      });
    }
  }
}
