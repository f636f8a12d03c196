import { acceptApplicant, cancelSession, completeSession, readSession } from '@tendnest/dev/cast';
import { availabilityRoutes, bookingRoutes, sessionRoutes } from '@tendnest/shared';
import { afterEach, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import {
  about,
  booked,
  bookingOf,
  EVERY_DAY,
  hoursAhead,
  minutesAfter,
  newPair,
  noticesOf,
  providerBooks,
  sessionsOf,
} from '../../support/bookings';

// The clock starts on 1 March 2027 and only goes forward, so the tests with dates come first.
const stack = await stackForFile();
afterEach(() => stack.sandbox.calm());

const takeTimeOff = (caregiver, day) =>
  caregiver.call(availabilityRoutes.addTimeOff, {
    body: { start: `${day}T05:00:00Z`, end: `${day}T23:00:00Z`, reason: 'Away' },
  });

test('08:00 New York on 2027-03-12 and 2027-03-15: 13:00Z, then 12:00Z', async () => {
  const { client, session } = await booked(stack, {
    start: '2027-03-12T08:00',
    recurrence: { weekdays: [1, 5], until: '2027-03-15' },
  });
  expect((await sessionsOf(client)).map(({ start }) => start)).toEqual([
    '2027-03-12T13:00:00.000Z',
    '2027-03-15T12:00:00.000Z',
  ]);
  await cancelSession(client, session, 'rest');
});

test('the calendar puts a session on its local day, and pages follow without gaps', async () => {
  const { client, caregiver, session } = await booked(stack, {
    start: '2027-03-02T22:00',
    recurrence: { weekdays: EVERY_DAY, until: '2027-03-06' },
  });
  await cancelSession(client, (await sessionsOf(client, '2027-03-04'))[0]);
  const { days } = await caregiver.call(sessionRoutes.calendar, { query: { from: '2027-03-03' } });
  expect(days.map(({ day, statuses }) => `${day} ${statuses}`)).toEqual([
    '2027-03-03 scheduled',
    '2027-03-04 cancelled',
    '2027-03-05 scheduled',
    '2027-03-06 scheduled',
  ]);
  expect(await sessionsOf(caregiver, '2027-03-02')).toMatchObject([
    { start: '2027-03-03T03:00:00.000Z' },
  ]);
  const first = await client.call(sessionRoutes.list, { query: { limit: 3 } });
  const second = await client.call(sessionRoutes.list, {
    query: { limit: 3, cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items]).toEqual(await sessionsOf(client));
  expect(second).toMatchObject({ items: [{}], nextCursor: null });
  expect(await sessionsOf(client, 'past')).toEqual([]);
  await cancelSession(client, session, 'rest');
});

test('a clash in the first 12 weeks is shown before confirming; a later one is skipped and told', async () => {
  const { client, caregiver } = await newPair(stack);
  await takeTimeOff(caregiver, '2027-03-09');
  await takeTimeOff(caregiver, '2027-05-25');
  const booking = await acceptApplicant(client, caregiver, {
    start: '2027-03-02T08:00',
    recurrence: { weekdays: [2] },
  });
  expect(booking).toMatchObject({
    clashes: [{ start: '2027-03-09T13:00:00.000Z' }],
    continues: true,
    total: '660.00',
    heldNow: '60.00',
    heldLater: '600.00',
  });
  await client.call(bookingRoutes.authorise, about(booking));
  expect((await sessionsOf(client)).at(-1).start).toBe('2027-05-18T12:00:00.000Z');

  await stack.travelTo('2027-03-09T15:00:00Z');
  const upcoming = await sessionsOf(client);
  expect(upcoming.slice(-2).map(({ start }) => start)).toEqual([
    '2027-05-18T12:00:00.000Z',
    '2027-06-01T12:00:00.000Z',
  ]);
  const [skipped] = await sessionsOf(client, '2027-05-25');
  expect(await readSession(client, skipped)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'clash',
    dueAmount: '0.00',
  });
  expect(await noticesOf(client, 'session_skipped')).toHaveLength(1);
  expect(await noticesOf(caregiver, 'session_skipped')).toHaveLength(1);
  await cancelSession(client, upcoming[0], 'rest');
});

test('confirming holds the sessions within 48 hours, and the next is held 48 hours ahead', async () => {
  const { client, caregiver } = await newPair(stack);
  const booking = await acceptApplicant(client, caregiver, {
    start: hoursAhead(stack, 6),
    recurrence: { weekdays: EVERY_DAY },
  });
  expect(booking).toMatchObject({ heldNow: '120.00', total: '5040.00' });

  stack.sandbox.next('authorise', 'decline');
  expect(await client.call(bookingRoutes.authorise, about(booking))).toMatchObject({
    status: 'failed',
    booking: { status: 'pending_payment' },
  });
  const held = async () =>
    (await providerBooks(stack, client)).filter(([status]) => status === 'requires_capture');
  expect(await held()).toEqual([]);

  await client.call(bookingRoutes.authorise, about(booking));
  expect(await held()).toHaveLength(2);
  await stack.travelTo(minutesAfter(booking.sessions[2].start, -48 * 60));
  expect((await sessionsOf(caregiver)).slice(0, 4).map(({ secured }) => secured)).toEqual([
    true,
    true,
    true,
    false,
  ]);
  await cancelSession(caregiver, booking.sessions[0], 'rest');
  expect(await held()).toEqual([]);
});

test('a booking completes with its last session', async () => {
  const { client, caregiver, session } = await booked(stack, {
    start: '2027-03-16T08:00',
    recurrence: { weekdays: [2, 3], until: '2027-03-17' },
  });
  await completeSession(stack, caregiver, session);
  const { status, sessions } = await bookingOf(client, session);
  expect(status).toBe('confirmed');
  await completeSession(stack, caregiver, await readSession(client, sessions[0]));
  expect((await bookingOf(client, session)).status).toBe('completed');
  expect((await sessionsOf(client, 'past')).map(({ id }) => id)).toEqual([
    sessions[0].id,
    session.id,
  ]);
});

test('unsecured 24 hours ahead: cancelled free; only two in a row end the booking', async () => {
  const { client, caregiver, session } = await booked(stack, {
    start: '2027-03-19T08:00',
    recurrence: { weekdays: [5] },
  });
  const [, second, third, fourth, fifth] = await sessionsOf(client);
  const dayBefore = ({ start }) => minutesAfter(start, -24 * 60);
  const declineAll = () => stack.sandbox.next('authorise', 'decline', 1000);

  declineAll();
  await stack.travelTo(dayBefore(second));
  expect(await readSession(client, second)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'unsecured',
    dueAmount: '0.00',
  });
  expect(await noticesOf(client, 'session_cancelled')).toHaveLength(1);
  expect(await noticesOf(caregiver, 'session_cancelled')).toHaveLength(1);

  stack.sandbox.calm();
  await stack.travelTo(dayBefore(third));
  expect((await readSession(client, third)).secured).toBe(true);

  declineAll();
  await stack.travelTo(dayBefore(fourth));
  expect((await bookingOf(client, session)).status).toBe('confirmed');
  await stack.travelTo(dayBefore(fifth));
  expect(await bookingOf(client, session)).toMatchObject({
    status: 'cancelled',
    endReason: 'unsecured',
    sessions: [],
  });
});
