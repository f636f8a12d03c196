import { sqlMigration } from './sql-migration';

export const auditContext = sqlMigration(
  'AuditContext1799280000054',
  `
  ALTER TABLE audit_entries ADD member_ids uuid[] NOT NULL DEFAULT '{}', ADD matter jsonb;

  UPDATE audit_entries SET member_ids = found.member_ids,
    matter = CASE WHEN type IS NOT NULL THEN jsonb_build_object('type', type, 'id', matter_id) END
  FROM (
    SELECT id, ARRAY[id] AS member_ids, NULL AS type, id AS matter_id FROM users
    UNION ALL SELECT id, ARRAY[client_id, caregiver_id], 'session', id FROM sessions
    UNION ALL SELECT id, ARRAY[client_id, caregiver_id], 'dispute', id FROM disputes
    UNION ALL SELECT id, ARRAY[payee_id], 'payout', id FROM payouts
    UNION ALL SELECT id, '{}', 'ad', id FROM ads
    UNION ALL SELECT id, '{}', 'support', id FROM support_requests
  ) found WHERE found.id = subject_id;

  UPDATE audit_entries SET member_ids = array_remove(ARRAY[payer_id, payee_id], NULL),
    matter = CASE WHEN payee_id IS NOT NULL THEN jsonb_build_object('type', 'session', 'id', reference) END
  FROM charges WHERE action LIKE 'money.%' AND charges.id = coalesce(
    (SELECT charge_id FROM holds WHERE id = subject_id),
    (SELECT charge_id FROM refunds WHERE id = subject_id), subject_id);

  CREATE INDEX audit_entries_of_member ON audit_entries USING gin (member_ids);
  `
);
