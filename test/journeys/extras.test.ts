import { checkIn, checkOut, newOperator, reviewSession, samplePhoto } from '@tendnest/dev/cast';
import { expect, test } from 'vitest';
import { minutesAfter, providerBooks } from '../support/bookings';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('running late, settling up, a refund and the statement, from both sides', async () => {
  const { client, caregiver, book } = await parties(stack);
  const session = await book(1, { rate: '22.00', durationMin: 480 });
  await stack.travelTo(session.start);
  await checkIn(caregiver, session);
  const opening = { screen: 'SessionDetail', params: { sessionId: session.id } };
  const parent = await browser.openPhone(client, opening);
  const nanny = await browser.openPhone(caregiver, opening);

  await parent.tap('+30 minutes');
  await parent.see('you pay $11.00 more');
  await parent.tap('Ask Maya');
  await nanny.tap('Stay 30 min more');
  await parent.see('Agreed');

  await stack.travelTo(minutesAfter(session.end, 70));
  await checkOut(caregiver, session);
  await nanny.tap('Ask for 40 min more');
  await nanny.tap('Ask for $14.67');
  await nanny.tap('Add an expense');
  await nanny.fill('What you spent', '18,50');
  await nanny.fill(/What it was for/, 'Zoo tickets');
  const photo = { name: 'till.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(samplePhoto()) };
  await nanny.chooseFiles(photo, () => nanny.tap('Choose one'));
  await nanny.see('Remove photo');
  await nanny.tap('Ask to be repaid');

  await parent.see('Pay $33.17');
  await parent.seeNo('Tip (optional)');
  await reviewSession(client, session);
  await parent.restart();
  await parent.go(opening.screen, opening.params);
  await parent.fill('Tip (optional)', '10');
  await parent.tap('Pay $43.17');
  await parent.see('$230.17');
  await nanny.see('$210.00');
  expect((await providerBooks(stack, client)).map(([, cents]) => cents)).toEqual([
    17600, 1100, 4317,
  ]);

  const desk = await browser.openConsole(
    await newOperator(stack),
    `/bookings?id=${session.bookingId}`
  );
  await desk.see('Zoo tickets');
  await desk.tap('Refund');
  await desk.page.getByLabel('Take it from').selectOption({ label: 'Extra time: up to $11.00' });
  await desk.fill('Amount', '11');
  await desk.fill('Reason', 'Counted twice.');
  await desk.tap('Send refund');
  await nanny.see('$200.10');

  await parent.go('Statements');
  const statement = await parent.followLink(() => parent.tap('Open the statement'));
  await statement.see('$219.17');
  await statement.see(client.dependants[0].name);
});
