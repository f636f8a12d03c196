import {
  acceptApplicant,
  addCard,
  answerChallenge,
  cancelSession,
  checkIn,
  completeSession,
  enterCard,
  newMember,
  newOperator,
  readSession,
} from '@tendnest/dev/cast';
import {
  bookingRoutes,
  calendarDayOf,
  cardRoutes,
  HOUR_MS,
  MINUTE_MS,
  paymentRoutes,
  sessionRoutes,
  shifted,
} from '@tendnest/shared';
import { createHmac } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { noticesOf } from '../../support/bookings';
import { kindsOf, parties } from '../../support/parties';

const stack = await stackForFile();
const { sandbox } = stack;
const operator = await newOperator(stack);
afterEach(() => sandbox.calm());

const hoursBefore = ({ start }, hours) => shifted(new Date(start), -hours * HOUR_MS);

describe('cards', () => {
  const labelsOf = async (client) =>
    (await client.call(cardRoutes.list)).items.map((card) => [card.label, card.isDefault]);

  test('the newest is the default, another can be chosen, and a removed one leaves the provider', async () => {
    const client = await newMember(stack, { role: 'client' });
    const visa = await addCard(client);
    await addCard(client, 'alsoWorks');
    expect(await labelsOf(client)).toEqual([
      ['Mastercard ending 4444', true],
      ['Visa ending 4242', false],
    ]);

    const params = { id: visa.id };
    await client.call(cardRoutes.makeDefault, { params });
    expect((await labelsOf(client))[0]).toEqual(['Visa ending 4242', true]);
    const stranger = await newMember(stack, { role: 'client' });
    await expect(stranger.call(cardRoutes.remove, { params })).rejects.toMatchObject({
      status: 404,
    });

    await client.call(cardRoutes.remove, { params });
    await stack.settle();
    expect(await labelsOf(client)).toEqual([['Mastercard ending 4444', true]]);
    expect(sandbox.vault.methodsOf(client.id)).toHaveLength(1);
  });

  test('a card is found with no webhook and no return to the app, and works through its last month', async () => {
    const client = await newMember(stack, { role: 'client' });
    sandbox.loseWebhooks();
    await enterCard((await client.call(cardRoutes.startSetup)).url, 'works', '3/2027');
    await enterCard((await client.call(cardRoutes.startSetup)).url, 'alsoWorks', '02/27');
    await stack.advance(30 * MINUTE_MS);
    const { items } = await client.call(cardRoutes.list);
    expect(items.map(({ expiry, expired }) => [expiry, expired]).sort()).toEqual([
      ['02/27', true],
      ['03/27', false],
    ]);
  });

  test('a refused card and an unreachable provider each say so', async () => {
    const client = await newMember(stack, { role: 'client' });
    await expect(addCard(client, 'refused')).rejects.toThrow('Your bank declined this card.');
    sandbox.down = true;
    await expect(client.call(cardRoutes.startSetup)).rejects.toMatchObject({
      status: 503,
      code: 'payments_unreachable',
    });
  });

  test('the only card stays while booked care is unpaid', async () => {
    const { client, book } = await parties(stack);
    const session = await book(30);
    const [{ id }] = (await client.call(cardRoutes.list)).items;
    await expect(client.call(cardRoutes.remove, { params: { id } })).rejects.toMatchObject({
      code: 'card_in_use',
    });
    await cancelSession(client, session);
    await client.call(cardRoutes.remove, { params: { id } });
    expect(await labelsOf(client)).toEqual([]);
  });
});

