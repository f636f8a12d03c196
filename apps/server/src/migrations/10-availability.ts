import { sqlMigration } from './sql-migration';

export const availability = sqlMigration(
  'Availability1799280000010',
  `
  -- Wall-clock minutes from Sunday 00:00. A caregiver with no slots has no row.
  CREATE TABLE usual_weeks (
    caregiver_id uuid NOT NULL REFERENCES users,
    minutes int4multirange NOT NULL
      CHECK (NOT isempty(minutes) AND minutes <@ int4range(0, 10080)),
    PRIMARY KEY (caregiver_id) INCLUDE (minutes)
  );

  CREATE TABLE time_off (
    id uuid PRIMARY KEY,
    caregiver_id uuid NOT NULL REFERENCES users,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    reason text NOT NULL,
    UNIQUE (caregiver_id, ends_at, starts_at)
  );

  CREATE TABLE reserved_time (
    session_id uuid PRIMARY KEY,
    caregiver_id uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL REFERENCES users,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    CONSTRAINT no_double_booking
      EXCLUDE USING gist (caregiver_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
  );
  CREATE INDEX reserved_time_by_end ON reserved_time (caregiver_id, ends_at, starts_at);

  -- The minutes of the week that a zone's wall clock shows during an interval.
  CREATE FUNCTION week_minutes(starts timestamptz, ends timestamptz, zone text)
  RETURNS int4multirange LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
  DECLARE
    a_sunday constant timestamp := '1899-12-31';
    tick constant interval := '1 microsecond';
    opening timestamp := starts AT TIME ZONE zone;
    closing timestamp := (ends - tick) AT TIME ZONE zone;
    first_minute int := date_part('epoch', date_trunc('minute', opening) - a_sunday) / 60;
    last_minute int := date_part('epoch', date_trunc('minute', closing) - a_sunday) / 60;
    low int := first_minute % 10080;
    high int := low + last_minute - first_minute + 1;
    middle timestamptz;
  BEGIN
    -- The clocks change on the way: halve the interval until each part lies on one side.
    IF closing - opening <> ends - tick - starts THEN
      middle := starts + date_part('epoch', ends - starts) / 2 * interval '1 second';
      RETURN week_minutes(starts, middle, zone) + week_minutes(middle, ends, zone);
    END IF;
    RETURN int4multirange(
      int4range(low, least(high, 10080)),
      int4range(0, least(greatest(high - 10080, 0), 10080))
    );
  END $$;
  `
);
