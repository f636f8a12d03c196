import { afterEach, expect, test, vi } from 'vitest';
import { bookingRoutes, familyRoutes, favouriteRoutes, quoteRoute, WriteTries } from '..';

const LOST = { code: 'unanswered', status: 0 };
const SAVED = { code: 'already_saved', status: 409 };
const { addDependant, removeDependant } = familyRoutes;
const [ADA, BO] = [{ body: { name: 'Ada' } }, { body: { name: 'Bo' } }];
const BOOKING = { params: { id: 'b' } };

/** Each failure answers one transmission. `keys()` gives a letter per key, and "-" for none. */
function phone() {
  const tries = new WriteTries();
  const sent = [];
  const send = (route, parts, ...failures) =>
    tries
      .send(route, parts, async (key) => {
        sent.push(key);
        if (failures.length > 0) throw failures.shift();
      })
      .catch((failure) => failure);
  const letter = (key) => (key ? 'abcdef'[[...new Set(sent.filter(Boolean))].indexOf(key)] : '-');
  return { tries, send, keys: () => sent.map(letter).join('') };
}

afterEach(() => vi.useRealTimers());

test.each([
  [LOST, 'aab'],
  [{ status: 502 }, 'aab'],
  [{ code: 'offline', status: 0 }, 'abc'],
  [{ status: 409 }, 'abc'],
])('after %j the keys are %s', async (failure, expected) => {
  const { send, keys } = phone();
  await send(addDependant, ADA, failure);
  await send(addDependant, BO);
  await send(addDependant, BO);
  expect(keys()).toBe(expected);
});

test('neither a refused retry nor another request makes a lost outcome known', async () => {
  const { send, keys } = phone();
  await send(addDependant, ADA, LOST);
  await send(addDependant, ADA, { status: 429 });
  await send(quoteRoute, {});
  await send(favouriteRoutes.set, BOOKING);
  expect(await send(addDependant, BO, SAVED)).toBe(SAVED);
  await send(addDependant, BO);
  expect(keys()).toBe('aa-bac');
});

test('paying again after a recheck has shown the decline is a new try', async () => {
  const { send, keys } = phone();
  await send(bookingRoutes.authorise, BOOKING, LOST);
  await send(bookingRoutes.recheck, BOOKING);
  await send(bookingRoutes.authorise, BOOKING);
  expect(keys()).toBe('a-b');
});

test('a form that closes while its write is under way passes no key to the next', async () => {
  const { tries, send, keys } = phone();
  const waiting = send(addDependant, ADA, LOST);
  tries.leave(addDependant);
  await waiting;
  await send(addDependant, BO);
  expect(keys()).toBe('ab');
});

test('a changed edit follows the one that had gone through', async () => {
  const { send, keys } = phone();
  await send(favouriteRoutes.set, BOOKING, LOST);
  expect(await send(favouriteRoutes.set, BOOKING, SAVED)).toBeUndefined();
  expect(keys()).toBe('aab');
});

test.each([
  ['the same child', 'aa', () => ADA],
  ['another child', 'ab', () => BO],
  ['the same child much later', 'ab', () => vi.setSystemTime(Date.now() + 600_000) && ADA],
  [
    'the same child after removing her',
    'abc',
    (send) => send(removeDependant, BOOKING).then(() => ADA),
  ],
])('once the form has closed, %s gives the keys %s', async (_, expected, meanwhile) => {
  const { tries, send, keys } = phone();
  await send(addDependant, ADA, LOST);
  tries.leave(addDependant);
  await send(addDependant, await meanwhile(send));
  expect(keys()).toBe(expected);
});
