import {
  acceptApplicant,
  addCard,
  cancelSession,
  completeSession,
  newOperator,
  readSession,
  requestQuickCare,
} from '@tendnest/dev/cast';
import {
  bookingRoutes,
  calendarDayOf,
  cardRoutes,
  MINUTE_MS,
  moneyOperatorRoutes,
  paymentRoutes,
  quickCareRoutes,
} from '@tendnest/shared';
import { afterEach, describe, expect, test } from 'vitest';
import { whichCard } from '../../../apps/server/src/migrations/21-which-card';
import {
  about,
  bookingOf,
  EVERY_DAY,
  minutesAfter,
  noticesOf,
  sessionsOf,
} from '../../support/bookings';
import { parties } from '../../support/parties';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
afterEach(() => sandbox.calm());

const [VISA, MASTERCARD] = ['Visa ending 4242', 'Mastercard ending 4444'];
const DECLINED = 'Your bank declined this card.';
const hoursBefore = ({ start }, hours) => minutesAfter(start, -60 * hours);
const cardsOf = async (client) => (await client.call(cardRoutes.list)).items;
const storyOf = ({ timeline }) =>
  timeline.map(({ kind, note }) => `${kind} ${note?.split('.')[0]}`);

/** A daily booking on the Visa, which is the default unless `picked` in place of a Mastercard. */
async function daily({ days = 3, picked = false } = {}) {
  const people = await parties(stack);
  const { client, caregiver, inHours } = people;
  const [visa] = await cardsOf(client);
  const mastercard = picked && (await addCard(client, 'alsoWorks'));
  const until = calendarDayOf(inHours(30 + 24 * (days - 1)), 'America/New_York');
  const booking = await acceptApplicant(client, caregiver, {
    start: inHours(30),
    recurrence: { weekdays: EVERY_DAY, until },
  });
  await client.call(bookingRoutes.authorise, about(booking, { cardId: visa.id }));
  const [method] = sandbox.vault.methodsOf(client.id);
  const turnVisaInto = (kind) =>
    sandbox.books.methods.save(method, { card: { ...method.card, kind } });
  return { ...people, visa, mastercard, booking, sessions: await sessionsOf(client), turnVisaInto };
}

describe('a booking paid with the default card', () => {
  test('six weeks, a dead card, one session lost, a new default: the rest is held on it', async () => {
    const { client, sessions, receipt, turnVisaInto } = await daily({ days: 42 });
    const [, lost, next, later] = sessions;
    turnVisaInto('declines');
    await stack.travelTo(hoursBefore(lost, 24));
    expect((await readSession(client, lost)).cancelReason).toBe('unsecured');
    expect(await cardsOf(client)).toMatchObject([{ failure: DECLINED }]);

    const warnings = await noticesOf(client, 'hold_declined');
    expect(warnings.at(-1).body).toMatch(/on Visa ending 4242 .* or the session is cancelled/);
    expect(warnings[0].body).toMatch(/on Visa ending 4242 .* or the whole booking ends/);
    expect(await receipt(next)).toMatchObject({ endsBooking: true, triedCard: VISA });

    await addCard(client, 'alsoWorks');
    await stack.travelTo(hoursBefore(later, 48));
    expect(storyOf(await receipt(next))).toEqual([`declined ${VISA}`, `held ${MASTERCARD}`]);
    expect(storyOf(await receipt(later))).toEqual([`held ${MASTERCARD}`]);
    const booking = await bookingOf(client, next);
    expect(booking.card).toMatchObject({ label: MASTERCARD, followsDefault: true });
    expect(booking.sessions).toHaveLength(40);
    await cancelSession(client, next, 'rest');
  });

  test('a warning given before its neighbour was lost is given again, for the whole booking', async () => {
    const { client, sessions, turnVisaInto } = await daily();
    turnVisaInto('declines');
    stack.clock.set(hoursBefore(sessions[2], 48));
    await stack.settle();
    const mentionsBooking = async () =>
      (await noticesOf(client, 'hold_declined')).map(({ body }) => body.includes('whole booking'));
    expect(await mentionsBooking()).toEqual([false, false]);
    await stack.advance(30 * MINUTE_MS);
    expect(await mentionsBooking()).toEqual([true, false, false]);
  });
});

