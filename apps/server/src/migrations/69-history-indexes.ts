import { sqlMigration } from './sql-migration';

const keptChargesOf = (side: string): string => `
  CREATE INDEX charges_kept_by_${side} ON charges (
    ${side}_id, month_stand_in(starts_at), time_zone,
    amount, fee_percent, due_amount, captured_amount, refunded_amount, (items::text)
  ) INCLUDE (starts_at, items, reference)
  WHERE due_amount > 0 AND captured_amount > refunded_amount`;

export const historyIndexes = sqlMigration(
  'HistoryIndexes1799280000069',
  `
  -- An instant that is in the same month as this one on every zone's clocks: the 15th, unless a
  -- month is turning somewhere. An index of local months would depend on the zones that are installed.
  CREATE FUNCTION month_stand_in(instant timestamptz) RETURNS timestamptz
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN CASE date_trunc('month', instant AT TIME ZONE 'UTC' - interval '12 hours')
      WHEN date_trunc('month', instant AT TIME ZONE 'UTC' + interval '14 hours')
      THEN (date_trunc('month', instant AT TIME ZONE 'UTC') + interval '14 days') AT TIME ZONE 'UTC'
      ELSE instant END;
  ${keptChargesOf('payer')};
  ${keptChargesOf('payee')};

  -- As part of the key, an amount that recurs is stored and compared once.
  DROP INDEX ledger_lines_member_id_account_amount_idx;
  CREATE INDEX ledger_lines_of_member ON ledger_lines (member_id, account, amount)
    WHERE member_id IS NOT NULL;
  `
);
