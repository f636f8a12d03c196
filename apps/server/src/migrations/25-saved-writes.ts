import { sqlMigration } from './sql-migration';

export const savedWrites = sqlMigration(
  'SavedWrites1799280000025',
  `
  CREATE TABLE saved_writes (
    caller_id uuid NOT NULL,
    key text NOT NULL,
    route text NOT NULL,
    fingerprint text NOT NULL,
    subject_id uuid,
    answer text,
    expires_at timestamptz,
    PRIMARY KEY (caller_id, key)
  );
  CREATE INDEX saved_writes_expiry ON saved_writes (expires_at) WHERE expires_at IS NOT NULL;

  INSERT INTO saved_writes (caller_id, key, route, fingerprint, subject_id)
  SELECT client_id, request_key, CASE WHEN urgent THEN 'POST /quick-care' ELSE 'POST /jobs' END, '', id
  FROM jobs
  WHERE request_key IS NOT NULL AND client_id IN (SELECT id FROM users WHERE deleted_at IS NULL);

  ALTER TABLE jobs DROP COLUMN request_key;
  `
);
