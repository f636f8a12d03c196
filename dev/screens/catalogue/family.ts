import type { Phone } from '../../browser';
import { newClient, newMember } from '../../cast';
import type { Catalogue } from '../scene';

async function search(phone: Phone): Promise<void> {
  await phone.tap('Home address');
  await phone.fill('Search for an address or town', '14 Alder Lane, Portland');
  await phone.see('Maine');
}

async function addChild(phone: Phone): Promise<void> {
  await phone.tap(/^Add someone/);
  await phone.fill('Name', 'Otto');
  await phone.tap('Add to my family');
}

async function addUnheard(phone: Phone): Promise<void> {
  await phone.loseSignalDuring('**/dependants');
  await addChild(phone);
  await phone.see('Waiting to hear back');
}

const catalogue: Catalogue = async ({ stack, app }) => {
  const as = await newMember(stack, { role: 'client' });
  await app('setup', { as });
  await app('setup-errors', { as, act: (phone) => phone.tap('Save and continue') });
  await app('address-search', { as, act: search });
  await app('address-pin', {
    as,
    act: async (phone) => {
      await search(phone);
      await phone.tap(/Maine/);
      await phone.page.getByTestId('map').click();
    },
  });
  await app('position-denied', {
    as,
    device: { locationAccess: 'blocked' },
    act: async (phone) => {
      await phone.tap('Home address');
      await phone.tap('Use my current location');
    },
  });

  const client = await newClient(stack, {
    profile: {
      careTypes: ['babysitter', 'pet'],
      languages: ['es'],
      wantsNonSmoker: true,
      budgetPerHour: '24.00',
    },
    dependants: [
      { name: 'Juniper', kind: 'child', ageYears: 4, notes: 'Allergic to peanuts. Bed at 7:30.' },
      { name: 'Biscuit', kind: 'pet', ageYears: null, notes: '' },
    ],
  });
  const profile = { as: client, screen: 'FamilyProfile' } as const;
  await app('profile', { ...profile, fetches: true });
  await app('preferences', {
    ...profile,
    act: (phone) => phone.field('Budget').scrollIntoViewIfNeeded(),
  });
  await app('dependant', { ...profile, act: (phone) => phone.tap(/^Juniper/) });
  await app('contact-abroad', {
    ...profile,
    async act(phone) {
      await phone.tap('Add a contact');
      await phone.fill('Phone number', '07400 123456');
    },
  });
  await app('waiting-to-hear', {
    as: await newClient(stack),
    screen: 'FamilyProfile',
    once: true,
    act: addUnheard,
  });
  await app('earlier-try-went-through', {
    as: await newClient(stack),
    screen: 'FamilyProfile',
    once: true,
    async act(phone) {
      await addUnheard(phone);
      await phone.restart();
      await phone.setDevice({ online: true });
      await phone.go('FamilyProfile');
      await addChild(phone);
      await phone.see('Do you want this one as well?');
    },
  });
};
export default catalogue;
