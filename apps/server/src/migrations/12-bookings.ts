import { sqlMigration } from './sql-migration';

export const bookings = sqlMigration(
  'Bookings1799280000012',
  `
  CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    rate integer NOT NULL CHECK (rate > 0),
    status text NOT NULL
      CHECK (status IN ('pending_payment', 'confirmed', 'cancelled', 'completed')),
    created_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    expires_at timestamptz,
    extend_at timestamptz,
    end_reason text
  );
  CREATE UNIQUE INDEX bookings_one_live_per_job ON bookings (job_id)
    WHERE status IN ('pending_payment', 'confirmed');
  CREATE INDEX bookings_of_job ON bookings (job_id, id);
  CREATE INDEX bookings_of_client ON bookings (client_id, id);
  CREATE INDEX bookings_of_caregiver ON bookings (caregiver_id, id);
  CREATE INDEX bookings_expiring ON bookings (expires_at) WHERE expires_at IS NOT NULL;
  CREATE INDEX bookings_extending ON bookings (extend_at) WHERE extend_at IS NOT NULL;

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    booking_id uuid NOT NULL REFERENCES bookings,
    client_id uuid NOT NULL,
    caregiver_id uuid NOT NULL,
    care_type text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    amount integer NOT NULL CHECK (amount >= 0),
    status text NOT NULL CHECK (
      status IN ('proposed', 'scheduled', 'in_progress', 'completed', 'missed', 'cancelled')),
    attendance text CHECK (attendance IN ('on_time', 'late', 'no_show', 'late_cancellation')),
    check_in_at timestamptz,
    check_in_lat double precision,
    check_in_lng double precision,
    check_in_distance_m integer,
    arrival_confirmed boolean NOT NULL DEFAULT false,
    check_out_at timestamptz,
    check_out_lat double precision,
    check_out_lng double precision,
    check_out_distance_m integer,
    cancel_reason text,
    closed_at timestamptz,
    due_at timestamptz,
    UNIQUE (booking_id, starts_at),
    CHECK ((check_in_at IS NOT NULL) = (status IN ('in_progress', 'completed')))
  );
  CREATE INDEX sessions_of_client ON sessions (client_id, starts_at, id);
  CREATE INDEX sessions_of_caregiver ON sessions (caregiver_id, starts_at, id);
  CREATE INDEX open_sessions_of_client ON sessions (client_id, starts_at, id)
    WHERE closed_at IS NULL;
  CREATE INDEX open_sessions_of_caregiver ON sessions (caregiver_id, starts_at, id)
    WHERE closed_at IS NULL;
  CREATE INDEX sessions_completed_together ON sessions (caregiver_id, client_id)
    WHERE status = 'completed';
  CREATE INDEX sessions_by_receipt_number ON sessions (right(id::text, 10));
  CREATE INDEX sessions_due ON sessions (due_at) WHERE due_at IS NOT NULL;
  `
);
