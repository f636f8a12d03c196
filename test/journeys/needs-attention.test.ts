import { newOperator } from '@tendnest/dev/cast';
import { HOUR_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const operator = await newOperator(stack);

async function missedButCaptured() {
  const people = await parties(stack);
  const session = await people.book();
  const [{ id, amount }] = people.atProvider();
  stack.sandbox.payments.capture(id, amount);
  await stack.advance(5 * HOUR_MS);
  const listed = await people.concerns(operator);
  const concern = listed.find(({ kind }) => kind === 'unexpected_capture');
  const desk = await browser.openConsole(operator, `/attention?id=${concern.id}`);
  return { ...people, session, desk };
}

test('an unexpected capture is refunded only after a question', async () => {
  const { desk, atProvider } = await missedButCaptured();
  await desk.tap('Refund it');
  await desk.see('Return $60.00 to the card?');
  await stack.settle();
  expect(atProvider()).toMatchObject([{ refunded: 0 }]);
  await desk.tap('Return $60.00');
  await desk.see('$60.00 was refunded.');
  expect(atProvider()).toMatchObject([{ refunded: 6000 }]);
});

test('a family whose capture was kept finds its session completed', async () => {
  const { desk, client, session, atProvider } = await missedButCaptured();
  await desk.tap('Keep it');
  await desk.fill('Reason', 'Both say that she was there.');
  await desk.tap('Keep payment');
  await desk.see('Payment kept');

  const params = { sessionId: session.id };
  const parent = await browser.openPhone(client, { screen: 'SessionDetail', params });
  await parent.see('Completed');
  await stack.settle();
  expect(atProvider()).toMatchObject([{ captured: 6000, refunded: 0 }]);
});

test('a family that confirms the care first is told that the capture counts', async () => {
  const { client, session, atProvider } = await missedButCaptured();
  const params = { sessionId: session.id };
  const parent = await browser.openPhone(client, { screen: 'SessionDetail', params });
  await parent.see('Your card was charged all the same.');
  await parent.tap('It took place');
  await parent.see('You pay $60.00 in all, counting what your card was already charged.');
  await parent.tap('Yes, it took place');
  await parent.see('Completed');
  await stack.settle();
  expect(atProvider()).toMatchObject([{ captured: 6000, refunded: 0 }]);
});
