import { CaregiversService } from '@tendnest/server/modules/caregivers';
import { caregiverRoutes, favouriteRoutes } from '@tendnest/shared';
import type { Phone } from '../../browser';
import {
  addCertification,
  newAd,
  newCaregiver,
  newClient,
  newOperator,
  sampleVideo,
  setUsualWeek,
  verifyByReference,
  verifyClaim,
  verifyIdentity,
} from '../../cast';
import { samplePortrait } from '../../samples/portrait';
import type { Catalogue } from '../scene';

const PEOPLE = Object.entries({
  'Lucía Ferrer': 'Bilingual nanny who loves messy art and long park days',
  'Tom Abbey': 'Trainee teacher, free most evenings',
  'Nia Brooks': 'Former nursery lead, calm with newborns and twins',
  'Hana Sato': 'Weekend sitter with a bag full of board games',
  'Owen Pike': 'Dog walker and big brother to four',
  'Priya Nair': 'Nursing student, happy with overnights',
  'Marta Kowal': 'Twenty years of bedtimes and school runs',
  'Jonah Reed': 'Swim coach and homework helper',
  'Elsie Grant': 'Gentle company for the young and the old',
  'Sam Okoye': 'Musician who makes tidying up a song',
  'Bea Lindqvist': 'Forest-school leader, out in all weathers',
});

async function filter(phone: Phone, highestRate: string): Promise<void> {
  await phone.tap('Filters');
  await phone.tap('Verified only');
  await phone.tap(/^When/);
  await phone.pick('2027-03-06T18:00');
  await phone.tap('Done');
  await phone.fill('Highest rate', highestRate);
  await phone.tap('Show caregivers');
}

const catalogue: Catalogue = async ({ stack, app }) => {
  const client = await newClient(stack, {
    profile: { languages: ['es'], budgetPerHour: '24.00' },
    dependants: [{ name: 'Theo', kind: 'child', ageYears: null, ageMonths: 7, notes: '' }],
  });
  const browse = { as: client, screen: 'Browse' };
  const favourites = { as: client, screen: 'Favourites' };
  await app('nobody-nearby', { ...browse, fetches: true });
  await app('no-favourites', { ...favourites, fetches: true });

  const operator = await newOperator(stack);
  await newAd(operator);
  for (const [index, [displayName, headline]] of PEOPLE.entries()) {
    const caregiver = await newCaregiver(stack, {
      displayName,
      headline,
      hourlyRate: String(23 - index * 0.5),
      careTypes: index % 2 === 0 ? ['nanny', 'babysitter'] : ['babysitter'],
      rates: index === 2 ? { nanny: '24' } : {},
      languages: index % 4 === 0 ? ['en', 'es'] : ['en'],
      home: { lat: 43.662 + index * 0.011, lng: -70.26 },
      photos: [await samplePortrait(displayName)],
      video: index === 0 ? await sampleVideo() : undefined,
    });
    await setUsualWeek(caregiver);
    if (index > 2) continue;
    const certification = await addCertification(caregiver, { certificateType: 'child_cpr' });
    await client.call(favouriteRoutes.set, {
      params: { id: caregiver.id },
      body: { favourite: true },
    });
    if (index === 1) continue;
    await verifyClaim(operator, certification);
    await verifyIdentity(operator, caregiver);
    await verifyByReference(stack, operator, caregiver, {
      tags: index === 0 ? ['infants'] : ['infants', 'toddlers', 'twins'],
    });
    const rating = {
      ratingAvg: 4.9 - index / 10,
      ratingCount: 23 + 9 * index,
      rankingScore: 4.7,
    };
    await stack.database.transaction((tx) =>
      stack.server.get(CaregiversService).setRating(tx, caregiver.id, rating)
    );
  }

  await app('results', browse);
  await app('four-taps', {
    ...browse,
    async act(phone) {
      for (const chip of ['Nanny', 'ID checked', 'Infants', 'Infant CPR']) await phone.tap(chip);
    },
  });
  await app('words', {
    ...browse,
    async act(phone) {
      await phone.tap('Search by name or words');
      await phone.fill('Name or words', 'swimming');
      await phone.seeNo('Lucía Ferrer');
    },
  });
  await app('going-rates', {
    as: await newCaregiver(stack, { careTypes: ['nanny', 'babysitter'], rates: { nanny: '23' } }),
    screen: 'ProfileStep',
    params: { step: 'offer' },
    act: (phone) => phone.text('Years of experience').scrollIntoViewIfNeeded(),
  });
  await app('ad', {
    ...browse,
    act: async (phone) => {
      await phone.text('$23/h').first().hover();
      for (let turn = 0; turn < 3; turn += 1) {
        await phone.page.mouse.wheel(0, 9000);
        await phone.settle();
      }
    },
  });
  await app('sort', { ...browse, act: (phone) => phone.tap('Best match') });
  await app('filters', { ...browse, act: (phone) => phone.tap('Filters') });
  await app('filters-end', {
    ...browse,
    act: (phone) =>
      phone.tap('Filters').then(() => phone.text('Has a video').scrollIntoViewIfNeeded()),
  });
  await app('filtered', { ...browse, act: (phone) => filter(phone, '25') });
  await app('no-match', { ...browse, act: (phone) => filter(phone, '19') });
  await app('favourites', favourites);
  await app('more-failed', {
    ...browse,
    async act(phone) {
      await phone.page.route(/\/caregivers\?/, async (route) => {
        const url = route.request().url();
        if (url.includes('cursor')) return route.abort();
        return route.fulfill({ response: await route.fetch({ url: `${url}&limit=2` }) });
      });
      await phone.tap('Nanny');
      // The next page is asked for only near the end, which tall cards put out of reach.
      await phone.control(/^(Show more|Try again)$/).evaluate((end) => end.scrollIntoView());
      await phone.see("The rest didn't load");
      await phone.control('Try again').scrollIntoViewIfNeeded();
    },
  });

  const resting = await newCaregiver(stack, { displayName: 'Hannah Lindqvist' });
  await client.call(favouriteRoutes.set, { params: { id: resting.id }, body: { favourite: true } });
  await resting.call(caregiverRoutes.change, { body: { paused: true } });
  await app('paused-favourite', {
    ...favourites,
    act: (phone) => phone.control(/^Remove .* from favourites$/).scrollIntoViewIfNeeded(),
  });
};

export default catalogue;
