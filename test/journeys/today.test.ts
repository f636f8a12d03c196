import { addExperience, confirmEmail, newCaregiver, newOperator } from '@tendnest/dev/cast';
import { HOUR_MS, memberFileRoutes, supportRoutes } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { about, minutesAfter } from '../support/bookings';
import { browserForFile } from '../support/browser';
import { parties } from '../support/parties';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('an operator follows a missed session from Today to its caregiver, who answers a letter', async () => {
  const { caregiver, book, finish } = await parties(stack);
  await confirmEmail(stack, caregiver);
  await finish();
  await stack.travelTo(minutesAfter((await book()).start, 40));
  const operator = await newOperator(stack);
  const desk = await browser.openConsole(operator);
  await desk.control('$6.00').waitFor();
  await desk.see('2 of 2');
  await desk.tap('1 Missed sessions');
  await desk.text('Can still check in').click();
  await desk.tap('Maya Okafor');

  const clickTwice = (name) => desk.control(name).dblclick();
  await desk.tap('Add a note');
  await desk.fill('Note', 'Her first missed session.');
  await clickTwice('Keep note');
  await desk.see('The note is kept');
  await desk.tap('Write to them');
  await desk.fill('Your message', 'Is everything all right?');
  await clickTwice('Send message');
  await desk.see('Sent to Maya Okafor');
  await stack.settle();

  const phone = await browser.openPhoneFromMail(caregiver);
  await phone.see('Is everything all right?');
  await phone.tap('Reply');
  await phone.fill('Your reply', 'My car broke down.');
  await phone.tap('Send');
  await phone.see('Waiting for us');

  await desk.tap('Messages');
  await desk.see('My car broke down.');
  await desk.tap('Answer');
  await desk.fill('Your answer', 'Thank you. We have told the family.');
  await desk.tap('Send answer');
  await phone.see('Our answer');
  const kept = async (route) => (await operator.call(route, about(caregiver))).items;
  expect(await kept(memberFileRoutes.notes)).toHaveLength(1);
  expect(await kept(supportRoutes.ofMember)).toMatchObject([{ letter: false }, { letter: true }]);
});

test("a note outlasts the sign-in in which it was begun, and the console keeps the server's time", async () => {
  const caregiver = await newCaregiver(stack);
  await addExperience(caregiver, { title: 'Night nanny' });
  const operator = await newOperator(stack);
  const desk = await browser.openConsole(operator, `/members?id=${caregiver.id}`);
  await desk.tap('Add a note');
  await desk.fill('Note', 'Rang her reference.');
  await stack.advance(13 * HOUR_MS);
  await desk.tap('Keep note');
  await desk.see('What you were typing is still there.');
  await desk.fill('Email', operator.email);
  await desk.fill('Password', operator.password);
  await desk.tap('Sign in');
  await desk.see("Your sign-in had ended, so this wasn't saved.");
  await desk.tap('Keep note');
  await desk.seeNo('A note on');
  expect(await desk.text('Rang her reference.').count()).toBe(1);

  await desk.tap('Claims');
  await desk.tap('Night nanny');
  await desk.see('Maya Okafor: Night nanny');
  await desk.tap(/^Verification/);
  await desk.see('13 h ago');
});
