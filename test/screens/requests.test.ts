import {
  acceptRequest,
  applyTo,
  newFreeCaregiver,
  postJob,
  readSession,
  requestBooking,
} from '@tendnest/dev/cast';
import { bookingRequestRoutes, familyRoutes, jobRoutes } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { holdRequests } from '../support/app-requests';
import { parties } from '../support/parties';

const FRIDAY = { start: '2027-03-05T18:00' };

const openRequest = (member, { id }) =>
  launchApp(member, { screen: 'BookingRequest', params: { requestId: id } });

async function pick(label, moment) {
  await tap(label);
  await phone.pick(moment);
}

test('the sheet takes her risen rate, marks her busy day, and can repeat weekly', async () => {
  const { client, book } = await parties(stack);
  await book(0, { ...FRIDAY, rate: '17.00' });
  await launchApp(client);
  await tap(/Rebook/);
  await see('3 h at $20/h, up from $17/h last time');
  await tap('Fri, Mar 5, Busy then');
  await see("Maya isn't free then");
  fireEvent(screen.getByLabelText('Repeat weekly'), 'valueChange', true);
  await see('1 session without care');
  await see('$60 a week');
  await tap('Request and hold $60.00');
  await tap('Withdraw');
  await see('Withdraw your request?');
  await tap('Withdraw');
  await see('Your request is withdrawn');
});

test('a first request starts in her hours, offers only her care, and can last the night', async () => {
  const { client } = await parties(stack);
  const days = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, startMin: 480, endMin: 960 }));
  const week = [...days, { weekday: 6, startMin: 1020, endMin: 1380 }];
  const { id } = await newFreeCaregiver(stack, { careTypes: ['babysitter'] }, week);
  // Her week arrives only once the sheet is open.
  let isSlow = true;
  const held = holdRequests(({ path }) => isSlow && path.includes(id));
  await launchApp(client);
  await see('Best matches nearby');
  await phone.go('CaregiverProfile', { caregiverId: id });
  await tap('Book');
  await see('Book Maya');
  isSlow = false;
  for (const request of held) request.send();
  await see(/The marks are for 1:00\sPM – 4:00\sPM/);
  await tap('Sat, Mar 13, Off then');
  await tap('Change the details');
  expect(screen.queryByRole('radio', { name: 'Nanny' })).toBeNull();
  await tap('End time');
  await pick(/^Ends at/, '2001-01-01T13:10');
  await see('A session lasts from 30 minutes');
  await pick(/^Ends at/, '2001-01-01T08:00');
  await seeNo('A session lasts from 30 minutes');
  await see('The next day, after 19 h');
  // The clocks go forward that night.
  await tap('Request and hold $360.00');
  await see('$360.00 is held on your card');
});

test("inviting someone looks for who is free at the job's time", async () => {
  const { client } = await parties(stack);
  const job = await postJob(client, FRIDAY);
  await launchApp(client, { screen: 'JobDetail', params: { jobId: job.id } });
  await tap('Invite someone');
  await see(/Fri, Mar 5, 6:00\sPM – 9:00\sPM/);
});

test('closing the sheet asks about chosen weekdays, but not about a day', async () => {
  const { client, book } = await parties(stack);
  await book(0, FRIDAY);
  await launchApp(client);
  for (const choice of [/Rebook/, 'Sat, Mar 6', 'Close']) await tap(choice);
  await seeNo('Book Maya');
  await tap(/Rebook/);
  fireEvent(await screen.findByLabelText('Repeat weekly'), 'valueChange', true);
  for (const choice of ['Tue', 'Close']) await tap(choice);
  await see(/^Discard/);
});

