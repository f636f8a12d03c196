import {
  acceptRequest,
  addCard,
  applyTo,
  blockPerson,
  bookSession,
  cancelSession,
  CLIENT_ADDRESS,
  completeSession,
  deleteAccount,
  metresNorthOf,
  newClient,
  newFreeCaregiver,
  newOperator,
  postJob,
  readSession,
  removeReported,
  report,
  requestBooking,
  suspendMember,
} from '@tendnest/dev/cast';
import {
  applicationRoutes,
  availabilityRoutes,
  bookingRequestRoutes as routes,
  bookingRoutes,
  DAY_MS,
  favouriteRoutes,
  feedRoute,
  jobRoutes,
  MINUTE_MS,
  regularRoutes,
  reportRoutes,
} from '@tendnest/shared';
import { expect, test } from 'vitest';
import { atHour, reachablePair } from '../../support/alerts';
import {
  about,
  hoursAhead,
  inboxOf,
  newPair,
  noticesOf,
  providerBooks,
  sessionsOf,
} from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();

const HELD = [['requires_capture', 6000]];
const RELEASED = [['cancelled', 6000]];

const stateOf = async (member, request) => (await member.call(routes.read, about(request))).state;
const idsIn = async (member, route) => (await member.call(route)).items.map(({ id }) => id);
const takeDayOff = (caregiver, days) =>
  caregiver.call(availabilityRoutes.addTimeOff, {
    body: {
      start: atHour(stack, 4, days).toISOString(),
      end: atHour(stack, 23, days).toISOString(),
    },
  });

async function asked({ hours = 72, card = 'works' } = {}) {
  const { client, caregiver } = await newPair(stack, card);
  const request = await requestBooking(client, caregiver, { start: hoursAhead(stack, hours) });
  return { client, caregiver, request };
}

test('the card is held first, her yes confirms the booking, and that hold pays for it', async () => {
  const { client, caregiver, request } = await asked();
  expect(request).toMatchObject({ state: 'waiting', held: '60.00' });
  expect(await providerBooks(stack, client)).toEqual(HELD);
  expect(await idsIn(caregiver, routes.open)).toEqual([request.id]);
  expect(JSON.stringify(await caregiver.call(routes.read, about(request)))).not.toMatch(
    /Alder|Juniper|peanuts|"lat"/
  );

  const booked = await acceptRequest(caregiver, request);
  expect(await acceptRequest(caregiver, request)).toEqual(booked);
  expect(await client.call(routes.read, about(request))).toMatchObject({
    state: 'accepted',
    ...booked,
  });
  await expect(client.call(routes.withdraw, about(request))).rejects.toThrow('become a booking');
  await completeSession(stack, caregiver, await readSession(client, { id: booked.sessionId }));
  expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
});

test("a request is in nobody's feed, also after its booking falls through", async () => {
  const { client, caregiver, request } = await asked();
  const neighbour = await newFreeCaregiver(stack);
  await expect(applyTo(neighbour, request)).rejects.toMatchObject({ status: 404 });
  await expect(neighbour.call(applicationRoutes.offer, about(request))).rejects.toMatchObject({
    status: 404,
  });
  expect(await idsIn(neighbour, feedRoute)).toEqual([]);
  await cancelSession(caregiver, { id: (await acceptRequest(caregiver, request)).sessionId });
  expect(await idsIn(neighbour, feedRoute)).toEqual([]);
  expect(await client.call(jobRoutes.detail, about(request))).toMatchObject({ status: 'closed' });
});

test('an unseen request and its yes both go by mail', async () => {
  const { client, caregiver } = await reachablePair(stack);
  const request = await requestBooking(client, caregiver, { start: atHour(stack, 18, 3) });
  await stack.advance(5 * MINUTE_MS);
  expect(caregiver.subjects()).toEqual(['Dana Whitlock wants to book you']);
  await acceptRequest(caregiver, request);
  await stack.advance(5 * MINUTE_MS);
  expect(client.subjects()).toEqual(['Booking confirmed']);
});

