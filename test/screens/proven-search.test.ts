import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, fill, launchApp, see, seeNo, stack, tap } from '../support/app';
import { fetchedAhead, watchRequests } from '../support/app-requests';

const BABY = { name: 'Theo', kind: 'child', ageYears: null, ageMonths: 7, notes: '' };
const ALL = { careType: 'nanny', identity: true, tag: 'infants', certificate: 'child_cpr' };
const NANNIES = {
  'Ada Whole': ALL,
  'Bea Sitter': { ...ALL, careType: 'babysitter' },
  'Cleo Faceless': { ...ALL, identity: false },
  'Dee Toddlers': { ...ALL, tag: 'toddlers' },
  'Eve Plasters': { ...ALL, certificate: 'first_aid' },
};
const WEEKDAYS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMin: 0, endMin: 1440 }));

const people = {};
let parent;

beforeAll(async () => {
  const operator = await cast.newOperator(stack);
  parent = await cast.newClient(stack, { dependants: [BABY] });
  for (const [displayName, { careType, identity, tag, certificate }] of Object.entries(NANNIES)) {
    const wishes = { displayName, careTypes: [careType, 'pet'], rates: { pet: '15' } };
    const one = await cast.newFreeCaregiver(stack, wishes, identity ? WEEKDAYS : undefined);
    await cast.verifyByReference(stack, operator, one, { tags: [tag], words: 'A marvel.' });
    await cast.verifyClaim(
      operator,
      await cast.addCertification(one, { certificateType: certificate })
    );
    if (identity) await cast.verifyIdentity(operator, one);
    people[displayName] = one;
  }
  await cast.verifyBackgroundReport(operator, people['Ada Whole']);
  await cast.newFreeCaregiver(stack, {
    displayName: 'Fay North',
    home: { lat: 44.8, lng: -68.78 },
  });
}, 120_000);

const listIs = (...names) =>
  eventually(() => {
    const hearts = screen.getAllByRole('button', { name: /to favourites$/ });
    const listed = hearts.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
    expect(listed.map((label) => label.split(' ')[1]).sort()).toEqual(names);
  });

test("four taps give a baby's parent only identity-checked nannies with infants and CPR", async () => {
  await launchApp(parent, { screen: 'Browse' });
  await listIs('Ada', 'Bea', 'Cleo', 'Dee', 'Eve');
  for (const chip of ['Nanny', 'ID checked', 'Infants', 'Infant CPR']) await tap(chip);
  await listIs('Ada');
  await see('Infants · 3 yrs verified');
  await see('Verified with infants · Knows CPR');
  await see('$20/h');

  await tap('Pet sitting');
  await listIs('Ada', 'Bea', 'Dee', 'Eve');
  await seeNo('$20/h');
});

test('a search goes by name, by a weekly time, and near another place', async () => {
  await launchApp(parent, { screen: 'Browse' });
  await tap('Search by name or words');
  await fill('Name or words', 'plast');
  await listIs('Eve');
  await tap('Close the search');

  await tap('Filters');
  for (const choice of ['Tue, Mar 2', 'Tue', 'Sat', 'Show caregivers']) await tap(choice);
  await listIs('Cleo');
  await see(/Fits your week/);

  await tap('Filters (1)');
  await tap(/^Near another place/);
  await fill('Search for an address or town', 'Bangor, Maine');
  await tap(/^Bangor/);
  await tap('Show caregivers');
  await listIs('Fay');
  await tap('Remove Near Bangor');
  await listIs('Cleo');
});

test('someone found near another place is booked for the searched week, and not at home', async () => {
  await launchApp(await cast.newClient(stack), { screen: 'Browse' });
  for (const choice of ['Filters', 'Tue, Mar 2', 'Tue', 'Sat', /^Near another place/])
    await tap(choice);
  await fill('Search for an address or town', 'Bangor, Maine');
  for (const choice of [/^Bangor/, 'Show caregivers', /^Fay North/, 'Book']) await tap(choice);
  await see('Where is the care?');
  await seeNo(/Alder Lane/);
  for (const name of ['Tue', 'Sat']) expect(screen.getByRole('checkbox', { name })).toBeChecked();

  for (const choice of ['Close', 'Invite']) await tap(choice);
  await see('Find the address');
});

test('a profile opens in two requests, with its checks, references and free days', async () => {
  const paths = watchRequests();
  await launchApp(parent, { screen: 'Browse' });
  await listIs('Ada', 'Bea', 'Cleo', 'Dee', 'Eve');
  await fetchedAhead();
  paths.length = 0;
  await tap(/^Ada Whole/);
  await see('Ada states 5 years of experience. We have verified 3 years.');
  await see('“A marvel.”');
  expect(screen.getByLabelText('Fri, Mar 5: Free')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sat, Mar 6: Not free')).toBeOnTheScreen();
  await tap(/^Background report/);
  await see(/We read it, and did not run it. The badge lapses on Jan 4, 2028/);
  expect(paths.map((path) => path.split('/').at(-1)).sort()).toEqual(['jobs', 'overview']);
});

test('a caregiver sees the going rate, and sets one for a type of care', async () => {
  const newcomer = await cast.newCaregiver(stack, { careTypes: ['nanny', 'pet'] });
  await launchApp(newcomer, { screen: 'ProfileStep', params: { step: 'offer' } });
  await see('The going rate near you');
  await see('$15/h');
  await tap('Set a rate for each type of care');
  await fill('Pet sitting rate', '16,50');
  await see('You keep $14.85 an hour after the 10% fee.');
  await tap('Save');
  await see('Your profile is saved.');
  expect((await newcomer.call(caregiverRoutes.mine)).rates).toEqual({ pet: '16.50' });
});

test("a baby's age is given in months", async () => {
  await launchApp(await cast.newClient(stack), { screen: 'FamilyProfile' });
  await tap(/^Add someone/);
  await fill('Name', 'Wren');
  await fill('Age (optional)', '7');
  await tap('In months');
  await tap('Add to my family');
  await see('Child (7 months)');
});
