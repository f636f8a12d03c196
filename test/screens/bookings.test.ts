import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  acceptApplicant,
  applyTo,
  attendedSession,
  blockPerson,
  checkIn,
  metresNorthOf,
  postJob,
  readSession,
} from '@tendnest/dev/cast';
import { bookingRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import {
  about,
  booked,
  bookingOf,
  hoursAhead,
  minutesAfter,
  newPair,
  providerBooks,
  sessionsOf,
} from '../support/bookings';
import { holdNextRequest } from '../support/weak-signal';

async function atCheckout() {
  const { client, caregiver } = await newPair(stack);
  const booking = await acceptApplicant(client, caregiver, { start: hoursAhead(stack, 72) });
  await launchApp(client, { screen: 'ConfirmPay', params: { bookingId: booking.id } });
  return { client, booking };
}

const openSession = (member, { id }, device?) =>
  launchApp(member, { screen: 'SessionDetail', params: { sessionId: id }, device });

/** The caregiver's app at the session's start, this far from the address. */
async function onTheWay(metres, device = {}) {
  const scene = await booked(stack, { hours: 1 });
  await stack.travelTo(scene.session.start);
  await openSession(scene.caregiver, scene.session, {
    position: metresNorthOf(scene.client.address, metres),
    ...device,
  });
  return scene;
}

const rowOf = (node) => (node.type === 'View' ? node : rowOf(node.parent));

test('acceptance 4: confirming a 3-hour job at 20.00 an hour shows a total of 60.00', async () => {
  const { client, caregiver } = await newPair(stack);
  const job = await postJob(client, {
    start: hoursAhead(stack, 72),
    durationMin: 180,
    rate: '20.00',
  });
  await applyTo(caregiver, job);
  await launchApp(client, { screen: 'JobDetail', params: { jobId: job.id } });
  await tap(/^Accept/);
  await see('Hold $60.00 and confirm');
  await see('3 h');
  for (const total of screen.getAllByText('Total'))
    expect(rowOf(total)).toHaveTextContent(/\$60\.00/);
});

test('acceptance 5: a test card confirms the booking, and its session shows authorised', async () => {
  const { client } = await atCheckout();
  await tap('Hold $60.00 and confirm');
  await see('Booking confirmed');
  await tap('View session');
  await see('Authorised');
  await see('Payment secured');
  expect((await bookingOf(client, (await sessionsOf(client))[0])).status).toBe('confirmed');
  expect(await providerBooks(stack, client)).toEqual([['requires_capture', 6000]]);
});

test('acceptance 6: a declined card leaves the booking awaiting payment, with an error and a retry', async () => {
  const { client, booking } = await atCheckout();
  stack.sandbox.next('authorise', 'decline');
  await tap('Hold $60.00 and confirm');
  await see(/declined/i);
  expect((await client.call(bookingRoutes.read, about(booking))).status).toBe('pending_payment');
  await tap('Retry');
  await see('Booking confirmed');
});

test('a payment that gets no reply is checked before it can be tried again', async () => {
  await atCheckout();
  await see('Visa ending');
  const held = holdNextRequest(bookingRoutes.authorise);
  await tap('Hold $60.00 and confirm');
  const cutOff = await held;
  await stack.restart(async () => {
    cutOff();
    await see('Check again');
    await see('No connection');
    await seeNo('Hold $60.00 and confirm');
  });
  await seeNo('No connection');
  await tap('Check again');
  await tap('Hold $60.00 and confirm');
  await see('Booking confirmed');
});

test('giving a booking up returns to its job and applicants', async () => {
  await atCheckout();
  await tap('Choose someone else');
  await tap('Give it up');
  await see("I'd be glad to help.");
  await see(/^Accept/);
});

test('acceptance 7: check-in from 500 m away is refused, with the distance', async () => {
  const { client, session } = await onTheWay(500);
  await tap('Check in');
  await see("You're 500 m from the address");
  expect((await readSession(client, session)).status).toBe('scheduled');
});

test('acceptance 8: checking in within 50 m and later out completes the session and captures its payment', async () => {
  const { client, session } = await onTheWay(50);
  await tap('Check in');
  await see("You're checked in");
  await see('50 m from the address');
  await stack.travelTo(session.end);
  await tap('Check out');
  await see('Completed');
  await see('Paid');
  expect(await providerBooks(stack, client)).toEqual([['succeeded', 6000]]);
});

test('without location, check-in explains why and opens the settings; offline, it says so', async () => {
  await onTheWay(10, { locationAccess: 'blocked' });
  await tap('Check in');
  await see('Location is off for Tendnest');
  await tap('Open settings');
  expect(phone.openedLinks).toEqual(['app-settings:']);
  await phone.setDevice({ foreground: true, locationAccess: 'approximate' });
  await tap('Check in');
  await see('Precise location is off');
  await phone.setDevice({ locationAccess: 'precise', online: false });
  await tap('Check in');
  await seeNo('Precise location is off');
  await see("You're offline");
});

test('the client sees a check-in as it happens', async () => {
  const { client, caregiver, session } = await booked(stack, { hours: 0.2 });
  await openSession(client, session);
  await see('Not checked in yet');
  await checkIn(caregiver, session, 35);
  await see('35 m from the address');
  await seeNo('Cancel session');
});

test('the client can confirm an arrival', async () => {
  const { client, session } = await booked(stack, { hours: 0.2 });
  await openSession(client, session);
  await tap('Confirm arrival');
  await tap('Yes, start the session');
  await see('Arrival confirmed by the family');
});

test("the schedule and the next session's address read after a cold start with no network", async () => {
  const { caregiver } = await booked(stack);
  await launchApp(caregiver, { screen: 'Schedule' });
  await eventually(async () => {
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(String(stored)).toContain('14 Alder Lane');
  });
  await phone.setDevice({ online: false });
  phone.restart();
  await phone.go('Schedule');
  await tap(/Evening babysitter/);
  await see('14 Alder Lane');
});

test('a cancellation whose cost changed meanwhile asks again', async () => {
  const { client, session } = await booked(stack, { hours: 24.1 });
  await openSession(client, session);
  await tap('Cancel session');
  await see('Cancelling is free');
  stack.clock.set(minutesAfter(session.start, -24 * 60));
  await tap('Cancel this session');
  await see('Cancelling now costs $30.00');
  await see('Pay $30.00 and cancel');
  expect((await readSession(client, session)).status).toBe('scheduled');
});

test('a caregiver goes from the first tab to check-out, and on to what they earned', async () => {
  const { client, caregiver, session } = await booked(stack, { hours: 13 });
  await launchApp(caregiver);
  await phone.hasSaved(client.address.street);
  await seeNo('Your next session');
  await stack.travelTo(session.start);
  phone.restart();
  await see('Your next session');
  await checkIn(caregiver, session);
  await see('Your session now');

  await tap(new RegExp(client.displayName));
  await see('Babysitting booked by');
  await tap('Check out');
  await see('The family will be told that you left early');
  await tap('Check out now');
  await see('Earnings shows when this goes to your bank');
  await tap('See earnings');
  await see('Your pay goes out on');
  await tap('Schedule');
  await see('No upcoming sessions');
  await tap('Find jobs');
  await see('Within 25 km');
  await seeNo('Your session now');
});

test('a missed session promises no charge, and a late arrival explains its lower price', async () => {
  const { client, caregiver, session } = await booked(stack, { hours: 1 });
  await stack.travelTo(minutesAfter(session.start, 45));
  await openSession(client, session);
  await see('Nothing is charged without a check-in');
  await seeNo('Payment secured');
  await checkIn(caregiver, session);
  await see('Late arrival, 45 min');
  await see('-$15.00');
  await see('$45.00');

  await tap('Here since the start');
  await see('you pay $60.00 instead of $45.00');
  await tap('Yes, pay $60.00');
  await seeNo('Late arrival');
});

test('the family sees both prices, and says that a caregiver only forgot to check in', async () => {
  const { client, session } = await booked(stack, { hours: 1 });
  await stack.travelTo(minutesAfter(session.start, 75));
  await openSession(client, session);
  await tap('Confirm arrival');
  await see('You pay $35.00, from now. Maya counts as late.');
  await tap(/^Here since the start/);
  await tap('Start the session at $60.00');
  await see(/^Arrival confirmed by the family$/);
});

test('after a block, a past session leads to no profile or booking, but still to a dispute', async () => {
  const { client, caregiver } = await newPair(stack);
  await openSession(client, await attendedSession(stack, client, caregiver));
  await see('View profile');
  await see('Book again');
  await blockPerson(caregiver, client.id);
  await seeNo('View profile');
  await seeNo('Book again');
  await see('Report a problem');
});
