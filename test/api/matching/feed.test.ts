import {
  addCard,
  applyTo,
  blockPerson,
  bookSession,
  invite,
  newCaregiver,
  newClient,
  newMember,
  openSocket,
  postJob,
  requestQuickCare,
  setUsualWeek,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  availabilityRoutes,
  feedRoute,
  feedUpdateEvent,
  jobRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const FRIDAY_EVENING = '2027-03-05T18:00';

const clientAt = (position) =>
  newClient(stack, { profile: { address: { street: '2 Elm Row', town: 'Elm', ...position } } });
const titles = async (caregiver) =>
  (await caregiver.call(feedRoute)).items.map(({ title }) => title);

test('the feed says what a caregiver must add first', async () => {
  const home = { lat: 44.8, lng: -68.8 };
  await postJob(await clientAt(home), { start: FRIDAY_EVENING });
  const beginner = await newMember(stack, { role: 'caregiver' });
  expect(await beginner.call(feedRoute)).toMatchObject({ missing: 'profile', items: [] });

  const caregiver = await newCaregiver(stack, { home });
  expect(await caregiver.call(feedRoute)).toMatchObject({
    missing: 'availability',
    items: [{ title: 'Evening babysitter', distanceM: 0 }],
  });
  await setUsualWeek(caregiver);
  expect(await caregiver.call(feedRoute)).toMatchObject({
    missing: null,
    items: [{ fit: 'free' }],
  });
});

test('open jobs of my care types within my radius, across the antimeridian, invitations first', async () => {
  const caregiver = await newCaregiver(stack, {
    home: { lat: -17, lng: 179.98 },
    radiusKm: 10,
    careTypes: ['babysitter'],
  });
  await setUsualWeek(caregiver);
  const client = await clientAt({ lat: -17, lng: 179.9 });
  const post = (title, lat, lng, details) =>
    postJob(client, {
      title,
      start: FRIDAY_EVENING,
      address: { ...client.address, lat, lng },
      ...details,
    });

  await invite(client, await post('invited from afar', -17.5, 179), caregiver);
  await invite(client, await post('invited nearby', -17, 179.98), caregiver);
  await applyTo(caregiver, await post('applied', -16.98, 179.95));
  await post('over the line', -17.02, -179.97);
  await post('too far', -17, -179.9);
  await post('other care', -17, 179.98, { careType: 'nanny' });
  await client.call(jobRoutes.close, { params: await post('closed', -17, 179.98) });
  const declined = await applyTo(caregiver, await post('declined', -17, 179.98));
  await client.call(applicationRoutes.decline, { params: declined });
  await post('newest', -16.99, -179.99);

  const expected = ['invited nearby', 'invited from afar', 'newest', 'over the line', 'applied'];
  const { items } = await caregiver.call(feedRoute);
  expect(await titles(caregiver)).toEqual(expected);
  expect(items.map((job) => job.applicationStatus)).toEqual([
    'invited',
    'invited',
    null,
    null,
    'applied',
  ]);
  expect(JSON.stringify(items)).not.toMatch(/Elm Row|Juniper|"lat"/);

  const paged = [];
  for (let cursor; cursor !== null;) {
    const page = await caregiver.call(feedRoute, { query: { limit: 1, cursor } });
    paged.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(expected);
});

test('each job says whether it fits my week', async () => {
  const home = { lat: 42.3, lng: -71.8 };
  const [client, caregiver] = await Promise.all([clientAt(home), newCaregiver(stack, { home })]);
  await setUsualWeek(
    caregiver,
    [1, 5].map((weekday) => ({ weekday, startMin: 18 * 60, endMin: 2 * 60 }))
  );
  await caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: '2027-04-02T00:00:00Z', end: '2027-04-04T00:00:00Z' },
  });
  await addCard(client);
  await bookSession(client, caregiver, { start: '2027-04-09T18:00' });
  const timings = [
    ['free', { start: '2027-03-05T22:00' }],
    // The clocks go forward between this Friday and Monday.
    ['free', { start: '2027-03-12T18:00', recurrence: { weekdays: [1, 5], until: '2027-04-01' } }],
    ['partly', { start: '2027-03-12T18:00', recurrence: { weekdays: [1, 5] } }],
    ['partly', { start: FRIDAY_EVENING, recurrence: { weekdays: [3, 5] } }],
    ['outside_week', { start: '2027-03-05T17:30' }],
    ['time_off', { start: '2027-04-02T18:00' }],
    ['partly', { start: '2027-04-02T18:00', recurrence: { weekdays: [5] } }],
    ['booked', { start: '2027-04-09T17:00' }],
    ['free', { start: '2027-04-09T21:00' }],
    ['booked', { start: '2027-04-02T18:00', recurrence: { weekdays: [5], until: '2027-04-09' } }],
    // Beyond the part of the calendar that is read beside the jobs.
    ['free', { start: '2028-01-07T18:00' }],
    ['outside_week', { start: '2028-01-14T23:30' }],
  ];
  for (const [, timing] of timings) await postJob(client, timing);
  const { items } = await caregiver.call(feedRoute);
  expect(items.map(({ fit }) => fit).reverse()).toEqual(timings.map(([fit]) => fit));

  await caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: '2027-10-01T00:00:00Z', end: '2027-10-03T00:00:00Z' },
  });
  await postJob(client, { start: '2027-09-03T18:00', recurrence: { weekdays: [5] } });
  expect((await caregiver.call(feedRoute)).items[0].fit).toBe('partly');
});

test('urgent jobs are pinned, obey "verified only" and blocks, and a new job is announced', async () => {
  const home = { lat: 39.3, lng: -76.6 };
  const [client, other, caregiver] = await Promise.all([
    clientAt(home),
    clientAt(home),
    newCaregiver(stack, { home }),
  ]);
  await Promise.all([addCard(client), addCard(other), setUsualWeek(caregiver)]);
  const urgent = await requestQuickCare(client, { verifiedOnly: false });
  await requestQuickCare(other, { verifiedOnly: true });
  await stack.settle();

  const socket = await openSocket(caregiver);
  const later = await postJob(client, { start: FRIDAY_EVENING });
  await expect.poll(() => socket.heard(feedUpdateEvent)).toHaveLength(1);
  socket.close();
  expect((await caregiver.call(feedRoute)).items.map(({ id }) => id)).toEqual([
    urgent.id,
    later.id,
  ]);

  await blockPerson(caregiver, client.id);
  expect(await titles(caregiver)).toEqual([]);
});
