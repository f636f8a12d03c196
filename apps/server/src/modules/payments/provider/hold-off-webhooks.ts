import type { Tx } from '#platform';
import type { ProviderOperation } from './provider-operation.entity';

/**
 * Counts the row's webhooks so far, and makes any other wait for the commit. A webhook takes no
 * payer's lock, so the look-up that it asks for would otherwise be overwritten by this transaction.
 */
export async function holdOffWebhooks(
  tx: Tx,
  entity: new () => ProviderOperation,
  row: ProviderOperation
): Promise<void> {
  const { webhookCount } = await tx.manager.findOneOrFail(entity, {
    select: { id: true, webhookCount: true },
    where: { id: row.id },
    lock: { mode: 'for_no_key_update' },
  });
  row.webhookCount = webhookCount;
}
