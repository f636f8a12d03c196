import * as cast from '@tendnest/dev/cast';
import { HOUR_MS, shifted } from '@tendnest/shared';
import { expect, test } from 'vitest';
import { browserForFile } from '../support/browser';
import { stackForFile } from '../support/stack';

const stack = await stackForFile();
const browser = await browserForFile(stack);

test('someone joins by phone code, signs out, and comes back with the same number', async () => {
  const phone = await browser.openPhone();
  async function askForCode(door, typed) {
    await phone.tap(door);
    await phone.tap('Use my phone number');
    await phone.fill('Mobile number', typed);
    await phone.tap('Text me a code');
    await phone.see('+1 207 555 0142');
    await stack.settle();
    return cast.codeSentTo(stack, '+12075550142');
  }

  const code = await askForCode('Create an account', '(207) 555-0142');
  await phone.fill('6-digit code', code === '000000' ? '000001' : '000000');
  await phone.see("That code isn't right");
  await phone.page.keyboard.type(code);
  await phone.fill('Full name', 'Noor Amin');
  await phone.tap('Create account');
  await phone.see('What brings you here?');
  await phone.tap('Your account');
  await phone.tap('Sign out');

  await phone.fill('6-digit code', await askForCode('Sign in', '+1 207.555.0142'));
  await phone.tap(/^Client/);
  await phone.tap('Continue');
  await phone.go('Settings');
  await phone.see('Noor Amin');
});

test('a sign-in that times out offers a retry, and a forgotten password is reset by mail', async () => {
  const client = await cast.newClient(stack);
  await cast.confirmEmail(stack, client);
  const phone = await browser.openPhone();
  await phone.tap('Sign in');
  await phone.fill('Email', client.email);
  await phone.fill('Password', 'was it this one');
  await phone.page.route('**/auth/sign-in', () => {}, { times: 1 });
  await phone.tap('Sign in');
  await phone.text('took too long to answer').waitFor({ timeout: 30_000 });
  await phone.tap('Try again');
  await phone.see('Wrong email or password');
  await phone.tap('Forgot your password?');
  await phone.tap('Email me a code');
  await phone.fill('6-digit code', await cast.codeSentTo(stack, client.email));
  await phone.fill('New password', 'a fresh start');
  await phone.tap('Save and sign in');
  await phone.see('Post your first job');
  expect((await cast.signInMember(stack, client.email, 'a fresh start')).id).toBe(client.id);
});

test('confirming an email in the browser clears the reminder in the open app', async () => {
  const client = await cast.newClient(stack);
  const phone = await browser.openPhone(client, { screen: 'Settings' });
  await phone.see('Confirm your email');
  const mail = await phone.page.context().newPage();
  await mail.goto(`${stack.inbox.url}/?to=${client.email}`);
  await mail.getByRole('link').click();
  await mail.getByLabel('Your Tendnest password').fill(client.password);
  await mail.getByRole('button', { name: 'Confirm my email' }).click();
  await mail.getByText('Your email is confirmed').waitFor();
  await phone.seeNo('Confirm your email');
});

test('a client deletes their account, paying for a late cancellation', async () => {
  const [client, caregiver] = [await cast.newClient(stack), await cast.newCaregiver(stack)];
  await cast.setUsualWeek(caregiver);
  await cast.bookSession(client, caregiver, {
    start: shifted(stack.clock.now(), 6 * HOUR_MS),
  });

  const phone = await browser.openPhone(client, { screen: 'Settings' });
  await phone.tap('Delete account');
  await phone.see('1 session starts within 24 hours');
  await phone.fill('Your password', client.password);
  await phone.tap('Pay $30.00 and delete');
  await phone.tap('Delete for good');
  await phone.see('Create an account');
  await stack.settle();
  expect(stack.sandbox.paymentsOf(client.id)).toMatchObject([{ captured: 3000 }]);

  const theirs = await browser.openPhone(caregiver, { screen: 'Notifications' });
  await theirs.tap(/^Unread.*cancelled/);
  await theirs.see('Cancelled');
  await theirs.see('$27.00');
  await theirs.seeNo(client.displayName);
  await theirs.seeNo(client.address.street);
});

test('an operator’s ad appears in the app, labelled, until it is paused', async () => {
  const desk = await browser.openConsole(await cast.newOperator(stack), '/ads');
  await desk.tap('New ad');
  await desk.fill('Title', 'Rain gear for small explorers');
  await desk.fill('Link', 'http://puddles.example');
  await desk.field('Image').setInputFiles({
    name: 'rain.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(cast.samplePhoto()),
  });
  await desk.see('Image uploaded');
  await desk.tap('Run ad');
  await desk.see('Enter a link that starts with https://');
  await desk.fill('Link', 'https://puddles.example');
  await desk.tap('Run ad');
  await desk.see('The ad is running');

  const phone = await browser.openPhone(await cast.newClient(stack));
  await phone.control(/^Ad: Rain gear/).waitFor();
  await desk.text('Rain gear').click();
  await desk.tap('Pause');
  await desk.see('Ad paused');
  await phone.restart();
  await phone.see('Post your first job');
  await phone.seeNo('Rain gear');
});
