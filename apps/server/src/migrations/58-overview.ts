import { sqlMigration } from './sql-migration';

export const overview = sqlMigration(
  'Overview1799280000058',
  `
  -- The column matters only while a job is open, so only open jobs are rewritten.
  ALTER TABLE jobs ADD COLUMN applied_to boolean NOT NULL DEFAULT true;
  ALTER TABLE jobs ALTER applied_to SET DEFAULT false;
  UPDATE jobs j SET applied_to = false WHERE status = 'open' AND NOT EXISTS (
    SELECT FROM applications a
    WHERE a.job_id = j.id AND (NOT a.invited OR a.status = 'applied' OR a.asked_again OR a.note <> ''))
    AND NOT EXISTS (SELECT FROM bookings WHERE job_id = j.id);

  CREATE INDEX sessions_live ON sessions (ends_at, id) WHERE status = 'in_progress';
  CREATE INDEX sessions_missed ON sessions (ends_at, id)
    WHERE status = 'missed' OR (status = 'cancelled' AND attendance = 'no_show');
  CREATE INDEX charges_unsecured ON charges (starts_at, reference)
    WHERE NOT secured AND due_amount IS NULL AND position = 0;
  CREATE INDEX jobs_asking ON jobs (expires_at, id)
    WHERE status = 'requested' OR (status = 'open' AND urgent);
  CREATE INDEX jobs_unanswered ON jobs (starts_at, id)
    WHERE status = 'open' AND NOT urgent AND NOT applied_to;
  CREATE INDEX jobs_posted ON jobs (created_at) WHERE NOT urgent AND NOT direct;
  CREATE INDEX bookings_confirmed ON bookings (confirmed_at) WHERE confirmed_at IS NOT NULL;

  CREATE TABLE weekly_totals (
    id date PRIMARY KEY,
    bookings integer NOT NULL DEFAULT 0,
    fees bigint NOT NULL DEFAULT 0,
    jobs_posted integer NOT NULL DEFAULT 0,
    jobs_filled integer NOT NULL DEFAULT 0,
    jobs_open integer NOT NULL DEFAULT 0,
    families integer NOT NULL DEFAULT 0,
    returning_families integer NOT NULL DEFAULT 0,
    counted_at timestamptz,
    recount_at timestamptz
  );
  CREATE INDEX weekly_totals_due ON weekly_totals (recount_at) WHERE recount_at IS NOT NULL;
  `
);
