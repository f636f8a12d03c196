import { sqlMigration } from './sql-migration';

export const jobTerms = sqlMigration(
  'JobTerms1799280000041',
  `
  ALTER TABLE jobs
    ADD direct boolean NOT NULL DEFAULT false,
    ADD terms_version integer NOT NULL DEFAULT 1,
    DROP CONSTRAINT jobs_status_check,
    ADD CONSTRAINT jobs_status_check
      CHECK (status IN ('awaiting_hold', 'requested', 'open', 'filled', 'closed', 'expired')),
    ADD CONSTRAINT jobs_direct_stay_private CHECK (NOT (direct AND status = 'open'));

  ALTER TABLE applications
    ADD rate integer CHECK (rate > 0),
    ADD asked_again boolean NOT NULL DEFAULT false;
  UPDATE applications SET rate = jobs.rate FROM jobs WHERE jobs.id = job_id;
  ALTER TABLE applications ALTER rate SET NOT NULL;
  `
);
