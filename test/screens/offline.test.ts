import {
  blockPerson,
  cancelSession,
  invite,
  newCaregiver,
  postJob,
  sendMessage,
} from '@tendnest/dev/cast';
import { DAY_MS, HOUR_MS, meRoutes } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { eventually, fill, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import { answer, watchRequests } from '../support/app-requests';
import { booked, hoursAhead } from '../support/bookings';
import storageOfRelease1 from '../support/phone-storage-1.0.0.json';

const PRIVATE_DETAILS = /Alder Lane|Juniper|peanuts|two stories/;

async function restartOffline() {
  await phone.setDevice({ online: false });
  phone.restart();
}

const hasForgotten = (words) =>
  eventually(async () => expect(await phone.stored()).not.toMatch(words));

async function openSession(member, { id }) {
  await launchApp(member, { screen: 'SessionDetail', params: { sessionId: id } });
  await see('14 Alder Lane');
  await phone.hasSaved('peanuts');
}

async function expectSessionWithoutDetails({ id }) {
  await phone.go('SessionDetail', { sessionId: id });
  await see('no longer shared with you');
  await seeNo(PRIVATE_DETAILS);
}

describe('what release 1.0.0 stored', () => {
  const device = { online: false, keychain: '{"accessToken":"a","refreshToken":"r"}' };

  test('opens whole: the saved reads, the queue and the draft', async () => {
    await launchApp(undefined, { device, storage: storageOfRelease1, screen: 'Schedule' });
    await tap(/Dana Whitlock/);
    await see('14 Alder Lane');
    await phone.go('Chats');
    await tap(/^Dana Whitlock/);
    await see('The gate code is 4417');
    await see('On my way');
    await screen.findByDisplayValue('Shall I bring');
  });

  test('loses only a read that no longer fits its contract', async () => {
    const reads = storageOfRelease1['tendnest.reads'].replace('"household":', '"home":');
    const storage = { 'tendnest.reads': reads };
    await launchApp(undefined, { device, storage, screen: 'Schedule' });
    await tap(/Dana Whitlock/);
    await see("You're offline");
  });
});

describe('the offline set', () => {
  test('is saved without being opened, and tells its age', async () => {
    const { client, caregiver } = await booked(stack);
    await sendMessage(client, caregiver, 'The gate code is 4417');
    await sendMessage(caregiver, client, 'See you then');
    await launchApp(caregiver);
    for (const words of ['4417', 'peanuts', 'always on time']) await phone.hasSaved(words);
    await phone.setDevice({ online: false });
    await stack.advance(3.5 * HOUR_MS);

    phone.restart();
    await phone.go('MyProfile');
    await see('Calm, playful and always on time');
    await phone.go('Schedule');
    await tap(/Dana Whitlock/);
    await see('14 Alder Lane');
    await see('Last updated 3 h ago');
    await phone.go('Chats');
    await tap(/^Dana Whitlock/);
    await see('The gate code is 4417');
  });

  test('follows a cancellation, a message and a new chat while the family stays on Home', async () => {
    const { client, caregiver, session } = await booked(stack, { hours: 30 });
    const ines = await newCaregiver(stack, { displayName: 'Inês Carvalho' });
    await launchApp(client);
    await see('Payment secured');
    await phone.hasSaved('two stories');

    await cancelSession(caregiver, session);
    await sendMessage(caregiver, client, 'I have the flu');
    await sendMessage(caregiver, client, 'So sorry');
    await invite(client, await postJob(client, { start: hoursAhead(stack, 30) }), ines);
    await sendMessage(ines, client, 'I could step in');
    await sendMessage(ines, client, 'Let me know');
    for (const words of ['the flu', 'step in']) await phone.hasSaved(words);
    await hasForgotten(/scheduled/);

    await restartOffline();
    await see('My jobs');
    await seeNo('Payment secured');
    await phone.go('Schedule');
    await see('No upcoming sessions');
    await phone.go('Chats');
    await tap(/^Maya Okafor/);
    await see('I have the flu');
    await tap('Back');
    await tap(/^Inês Carvalho/);
    await see('I could step in');
  });
});

describe("a family's private details", () => {
  test('leave the phone of a caregiver whom it blocks, whatever screen she is on', async () => {
    const { client, caregiver, session } = await booked(stack);
    await openSession(caregiver, session);
    await phone.go('Earnings');
    await blockPerson(client, caregiver.id);
    await hasForgotten(PRIVATE_DETAILS);

    await restartOffline();
    await expectSessionWithoutDetails(session);
  });

  test('lapse on a phone that never hears of the block', async () => {
    const { client, caregiver, session } = await booked(stack);
    await openSession(caregiver, session);
    await phone.setDevice({ online: false, foreground: false });
    await blockPerson(client, caregiver.id);
    await stack.advance(4 * DAY_MS);

    phone.restart();
    await hasForgotten(PRIVATE_DETAILS);
    await expectSessionWithoutDetails(session);
  });

  test('outlast an overrun with no signal, then leave the open screen', async () => {
    const { caregiver, session } = await booked(stack, { hours: 1 });
    await openSession(caregiver, session);
    async function returnAfter(hours) {
      await phone.setDevice({ online: false, foreground: false });
      await stack.advance(hours * HOUR_MS);
      await phone.setDevice({ foreground: true });
    }
    await returnAfter(9.25);
    await see('Last updated 9 h ago');
    await see('14 Alder Lane');
    await returnAfter(2);
    await seeNo(PRIVATE_DETAILS);
  });

  test("stay on the family's own phone, until the server withholds the session", async () => {
    const { client, session } = await booked(stack, { hours: 1 });
    await openSession(client, session);
    await phone.setDevice({ online: false });
    await stack.advance(DAY_MS);
    phone.restart();
    await phone.go('SessionDetail', { sessionId: session.id });
    await see('14 Alder Lane');

    const gone = '{"code":"not_found","message":"That session is gone."}';
    watchRequests((request) => request.path.endsWith(session.id) && answer(request, 404, gone));
    await phone.setDevice({ online: true });
    await see('That session is gone.');
    await hasForgotten(/household/);
  });
});

describe('Welcome is clean, and says why', () => {
  test('after a forced sign-out with a dialog open', async () => {
    const { client } = await booked(stack);
    await launchApp(client, { screen: 'FamilyProfile' });
    await tap(/^Juniper/);
    await tap('Remove from my family');
    await see('Remove Juniper?');
    await client.call(meRoutes.changePassword, {
      body: { currentPassword: client.password, password: 'another-nest-of-twigs' },
    });
    await see("You've been signed out");
    await see('such as a new password');
    expect(screen.queryByText(/Juniper/, { includeHiddenElements: true })).toBeNull();
  });

  test('after a failed keychain read', async () => {
    const { client, caregiver } = await booked(stack);
    await sendMessage(caregiver, client, 'The gate code is 4417');
    await launchApp(client, { screen: 'Chat', params: { personId: caregiver.id } });
    await phone.hasSaved('4417');
    await phone.setDevice({ online: false, isKeychainReadable: false });
    await fill('Message', 'A queued thought');
    await tap('Send');
    await phone.hasSaved('A queued thought');

    console.error.mockImplementation(() => undefined);
    phone.restart();
    await see("couldn't read your saved sign-in");
    await hasForgotten(/4417|queued thought|Dana/);
    expect(console.error).toHaveBeenCalledWith(
      new Error('The keychain item could not be decrypted.')
    );
  });
});
