import { caregiverRoutes } from '@tendnest/shared';
import {
  addCard,
  applyTo,
  confirmEmail,
  invite,
  newCaregiver,
  newClient,
  postJob,
  requestQuickCare,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const caregiver = await newCaregiver(stack, { home: { lat: 43.68, lng: -70.29 } });
  const scene = { as: caregiver, screen: 'JobsFeed' };
  await setUsualWeek(caregiver);
  await app('empty', { ...scene, fetches: true });

  await confirmEmail(stack, caregiver);
  const client = await newClient(stack);
  await applyTo(caregiver, await postJob(client, { start: '2027-03-06T18:00' }));
  const nanny = await postJob(client, {
    careType: 'nanny',
    title: 'After-school nanny for a four-year-old',
    start: '2027-03-08T14:30',
    rate: '23.50',
    recurrence: { weekdays: [1, 2, 3, 4, 5] },
  });
  await setUsualWeek(caregiver, []);
  await app('no-availability', scene);

  await setUsualWeek(
    caregiver,
    [1, 2, 3].map((weekday) => ({ weekday, startMin: 8 * 60, endMin: 20 * 60 }))
  );
  await invite(client, nanny, caregiver);
  await addCard(client);
  await requestQuickCare(client, { verifiedOnly: false });
  await app('jobs', scene);

  await caregiver.call(caregiverRoutes.change, { body: { paused: true } });
  await app('paused', scene);
  await caregiver.call(caregiverRoutes.change, { body: { paused: false, photoIds: [] } });
  await app('incomplete-profile', scene);
};

export default catalogue;
