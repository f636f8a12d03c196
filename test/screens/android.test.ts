import { bookSession, newCaregiver, newClient, setUsualWeek } from '@tendnest/dev/cast';
import { availabilityRoutes, HOUR_MS, shifted } from '@tendnest/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import { control, eventually, launchApp, phone, see, seeNo, stack, tap } from '../support/app';

// The library's own Android code runs, down to the system's two dialogs.
const mockDialogs = { date: jest.fn(), time: jest.fn() };
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@react-native-community/datetimepicker')
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: mockDialogs.date,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: mockDialogs.time,
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({})
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({})
);

function willSet(dialog, instant) {
  mockDialogs[dialog].mockResolvedValueOnce({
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
  expect(mockDialogs.time).toHaveBeenCalledWith(
    expect.objectContaining({
      value: Date.parse('2027-03-10T16:00Z'),
      timeZoneName: 'America/New_York',
    })
  );

  willSet('date', '2027-03-20T14:30Z');
  mockDialogs.time.mockResolvedValueOnce({ action: 'dismissedAction' });
  await tap(/^Start/);
  await eventually(() => expect(mockDialogs.time).toHaveBeenCalledTimes(2));

  willSet('date', '2027-03-12T14:30Z');
  willSet('time', '2027-03-12T22:00Z');
  await tap('End');
  await see(/Mar 12 at 5:00\sPM/);
  // The end opens a day after the start, however far off that is.
  expect(mockDialogs.date.mock.lastCall[0].value).toBe(Date.parse('2027-03-11T14:30Z'));
  await tap('Save time off');
  await see('Your time off is saved');
  expect((await caregiver.call(availabilityRoutes.mine)).timeOff).toMatchObject([
    { start: '2027-03-10T14:30:00.000Z', end: '2027-03-12T22:00:00.000Z' },
  ]);

  await tap('Add exact hours');
  willSet('time', '2001-01-01T07:15');
  await tap(/^From/);
  await see(/7:15\sAM/);
  expect(mockDialogs.date).toHaveBeenCalledTimes(3);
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
