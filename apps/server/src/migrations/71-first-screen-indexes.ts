import { sqlMigration } from './sql-migration';

export const firstScreenIndexes = sqlMigration(
  'FirstScreenIndexes1799280000071',
  `
  CREATE INDEX extras_awaiting_client ON extras (client_id)
    WHERE status = 'pending' AND asked_by = 'caregiver';
  CREATE INDEX extras_awaiting_caregiver ON extras (caregiver_id)
    WHERE status = 'pending' AND asked_by = 'client';
  CREATE INDEX open_proposals_of_caregiver ON proposals (caregiver_id) WHERE closed_at IS NULL;
  CREATE INDEX sessions_let_down ON sessions (client_id)
    WHERE attendance IN ('no_show', 'late_cancellation');
  `
);
