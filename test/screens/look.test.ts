import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes, HOUR_MS, meRoutes, shifted } from '@tendnest/shared';
import { screen, within } from '@testing-library/react-native';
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
import { answer, fetchedAhead, watchRequests } from '../support/app-requests';

let client;
let caregiver;
let session;

beforeAll(async () => {
  [client, caregiver] = await Promise.all([
    cast.newClient(stack),
    cast.newFreeCaregiver(stack, { radiusKm: 15 }),
  ]);
  const start = shifted(stack.clock.now(), 4 * HOUR_MS);
  session = await cast.bookSession(client, caregiver, { start });
  await cast.postJob(client, { start: '2027-03-20T18:00' });
  await stack.travelTo(start);
});

const openProfile = (settings) =>
  launchApp(client, {
    screen: 'CaregiverProfile',
    params: { caregiverId: caregiver.id },
    ...settings,
  });

describe('a toast', () => {
  let push;
  const pushGateway = {
    register: async () => 'a-push-token',
    onMessage(listener) {
      push = listener;
      return () => {};
    },
  };

  /** The view in which the toast floats beside the content. */
  async function areaOfToast(words) {
    let node = await screen.findByText(words);
    while (![node.props.style].flat(9).some((style) => style?.position === 'absolute'))
      node = node.parent;
    while (node.children.length < 2) node = node.parent;
    return within(node);
  }

  test('keeps clear of the heading, the tab bar and the pinned action, in a sheet too', async () => {
    await launchApp(client, { pushGateway });
    await see('Hello, Dana');
    async function expectClearOf(heading, action, beneath) {
      await see(beneath);
      push({ title: `News on ${heading}` });
      const area = await areaOfToast(`News on ${heading}`);
      expect(area.queryAllByText(beneath)).not.toEqual([]);
      for (const words of [heading, action]) {
        expect(screen.queryAllByText(words)).not.toEqual([]);
        expect(area.queryAllByText(words)).toEqual([]);
      }
    }
    await expectClearOf('Hello, Dana', 'Chats', 'Quick care');
    await phone.go('CaregiverProfile', { caregiverId: caregiver.id });
    await expectClearOf('Maya', 'Book', 'Usual week');
    await tap('Book');
    await expectClearOf('Book Maya', /^Request and hold/, /^Repeat/);
  });

  test("that would repeat the screen's heading waits for another screen", async () => {
    await launchApp(client, { pushGateway, screen: 'BlockedPeople' });
    await see("You haven't blocked anyone");
    push({ title: 'Earlier news' });
    await see('Earlier news');
    push({ title: 'Blocked people.' });
    await seeNo('Earlier news');
    expect(screen.queryByText('Blocked people.')).toBeNull();
    await tap('Back');
    await see('Blocked people.');
  });
});

describe('an outage is shown once', () => {
  const OUTAGE = /You're offline|No connection|isn't answering/;
  const toldOnce = () => eventually(() => expect(screen.queryAllByText(OUTAGE)).toHaveLength(1));

  test('when every read of Home fails, and one tap tries them all again', async () => {
    let isDown = true;
    watchRequests(
      (request) =>
        isDown &&
        !/^\/(me|deployment|health)$|^\/auth/.test(request.path) &&
        answer(request, 503, '')
    );
    await launchApp(client);
    await screen.findAllByLabelText('Not loaded');
    await toldOnce();
    isDown = false;
    await tap('Try again');
    for (const words of ['Maya Okafor', 'All jobs']) await see(words);
    await seeNo("didn't load");
  });

  test('by the banner when only a refresh fails, and by a screen that has nothing to show', async () => {
    let isDown = false;
    const fault = {
      code: 'server_fault',
      message: 'Something went wrong on our side. Please try again.',
    };
    watchRequests(
      (request) =>
        (isDown || request.path === '/me/totals') && answer(request, 500, JSON.stringify(fault))
    );
    const comeBack = async () => {
      await phone.setDevice({ foreground: false });
      await phone.setDevice({ foreground: true });
    };
    await launchApp(client, { screen: 'FamilyProfile' });
    await see('Who needs care');
    await fetchedAhead();
    isDown = true;
    await comeBack();
    await see("Couldn't refresh");
    await see('Who needs care');

    await phone.go('Statements');
    await see(/^Something went wrong on our side\.$/);
    await seeNo("Couldn't refresh");

    await tap('Back');
    await see("Couldn't refresh");
    isDown = false;
    await comeBack();
    await seeNo("Couldn't refresh");
  });

  test('with no connection: by the banner, by an empty screen, or by the sheet on top', async () => {
    watchRequests((request) => request.path.includes('statements') && 'loadstart');
    await launchApp(client, { screen: 'FamilyProfile' });
    await see('Who needs care');
    await phone.setDevice({ online: false });
    await see('No connection');
    await toldOnce();

    await phone.go('Statements');
    await see("You're offline");
    await toldOnce();

    await tap('Back');
    await tap(/^Home address/);
    await tap(/^Town/);
    await fill(/Search/, 'Congress Street');
    await see("You're offline");
    await toldOnce();
  });
});

