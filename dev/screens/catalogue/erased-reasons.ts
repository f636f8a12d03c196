import { DAY_MS, sessionRoutes } from '@tendnest/shared';
import {
  attendedSession,
  deleteAccount,
  newClient,
  newFreeCaregiver,
  newOperator,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, desk }) => {
  const [client, caregiver, operator] = await Promise.all([
    newClient(stack),
    newFreeCaregiver(stack),
    newOperator(stack),
  ]);
  await operator.call(sessionRoutes.refund, {
    params: await attendedSession(stack, client, caregiver),
    body: { amount: '20.00', reason: 'Maya was unwell, and left an hour early.' },
  });
  await deleteAccount(caregiver);
  await desk('audit-log', { as: operator, path: '/audit-log' });

  await stack.advance(2 * DAY_MS);
  await desk('unclaimed', {
    as: operator,
    path: '/attention',
    async act(window) {
      await window.text('Former member').click();
      await window.tap('Record as paid');
    },
  });
};

export default catalogue;
