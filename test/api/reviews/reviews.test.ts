import {
  attendedSession,
  blockPerson,
  bookSession,
  cancelSession,
  checkIn,
  completeSession,
  deleteAccount,
  newClient,
  newFreeCaregiver,
  newOperator,
  readSession,
  removeReported,
  replyToReview,
  report,
  reviewSession,
} from '@tendnest/dev/cast';
import {
  caregiverRoutes,
  DAY_MS,
  HOUR_MS,
  memberOperatorRoutes,
  MINUTE_MS,
  reviewRoutes,
  searchRoutes,
  sessionRoutes,
} from '@tendnest/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { about, EVERY_DAY, hoursAhead, minutesAfter, noticesOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();
const operator = await newOperator(stack);
let client;
let caregiver;

beforeEach(async () => {
  client = await newClient(stack, { displayName: 'Dana Maria Whitfield' });
  caregiver = await newFreeCaregiver(stack);
});

const attend = (details) => attendedSession(stack, client, caregiver, details);
const book = (hours, details) =>
  bookSession(client, caregiver, {
    start: hoursAhead(stack, hours),
    ...details,
  });
const reputation = () => caregiver.call(reviewRoutes.reputation, about(caregiver));
const edit = (session, body) => client.call(reviewRoutes.edit, { ...about(session), body });
const prompted = async () => (await client.call(reviewRoutes.prompt)).session?.id;
const search = async (query) =>
  (await client.call(searchRoutes.caregivers, { query: { limit: 100, ...query } })).items;

describe('writing', () => {
  test("only the session's client can review, and only once it is completed", async () => {
    const session = await book(1);
    await expect(reviewSession(client, session)).rejects.toMatchObject({ code: 'not_completed' });
    await stack.travelTo(session.start);
    await checkIn(caregiver, session);
    await expect(reviewSession(client, session)).rejects.toMatchObject({ code: 'not_completed' });

    await stack.advance(5 * HOUR_MS);
    const stranger = await newClient(stack);
    await expect(reviewSession(stranger, session)).rejects.toMatchObject({ status: 404 });
    await expect(reviewSession(caregiver, session)).rejects.toMatchObject({ status: 403 });
    await reviewSession(client, session, { stars: 4 });
    await expect(
      stranger.call(reviewRoutes.edit, { ...about(session), body: { stars: 1 } })
    ).rejects.toMatchObject({ status: 404 });
    expect(await noticesOf(caregiver, 'review_received')).toMatchObject([
      { body: 'Dana W. gave you 4 stars.' },
    ]);
  });

  test('twenty submissions at once give one review, and those of other sessions all count', async () => {
    const sessions = [await attend(), await attend(), await attend(), await attend()];
    const attempts = [...Array(19).fill(sessions[0]), ...sessions];
    const outcomes = await Promise.allSettled(
      attempts.map((session) => reviewSession(client, session))
    );
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(
      Array(19).fill('already_reviewed')
    );
    expect(await reputation()).toMatchObject({ ratingCount: 4, starCounts: [0, 0, 0, 0, 4] });
  });

  test('card, profile and rating filter show a new rating at once', async () => {
    const session = await attend();
    const card = async (query) => (await search(query)).find(({ id }) => id === caregiver.id);
    expect(await card()).toMatchObject({ ratingAvg: null, ratingCount: 0 });
    expect(await card({ minRating: 4 })).toBeUndefined();

    await reviewSession(client, session, { stars: 4 });
    const rated = { ratingAvg: 4, ratingCount: 1 };
    expect(await card({ minRating: 4 })).toMatchObject(rated);
    expect(await card({ minRating: 4.5 })).toBeUndefined();
    expect(await client.call(caregiverRoutes.profile, about(caregiver))).toMatchObject(rated);
  });

  test('1,000 emoji fit; more text, odd stars and highlights of other care do not', async () => {
    const session = await attend();
    for (const [field, value] of [
      ['text', '🐣'.repeat(1001)],
      ['stars', 0],
      ['stars', 6],
      ['stars', 4.5],
      ['highlights', ['good_walks']],
    ]) {
      await expect(reviewSession(client, session, { [field]: value })).rejects.toHaveProperty([
        'fields',
        field,
      ]);
    }
    const text = '🐣'.repeat(1000);
    const review = await reviewSession(client, session, {
      text,
      highlights: ['tidy', 'punctual', 'tidy'],
    });
    expect(review).toMatchObject({ text, highlights: ['punctual', 'tidy'] });
  });

  test('the author may edit for 48 hours', async () => {
    const session = await attend();
    await reviewSession(client, session, { stars: 2 });
    await stack.advance(48 * HOUR_MS - 1);
    await edit(session, { stars: 5, text: 'Better than I first thought.' });
    expect(await reputation()).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
      latest: [{ edited: true }],
    });
    await stack.advance(MINUTE_MS + 1);
    await expect(edit(session, { stars: 1 })).rejects.toThrow('48 hours');
    const { items } = await client.call(reviewRoutes.mine);
    expect(items).toMatchObject([{ id: session.id, review: { stars: 5, editableUntil: null } }]);
  });

  test('the caregiver replies once, which ends editing', async () => {
    const session = await attend();
    const review = await reviewSession(client, session);
    await expect(
      replyToReview(await newFreeCaregiver(stack), review, 'Mine')
    ).rejects.toMatchObject({
      status: 404,
    });
    await replyToReview(caregiver, review, 'Thank you!');
    await expect(replyToReview(caregiver, review, 'Again')).rejects.toMatchObject({
      code: 'already_replied',
    });
    await expect(edit(session, { stars: 1 })).rejects.toThrow('has replied');
    expect((await reputation()).latest).toMatchObject([{ reply: 'Thank you!', canReply: false }]);
    expect(await noticesOf(client, 'review_replied')).toHaveLength(1);
  });

  test('a block neither prevents nor hides a review', async () => {
    const session = await attend();
    await blockPerson(caregiver, client.id);
    await reviewSession(client, session, { stars: 1 });
    expect((await client.call(reviewRoutes.list, about(caregiver))).items).toHaveLength(1);
    expect(await client.call(reviewRoutes.ofSession, about(session))).toMatchObject({
      canBookAgain: false,
    });
  });
});