describe('confirming', () => {
  async function pending(card = 'works') {
    const people = await parties(stack, card);
    const { id } = await acceptApplicant(people.client, people.caregiver, {
      start: people.inHours(30),
    });
    const call = (route, body?) => people.client.call(route, { params: { id }, body });
    return { ...people, call };
  }

  test.each(['dropReply', 'dropRequest', 'locked', 'arriveLate'])(
    '%s and five taps leave one hold',
    async (mishap) => {
      const { call, statuses } = await pending();
      sandbox.loseWebhooks();
      sandbox.next('authorise', mishap);
      await Promise.all(Array.from({ length: 5 }, () => call(bookingRoutes.authorise)));
      await stack.advance(MINUTE_MS);
      await sandbox.resume();
      expect((await call(bookingRoutes.read)).status).toBe('confirmed');
      expect(statuses()).toEqual(['requires_capture']);
    }
  );

  test('a decline gives its reason, and a blocklisted card is a decline', async () => {
    const { client, call } = await pending('insufficientFunds');
    expect(await call(bookingRoutes.authorise)).toMatchObject({
      status: 'failed',
      reason: "There isn't enough money on this card.",
    });
    await addCard(client);
    sandbox.next('authorise', 'blocklist');
    expect(await call(bookingRoutes.authorise)).toMatchObject({
      status: 'failed',
      reason: 'Your bank declined this card.',
    });
  });

  test('no other card is tried while the outcome is unknown, and operators hear of it', async () => {
    const { client, call, statuses, concerns } = await pending();
    sandbox.next('authorise', 'processing');
    expect((await call(bookingRoutes.authorise)).status).toBe('unknown');
    const other = await addCard(client, 'alsoWorks');
    expect((await call(bookingRoutes.authorise, { cardId: other.id })).status).toBe('unknown');
    await stack.advance(22 * MINUTE_MS);
    expect(await concerns(operator)).toMatchObject([{ kind: 'stuck', amount: '60.00' }]);

    await sandbox.finishProcessing();
    await stack.settle();
    expect((await call(bookingRoutes.read)).status).toBe('confirmed');
    expect(statuses()).toEqual(['requires_capture']);
    expect(await concerns(operator)).toEqual([]);
  });

  test('leaving a challenge for another card calls the first payment off', async () => {
    const { client, call, statuses } = await pending('challenges');
    const { challengeUrl } = await call(bookingRoutes.authorise);
    expect(await call(bookingRoutes.authorise)).toMatchObject({
      status: 'challenge',
      challengeUrl,
    });
    await addCard(client);
    expect((await call(bookingRoutes.authorise)).status).toBe('authorised');
    await stack.settle();
    expect(statuses()).toEqual(['failed', 'cancelled', 'requires_capture']);
  });

  test('a request that reaches the provider after the booking was dropped places no hold', async () => {
    const { call, statuses } = await pending();
    sandbox.next('authorise', 'arriveLate');
    sandbox.mishaps.chance = () => 'dropRequest';
    expect((await call(bookingRoutes.authorise)).status).toBe('unknown');
    await stack.settle();
    sandbox.mishaps.chance = undefined;
    sandbox.loseWebhooks();
    await call(bookingRoutes.abandon);
    await stack.advance(HOUR_MS);
    await sandbox.resume();
    expect(statuses()).toEqual(['cancelled']);
  });
});

describe('holds for later sessions', () => {
  test('one that would not last is replaced 48 hours ahead, and only then released', async () => {
    const { book, receipt, statuses, client } = await parties(stack);
    const session = await book(104);
    expect(session).toMatchObject({ paymentStatus: 'authorised', secured: false });
    await stack.travelTo(hoursBefore(session, 48));
    expect(kindsOf(await receipt(session))).toEqual(['held', 'held', 'released']);
    expect(statuses()).toEqual(['cancelled', 'requires_capture']);
    expect((await readSession(client, session)).secured).toBe(true);
  });

  test('one that lasts exactly to end + 2 h is kept, and captured then', async () => {
    const { book, statuses, caregiver } = await parties(stack);
    const session = await book(103);
    expect(session.secured).toBe(true);
    await stack.travelTo(session.start);
    await checkIn(caregiver, session);
    await stack.advance(5 * HOUR_MS);
    expect(statuses()).toEqual(['succeeded']);
  });

  test('one that gets 108 hours old is released', async () => {
    const { book, receipt, statuses } = await parties(stack);
    const session = await book(200);
    await stack.advance(108 * HOUR_MS - 1);
    expect(statuses()).toEqual(['requires_capture']);
    await stack.advance(1);
    expect(statuses()).toEqual(['cancelled']);
    expect(await receipt(session)).toMatchObject({
      status: 'scheduled',
      holdAt: hoursBefore(session, 48).toISOString(),
    });
  });

  async function secondSession() {
    const people = await parties(stack);
    const until = calendarDayOf(people.inHours(54), 'America/New_York');
    const first = await people.book(30, { recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6], until } });
    const { items } = await people.client.call(sessionRoutes.list, {
      query: { bookingId: first.bookingId },
    });
    return { ...people, session: items[1] };
  }

  test('a decline is told once, retried every six hours, and retried at once on a new card', async () => {
    const { client, session, receipt } = await secondSession();
    sandbox.turnCardsInto(client.id, 'declines');
    await stack.travelTo(hoursBefore(session, 35));
    const troubled = await receipt(session);
    expect(kindsOf(troubled)).toEqual(['declined', 'declined', 'declined']);
    expect(troubled).toMatchObject({
      status: 'failed',
      outcome: { status: 'failed' },
      secureBy: hoursBefore(session, 24).toISOString(),
    });
    expect(await noticesOf(client, 'hold_declined')).toHaveLength(1);

    await addCard(client, 'alsoWorks');
    await stack.settle();
    expect(await readSession(client, session)).toMatchObject({
      paymentStatus: 'authorised',
      secured: true,
    });
  });

  test('a challenge can be answered, and one left unanswered is replaced', async () => {
    const { client, session, receipt } = await secondSession();
    sandbox.turnCardsInto(client.id, 'challenges');
    await stack.travelTo(hoursBefore(session, 48));
    const ignored = (await receipt(session)).outcome.challengeUrl;
    await stack.advance(6 * HOUR_MS);
    await expect(answerChallenge(ignored, 'approve')).rejects.toThrow('410');
    expect(await noticesOf(client, 'hold_challenged')).toHaveLength(2);

    sandbox.loseWebhooks();
    await answerChallenge((await receipt(session)).outcome.challengeUrl, 'approve');
    const checked = await client.call(paymentRoutes.check, { params: { id: session.id } });
    expect(checked).toMatchObject({ status: 'authorised', outcome: { status: 'none' } });
  });

  test('a server that was down past both deadlines holds the session instead of cancelling it', async () => {
    const { client, session } = await secondSession();
    await stack.restart(() => stack.clock.set(hoursBefore(session, 20)));
    await stack.settle();
    expect(await readSession(client, session)).toMatchObject({
      status: 'scheduled',
      secured: true,
    });
  });
});

