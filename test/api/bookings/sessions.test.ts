import {
  acceptApplicant,
  blockPerson,
  bookSession,
  cancelSession,
  checkIn,
  checkOut,
  completeSession,
  deleteAccount,
  metresNorthOf,
  newCaregiver,
  newClient,
  newOperator,
  readSession,
  suspendMember,
} from '@tendnest/dev/cast';
import {
  bookingRoutes,
  jobRoutes,
  reviewRoutes,
  sessionRoutes,
  sessionUpdateEvent,
} from '@tendnest/shared';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import {
  about,
  booked,
  bookingOf,
  EVERY_DAY,
  hoursAhead,
  minutesAfter,
  noticesOf,
  providerBooks,
  sessionsOf,
} from '../../support/bookings';

const stack = await stackForFile();

/** A booked session, with the clock this many minutes after its start. */
async function atMinute(minute, details = {}) {
  const scene = await booked(stack, { hours: 1, ...details });
  await stack.travelTo(minutesAfter(scene.session.start, minute));
  return scene;
}

async function attendanceOf({ id }) {
  const [row] = await stack.database.manager.query(
    'SELECT attendance FROM sessions WHERE id = $1',
    [id]
  );
  return row.attendance;
}

const vouch = (client, session, since, expectedCost) =>
  client.call(sessionRoutes.confirmArrival, about(session, { since, expectedCost }));

const jobStatus = async (client, { jobId }) =>
  (await client.call(jobRoutes.detail, about({ id: jobId }))).status;

describe('checking in and out', () => {
  test('check-in opens 15 minutes before the start', async () => {
    const { caregiver, session } = await atMinute(-16);
    await expect(checkIn(caregiver, session)).rejects.toThrow(
      'Check-in opens 15 min before the start, in 1 min.'
    );
    await stack.travelTo(minutesAfter(session.start, -15));
    expect((await checkIn(caregiver, session)).status).toBe('in_progress');
  });

  test('a position that is far, vague or old is refused with the reason', async () => {
    const { caregiver, session } = await atMinute(0);
    const from = (metres, fix) =>
      caregiver.call(
        sessionRoutes.checkIn,
        about(session, {
          position: { ...metresNorthOf(session.household.address, metres), accuracyM: 5, ...fix },
        })
      );
    await expect(from(500)).rejects.toThrow(
      "You're 500 m from the address. Move within 200 m to check in."
    );
    await expect(from(201)).rejects.toMatchObject({ code: 'too_far' });
    await expect(from(0, { accuracyM: 100.2 })).rejects.toThrow(/within 101 m.*try again/);
    await expect(from(0, { ageSeconds: 600 })).rejects.toMatchObject({ code: 'stale_position' });
    await expect(checkOut(caregiver, session)).rejects.toMatchObject({ code: 'not_checked_in' });
    expect((await from(200, { accuracyM: 100 })).checkIn).toMatchObject({
      evidence: 'position',
      distanceM: 200,
    });
  });

  test('the client is told live, and sees distances but never a position', async () => {
    const { client, caregiver, session } = await atMinute(0);
    const socket = io(stack.url, {
      transports: ['websocket'],
      auth: { token: (await client.newLogin()).accessToken },
    });
    onTestFinished(() => socket.close());
    await new Promise((connected) => socket.once('connect', connected));
    const update = new Promise((told) => socket.once(sessionUpdateEvent.name, told));
    await checkIn(caregiver, session, 50);
    expect(await update).toEqual({ bookingId: session.bookingId, sessionId: session.id });
    await stack.travelTo(session.end);
    await checkOut(caregiver, session, 4000);
    const seen = await readSession(client, session);
    expect(seen.checkIn).toEqual({
      at: session.start,
      evidence: 'position',
      distanceM: 50,
      minutesOff: 0,
    });
    expect(seen.checkOut).toEqual({
      at: session.end,
      evidence: 'far',
      distanceM: null,
      minutesOff: 0,
    });
    expect(await attendanceOf(session)).toBe('on_time');
  });

  test('the client can confirm an arrival, and check-out needs no position', async () => {
    const { client, caregiver, session } = await atMinute(5);
    await client.call(sessionRoutes.confirmArrival, about(session));
    await stack.travelTo(minutesAfter(session.end, -15));
    expect(await caregiver.call(sessionRoutes.checkOut, about(session))).toMatchObject({
      status: 'completed',
      checkIn: { evidence: 'client', distanceM: null },
      checkOut: { evidence: 'none', minutesOff: 0 },
    });
  });

  test('leaving more than 15 minutes early is pointed out, with the way to dispute', async () => {
    const { client, caregiver, session } = await atMinute(0);
    await checkIn(caregiver, session);
    await stack.travelTo(minutesAfter(session.end, -40));
    await checkOut(caregiver, session);
    expect(await noticesOf(client, 'early_check_out')).toMatchObject([
      { body: expect.stringMatching(/40 min before the end.*report a problem/) },
    ]);
  });

  test('checked in, no check-out by end + 2 h: completes, marked so, and is captured', async () => {
    const { client, caregiver, session } = await atMinute(0);
    await checkIn(caregiver, session);
    await stack.travelTo(minutesAfter(session.end, 119));
    expect(await providerBooks(stack, client)).toEqual([['requires_capture', 6000]]);
    await stack.travelTo(minutesAfter(session.end, 120));
    expect(await readSession(client, session)).toMatchObject({
      status: 'completed',
      checkOut: null,
      paymentStatus: 'captured',
    });
    expect(await noticesOf(client, 'no_check_out')).toHaveLength(1);
  });

  test('check-out racing itself, a cancellation and the timer completes and charges once', async () => {
    const { client, caregiver, session } = await atMinute(0);
    await Promise.all([checkIn(caregiver, session), checkIn(caregiver, session)]);
    await stack.travelTo(minutesAfter(session.end, 119));
    await Promise.all([readSession(client, session), readSession(caregiver, session)]);
    stack.clock.set(minutesAfter(session.end, 120));
    await Promise.all([
      checkOut(caregiver, session),
      checkOut(caregiver, session),
      expect(
        client.call(
          sessionRoutes.cancel,
          about(session, { scope: 'session', expectedCost: '0.00' })
        )
      ).rejects.toMatchObject({ status: 409 }),
      stack.settle(),
    ]);
    expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
    expect(await noticesOf(client, 'session_started')).toHaveLength(1);
    expect([
      ...(await noticesOf(client, 'no_check_out')),
      ...(await noticesOf(client, 'session_completed')),
    ]).toHaveLength(1);
  });

  test('of a check-in and a cancellation at once, exactly one happens and the money follows it', async () => {
    const { client, caregiver, session } = await atMinute(0);
    const [arrival, cancellation] = await Promise.allSettled([
      checkIn(caregiver, session),
      client.call(
        sessionRoutes.cancel,
        about(session, { scope: 'session', expectedCost: '30.00' })
      ),
    ]);
    expect([arrival.status, cancellation.status].sort()).toEqual(['fulfilled', 'rejected']);
    expect(await providerBooks(stack, client)).toEqual([
      arrival.value ? ['requires_capture', 6000] : ['partially_captured', 3000],
    ]);
  });
});

