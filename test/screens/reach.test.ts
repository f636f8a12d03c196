import * as cast from '@tendnest/dev/cast';
import { alertRoutes, MINUTE_MS, notificationRoutes } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, fill, launchApp, phone, see, stack, tap } from '../support/app';
import { hoursAhead, newPair } from '../support/bookings';

const unseenBy = async (member) => (await member.call(notificationRoutes.unread)).unseen;

test('a family asks from a profile, and the link in her mail starts her app at the chat', async () => {
  const { client, caregiver } = await newPair(stack, null);
  await launchApp(client, { screen: 'CaregiverProfile', params: { caregiverId: caregiver.id } });
  await tap('Message');
  await see('Ask Maya first');
  await fill('Message', 'Do you ever do Sundays?');
  await tap('Send');
  await see(/Sent/);

  await stack.advance(5 * MINUTE_MS);
  const launchLink = await cast.appLinkSentTo(stack, caregiver.email);
  await phone.setDevice({ incomingLink: { url: launchLink } });
  await see("This update isn't here");
  expect(await unseenBy(caregiver)).toHaveLength(1);

  await launchApp(caregiver, { device: { launchLink } });
  await see('Do you ever do Sundays?');
  await eventually(async () => expect(await unseenBy(caregiver)).toEqual([]));
  await tap('Back');
  await see('Earnings');
});

test('a link that comes while she is signed out is followed once she has signed in', async () => {
  const { client, caregiver } = await newPair(stack, null);
  await cast.enquire(client, caregiver, 'Are you free at Easter?');
  await stack.advance(5 * MINUTE_MS);
  await launchApp();
  await tap('Sign in');
  const url = await cast.appLinkSentTo(stack, caregiver.email);
  await phone.setDevice({ incomingLink: { url } });
  await fill('Email', caregiver.email);
  await fill('Password', caregiver.password);
  await tap('Sign in');
  await see('Are you free at Easter?');
  await tap('Back');
  await see('Earnings');
});

test('news counts as seen only once its own screen is in front', async () => {
  const { client, caregiver } = await newPair(stack, null);
  const post = (title) => cast.postJob(client, { start: hoursAhead(stack, 72), title });
  const [shown, hidden] = [await post('Concert night'), await post('Book club')];
  await launchApp(client, { screen: 'JobDetail', params: { jobId: shown.id } });
  await see('Concert night');
  await phone.setDevice({ foreground: false });
  await cast.applyTo(caregiver, hidden);
  await cast.applyTo(caregiver, shown, 'I love a concert.');
  await see('I love a concert.');
  expect(await unseenBy(client)).toHaveLength(2);
  await phone.setDevice({ foreground: true });
  await eventually(async () =>
    expect(await unseenBy(client)).toMatchObject([{ subject: { id: hidden.id } }])
  );
});

test('Settings has a switch for each kind of news', async () => {
  const caregiver = await cast.newCaregiver(stack);
  await launchApp(caregiver, { screen: 'Alerts' });
  fireEvent(await screen.findByLabelText('New jobs that fit'), 'valueChange', true);
  fireEvent(await screen.findByLabelText('Unread messages'), 'valueChange', false);
  await eventually(async () =>
    expect((await caregiver.call(alertRoutes.read)).mail).toEqual([
      'urgent',
      'quick_care',
      'requests',
      'reminders',
      'visit_reports',
      'digest',
    ])
  );
});

test('a thread opens the next session', async () => {
  const { client, caregiver } = await newPair(stack);
  await cast.enquire(client, caregiver);
  await launchApp(caregiver, { screen: 'Chat', params: { personId: client.id } });
  await cast.bookSession(client, caregiver, { start: hoursAhead(stack, 72) });
  await tap(/^Next session/);
  await see('Directions');
});

test('a thread shows an open request ahead of a session, and it and the profile can book', async () => {
  const { client, caregiver } = await newPair(stack);
  await launchApp(client, { screen: 'CaregiverProfile', params: { caregiverId: caregiver.id } });
  await tap('Book');
  await see('Book Maya');

  await cast.bookSession(client, caregiver, { start: hoursAhead(stack, 72) });
  await launchApp(client, { screen: 'Chat', params: { personId: caregiver.id } });
  await see('Next session');
  await cast.requestBooking(client, caregiver, { start: hoursAhead(stack, 30) });
  await see('Waiting for Maya');
  await tap('Book');
  await see('Book Maya');
});
