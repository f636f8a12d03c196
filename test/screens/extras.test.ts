import * as cast from '@tendnest/dev/cast';
import { extraRoutes } from '@tendnest/shared';
import { launchApp, see, seeNo, stack, tap } from '../support/app';
import { minutesAfter } from '../support/bookings';
import { parties } from '../support/parties';
import { dropRequests, loseNextReply, restoreSignal } from '../support/weak-signal';

let client;
let caregiver;
let session;

const openSession = (member) =>
  launchApp(member, { screen: 'SessionDetail', params: { sessionId: session.id } });

beforeAll(async () => {
  const story = await parties(stack);
  ({ client, caregiver } = story);
  session = await story.book();
  await stack.travelTo(session.start);
  await cast.checkIn(caregiver, session);
  await cast.askForExtra(caregiver, session, { kind: 'expense', amount: '4', note: 'Bus fares' });
});

test('an expense is not running late, and paying it adds no late minutes', async () => {
  await openSession(client);
  await see('Bus fares');
  await seeNo('Running late?');

  await stack.travelTo(minutesAfter(session.end, 30));
  await cast.checkOut(caregiver, session);
  await see('You can add a tip once you have rated');
  await tap('Pay $4.00');
  await seeNo('Waiting');
  await seeNo('Agreed');
  await tap('Increase extra time');
  await tap('Decrease extra time');
  await see('Pay $0.00');
  await tap('Add the 30 min');
  await see('Pay $10.00');
});

test('the sheet that asks for late minutes closes once the family has paid them', async () => {
  await openSession(caregiver);
  await tap('Ask for 30 min more');
  await see('Ask for $10.00');
  // The toast can come and go before the family's own reply arrives.
  await Promise.all([
    cast.settleUp(client, session, { minutes: 30 }),
    see("has agreed to 30 min more, so there's no need to ask"),
  ]);
  await seeNo('Ask for $10.00');
});

test('a chosen tip is not dropped without a question, nor offered again once paid', async () => {
  await openSession(client);
  await tap('5 stars, Excellent');
  await tap('Post review');
  await see('Review posted');
  await tap('Add a tip or extra time');
  await tap('$5.00');
  await tap('Done');
  await tap('Keep editing');
  dropRequests(extraRoutes.ofSession);
  await cast.settleUp(client, session, { tip: '5' });
  await tap('Pay $5.00');
  await see('$5.00 (a tip) has already been paid');

  restoreSignal();
  await openSession(client);
  await tap('Add a tip or extra time');
  await tap('$10.00');
  loseNextReply(extraRoutes.settleUp);
  await tap('Pay $10.00');
  await see('Add a tip or extra time');
  await seeNo('Pay $10.00');
});

test('Settle up says so when it cannot be read, and comes on trying again', async () => {
  dropRequests(extraRoutes.ofSession);
  await openSession(client);
  await see('Try again');
  await seeNo('Settle up');
  restoreSignal();
  await tap('Try again');
  await see('Settle up');
});
