import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, launchApp, see, seeNo, stack, tap } from '../support/app';
import { hoursAhead, newPair } from '../support/bookings';
import { parties } from '../support/parties';

let client;
let caregiver;
let book;
let session;

beforeAll(async () => {
  ({ client, caregiver, book } = await parties(stack));
});

/** Waits until the texts that match are exactly these, from the top. */
const seeInOrder = (pattern, expected) =>
  eventually(() =>
    expect(screen.queryAllByText(pattern).map(({ children }) => children.join(''))).toEqual(
      expected
    )
  );

test('Home leads with faces, then with the next session, then with the live one', async () => {
  const sections =
    /^(Happening now|Next session|Your caregivers|Best matches nearby|Need someone today\?)$/;
  await launchApp(client);
  await seeInOrder(sections, ['Best matches nearby', 'Need someone today?']);

  session = await book();
  await seeInOrder(sections, ['Next session', 'Your caregivers', 'Need someone today?']);

  await stack.travelTo(session.start);
  await cast.checkIn(caregiver, session);
  await seeInOrder(sections, ['Happening now', 'Your caregivers', 'Need someone today?']);
});

test('Earnings leads with this month, and has a tile for paused pay only while there is some', async () => {
  const labels = /^(This month|Pending|Paused|Earned)$/;
  await stack.travelTo(session.end);
  await cast.checkOut(caregiver, session);
  await stack.settle();
  await launchApp(caregiver, { screen: 'Earnings' });
  await screen.findByRole('img', { name: /Feb 2027: \$0\.00, Mar 2027: \$54\.00$/ });
  await see(/^Next payout/);
  expect(screen.getAllByText(labels)[0]).toHaveTextContent('This month');
  expect(screen.queryByText('Until a dispute is decided')).toBeNull();

  await cast.openDispute(client, session);
  await see('Until a dispute is decided');
});

test("Confirm & Pay pins a week's price, and keeps the total in the breakdown", async () => {
  const booking = await cast.acceptApplicant(client, caregiver, {
    start: '2027-03-08T08:00',
    durationMin: 480,
    rate: '22.00',
    recurrence: { weekdays: [1, 2, 3, 4, 5] },
  });
  await launchApp(client, { screen: 'ConfirmPay', params: { bookingId: booking.id } });
  await seeInOrder(/^(Total.*|\$10,560\.00|\$880|a week|Hold .* and confirm)$/, [
    'Total for 12 weeks',
    '$10,560.00',
    '$880',
    'a week',
    'Hold $176.00 and confirm',
  ]);
});

describe('what waits for an answer', () => {
  test("an expense after the last session is on the family's Home and Schedule until answered", async () => {
    const pair = await newPair(stack);
    const past = await cast.attendedSession(stack, pair.client, pair.caregiver);
    const expense = { kind: 'expense', amount: '12.00', note: 'Zoo' };
    const asked = await cast.askForExtra(pair.caregiver, past, expense);
    await launchApp(pair.client);
    await seeInOrder(/^(Next session|Needs your attention|Expense to answer)$/, [
      'Needs your attention',
      'Expense to answer',
    ]);
    await cast.declineExtra(pair.client, asked);
    await seeNo('Needs your attention');

    await tap('Schedule');
    await tap('Past');
    await cast.askForExtra(pair.caregiver, past, { kind: 'time', minutes: 30 });
    await see('Extra time to answer');
  });

  test("a change proposed for next week is on the caregiver's Jobs, and her own is not", async () => {
    const pair = await newPair(stack);
    const bookIn = (hours) =>
      cast.bookSession(pair.client, pair.caregiver, { start: hoursAhead(stack, hours) });
    await cast.proposeChange(pair.caregiver, await bookIn(100), { durationMin: 120 });
    const later = await bookIn(170);
    await launchApp(pair.caregiver);
    await cast.proposeChange(pair.client, later, { durationMin: 120 });
    await seeInOrder(/^(Needs your attention|Change .*)$/, [
      'Needs your attention',
      'Change to answer',
    ]);
  });
});

test('best matches show the rate for the care that the family needs', async () => {
  const family = await cast.newClient(stack, { profile: { careTypes: ['nanny'] } });
  await caregiver.call(caregiverRoutes.change, { body: { rates: { nanny: '25.00' } } });
  await launchApp(family);
  await see(/^\$25\/h$/);
});
