import { readFile } from 'node:fs/promises';
import { deleteAccount, newOperator } from '@tendnest/dev/cast';
import { TEST_BANK_ACCOUNTS } from '@tendnest/dev/sandbox';
import { DAY_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';
import { enterAccount } from '../support/walks';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('a caregiver sets up payouts, mends a failed one and is paid, as an operator follows along', async () => {
  const { caregiver, finish, payouts } = await parties(stack);
  await finish();
  await stack.advance(2 * DAY_MS);
  const phone = await browser.openPhone(caregiver, { screen: 'Earnings' });
  await phone.see('$54.00 is waiting for you');
  await phone.see('Your pay goes with your next payout');

  await enterAccount(stack, phone, 'Set up payouts', TEST_BANK_ACCOUNTS.closed);
  await phone.see('Our team is looking into it');
  await phone.see('Your pay waits until payouts work again');
  const desk = await browser.openConsole(await newOperator(stack), '/attention');
  await desk.text('Maya Okafor').click();
  await desk.see('The account is closed.');
  await desk.tap('Returned');
  await desk.fill('Reason', 'The processor shows it back in our balance.');
  await desk.tap('Record it');
  await phone.see("$54.00 couldn't be sent");
  await phone.see('Your pay waits until payouts work again');
  await phone.seeNo('Ready to send');

  await enterAccount(stack, phone, 'Update bank details', TEST_BANK_ACCOUNTS.works);
  await phone.see('Account ending 6789');
  await phone.see('Sent to your bank');
  expect(payouts()).toEqual([
    [5400, 'failed'],
    [5400, 'success'],
  ]);

  await enterAccount(stack, phone, 'Change bank account', TEST_BANK_ACCOUNTS.alsoWorks);
  await phone.see('Account ending 4321');

  await desk.tap('Ledger');
  const download = desk.page.waitForEvent('download');
  await desk.tap('Export CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Payout sent,Paid out to caregivers,,54.00,USD'
  );

  stack.sandbox.payouts.settings.allowed = false;
  await finish();
  await stack.advance(2 * DAY_MS);
  const later = await browser.openConsole(await newOperator(stack), '/attention');
  await later.text('Maya Okafor').click();
  await later.tap('Try again');
  await later.see("It didn't go through");
  stack.sandbox.calm();
  await later.tap('Try again');
  await later.see('$54.00 was sent.');
  expect(stack.sandbox.payoutsOf(caregiver.id).at(-1).recipient.last4).toBe('4321');
});

test("an operator records a former member's pay as settled, and confirms a family's email", async () => {
  const { client, caregiver, finish } = await parties(stack);
  await finish();
  await deleteAccount(caregiver);
  await stack.advance(2 * DAY_MS);
  const operator = await newOperator(stack);
  const desk = await browser.openConsole(operator, '/attention');
  await desk.text('Former member').click();
  await desk.tap('Record as paid');
  await desk.fill('Reason', 'Sent by cheque.');
  await desk.tap('Record payment');
  await desk.see('Nothing needs you');

  const file = await browser.openConsole(operator, `/members?id=${client.id}`);
  await file.tap('Confirm email');
  await file.fill('Reason', 'They named their last booking.');
  await file.tap('Confirm their email');
  await file.see('Dana Whitlock can now reset their password');
});
