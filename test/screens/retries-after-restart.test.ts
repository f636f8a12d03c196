import * as cast from '@tendnest/dev/cast';
import { DAY_MS, familyRoutes, jobRoutes, MINUTE_MS, quickCareRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { newPair, providerBooks } from '../support/bookings';
import { holdNextRequest, withholdNextReply } from '../support/weak-signal';

const QUESTION = 'Do you want this one as well?';
const [YES, NO] = ['Yes, this one too', 'No, just the earlier one'];
const HIDDEN_TOO = { includeHiddenElements: true };

let client;

beforeAll(async () => {
  ({ client } = await newPair(stack));
});

async function killWhileWaiting(button, route, waiting = withholdNextReply) {
  const sent = waiting(route);
  await tap(button);
  const cutConnection = await sent;
  phone.restart();
  cutConnection();
}

async function describeChild(name, notes = '') {
  await phone.go('FamilyProfile');
  await tap(/^Add someone/);
  await fill('Name', name);
  await fill('Notes (optional)', notes);
}

async function addUnheard(name, waiting) {
  await launchApp(client);
  await describeChild(name, 'Afraid of dogs');
  await killWhileWaiting('Add to my family', familyRoutes.addDependant, waiting);
}

async function add(name, notes) {
  await describeChild(name, notes);
  await tap('Add to my family');
}

async function notesOnceSaved(name) {
  await seeNo('Add to my family');
  const { dependants } = await client.call(familyRoutes.mine);
  return dependants.filter((each) => each.name === name).map(({ notes }) => notes);
}

const hasForgottenKey = () =>
  eventually(async () => expect(await phone.stored()).not.toContain('/family/dependants'));

test('a child typed in again after a restart is one child', async () => {
  await addUnheard('Otto');
  await add('Otto', 'Afraid of dogs');
  await see('We have the family member “Otto” that you sent');
  await tap(NO);
  expect(await notesOnceSaved('Otto')).toEqual(['Afraid of dogs']);
  await hasForgottenKey();
});

test('a second child is added with no question while the first is listed', async () => {
  await addUnheard('Pia');
  await describeChild('Quinn', 'Naps at noon');
  await eventually(() => expect(screen.queryAllByText(/Pia/, HIDDEN_TOO)).not.toEqual([]));
  await tap('Add to my family');
  expect(await notesOnceSaved('Quinn')).toEqual(['Naps at noon']);
  expect(await notesOnceSaved('Pia')).toEqual(['Afraid of dogs']);
});

test('nothing is asked if the earlier try never arrived', async () => {
  await addUnheard('Rafa', holdNextRequest);
  await add('Rafa', 'Loves trains');
  expect(await notesOnceSaved('Rafa')).toEqual(['Loves trains']);
});

test('nor if the member has since removed what it added', async () => {
  await addUnheard('Sami');
  await phone.go('FamilyProfile');
  await tap(/^Sami/);
  await tap('Remove from my family');
  await tap('Remove');
  await seeNo('Sami');
  await add('Sami', 'Afraid of dogs');
  expect(await notesOnceSaved('Sami')).toEqual(['Afraid of dogs']);
});

async function describeJob(rate = 20) {
  await phone.go('PostJob');
  await fill('Rate', String(rate));
  await tap('Starts');
  await phone.pick('2027-03-13T23:00:00Z');
  await see(`$${3 * rate}.00`);
}

const jobs = async () => (await client.call(jobRoutes.mine)).items;

test('the very same job is posted a second time only for a family that says so', async () => {
  await launchApp(client);
  await describeJob();
  await killWhileWaiting('Post job', jobRoutes.post);
  await describeJob();
  await tap('Post job');
  await see(QUESTION);
  expect(await jobs()).toHaveLength(1);
  await tap(YES);
  await see('No applicants yet');
  expect(await jobs()).toHaveLength(2);
});

test('whoever has said no to a second job is not asked again', async () => {
  const before = (await jobs()).length;
  await launchApp(client);
  await describeJob();
  await killWhileWaiting('Post job', jobRoutes.post);
  await describeJob(30);
  await tap('Post job');
  await tap(NO);
  await see("so this one hasn't been sent");
  expect(await jobs()).toHaveLength(before + 1);
  await tap('Post job');
  await see('No applicants yet');
  expect(await jobs()).toHaveLength(before + 2);
});

test('quick care asked for again holds the money once', async () => {
  async function describeNeed() {
    await phone.go('QuickCare');
    await fill('Rate', '25');
    await see('$75.00');
  }
  await launchApp(client);
  await describeNeed();
  await killWhileWaiting('Hold and alert', quickCareRoutes.request);
  await describeNeed();
  await tap('Hold and alert');
  await tap(NO);
  await see('$75.00 is held on your card');
  expect(await providerBooks(stack, client)).toEqual([['requires_capture', 7500]]);
});

test('the key is saved without what was typed, and goes after a day', async () => {
  client = await cast.newClient(stack);
  await addUnheard('Tove', holdNextRequest);
  expect(await phone.stored()).toContain('/family/dependants');
  expect(await phone.stored()).not.toMatch(/Tove|dogs/);
  await phone.go('FamilyProfile');
  await phone.setDevice({ foreground: false });
  await stack.advance(DAY_MS + MINUTE_MS);
  await phone.setDevice({ foreground: true });
  await hasForgottenKey();
});

test('the key goes at sign-out', async () => {
  await addUnheard('Tove', holdNextRequest);
  await phone.go('Settings');
  await tap('Sign out');
  await tap('Yes, sign out');
  await hasForgottenKey();
});
