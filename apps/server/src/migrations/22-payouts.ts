import { sqlMigration } from './sql-migration';

export const payouts = sqlMigration(
  'Payouts1799280000022',
  `
  ALTER TABLE payout_accounts
    DROP COLUMN status,
    ADD COLUMN customer_id text,
    ADD COLUMN paused boolean NOT NULL DEFAULT false,
    ADD COLUMN withheld boolean NOT NULL DEFAULT false,
    ADD COLUMN released_amount int NOT NULL DEFAULT 0,
    ADD COLUMN ask_for_details_at timestamptz;
  ALTER TABLE payout_accounts ADD COLUMN status text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN customer_id IS NOT NULL AND NOT failing THEN 'active'
    WHEN method_id IS NOT NULL OR link_expires_at IS NOT NULL THEN 'pending'
    ELSE 'none' END) STORED;
  CREATE INDEX ON payout_accounts (ask_for_details_at) WHERE ask_for_details_at IS NOT NULL;

  -- No processor pays an account that was stored without its owner's name and address.
  UPDATE payout_accounts SET ask_for_details_at = 'epoch' WHERE method_id IS NOT NULL;

  INSERT INTO payout_accounts (id, withheld, pay_out_at)
  SELECT id, true, suspended_at FROM users
  WHERE role = 'caregiver' AND suspended_at IS NOT NULL
    AND (deleted_at IS NULL OR id IN (SELECT id FROM payout_accounts))
  ON CONFLICT (id) DO UPDATE SET withheld = true, pay_out_at = excluded.pay_out_at;

  ALTER TABLE payouts
    DROP CONSTRAINT payouts_state_check,
    DROP CONSTRAINT payouts_amount_check,
    ADD CHECK (state IN ('unsent', 'waiting', 'doubtful', 'done', 'failed')),
    ADD CHECK (amount > 0 OR (amount = 0 AND state = 'unsent')),
    ALTER COLUMN state DROP DEFAULT,
    ADD COLUMN sequence int,
    ADD COLUMN customer_id text,
    ADD COLUMN provider_error text,
    ADD COLUMN final_at_provider boolean;
  UPDATE payouts SET sequence = numbered.position, final_at_provider = state <> 'waiting'
  FROM (
    SELECT id, row_number() OVER (PARTITION BY payee_id ORDER BY created_at, id) AS position
    FROM payouts) numbered
  WHERE numbered.id = payouts.id;
  ALTER TABLE payouts
    ALTER COLUMN sequence SET NOT NULL,
    ALTER COLUMN final_at_provider SET NOT NULL,
    ADD UNIQUE (payee_id, sequence);
  CREATE UNIQUE INDEX one_unsent_payout ON payouts (payee_id) WHERE state = 'unsent';
  CREATE INDEX ON payouts (created_at, id);

  ALTER TABLE refunds ADD COLUMN closed_by_hand boolean NOT NULL DEFAULT false;

  CREATE TABLE webhook_probes (id uuid PRIMARY KEY, heard boolean NOT NULL);
  `
);