test.each([
  [1, 'Sun', 'Feb 28'],
  [2, 'Mon', 'Mar 1'],
  [7, 'Sat', 'Feb 27'],
])("a week starts on the phone's day %i, %s", async (firstWeekday, name, date) => {
  await launchApp(caregiver, { device: { firstWeekday }, screen: 'Schedule' });
  const days = await screen.findAllByRole('radio', { name: /(Feb|Mar) \d/ });
  expect(days[0]).toHaveAccessibleName(new RegExp(`${name}, ${date}\\b`));
  await phone.go('Availability');
  const mornings = await screen.findAllByLabelText(/day morning$/);
  expect(mornings[0]).toHaveAccessibleName(new RegExp(`^${name}`));
});

describe('miles', () => {
  test('chosen in Settings reach cards, filters and profiles, and the search stays in km', async () => {
    const paths = watchRequests();
    await launchApp(client, { screen: 'Browse' });
    await see(/\d km$/);
    await phone.go('Settings');
    expect(await eventually(() => control('Kilometres'))).toBeChecked();
    await tap('Miles');
    await tap('Back');
    await see(/\d mi$/);
    await tap(/^Filters/);
    await tap('5 mi');
    await tap(/^Show/);
    await see('Within 5 mi');
    await eventually(() => expect(paths.join()).toContain('maxKm=8'));
    await openProfile();
    await see('Travels up to 9.3 mi');
    expect(screen.queryAllByText(/\bkm\b/)).toEqual([]);
  });

  test("chosen on another phone reach a caregiver's feed, check-in and radius", async () => {
    await launchApp(caregiver);
    await see('Within 15 km of you');
    await caregiver.call(meRoutes.change, { body: { distanceUnit: 'mi' } });
    await see('Within 9.3 mi of you');
    await see(/ mi away/);
    await phone.go('SessionDetail', { sessionId: session.id });
    await see('Check in within 656 ft');

    await phone.go('ProfileStep', { step: 'area' });
    await screen.findByDisplayValue('9.3');
    await fill('How far you will travel', '40');
    await tap('Save');
    await see('Choose from 1 to 31 mi');
    await fill('How far you will travel', '20');
    await tap('Save');
    await see('Your profile is saved.');
    expect((await caregiver.call(caregiverRoutes.mine)).radiusKm).toBe(32);
  });
});

test("a distant relative's phone tells the server its zone, once", async () => {
  const address = { street: '1 Main Street', town: 'Denver', lat: 39.74, lng: -104.99 };
  const relative = await cast.newClient(stack, {
    profile: { address: { ...client.address, ...address } },
  });
  const zone = async () => (await relative.call(meRoutes.read)).timeZone;
  expect(await zone()).toBe('America/Denver');
  await launchApp(relative);
  await eventually(async () => expect(await zone()).toBe('America/New_York'));

  await relative.call(meRoutes.change, {
    body: { timeZone: 'Europe/Paris', displayName: 'Noor Reyes' },
  });
  await see('Hello, Noor');
  await tap('Settings');
  await see('Distances');
  expect(await zone()).toBe('Europe/Paris');
});
