import { attendedSession, confirmEmail, newClient, newFreeCaregiver } from '@tendnest/dev/cast';
import { MINUTE_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { providerBooks } from '../support/bookings';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('a parent rebooks from Home in three taps, and the sitter says yes from her mail', async () => {
  const [dana, maya] = [await newClient(stack), await newFreeCaregiver(stack)];
  await confirmEmail(stack, maya);
  await attendedSession(stack, dana, maya, { rate: '21.00' });

  const parent = await browser.openPhone(dana);
  await parent.tap(/Rebook/);
  await parent.tap('Fri, Mar 5');
  await parent.tap('Request and hold $63.00');
  await parent.see('$63.00 is held on your card');

  await stack.advance(5 * MINUTE_MS);
  const sitter = await browser.openPhoneFromMail(maya);
  await sitter.see('Only you were asked');
  await sitter.tap('Accept');
  await sitter.tap('View session');
  await sitter.see('14 Alder Lane');

  await parent.see('Maya said yes');
  expect(await providerBooks(stack, dana)).toEqual([
    ['succeeded', 6300],
    ['requires_capture', 6300],
  ]);
});
