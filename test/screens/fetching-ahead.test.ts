import * as cast from '@tendnest/dev/cast';
import {
  caregiverRoutes,
  chatRoutes,
  HOUR_MS,
  MINUTE_MS,
  notificationRoutes,
} from '@tendnest/shared';
import { screen } from '@testing-library/react-native';
import { control, eventually, launchApp, phone, see, seeNo, stack, tap } from '../support/app';
import {
  afterAWhile,
  answer,
  fetchedAhead,
  holdRequests,
  watchRequests,
} from '../support/app-requests';
import { hoursAhead } from '../support/bookings';

let family;
let newFamily;
let maya;
let pastSession;

beforeAll(async () => {
  [family, newFamily, maya] = await Promise.all([
    cast.newClient(stack),
    cast.newClient(stack, { displayName: 'Robin Hale' }),
    cast.newFreeCaregiver(stack),
    ...['Ada Lund', 'Bea Ortiz', 'Cleo Park'].map((displayName) =>
      cast.newFreeCaregiver(stack, { displayName })
    ),
  ]);
  pastSession = await cast.attendedSession(stack, family, maya, { title: 'First evening' });
  await cast.sendVisitReport(maya, pastSession, { note: 'We built a den' });
  await cast.bookSession(family, maya, { start: hoursAhead(stack, 30), title: 'Theatre night' });
  await cast.postJob(newFamily, { start: hoursAhead(stack, 99), title: 'Sunday lunch' });
  await cast.sendMessage(family, maya, 'The gate code is 4417');
  await cast.sendMessage(maya, family, 'See you then');
});

/** Watches the app's reads, and gives a check that a tap waits for none of them. */
function watchTaps() {
  const asked = new Set();
  const unready = [];
  let isHolding = false;
  const held = holdRequests(({ method, path }) => {
    if (method !== 'GET') return false;
    if (isHolding && !asked.has(path)) unready.push(path);
    asked.add(path);
    return isHolding;
  });
  return async function opensAtOnce(name, words) {
    await eventually(() => control(name));
    await fetchedAhead();
    isHolding = true;
    await tap(name);
    await see(words);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(unready).toEqual([]);
    isHolding = false;
    for (const request of held.splice(0)) request.send();
  };
}

test("a family's tabs and rows open whole while the server says nothing", async () => {
  const opensAtOnce = watchTaps();
  await launchApp(family);
  await opensAtOnce(/Rebook/, /4242/);
  await tap('Close');
  await opensAtOnce(/Maya Okafor · Theatre night/, '14 Alder Lane');
  await tap('Back');
  await opensAtOnce('Browse', 'Cleo Park');
  await opensAtOnce(/^Ada Lund/, 'About Ada');
  await tap('Back');
  await opensAtOnce('Schedule', 'Upcoming');
  await opensAtOnce('Past', 'First evening');
  await opensAtOnce(/First evening/, 'We built a den');
});

test("a caregiver's tabs and rows open whole while the server says nothing", async () => {
  const opensAtOnce = watchTaps();
  await launchApp(maya);
  await opensAtOnce(/Sunday lunch/, 'Robin');
  await tap('Back');
  await opensAtOnce('Earnings', 'This month');
  await opensAtOnce(/^Chats/, 'See you then');
  await opensAtOnce(/^Dana Whitlock/, 'The gate code is 4417');
});

test.each([
  ['a family', () => family, '/debt'],
  ['a caregiver', () => maya, '/chats/unread'],
])('a restart takes %s at most eight requests, and none twice', async (_, member, last) => {
  await launchApp(member());
  await phone.hasSaved('/chats/unread');
  await phone.setDevice({ foreground: false });
  await stack.advance(HOUR_MS);
  const paths = [];
  // Nothing is fetched ahead until the screen's last read is answered.
  const held = holdRequests(
    ({ path }) => path !== '/auth/refresh' && paths.push(path) && path === last
  );
  phone.restart();
  await eventually(() => expect(held).toHaveLength(1));
  await afterAWhile();
  expect(paths).toEqual(paths.slice(0, 8));
  held[0].send();
  await fetchedAhead();
  expect(paths).toContain('/chats');
  expect(paths).toEqual([...new Set(paths)]);
});

