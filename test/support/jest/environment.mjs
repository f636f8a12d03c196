import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { WebSocket } from 'ws';
import { load } from './load.mjs';

const LENT = [
  '@tendnest/dev/cast',
  '@tendnest/dev/http',
  '@tendnest/dev/preview',
  '@tendnest/dev/sandbox',
];

/** Gives each test file a running stack, beside Jest's sandbox in the same process. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.settings = config.projectConfig.testEnvironmentOptions.settings;
  }

  async setup() {
    await super.setup();
    const { Stack } = await load('@tendnest/dev/stack');
    const { XMLHttpRequest } = await load('./xml-http-request.ts');
    const modules = await Promise.all(LENT.map(async (name) => [name, await load(name)]));
    this.stack = await Stack.start({ settings: this.settings });
    this.global.outside = {
      stack: this.stack,
      modules,
      network: { XMLHttpRequest, WebSocket, FormData },
    };
  }

  async teardown() {
    await this.stack?.stop();
    await super.teardown();
  }
}
