import { sqlMigration } from './sql-migration';

export const quickReads = sqlMigration(
  'QuickReads1799280000062',
  `
  -- The mask holds every language but English.
  CREATE INDEX search_by_language ON search_entries (area, care, (traits & 549755812864))
    INCLUDE (star_tenths, traits, week_blocks, x, y, z, reach, hourly_rate, caregiver_id, time_zone)
    WHERE traits & 549755812864 > 0;

  DROP INDEX jobs_in_feed;
  CREATE INDEX jobs_in_feed ON jobs (area_at(area_lat, area_lng), urgent, id, area_lat, area_lng)
    INCLUDE (client_id, expires_at, verified_only, care_type) WHERE status = 'open';
  CREATE INDEX applications_outside_feed ON applications (caregiver_id, status)
    WHERE status IN ('invited', 'declined');

  DROP INDEX sessions_completed_together;
  CREATE INDEX sessions_completed_together ON sessions (client_id, caregiver_id)
    WHERE status = 'completed';
  CREATE INDEX sessions_cancelled_by_client ON sessions (client_id, closed_at)
    WHERE cancel_reason = 'client';
  CREATE INDEX charges_not_kept ON charges (payer_id)
    WHERE position = 0 AND due_amount IS NOT NULL AND captured_amount <= refunded_amount;
  `
);
