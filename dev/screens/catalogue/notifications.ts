import { HOUR_MS, notificationRoutes, shifted } from '@tendnest/shared';
import {
  bookSession,
  cancelSession,
  completeSession,
  newCaregiver,
  newClient,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  await app('empty', { as: client, screen: 'Notifications', fetches: true });

  const caregiver = await newCaregiver(stack);
  await setUsualWeek(caregiver);
  const start = shifted(stack.clock.now(), 2 * HOUR_MS);
  const today = await bookSession(client, caregiver, { start });
  const tomorrow = await bookSession(client, caregiver, {
    start: shifted(start, 24 * HOUR_MS),
  });
  await client.call(notificationRoutes.markAllRead);
  await completeSession(stack, caregiver, today);
  await cancelSession(caregiver, tomorrow);
  await app('inbox', { as: client, screen: 'Notifications' });
};

export default catalogue;
