import { sqlMigration } from './sql-migration';

export const visitReports = sqlMigration(
  'VisitReports1799280000047',
  `
  CREATE TABLE visit_reports (
    session_id uuid PRIMARY KEY REFERENCES sessions,
    client_id uuid NOT NULL REFERENCES users,
    caregiver_id uuid NOT NULL REFERENCES users,
    chips text[] NOT NULL,
    note text NOT NULL,
    photos jsonb NOT NULL,
    sent_at timestamptz NOT NULL,
    operators_only boolean NOT NULL DEFAULT false
  );
  CREATE INDEX visit_reports_of_client ON visit_reports (client_id);
  CREATE INDEX visit_reports_of_caregiver ON visit_reports (caregiver_id);
  `
);
