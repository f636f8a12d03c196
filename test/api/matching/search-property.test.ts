import { newClient } from '@tendnest/dev/cast';
import { timeZoneAt } from '@tendnest/server/modules/places';
import { familyRoutes, PROOFS, SEARCH_SORTS, searchRoutes, snapPosition } from '@tendnest/shared';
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
  const seed = SEED + Math.round(region.lat * 100);
  const everybody = fc.sample(caregiverIn(region), { numRuns: region.people ?? 300, seed });
  await store(stack.database, everybody, client.id);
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

test('the random searches found people by every kind of filter', () => {
  for (const name of ['proven', 'q', 'lat', 'weekdays', 'verifiedOnly', 'maxRate']) {
    expect(foundBy[name], name).toBeGreaterThan(20);
  }
});