test.each([
  [/At home/, '9 Harbour View'],
  [/Same as last time/, '14 Alder Lane'],
])('rebooking asks where, if last time was not at today’s home: %s', async (choice, street) => {
  const { client, caregiver, book } = await parties(stack);
  await book(0, FRIDAY);
  const { profile } = await client.call(familyRoutes.mine);
  await client.call(familyRoutes.saveProfile, {
    body: { ...profile, address: { ...profile.address, street: '9 Harbour View' } },
  });
  await launchApp(client);
  await tap(/Rebook/);
  await tap('Sat, Mar 6');
  await tap(/^Request and hold/);
  await see('Add the address');
  await tap(choice);
  await tap(/^Request and hold/);
  await see(/^Withdraw$/);
  await see(`${street}, Portland`);
  const [request] = (await caregiver.call(bookingRequestRoutes.open)).items;
  expect((await client.call(bookingRequestRoutes.read, { params: request })).address.street).toBe(
    street
  );
  const { sessionId: id } = await acceptRequest(caregiver, request);
  expect((await readSession(caregiver, { id })).household.address).toMatchObject({ street });
});

test('she names another rate, and the family pays it at Confirm & Pay', async () => {
  const { client, caregiver, statuses } = await parties(stack);
  await requestBooking(client, caregiver, { ...FRIDAY, recurrence: { weekdays: [5, 6] } });
  await launchApp(caregiver);
  await tap(/Dana wants to book you/);
  await tap('Name another rate');
  await fill('Your rate', '26');
  await tap('Send my rate');
  await see('You asked for $26/h');

  await launchApp(client);
  await tap(/Maya asks \$26/);
  await tap('Confirm and pay');
  await see('$156');
  await tap('Hold $78.00 and confirm');
  await see('$78.00 is held on your card');
  expect(statuses()).toEqual(['cancelled', 'requires_capture']);
});

test('after a no, the request is posted as a job for the same time', async () => {
  const { client, caregiver } = await parties(stack);
  const request = await requestBooking(client, caregiver, FRIDAY);
  await openRequest(caregiver, request);
  await tap('Decline');
  await fill(/Note to Dana/, 'I have an exam.');
  await tap('Send my answer');
  await see('You declined this request');

  await openRequest(client, request);
  await see('I have an exam.');
  await tap('Post it as a job');
  await tap('Post job');
  await see('No applicants yet');
  const { items } = await client.call(jobRoutes.mine);
  expect(items).toMatchObject([{ status: 'open', start: request.start }]);
});

test('an edited job asks its applicant again, who answers with her own rate', async () => {
  const { client, caregiver } = await parties(stack);
  const job = await postJob(client, FRIDAY);
  await applyTo(caregiver, job);
  const params = { jobId: job.id };
  await launchApp(client, { screen: 'JobDetail', params });
  await tap('Edit job');
  await fill('Rate', '22');
  await tap('Save changes');
  await see('Asked again');

  await launchApp(caregiver, { screen: 'JobOffer', params });
  await see('changed this job');
  await tap('Accept');
  await fill('Your rate', '26');
  await tap('Send my answer');
  await see('Your answer is sent');
  await launchApp(client, { screen: 'JobDetail', params });
  await see('Asks $26/h; you offered $22/h');
});

test('Tuesday 18:00 to 22:00 keeps its hours when Monday is tapped', async () => {
  const { client } = await parties(stack);
  await launchApp(client, { screen: 'PostJob' });
  await fill('Rate', '20');
  await tap('Tue, Mar 9');
  await tap('End time');
  await pick('Ends', '2027-03-10T03:00:00Z');
  await tap('Mon, Mar 8');
  await tap('Post job');
  await see(/Mon, Mar 8 · 6:00\sPM – 10:00\sPM/);
});

test('a weekly job is given a second visit on one of its days', async () => {
  const { client } = await parties(stack);
  await launchApp(client, { screen: 'PostJob' });
  await fill('Rate', '20');
  await tap('Nanny');
  await tap('Mon, Mar 8');
  await tap('Hours for each day');
  await tap('Add a visit on Friday');
  await tap('Wed');
  await tap('Post job');
  await see(
    /Mon, Tue, Thu · 8:00\sAM – 4:00\sPM\sFriday · 8:00\sAM – 4:00\sPM and 7:00\sPM – 8:00/
  );
});