describe('prompts', () => {
  test('a prompt ends with a review, a dismissal or two weeks', async () => {
    const [ignored, dismissed, reviewed] = [await attend(), await attend(), await attend()];
    expect(await prompted()).toBe(reviewed.id);
    await reviewSession(client, reviewed);
    expect(await prompted()).toBe(dismissed.id);
    await client.call(reviewRoutes.dismissPrompt, about(dismissed));
    expect(await prompted()).toBe(ignored.id);
    await stack.advance(14 * DAY_MS);
    expect(await prompted()).toBeUndefined();
  });

  test('a daily booking prompts weekly, though every session can be reviewed', async () => {
    const { bookingId } = await book(1, { recurrence: { weekdays: EVERY_DAY } });
    const { items } = await client.call(sessionRoutes.list, {
      query: { view: 'upcoming', bookingId, limit: 9 },
    });
    for (const session of items.slice(0, 8))
      await completeSession(stack, caregiver, await readSession(client, session));
    await cancelSession(client, items[8], 'rest');

    const asked = (await noticesOf(client, 'review_requested')).map(({ subject }) => subject.id);
    expect(asked).toEqual([items[7].id, items[0].id]);
    await reviewSession(client, items[3]);
    await reviewSession(client, items[7]);
    expect(await prompted()).toBeUndefined();
    expect(await reputation()).toMatchObject({
      record: { sessions: 8, returningFamilies: 0, lateCancellations: 0 },
      latest: [{ familySessions: 8 }, { familySessions: 8 }],
    });
  });
});

