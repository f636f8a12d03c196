import { join } from 'node:path';
import { APP_SOURCE, buildIfChanged, BUILDS, DEVICE_TWINS, twinning } from '@tendnest/dev/builds';
import { build } from 'rolldown';

const here = (file) => join(import.meta.dirname, file);
const community = (path) => here(`../../../node_modules/@react-native-community/${path}`);

/** These belong to one launch, so that killing it ends its timers and connections. */
const OWN_GLOBALS = [
  'Date',
  'FormData',
  'WebSocket',
  'XMLHttpRequest',
  'setInterval',
  'setTimeout',
];
/** Jest loads and mocks these, once for each test file. */
const LEFT_TO_JEST = /^(react($|\/|-native)|@react-na|@sentry|@shopify|expo|zod)/;

/** Wraps the app in a function, each call of which is a cold start. */
export function buildApp() {
  const dir = join(BUILDS, 'jest');
  return buildIfChanged(dir, ['apps/mobile/src', 'dev/preview', 'test/support/jest'], () =>
    build({
      input: here('entry.ts'),
      platform: 'browser',
      tsconfig: false,
      logLevel: 'silent',
      resolve: { alias: { '@': APP_SOURCE } },
      transform: {
        define: Object.fromEntries(OWN_GLOBALS.map((name) => [name, `globalThis.${name}`])),
      },
      plugins: [
        twinning(APP_SOURCE, {
          ...DEVICE_TWINS,
          // These two have logic of their own, which runs above a stand-in for the native module.
          '@react-native-community/geolocation': community('geolocation/js/index.ts'),
          '@react-native-community/netinfo': community('netinfo/src/index.ts'),
          'react-native': here('react-native.ts'),
        }),
        twinning(community('geolocation'), {
          './implementation': community('geolocation/js/implementation.native.ts'),
          './nativeInterface': here('geolocation-module.ts'),
        }),
        twinning(community('netinfo'), {
          './internal/nativeInterface': here('netinfo-module.ts'),
          './nativeInterface': here('netinfo-module.ts'),
        }),
        {
          name: 'left-to-jest',
          resolveId: { filter: { id: LEFT_TO_JEST }, handler: (id) => ({ id, external: true }) },
        },
      ],
      output: {
        dir,
        cleanDir: true,
        entryFileNames: 'app.cjs',
        format: 'cjs',
        postBanner: 'module.exports = (globalThis, self = globalThis, exports = {}) => {',
        postFooter: 'return exports; };',
      },
    })
  );
}