test.each([
  [
    'her no',
    'declined',
    ({ caregiver, request }) => caregiver.call(routes.decline, about(request)),
  ],
  [
    'withdrawal',
    'withdrawn',
    ({ client, request }) => client.call(routes.withdraw, about(request)),
  ],
  ['a day of silence', 'lapsed', () => stack.advance(DAY_MS)],
  ['a block', 'lapsed', ({ client, caregiver }) => blockPerson(caregiver, client.id)],
  ['her leaving', 'lapsed', ({ caregiver }) => deleteAccount(caregiver)],
  [
    'suspension',
    'lapsed',
    async ({ caregiver }) => suspendMember(await newOperator(stack), caregiver),
  ],
])('after %s it is %s, and the hold is released', async (_, state, end) => {
  const { client, caregiver, request } = await asked();
  await end({ client, caregiver, request });
  expect(await providerBooks(stack, client)).toEqual(RELEASED);
  expect(await stateOf(client, request)).toBe(state);
  expect(await idsIn(client, routes.open)).toEqual([]);
  expect(
    await noticesOf(state === 'withdrawn' ? caregiver : client, `request_${state}`)
  ).toHaveLength(1);
  await expect(acceptRequest(caregiver, request)).rejects.toMatchObject({
    status: expect.toBeOneOf([401, 404, 409]),
  });
});

test('a request for today lapses at its start', async () => {
  const { client, request } = await asked({ hours: 3 });
  await stack.advance(179 * MINUTE_MS);
  expect(await stateOf(client, request)).toBe('waiting');
  await stack.advance(MINUTE_MS);
  expect(await providerBooks(stack, client)).toEqual(RELEASED);
});

test('another rate releases the hold and leads to Confirm & Pay', async () => {
  const { client, caregiver, request } = await asked();
  await expect(client.call(routes.reserve, about(request))).rejects.toThrow("hasn't answered");
  await caregiver.call(
    routes.counter,
    about(request, { rate: '26.00', note: 'Taxi fare is dear' })
  );
  expect(await providerBooks(stack, client)).toEqual(RELEASED);
  await expect(acceptRequest(caregiver, request)).rejects.toThrow('up to the family');
  expect(await client.call(routes.read, about(request))).toMatchObject({
    state: 'countered',
    firstRate: '20.00',
    rate: '26.00',
  });

  const booking = { id: (await client.call(routes.reserve, about(request))).bookingId };
  expect(await client.call(routes.reserve, about(request))).toEqual({ bookingId: booking.id });
  await client.call(bookingRoutes.authorise, about(booking, { expectedCost: '78.00' }));
  expect(await providerBooks(stack, client)).toEqual([...RELEASED, ['requires_capture', 7800]]);
  expect(await stateOf(caregiver, request)).toBe('accepted');

  expect(await tablesHolding(stack, ['Taxi fare'])).toContain('booking_requests: Taxi fare');
  await deleteAccount(caregiver);
  await stack.settle();
  expect(await tablesHolding(stack, ['Taxi fare'])).toEqual([]);
});

test('she hears nothing until a declined hold is mended', async () => {
  const { client, caregiver, request } = await asked({ card: 'declines' });
  expect(request).toMatchObject({ state: 'awaiting_hold', payment: { status: 'failed' } });
  await expect(acceptRequest(caregiver, request)).rejects.toMatchObject({ status: 404 });
  expect([await inboxOf(caregiver), await idsIn(caregiver, routes.open)]).toEqual([[], []]);
  const card = await addCard(client);
  await client.call(routes.retryHold, about(request, { cardId: card.id }));
  expect(await stateOf(caregiver, request)).toBe('waiting');
});

test('nothing is held for a cost that was not seen, a busy time or a second request', async () => {
  const { client, caregiver, request } = await asked();
  const ask = (details) =>
    requestBooking(client, caregiver, { start: atHour(stack, 18, 9), ...details });
  await expect(ask({ expectedCost: '51.00' })).rejects.toThrow('is now $60.00');
  await expect(ask({ start: request.start })).rejects.toThrow('already asked');
  await takeDayOff(caregiver, 9);
  await expect(ask({})).rejects.toThrow("isn't free then");
  expect(await providerBooks(stack, client)).toEqual(HELD);
});

test('of two families who ask for one evening, she can accept only one', async () => {
  const { caregiver, request } = await asked();
  const other = await requestBooking((await newPair(stack)).client, caregiver, {
    start: request.start,
  });
  const answers = await Promise.allSettled(
    [request, other].map((each) => acceptRequest(caregiver, each))
  );
  expect(answers.map(({ reason }) => reason?.code).sort()).toEqual(['not_free', undefined]);
});

test('a weekly request holds what starts soon, leaves out her days off and rolls on', async () => {
  await stack.travelTo(atHour(stack, 20));
  const { client, caregiver } = await newPair(stack);
  await takeDayOff(caregiver, 3);
  const request = await requestBooking(client, caregiver, {
    start: atHour(stack, 18),
    recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6] },
    expectedCost: '120.00',
  });
  expect(request.quote.withoutCare).toHaveLength(1);

  await takeDayOff(caregiver, 1);
  const { sessionId } = await acceptRequest(caregiver, request);
  expect((await providerBooks(stack, client)).sort()).toEqual([...RELEASED, ...HELD]);
  expect(await noticesOf(client, 'session_skipped')).toHaveLength(1);
  expect(await sessionsOf(client)).toHaveLength(82);
  await completeSession(stack, caregiver, await readSession(client, { id: sessionId }));
  expect((await providerBooks(stack, client)).sort()).toEqual([
    ...RELEASED,
    ...HELD,
    ['succeeded', 6000],
  ]);
  expect(await sessionsOf(client)).toHaveLength(83);
});

