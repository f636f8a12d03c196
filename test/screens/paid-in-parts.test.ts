import { completeSession, settleUp, setUpPayouts } from '@tendnest/dev/cast';
import { HOUR_MS } from '@tendnest/shared';
import { launchApp, see, seeNo, stack, tap } from '../support/app';
import { parties } from '../support/parties';

test('a declined tip does not make the whole payment look failed', async () => {
  const { client, caregiver, book } = await parties(stack);
  const session = await book();
  await completeSession(stack, caregiver, session);
  stack.sandbox.turnCardsInto(client.id, 'declines');
  await settleUp(client, session, { tip: '5' });
  await launchApp(client, { screen: 'PaymentHistory' });
  await tap(/Partly unpaid/);
  await see("We couldn't take $5.00 of this payment from your card.");
  await tap('View session');
  await see('$5.00 is still to pay. You can book again once nothing is left to pay.');

  await launchApp(caregiver, { screen: 'Earnings' });
  await see('The rest is paid out as usual');
  await tap(/Partly unpaid/);
  await see('Not paid in full');
  await see("We couldn't take $5.00 of this payment from the family's card.");
});

test('a settled debt leads to the next, and pay that is partly sent says how much', async () => {
  const { client, caregiver, book } = await parties(stack);
  await setUpPayouts(caregiver);
  const sessions = [await book(2), await book(8)];
  for (const session of sessions) await completeSession(stack, caregiver, session);
  stack.sandbox.turnCardsInto(client.id, 'declines');
  await settleUp(client, sessions[0], { tip: '5' });
  await settleUp(client, sessions[1], { tip: '9' });
  await stack.advance(72 * HOUR_MS);
  stack.sandbox.turnCardsInto(client.id, 'works');
  await launchApp(client);
  await see('$14.00 is still to pay');
  await tap('Settle now');
  await tap('Retry');
  await see("It isn't for this session.");
  await tap('Settle now');
  await see("We couldn't take $9.00 of this payment");

  await launchApp(caregiver, { screen: 'Earnings' });
  await see('Partly sent');
  await see('$54.00 was sent to your bank. The rest goes out on');
});

test('a tip on the next day keeps the care to its own payout and its own time to dispute', async () => {
  const { client, caregiver, book } = await parties(stack);
  const session = await book();
  await completeSession(stack, caregiver, session);
  await stack.advance(24 * HOUR_MS);
  await settleUp(client, session, { tip: '10' });
  await launchApp(caregiver, { screen: 'Earnings' });
  await see('Your pay goes out in parts');

  await launchApp(client, { screen: 'Dispute', params: { sessionId: session.id } });
  await see('What went wrong?');
  await seeNo('This covers only the later extras');
  await stack.advance(26 * HOUR_MS);
  await launchApp(client, { screen: 'Dispute', params: { sessionId: session.id } });
  await see('This covers only the later extras');
});

test('pay in a payout that the bank has yet to take is on its way', async () => {
  const { caregiver, finish } = await parties(stack);
  await stack.advance(72 * HOUR_MS);
  await setUpPayouts(caregiver);
  await finish();
  stack.sandbox.next('payout', 'processing');
  await stack.advance(48 * HOUR_MS);
  await launchApp(caregiver, { screen: 'Earnings' });
  await see('On its way');
  await see("Your pay is in a payout that hasn't arrived yet");
});
