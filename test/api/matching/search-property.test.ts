import { newClient } from '@tendnest/dev/cast';
import { timeZoneAt } from '@tendnest/server/modules/places';
import {
  CARE_TYPES,
  familyRoutes,
  HOUR_MS,
  MOST_FREE_COUNTED,
  PROOFS,
  quickCareRoutes,
  rateFor,
  SEARCH_SORTS,
  searchRoutes,
  shifted,
  snapPosition,
} from '@tendnest/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { caregiverIn, dependants, familyIn, filtersIn, REGIONS, store } from './random-world';
import { referenceSearch } from './reference';

const SEED = Number(process.env.SEED ?? 3);
const MOST_PAGES = 4;

const stack = await stackForFile();
const client = await newClient(stack, {
  dependants: fc.sample(dependants, { numRuns: 1, seed: SEED })[0],
});
const foundBy = {};

const seedOf = (region) => SEED + Math.round(region.lat * 100);

const people = new Map();
for (const region of Object.values(REGIONS)) {
  const numRuns = region.people ?? 300;
  people.set(region, fc.sample(caregiverIn(region), { numRuns, seed: seedOf(region) }));
  await store(stack.database, people.get(region), client.id);
}

async function pagesOf(query) {
  const items = [];
  let cursor;
  for (let page = 0; page < MOST_PAGES && cursor !== null; page += 1) {
    const reply = await client.call(searchRoutes.caregivers, { query: { ...query, cursor } });
    items.push(...reply.items.map(({ id, distanceM, reasons }) => ({ id, distanceM, reasons })));
    cursor = reply.nextCursor;
  }
  return { items, hasMore: cursor !== null };
}

test.each(Object.entries(REGIONS))('search equals the reference at %s', async (_, region) => {
  const seed = seedOf(region);
  const everybody = people.get(region);
  let foundWhenAsked = 0;

  const searches = fc.record({
    body: familyIn(region),
    caredFor: dependants,
    filters: filtersIn(region),
    sort: fc.constantFrom('best', ...SEARCH_SORTS),
    limit: fc.constantFrom(1, 3, 7, 20, 100),
  });
  const equalsReference = async ({ body, caredFor, filters, sort, limit }) => {
    const { profile } = await client.call(familyRoutes.saveProfile, { body });
    for (const [place, { id }] of client.dependants.entries()) {
      await client.call(familyRoutes.editDependant, { params: { id }, body: caredFor[place] });
    }
    const place = snapPosition(filters.lat === undefined ? body.address : filters);
    const family = {
      ...profile,
      ...place,
      timeZone: filters.lat === undefined ? profile.timeZone : timeZoneAt(place),
      dependants: caredFor,
      budget: body.budgetPerHour * 100,
    };
    const { found, nearMisses, unfiltered } = referenceSearch(everybody, family, filters, sort);
    if (filters.start) foundWhenAsked += found.length;
    for (const name in filters)
      if (filters[name]) foundBy[name] = (foundBy[name] ?? 0) + found.length;

    expect(await pagesOf({ ...filters, sort, limit })).toEqual({
      items: found.slice(0, MOST_PAGES * limit),
      hasMore: found.length > MOST_PAGES * limit,
    });
    const misses = await client.call(searchRoutes.nearMisses, { query: filters });
    expect(Object.fromEntries(misses.items.map(({ filter, count }) => [filter, count]))).toEqual(
      nearMisses
    );
    expect(misses.unfiltered).toBe(unfiltered);
  };
  await fc.assert(fc.asyncProperty(searches, equalsReference), {
    numRuns: 40,
    seed,
    endOnFailure: true,
  });
  expect(foundWhenAsked).toBeGreaterThan(20);

  // Between them, the regions try every proof by itself.
  const [search] = fc.sample(searches, { numRuns: 1, seed });
  const regions = Object.values(REGIONS);
  for (const proof of PROOFS.filter((_, at) => regions[at % regions.length] === region)) {
    await equalsReference({ ...search, filters: { proven: [proof] } });
  }
});

test.each(Object.entries(REGIONS))(
  'the median rate is of the nearest 21 at %s',
  async (_, region) => {
    const stranger = await newClient(stack);
    const medians = [];
    for (const { address } of fc.sample(familyIn(region), { numRuns: 3, seed: SEED })) {
      const position = { lat: address.lat, lng: address.lng };
      for (const careType of CARE_TYPES) {
        const query = { ...position, careType, sort: 'distance', limit: 21 };
        const { items } = await stranger.call(searchRoutes.caregivers, { query });
        const rates = items.map((card) => rateFor(card, careType)).sort((a, b) => a - b);
        const body = { careType, position, durationMin: 60 };
        const { medianRate } = await stranger.call(quickCareRoutes.outlook, { body });
        expect(medianRate).toBe(rates[Math.ceil(rates.length / 2) - 1] ?? null);
        medians.push(medianRate);
      }
    }
    expect(medians.filter(Boolean).length).toBeGreaterThan(3);
  }
);

test('the random searches found people by every kind of filter', () => {
  for (const name of ['proven', 'q', 'lat', 'weekdays', 'verifiedOnly', 'maxRate']) {
    expect(foundBy[name], name).toBeGreaterThan(20);
  }
});

test("quick care's outlook counts whom a search finds, and stops each count by itself", async () => {
  const [downtown, outskirts] = [39.95, 40.25].map((lat) => ({ lat, lng: -75.16 }));
  const region = { ...downtown, km: 9, at: stack.clock.now().toISOString() };
  const everybody = fc.sample(caregiverIn(region), { numRuns: 300, seed: SEED + 1 });
  await store(stack.database, everybody, client.id);
  const start = shifted(stack.clock.now(), HOUR_MS).toISOString();
  const outlooks = [];
  for (const careType of CARE_TYPES) {
    for (const position of [downtown, outskirts]) {
      const need = { careType, start, durationMin: 120 };
      const count = async (verifiedOnly) => {
        const query = { ...need, ...position, verifiedOnly, limit: MOST_FREE_COUNTED };
        return (await client.call(searchRoutes.caregivers, { query })).items.length;
      };
      const outlook = await client.call(quickCareRoutes.outlook, { body: { ...need, position } });
      expect(outlook).toMatchObject({ free: await count(false), freeVerified: await count(true) });
      outlooks.push(outlook);
    }
  }
  const stopped = outlooks.filter(({ free }) => free === MOST_FREE_COUNTED);
  expect(stopped.length).toBeLessThan(outlooks.length);
  expect(stopped.some(({ freeVerified }) => freeVerified % MOST_FREE_COUNTED > 0)).toBe(true);
});