describe('reading', () => {
  test('the summary, filters, sorts and pages agree with what was written', async () => {
    const other = await newClient(stack, { displayName: 'Ines' });
    const written = [
      [client, 'nanny', 5],
      [client, 'babysitter', 3],
      [other, 'nanny', 5],
      [other, 'nanny', 1],
    ];
    for (const [index, [author, careType, stars]] of written.entries()) {
      const session = await attendedSession(stack, author, caregiver, { careType });
      await reviewSession(author, session, {
        stars,
        text: 'abcd'[index],
        highlights: stars === 5 ? ['warm', 'playful'] : ['warm'],
      });
    }
    async function paged(query, cursor) {
      const { items, nextCursor } = await client.call(reviewRoutes.list, {
        ...about(caregiver),
        query: { ...query, cursor, limit: 1 },
      });
      return (items[0]?.text ?? '') + (nextCursor ? await paged(query, nextCursor) : '');
    }

    expect(await paged({})).toBe('dcba');
    expect(await paged({ sort: 'oldest' })).toBe('abcd');
    expect(await paged({ sort: 'highest' })).toBe('cabd');
    expect(await paged({ sort: 'lowest' })).toBe('dbca');
    expect(await paged({ stars: 5 })).toBe('ca');
    expect(await paged({ careType: 'nanny', sort: 'lowest' })).toBe('dca');
    expect(await paged({ careType: 'nanny', stars: 3 })).toBe('');
    const summary = await client.call(reviewRoutes.reputation, about(caregiver));
    expect(summary).toMatchObject({
      ratingAvg: 3.5,
      ratingCount: 4,
      reviewingFamilies: 2,
      starCounts: [1, 0, 1, 0, 2],
      highlights: [
        { highlight: 'warm', count: 4 },
        { highlight: 'playful', count: 2 },
      ],
      latest: [
        { signature: 'Ines', isOwn: false },
        { text: 'c' },
        { signature: 'Dana W.', isOwn: true, familySessions: 2 },
      ],
    });
    expect(JSON.stringify(summary)).not.toMatch(new RegExp(`Whitfield|${client.id}|${other.id}`));
    await expect(
      (await newFreeCaregiver(stack)).call(reviewRoutes.list, about(caregiver))
    ).rejects.toMatchObject({ status: 404 });
  });

  test('5, 5 and 1 with the 1 removed give 5.0 from 2', async () => {
    await reviewSession(client, await attend());
    await reviewSession(client, await attend());
    const session = await attend();
    const rude = await reviewSession(client, session, { stars: 1, text: 'An insult.' });
    await removeReported(operator, await report(caregiver, 'review', rude.id));
    expect(await reputation()).toMatchObject({ ratingAvg: 5, ratingCount: 2 });
    await expect(edit(session, { stars: 1 })).rejects.toThrow('was removed');
  });

  test("a deleted client's review stays, without words that name them; a deleted caregiver's reply goes", async () => {
    const session = await attend();
    const text = `${client.dependants[0].name} adores her. We're at ${client.address.street}. From Dana`;
    await reviewSession(client, session, { stars: 4, text });
    await deleteAccount(client);
    expect(await reputation()).toMatchObject({
      ratingAvg: 4,
      latest: [{ signature: 'Former member', text: '', wordsWithdrawn: true }],
    });

    client = await newClient(stack);
    await replyToReview(caregiver, await reviewSession(client, await attend()), 'Love, Maya');
    await deleteAccount(caregiver);
    expect((await client.call(reviewRoutes.mine)).items).toMatchObject([
      { caregiver: { displayName: 'Former member' }, review: { reply: null } },
    ]);
  });
});

describe('the attendance record', () => {
  test('the on-time rate shows from five sessions up', async () => {
    const late = await book(1);
    await stack.travelTo(minutesAfter(late.start, 20));
    await completeSession(stack, caregiver, late);
    for (let more = 0; more < 3; more += 1) await attend();
    expect((await reputation()).record).toMatchObject({ sessions: 4, onTimePercent: null });

    await attendedSession(stack, await newClient(stack), caregiver);
    expect((await reputation()).record).toEqual({
      sessions: 5,
      families: 2,
      returningFamilies: 1,
      onTimePercent: 80,
      noShows: 0,
      lateCancellations: 0,
    });
  });

  test('no-shows and late cancellations lower the rank until excused or a year old', async () => {
    const reliable = await newFreeCaregiver(stack);
    await reviewSession(client, await attendedSession(stack, client, reliable), { stars: 4 });
    await reviewSession(client, await attend(), { stars: 5 });
    async function expectOrder(...expected) {
      const ids = expected.map(({ id }) => id);
      for (const sort of ['rating', 'best']) {
        expect(
          (await search({ sort })).map(({ id }) => id).filter((id) => ids.includes(id))
        ).toEqual(ids);
      }
    }
    await expectOrder(caregiver, reliable);

    await cancelSession(caregiver, await book(30));
    await cancelSession(caregiver, await book(2));
    const missed = await book(1);
    await stack.travelTo(missed.end);
    expect((await reputation()).record).toMatchObject({ noShows: 1, lateCancellations: 1 });
    await expectOrder(reliable, caregiver);

    const excuse = () =>
      operator.call(memberOperatorRoutes.excuse, {
        ...about(missed),
        body: { reason: 'In hospital.' },
      });
    await excuse();
    await expect(excuse()).rejects.toMatchObject({ code: 'already_excused' });
    expect((await reputation()).record).toMatchObject({ noShows: 0, lateCancellations: 1 });
    expect(
      (await operator.call(memberOperatorRoutes.incidents, about(caregiver))).items
    ).toMatchObject([
      { kind: 'no_show', excuse: 'In hospital.' },
      { kind: 'late_cancellation', excuse: null },
    ]);

    await stack.advance(365 * DAY_MS);
    expect((await reputation()).record).toMatchObject({ sessions: 1, lateCancellations: 0 });
    await expectOrder(caregiver, reliable);

    await deleteAccount(caregiver);
    const { items } = await operator.call(memberOperatorRoutes.incidents, about(caregiver));
    expect(items.map((incident) => incident.excuse)).toEqual([
      "The reason was erased with a member's account.",
      null,
    ]);
  });
});
