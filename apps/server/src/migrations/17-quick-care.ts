import { sqlMigration } from './sql-migration';

export const quickCare = sqlMigration(
  'QuickCare1799280000017',
  `
  -- Who was told of a request that is still open.
  CREATE TABLE quick_care_alerts (
    caregiver_id uuid NOT NULL,
    job_id uuid NOT NULL REFERENCES jobs,
    PRIMARY KEY (caregiver_id, job_id)
  );
  CREATE INDEX quick_care_alerts_of_job ON quick_care_alerts (job_id);
  `
);