describe('a booking paid with another card', () => {
  test('keeps it, tries the default when it is declined, and marks it until it works', async () => {
    const { client, caregiver, sessions, receipt, turnVisaInto } = await daily({ picked: true });
    const [, second, third] = sessions;
    turnVisaInto('declines');
    await stack.travelTo(hoursBefore(second, 48));
    expect(storyOf(await receipt(second))).toEqual([`declined ${VISA}`, `held ${MASTERCARD}`]);
    expect(await readSession(client, second)).toMatchObject({
      paymentStatus: 'authorised',
      card: { label: VISA, followsDefault: false, failure: DECLINED },
    });
    expect((await readSession(caregiver, second)).card).toBeNull();
    expect(await noticesOf(client, 'default_card_tried')).toHaveLength(1);
    expect(await noticesOf(client, 'hold_declined')).toEqual([]);

    turnVisaInto('works');
    await stack.travelTo(hoursBefore(third, 48));
    expect(storyOf(await receipt(third))).toEqual([`held ${VISA}`]);
    expect(await cardsOf(client)).toMatchObject([{ failure: null }, { failure: null }]);
  });

  test('a charge that fails at check-out goes to the default, and is never a debt', async () => {
    const { client, caregiver, sessions, receipt, turnVisaInto } = await daily({
      days: 2,
      picked: true,
    });
    turnVisaInto('captureFails');
    await completeSession(stack, caregiver, await readSession(client, sessions[0]));
    expect(storyOf(await receipt(sessions[0])).at(-1)).toBe(`captured ${MASTERCARD}`);
    expect(await noticesOf(client, 'payment_failed')).toEqual([]);
  });

  test("can change its card, but not to a stranger's, and not once it has ended", async () => {
    const { client, booking, mastercard, sessions, receipt } = await daily({ picked: true });
    const change = ({ id }) =>
      client.call(bookingRoutes.changeCard, about(booking, { cardId: id }));
    const [strangers] = await cardsOf((await parties(stack)).client);
    await expect(change(strangers)).rejects.toMatchObject({ status: 404 });
    await change(mastercard);
    await stack.travelTo(hoursBefore(sessions[1], 48));
    expect(storyOf(await receipt(sessions[0]))).toEqual([`held ${VISA}`]);
    expect(storyOf(await receipt(sessions[1]))).toEqual([`held ${MASTERCARD}`]);
    await cancelSession(client, sessions[0], 'rest');
    await expect(change(mastercard)).rejects.toMatchObject({ code: 'booking_ended' });
  });
});

test('of the bookings that release 1.0.0 tied to a card, only one that had a choice keeps it', async () => {
  const [onlyCard, picked] = [await daily(), await daily({ picked: true })];
  await addCard(onlyCard.client, 'alsoWorks');
  await stack.database.manager.transaction(async (tx) => {
    await tx.query('ALTER TABLE cards DROP failure');
    for (const { visa, booking } of [onlyCard, picked]) {
      await tx.query('UPDATE payment_orders SET card_id = $1 WHERE id = $2', [visa.id, booking.id]);
    }
    await new whichCard().up(tx.queryRunner);
  });
  const cardOf = async ({ client, sessions }) => (await bookingOf(client, sessions[0])).card;
  expect(await cardOf(onlyCard)).toMatchObject({ label: MASTERCARD, followsDefault: true });
  expect(await cardOf(picked)).toMatchObject({ label: VISA, followsDefault: false });
});

test.each(['app', 'console'])('a debt retried in the %s goes to the new default', async (where) => {
  const { client, finish, receipt, concerns, statuses } = await parties(stack, 'captureFails');
  const session = await finish();
  await addCard(client, 'alsoWorks');
  if (where === 'app') await client.call(paymentRoutes.retry, about(session, {}));
  else await operator.call(moneyOperatorRoutes.retry, about((await concerns(operator))[0]));
  await stack.settle();
  expect(statuses()).toEqual(['failed', 'failed', 'succeeded']);
  expect(storyOf(await receipt(session)).at(-1)).toBe(`captured ${MASTERCARD}`);
});

describe('confirming', () => {
  test('a decline tries no other card, and its receipt leads back to the booking', async () => {
    const { client, caregiver, inHours, statuses, receipt } = await parties(stack, 'declines');
    const [{ id: cardId }] = await cardsOf(client);
    await addCard(client);
    const booking = await acceptApplicant(client, caregiver, { start: inHours(30) });
    await client.call(bookingRoutes.authorise, about(booking, { cardId }));
    await stack.settle();
    expect(statuses()).toEqual(['failed']);
    const { unconfirmed } = await receipt(booking.sessions[0]);
    expect(unconfirmed).toEqual({ type: 'booking', id: booking.id });
  });

  test('a second session that has come within 48 hours is not held unasked', async () => {
    const { client, caregiver, inHours, statuses } = await parties(stack);
    const booking = await acceptApplicant(client, caregiver, {
      start: inHours(24.25),
      recurrence: { weekdays: EVERY_DAY },
    });
    const pay = (expectedCost) =>
      client.call(bookingRoutes.authorise, about(booking, { expectedCost }));
    expect(booking.heldNow).toBe('60.00');
    await stack.advance(20 * MINUTE_MS);
    await expect(pay('60.00')).rejects.toMatchObject({ code: 'cost_changed' });
    expect(statuses()).toEqual([]);
    expect((await pay('120.00')).status).toBe('authorised');
  });

  test('quick care holds only the cost that was seen', async () => {
    const { client, statuses, receipt } = await parties(stack, 'declines');
    await expect(requestQuickCare(client, { expectedCost: '25.00' })).rejects.toMatchObject({
      code: 'cost_changed',
    });
    const request = await requestQuickCare(client, { expectedCost: '50.00' });
    await expect(
      client.call(quickCareRoutes.retryHold, about(request, { expectedCost: '25.00' }))
    ).rejects.toMatchObject({ code: 'cost_changed' });
    expect(statuses()).toEqual(['failed']);
    expect((await receipt(request)).unconfirmed).toEqual({ type: 'quick_care', id: request.id });
  });

  test.each([
    [14 * 24, true],
    [104, true],
    [103, false],
  ])('a session %i hours off is held again: %s', async (hours, isHeldAgain) => {
    const { client, caregiver, inHours } = await parties(stack);
    const before = await acceptApplicant(client, caregiver, { start: inHours(hours) });
    const { booking: after } = await client.call(bookingRoutes.authorise, about(before));
    const expected = isHeldAgain ? inHours(hours - 48).toISOString() : null;
    expect([before.holdAgainAt, after.holdAgainAt]).toEqual([expected, expected]);
  });
});
