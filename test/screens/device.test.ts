import * as cast from '@tendnest/dev/cast';
import { chatRoutes, HOUR_MS, mediaRoutes, sessionRoutes, shifted } from '@tendnest/shared';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';
import Video from 'react-native-video';
import { eventually, launchApp, phone, see, stack, tap } from '../support/app';
import { holdNextRequest } from '../support/weak-signal';

let client;
let caregiver;
let session;

beforeAll(async () => {
  [client, caregiver] = await Promise.all([cast.newClient(stack), cast.newFreeCaregiver(stack)]);
  const start = shifted(stack.clock.now(), 4 * HOUR_MS);
  session = await cast.bookSession(client, caregiver, { start });
  await stack.travelTo(start);
});

const openSession = (device) =>
  launchApp(caregiver, { screen: 'SessionDetail', params: { sessionId: session.id }, device });
const openStep = (step, device) =>
  launchApp(caregiver, { screen: 'ProfileStep', params: { step }, device });
const willChoosePhoto = async () =>
  phone.willChoose({ bytes: await cast.samplePhoto(), name: 'park.jpg', type: 'image/jpeg' });

test("times follow the phone's 24-hour switch, also when it is changed meanwhile", async () => {
  await openSession({ uses24HourClock: true });
  await see(/14:00 –/);
  await phone.setDevice({ foreground: false, uses24HourClock: false });
  await phone.setDevice({ foreground: true });
  await see(/2:00\sPM –/);
});

test('check-in passes over a cached position, and refuses a rough or a faked one', async () => {
  const door = cast.metresNorthOf(client.address, 10);
  await openSession({ cachedPosition: door, position: cast.metresNorthOf(client.address, 500) });
  await tap('Check in');
  await see('from the address. Move within');
  for (const [position, refusal] of [
    [{ ...door, accuracy: 300 }, 'only knows where you are'],
    [null, 'Check that location is on'],
    [{ ...door, mocked: true }, "Another app is setting your phone's location"],
  ]) {
    await phone.setDevice({ position });
    await tap('Check in');
    await see(refusal);
  }
  await client.call(sessionRoutes.confirmArrival, { params: session });
  await see('Check out');
});

test('a refused camera or microphone is explained before anything is recorded', async () => {
  const chooseFiles = jest.fn(async () => []);
  await openStep('video', { chooseFiles });
  for (const thing of ['camera', 'microphone']) {
    await phone.setDevice({ refusedAccess: [thing], foreground: true });
    await tap('Record a video');
    await see(`Tendnest can't use your ${thing}`);
    await tap('Open settings');
    await eventually(() => expect(phone.device.foreground).toBe(false));
  }
  expect(chooseFiles).not.toHaveBeenCalled();
  await phone.setDevice({ refusedAccess: [], foreground: true });
  await tap('Record a video');
  await eventually(() => expect(chooseFiles).toHaveBeenCalled());
});

test('an upload keeps the screen on, and starts again if locking cut it off', async () => {
  await openStep('video');
  phone.willChoose({ bytes: await cast.sampleVideo(), name: 'hello.mp4', type: 'video/mp4' });
  const held = holdNextRequest(mediaRoutes.upload);
  await tap('Choose a video');
  const cutOff = await held;
  expect(phone.device.keptAwakeBy).toHaveLength(1);
  await phone.setDevice({ foreground: false });
  cutOff();
  await eventually(() => expect(phone.device.keptAwakeBy).toEqual([]));
  await phone.setDevice({ foreground: true });
  await see('Remove video');
  expect(phone.device.keptAwakeBy).toEqual([]);
});

test('a video that ends in full screen closes that before its player goes', async () => {
  await openStep('video');
  await tap(/^Play video/);
  const player = await screen.findByTestId('video');
  const setFullScreen = jest.fn();
  screen.UNSAFE_getByType(Video).props.ref.current = { setFullScreen };
  fireEvent(player, 'fullscreenPlayerWillPresent');
  fireEvent(player, 'end');
  expect(setFullScreen).toHaveBeenCalledWith(false);
  expect(player).toBeOnTheScreen();
  fireEvent(player, 'fullscreenPlayerDidDismiss');
  expect(screen.queryByTestId('video')).toBeNull();
});

test('a field of several lines is scrolled above the keyboard, and stays there as it grows', async () => {
  await openStep('about');
  const field = await eventually(() => screen.UNSAFE_getAllByProps({ multiline: true }).at(-1));
  const scroller = screen.UNSAFE_getAllByType(ScrollView).at(-1);
  const resize = (view, height) =>
    fireEvent(view, 'layout', { nativeEvent: { layout: { height } } });
  const { scrollTo } = scroller.instance;
  let fieldHeight = 112;
  View.prototype.measureLayout.mockImplementation((_, tell) => tell(0, 400, 350, fieldHeight));
  scrollTo.mockClear();

  resize(scroller, 650);
  fireEvent(field, 'focus');
  expect(scrollTo).not.toHaveBeenCalled();
  resize(scroller, 300);
  fieldHeight = 152;
  resize(field, fieldHeight);
  expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual([244, 284]);
  View.prototype.measureLayout.mockReset();
});

test("a queued photo outlives the picker's copy, goes once it is sent, and enlarges at full size", async () => {
  await launchApp(client, { screen: 'Chat', params: { personId: caregiver.id } });
  await willChoosePhoto();
  await tap('Choose a photo');
  await see('Photo attached');
  await phone.setDevice({ online: false });
  await tap('Send');
  await see('Queued');
  expect(Object.keys(phone.device.documents)).toHaveLength(1);

  phone.restart({ emptiesCaches: true });
  await phone.setDevice({ online: true });
  await eventually(() => expect(phone.device.documents).toEqual({}));
  const { items } = await caregiver.call(chatRoutes.history, { params: { personId: client.id } });
  expect(items[0].image).toBeTruthy();

  await phone.go('Chat', { personId: caregiver.id });
  fireEvent.press(await screen.findByHintText('Shows the photo in full'));
  await screen.findByLabelText('Zoom in');
  const shown = screen
    .UNSAFE_getAllByType(Image)
    .find(({ props }) => props.contentFit === 'contain');
  expect(shown.props.allowDownscaling).toBe(false);
});

test('availability opens in a zone that the phone does not know', async () => {
  const home = { lat: 50.45, lng: 30.52, label: 'Kyiv', town: 'Kyiv' };
  const abroad = await cast.newCaregiver(stack, { home });
  const { DateTimeFormat } = Intl;
  const { toLocaleString } = Date.prototype;
  const refused = [];
  const known = (options) => {
    if (!/^Europe\/K/.test(options?.timeZone)) return options;
    refused.push(options.timeZone);
    throw new RangeError('Invalid timeZone');
  };
  const spies = [
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, known(options))),
    jest.spyOn(Date.prototype, 'toLocaleString').mockImplementation(function (locale, options) {
      return toLocaleString.call(this, locale, known(options));
    }),
  ];
  await launchApp(abroad, { screen: 'Availability' });
  await see('Add time off');
  expect(refused).not.toEqual([]);
  spies.forEach((spy) => spy.mockRestore());
});
