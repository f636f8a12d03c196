import { join } from 'node:path';
import type { Plugin } from 'vite';
import { REPOSITORY } from '../programs';

export const APP_SOURCE = join(REPOSITORY, 'apps/mobile/src');
export const TWINS = join(REPOSITORY, 'dev/preview/twins');
export const BUILDS = join(REPOSITORY, 'out/builds');

/** The libraries with native code whose twins need no browser, and the twins' files. */
export const DEVICE_TWINS = {
  '@react-native-community/geolocation': join(TWINS, 'geolocation.ts'),
  '@react-native-community/netinfo': join(TWINS, 'netinfo.ts'),
  '@react-native-documents/picker': join(TWINS, 'document-picker.ts'),
  '@sentry/react-native': join(TWINS, 'sentry.ts'),
  'expo-file-system': join(TWINS, 'file-system.ts'),
  'expo-keep-awake': join(TWINS, 'keep-awake.ts'),
  'expo-localization': join(TWINS, 'localization.ts'),
  'react-native-haptic-feedback': join(TWINS, 'haptics.ts'),
  'react-native-image-picker': join(TWINS, 'image-picker.ts'),
  'react-native-keychain': join(TWINS, 'keychain.ts'),
  'react-native-permissions': join(TWINS, 'permissions.ts'),
};

/** Gives the files under `importers` a twin for each library. A twin may import the real one. */
export function twinning(importers: string, twins: Record<string, string>): Plugin {
  return {
    name: 'twins',
    enforce: 'pre',
    resolveId: {
      filter: { id: new RegExp(`^(${Object.keys(twins).join('|')})$`) },
      handler: (library, importer) =>
        importer?.startsWith(importers) && !importer.startsWith(TWINS) ? twins[library] : null,
    },
  };
}
