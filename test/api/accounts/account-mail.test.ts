import * as cast from '@tendnest/dev/cast';
import { calendarFeedRoutes, meRoutes, MINUTE_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { stackForFile } from '../../support/stack';

const stack = await stackForFile();

async function reader() {
  const member = await cast.newClient(stack);
  await cast.confirmEmail(stack, member);
  const lastSubject = async () => {
    await stack.settle();
    return stack.inbox.messagesTo(member.email).at(-1).subject;
  };
  return { member, lastSubject };
}

test('a first phone number is added, and only a second is a change', async () => {
  const { member, lastSubject } = await reader();
  await cast.addPhone(stack, member);
  expect(await lastSubject()).toBe('A phone number was added to your Tendnest account');
  await cast.addPhone(stack, member);
  expect(await lastSubject()).toBe('Your Tendnest phone number was changed');
});

test('someone who keeps the app closed hears that a new password ended their calendar feed', async () => {
  const { member, lastSubject } = await reader();
  await member.call(calendarFeedRoutes.turnOn);
  const body = { currentPassword: member.password, password: 'another long password 7' };
  await member.call(meRoutes.changePassword, { body });
  await stack.advance(6 * MINUTE_MS);
  expect(await lastSubject()).toBe('Your calendar feed is off');
});
