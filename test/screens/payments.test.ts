import {
  answerChallenge,
  closeDoubtfulPayouts,
  newOperator,
  enterCard,
  renameMember,
  setUpPayouts,
} from '@tendnest/dev/cast';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@tendnest/shared';
import { launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { answer, fetchedAhead, watchRequests } from '../support/app-requests';
import { inBrowser } from '../support/in-browser';
import { parties } from '../support/parties';

afterEach(() => stack.sandbox.calm());

test('a card is added in the browser, a refused one says why, and removal asks first', async () => {
  const { client } = await parties(stack);
  stack.sandbox.loseWebhooks();
  await launchApp(client, { screen: 'Cards' });
  await inBrowser('Add a card', (url) => enterCard(url, 'refused'));
  await see('Card not saved. Your bank declined this card.');
  await inBrowser('Add a card', (url) => enterCard(url, 'alsoWorks'));
  await see('Mastercard ending 4444');

  await tap('Remove Visa ending 4242');
  await tap('Remove card');
  await seeNo('Visa ending 4242');
});

test('a debt is settled with a new card, through a bank challenge', async () => {
  const { client, finish, statuses } = await parties(stack, 'captureFails');
  await finish();
  await launchApp(client, { screen: 'PaymentHistory' });
  await tap('Settle now');
  await tap('Use another card');
  await inBrowser('Add a card', (url) => enterCard(url, 'challenges'));
  await see('Visa ending 3184');
  await tap('Pay $60.00');
  await inBrowser('Approve with your bank', (url) => answerChallenge(url, 'approve'));
  await see('Total paid');
  expect(statuses()).toEqual(['failed', 'failed', 'failed', 'succeeded']);

  await tap('Back');
  await see('Payment history');
  await seeNo('is still to pay');
});

test('an unknown outcome offers only Check again, also after the app is killed', async () => {
  const { client, finish } = await parties(stack, 'captureFails');
  const params = { sessionId: (await finish()).id };
  stack.sandbox.turnCardsInto(client.id, 'works');
  stack.sandbox.loseWebhooks();
  stack.sandbox.next('authorise', 'processing');
  await launchApp(client, { screen: 'Receipt', params });
  await tap('Retry');
  await see("We don't have an answer yet");

  await phone.restart();
  await phone.go('Receipt', params);
  await see("We don't have an answer yet");
  await seeNo('Retry');
  await seeNo('Use another card');
  await stack.sandbox.finishProcessing();
  await tap('Check again');
  await see('Total paid');
});

test("Earnings shows a session's fee and payout date, and what to do about a failed payout", async () => {
  const { caregiver, finish } = await parties(stack);
  await setUpPayouts(caregiver, 'closed');
  await finish({ rate: '21.45', durationMin: 90 });
  await launchApp(caregiver, { screen: 'Earnings' });
  await see('$32.18 less $3.22 fee');
  await see('Your pay goes out on');

  await stack.advance(2 * DAY_MS);
  await phone.setDevice({ foreground: true });
  await see(/Our team is looking into it/);
  await closeDoubtfulPayouts(await newOperator(stack), stack.sandbox);
  await see("$28.96 couldn't be sent");
  await tap('Payouts');
  await see('This amount went back to your balance.');
});

test("Earnings, left open, follows a family's new name", async () => {
  const { client, caregiver, finish } = await parties(stack);
  await finish();
  watchRequests();
  await launchApp(caregiver, { screen: 'Earnings' });
  await see('Your pay goes out on');
  await fetchedAhead();
  await renameMember(client, 'Dana Marchetti');
  await see('Dana Marchetti');
});

test('Earnings, left open, catches up within the minute after a refresh that failed', async () => {
  const { caregiver, finish } = await parties(stack);
  await finish();
  let failures = 0;
  watchRequests(
    (request) => request.path === '/earnings' && failures-- > 0 && answer(request, 502)
  );
  await launchApp(caregiver, { screen: 'Earnings' });
  await see('Your pay goes out on');

  failures = Infinity;
  await stack.advance(3 * DAY_MS);
  await phone.setDevice({ foreground: false });
  await fetchedAhead();
  await seeNo('$54.00 is waiting for you');

  // The app's clock ticks on the minute, which is two seconds after its return.
  failures = 1;
  await stack.advance(2 * MINUTE_MS - (stack.clock.now().getTime() % MINUTE_MS) - 2 * SECOND_MS);
  await phone.setDevice({ foreground: true });
  await see('$54.00 is waiting for you');
});
