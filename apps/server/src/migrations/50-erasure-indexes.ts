import { sqlMigration } from './sql-migration';

export const erasureIndexes = sqlMigration(
  'ErasureIndexes1799280000050',
  `
  -- Closing an account looks through the answers that are kept, and not the key of every job ever posted.
  CREATE INDEX saved_writes_with_answer ON saved_writes (caller_id) WHERE answer IS NOT NULL;
  CREATE INDEX open_proposals_of_client ON proposals (client_id) WHERE closed_at IS NULL;
  `
);
