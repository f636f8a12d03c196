import {
  cancelSession,
  checkIn,
  metresNorthOf,
  newOperator,
  openDispute,
  requestBooking,
  setUpPayouts,
} from '@tendnest/dev/cast';
import { bookingRequestRoutes, DAY_MS, timeRangeText } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { about, minutesAfter, sessionsOf } from '../support/bookings';
import { parties } from '../support/parties';
import { moneyDesk } from '../support/session-money';

let desk;
beforeAll(async () => {
  desk = moneyDesk(stack, await newOperator(stack));
});
afterEach(() => stack.sandbox.calm());

const open = (member, name, { id }, device?) =>
  launchApp(member, { screen: name, params: { sessionId: id }, device });
const rowOf = (node) => (node.type === 'View' ? node : rowOf(node.parent));
const seeLine = (label, amount) =>
  eventually(() => expect(rowOf(screen.getByText(label))).toHaveTextContent(label + amount));

test('a split and then a refused refund read alike in Dispute, Session, Receipt and Earnings', async () => {
  const { client, caregiver, finish } = await parties(stack);
  const session = await finish();
  await desk.decide(await openDispute(client, session), 'split', '15.00');
  stack.sandbox.next('refund', 'decline');
  await expect(desk.refund(session, '10.00')).rejects.toMatchObject({ code: 'refund_refused' });
  await launchApp(client);
  for (const name of ['Dispute', 'SessionDetail', 'Receipt']) {
    await phone.go(name, { sessionId: session.id });
    await seeLine('Taken off after a dispute', '-$15.00');
    await seeLine('Refund', '-$10.00');
    await seeLine(name === 'Receipt' ? 'Total' : 'You pay', '$35.00');
    await see("We couldn't return $10.00 to your card");
  }
  await launchApp(caregiver, { screen: 'Earnings' });
  await seeLine('Tendnest fee (10%)', '-$3.50');
  await seeLine('You take home', '$31.50');
  await see('Your pay goes out after the refund');
  await seeNo('Paused');
});

test('a disputed debt is only paused, and once written off it stays in Earnings', async () => {
  const { client, caregiver, finish } = await parties(stack, 'captureFails');
  const session = await finish();
  const dispute = await openDispute(client, session);
  await open(client, 'Receipt', session);
  await see('nothing is due until the dispute is decided');
  await seeNo('still to pay');
  await tap('View session');
  await see('A problem was reported');
  await seeNo('Your card needs attention');

  await desk.decide(dispute, 'caregiver');
  await desk.writeOff(client);
  await launchApp(caregiver, { screen: 'Earnings' });
  await seeLine('Never collected', '-$60.00');
  await see("We couldn't collect this from the family");
});

test('a lost chargeback takes home nothing, and the payout that it cut says so', async () => {
  const { caregiver, finish, atProvider } = await parties(stack);
  await setUpPayouts(caregiver);
  const session = await finish({ durationMin: 60 });
  await stack.advance(2 * DAY_MS);
  await stack.sandbox.closeChargeback(atProvider()[0].id, 'lost');
  await finish();
  await stack.advance(2 * DAY_MS);
  await open(caregiver, 'SessionDetail', session);
  await seeLine('You take home', '$0.00');
  await see("The family's bank took this payment back.");
  await tap('See earnings');
  await tap('Payouts');
  await see("questioned by the family's bank after we paid you");
  for (const amount of ['$54.00', '-$18.00', '$36.00']) await see(amount);
});

test('a missed session costs nothing, and its cancellation says that nobody came', async () => {
  const { client, book } = await parties(stack);
  const session = await book();
  await stack.travelTo(minutesAfter(session.start, 31));
  await open(client, 'SessionDetail', session);
  await seeLine('You pay', '$0.00');
  await tap('Cancel for free');
  await tap('Cancel this session');
  await see("Cancelled by you after the caregiver didn't check in.");
  await seeLine('You pay', '$0.00');
});

test('an early check-in can be undone, and a session that completes itself claims no check-out', async () => {
  const { client, caregiver, book } = await parties(stack);
  const session = await book();
  await stack.travelTo(minutesAfter(session.start, -14));
  await checkIn(caregiver, session);
  await open(caregiver, 'SessionDetail', session, { position: metresNorthOf(client.address, 20) });
  await tap('Check out');
  await tap('Undo check-in');
  await see('Your check-in is undone');
  await tap('Check in');
  await see("You're checked in");

  await stack.travelTo(minutesAfter(session.end, 120));
  await phone.setDevice({ foreground: true });
  await see('Completed at its booked length');
  await seeNo("You're checked");
});

test('a withdrawn request to one caregiver is not called quick care', async () => {
  const { client, caregiver, inHours } = await parties(stack);
  const request = await requestBooking(client, caregiver, { start: inHours(30) });
  await client.call(bookingRequestRoutes.withdraw, about(request));
  await launchApp(client, { screen: 'PaymentHistory' });
  await tap(/Booking request/);
  await see('Timeline');
  await see('Booking request');
  await seeNo('Quick care');
});

test("other care is offered for the caregiver's cancellation alone, at its time and place", async () => {
  const { client, caregiver, book } = await parties(stack);
  const address = { ...client.address, ...metresNorthOf(client.address, 3000), town: 'Falmouth' };
  await book(30, { address, recurrence: { weekdays: [0, 1, 2, 3, 4, 5, 6] } });
  const [mine, hers, later] = await sessionsOf(client);
  await cancelSession(client, mine);
  await cancelSession(caregiver, hers);
  await open(client, 'SessionDetail', mine);
  await see('Cancelled by you');
  await seeNo('Find other care');

  await phone.go('SessionDetail', { sessionId: later.id });
  await tap(/^Propose a change/);
  await tap(`Use your home, ${client.address.street}`);
  await tap('Review change');
  await see('from the old address');

  await open(client, 'SessionDetail', hers);
  await tap('Find other care');
  await see('Near Falmouth');
  await see(timeRangeText(hers.start, hers.end, hers.timeZone));
});
