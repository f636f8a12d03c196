import { MINUTE_MS } from '@tendnest/shared';
import {
  bookSession,
  cancelSession,
  checkIn,
  checkOut,
  metresNorthOf,
  newCaregiver,
  newClient,
  newOperator,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const catalogue: Catalogue = async ({ stack, app, desk }) => {
  const client = await newClient(stack);
  const caregiver = await newCaregiver(stack);
  await setUsualWeek(caregiver);
  await app('empty', { as: client, screen: 'Schedule', fetches: true });

  const session = await bookSession(client, caregiver, {
    careType: 'nanny',
    title: 'After-school nanny',
    start: '2027-03-02T15:00',
    recurrence: { weekdays: [2, 3, 4], until: '2027-03-25' },
  });
  const detail = { screen: 'SessionDetail', params: { sessionId: session.id } } as const;
  await app('session-ahead', { ...detail, as: caregiver, fetches: true });
  await app('session-pay', {
    ...detail,
    as: caregiver,
    act: (phone) => phone.text('Cancel session').scrollIntoViewIfNeeded(),
  });

  await stack.travelTo(session.start);
  await app('awaiting-arrival', { ...detail, as: client });
  await app('too-far', {
    ...detail,
    as: caregiver,
    device: { position: metresNorthOf(client.address, 500) },
    act: (phone) => phone.tap('Check in').then(() => phone.see('500 m')),
  });
  await app('location-denied', {
    ...detail,
    as: caregiver,
    device: { locationAccess: 'blocked' },
    act: (phone) => phone.tap('Check in'),
  });

  await stack.advance(40 * MINUTE_MS);
  await app('missed', { ...detail, as: client });
  await app('late-arrival', {
    ...detail,
    as: client,
    act: (phone) => phone.tap('Confirm arrival').then(() => phone.tap(/^Here since the start/)),
  });
  await app('checked-in', {
    ...detail,
    as: caregiver,
    device: { position: metresNorthOf(client.address, 25) },
    once: true,
    act: (phone) => phone.tap('Check in').then(() => phone.see("You're checked in")),
  });
  await checkIn(caregiver, session);
  await app('late-check-in', {
    ...detail,
    as: client,
    act: (phone) => phone.control('Here since the start').scrollIntoViewIfNeeded(),
  });
  await app('early-check-out', {
    ...detail,
    as: caregiver,
    act: (phone) => phone.tap('Check out'),
  });
  await app('on-jobs', { as: caregiver, screen: 'JobsFeed' });
  await desk('capture', {
    as: await newOperator(stack),
    path: `/bookings?id=${session.bookingId}`,
    act: (page) => page.tap('Tue, Mar 2').then(() => page.tap('Capture now')),
  });
  await stack.travelTo(session.end);
  await checkOut(caregiver, session);
  await app('completed', { ...detail, as: client, act: (phone) => phone.see(/^How was /) });
  await app('worked', {
    ...detail,
    as: caregiver,
    act: (phone) => phone.text('goes to your bank').scrollIntoViewIfNeeded(),
  });

  await stack.travelTo('2027-03-04T14:00:00Z');
  await app('upcoming', { as: caregiver, screen: 'Schedule' });
  await app('from-monday', { as: client, screen: 'Schedule', device: { firstWeekday: 2 } });
  await app('day', { as: client, screen: 'Schedule', act: (phone) => phone.tap(/^Tue, Mar 2,/) });

  const dropped = await bookSession(client, caregiver, { start: '2027-03-06T18:00' });
  await cancelSession(caregiver, dropped);
  await app('cancelled', { ...detail, as: client, params: { sessionId: dropped.id } });
};

export default catalogue;
