import { randomUUID } from 'node:crypto';
import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { clockOffset, INSTALLED_MARK, keychainOf } from '@tendnest/dev/preview';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { answerDialogs } from './jest/android-dialogs';
import { eventually, tap } from './jest/gestures';

export { control, eventually, fill, see, seeNo, tap } from './jest/gestures';

/** This file's server, sandbox, inbox and clock. */
export const { stack } = globalThis.outside;

const coldStart = jest.requireActual('../../out/builds/jest/app.cjs');
const storedFiles = new Map();
let running;
let errors = [];

function start(state, props) {
  const timers = [];
  let isAlive = true;
  const owned = (schedule) => (work, delay) => {
    const timer = schedule(work, delay).unref();
    // A timer that outlived its launch would keep the whole test file in memory.
    if (isAlive) timers.push(timer);
    else clearTimeout(timer);
    return timer;
  };
  const globals = {
    ...globalThis.outside.network,
    Date,
    setTimeout: owned(setTimeout),
    setInterval: owned(setInterval),
    hardware: { state, clockOffset: clockOffset(stack.clock) },
  };
  const app = coldStart(Object.setPrototypeOf(globals, globalThis));
  storedFiles.forEach((contents, uri) => app.storeFile(uri, contents));
  const { unmount } = render(createElement(app.App, { serverUrl: stack.url, ...props }));
  running = {
    ...app,
    kill() {
      isAlive = false;
      unmount();
      app.device.setState({ online: false });
      timers.forEach(clearTimeout);
      running = undefined;
    },
  };
}

/** Installs and starts the whole app, signed in as that member or else signed out. */
export async function launchApp(
  member,
  { screen: name, params, device, openLink, pushGateway, storage = {} } = {}
) {
  running?.kill();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([INSTALLED_MARK, ...Object.entries(storage)]);
  start({ keychain: await keychainOf(stack, member), ...device }, { openLink, pushGateway });
  if (name) await phone.go(name, params);
}

export const phone = {
  /** Opens a screen or a tab by its route name. */
  go: (name, params) =>
    eventually(() => {
      if (!running.goTo(name, params)) throw new Error(`No way to ${name}`);
    }),

  get device() {
    return running.device.getState();
  },

  /** Takes any part of `DeviceState`. */
  setDevice: (change) => act(async () => running.device.setState(change)),

  /** Each address handed to the system. The app stays in the background until told otherwise. */
  get openedLinks() {
    return running.device.getState().openedLinks;
  },

  /** Everything in the phone's storage, as text. */
  stored: async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),

  /** What was read is saved for offline use once a second; this waits for it. */
  hasSaved: (words) => eventually(async () => expect(await phone.stored()).toContain(words)),

  /** Kills the app and starts it again, with only what it stored. */
  restart({ emptiesCaches = false } = {}) {
    if (emptiesCaches) storedFiles.clear();
    const state = running.device.getState();
    running.kill();
    start({ ...state, foreground: true, launchLink: null });
  },

  /** What pickers give from now on: each `{bytes, name, type}`, and `size` or `duration` to claim. */
  willChoose(...files) {
    const chosen = files.map(({ bytes = '', ...facts }) => {
      const contents = new Blob([bytes]);
      const uri = `file:///${randomUUID()}/${facts.name}`;
      storedFiles.set(uri, contents);
      running.storeFile(uri, contents);
      return { uri, size: contents.size, ...facts };
    });
    running.device.setState({ chooseFiles: async () => chosen });
  },

  /** Turns the open date or time picker to this instant, and accepts it. */
  async pick(instant) {
    if (Platform.OS === 'android') return answerDialogs(instant);
    const picker = await eventually(() => screen.getAllByTestId('date-time-picker').at(-1));
    fireEvent(picker, 'valueChange', {}, new Date(instant));
    await tap('Done');
  },
};

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Replies from a real server arrive when they will, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));
});

afterEach(() => {
  running?.kill();
  expect(errors.filter((error) => !error.includes('act('))).toEqual([]);
});
