import { createStore } from 'zustand/vanilla';

export interface DevicePosition {
  lat: number;
  lng: number;
  /** In metres. */
  accuracy?: number;
}

/** `unasked` is granted at the first request, and `refusing` is blocked by it. */
export type LocationAccess = 'unasked' | 'refusing' | 'precise' | 'approximate' | 'blocked';

export interface DeviceFile {
  uri: string;
  name: string;
  type: string;
  size: number;
  width?: number;
  height?: number;
  /** In seconds. */
  duration?: number;
}

export interface DeviceState {
  online: boolean;
  foreground: boolean;
  textScale: number;
  /** Null where the phone gets no fix. */
  position: DevicePosition | null;
  locationAccess: LocationAccess;
  keychain: string | null;
  isKeychainReadable: boolean;
  openedLinks: string[];
  /** The link that started the app. */
  launchLink: string | null;
  incomingLink: { url: string } | null;
  /** Resolves with no files when the person cancels. */
  chooseFiles(accept: string, multiple: boolean): Promise<DeviceFile[]>;
}

/** The phone's hardware and system settings, which every twin reads. */
export const device = createStore<DeviceState>(() => ({
  online: true,
  foreground: true,
  textScale: 1,
  position: null,
  locationAccess: 'unasked',
  keychain: null,
  isKeychainReadable: true,
  openedLinks: [],
  launchLink: null,
  incomingLink: null,
  chooseFiles: async () => [],
}));

export function onDeviceChange<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void
): () => void {
  return device.subscribe((state, before) => {
    if (state[key] !== before[key]) listener(state[key]);
  });
}

/** Another app comes to the front, as the system browser or Settings does. */
export function leaveAppFor(url: string): void {
  device.setState(({ openedLinks }) => ({ openedLinks: [...openedLinks, url], foreground: false }));
}
