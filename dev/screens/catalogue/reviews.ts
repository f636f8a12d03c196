import { HOUR_MS, REVIEW_EDIT_HOURS, reviewRoutes, shifted } from '@tendnest/shared';
import {
  attendedSession,
  bookSession,
  cancelSession,
  deleteAccount,
  newCaregiver,
  newClient,
  replyToReview,
  reviewSession,
  setUsualWeek,
} from '../../cast';
import type { Catalogue } from '../scene';

const EARLIER = [
  [
    'Priya Raman',
    'nanny',
    5,
    'Our twins ask for her by name. She sends a short note after every visit.',
  ],
  ['Tom Becker', 'babysitter', 5, ''],
  ['Ines Carvalho', 'nanny', 5, 'Calm, kind and on the doorstep five minutes early.'],
  ['Noor Haddad', 'babysitter', 3, 'Lovely with the children, but bedtime ran an hour late.'],
] as const;

const catalogue: Catalogue = async ({ stack, app }) => {
  const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await setUsualWeek(caregiver);
  await app('written-empty', { as: client, screen: 'MyReviews', fetches: true });
  await app('received-empty', { as: caregiver, screen: 'MyReviews', once: true });

  for (const [displayName, careType, stars, text] of EARLIER) {
    const family = await newClient(stack, { displayName });
    const visit = await attendedSession(stack, family, caregiver, { careType });
    const review = await reviewSession(family, visit, {
      stars,
      text,
      highlights: stars === 5 ? ['punctual', 'warm', 'playful'] : ['warm'],
    });
    if (stars < 5)
      await replyToReview(
        caregiver,
        review,
        "You're right, and I'm sorry. I'll start the bath earlier next time."
      );
  }
  const start = shifted(stack.clock.now(), HOUR_MS);
  await cancelSession(caregiver, await bookSession(client, caregiver, { start }));
  const session = await attendedSession(stack, client, caregiver);
  const form = { as: client, screen: 'WriteReview', params: { sessionId: session.id } };
  await app('write', { ...form, fetches: true });
  await app('write-filled', {
    ...form,
    async act(phone) {
      await phone.tap('4 stars, Good');
      await phone.tap('Punctual');
      await phone.tap('Calm at bedtime');
      await phone.fill(/Your review/, 'Both children were asleep by eight.');
    },
  });
  for (const [name, star] of [
    ['posted-low', '2 stars, Not great'],
    ['posted-high', '5 stars, Excellent'],
  ] as const) {
    await app(name, {
      ...form,
      async act(phone) {
        await phone.tap(star);
        await phone.tap(/Post review|Save changes/);
        await phone.see(/Review (posted|updated)/);
      },
    });
  }

  const text = 'Both children were asleep by eight.';
  const reviewed = await attendedSession(stack, client, caregiver);
  await reviewSession(client, reviewed, {
    stars: 4,
    text,
    highlights: ['calm_bedtime'],
  });
  await attendedSession(stack, client, caregiver);
  await app('written', { as: client, screen: 'MyReviews' });
  const list = { as: client, screen: 'CaregiverReviews', params: { caregiverId: caregiver.id } };
  await app('list', { ...list, fetches: true });
  await app('list-filter', { ...list, once: true, act: (phone) => phone.tap('All stars') });
  await app('on-profile', {
    ...list,
    screen: 'CaregiverProfile',
    act: (phone) => phone.text('Track record').evaluate((title) => title.scrollIntoView()),
  });
  await app('received', { as: caregiver, screen: 'MyReviews' });
  await app('reply', {
    as: caregiver,
    screen: 'MyReviews',
    act: (phone) => phone.tap(/^Reply to/),
  });
  await app('reply-after-edit', {
    as: caregiver,
    screen: 'MyReviews',
    once: true,
    async act(phone) {
      await phone.page
        .getByRole('button', { name: /^Reply to/ })
        .first()
        .click();
      await phone.fill('Your reply', 'I agree with every word.');
      const body = { stars: 2, text: 'We have since heard that she left early.' };
      await client.call(reviewRoutes.edit, { params: { id: reviewed.id }, body });
      await phone.tap('Post reply');
      await phone.see('This review has changed');
    },
  });
  await stack.advance(REVIEW_EDIT_HOURS * HOUR_MS);
  await app('no-longer-editable', { ...form, params: { sessionId: reviewed.id } });

  const last = await attendedSession(stack, client, caregiver);
  await deleteAccount(caregiver);
  await app('write-former-member', { ...form, params: { sessionId: last.id } });
};

export default catalogue;
