import { sqlMigration } from './sql-migration';

export const bookingRequests = sqlMigration(
  'BookingRequests1799280000045',
  `
  CREATE TABLE booking_requests (
    id uuid PRIMARY KEY REFERENCES jobs,
    caregiver_id uuid NOT NULL REFERENCES users,
    sessions jsonb NOT NULL,
    sent boolean NOT NULL DEFAULT false,
    declined boolean NOT NULL DEFAULT false,
    named_rate integer CHECK (named_rate > 0),
    note text NOT NULL DEFAULT ''
  );
  CREATE INDEX booking_requests_of_caregiver ON booking_requests (caregiver_id);
  CREATE INDEX jobs_requested ON jobs (client_id)
    WHERE direct AND status IN ('awaiting_hold', 'requested');
  `
);
