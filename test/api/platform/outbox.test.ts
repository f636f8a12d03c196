import { newMember, newOperator, somePhoneNumber } from '@tendnest/dev/cast';
import { OutboxService } from '@tendnest/server/platform';
import { authRoutes, DAY_MS, HOUR_MS, MINUTE_MS, serviceRoutes, shifted } from '@tendnest/shared';
import { beforeEach, expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';
import { tablesHolding } from '../../support/traces';

const stack = await stackForFile({ settings: { SMS_FROM: 'Tendnest' } });
const { inbox } = stack;
const operator = await newOperator(stack);

const faults = () => stack.settle().then(() => operator.call(serviceRoutes.deliveryFaults));

async function askForCode() {
  const phone = somePhoneNumber();
  await stack.nobody.call(authRoutes.sendPhoneCode, { body: { phone } });
  await stack.settle();
  return phone;
}

beforeEach(async () => {
  inbox.smsRefusal = undefined;
  await stack.advance(7 * DAY_MS);
  expect(await faults()).toEqual({ items: [], nextCursor: null, abandoned: [] });
});

test('mail that the relay denies is shown to the operator, and leaves once that is mended', async () => {
  inbox.deniesRelay = true;
  const members = [await newMember(stack), await newMember(stack)];
  await stack.advance(MINUTE_MS);
  expect(await faults()).toMatchObject({
    items: [{ channel: 'mail', fault: '554 5.7.1 Relay access denied', messages: 2 }],
    abandoned: [],
  });

  inbox.deniesRelay = false;
  await stack.advance(HOUR_MS);
  expect(members.map(({ email }) => inbox.messagesTo(email).length)).toEqual([1, 1]);
  expect(await faults()).toMatchObject({ items: [], abandoned: [] });
});

test.each([400, 422])('an SMS refused with %i is not tried again', async (status) => {
  inbox.smsRefusal = status;
  const phone = await askForCode();
  inbox.smsRefusal = undefined;
  await stack.advance(MINUTE_MS);
  expect(inbox.messagesTo(phone)).toEqual([]);
  expect(await faults()).toMatchObject({
    items: [],
    abandoned: [{ channel: 'sms', fault: `The gateway answered HTTP ${status}`, messages: 1 }],
  });
  expect(await tablesHolding(stack, [phone])).toEqual([]);
});

test.each([401, 402, 404, 429, 500])('an SMS refused with %i is tried again', async (status) => {
  inbox.smsRefusal = status;
  const phone = await askForCode();
  expect((await faults()).items).toMatchObject([{ channel: 'sms', messages: 1 }]);
  inbox.smsRefusal = undefined;
  await stack.advance(MINUTE_MS);
  expect(inbox.messagesTo(phone)).toMatchObject([{ from: 'Tendnest' }]);
});

test('a code that lapses in an outage stays on show with its cause', async () => {
  inbox.smsRefusal = 503;
  await askForCode();
  await stack.advance(HOUR_MS);
  expect(await faults()).toMatchObject({
    items: [],
    abandoned: [{ fault: 'The gateway answered HTTP 503' }],
  });
});

test('a code leaves ahead of messages that have been due for longer', async () => {
  inbox.smsRefusal = 503;
  const backlog = Array(60).fill({ channel: 'sms', recipient: somePhoneNumber(), text: 'News' });
  await stack.database.transaction((tx) => stack.server.get(OutboxService).send(tx, backlog));
  await stack.advance(1000);
  const phone = await askForCode();

  inbox.smsRefusal = undefined;
  const before = inbox.messages.length;
  stack.clock.set(shifted(stack.clock.now(), MINUTE_MS));
  await stack.settle();
  const order = inbox.messages.slice(before).map(({ to }) => to);
  expect(order).toHaveLength(61);
  // Eight are sent at once, so the first to leave need not be the first to arrive.
  expect(order.slice(0, 30)).toContain(phone);
});
