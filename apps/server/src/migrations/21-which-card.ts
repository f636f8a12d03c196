import { sqlMigration } from './sql-migration';

export const whichCard = sqlMigration(
  'WhichCard1799280000021',
  `
  -- An order keeps its card only if that card may have been picked in place of the default.
  UPDATE payment_orders agreed SET card_id = NULL
  WHERE card_id IS NOT NULL AND NOT EXISTS (
    SELECT FROM cards own
    JOIN cards other ON other.owner_id = own.owner_id AND other.id <> own.id
    LEFT JOIN LATERAL (
      SELECT entry.id, entry.at FROM charges JOIN charge_moments entry ON entry.charge_id = charges.id
      WHERE charges.order_id = agreed.id AND entry.card_id = own.id
      ORDER BY entry.id LIMIT 1
    ) first_use ON true
    WHERE own.id = agreed.card_id AND own.removed_at IS NULL AND NOT own.is_default
      AND (first_use.id IS NULL
        OR other.id < first_use.id AND coalesce(other.removed_at, 'infinity') > first_use.at));

  ALTER TABLE cards ADD failure text;
  UPDATE cards SET failure = latest.reason
  FROM (
    SELECT DISTINCT ON (card_id) card_id, reason FROM charge_moments
    WHERE kind IN ('held', 'declined', 'capture_failed')
    ORDER BY card_id, at DESC, id DESC
  ) latest
  WHERE latest.card_id = cards.id AND latest.reason IS NOT NULL;
  `
);
