import { availabilityRoutes } from '@tendnest/shared';
import { bookSession, newCaregiver, newClient, setUsualWeek } from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app }) => {
  const caregiver = await newCaregiver(stack);
  const scene = { as: caregiver, screen: 'Availability' };
  await app('empty', { ...scene, fetches: true });

  await setUsualWeek(caregiver, [
    ...[1, 2, 3, 4].map((weekday) => ({ weekday, startMin: 8 * 60 + 30, endMin: 17 * 60 })),
    { weekday: 6, startMin: 17 * 60, endMin: 2 * 60 },
  ]);
  await bookSession(await newClient(stack), caregiver, { start: '2027-03-10T09:00' });
  await caregiver.call(availabilityRoutes.addTimeOff, {
    body: {
      start: '2027-03-09T13:00:00Z',
      end: '2027-03-12T23:00:00Z',
      reason: 'Visiting my sister',
    },
  });
  await app('week', scene);
  await app('exact-hours', { ...scene, act: (phone) => phone.tap('Add exact hours') });
  await app('time-off', {
    ...scene,
    act: (phone) => phone.control('Add time off').scrollIntoViewIfNeeded(),
  });
  const mondays = { start: '2027-03-15T09:00', recurrence: { weekdays: [1] } };
  await bookSession(await newClient(stack), caregiver, mondays);
  await caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: '2027-08-01T04:00:00Z', end: '2027-08-15T04:00:00Z', reason: 'Summer holiday' },
  });
  await app('distant-time-off', {
    ...scene,
    act: (phone) => phone.control('Add time off').scrollIntoViewIfNeeded(),
  });
  await app('new-time-off', {
    ...scene,
    act: async (phone) => {
      await phone.tap('Add time off');
      await phone.tap('Save time off');
    },
  });
};

export default catalogue;
