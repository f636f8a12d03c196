import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  bookSession,
  deleteAccount,
  newCaregiver,
  newClient,
  sendMessage,
  setUsualWeek,
} from '@tendnest/dev/cast';
import { DAY_MS, HOUR_MS, shifted } from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import {
  control,
  eventually,
  fill,
  launchApp,
  phone,
  see,
  seeNo,
  stack,
  tap,
} from '../support/app';
import { answer, watchRequests } from '../support/app-requests';

async function bookedPair() {
  const client = await newClient(stack, { displayName: 'Dana Whitlock' });
  const caregiver = await newCaregiver(stack, { headline: 'Calm at bedtime' });
  await setUsualWeek(caregiver);
  const session = await bookSession(client, caregiver, {
    start: shifted(stack.clock.now(), DAY_MS),
  });
  await sendMessage(client, caregiver, 'The gate code is 4417');
  await sendMessage(client, caregiver, 'See you then');
  return { client, caregiver, session };
}

async function atHome() {
  const client = await newClient(stack);
  await launchApp(client);
  await see('Post your first job');
  return client;
}

describe('without a network', () => {
  test('the profile, schedule and chats are read after a cold start', async () => {
    const { client, caregiver, session } = await bookedPair();
    async function readEverything() {
      await phone.go('MyProfile');
      await see('Calm at bedtime');
      await phone.go('Schedule');
      await see('Dana Whitlock');
      await phone.go('SessionDetail', { sessionId: session.id });
      await see(client.address.street);
      await phone.go('Chats');
      await tap(/^Dana Whitlock/);
      await see('The gate code is 4417');
    }
    await launchApp(caregiver);
    await readEverything();
    await phone.hasSaved('4417');

    await phone.setDevice({ online: false });
    phone.restart();
    await readEverything();
    await see('No connection');
  });
});

describe('a sign-in', () => {
  test('renews a lapsed token once for all the requests that met it', async () => {
    await atHome();
    await phone.setDevice({ foreground: false });
    // Watched first, since a request that is still under way may be the one to meet the lapse.
    const paths = watchRequests();
    await stack.advance(HOUR_MS);
    await phone.setDevice({ foreground: true });
    await phone.go('Chats');
    await see('No chats yet');
    expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  test('outlives the app being frozen until its renewed token has lapsed too', async () => {
    await atHome();
    let isFrozen = true;
    watchRequests((request) => {
      if (request.path !== '/auth/refresh' || !isFrozen) return;
      isFrozen = false;
      const { onloadend } = request;
      request.onloadend = () => stack.advance(HOUR_MS).then(onloadend);
    });
    await phone.go('ChangeName');
    await fill('Full name', 'Dana Reyes');
    await stack.advance(HOUR_MS);
    await tap('Save name');
    await see('Your name is saved');
    expect(isFrozen).toBe(false);
  });

  test('outlives a connection lost while renewing', async () => {
    await atHome();
    let isCut = true;
    watchRequests(({ path }) => isCut && path === '/auth/refresh' && 'error');
    await stack.advance(HOUR_MS);
    await phone.go('Favourites');
    await see("Tendnest can't be reached");
    isCut = false;
    await tap('Try again');
    await see('No favourites yet');
  });

  test('that the server ends returns to Welcome and leaves nothing on the phone', async () => {
    const { client, caregiver } = await bookedPair();
    await launchApp(caregiver, { screen: 'Chat', params: { personId: client.id } });
    await fill('Message', 'An unsent thought');
    await phone.hasSaved('4417');
    await phone.hasSaved('An unsent thought');

    await deleteAccount(caregiver);
    await eventually(() => control(/sign in/i));
    await eventually(async () =>
      expect(await phone.stored()).not.toMatch(/4417|unsent thought|Dana|example\.com/)
    );
    phone.restart();
    await eventually(() => control(/sign in/i));
  });

  test('does not outlive the app being removed, though the keychain does', async () => {
    await atHome();
    await AsyncStorage.clear();
    phone.restart();
    await eventually(() => control(/sign in/i));
  });
});

test("a request that times out, or meets a proxy's error page, says so and can be tried again", async () => {
  await atHome();
  let tamper = (request) => request.timeout === 15_000 && 'timeout';
  watchRequests((request) => request.path === '/favourites' && tamper(request));
  await phone.go('Favourites');
  await see('took too long to answer');

  tamper = (request) => answer(request, 502, '<h1>Bad Gateway</h1>');
  await tap('Try again');
  await see("isn't answering right now");
  await seeNo('Bad Gateway');
});

test('leaving a changed form asks first, and an untouched one does not', async () => {
  await atHome();
  await tap('Post');
  await tap('Back');
  await see('Post your first job');

  await tap('Post');
  await fill('Title (optional)', 'Theatre night');
  await tap('Back');
  await tap('Keep editing');
  await screen.findByDisplayValue('Theatre night');
  await tap('Back');
  await tap('Discard');
  await see('Post your first job');
});

test('a screen that crashes is reported, and offers a way back', async () => {
  await atHome();
  console.error.mockImplementation(() => undefined);
  watchRequests(
    (request) =>
      request.path === '/favourites' &&
      answer(request, 200, '{"items":[{"id":"1"}],"nextCursor":null}')
  );
  await phone.go('Favourites');
  await tap('Back to the start');
  await see('Post your first job');
  expect(console.error).toHaveBeenCalledWith(
    expect.objectContaining({ stack: expect.any(String) })
  );
});

test('a tendnest:// link opens its subject above the tabs', async () => {
  const { client, caregiver } = await bookedPair();
  await launchApp(caregiver, { screen: 'Schedule' });
  await phone.setDevice({ incomingLink: { url: `tendnest://chats/${client.id}` } });
  await see('The gate code is 4417');

  await phone.setDevice({ incomingLink: { url: 'tendnest://return' } });
  expect(screen.getByText('The gate code is 4417')).toBeVisible();
  await tap('Back');
  await eventually(() => expect(control('Schedule')).toBeSelected());
});
