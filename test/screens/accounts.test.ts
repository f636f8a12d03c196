/**
 * @jest-environment-options {"settings": {"TERMS_URL": "https://tendnest.example/terms", "PRIVACY_URL": "https://tendnest.example/privacy", "SUPPORT_URL": "mailto:help@tendnest.example"}}
 */
import * as cast from '@tendnest/dev/cast';
import { blockRoutes, HOUR_MS, meRoutes, notificationRoutes, shifted } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { eventually, fill, launchApp, phone, see, stack, tap } from '../support/app';

async function bookedPair(hoursAhead) {
  const [client, caregiver] = [await cast.newClient(stack), await cast.newCaregiver(stack)];
  await cast.setUsualWeek(caregiver);
  const start = shifted(stack.clock.now(), hoursAhead * HOUR_MS);
  return {
    client,
    caregiver,
    session: await cast.bookSession(client, caregiver, { start }),
  };
}

test('signing up offline keeps what was typed, and a repeated sign-up gets in', async () => {
  const { email, password } = await cast.newMember(stack);
  await launchApp();
  await tap('Create an account');
  await fill('Full name', 'Robin Hale');
  await fill('Email', email);
  await fill('Password', 'some other password');
  await phone.setDevice({ online: false });
  await tap('Create account');
  await see("You're offline. Connect and try again.");
  await phone.setDevice({ online: true });
  await tap('Create account');
  await see('That email already has an account');
  await fill('Password', password);
  await tap('Create account');
  await see('What brings you here?');
});

test('a member changes their name, number, alerts, email and password in Settings', async () => {
  const client = await cast.newClient(stack);
  const account = () => client.call(meRoutes.read);
  await launchApp(client, { screen: 'Settings' });

  await tap(/Dana Whitlock/);
  await fill('Full name', 'Dana Reyes');
  await tap('Save name');
  await see('Dana Reyes');

  await tap(/^Phone number/);
  await fill('Mobile number', '207-555-0199');
  await fill('Your password', client.password);
  await tap('Text me a code');
  await fill('6-digit code', await cast.codeSentTo(stack, '+12075550199'));
  await see('Your number is confirmed.');

  await tap('Notifications');
  fireEvent(await screen.findByLabelText('By text message'), 'valueChange', false);
  await eventually(async () =>
    expect(await account()).toMatchObject({
      phone: '+1 207 555 0199',
      alertsBySms: false,
      alertsByMail: true,
    })
  );
  await tap('Back');

  await tap(/^Email/);
  await fill('New email', 'dana.reyes@example.com');
  await fill('Your password', client.password);
  await tap('Email me a link');
  await see('Open the link that we sent to dana.reyes@example.com');

  await tap('Change password');
  await fill('Your password', 'a guess');
  await fill('New password', 'a safer one');
  await tap('Save password');
  await see("That password isn't right");
  await fill('Your password', client.password);
  await tap('Save password');
  await see('Your new password is saved.');
  expect((await cast.signInMember(stack, client.email, 'a safer one')).id).toBe(client.id);
});

test('a block that became costly while it was on screen asks again, and can be undone', async () => {
  const { client, caregiver } = await bookedPair(24.1);
  await launchApp(client, {
    screen: 'BlockPerson',
    params: { personId: caregiver.id },
    openLink: () => ({ close() {} }),
  });
  await see('Free');
  await stack.advance(0.2 * HOUR_MS);
  await tap('Block this person');
  await see('now costs $30.00');
  expect((await client.call(blockRoutes.list)).items).toEqual([]);
  await tap('Pay $30.00 and block');
  await see('Blocked. You can undo this in Settings.');

  await phone.go('BlockedPeople');
  await tap(`Unblock ${caregiver.displayName}`);
  await tap('Unblock');
  await see("You haven't blocked anyone");
});

test('the bell counts news as it comes, and a notification opens its subject', async () => {
  const { client, caregiver, session } = await bookedPair(30);
  await client.call(notificationRoutes.markAllRead);
  await launchApp(client);
  await screen.findByLabelText('Notifications');
  await cast.cancelSession(caregiver, session);
  await tap('Notifications, 1 unread');
  await tap(/^Unread.*cancelled/);
  await see('Cancelled');
  await eventually(async () =>
    expect(await client.call(notificationRoutes.unread)).toEqual({ count: 0, unseen: [] })
  );
});

test("the operator's terms, privacy policy and support open from sign-up and from Settings", async () => {
  const pages = ['https://tendnest.example/terms', 'https://tendnest.example/privacy'];
  await launchApp();
  await tap('Create an account');
  await phone.hasSaved(pages[0]);
  await tap('Terms of use');
  await tap('Privacy policy');
  expect(phone.openedLinks).toEqual(pages);

  await launchApp(await cast.newClient(stack), { screen: 'Settings' });
  await phone.hasSaved(pages[0]);
  for (const link of ['Terms of use', 'Privacy policy', 'Contact support']) await tap(link);
  expect(phone.openedLinks).toEqual([...pages, 'mailto:help@tendnest.example']);
});

test('someone who has not chosen a role can delete their account', async () => {
  const newcomer = await cast.newMember(stack);
  await launchApp(newcomer);
  await see('What brings you here?');
  expect(screen.queryByText('Delete this account')).toBeNull();
  await tap('Your account');
  await tap('Delete this account');
  await fill('Your password', newcomer.password);
  await tap('Delete my account');
  await tap('Delete for good');
  await see('Create an account');
  await expect(cast.signInMember(stack, newcomer.email, newcomer.password)).rejects.toThrow(
    'Wrong email or password'
  );
});
