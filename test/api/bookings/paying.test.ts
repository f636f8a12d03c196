import {
  acceptApplicant,
  addCard,
  answerChallenge,
  applyTo,
  bookSession,
  checkIn,
  checkOut,
  completeSession,
  newClient,
  newOperator,
  postJob,
  readSession,
} from '@tendnest/dev/cast';
import {
  bookingOperatorRoutes,
  bookingRoutes,
  jobRoutes,
  MINUTE_MS,
  operatorRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import {
  about,
  booked,
  hoursAhead,
  minutesAfter,
  newPair,
  noticesOf,
  providerBooks,
  sessionsOf,
} from '../../support/bookings';

const stack = await stackForFile();
const operator = await newOperator(stack);
afterEach(() => stack.sandbox.calm());

async function pending(card = 'works', hours = 72) {
  const pair = await newPair(stack, card);
  const booking = await acceptApplicant(pair.client, pair.caregiver, {
    start: hoursAhead(stack, hours),
  });
  const pay = () => pair.client.call(bookingRoutes.authorise, about(booking));
  const read = () => pair.client.call(bookingRoutes.read, about(booking));
  return { ...pair, booking, pay, read };
}

describe('confirming', () => {
  test('an accepted applicant is priced, but on no schedule and no card until paid for', async () => {
    const { client, caregiver, booking } = await pending();
    expect(booking).toMatchObject({
      status: 'pending_payment',
      minutes: 180,
      total: '60.00',
      heldNow: '60.00',
      heldLater: '0.00',
      continues: false,
      lateCancellationCost: '30.00',
      freeCancellationUntil: hoursAhead(stack, 48).toISOString(),
      reservedUntil: hoursAhead(stack, 0.5).toISOString(),
      payment: { status: 'none' },
    });
    expect(await sessionsOf(caregiver)).toEqual([]);
    await expect(readSession(caregiver, booking.sessions[0])).rejects.toMatchObject({
      status: 404,
    });
    expect(await providerBooks(stack, client)).toEqual([]);
  });

  test('double taps on accept and on pay give one booking, one hold and one notice', async () => {
    const { client, caregiver } = await newPair(stack);
    const application = await applyTo(
      caregiver,
      await postJob(client, { start: hoursAhead(stack, 72) })
    );
    const taps = (route, subject) =>
      Promise.all([1, 2, 3, 4].map(() => client.call(route, about(subject))));
    const bookings = await taps(bookingRoutes.accept, application);
    expect(new Set(bookings.map(({ id }) => id)).size).toBe(1);
    for (const reply of await taps(bookingRoutes.authorise, bookings[0])) {
      expect(reply).toMatchObject({ status: 'authorised', booking: { status: 'confirmed' } });
    }
    expect(await providerBooks(stack, client)).toEqual([['requires_capture', 6000]]);
    expect(await sessionsOf(caregiver)).toMatchObject([
      { status: 'scheduled', paymentStatus: 'authorised', secured: true },
    ]);
    expect(await noticesOf(caregiver, 'booking_confirmed')).toHaveLength(1);
  });

  test('a decline leaves the booking awaiting payment, and another card confirms it', async () => {
    const { client, pay } = await pending('declines');
    expect(await pay()).toMatchObject({
      status: 'failed',
      reason: expect.any(String),
      booking: { status: 'pending_payment' },
    });
    await addCard(client);
    expect((await pay()).booking.status).toBe('confirmed');
  });

  test('a bank challenge confirms the booking once it is approved', async () => {
    const { client, booking, pay } = await pending('challenges');
    const { status, challengeUrl } = await pay();
    expect(status).toBe('challenge');
    await answerChallenge(challengeUrl, 'approve');
    expect(await client.call(bookingRoutes.recheck, about(booking))).toMatchObject({
      status: 'authorised',
      booking: { status: 'confirmed' },
    });
  });

  test('an unknown outcome outlives a restart, and paying again makes no second hold', async () => {
    const { client, booking, pay, read } = await pending();
    stack.sandbox.next('authorise', 'processing');
    expect((await pay()).status).toBe('unknown');
    await stack.restart();
    expect((await read()).payment.status).toBe('unknown');
    expect((await pay()).status).toBe('unknown');
    await stack.sandbox.finishProcessing();
    expect((await client.call(bookingRoutes.recheck, about(booking))).booking.status).toBe(
      'confirmed'
    );
    expect(await providerBooks(stack, client)).toEqual([['requires_capture', 6000]]);
  });

  test('10:00–12:00 and 11:00–13:00 confirmed at once with one caregiver: one booking, one hold', async () => {
    const { client, caregiver } = await newPair(stack);
    const rival = await newClient(stack);
    await addCard(rival);
    const offers = await Promise.all(
      [client, rival].map(async (family, index) => {
        const job = await postJob(family, {
          start: hoursAhead(stack, 24 + index),
          durationMin: 120,
        });
        return [family, await applyTo(caregiver, job)];
      })
    );
    const results = await Promise.allSettled(
      offers.map(async ([family, application]) =>
        family.call(
          bookingRoutes.authorise,
          about(await family.call(bookingRoutes.accept, about(application)))
        )
      )
    );
    expect(results.map(({ value, reason }) => value?.status ?? reason.code).sort()).toEqual([
      'already_booked',
      'authorised',
    ]);
    const holds = [...(await providerBooks(stack, client)), ...(await providerBooks(stack, rival))];
    expect(holds).toEqual([['requires_capture', 4000]]);
    expect(await sessionsOf(caregiver)).toHaveLength(1);
  });

  test('10:00–12:00 and 12:00–14:00: both book', async () => {
    const { client, caregiver, session } = await booked(stack, { durationMin: 120 });
    await bookSession(client, caregiver, { start: new Date(session.end), durationMin: 120 });
    expect(await sessionsOf(caregiver)).toHaveLength(2);
  });

  test("nobody pays for, reads or gives up another family's booking", async () => {
    const { booking } = await pending();
    const stranger = await newClient(stack);
    const { read, authorise, recheck, abandon } = bookingRoutes;
    for (const route of [read, authorise, recheck, abandon]) {
      await expect(stranger.call(route, about(booking))).rejects.toMatchObject({ status: 404 });
    }
  });
});

describe('an unpaid booking', () => {
  const jobOf = (client, { jobId }) => client.call(jobRoutes.detail, about({ id: jobId }));

  test('expires after 30 minutes, and its applicant can be chosen again', async () => {
    const { client, caregiver } = await newPair(stack);
    const application = await applyTo(
      caregiver,
      await postJob(client, { start: hoursAhead(stack, 72) })
    );
    const booking = await client.call(bookingRoutes.accept, about(application));
    await stack.advance(30 * MINUTE_MS);
    expect(await client.call(bookingRoutes.read, about(booking))).toMatchObject({
      status: 'cancelled',
      endReason: 'expired',
    });
    await expect(client.call(bookingRoutes.authorise, about(booking))).rejects.toMatchObject({
      code: 'booking_ended',
    });
    expect(await noticesOf(client, 'booking_dropped')).toHaveLength(1);
    const again = await client.call(bookingRoutes.accept, about(application));
    expect((await client.call(bookingRoutes.authorise, about(again))).status).toBe('authorised');
  });

  test('is reserved for 30 minutes from each attempt, and two hours at most', async () => {
    const { pay, read } = await pending('declines');
    const limit = hoursAhead(stack, 2);
    for (const minutesLeft of [30, 30, 30, 20]) {
      await stack.advance(25 * MINUTE_MS);
      expect((await pay()).booking.reservedUntil).toBe(
        minutesAfter(stack.clock.now(), minutesLeft).toISOString()
      );
    }
    await stack.travelTo(limit);
    expect((await read()).status).toBe('cancelled');
  });

  test('cannot be paid for once its caregiver would already be late', async () => {
    const { booking } = await pending('works', 1 / 6);
    expect(booking.reservedUntil).toBe(minutesAfter(booking.sessions[0].start, 5).toISOString());
  });

  test('releases a hold that arrives after it has expired', async () => {
    const { client, pay, read } = await pending();
    stack.sandbox.next('authorise', 'processing');
    await pay();
    await stack.advance(31 * MINUTE_MS);
    await stack.sandbox.finishProcessing();
    await stack.advance(120 * MINUTE_MS);
    expect((await read()).status).toBe('cancelled');
    expect(await providerBooks(stack, client)).toEqual([['cancelled', 6000]]);
  });

  test('can be given up, which reopens the job; a confirmed one cannot', async () => {
    const first = await pending();
    await first.client.call(bookingRoutes.abandon, about(first.booking));
    expect((await jobOf(first.client, first.booking)).status).toBe('open');
    const second = await pending();
    await second.pay();
    await expect(
      second.client.call(bookingRoutes.abandon, about(second.booking))
    ).rejects.toMatchObject({ code: 'already_confirmed' });
  });
});

describe('capturing and refunding', () => {
  test.each([
    ['20.00 × 180 min', '20.00', 180, ['60.00', '6.00', '54.00']],
    ['21.45 × 90 min', '21.45', 90, ['32.18', '3.22', '28.96']],
  ])(
    "check-out captures the session's amount: %s",
    async (_, rate, durationMin, [amount, fee, caregiverAmount]) => {
      const { client, caregiver, session } = await booked(stack, { hours: 1, rate, durationMin });
      await completeSession(stack, caregiver, session);
      expect(await readSession(caregiver, session)).toMatchObject({
        status: 'completed',
        bookingStatus: 'completed',
        paymentStatus: 'captured',
        capturedAmount: amount,
        fee,
        caregiverAmount,
      });
      expect(await providerBooks(stack, client)).toEqual([
        ['succeeded', Number(amount.replace('.', ''))],
      ]);
    }
  );

  test('60.00 with 25.00 refunded: 35.00, fee 3.50, caregiver 31.50', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 1 });
    await completeSession(stack, caregiver, session);
    const request = about(session, {
      amount: '25.00',
      reason: 'Goodwill',
      requestId: crypto.randomUUID(),
    });
    await Promise.all([1, 2].map(() => operator.call(sessionRoutes.refund, request)));
    expect(await providerBooks(stack, client)).toEqual([['succeeded', 3500]]);
    expect(await readSession(caregiver, session)).toMatchObject({
      dueAmount: '35.00',
      refundedAmount: '25.00',
      fee: '3.50',
      caregiverAmount: '31.50',
    });
    const { items } = await operator.call(operatorRoutes.auditLog);
    expect(items.filter(({ subjectId }) => subjectId === session.id)).toMatchObject([
      { summary: 'Refunded $25.00: Goodwill' },
    ]);

    await expect(
      operator.call(sessionRoutes.refund, about(session, { amount: '35.01', reason: 'More' }))
    ).rejects.toMatchObject({ status: 400 });
    expect(
      await operator.call(sessionRoutes.refund, about(session, { reason: 'The rest' }))
    ).toMatchObject({ status: 'refunded', refundedAmount: '60.00' });
    await expect(client.call(sessionRoutes.refund, request)).rejects.toMatchObject({ status: 403 });
  });

  test('capture is for the client and operators once care has started, and charges once', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 1 });
    await expect(client.call(sessionRoutes.capture, about(session))).rejects.toMatchObject({
      code: 'care_not_started',
    });
    await stack.travelTo(session.start);
    await checkIn(caregiver, session);
    await expect(caregiver.call(sessionRoutes.capture, about(session))).rejects.toMatchObject({
      status: 403,
    });
    expect(await client.call(sessionRoutes.capture, about(session))).toMatchObject({
      status: 'captured',
      capturedAmount: '60.00',
    });
    await Promise.all([
      operator.call(sessionRoutes.capture, about(session)),
      checkOut(caregiver, session),
    ]);
    expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
  });

  test('capture fails: check-out still succeeds, and the debt stops the next booking', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 1 });
    await stack.travelTo(session.start);
    await checkIn(caregiver, session);
    stack.sandbox.next('capture', 'decline');
    stack.sandbox.next('authorise', 'decline');
    expect((await checkOut(caregiver, session)).status).toBe('completed');
    await stack.settle();
    expect((await readSession(client, session)).paymentStatus).toBe('failed');
    await expect(
      acceptApplicant(client, caregiver, { start: hoursAhead(stack, 72) })
    ).rejects.toMatchObject({ code: 'debt_unpaid' });
  });
});

test('an operator finds a booking by name, email or reference, and sees its money', async () => {
  const { caregiver } = await newPair(stack, null);
  const client = await newClient(stack, { displayName: 'Ingrid Vasquez' });
  const session = await bookSession(client, caregiver, { start: hoursAhead(stack, 1) });
  await completeSession(stack, caregiver, session);
  const find = async (q) =>
    (await operator.call(bookingOperatorRoutes.find, { query: { q } })).items.map(({ id }) => id);
  for (const q of [
    ' vasq ',
    client.email.toUpperCase(),
    session.id,
    session.id.slice(-10).toUpperCase(),
    session.bookingId,
    caregiver.id,
  ]) {
    expect(await find(q)).toEqual([session.bookingId]);
  }
  expect(await find('%')).toEqual([]);
  expect(
    await operator.call(bookingOperatorRoutes.read, about({ id: session.bookingId }))
  ).toMatchObject({
    client: { displayName: 'Ingrid Vasquez' },
    sessions: [{ checkIn: { distanceM: 20 }, money: { capturedAmount: '60.00', fee: '6.00' } }],
  });
});
