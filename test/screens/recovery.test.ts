import * as cast from '@tendnest/dev/cast';
import { meRoutes } from '@tendnest/shared';
import { fill, launchApp, see, seeNo, stack, tap } from '../support/app';

const inPersian = (code) => code.replace(/\d/g, (digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]);

async function enterMailedCode(email) {
  await tap('Email me a code');
  await fill('6-digit code', await cast.codeSentTo(stack, email));
  await fill('New password', 'a fresh start');
  await tap('Save and sign in');
  await see('One more check');
}

async function signUp(email) {
  await launchApp();
  await tap('Create an account');
  await fill('Full name', 'Noor Haddad');
  await fill('Email', email);
  await fill('Password', 'a long walk home');
  await tap('Create account');
}

test('sign-up shows the email back, and a code in Persian digits confirms it', async () => {
  await signUp('noor@example.com');
  await see('noor@example.com');
  await tap('Confirm or change it');
  await tap('Skip');
  await tap('Confirm or change it');
  await tap('Email me a code');
  await fill('6-digit code', inPersian(await cast.codeSentTo(stack, 'noor@example.com')));
  await see('Your email is confirmed.');
  await see('What brings you here?');
  await seeNo('Confirm your email');
});

test('someone who never opened the mail and lost their phone gets back in', async () => {
  const client = await cast.newClient(stack, { displayName: 'Dr. Dana Whitlock' });
  await cast.addPhone(stack, client);
  await launchApp(undefined, { screen: 'LostPassword', params: { email: client.email } });
  await enterMailedCode(client.email);
  await tap("I don't have that phone");
  await fill('What is the street and number of your home?', '14 alder lane');
  await tap('Check and sign in');
  await see('The phone number was removed');
  await see('Hello, Dana');
});

test('an email that someone else used is taken back, and they are asked for theirs', async () => {
  const other = await cast.newClient(stack);
  await signUp(other.email);
  await tap("That's my email. Send me a code");
  await enterMailedCode(other.email);
  await tap("This isn't my account");
  await tap('Free my email');
  await see('Your email is free');
  await seeNo('already has an account');
  await tap('Create account');
  await see('What brings you here?');

  await launchApp(other);
  await tap('Add my email');
  await see('Add an email');
});

test('Home asks about a waiting email, whose change can be cancelled; a phone can be removed', async () => {
  const client = await cast.newClient(stack);
  const body = { email: 'next@example.com', currentPassword: client.password };
  await cast.addPhone(stack, client);
  await client.call(meRoutes.changeEmail, { body });
  await launchApp(client);
  await tap('Confirm or change it');
  await tap('Cancel this change');
  await see('The change is cancelled.');
  await tap('Settings');
  await tap(/^Phone number/);
  await tap('Remove my number');
  await tap('Remove it');
  await see('Enter your password');
  await fill('Your password', client.password);
  await tap('Remove it');
  await see('Your number is removed.');
  expect(await client.call(meRoutes.read)).toMatchObject({ phone: null, pendingEmail: null });

  await client.call(meRoutes.changeEmail, { body });
  await launchApp(client, { screen: 'ChangePassword' });
  await fill('Your password', client.password);
  await fill('New password', 'a safer one');
  await tap('Save password');
  await see('Your change of email was withdrawn.');
});