describe('a missed session', () => {
  test('missed: never captured, and released at its end', async () => {
    const { client, caregiver, session } = await atMinute(29);
    expect((await readSession(client, session)).status).toBe('scheduled');
    await stack.travelTo(minutesAfter(session.start, 30));
    expect(await readSession(client, session)).toMatchObject({
      status: 'missed',
      isOpen: true,
      paymentStatus: 'authorised',
    });
    expect(await noticesOf(client, 'session_missed')).toMatchObject([{ urgent: true }]);
    await stack.travelTo(session.end);
    expect(await readSession(client, session)).toMatchObject({
      status: 'missed',
      isOpen: false,
      paymentStatus: 'voided',
      bookingStatus: 'completed',
    });
    await expect(checkIn(caregiver, session)).rejects.toMatchObject({ code: 'too_late' });
    expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
    expect(await attendanceOf(session)).toBe('no_show');
  });

  test('missed: free for the client to cancel, and the quote says from when', async () => {
    const { client, caregiver, session } = await atMinute(10);
    expect(await client.call(sessionRoutes.cancellationQuote, about(session))).toMatchObject({
      session: { cost: '30.00' },
      freeFrom: minutesAfter(session.start, 30).toISOString(),
    });
    await stack.travelTo(minutesAfter(session.start, 30));
    await cancelSession(client, session);
    await expect(checkIn(caregiver, session)).rejects.toMatchObject({ code: 'session_cancelled' });
    expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
    expect(await attendanceOf(session)).toBe('no_show');
  });

  test('can be checked into, counts as late, and is charged from the check-in', async () => {
    const { client, caregiver, session } = await atMinute(45);
    expect(await checkIn(caregiver, session)).toMatchObject({
      amount: '45.00',
      checkIn: { minutesOff: 45 },
    });
    expect(await noticesOf(client, 'late_check_in')).toMatchObject([
      { body: expect.stringMatching(/\$45\.00.*report a problem/) },
    ]);
    await completeSession(stack, caregiver, session);
    expect(await providerBooks(stack, client)).toEqual([['partially_captured', 4500]]);
    expect(await attendanceOf(session)).toBe('late');
    await expect(vouch(client, session, 'start', '60.00')).rejects.toMatchObject({
      code: 'already_charged',
    });
  });

  test.each([
    ['with no check-in', () => {}],
    ['after her own late check-in', checkIn],
  ])('is paid in full and on time if the family says so %s', async (_, arrive) => {
    const { client, caregiver, session } = await atMinute(75);
    await arrive(caregiver, session);
    await expect(vouch(client, session, 'start', '35.00')).rejects.toMatchObject({
      code: 'cost_changed',
    });
    expect(await vouch(client, session, 'start', '60.00')).toMatchObject({
      checkIn: { at: session.start, minutesOff: 0, evidence: 'client' },
      account: { total: '60.00' },
      priceSince: null,
    });
    expect((await noticesOf(caregiver, 'session_started'))[0].body).toMatch(/from the start/);
    await completeSession(stack, caregiver, session);
    expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
    expect(await attendanceOf(session)).toBe('on_time');
  });

  test('is charged from the minute at which the family says that she has just arrived', async () => {
    const { client, session } = await atMinute(45);
    const { priceSince } = await readSession(client, session);
    expect(priceSince).toEqual({ start: '60.00', now: '45.00' });
    await stack.travelTo(minutesAfter(session.start, 46));
    expect(await vouch(client, session, 'now', priceSince.now)).toMatchObject({
      amount: '44.67',
      checkIn: { minutesOff: 46 },
    });
  });
});

