import { createStore } from 'zustand/vanilla';

export interface DevicePosition {
  lat: number;
  lng: number;
  /** In metres. */
  accuracy?: number;
  /** Made up by a fake-GPS app. */
  mocked?: boolean;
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
  /** Whether Android's own check of the network has passed. Requests get through either way. */
  isNetworkValidated: boolean;
  foreground: boolean;
  textScale: number;
  /** Null where the phone goes by its locale. */
  uses24HourClock: boolean | null;
  /** As phones count: 1 is Sunday, as in the United States, and 2 is Monday. */
  firstWeekday: number;
  /** Null where location is switched off. */
  position: DevicePosition | null;
  /** Where the phone was a minute ago, which is what it tells first. */
  cachedPosition: DevicePosition | null;
  refusedAccess: ('camera' | 'microphone')[];
  /** The tags of whatever keeps the screen on. */
  keptAwakeBy: string[];
  /** The app's own folder, by path. */
  documents: Record<string, { uri: string; contents: Blob }>;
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
  isNetworkValidated: true,
  foreground: true,
  textScale: 1,
  uses24HourClock: null,
  firstWeekday: 1,
  position: null,
  cachedPosition: null,
  refusedAccess: [],
  keptAwakeBy: [],
  documents: {},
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
