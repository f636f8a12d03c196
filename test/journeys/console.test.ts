import { readFile } from 'node:fs/promises';
import { addExperience, checkIn, newOperator, openDispute, report } from '@tendnest/dev/cast';
import { MINUTE_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const operator = await newOperator(stack);
const { client, caregiver, book, finish, statuses } = await parties(stack);

test('the sidebar counts each queue, as work arrives and as it is cleared', async () => {
  await openDispute(client, await finish());
  await Promise.all([addExperience(caregiver), addExperience(caregiver, { title: 'Au pair' })]);
  const desk = await browser.openConsole(operator);
  await desk.tap('Verification 2 waiting');
  await desk.tap('Disputes 1 waiting');
  await desk.text('Left early').click();
  await desk.tap('For the family');
  await desk.fill('Reason', 'Nobody came.');
  await desk.tap('Decide');
  await desk.control('Disputes').waitFor();
  await desk.page.getByRole('definition').getByText('Refunded').waitFor();

  await report(client, 'profile', caregiver.id);
  await desk.page.clock.fastForward(MINUTE_MS);
  await desk.tap('Reports 1 waiting');
  await desk.see('Abusive or hateful');
});

test('a session is captured during care, and the export follows the days on screen', async () => {
  const session = await book(48, { rate: '21.00' });
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  const desk = await browser.openConsole(operator, `/bookings?id=${session.bookingId}`);
  await desk.tap('Capture now');
  await desk.tap('Capture $63.00');
  await desk.page.getByRole('definition').getByText('Paid').waitFor();
  expect(statuses().at(-1)).toBe('succeeded');

  await desk.tap('Ledger');
  await desk.see('$60.00');
  await desk.fill('First day', '2027-03-09');
  await desk.see('End on or after the first day');
  await desk.fill('First day', '2027-03-03');
  const download = desk.page.waitForEvent('download');
  await desk.tap('Export CSV');
  const exported = await readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('63.00');
  expect(exported).not.toContain('60.00');
  await desk.tap('Ledger');
  await expect.poll(() => desk.field('First day').inputValue()).toBe('2027-03-01');
});

test('an outage is shown once, and one click reads everything again', async () => {
  const desk = await browser.openConsole(operator);
  await desk.settle();
  const json = { code: 'unavailable', message: 'Something went wrong on our side.' };
  let failed = 0;
  await desk.page.route('**/operator/**', (route) =>
    route.fulfill({ status: 503, json }).then(() => failed++)
  );
  await desk.page.clock.fastForward(MINUTE_MS);
  await desk.see(json.message);
  await desk.settle();
  expect(failed).toBeGreaterThan(2);
  expect(await desk.page.getByRole('alert').count()).toBe(1);
  await desk.page.unroute('**/operator/**');
  await desk.tap('Try again');
  await desk.seeNo(json.message);
});
