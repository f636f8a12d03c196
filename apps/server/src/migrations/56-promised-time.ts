import { sqlMigration } from './sql-migration';

export const promisedTime = sqlMigration(
  'PromisedTime1799280000056',
  `
  -- The next start fills it for the bookings that are running.
  CREATE TABLE promised_time (
    booking_id uuid NOT NULL,
    position integer NOT NULL,
    caregiver_id uuid NOT NULL,
    client_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    minutes integer NOT NULL CHECK (minutes > 0),
    PRIMARY KEY (booking_id, position)
  );
  CREATE INDEX promised_time_by_end ON promised_time (caregiver_id, ends_at, starts_at);
  CREATE INDEX promised_time_by_start ON promised_time (starts_at);
  `
);
