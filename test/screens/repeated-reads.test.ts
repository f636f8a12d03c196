import * as cast from '@tendnest/dev/cast';
import { caregiverRoutes, familyRoutes, HOUR_MS } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { eventually, launchApp, phone, see, stack, tap } from '../support/app';
import { holdRequests } from '../support/app-requests';
import { hoursAhead } from '../support/bookings';
import { watchStatuses } from '../support/weak-signal';

let client;
let maya;

const offer = (body) => maya.call(caregiverRoutes.change, { body });

beforeAll(async () => {
  client = await cast.newClient(stack);
  maya = await cast.newFreeCaregiver(stack);
});

async function returnToApp() {
  await phone.setDevice({ foreground: false });
  await phone.setDevice({ foreground: true });
}

describe('a search that found nobody', () => {
  const browseForDrivers = () => {
    const state = { sort: 'rate', filters: { hasCar: true } };
    const storage = { 'tendnest.browse': JSON.stringify({ state, version: 0 }) };
    return launchApp(client, { screen: 'Browse', storage });
  };

  beforeEach(() => offer({ hasCar: false }));

  test('is not shown again on going back to the same filters', async () => {
    await browseForDrivers();
    await tap(/^Without “Has a car”/);
    await see('Maya Okafor');
    await offer({ hasCar: true });
    const held = holdRequests(({ path }) => /^\/caregivers\?.*hasCar/.test(path));
    await tap('Filters');
    fireEvent(await screen.findByRole('switch', { name: 'Has a car' }), 'valueChange', true);
    await tap('Show caregivers');
    await eventually(() => expect(held).toHaveLength(1));
    expect(screen.queryByText(/Nobody matches/)).toBeNull();
    held[0].send();
    await see('Maya Okafor');
  });

  test('is asked again on a return to Browse', async () => {
    await browseForDrivers();
    await see('Nobody matches');
    await tap('Chats');
    await offer({ hasCar: true });
    await tap('Browse');
    await see('Maya Okafor');
  });

  test('gives way when its hint finds somebody who matches', async () => {
    const held = holdRequests(({ path }) => path.includes('near-misses'));
    await browseForDrivers();
    await eventually(() => expect(held).toHaveLength(1));
    await offer({ hasCar: true });
    held[0].send();
    await see('Maya Okafor');
  });
});

test('a new notification leaves a scrolled inbox where it is, and shows at its top', async () => {
  /** FlashList's test set-up makes every row this high. */
  const ROW = 100;
  /** FlashList scrolls by moving an anchor that starts here, and that the phone holds still. */
  const ANCHOR = 1_000_000;
  const topOf = ({ props }) => StyleSheet.flatten(props.style)?.top;
  const list = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);
  function placeOf(words) {
    let row = screen.getAllByText(words).at(0);
    while (topOf(row) === undefined) row = row.parent;
    const [anchor] = list().findAll((node) => topOf(node) > ANCHOR / 2);
    return { inList: topOf(row), scrolledBy: anchor ? topOf(anchor) - ANCHOR : 0 };
  }
  const invite = async (hours) =>
    cast.invite(client, await cast.postJob(client, { start: hoursAhead(stack, hours) }), maya);
  await stack.database.manager.query('DELETE FROM notifications');
  await stack.database.manager.query(
    `INSERT INTO notifications (user_id, id, kind, title, body, subject, urgent, read_on_sight, created_at)
    SELECT $1, ('00000000-0000-7000-8000-0000000000' || 99 - n)::uuid, 'welcome', 'Notice ' || n, '',
      '{"type":"account"}', false, false, $2 FROM generate_series(0, 39) n`,
    [maya.id, stack.clock.now()]
  );
  await launchApp(maya, { screen: 'Notifications' });
  await see('Notice 0');
  await invite(100);
  await eventually(() => expect(placeOf('Notice 0')).toEqual({ inList: ROW, scrolledBy: 0 }));

  fireEvent.scroll(list(), {
    nativeEvent: {
      contentOffset: { x: 0, y: 10 * ROW },
      contentSize: { width: 400, height: 20 * ROW },
      layoutMeasurement: { width: 400, height: 9 * ROW },
    },
  });
  await see('Notice 19');
  await invite(130);
  await eventually(() => expect(placeOf('Notice 12').inList).toBe(14 * ROW));
  expect(placeOf('Notice 12').scrolledBy).toBe(ROW);
});

describe('an unchanged answer', () => {
  test('does not travel again, even after a restart', async () => {
    const statuses = watchStatuses(familyRoutes.mine);
    const replied = (expected) => eventually(() => expect(statuses).toEqual(expected));
    await launchApp(client, { screen: 'FamilyProfile' });
    await see('Juniper');
    await returnToApp();
    await replied([200, 304]);
    await see('Juniper');

    await phone.setDevice({ online: false });
    const body = { name: 'Otto', kind: 'child', ageYears: 2, notes: '' };
    await client.call(familyRoutes.addDependant, { body });
    await phone.setDevice({ online: true });
    await see('Otto');
    await phone.hasSaved('Otto');
    statuses.length = 0;
    phone.restart();
    await phone.go('FamilyProfile');
    await replied([304]);
    await see('Otto');
  });

  test('loses its tag once the phone has dropped the address from its copy', async () => {
    const session = await cast.bookSession(client, maya, { start: hoursAhead(stack, 1) });
    const opened = ['SessionDetail', { sessionId: session.id }];
    const { street } = (await client.call(familyRoutes.mine)).profile.address;
    await launchApp(maya);
    await phone.go(...opened);
    await see(street);
    await phone.hasSaved(street);
    const tag = (await maya.fetch(`/sessions/${session.id}`)).headers.get('etag').slice(3, -1);
    await phone.hasSaved(tag);
    await phone.setDevice({ online: false });
    await stack.advance(12 * HOUR_MS);
    phone.restart();
    await eventually(async () => expect(await phone.stored()).not.toContain(street));
    expect(await phone.stored()).not.toContain(tag);
  });
});
