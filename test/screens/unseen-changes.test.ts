import * as cast from '@tendnest/dev/cast';
import { reviewRoutes } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { control, eventually, fill, launchApp, see, seeNo, stack, tap } from '../support/app';
import { about, hoursAhead, newPair } from '../support/bookings';

let client;
let caregiver;

beforeAll(async () => {
  ({ client, caregiver } = await newPair(stack));
});

describe('with a thumb that stays in one place', () => {
  let elapsed;
  let stopwatch;
  beforeEach(() => {
    elapsed = 0;
    stopwatch = jest.spyOn(performance, 'now').mockImplementation(() => elapsed);
  });
  afterEach(() => stopwatch.mockRestore());

  async function thumbLandsOn(name, afterMs) {
    await eventually(() => expect(control(name)).toBeEnabled());
    elapsed += afterMs;
    fireEvent.press(control(name), { nativeEvent: { pageX: 190, pageY: 780 } });
  }

  test('a double tap on Skip moves one step', async () => {
    await launchApp(caregiver, { screen: 'ProfileStep', params: { step: 'video', inSetup: true } });
    await thumbLandsOn('Skip for now', 1000);
    await see('Step 6 of');
    await thumbLandsOn('Skip for now', 300);
    expect(screen.getByText(/Step 6 of/)).toBeVisible();
    expect(control('Skip for now')).not.toBeBusy();
    await thumbLandsOn('Skip for now', 1000);
    await see('Step 7 of');
  });

  test('a double tap on Cancel does not pay the fee that has just appeared', async () => {
    const session = await cast.bookSession(client, caregiver, { start: hoursAhead(stack, 20) });
    await launchApp(client, { screen: 'SessionDetail', params: { sessionId: session.id } });
    await thumbLandsOn(/^Cancel/, 1000);
    await thumbLandsOn('Pay $30.00 and cancel', 300);
    expect(await cast.readSession(client, session)).toMatchObject({ status: 'scheduled' });
    expect(control('Pay $30.00 and cancel')).not.toBeBusy();
    await thumbLandsOn('Pay $30.00 and cancel', 1000);
    await see('Session cancelled');
  });
});

describe('a posted review', () => {
  let session;
  beforeAll(async () => {
    session = await cast.attendedSession(stack, client, caregiver);
    await cast.reviewSession(client, session, { text: 'Wonderful.' });
  });
  const published = async () => (await client.call(reviewRoutes.list, about(caregiver))).items[0];

  test('does not come back as an abandoned edit, and is not marked when saved unchanged', async () => {
    await launchApp(client, { screen: 'MyReviews' });
    await tap('Edit review');
    await fill(/Your review/, 'Second thoughts');
    await see('15 / 1,000');
    await tap('Back');
    await tap('Discard');
    await seeNo('Edit your review');
    await tap('Edit review');
    await screen.findByDisplayValue('Wonderful.');
    await tap('Save changes');
    await see('Review updated');
    expect(await published()).toMatchObject({ text: 'Wonderful.', edited: false });
  });

  test('that changes while the caregiver writes her reply is shown to her first', async () => {
    await launchApp(caregiver, { screen: 'MyReviews' });
    await tap(/^Reply to/);
    await fill('Your reply', 'I agree with every word.');
    await client.call(
      reviewRoutes.edit,
      about(session, { stars: 5, text: 'She left them alone.' })
    );
    await tap('Post reply');
    await see('This review has changed since you opened it');
    await see('She left them alone.');
    expect(screen.getByDisplayValue('I agree with every word.')).toBeVisible();
    expect(await published()).toMatchObject({ reply: null });

    await fill('Your reply', 'That is not what happened.');
    await tap('Post reply');
    await see('Reply posted');
    expect(await published()).toMatchObject({ reply: 'That is not what happened.', edited: true });
  });
});
