import { sqlMigration } from './sql-migration';

export const sessionAccounts = sqlMigration(
  'SessionAccounts1799280000023',
  `
  ALTER TABLE charges
    ADD fee_percent int NOT NULL DEFAULT 10 CHECK (fee_percent BETWEEN 0 AND 100),
    ADD items jsonb NOT NULL DEFAULT '[]',
    ADD reductions jsonb NOT NULL DEFAULT '[]',
    ADD charged_back_amount int NOT NULL DEFAULT 0,
    ADD refund_failed boolean NOT NULL DEFAULT false;
  ALTER TABLE charges ALTER fee_percent DROP DEFAULT, ALTER items DROP DEFAULT;

  DROP INDEX charges_payee_id_starts_at_id_idx1;
  CREATE INDEX charges_earned ON charges (payee_id, starts_at, id)
    WHERE due_amount > 0 OR captured_amount > 0
      OR reductions @> '[{"reason": "written_off"}]' OR reductions @> '[{"reason": "dispute"}]';
  CREATE INDEX charges_uncollected ON charges (payee_id) WHERE due_amount > captured_amount;
  CREATE INDEX ledger_lines_available ON ledger_lines (member_id, at) WHERE account = 'available';

  -- Each reason is read back from what happened to the session.
  WITH known AS (
    SELECT c.id, c.amount, coalesce(b.rate, j.rate) AS rate, coalesce(d.returned, 0) AS returned,
      round(extract(epoch FROM c.ends_at - c.starts_at) / 60)::int AS minutes,
      coalesce(c.due_amount, CASE s.status WHEN 'missed' THEN 0 ELSE s.amount END, c.amount) AS asked,
      s.amount AS on_arrival,
      CASE
        WHEN s.id IS NULL THEN 'not_booked'
        WHEN s.check_in_at IS NOT NULL THEN 'late_arrival'
        WHEN s.status = 'missed' OR s.attendance = 'no_show' THEN 'missed'
        WHEN s.cancel_reason = 'client' AND s.closed_at >= s.starts_at - interval '24 hours'
          THEN 'cancelled_late'
        ELSE 'cancelled'
      END AS reason
    FROM charges c
    LEFT JOIN sessions s ON s.id = c.reference
    LEFT JOIN disputes d ON d.session_id = c.reference
    LEFT JOIN bookings b ON b.id = c.order_id
    LEFT JOIN jobs j ON j.id = c.order_id
  ), priced AS (
    SELECT *, greatest(asked, CASE reason
      WHEN 'late_arrival' THEN on_arrival
      WHEN 'cancelled_late' THEN (amount + 1) / 2
      ELSE 0 END) AS price
    FROM known
  )
  UPDATE charges c SET
    items = jsonb_build_array(jsonb_strip_nulls(jsonb_build_object(
      'kind', 'care', 'amount', c.amount, 'bearsFee', true, 'minutes', minutes, 'hourlyRate', rate))),
    reductions = (
      SELECT coalesce(jsonb_agg(jsonb_build_object('reason', why, 'amount', cents) ORDER BY place), '[]')
      FROM (VALUES
        (1, reason, c.amount - price),
        (2, 'dispute', least(returned, price - asked)),
        (3, CASE WHEN c.captured_amount > 0 THEN 'refund' ELSE 'written_off' END, price - asked - returned)
      ) steps (place, why, cents)
      WHERE cents > 0),
    charged_back_amount = (
      SELECT coalesce(sum((chargeback ->> 'amount')::int), 0)
      FROM holds, jsonb_array_elements(chargebacks) chargeback
      WHERE charge_id = c.id AND chargeback ->> 'state' = 'lost'),
    refund_failed = EXISTS (SELECT FROM refunds WHERE charge_id = c.id AND state = 'failed'),
    -- A disputed debt is paused when the charge is next reviewed.
    review_at = CASE WHEN c.disputed AND c.owed_amount > 0 THEN c.activity_at ELSE c.review_at END
  FROM priced WHERE priced.id = c.id;

  -- A refund that is decided and not yet made leaves the earnings and the fee.
  WITH owing AS MATERIALIZED (
    SELECT gen_random_uuid() AS entry_id, charges.*,
      paid - asked AS refund, (paid + 5) / 10 - (asked + 5) / 10 AS fee
    FROM charges, LATERAL (
      SELECT captured_amount - refunded_amount AS paid,
        coalesce(due_amount, amount - (reductions -> 0 ->> 'amount')::int) AS asked) sums
    WHERE paid > asked
  )
  INSERT INTO ledger_lines (entry_id, line, at, kind, charge_id, account, member_id, amount)
  SELECT entry_id, line, (SELECT max(at) FROM ledger_lines), 'Refund due', id, account, member_id, cents
  FROM owing, LATERAL (VALUES
    (1, 'fees', NULL, fee),
    (2, CASE WHEN disputed OR chargeback_open THEN 'frozen' WHEN matured THEN 'available' ELSE 'pending' END,
      payee_id, refund - fee),
    (3, 'refunds_due', payer_id, -refund)
  ) lines (line, account, member_id, cents)
  WHERE cents <> 0;

  -- Checked now, since a table with checks still to run can't be altered by a later migration.
  SET CONSTRAINTS ledger_balances IMMEDIATE;
  SET CONSTRAINTS ledger_balances DEFERRED;
  `
);
