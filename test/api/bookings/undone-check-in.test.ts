import { blockPerson, checkIn, checkOut, completeSession, readSession } from '@tendnest/dev/cast';
import { sessionRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, booked, minutesAfter, noticesOf, providerBooks } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

async function checkedInEarly() {
  const scene = await booked(stack, { hours: 1 });
  await stack.travelTo(minutesAfter(scene.session.start, -14));
  await checkIn(scene.caregiver, scene.session);
  return scene;
}

test('checking out before the start undoes the check-in, once, and charges nothing', async () => {
  const { client, caregiver, session } = await checkedInEarly();
  await expect(client.call(sessionRoutes.capture, about(session))).rejects.toMatchObject({
    code: 'care_not_started',
  });
  for (const undone of await Promise.all([1, 2].map(() => checkOut(caregiver, session)))) {
    expect(undone).toMatchObject({
      status: 'scheduled',
      checkIn: null,
      checkOut: null,
      canCheckIn: true,
    });
  }
  expect(await providerBooks(stack, client)).toEqual([['requires_capture', 6000]]);
  expect(await noticesOf(client, 'check_in_undone')).toHaveLength(1);

  await completeSession(stack, caregiver, session);
  expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
});

test('a caregiver who does not come back has missed the session', async () => {
  const { client, caregiver, session } = await checkedInEarly();
  await checkOut(caregiver, session);
  await stack.travelTo(minutesAfter(session.start, 30));
  expect((await readSession(client, session)).status).toBe('missed');
  await stack.travelTo(session.end);
  expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
});

test('a session that a block had spared is cancelled free with its check-in', async () => {
  const { client, caregiver, session } = await checkedInEarly();
  await blockPerson(client, caregiver.id);
  expect(await checkOut(caregiver, session)).toMatchObject({
    status: 'cancelled',
    bookingStatus: 'cancelled',
  });
  expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
});