test('what is fetched ahead stays unread', async () => {
  const unread = async () => [
    (await family.call(notificationRoutes.unread)).count,
    (await family.call(chatRoutes.unread)).count,
  ];
  const before = await unread();
  const methods = new Set();
  const paths = watchRequests(({ method }) => void methods.add(method));
  await launchApp(family, { screen: 'Notifications' });
  await eventually(() => expect(paths).toContain(`/sessions/${pastSession.id}/visit-report`));
  await phone.hasSaved('4417');
  expect([...methods]).toEqual(['GET']);
  expect(before).not.toContain(0);
  expect(await unread()).toEqual(before);
});

test("it waits for the screen's own reads, and then asks for two things at a time", async () => {
  const held = holdRequests(({ path }) => /^\/(debt|caregivers\/|family$|cards)/.test(path));
  await launchApp(newFamily);
  await see('Best matches nearby');
  await afterAWhile();
  expect(held).toHaveLength(1);
  held.pop().send();
  await eventually(() => expect(held).toHaveLength(2));
  await afterAWhile();
  expect(held).toHaveLength(2);
});

test('it stops once a screen has had its share of data', async () => {
  const bulky = JSON.stringify({ items: [], padding: 'x'.repeat(250_000) });
  const isBulky = (path) => /^\/caregivers\/.*\/jobs$/.test(path);
  const paths = watchRequests((request) => isBulky(request.path) && answer(request, 200, bulky));
  await launchApp(newFamily);
  await see('Best matches nearby');
  await fetchedAhead();
  expect(paths.filter(isBulky)).toHaveLength(1);
});

test('a profile that was fetched ahead is read again as it shows', async () => {
  const paths = watchRequests();
  await launchApp(newFamily);
  await eventually(() => expect(paths).toContain(`/caregivers/${maya.id}/overview`));
  await fetchedAhead();
  await maya.call(caregiverRoutes.change, { body: { headline: 'Now with a car' } });
  await tap(/Maya/);
  await see('Now with a car');
});

describe("a family's details that were only fetched ahead", () => {
  async function fetchPastSession() {
    const paths = watchRequests();
    await launchApp(maya, { screen: 'Earnings' });
    await eventually(() => expect(paths).toContain(`/sessions/${pastSession.id}/visit-report`));
    await phone.go('Settings');
    await phone.hasSaved('4417');
    expect(await phone.stored()).not.toContain(`{\\"id\\":\\"${pastSession.id}\\"}`);
    return paths;
  }

  async function expectThemGone() {
    await phone.setDevice({ online: false });
    await phone.go('SessionDetail', { sessionId: pastSession.id });
    await see('This will load as soon as you have a connection');
    await seeNo(/Alder Lane|den/);
  }

  test('are not saved, and go when the app is left', async () => {
    await fetchPastSession();
    await phone.setDevice({ foreground: false });
    await stack.advance(MINUTE_MS);
    await phone.setDevice({ foreground: true });
    await expectThemGone();
  });

  test('go with a block', async () => {
    const paths = await fetchPastSession();
    paths.length = 0;
    await cast.blockPerson(family, maya.id);
    await eventually(() => expect(paths).toContain('/chats'));
    await expectThemGone();
  });
});

test("an earlier year's statement opens at once, and the chart reaches back into it", async () => {
  const year = stack.clock.now().getUTCFullYear();
  await stack.travelTo(`${year}-12-30T14:00Z`);
  const [client, nanny] = await Promise.all([cast.newClient(stack), cast.newFreeCaregiver(stack)]);
  await cast.attendedSession(stack, client, nanny, { rate: '10' });
  await stack.travelTo(`${year + 1}-01-02T14:00Z`);
  await cast.attendedSession(stack, client, nanny, { rate: '20' });
  await stack.settle();
  const opensAtOnce = watchTaps();
  await launchApp(nanny);
  await opensAtOnce('Earnings', 'This month');
  expect(screen.getByLabelText(/Dec[^,]*: \$27\.00, Jan[^,]*: \$54\.00$/)).toBeTruthy();
  await opensAtOnce('Statements', `Earned in ${year + 1}`);
  await opensAtOnce(String(year), `Earned in ${year}`);
  await see(`December ${year}`);
  await seeNo(`January ${year + 1}`);
});