describe('capturing', () => {
  test.each(['dropReply', 'dropRequest', 'locked', 'processing', 'arriveLate'])(
    '%s charges once',
    async (mishap) => {
      const { finish, atProvider, receipt } = await parties(stack);
      sandbox.loseWebhooks();
      sandbox.next('capture', mishap);
      const session = await finish();
      await sandbox.finishProcessing();
      await stack.advance(MINUTE_MS);
      await sandbox.resume();
      expect(atProvider()).toMatchObject([{ status: 'succeeded', captured: 6000 }]);
      expect(kindsOf(await receipt(session))).toEqual(['held', 'captured']);
    }
  );

  test('a partial capture whose reply is lost is never voided', async () => {
    const { client, book, atProvider, earnings } = await parties(stack);
    const session = await book(2, { rate: '33.35', durationMin: 60 });
    sandbox.next('capture', 'dropReply');
    await cancelSession(client, session);
    await stack.advance(HOUR_MS);
    expect(atProvider()).toMatchObject([{ status: 'partially_captured', captured: 1668 }]);
    expect((await earnings()).pending).toBe('15.01');
  });

  test.each([
    ['still held', undefined],
    ['cancelled', 'cancelled'],
  ])(
    'a hold that the bank dropped, shown as %s, is replaced by one fresh charge',
    async (_, shownAs) => {
      const { client, caregiver, book, statuses, receipt } = await parties(stack);
      const session = await book();
      sandbox.lapseHolds(client.id, shownAs);
      await completeSession(stack, caregiver, session);
      expect(statuses()).toEqual(['expired', 'succeeded']);
      expect(await receipt(session)).toMatchObject({ status: 'captured', total: '60.00' });
    }
  );

  test('when the fresh charge fails too, the debt stops bookings until it is settled', async () => {
    const { client, book, finish, statuses, concerns, earnings } = await parties(
      stack,
      'captureFails'
    );
    const { id } = await finish();
    await stack.advance(72 * HOUR_MS);
    expect(statuses()).toEqual(['failed', 'failed']);
    expect(await client.call(paymentRoutes.debt)).toEqual({ total: '60.00', reference: id });
    expect(await concerns(operator)).toMatchObject([{ kind: 'debt', amount: '60.00' }]);
    expect(await noticesOf(client, 'payment_failed')).toHaveLength(1);
    await expect(book()).rejects.toMatchObject({ code: 'debt_unpaid' });

    const { id: cardId } = await addCard(client);
    await stack.settle();
    expect(statuses()).toHaveLength(2);
    const settle = () => client.call(paymentRoutes.retry, { params: { id }, body: { cardId } });
    expect(await Promise.all([settle(), settle()])).toMatchObject([
      { status: 'captured' },
      { status: 'captured' },
    ]);
    expect(statuses()).toEqual(['failed', 'failed', 'succeeded']);
    expect(await client.call(paymentRoutes.debt)).toEqual({ total: '0.00', reference: null });
    expect(await concerns(operator)).toEqual([]);
    expect((await earnings()).pending).toBe('54.00');
    expect((await book()).secured).toBe(true);
  });
});

describe('webhooks', () => {
  function post(body, key) {
    const signature = key && {
      'x-webhook-signature-512': createHmac('sha512', key).update(body).digest('hex'),
    };
    return stack.nobody.fetch('/webhooks/payments', {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...signature },
      body,
    });
  }

  test('only a signed one is heard, and even then its word is not taken', async () => {
    const { book, atProvider, receipt } = await parties(stack);
    const session = await book();
    const object = { payment_id: atProvider()[0].id, status: 'succeeded', amount_received: 6000 };
    const body = JSON.stringify({ event_type: 'payment_succeeded', content: { object } }, null, 2);
    expect((await post(body)).status).toBe(400);
    expect((await post(body, 'another key')).status).toBe(400);
    expect((await post(body, sandbox.webhooks.key)).status).toBe(204);
    expect((await post('{"event_type":"mandate_active"}', sandbox.webhooks.key)).status).toBe(204);
    await stack.settle();
    expect(await receipt(session)).toMatchObject({ status: 'authorised', capturedAmount: '0.00' });
  });
});
