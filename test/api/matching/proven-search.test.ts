import {
  addCard,
  addExperience,
  attendedSession,
  deleteAccount,
  invite,
  newClient,
  newFreeCaregiver,
  newOperator,
  postJob,
  requestQuickCare,
  reviewSession,
  sendMessage,
  verifyByReference,
  verifyClaim,
} from '@tendnest/dev/cast';
import {
  availabilityRoutes,
  calendarDayAfter,
  calendarDayOf,
  caregiverRoutes,
  DAY_MS,
  feedRoute,
  instantOn,
  MINUTE_MS,
  overviewRoute,
  quickCareRoutes,
  searchRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { hoursAhead } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const ZONE = 'America/New_York';

const stack = await stackForFile();
const [client, operator] = await Promise.all([newClient(stack), newOperator(stack)]);

const cardOf = async ({ id }, query) =>
  (await client.call(searchRoutes.caregivers, { query })).items.find((card) => card.id === id);
const isFound = async (caregiver, query) => (await cardOf(caregiver, query)) !== undefined;
const overviewOf = ({ id }) => client.call(overviewRoute, { params: { id } });
const change = (caregiver, body) => caregiver.call(caregiverRoutes.change, { body });

test('verified pet jobs pass no verified-only search for a nanny, and a tag counts once checked', async () => {
  const caregiver = await newFreeCaregiver(stack);
  const walker = await addExperience(caregiver, { careType: 'pet', tags: ['dogs'] });
  expect(await isFound(caregiver, { proven: ['dogs'] })).toBe(false);
  await verifyClaim(operator, walker);
  expect(await isFound(caregiver, { proven: ['dogs'], careType: 'pet', verifiedOnly: true })).toBe(
    true
  );
  expect(await isFound(caregiver, { careType: 'nanny', verifiedOnly: true })).toBe(false);
  await verifyClaim(operator, await addExperience(caregiver, { careType: 'babysitter' }));
  expect(await isFound(caregiver, { careType: 'nanny', verifiedOnly: true })).toBe(true);
  await expect(cardOf(caregiver, { proven: ['wizardry'] })).rejects.toThrow(
    'things that we verify'
  );
});

test('quick care for verified caregivers reaches only those verified in its kind of care', async () => {
  const [walker, nanny] = [await newFreeCaregiver(stack), await newFreeCaregiver(stack)];
  await verifyClaim(operator, await addExperience(walker, { careType: 'pet' }));
  await verifyClaim(operator, await addExperience(nanny));
  await addCard(client);
  const { id } = await requestQuickCare(client, { verifiedOnly: true });
  await stack.settle();
  const offerTo = (caregiver) => caregiver.call(quickCareRoutes.offer, { params: { id } });
  expect(await offerTo(nanny)).toMatchObject({ id, careType: 'babysitter' });
  await expect(offerTo(walker)).rejects.toMatchObject({ status: 404 });
  for (const route of [feedRoute, quickCareRoutes.alerts]) {
    expect((await nanny.call(route)).items).toMatchObject([{ id }]);
    expect((await walker.call(route)).items).toEqual([]);
  }
});

test('words are found as people type them, and stay words', async () => {
  const caregiver = await newFreeCaregiver(stack, {
    displayName: 'Zoë D’Arcy',
    bio: 'I looked after a baby and taught her to swim.',
  });
  for (const q of ['zoe', "d'arc", 'ZOË  swim', 'swimming with babies', ' ']) {
    expect(await isFound(caregiver, { q }), q).toBe(true);
  }
  for (const q of ['zoe piano', 'piano | zoe', '!piano', "':* \\", '%', '🙂']) {
    expect(await isFound(caregiver, { q }), q).toBe(false);
  }
});

test('a rate belongs to its type of care, and goes when that does', async () => {
  const caregiver = await newFreeCaregiver(stack, { rates: { nanny: '28,50', pet: null } });
  expect((await cardOf(caregiver)).rates).toEqual({ nanny: '28.50' });
  expect(await isFound(caregiver, { careType: 'nanny', maxRate: '25' })).toBe(false);
  expect(await isFound(caregiver, { careType: 'pet', maxRate: '25' })).toBe(true);
  await expect(change(caregiver, { rates: { pet: '0.50' } })).rejects.toThrow('Enter at least');
  expect((await change(caregiver, { hourlyRate: '21' })).rates).toEqual({ nanny: '28.50' });
  expect((await change(caregiver, { careTypes: ['pet'] })).rates).toEqual({});
});

test('the going rate is what three or more neighbours ask for that care, without her own', async () => {
  const home = { lat: 36, lng: -80 };
  const join = (wishes) => newFreeCaregiver(stack, { home, careTypes: ['nanny'], ...wishes });
  const asker = await join({ hourlyRate: '90' });
  await join({ rates: { nanny: '24' }, careTypes: ['nanny', 'pet'] });
  await join({ hourlyRate: '30' });
  expect(await asker.call(searchRoutes.goingRates)).toEqual({ items: [] });
  await join({ hourlyRate: '22' });
  expect((await asker.call(searchRoutes.goingRates)).items).toEqual([
    { careType: 'nanny', low: '22.00', median: '24.00', high: '30.00' },
  ]);
  const elsewhere = { query: { lat: 30, lng: -100 } };
  expect(await asker.call(searchRoutes.goingRates, elsewhere)).toEqual({ items: [] });
});

test('a card quotes a reference until there is a review, and again once a review that names a deleted family is gone', async () => {
  const caregiver = await newFreeCaregiver(stack);
  expect((await cardOf(caregiver)).quote).toBeNull();
  await verifyByReference(stack, operator, caregiver, { words: 'Never once late.' });
  expect((await cardOf(caregiver)).quote).toEqual({ text: 'Never once late.', stars: null });

  const author = await newClient(stack);
  const text = `Juniper adores her.\n\n${'Wonderful. '.repeat(30)}`;
  await reviewSession(author, await attendedSession(stack, author, caregiver), { stars: 4, text });
  const { quote } = await cardOf(caregiver);
  expect(quote).toEqual({ text: `Juniper adores her.${' Wonderful.'.repeat(10)}…`, stars: 4 });
  await deleteAccount(author);
  expect((await cardOf(caregiver)).quote.text).toBe('Never once late.');
});

test('free days follow the usual week and time off, and tell no reason', async () => {
  const day = (ahead) => calendarDayAfter(calendarDayOf(stack.clock.now(), ZONE), ahead);
  const slots = [1, 2, 3].map((ahead) => ({
    weekday: new Date(day(ahead)).getUTCDay(),
    startMin: 9 * 60,
    endMin: 17 * 60,
  }));
  const caregiver = await newFreeCaregiver(stack, {}, slots);
  for (const [ahead, until] of [
    [1, 12 * 60],
    [9, 16 * 60 + 45],
  ]) {
    const [start, end] = [0, until].map((minute) => instantOn(day(ahead), minute, ZONE));
    await caregiver.call(availabilityRoutes.addTimeOff, {
      body: { start, end, reason: 'Dentist' },
    });
  }
  const overview = await overviewOf(caregiver);
  expect(overview.freeDays.map(({ day }) => day)).toEqual([...Array(14).keys()].map(day));
  expect(overview.freeDays.map(({ free }) => free).join(' ')).toBe(
    'none part all all none none none none all none all none none none'
  );
  expect(JSON.stringify(overview)).not.toContain('Dentist');
});

test('the time to answer needs three families, and those left unanswered count', async () => {
  const caregiver = await newFreeCaregiver(stack);
  const usually = async () => (await overviewOf(caregiver)).answersWithinMinutes;
  async function asked(answeredAfter) {
    const family = await newClient(stack);
    await invite(family, await postJob(family, { start: hoursAhead(stack, 200) }), caregiver);
    await sendMessage(family, caregiver, 'Are you free?');
    if (answeredAfter === undefined) return;
    await stack.advance(answeredAfter * MINUTE_MS);
    await sendMessage(caregiver, family, 'I am.');
  }
  for (const minutes of [5, 40]) await asked(minutes);
  expect(await usually()).toBeNull();
  await asked(200);
  await asked();
  expect(await usually()).toBe(60);
  await stack.advance(2 * DAY_MS);
  expect(await usually()).toBe(240);
});
