import {
  acceptApplicant,
  addCard,
  checkIn,
  checkOut,
  completeSession,
  metresNorthOf,
  newOperator,
  readSession,
} from '@tendnest/dev/cast';
import { expect, test } from 'vitest';
import {
  booked,
  hoursAhead,
  minutesAfter,
  newPair,
  providerBooks,
  sessionsOf,
} from '../support/bookings';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

// The clock starts on 1 March 2027 and only goes forward, so the journeys with dates come first.
const stack = await stackForFile();
const browser = await browserForFile(stack);

const openSession = (member, { id }) =>
  browser.openPhone(member, { screen: 'SessionDetail', params: { sessionId: id } });

async function atCheckout({ client, caregiver }, job = { start: hoursAhead(stack, 72) }) {
  const { id } = await acceptApplicant(client, caregiver, job);
  return browser.openPhone(client, { screen: 'ConfirmPay', params: { bookingId: id } });
}

test('a six-month weekday nanny keeps her 8:00 start across the clock change', async () => {
  await stack.travelTo('2027-03-11T15:00:00Z');
  const { client, caregiver } = await newPair(stack);
  const phone = await atCheckout(
    { client, caregiver },
    {
      careType: 'nanny',
      title: 'Weekday nanny',
      start: '2027-03-12T08:00',
      durationMin: 480,
      recurrence: { weekdays: [1, 2, 3, 4, 5], until: '2027-09-10' },
    }
  );
  await phone.see('Total for 12 weeks');
  await phone.see('$9,600.00');
  await phone.tap('Show all 60 sessions');
  await phone.see('Thu, Jun 3');
  expect(
    await phone.page
      .getByText(/^8:00\sAM – 4:00\sPM$/)
      .filter({ visible: true })
      .count()
  ).toBe(60);
  await phone.tap('Hold $160.00 and confirm');
  await phone.see('Booking confirmed');

  const [friday, monday] = await sessionsOf(client);
  expect([friday.start, monday.start]).toEqual([
    '2027-03-12T13:00:00.000Z',
    '2027-03-15T12:00:00.000Z',
  ]);
  for (const day of [friday, monday])
    await completeSession(stack, caregiver, await readSession(client, day));

  await phone.go('Schedule');
  await phone.tap('Mon, Mar 15, 1 session, Completed');
  await phone.see(/8:00\sAM – 4:00\sPM/);
  for (const month of ['April', 'May', 'June']) {
    await phone.tap('Next month');
    await phone.see(`${month} 2027`);
  }
  await phone.control('Mon, Jun 7, 1 session, Scheduled').waitFor();
  await phone.control('Tue, Jun 8, 0 sessions').waitFor();

  await phone.tap('Upcoming');
  await phone.tap(/Tomorrow/);
  await phone.tap('Cancel session');
  await phone.tap(/This and all later sessions/);
  await phone.tap('Pay $80.00 and cancel');
  await phone.see('Cancelled by you');
  expect(await sessionsOf(caregiver)).toEqual([]);
});

test('an overnight shift is checked into one evening and out of the next morning', async () => {
  const { client, caregiver, session } = await booked(stack, {
    start: '2027-03-19T22:00',
    durationMin: 540,
  });
  await stack.travelTo(session.start);
  const phone = await browser.openPhone(caregiver, {
    screen: 'Schedule',
    device: { position: metresNorthOf(client.address, 30) },
  });
  await phone.tap(/10:00\sPM – Sat 7:00\sAM/);
  await phone.see('14 Alder Lane');
  await phone.see('Allergic to peanuts');
  await phone.tap('Check in');
  await phone.see(/Checked in at 10:00\sPM/);
  await stack.travelTo(session.end);
  await phone.tap('Check out');
  await phone.see(/Checked out at 7:00\sAM/);
  await phone.see('$162.00');
  // The hold placed at booking would have lapsed overnight, so it was renewed.
  expect(await providerBooks(stack, client)).toEqual([
    ['cancelled', 18000],
    ['succeeded', 18000],
  ]);
});

