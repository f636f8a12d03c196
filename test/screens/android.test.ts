import { bookSession, newCaregiver, newClient, setUsualWeek } from '@tendnest/dev/cast';
import { availabilityRoutes, HOUR_MS, meRoutes, serviceRoutes, shifted } from '@tendnest/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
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
import { dialogs } from '../support/jest/android-dialogs';
import { dropRequests, restoreSignal } from '../support/weak-signal';

function willSet(dialog, instant) {
  dialogs[dialog].mockResolvedValueOnce({
    action: `${dialog}SetAction`,
    timestamp: Date.parse(instant),
  });
}

/** An open modal gets the press, and the app's listeners do not. */
async function pressBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (modal) fireEvent(modal, 'requestClose');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('time off asks for a date and then a time, and dismissing a dialog changes nothing', async () => {
  const caregiver = await newCaregiver(stack);
  await launchApp(caregiver, { screen: 'Availability' });
  await tap('Add time off');
  willSet('date', '2027-03-10T16:00Z');
  willSet('time', '2027-03-10T14:30Z');
  await tap('Start');
  await see(/Mar 10 at 9:30\sAM/);
  expect(dialogs.time).toHaveBeenCalledWith(
    expect.objectContaining({
      value: Date.parse('2027-03-10T16:00Z'),
      timeZoneName: 'America/New_York',
    })
  );

  willSet('date', '2027-03-20T14:30Z');
  dialogs.time.mockResolvedValueOnce({ action: 'dismissedAction' });
  await tap(/^Start/);
  await eventually(() => expect(dialogs.time).toHaveBeenCalledTimes(2));

  willSet('date', '2027-03-12T14:30Z');
  willSet('time', '2027-03-12T22:00Z');
  await tap('End');
  await see(/Mar 12 at 5:00\sPM/);
  // The end opens a day after the start, however far off that is.
  expect(dialogs.date.mock.lastCall[0].value).toBe(Date.parse('2027-03-11T14:30Z'));
  await tap('Save time off');
  await see('Your time off is saved');
  expect((await caregiver.call(availabilityRoutes.mine)).timeOff).toMatchObject([
    { start: '2027-03-10T14:30:00.000Z', end: '2027-03-12T22:00:00.000Z' },
  ]);

  await tap('Add exact hours');
  willSet('time', '2001-01-01T07:15');
  await tap(/^From/);
  await see(/7:15\sAM/);
  expect(dialogs.date).toHaveBeenCalledTimes(3);
});

test('the back button closes a dialog, a sheet, a screen and then a tab, and asks before losing a change', async () => {
  await launchApp(await newCaregiver(stack));
  await tap('Schedule');
  await tap('Availability');
  await tap('Monday morning');
  await tap('Add exact hours');
  await tap('Tue');
  for (const kept of ['Add to my week', 'Save my week']) {
    await pressBack();
    await see('Discard your changes?');
    await pressBack();
    await seeNo('Discard your changes?');
    await see(kept);
    await pressBack();
    await tap('Discard');
    await seeNo('Discard your changes?');
    await seeNo(kept);
  }
  await eventually(() => expect(control('Schedule')).toBeSelected());
  await pressBack();
  await eventually(() => expect(control('Jobs')).toBeSelected());
});

test('with no maps key a session has directions and no map, and check-in needs the fine permission', async () => {
  const [client, caregiver] = await Promise.all([newClient(stack), newCaregiver(stack)]);
  await setUsualWeek(caregiver);
  const start = shifted(stack.clock.now(), HOUR_MS);
  await bookSession(client, caregiver, { start });
  await stack.travelTo(start);
  await launchApp(caregiver, { device: { position: client.address, locationAccess: 'refusing' } });
  await tap(/Dana Whitlock/);
  await see(client.address.street);
  expect(screen.queryByTestId('map')).toBeNull();

  await tap('Check in');
  await see('Location is off for Tendnest');
  await phone.setDevice({ locationAccess: 'approximate' });
  await tap('Check in');
  await see('Precise location is off');
  await phone.setDevice({ locationAccess: 'precise' });
  await tap('Check in');
  await see("You're checked in");
  await tap('Directions');
  expect(phone.openedLinks).toEqual(['geo:43.6591,-70.2568?q=43.6591,-70.2568']);
});

test('the video step says that a recording is shorter than the limit', async () => {
  await launchApp(await newCaregiver(stack), { screen: 'ProfileStep', params: { step: 'video' } });
  await see('stops after 40 seconds');
});

test('a network that Android has not validated stays usable, and only a failed probe means offline', async () => {
  const client = await newClient(stack);
  await launchApp(client, { device: { isNetworkValidated: false } });
  await see('Post your first job');
  const probes = dropRequests(serviceRoutes.health);
  await stack.restart();
  await see('No connection');

  await phone.setDevice({ foreground: false });
  await phone.setDevice({ foreground: true });
  expect(screen.queryByText(/No connection/)).toBeNull();
  expect(probes.count).toBeGreaterThan(0);

  restoreSignal();
  await phone.go('ChangeName');
  await fill('Full name', 'Dana Reyes');
  await stack.restart(async () => {
    await tap(/^Save/);
    await see('No connection');
  });
  await seeNo('No connection');
  await tap(/^Save/);
  await eventually(async () =>
    expect(await client.call(meRoutes.read)).toMatchObject({ displayName: 'Dana Reyes' })
  );
});

test("an enabled button says so outright, and a sheet's field takes the focus once its window shows", async () => {
  await launchApp(await newClient(stack), { screen: 'FamilyProfile' });
  await tap(/^Add someone/);
  const name = () => screen.getAllByLabelText(/name/i).findLast(({ type }) => type === 'TextInput');
  expect(name().props.autoFocus).toBe(false);
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await eventually(() => expect(name().props.autoFocus).toBe(true));
  expect(control('Close').props.accessibilityState.disabled).toBe(false);
});
