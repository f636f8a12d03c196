import * as cast from '@tendnest/dev/cast';
import { HOUR_MS } from '@tendnest/shared';
import { launchApp, see, seeNo, stack, tap } from '../support/app';
import { newPair } from '../support/bookings';

const openSession = (member, { id }) =>
  launchApp(member, { screen: 'SessionDetail', params: { sessionId: id } });

test('a past quick-care request promises nothing, to the family or to those who lost it', async () => {
  const { client, caregiver } = await newPair(stack);
  const slower = await cast.newFreeCaregiver(stack);
  const request = await cast.requestQuickCare(client);
  await stack.settle();
  await cast.acceptQuickCare(caregiver, request);
  await stack.advance(HOUR_MS);

  await launchApp(client, { screen: 'QuickCareWaiting', params: { jobId: request.id } });
  await see("The caregiver didn't check in");
  await seeNo('Maya is booked');
  await launchApp(slower, { screen: 'Notifications' });
  await see('It has now been filled.');
  await seeNo('The first to accept');
});

test('a family that has left has no town, and can still be reported', async () => {
  const { client, caregiver } = await newPair(stack);
  const session = await cast.attendedSession(stack, client, caregiver);
  await cast.deleteAccount(client);
  await openSession(caregiver, session);
  await see('no longer shared with you');
  await seeNo('This session was in');
  await tap('Report or block');
  await tap('Report Former member');
  await tap('Abusive or hateful');
  await tap('Send report');
  await see('Report sent');
  const stranger = await cast.newFreeCaregiver(stack);
  await expect(cast.report(stranger, 'profile', client.id)).rejects.toMatchObject({ status: 404 });
});

test('a caregiver who has left is not called Former, and has no profile to show a review on', async () => {
  const { client, caregiver } = await newPair(stack);
  const session = await cast.attendedSession(stack, client, caregiver);
  await cast.deleteAccount(caregiver);
  await openSession(client, session);
  await see('How was this session?');
  await seeNo('View profile');
  await seeNo('Book again');
  await tap('4 stars, Good');
  await tap('Post review');
  await see('Thank you. This caregiver has left Tendnest');
});
