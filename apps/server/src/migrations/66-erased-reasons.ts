import { sqlMigration } from './sql-migration';

const ERASED = `'The reason was erased with a member''s account.'`;

export const erasedReasons = sqlMigration(
  'ErasedReasons1799280000066',
  `
  ALTER TABLE audit_entries ADD check_at timestamptz;
  CREATE INDEX ON audit_entries (check_at) WHERE check_at IS NOT NULL;

  CREATE TEMPORARY TABLE former ON COMMIT DROP AS SELECT id FROM users WHERE deleted_at IS NOT NULL;
  ALTER TABLE former ADD PRIMARY KEY (id);

  UPDATE audit_entries SET summary = split_part(summary, ': ', 1) || '. ' || ${ERASED}
  WHERE id IN (
    SELECT id FROM audit_entries, unnest(member_ids) member_id
    WHERE summary LIKE '%: %' AND action NOT IN ('money.settle', 'dispute.decide')
      AND member_id IN (TABLE former));

  UPDATE disputes SET decision_note = ${ERASED}
  WHERE decided_at IS NOT NULL AND (client_id IN (TABLE former) OR caregiver_id IN (TABLE former));

  UPDATE incidents SET excuse = ${ERASED} FROM sessions s
  WHERE s.id = incidents.id AND excuse IS NOT NULL
    AND (s.client_id IN (TABLE former) OR s.caregiver_id IN (TABLE former));

  -- The author's copy of a removal's reason goes with the other member of the chat or review.
  UPDATE notifications n SET about_id =
    CASE r.kind WHEN 'review' THEN v.caregiver_id WHEN 'reply' THEN v.client_id ELSE r.reporter_id END
  FROM reports r LEFT JOIN reviews v ON v.id = r.subject_id
  WHERE r.kind IN ('message', 'review', 'reply') AND n.user_id = r.author_id
    AND n.kind = 'content_removed' AND n.title = 'We removed your ' || r.kind
    AND (n.body = r.decision
      OR (r.status = 'restored' AND n.created_at BETWEEN r.created_at AND r.decided_at));
  DELETE FROM notifications WHERE kind = 'content_removed' AND about_id IN (TABLE former);

  UPDATE reports SET decision =
    CASE status WHEN 'removed' THEN split_part(decision, '. ', 1) || '. ' ELSE '' END || ${ERASED}
  WHERE id IN (
    SELECT r.id FROM reports r LEFT JOIN reviews v ON v.id = r.subject_id,
      unnest(ARRAY[author_id, reporter_id, client_id, caregiver_id]) member_id
    WHERE decided_at IS NOT NULL AND member_id IN (TABLE former));
  `
);