test('deadlines that pass while the server is down fire once on restart', async () => {
  const forgotten = await atMinute(0);
  await checkIn(forgotten.caregiver, forgotten.session);
  const missed = await booked(stack, { hours: 1 });
  const unpaid = await acceptApplicant(missed.client, missed.caregiver, {
    start: hoursAhead(stack, 96),
  });
  await stack.restart(() => stack.clock.set(hoursAhead(stack, 8)));
  await stack.settle();
  await stack.restart();
  expect(await providerBooks(stack, forgotten.client)).toEqual([['succeeded', 6000]]);
  expect(await noticesOf(forgotten.client, 'no_check_out')).toHaveLength(1);
  expect(await providerBooks(stack, missed.client)).toEqual([['cancelled', 6000]]);
  for (const member of [missed.client, missed.caregiver]) {
    expect(await noticesOf(member, 'session_missed')).toMatchObject([
      { body: expect.stringMatching(/If (they did come|you were there), .*confirm it/) },
    ]);
  }
  const { record } = await missed.client.call(reviewRoutes.reputation, about(missed.caregiver));
  expect(record.noShows).toBe(0);
  expect((await missed.client.call(bookingRoutes.read, about(unpaid))).endReason).toBe('expired');
});

describe('cancelling', () => {
  test('client cancels more than 24 h ahead: everything is released', async () => {
    const { client, caregiver, session } = await atMinute(-24 * 60 - 1, { hours: 25 });
    expect(await cancelSession(client, session)).toMatchObject({
      status: 'cancelled',
      dueAmount: '0.00',
      bookingStatus: 'cancelled',
    });
    expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
    expect(await jobStatus(client, session)).toBe('closed');
    expect(await noticesOf(caregiver, 'session_cancelled')).toMatchObject([{ urgent: true }]);
    const again = await bookSession(client, caregiver, { start: new Date(session.start) });
    expect(again.status).toBe('scheduled');
  });

  test('client cancels 24 h ahead or less: 33.35 gives 16.68, fee 1.67, caregiver 15.01', async () => {
    const { client, caregiver, session } = await booked(stack, {
      hours: 24,
      rate: '33.35',
      durationMin: 60,
    });
    const request = about(session, { scope: 'session', expectedCost: '16.68' });
    await Promise.all([1, 2, 3].map(() => client.call(sessionRoutes.cancel, request)));
    expect(await providerBooks(stack, client)).toEqual([['partially_captured', 1668]]);
    expect(await readSession(caregiver, session)).toMatchObject({
      capturedAmount: '16.68',
      fee: '1.67',
      caregiverAmount: '15.01',
    });
    expect(await noticesOf(caregiver, 'session_cancelled')).toHaveLength(1);
  });

  test('a cost that changed since the quote cancels nothing', async () => {
    const { client, session } = await booked(stack, { hours: 25 });
    const quote = await client.call(sessionRoutes.cancellationQuote, about(session));
    expect(quote).toMatchObject({ session: { cost: '0.00' }, rest: null });
    await stack.travelTo(quote.freeUntil);
    await expect(
      client.call(sessionRoutes.cancel, about(session, { scope: 'session', expectedCost: '0.00' }))
    ).rejects.toMatchObject({
      code: 'cost_changed',
      message: expect.stringContaining('$30.00'),
    });
    expect((await readSession(client, session)).status).toBe('scheduled');
  });

  test('anyone cancels after check-in: refused', async () => {
    const { client, caregiver, session } = await atMinute(0);
    await checkIn(caregiver, session);
    const request = about(session, { scope: 'rest', expectedCost: '0.00' });
    await expect(client.call(sessionRoutes.cancel, request)).rejects.toThrow(/report a problem/);
    await expect(caregiver.call(sessionRoutes.cancel, request)).rejects.toThrow(/Check out/);
  });

  test.each([
    ['cancels', ({ caregiver, session }) => cancelSession(caregiver, session), 'late_cancellation'],
    [
      'blocks the client',
      ({ caregiver, client }) => blockPerson(caregiver, client.id),
      'late_cancellation',
    ],
    ['deletes their account', ({ caregiver }) => deleteAccount(caregiver), 'late_cancellation'],
    [
      'is suspended',
      async ({ caregiver }) => suspendMember(await newOperator(stack), caregiver),
      null,
    ],
  ])('caregiver %s: released in full however late, and the job reopens', async (_, leave, mark) => {
    const scene = await booked(stack, { hours: 2 });
    await leave(scene);
    expect(await providerBooks(stack, scene.client)).toEqual([['cancelled', 6000]]);
    expect(await noticesOf(scene.client, 'session_cancelled')).toHaveLength(1);
    expect(await jobStatus(scene.client, scene.session)).toBe('open');
    expect(await attendanceOf(scene.session)).toBe(mark);
  });

  test.each([
    ['blocks the caregiver', ({ client, caregiver }) => blockPerson(client, caregiver.id)],
    ['deletes their account', ({ client }) => deleteAccount(client)],
  ])('a client who %s is quoted, and charged, as for cancelling', async (_, leave) => {
    const scene = await booked(stack, { hours: 5, recurrence: { weekdays: EVERY_DAY } });
    const { client, caregiver } = scene;
    const quote = (personId) => client.call(sessionRoutes.costOfLeaving, { query: { personId } });
    expect(await quote(caregiver.id)).toEqual({
      sessions: 84,
      lateSessions: 1,
      cost: '30.00',
      inProgress: false,
    });
    expect((await quote(crypto.randomUUID())).sessions).toBe(0);
    await leave(scene);
    expect((await providerBooks(stack, client)).sort()).toEqual([
      ['cancelled', 6000],
      ['partially_captured', 3000],
    ]);
    expect(await sessionsOf(caregiver)).toEqual([]);
    expect(await noticesOf(caregiver, 'session_cancelled')).toHaveLength(1);
  });

  test('suspending a client cancels at no cost, an unpaid booking included', async () => {
    const { client, caregiver } = await booked(stack, { hours: 2 });
    const start = hoursAhead(stack, 72);
    await acceptApplicant(client, caregiver, { start });
    await suspendMember(await newOperator(stack), client);
    expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
    expect(await noticesOf(caregiver, 'session_cancelled')).toHaveLength(1);
    const freed = await bookSession(await newClient(stack), caregiver, { start });
    expect(await sessionsOf(caregiver)).toMatchObject([{ id: freed.id }]);
  });

  test('one session leaves the others; the rest leaves only the earlier ones', async () => {
    const { client, caregiver, session } = await booked(stack, {
      hours: 1,
      recurrence: { weekdays: EVERY_DAY },
    });
    const [, second, third] = await sessionsOf(client);
    await cancelSession(caregiver, second);
    expect(await sessionsOf(client)).toHaveLength(83);
    expect(await attendanceOf(second)).toBeNull();
    await cancelSession(client, third, 'rest');
    expect(await bookingOf(client, session)).toMatchObject({
      status: 'confirmed',
      continues: false,
      sessions: [{ id: session.id }],
    });
    await completeSession(stack, caregiver, session);
    await stack.travelTo(third.end);
    expect(await bookingOf(client, session)).toMatchObject({ status: 'cancelled', sessions: [] });
  });
});

describe("the address and dependants' notes", () => {
  test('go to the booked caregiver, only while the booking is confirmed', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 1 });
    const household = {
      address: client.address,
      dependants: client.dependants,
      emergencyContacts: [],
    };
    expect((await readSession(caregiver, session)).household).toEqual(household);
    await expect(readSession(await newCaregiver(stack), session)).rejects.toMatchObject({
      status: 404,
    });
    await completeSession(stack, caregiver, session);
    expect((await readSession(caregiver, session)).household).toBeNull();
    expect((await readSession(client, session)).household).toEqual(household);
  });

  test('are withdrawn by a block, though a session in progress is still paid', async () => {
    const { client, caregiver, session } = await atMinute(0);
    await checkIn(caregiver, session);
    await blockPerson(client, caregiver.id);
    expect(await readSession(caregiver, session)).toMatchObject({
      status: 'in_progress',
      household: null,
    });
    await checkOut(caregiver, session);
    expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
  });
});
