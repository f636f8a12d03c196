import {
  addCertification,
  blockPerson,
  deleteAccount,
  newCaregiver,
  newClient,
  newMember,
  newOperator,
  postJob,
  setUsualWeek,
  verifyCaregiver,
  verifyClaim,
} from '@tendnest/dev/cast';
import { AccountStandingService } from '@tendnest/server/modules/accounts';
import {
  caregiverRoutes,
  favouriteRoutes,
  meRoutes,
  quickCareRoutes,
  searchRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { hoursAhead } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
let towns = 0;

/** A place of its own for each test, with one family. */
async function newTown(profile) {
  const home = { lat: 33 + (towns += 1), lng: -80 };
  const client = await newClient(stack, {
    profile: { ...profile, address: { street: '3 Mill Lane', town: 'Milltown', ...home } },
  });
  const search = (query) => client.call(searchRoutes.caregivers, { query });
  return {
    home,
    client,
    search,
    found: async (query) => (await search(query)).items.map(({ id }) => id),
    join: async (wishes) => {
      const caregiver = await newCaregiver(stack, { home, ...wishes });
      await setUsualWeek(caregiver);
      return caregiver;
    },
  };
}

const change = (caregiver, body) => caregiver.call(caregiverRoutes.change, { body });

test('a card gives its true reasons and no position', async () => {
  const { home, search, join } = await newTown({ languages: ['es'], budgetPerHour: '22.00' });
  await join({ displayName: 'Dear', hourlyRate: '22.01' });
  await join({ displayName: 'Lucía', languages: ['en', 'es'], home: { ...home, lng: -80.01 } });
  const page = await search({ start: '2027-03-06T18:00:00-05:00', durationMin: 180 });
  expect(page.items.map(({ displayName, reasons }) => [displayName, reasons.join(' · ')])).toEqual([
    ['Lucía', 'Speaks Spanish · Within budget · Free Saturday evening'],
    ['Dear', 'Free Saturday evening'],
  ]);
  expect(JSON.stringify(page)).not.toMatch(/"(lat|lng|key)"/);
});

test('a search that finds nobody says whom each filter alone keeps out', async () => {
  const { home, client, join } = await newTown();
  await join({ displayName: 'Amani', languages: ['sw'], home: { ...home, lng: -80.05 } });
  await join({ displayName: 'Amani', languages: ['en'] });
  await join({ displayName: 'Neema', languages: ['en', 'sw'] });
  const query = { q: 'amani', language: 'sw', maxKm: 2 };
  expect(await client.call(searchRoutes.nearMisses, { query })).toEqual({
    items: ['distance', 'language', 'q'].map((filter) => ({ filter, count: 1 })),
    unfiltered: 3,
  });
});

test('pausing, emptying the week, suspension, a block and deletion each leave search at once', async () => {
  const { client, found, join } = await newTown();
  const caregiver = await join();
  const standing = (action) =>
    stack.database.transaction((tx) =>
      stack.server.get(AccountStandingService)[action](tx, caregiver.id)
    );
  const absences = [
    [() => change(caregiver, { paused: true }), () => change(caregiver, { paused: false })],
    [() => setUsualWeek(caregiver, []), () => setUsualWeek(caregiver)],
    [() => standing('suspend'), () => standing('restore')],
  ];
  for (const [leave, comeBack] of absences) {
    await leave();
    expect(await found()).toEqual([]);
    await comeBack();
    expect(await found()).toEqual([caregiver.id]);
  }
  const [blocked, blocker] = await Promise.all([join(), join()]);
  expect(await found()).toHaveLength(3);
  await blockPerson(client, blocked.id);
  await postJob(client, { start: hoursAhead(stack, 72) });
  await blockPerson(blocker, client.id);
  await deleteAccount(caregiver);
  expect(await found()).toEqual([]);
});

test('an edit reaches search at once, also when it races a change of the week', async () => {
  const { home, found, join } = await newTown();
  const caregiver = await join();
  await Promise.all([
    setUsualWeek(caregiver),
    change(caregiver, { hourlyRate: '31.00', careTypes: ['pet'] }),
    setUsualWeek(caregiver),
  ]);
  expect(await found({ careType: 'pet', minRate: '31,00' })).toEqual([caregiver.id]);
  expect(await found({ careType: 'nanny' })).toEqual([]);
  await change(caregiver, { home: { ...home, lng: -81, town: 'Elsewhere' } });
  expect(await found()).toEqual([]);
});

test('a card follows a new name, and holds the longest text as it was typed', async () => {
  const { home, search, join } = await newTown();
  const [headline, town] = ['"],[\\\u0001'.repeat(13), '🏡'.repeat(120)];
  const caregiver = await join({ headline, home: { ...home, town } });
  await caregiver.call(meRoutes.change, { body: { displayName: 'Zoë Amsel' } });
  expect((await search()).items).toMatchObject([{ displayName: 'Zoë Amsel', headline, town }]);
});

test('verified-only needs verified experience and nothing pending', async () => {
  const { found, join } = await newTown();
  const [caregiver, operator] = await Promise.all([join(), newOperator(stack)]);
  expect(await found({ verifiedOnly: true })).toEqual([]);
  await verifyCaregiver(operator, caregiver);
  expect(await found({ verifiedOnly: true })).toEqual([caregiver.id]);
  const certification = await addCertification(caregiver);
  expect(await found({ verifiedOnly: true })).toEqual([]);
  await verifyClaim(operator, certification);
  expect(await found({ verifiedOnly: true })).toEqual([caregiver.id]);
});

test('a cursor holds its place while others come and go, and belongs to one sort', async () => {
  const { search, found, join } = await newTown();
  const [first, second, third] = await Promise.all(
    ['10', '20', '30'].map((hourlyRate) => join({ hourlyRate }))
  );
  const { nextCursor: cursor } = await search({ sort: 'rate', limit: 1 });
  await change(first, { paused: true });
  await join({ hourlyRate: '9' });
  expect(await found({ sort: 'rate', cursor })).toEqual([second.id, third.id]);
  await expect(search({ sort: 'distance', cursor })).rejects.toThrow('The order has changed');
});

test('a search that makes no sense is refused in words', async () => {
  const { client, search } = await newTown();
  await expect(search({ start: '2027-03-06T18:00:00Z' })).rejects.toThrow(
    'Choose both a start and a length'
  );
  await expect(search({ minRate: '30', maxRate: '20' })).rejects.toThrow(
    "can't be below the lowest"
  );
  for (const sort of ['best', 'distance']) {
    for (const key of [2 ** 31 - 1, -(2 ** 31)]) {
      const cursor = Buffer.from(JSON.stringify([sort, [key, client.id]])).toString('base64url');
      expect(await search({ sort, cursor })).toEqual({ items: [], nextCursor: null });
    }
  }
  const beginner = await newMember(stack, { role: 'client' });
  await expect(beginner.call(searchRoutes.caregivers)).rejects.toThrow('Add your address');
});

test('favourites are listed latest first, and hide with their profile', async () => {
  const { client, join } = await newTown();
  const [a, b, c] = await Promise.all([join(), join(), join()]);
  const set = ({ id }, favourite) =>
    client.call(favouriteRoutes.set, { params: { id }, body: { favourite } });
  for (const caregiver of [a, b, c, c]) await set(caregiver, true);
  const firstPage = await client.call(favouriteRoutes.list, { query: { limit: 2 } });
  const lastPage = await client.call(favouriteRoutes.list, {
    query: { cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual([c.id, b.id, a.id]);

  await set(a, false);
  await change(b, { paused: true });
  await postJob(client, { start: hoursAhead(stack, 72) });
  await blockPerson(c, client.id);
  expect(await client.call(favouriteRoutes.list)).toEqual({ items: [], nextCursor: null });
  await change(c, { paused: true });
  expect(await client.call(favouriteRoutes.ids)).toMatchObject({ ids: [], paused: [{ id: b.id }] });
  await change(b, { paused: false });
  expect(await client.call(favouriteRoutes.ids)).toEqual({ ids: [b.id], paused: [] });
  await expect(set(c, true)).rejects.toMatchObject({ status: 404 });
  await expect(set(client, true)).rejects.toMatchObject({ status: 404 });
});

test('quick care counts those whom search would find, and takes the middle rate', async () => {
  const { home, client, join } = await newTown();
  const [, , busy] = await Promise.all(
    ['14', '19', '40'].map((hourlyRate) => join({ hourlyRate }))
  );
  await setUsualWeek(busy, [{ weekday: 0, startMin: 0, endMin: 60 }]);
  const body = { careType: 'pet', position: home, durationMin: 120 };
  expect(await client.call(quickCareRoutes.outlook, { body })).toEqual({
    free: 2,
    freeVerified: 0,
    medianRate: '19.00',
  });
});

test("one caregiver's match is what their card says, until a block", async () => {
  const { home, client, search, join } = await newTown({ budgetPerHour: '22.00' });
  const { id } = await join({ home: { ...home, lng: -80.1 } });
  const [{ distanceM }] = (await search()).items;
  const match = (params) => client.call(searchRoutes.match, { params });
  expect(await match({ id })).toEqual({ distanceM, reasons: ['Within budget'] });
  await blockPerson(client, id);
  for (const params of [{ id }, { id: client.id }])
    await expect(match(params)).rejects.toMatchObject({ status: 404 });
});
