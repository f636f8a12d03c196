import { HOUR_MS, shifted } from '@tendnest/shared';
import type { Phone } from '../../browser';
import {
  bookSession,
  completeSession,
  invite,
  newCaregiver,
  newClient,
  newOperator,
  postJob,
  reviewSession,
  sendMessage,
} from '../../cast';
import { samplePortrait } from '../../samples/portrait';
import type { Catalogue } from '../scene';
import { seasonedCaregiver } from '../seasoned-caregiver';

const scrollTo = (words: string) => (phone: Phone) =>
  phone.page
    .getByRole('heading', { name: words, exact: true })
    .evaluate((heading) => heading.scrollIntoView());

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack);
  const maya = await seasonedCaregiver(stack, await newOperator(stack));
  const session = await bookSession(client, maya, {
    start: shifted(stack.clock.now(), HOUR_MS),
  });
  await completeSession(stack, maya, session);
  await reviewSession(client, session, {
    stars: 5,
    text: 'Our two asked when Maya is coming back.',
  });
  for (const family of [client, await newClient(stack), await newClient(stack)]) {
    const start = shifted(stack.clock.now(), 72 * HOUR_MS);
    if (family === client) await bookSession(family, maya, { start });
    else await invite(family, await postJob(family, { start: shifted(start, 24 * HOUR_MS) }), maya);
    await sendMessage(family, maya, 'Are you happy with a dog in the house?');
    await sendMessage(maya, family, 'Very.');
  }

  const profile = { as: client, screen: 'CaregiverProfile', params: { caregiverId: maya.id } };
  await app('top', { ...profile, fetches: true });
  await app('from-browse', {
    as: client,
    screen: 'Browse',
    act: (phone) => phone.tap(/Has a video/),
  });
  await app('about', {
    ...profile,
    act: (phone) => phone.text('Has a car').scrollIntoViewIfNeeded(),
  });
  await app('checks', { ...profile, act: scrollTo('Checks and experience') });
  await app('references', { ...profile, act: scrollTo('References') });
  await app('rates', { ...profile, act: scrollTo('Rates') });
  await app('week', { ...profile, act: scrollTo('Next two weeks') });
  await app('badge', { ...profile, act: (phone) => phone.tap(/^Background report/) });
  await app('photos', { ...profile, act: (phone) => phone.tap('Enlarge photo 1 of 4') });
  await app('toast-in-sheet', {
    ...profile,
    async act(phone) {
      await phone.see('Usual week');
      await phone.setDevice({ online: false });
      await phone.tap(/favourites$/);
      await phone.tap('Report or block');
    },
  });
  await app('video-failed', {
    ...profile,
    async act(phone) {
      await phone.see('Watch intro');
      await phone.setDevice({ online: false });
      await phone.tap('Watch intro');
      await phone.see("This video didn't play");
    },
  });

  const newcomer = await newCaregiver(stack, {
    displayName: 'Thea Lindqvist',
    yearsExperience: 0,
    photos: [await samplePortrait('theo')],
    paused: true,
  });
  await app('new-and-paused', { ...profile, params: { caregiverId: newcomer.id } });
  await app('gone', { ...profile, params: { caregiverId: crypto.randomUUID() } });
  await app('own', { ...profile, as: maya });
};

export default catalogue;
