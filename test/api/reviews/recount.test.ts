import {
  attendedSession,
  newCaregiver,
  newClient,
  newOperator,
  removeReported,
  report,
  reviewSession,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { reportRoutes, reviewRoutes, searchRoutes } from '@tendnest/shared';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);
const clients = await Promise.all([newClient(stack), newClient(stack)]);
const caregivers = await Promise.all([
  newCaregiver(stack),
  newCaregiver(stack),
  newCaregiver(stack),
]);
await Promise.all(caregivers.map((caregiver) => setUsualWeek(caregiver)));

const sessions = [];
for (const client of [clients[0], clients[0], clients[1]]) {
  for (const caregiver of caregivers) {
    sessions.push({ client, caregiver, id: (await attendedSession(stack, client, caregiver)).id });
  }
}

/** Does whichever of submit, edit, remove and restore the review's state allows. */
async function step(entry, { stars, removes }) {
  const { client, caregiver, id, review, removal } = entry;
  const body = { stars, text: 'Some words.' };
  if (!review) {
    Object.assign(entry, { stars, review: await reviewSession(client, entry, body) });
    return 'submit';
  }
  if (removal) {
    await operator.call(reportRoutes.restore, { params: removal, body: { reason: 'On appeal.' } });
    entry.removal = undefined;
    return 'restore';
  }
  if (removes) {
    entry.removal = await report(caregiver, 'review', review.id);
    await removeReported(operator, entry.removal);
    return 'remove';
  }
  await client.call(reviewRoutes.edit, { params: { id }, body });
  entry.stars = stars;
  return 'edit';
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const mean = (entries) => sum(entries.map(({ stars }) => stars)) / entries.length;

function recount(entries, id) {
  const visible = entries.filter(
    ({ caregiver, review, removal }) => caregiver.id === id && review && !removal
  );
  const families = [...new Set(visible.map(({ client }) => client))];
  const familyMeans = families.map((family) =>
    mean(visible.filter(({ client }) => client === family))
  );
  return {
    rating: { ratingAvg: visible.length > 0 ? mean(visible) : null, ratingCount: visible.length },
    starCounts: [1, 2, 3, 4, 5].map(
      (value) => visible.filter(({ stars }) => stars === value).length
    ),
    score: (sum(familyMeans) + 5 * 4) / (families.length + 5),
  };
}

test('average, count, histogram and search order always equal a recount', async () => {
  const stars = fc.integer({ min: 1, max: 5 });
  const move = fc.record({ at: fc.nat(sessions.length - 1), stars, removes: fc.boolean() });
  const done = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 8, maxLength: 16 }), async (moves) => {
      // Sessions are slow to make, so runs share them; a first review each renews the totals.
      await stack.database.rows(sql`TRUNCATE reviews, reports, rate_limits`);
      const entries = sessions.map((session) => ({ ...session }));
      for (const entry of entries.slice(0, caregivers.length)) await step(entry, { stars: 4 });

      for (const { at, ...choice } of moves) {
        done.add(await step(entries[at], choice));
        const { id } = entries[at].caregiver;
        const { rating, starCounts } = recount(entries, id);
        expect(await clients[0].call(reviewRoutes.reputation, { params: { id } })).toMatchObject({
          ...rating,
          starCounts,
        });

        const { items } = await clients[0].call(searchRoutes.caregivers, {
          query: { sort: 'rating' },
        });
        const expected = items.map((card) => recount(entries, card.id));
        expect(items).toHaveLength(caregivers.length);
        expect(items).toMatchObject(expected.map((each) => each.rating));
        expect(expected).toEqual(expected.toSorted((a, b) => b.score - a.score));
      }
    }),
    { seed: 5, numRuns: 10 }
  );
  expect(done).toEqual(new Set(['submit', 'edit', 'remove', 'restore']));
});