test('a declined card is retried, and then another is used', async () => {
  const pair = await newPair(stack);
  await addCard(pair.client, 'declines');
  const phone = await atCheckout(pair);
  await phone.tap('Hold $60.00 and confirm');
  await phone.see(/declined/i);
  await phone.tap('Retry');
  await phone.settle();
  await phone.tap('Use another card');
  const sheet = phone.page.getByRole('dialog');
  await sheet.getByRole('radio', { checked: false }).click();
  await sheet.getByRole('button', { name: 'Hold $60.00 and confirm' }).click();
  await phone.see('Booking confirmed');
  expect((await providerBooks(stack, pair.client)).map(([status]) => status)).toEqual([
    'failed',
    'failed',
    'requires_capture',
  ]);
});

test("a bank's challenge opens in the browser, and the booking resumes on return", async () => {
  const phone = await atCheckout(await newPair(stack, 'challenges'));
  await phone.tap('Hold $60.00 and confirm');
  const bank = await phone.followLink(() => phone.tap('Approve with your bank'));
  await bank.tap('Approve');
  await bank.returnToApp();
  await phone.see('Booking confirmed');
});

test('an unknown outcome offers only Check again, also after the app is killed', async () => {
  const pair = await newPair(stack);
  const phone = await atCheckout(pair);
  stack.sandbox.loseWebhooks();
  stack.sandbox.next('authorise', 'processing');
  await phone.tap('Hold $60.00 and confirm');
  await phone.see('Check again');

  await phone.restart();
  await phone.tap(/Evening babysitter/);
  await phone.tap(/Confirm/);
  await phone.see('Check again');
  await phone.seeNo('Hold $60.00 and confirm');
  await phone.seeNo('Choose someone else');
  await stack.sandbox.finishProcessing();
  await phone.tap('Check again');
  await phone.see('Booking confirmed');
  stack.sandbox.calm();
  expect(await providerBooks(stack, pair.client)).toEqual([['requires_capture', 6000]]);
});

test('a late cancellation shows its cost first, and charges exactly that', async () => {
  const { client, session } = await booked(stack, { hours: 5, rate: '33.35', durationMin: 60 });
  const phone = await openSession(client, session);
  await phone.tap('Cancel session');
  await phone.see('Cancelling costs $16.68');
  await phone.tap('Pay $16.68 and cancel');
  await phone.see('Cancelled by you');
  expect(await providerBooks(stack, client)).toEqual([['partially_captured', 1668]]);
});

test('a dispute is answered and split, and an operator refunds more', async () => {
  const { client, caregiver, session } = await booked(stack, { hours: 1 });
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  await stack.travelTo(minutesAfter(session.end, -45));
  await checkOut(caregiver, session);

  const family = await openSession(client, session);
  await family.see('45 min early');
  await family.tap('Report a problem');
  await family.tap('Left early');
  await family.fill('What happened?', 'She left before we were home.');
  await family.tap('Send to Tendnest');
  await family.see("We're looking into this");

  const carer = await browser.openPhone(caregiver, {
    screen: 'Dispute',
    params: { sessionId: session.id },
  });
  await carer.tap('Give your side');
  await carer.fill('What happened?', 'Grandad took over.');
  await carer.tap('Send answer');
  await family.see('Grandad took over.');

  const desk = await browser.openConsole(await newOperator(stack), '/disputes');
  await desk.text('Left early').click();
  await desk.see('The family says');
  await desk.seeNo('of extras is at stake');
  for (const words of ['She left before we were home.', 'Grandad took over.', '45 min early'])
    await desk.see(words);
  await desk.tap('Split');
  await desk.fill('Take off the price', '15');
  await desk.fill('Reason', 'The last 45 minutes were not worked.');
  await desk.tap('Decide');
  await family.see('The last 45 minutes were not worked.');
  await carer.see('$40.50');

  await desk.tap('See the whole booking');
  await desk.tap('Refund');
  await desk.fill('Amount', '10,00');
  await desk.fill('Reason', 'Goodwill');
  await desk.tap('Send refund');
  await family.see('$35.00');
  await carer.see('$31.50');
  expect(await providerBooks(stack, client)).toEqual([['succeeded', 3500]]);
});
