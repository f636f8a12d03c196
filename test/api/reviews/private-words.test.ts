import * as cast from '@tendnest/dev/cast';
import { closureRoutes, familyRoutes, reportRoutes, reviewRoutes } from '@tendnest/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { about, inboxOf, noticesOf } from '../../support/bookings';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile();
const [operator, reader] = await Promise.all([cast.newOperator(stack), cast.newClient(stack)]);
const child = (name) => ({ name, kind: 'child', ageYears: 3, notes: '' });
let client;
let caregiver;

beforeEach(async () => {
  client = await cast.newClient(stack, {
    displayName: 'Will Quennell',
    dependants: [child('Happy')],
  });
  caregiver = await cast.newFreeCaregiver(stack);
});

const attend = () => cast.attendedSession(stack, client, caregiver);
const seenBy = async (member) =>
  (await member.call(reviewRoutes.list, { ...about(caregiver), query: { sort: 'oldest' } })).items;
const reportsAbout = async ({ id }) =>
  (await operator.call(reportRoutes.queue, { query: { authorId: id } })).items;

async function exchange(text, reply?) {
  const review = await cast.reviewSession(client, await attend(), { text, highlights: ['warm'] });
  if (reply) await cast.replyToReview(caregiver, review, reply);
  return review;
}

describe('an honest review', () => {
  test('says what went wrong to all, its note to the caregiver, and its word to operators', async () => {
    const session = await attend();
    const review = await cast.reviewSession(client, session, {
      stars: 2,
      shortcomings: ['distracted', 'late'],
      privateNote: 'Please put the phone away.',
      wordToOperators: 'She smelt of drink.',
    });
    expect(await seenBy(reader)).toMatchObject([
      { shortcomings: ['late', 'distracted'], privateNote: '' },
    ]);
    expect(await seenBy(caregiver)).toMatchObject([{ privateNote: 'Please put the phone away.' }]);
    expect(JSON.stringify([await seenBy(caregiver), await inboxOf(caregiver)])).not.toContain(
      'drink'
    );
    expect(
      JSON.stringify(await reader.call(reviewRoutes.reputation, about(caregiver)))
    ).not.toMatch(/drink|phone away/);

    const [word] = await reportsAbout(caregiver);
    expect(await operator.call(reportRoutes.read, about(word))).toMatchObject({
      kind: 'session',
      details: 'She smelt of drink.',
      removable: false,
      session: { bookingId: session.bookingId },
    });
    await expect(cast.removeReported(operator, word)).rejects.toThrow("can't be removed");

    const copyFor = async (member) =>
      (
        await operator.call(
          reportRoutes.read,
          about(await cast.report(member, 'review', review.id))
        )
      ).text;
    expect(await copyFor(caregiver)).toBe('Private note: Please put the phone away.');
    expect(await copyFor(reader)).toBe('');
  });

  test('keeps through an edit what the edit leaves out, and tells operators once', async () => {
    const session = await attend();
    const edit = async (body) =>
      (await client.call(reviewRoutes.edit, about(session, body))).review;
    await cast.reviewSession(client, session, { stars: 3, shortcomings: ['late'] });
    const words = { privateNote: 'Ring if held up.', wordToOperators: 'Twice now.' };
    await edit({ stars: 3, ...words });
    await edit({ stars: 3, ...words });
    expect(await seenBy(reader)).toMatchObject([{ edited: false, shortcomings: ['late'] }]);
    expect(await noticesOf(caregiver, 'review_note')).toHaveLength(1);
    expect(await reportsAbout(caregiver)).toHaveLength(1);

    await expect(edit({ stars: 3, wordToOperators: 'More' })).rejects.toMatchObject({
      status: 400,
    });
    await expect(edit({ stars: 3, shortcomings: ['short_walk'] })).rejects.toMatchObject({
      status: 400,
    });
    expect(await edit({ stars: 5 })).toMatchObject({ ...words, shortcomings: [] });
  });
});

describe('a family that leaves', () => {
  test('loses both texts where either names it, and nothing else', async () => {
    const kept = 'so happy and we will book again';
    const thanked = await exchange('A lovely evening.', 'Thank you, Mr Quennell! Happy was a joy.');
    await exchange('Ring us on 207-555-0161.', 'Thanks!');
    await exchange('She found Alder Lane at once.');
    const { id } = await client.call(familyRoutes.addDependant, { body: child('Zephyrine') });
    await exchange("Zephyrine's favourite.");
    await client.call(familyRoutes.removeDependant, about({ id }));
    await exchange(kept, 'I hope so.');
    const unanswered = await exchange('');
    const reported = await cast.report(reader, 'reply', thanked.id);
    await operator.call(reportRoutes.dismiss, about(reported, { reason: 'Harmless.' }));

    await cast.deleteAccount(client);
    const dropped = { stars: 5, highlights: ['warm'], text: '', reply: null, wordsWithdrawn: true };
    expect(await seenBy(caregiver)).toMatchObject([
      ...Array(4).fill(dropped),
      { text: kept, reply: 'I hope so.', wordsWithdrawn: false },
      { wordsWithdrawn: false, canReply: false },
    ]);
    expect(await tablesHolding(stack, ['Mr Quennell', '555-0161', 'Zephyrine'])).toEqual([]);
    await expect(cast.replyToReview(caregiver, unanswered, 'Bye, Will')).rejects.toMatchObject({
      code: 'author_left',
    });
  });

  test('can drop all its words', async () => {
    await exchange('Our little Bean adored her.', 'And I her.');
    const body = { currentPassword: client.password, agreedCost: '0', dropReviewWords: true };
    await client.call(closureRoutes.deleteAccount, { body });
    expect(await seenBy(reader)).toMatchObject([{ stars: 5, text: '', reply: null }]);
  });
});

test('a draft is checked, but a caregiver learns nothing that she was not given', async () => {
  const review = await exchange('');
  await client.call(familyRoutes.addDependant, { body: child('Oriel') });
  const body = { text: 'The Quennells, Happy and Oriel will be happy' };
  expect(await client.call(reviewRoutes.checkReview, { body })).toEqual({
    details: ['Quennells', 'Happy', 'Oriel'],
  });
  expect(await caregiver.call(reviewRoutes.checkReply, about(review, body))).toEqual({
    details: ['Quennells', 'Happy'],
  });
});
