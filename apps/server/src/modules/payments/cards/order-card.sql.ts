import sql, { type Sql } from 'sql-template-tag';

/** The card for an order's next hold: its own while that is on file, and otherwise the default. */
export function orderCardJson(orderId: Sql): Sql {
  return sql`(
    SELECT json_build_object('id', card.id, 'label', card.label, 'failure', card.failure,
      'followsDefault', card.id IS DISTINCT FROM agreed.card_id)
    FROM payment_orders agreed
    JOIN cards card ON card.owner_id = agreed.payer_id AND card.removed_at IS NULL
    WHERE agreed.id = ${orderId} AND (card.id = agreed.card_id OR card.is_default)
    ORDER BY card.is_default LIMIT 1)`;
}
