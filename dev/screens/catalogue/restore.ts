import { ReconciliationService } from '@tendnest/server/modules/payments';
import { pauseMoney } from '@tendnest/server/platform';
import { HOUR_MS, moneyOperatorRoutes, shifted } from '@tendnest/shared';
import { bookSession, newClient, newFreeCaregiver, newOperator } from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, desk }) => {
  const { sandbox, clock } = stack;
  const [operator, client, caregiver] = await Promise.all([
    newOperator(stack),
    newClient(stack),
    newFreeCaregiver(stack),
  ]);
  await bookSession(client, caregiver, { start: shifted(clock.now(), 20 * HOUR_MS) });
  const start = clock.now();
  await stack.advance(16 * HOUR_MS);
  await stack.database.transaction((tx) => pauseMoney(tx, start));
  await desk('paused', { as: operator, path: '/bookings', fetches: true });

  for (const payment of sandbox.paymentsOf(client.id)) {
    const stranger = { id: `hold_${'1'.repeat(25)}`, customerId: 'stranger', reference: undefined };
    sandbox.books.payments.save({ ...payment, ...stranger });
    sandbox.payments.capture(payment.id, payment.amount / 2);
  }
  await stack.server.get(ReconciliationService).run({ start, end: clock.now() }, () => {});
  for (const { id, kind } of (await operator.call(moneyOperatorRoutes.concerns)).items) {
    await desk(kind.replace('_', '-'), {
      as: operator,
      path: `/attention?id=${id}`,
      fetches: true,
    });
  }
};

export default catalogue;
