import { join } from 'node:path';
import { build, type Plugin } from 'vite';
import { PREVIEW_PATH } from '../preview/protocol';
import { REPOSITORY } from '../programs';
import { APP_SOURCE, BUILDS, DEVICE_TWINS, twinning, TWINS } from './app-sources';
import { buildIfChanged } from './reuse';

const NAVIGATION = join(REPOSITORY, 'node_modules/@react-navigation/native/lib/module');

const webTwin = (file: string): string => join(TWINS, 'web', file);

/** Not an alias, which Vite would apply before the twins had their turn. */
const reactNativeWeb: Plugin = {
  name: 'react-native-web',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native(-web)?$/ },
    handler: () => join(REPOSITORY, 'node_modules/react-native-web/dist/index.js'),
  },
};

/** On the web only the app's own animations need Babel, to learn what each one depends on. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: `${APP_SOURCE}/**`, code: /\buse(Animated[A-Z]\w+|DerivedValue)\(/ },
    async handler(source, filename) {
      const { transformAsync } = await import('@babel/core');
      const result = await transformAsync(source, {
        filename,
        cwd: REPOSITORY,
        configFile: false,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

/** Builds the app and its frame for a browser. Returns the folder. */
export function buildPreview(): Promise<string> {
  const root = join(REPOSITORY, 'dev/preview');
  const outDir = join(BUILDS, 'preview');
  return buildIfChanged(outDir, ['apps/mobile/src', 'dev/preview'], () =>
    build({
      root,
      configFile: false,
      logLevel: 'error',
      base: PREVIEW_PATH,
      define: {
        global: 'globalThis',
        __DEV__: 'false',
        'process.env.EXPO_OS': '"web"',
        'process.env.NODE_ENV': '"production"',
      },
      oxc: { jsx: { runtime: 'automatic', development: false } },
      resolve: {
        alias: { '@': APP_SOURCE },
        extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
      },
      plugins: [
        twinning(APP_SOURCE, {
          ...DEVICE_TWINS,
          '@react-native-community/datetimepicker': webTwin('datetimepicker.tsx'),
          'react-native': webTwin('react-native.ts'),
          'react-native-linear-gradient': webTwin('linear-gradient.tsx'),
          'react-native-maps': webTwin('maps.tsx'),
        }),
        twinning(REPOSITORY, {
          // Its web version would treat the page's address as a deep link, and rewrite it.
          './useLinking': join(NAVIGATION, 'useLinking.native.js'),
          'react/jsx-runtime': webTwin('jsx-runtime.ts'),
          'react-native-safe-area-context': webTwin('safe-area.tsx'),
        }),
        twinning(NAVIGATION, { 'react-native': webTwin('react-native.ts') }),
        reactNativeWeb,
        worklets,
      ],
      build: {
        outDir,
        emptyOutDir: true,
        minify: false,
        target: 'esnext',
        reportCompressedSize: false,
        rolldownOptions: {
          input: [join(root, 'frame/index.html'), join(root, 'phone/index.html')],
          moduleTypes: { '.js': 'jsx' },
          // React Native libraries import native-only names that they never use on the web.
          shimMissingExports: true,
        },
      },
    })
  );
}
