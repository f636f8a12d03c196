import {
  addCard,
  agreeChange,
  applyTo,
  newCaregiver,
  newClient,
  postJob,
  requestQuickCare,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { familyRoutes, jobRoutes, MINUTE_MS } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { booked } from '../support/bookings';

test('acceptance 1: a new client finishes setup and Home shows "Post your first job"', async () => {
  await launchApp();
  await tap('Create an account');
  await fill('Full name', 'Noor Haddad');
  await fill('Email', 'noor@example.com');
  await fill('Password', 'a-long-walk-home-7');
  await tap('Create account');
  await tap(/^Client/);
  await tap('Continue');

  await tap('Babysitting');
  await tap(/^Add someone/);
  await fill('Name', 'Sami');
  await fill('Age (optional)', '3');
  await tap('Add to my family');
  await see('Child (age 3)');

  await tap('Home address');
  await fill('Search for an address or town', '8 Birch Street, portland me');
  await tap(/Maine/);
  await tap('Use this address');
  await see('Place the pin on the door');
  const coordinate = { latitude: 43.662, longitude: -70.26 };
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });
  await tap('Use this address');
  await see('8 Birch Street, Portland');
  await fill('Budget', '24');
  await phone.hasSaved('budgetPerHour\\":\\"24');
  phone.restart();
  await see('8 Birch Street, Portland');
  await screen.findByDisplayValue('24');
  await tap('Save and continue');

  await see("Get a text when it can't wait");
  await tap('Add my mobile number');
  await see('Text me a code');
  await tap('Back');
  await see('Hello, Noor');
  await see('Post your first job');
});

test('acceptance 10: quick care with no acceptance for 30 minutes expires and the client is notified', async () => {
  const client = await newClient(stack, { profile: { budgetPerHour: '22.00' } });
  await addCard(client);
  await launchApp(client);
  await tap('Quick care');
  await see('call the emergency services');
  await see('No verified caregiver is free');
  await tap('Hold and alert');
  await see('$66.00 is held on your card');

  await stack.advance(30 * MINUTE_MS);
  await see('Your request has expired');
  await phone.go('Notifications');
  await see('Nobody took your quick care request');
  const { items } = await client.call(jobRoutes.mine, { query: { show: 'past' } });
  expect(items.map(({ status }) => status)).toEqual(['expired']);
  expect(stack.sandbox.paymentsOf(client.id).map(({ status }) => status)).toEqual(['cancelled']);
});

test('quick care whose card is declined goes on with another card, and can be cancelled', async () => {
  const client = await newClient(stack);
  await addCard(client);
  await addCard(client, 'declines');
  const { id: jobId } = await requestQuickCare(client);
  await launchApp(client, { screen: 'QuickCareWaiting', params: { jobId } });
  await tap('Use another card');
  await tap(/4242/);
  await tap('Hold and alert');
  await see('Looking for someone');
  await tap('Cancel request');
  await see('Cancel your request?');
  await tap('Cancel request');
  await see('This request is closed');
});

test('a caregiver applies knowing their pay and withdraws; the client declines another and closes', async () => {
  const [client, maya, tom] = await Promise.all([
    newClient(stack),
    newCaregiver(stack),
    newCaregiver(stack, { displayName: 'Tom Brennan' }),
  ]);
  await Promise.all([setUsualWeek(maya), setUsualWeek(tom)]);
  const job = await postJob(client, { start: '2027-03-06T18:00' });
  await applyTo(tom, job);

  await launchApp(maya, { screen: 'JobOffer', params: { jobId: job.id } });
  await see('$54.00');
  await tap('Apply');
  await tap('Send application');
  await tap('Withdraw');
  await see('Withdraw your application?');
  await tap('Withdraw');
  await see('Withdrawn');

  await launchApp(client);
  await tap(/Open · 1 applicant/);
  await tap('Decline Tom Brennan');
  await see('Decline Tom Brennan?');
  await tap('Decline');
  await see('You declined');
  await tap('Close job');
  await see('Close this job?');
  await tap('Close job');
  await see('Post again');
});

test('posting while offline says so and keeps what was typed', async () => {
  await launchApp(await newClient(stack), { screen: 'PostJob' });
  await fill('Title (optional)', 'Theatre night');
  await fill('Rate', '20,50');
  await tap('Starts');
  await phone.pick('2027-03-13T23:00:00Z');
  await see('$61.50');

  await phone.setDevice({ online: false });
  await tap('Post job');
  expect(await screen.findAllByRole('alert', { name: /You're offline\./ })).not.toEqual([]);
  await phone.setDevice({ online: true });
  await tap('Post job');
  await see('No applicants yet');
  await see('Theatre night');
});

test('an Android build with no maps key takes an address from the position, without a map', async () => {
  const client = await newClient(stack);
  const position = { lat: 44.1, lng: -70.21, accuracy: 10 };
  await launchApp(client, {
    screen: 'FamilyProfile',
    device: { position, locationAccess: 'precise' },
  });
  await see('14 Alder Lane');
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await tap(/^Home address/);
  await fill('Street and number', '3 Mill Row');
  expect(screen.queryByTestId('map')).toBeNull();
  system.restore();

  await tap('Use my current location');
  await see('Lewiston');
  await tap('Use this address');
  await seeNo('Pin the door');
  await tap('Save changes');
  await see('Your changes are saved');
  const { profile } = await client.call(familyRoutes.mine);
  expect(profile.address).toEqual({
    street: '3 Mill Row',
    town: 'Lewiston',
    lat: 44.1,
    lng: -70.21,
  });
});

test("a job's times follow its type of care until the client has begun on them", async () => {
  await setUsualWeek(await newCaregiver(stack));
  await launchApp(await newClient(stack), { screen: 'PostJob' });
  await see('usually ask $20/h');
  await tap('Nanny');
  await tap('Mon, Mar 8');
  await see('$9,600.00');
  await see('$800');
  await tap('Babysitting');
  await tap('Post job');
  await see('Babysitter, 5 days a week');
  await see(/Mon to Fri · 8:00\sAM – 4:00\sPM/);
});

test("after a raise, the booked caregiver's card has the job's new rate", async () => {
  const { client, caregiver, session } = await booked(stack, { recurrence: { weekdays: [5] } });
  await agreeChange(caregiver, client, session, { scope: 'rest', rate: '27.75' });
  await launchApp(client, { screen: 'JobDetail', params: { jobId: session.jobId } });
  await see('Your choice');
  expect(screen.getAllByText(/\$27\.75\/h/)).toHaveLength(2);
});
