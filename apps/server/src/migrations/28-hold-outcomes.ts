import { sqlMigration } from './sql-migration';

export const holdOutcomes = sqlMigration(
  'HoldOutcomes1799280000028',
  `
  ALTER TABLE holds
    ADD on_session boolean NOT NULL DEFAULT false,
    DROP CONSTRAINT holds_state_check,
    ADD CONSTRAINT holds_state_check CHECK (state IN ('unsent', 'sent', 'challenged', 'held',
      'captured', 'declined', 'capture_failed', 'lapsed', 'released', 'release_failed'));

  UPDATE holds SET chargebacks = (
    SELECT jsonb_agg(chargeback || '{"stage": 0}') FROM jsonb_array_elements(chargebacks) chargeback)
  WHERE chargebacks <> '[]';

  ALTER TABLE charges ADD unexpected_amount int NOT NULL DEFAULT 0 CHECK (unexpected_amount >= 0);
  `
);
