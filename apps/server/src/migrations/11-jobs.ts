import { sqlMigration } from './sql-migration';

export const jobs = sqlMigration(
  'Jobs1799280000011',
  `
  CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    client_id uuid NOT NULL REFERENCES users,
    request_key text,
    care_type text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('one_off', 'recurring', 'long_term')),
    urgent boolean NOT NULL DEFAULT false,
    verified_only boolean NOT NULL DEFAULT false,
    title text NOT NULL,
    description text NOT NULL,
    dependant_ids uuid[] NOT NULL,
    street text NOT NULL,
    town text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    area_lat double precision NOT NULL,
    area_lng double precision NOT NULL,
    time_zone text NOT NULL,
    starts_at timestamptz NOT NULL,
    start_time time NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min BETWEEN 30 AND 2880),
    weekdays integer[],
    repeats_until date,
    ends_at timestamptz,
    rate integer NOT NULL CHECK (rate > 0),
    status text NOT NULL
      CHECK (status IN ('awaiting_hold', 'open', 'filled', 'closed', 'expired')),
    booking_id uuid,
    hire_confirmed boolean NOT NULL DEFAULT false,
    removed boolean NOT NULL DEFAULT false,
    expires_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((kind = 'one_off') = (weekdays IS NULL)),
    CHECK ((status = 'filled') = (booking_id IS NOT NULL))
  );
  CREATE INDEX jobs_of_client ON jobs (client_id, id);
  CREATE UNIQUE INDEX jobs_once_per_request ON jobs (client_id, request_key)
    WHERE request_key IS NOT NULL;
  CREATE INDEX jobs_expiring ON jobs (expires_at) WHERE expires_at IS NOT NULL;

  CREATE TABLE applications (
    id uuid PRIMARY KEY,
    job_id uuid NOT NULL REFERENCES jobs,
    caregiver_id uuid NOT NULL REFERENCES users,
    status text NOT NULL
      CHECK (status IN ('invited', 'applied', 'accepted', 'declined', 'withdrawn')),
    invited boolean NOT NULL DEFAULT false,
    note text NOT NULL DEFAULT '',
    invitation_note text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    UNIQUE (job_id, caregiver_id)
  );
  CREATE INDEX applications_of_job ON applications (job_id, id);
  CREATE INDEX applications_of_caregiver ON applications (caregiver_id, id);
  CREATE UNIQUE INDEX applications_one_accepted ON applications (job_id) WHERE status = 'accepted';
  `
);
