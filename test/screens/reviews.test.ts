import {
  attendedSession,
  newCaregiver,
  newClient,
  openDispute,
  reviewSession,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { caregiverRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { control, fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { fetchedAhead } from '../support/app-requests';

let client;
let caregiver;
let session;

beforeEach(async () => {
  [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await setUsualWeek(caregiver);
  session = await attendedSession(stack, client, caregiver);
});

const profile = () => client.call(caregiverRoutes.profile, { params: { id: caregiver.id } });
const openForm = () =>
  launchApp(client, { screen: 'WriteReview', params: { sessionId: session.id } });

test('acceptance 9: four stars for a completed session raise the rating count by one', async () => {
  expect(await profile()).toMatchObject({ ratingCount: 0 });
  await launchApp(client, { screen: 'SessionDetail', params: { sessionId: session.id } });
  await tap('4 stars, Good');
  await tap('Post review');
  await see('Review posted');
  expect(await profile()).toMatchObject({ ratingCount: 1, ratingAvg: 4 });

  await tap('Book again');
  await see('3 h at $20/h');
});

test('a draft survives a failure and a restart, and a low rating offers to report a problem', async () => {
  await openForm();
  await tap('2 stars, Not great');
  await tap('Distracted');
  await fill(/Your review/, 'On her phone all evening.');
  await phone.setDevice({ online: false });
  await tap('Post review');
  await see("You're offline");

  await phone.setDevice({ online: true });
  phone.restart();
  await tap('Finish your review');
  await screen.findByDisplayValue('On her phone all evening.');
  expect(control('2 stars, Not great')).toBeChecked();
  expect(control('Distracted')).toBeChecked();
  await tap('Post review');
  await see('Report a problem');
  await seeNo('Book again');
});

test('an edit says so, and offers no second dispute', async () => {
  await reviewSession(client, session, { stars: 2 });
  await openDispute(client, session);
  await openForm();
  await fetchedAhead();
  await tap('Save changes');
  await see('Review updated');
  await fetchedAhead();
  await seeNo('Report a problem');
});

test('the form needs stars, and counts emoji as the server does', async () => {
  await openForm();
  await fill(/Your review/, '🐣'.repeat(1001));
  await tap('Post review');
  await see('Choose from 1 to 5 stars');
  await see('Use 1,000 characters or fewer');

  await fill(/Your review/, '🐣'.repeat(1000));
  await see('1,000 / 1,000');
  await tap('5 stars, Excellent');
  await tap('Post review');
  await see('Review posted');
});

test('an edit shows in My reviews at once', async () => {
  await reviewSession(client, session, { stars: 3, text: 'Fine.' });
  await launchApp(client, { screen: 'MyReviews' });
  await tap('Edit review');
  await fill(/Your review/, 'The children still ask for her.');
  await tap('5 stars, Excellent');
  await tap('Save changes');
  await tap('Done');
  await see('The children still ask for her.');
  expect(await profile()).toMatchObject({ ratingCount: 1, ratingAvg: 5 });
});

test('the list filters by stars and type of care', async () => {
  await reviewSession(client, session, { stars: 5, text: 'A fine evening.' });
  const day = await attendedSession(stack, client, caregiver, { careType: 'nanny' });
  await reviewSession(client, day, { stars: 2, text: 'A long day.' });
  await launchApp(client, { screen: 'CaregiverReviews', params: { caregiverId: caregiver.id } });
  await see('2 reviews from 1 family');

  await tap('All stars');
  await tap('2 stars (1)');
  await see('A long day.');
  await seeNo('A fine evening.');
  await tap('All care');
  await tap('Babysitting');
  await tap('Show all reviews');
  await see('A fine evening.');
});
