import { addCard, newCaregiver, newClient, setUsualWeek } from '@tendnest/dev/cast';
import { MINUTE_MS } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';
import { pickMoment } from '../support/walks';

const stack = await stackForFile();
const browser = await browserForFile(stack);
const maya = await newCaregiver(stack, { displayName: 'Maya Okafor' });
const tom = await newCaregiver(stack, { displayName: 'Tom Brennan' });
await Promise.all([setUsualWeek(maya), setUsualWeek(tom)]);

const holdsOf = ({ id }) =>
  stack.sandbox.paymentsOf(id).map(({ status, amount }) => [status, amount]);

async function askForQuickCare() {
  const client = await newClient(stack);
  await addCard(client);
  const phone = await browser.openPhone(client);
  await phone.tap('Quick care');
  await phone.see('No verified caregiver is free');
  await phone.tap('Verified caregivers only');
  await phone.see('2 caregivers are free');
  await phone.tap('Hold and alert');
  await phone.see('We alerted 2 caregivers');
  return { client, phone };
}

test('quick care that nobody takes expires on screen, and the hold is released', async () => {
  const { client, phone } = await askForQuickCare();
  await stack.advance(30 * MINUTE_MS);
  await phone.see('Your request has expired');
  expect(holdsOf(client)).toEqual([['cancelled', 6000]]);
  await phone.tap('Ask again');
  await phone.see('$60.00');
});

test('quick care goes to the first to accept, and the other sees "Already taken"', async () => {
  const [first, second] = await Promise.all([
    browser.openPhone(maya),
    browser.openPhone(tom, { screen: 'Schedule' }),
  ]);
  const { client, phone } = await askForQuickCare();
  await first.tap(/Quick care: babysitting/);
  await second.tap(/Babysitting needed near you/);
  await second.see('The first to accept is booked');
  await first.tap('Accept');
  await first.tap('30 min');
  await first.tap('Accept and book');

  await second.see('Already taken');
  await phone.see('Maya is booked');
  await phone.see('Maya Okafor');
  await first.tap('View session');
  await first.see('14 Alder Lane');
  expect(holdsOf(client)).toEqual([['requires_capture', 6000]]);
});

test('a recurring job is posted with an invitation, answered, and taken to Confirm & Pay', async () => {
  const phone = await browser.openPhone(await newClient(stack), {
    screen: 'CaregiverProfile',
    params: { caregiverId: tom.id },
  });
  await phone.tap('Invite');
  await phone.tap('Recurring');
  await phone.tap('Mon');
  await phone.tap('Fri');
  await pickMoment(phone, 'First session starts', '2027-03-12T08:00');
  await phone.tap('End time');
  await pickMoment(phone, 'First session ends', '2027-03-12T12:30');
  await pickMoment(phone, 'Last day', '2027-03-15');
  await phone.fill('Title (optional)', 'Two mornings');
  await phone.see('$180.00');
  await phone.tap('Post and invite');
  await phone.see('Invited · no answer yet');

  const caregiver = await browser.openPhone(tom);
  await caregiver.tap(/Two mornings/);
  await caregiver.see('Dana Whitlock invited you');
  await caregiver.see('$162.00');
  await caregiver.tap('Accept');
  await caregiver.fill('Note to the family', 'Both days suit me.');
  await caregiver.tap('Send my answer');

  await phone.see('Both days suit me.');
  await phone.tap('Accept Tom Brennan');
  await phone.see('To hold now');
});