test('"Your caregivers" has those booked before, then favourites, and marks days off', async () => {
  const { client, caregiver } = await newPair(stack);
  const favourite = await newFreeCaregiver(stack, {}, [{ weekday: 1, startMin: 0, endMin: 60 }]);
  await bookSession(client, caregiver, { start: atHour(stack, 18, 2), rate: '17.00' });
  for (const each of [caregiver, favourite]) {
    await client.call(favouriteRoutes.set, about(each, { favourite: true }));
  }
  expect((await client.call(regularRoutes.list)).items).toMatchObject([
    { id: caregiver.id, lastTime: { startMin: 1080, durationMin: 180, rate: '17.00' } },
    { id: favourite.id, lastTime: null },
  ]);

  await takeDayOff(caregiver, 3);
  const fitsOf = async (person) => {
    const query = { startMin: 1080, durationMin: 180 };
    const { days } = await client.call(regularRoutes.freeDays, { ...about(person), query });
    return days.slice(1, 5).map(({ fit }) => fit);
  };
  expect(await fitsOf(caregiver)).toEqual(['free', 'busy', 'busy', 'free']);
  expect(new Set(await fitsOf(favourite))).toEqual(new Set(['outside_week']));
  await blockPerson(client, favourite.id);
  expect(await idsIn(client, regularRoutes.list)).toEqual([caregiver.id]);
});

test('a first request starts within her reach, and one far beyond it holds nothing', async () => {
  const north = (km) => ({ ...CLIENT_ADDRESS, ...metresNorthOf(CLIENT_ADDRESS, km * 1000) });
  const address = { street: '4 Elm Row', town: 'London', lat: 51.5231, lng: -0.1212 };
  const client = await newClient(stack, { profile: { address } });
  await addCard(client);
  const caregiver = await newFreeCaregiver(stack);
  const start = hoursAhead(stack, 72);
  const inReach = async () =>
    (await client.call(regularRoutes.read, about(caregiver))).addressInReach;

  expect(await inReach()).toBeNull();
  await expect(requestBooking(client, caregiver, { start })).rejects.toThrow(
    'works around Portland, too far from your address in London'
  );
  expect(await providerBooks(stack, client)).toEqual([]);

  await postJob(client, { start, address: CLIENT_ADDRESS });
  const outside = await requestBooking(client, caregiver, { start, address: north(70) });
  expect(outside.state).toBe('waiting');
  expect(await inReach()).toEqual(CLIENT_ADDRESS);

  await bookSession(client, caregiver, { start: hoursAhead(stack, 100) });
  const again = await requestBooking(client, caregiver, { start: hoursAhead(stack, 124) });
  expect(again.state).toBe('waiting');
});

test('last time is the latest visit of a weekly booking that has gone on past a one-off', async () => {
  const { client, caregiver } = await newPair(stack);
  const recurrence = {
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    until: atHour(stack, 8, 3).toISOString().slice(0, 10),
  };
  const weekly = await bookSession(client, caregiver, {
    start: atHour(stack, 8, 2),
    recurrence,
    careType: 'nanny',
  });
  const oneOff = await bookSession(client, caregiver, { start: atHour(stack, 18, 1) });
  const lastTime = async () => (await client.call(regularRoutes.list)).items[0].lastTime;
  await completeSession(stack, caregiver, oneOff);
  expect(await lastTime()).toMatchObject({ startMin: 1080, careType: 'babysitter' });
  await completeSession(stack, caregiver, weekly);
  expect(await lastTime()).toMatchObject({ startMin: 480, careType: 'nanny' });
});

test('the decision on a reported request opens the request, which is no job to either side', async () => {
  const { client, caregiver, request } = await asked();
  const operator = await newOperator(stack);
  const subject = { type: 'booking_request', id: request.id };
  const params = await report(caregiver, 'job', request.id);
  await operator.call(reportRoutes.dismiss, { params, body: { reason: 'Mild.' } });
  expect(await noticesOf(caregiver, 'report_closed')).toMatchObject([{ subject }]);
  await removeReported(operator, await report(caregiver, 'job', request.id));
  expect(await noticesOf(client, 'content_removed')).toMatchObject([{ subject }]);
  expect(await stateOf(client, request)).toBe('withdrawn');
});
