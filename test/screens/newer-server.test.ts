import * as cast from '@tendnest/dev/cast';
import { notificationRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { hoursAhead } from '../support/bookings';
import { meetNewerServer } from '../support/newer-server';

let family;
let maya;
let session;
let job;
let request;

beforeAll(async () => {
  [family, maya] = await Promise.all([cast.newClient(stack), cast.newFreeCaregiver(stack)]);
  await cast.addIdentity(maya);
  await cast.addExperience(maya);
  session = await cast.attendedSession(stack, family, maya, { title: 'First evening' });
  await cast.reviewSession(family, session, { text: 'Lovely', highlights: ['punctual'] });
  await cast.askForExtra(maya, session, { kind: 'expense', amount: '4.00', note: 'Ice cream' });
  await cast.openDispute(family, session);
  await cast.bookSession(family, maya, { start: hoursAhead(stack, 30), title: 'Theatre night' });
  job = await cast.postJob(family, { start: hoursAhead(stack, 99), title: 'Sunday lunch' });
  await cast.applyTo(maya, job);
  request = await cast.requestBooking(family, maya, { start: hoursAhead(stack, 60) });
});

async function visit(stops) {
  for (const [name, params, words] of stops) {
    await phone.go(name, params);
    await see(words);
    await eventually(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
    await seeNo(/undefined|not_invented_yet|Something went wrong|didn't load/);
  }
}

const eitherSide = () => [
  ['Schedule', undefined, 'Theatre night'],
  ['SessionDetail', { sessionId: session.id }, 'Ice cream'],
  ['Dispute', { sessionId: session.id }, 'No answer has been given'],
  ['BookingRequest', { requestId: request.id }, /Update (the )?app to see/],
  ['MyReviews', undefined, 'Lovely'],
];

test("a family's screens show what they can when every enumeration has a new value", async () => {
  meetNewerServer();
  await launchApp(family);
  await visit([
    ['Home', undefined, 'Sunday lunch'],
    ['Browse', undefined, 'Other care'],
    ...eitherSide(),
    ['CaregiverProfile', { caregiverId: maya.id }, 'Next two weeks'],
    ['Receipt', { sessionId: session.id }, 'Payment updated'],
    ['PaymentHistory', undefined, 'Maya Okafor'],
    ['Chat', { personId: maya.id }, 'Say hello'],
    ['FamilyProfile', undefined, 'Family member'],
    ['JobDetail', { jobId: job.id }, 'Maya Okafor'],
  ]);
  await seeNo('Expired');
});

test("so do a caregiver's, and a check in a new state is not called verified", async () => {
  meetNewerServer();
  await launchApp(maya);
  await visit([
    ['JobsFeed', undefined, 'Sunday lunch'],
    ['Earnings', undefined, 'Dana Whitlock'],
    ['MyProfile', undefined, 'What families see'],
    ...eitherSide(),
    ['JobOffer', { jobId: job.id }, 'You take home'],
    ['WriteVisitReport', { sessionId: session.id }, 'Ate well'],
  ]);
  meetNewerServer((field) => field === 'status');
  await launchApp(maya, { screen: 'MyCheck', params: { check: 'identity' } });
  await see('Update app to see');
  await seeNo('Verified');
});

test('a new kind of notification is listed and marked read, and its link opens the inbox', async () => {
  const [newest] = (await maya.call(notificationRoutes.list, { query: {} })).items;
  const params = { id: newest.id };
  meetNewerServer((field) => field === 'type');
  await launchApp(maya, { screen: 'LinkedNotification', params: { notificationId: newest.id } });
  await tap(new RegExp(`^Unread. ${newest.title}`));
  await eventually(async () =>
    expect(await maya.call(notificationRoutes.read, { params })).toMatchObject({ read: true })
  );
  await see(newest.body);
});
