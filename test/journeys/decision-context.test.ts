import * as cast from '@tendnest/dev/cast';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

const { client, caregiver, book, finish } = await parties(stack);
const review = await cast.reviewSession(client, await finish(), {
  stars: 1,
  text: 'She left him alone.',
});
await cast.replyToReview(caregiver, review, 'That is untrue.');
await stack.travelTo((await book(1, { title: 'Nobody came' })).end);
await cast.sendMessage(client, caregiver, 'Where were you?');
const message = await cast.sendMessage(caregiver, client, 'None of your business.');
const operator = await cast.newOperator(stack);

test('a report shows both people, the review or the chat, and offers no suspension of a reviewer', async () => {
  const { id } = await cast.report(caregiver, 'review', review.id);
  await cast.report(client, 'reply', review.id);
  await cast.report(client, 'message', message.id);
  await book(30);
  const desk = await browser.openConsole(operator, `/reports?id=${id}`);
  await desk.see(/Review of\s*Maya Okafor/);
  await desk.settle();
  expect(await desk.control(/^Suspend/).count()).toBe(0);

  await desk.page.keyboard.press('j');
  await desk.see(/The review that it answers\s*1 star\s*She left him alone/);

  await desk.page.keyboard.press('j');
  await desk.tap('Read their messages');
  await desk.see('Where were you?');
  await desk.tap('Suspend Maya Okafor');
  await desk.see('This cancels 1 session');
});

test('lists give what is at stake and what was missed, and a long link fits the audit log', async () => {
  const cancelledLate = await cast.cancelSession(client, await book(5, { durationMin: 240 }));
  const { id } = await cast.openDispute(client, cancelledLate);
  await cast.newAd(operator, { link: `https://first-aid.example/${'x'.repeat(400)}` });
  const desk = await browser.openConsole(operator, `/disputes?id=${id}`);
  const rowWith = (words) => desk.page.getByRole('row').filter({ hasText: words }).first();
  await rowWith(/Dana Whitlock and Maya Okafor.*\$40\.00/).waitFor();
  await desk.tap('Read their messages');
  await desk.see('Where were you?');

  await desk.tap('Bookings');
  expect(await rowWith('Nobody came').innerText()).toMatch(/Missed$/);

  await desk.tap('Audit log');
  expect(await rowWith('Read part of a chat, for a dispute').innerText()).toContain('Maya Okafor');
  const { x, width } = await rowWith('first-aid.example').boundingBox();
  expect(x + width).toBeLessThanOrEqual(desk.page.viewportSize().width);
});
