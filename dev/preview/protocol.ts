import type { DeviceState } from './twins/device';

export const PREVIEW_PATH = '/preview/';

/** Without this entry in its storage, the app takes the keychain for a former install's. */
export const INSTALLED_MARK = ['tendnest.installed', 'yes'] as const;

/** What the phone starts with, in localStorage under this key. Its settings last through a restart. */
export const DEVICE_KEY = 'preview.device';
export type DeviceSettings = Partial<
  Pick<
    DeviceState,
    | 'online'
    | 'foreground'
    | 'textScale'
    | 'firstWeekday'
    | 'position'
    | 'locationAccess'
    | 'keychain'
    | 'launchLink'
    | 'incomingLink'
  >
>;

/** The names of an app's screens, and the one on top. */
export interface Whereabouts {
  showing?: string;
  all: string[];
}

/** The phone page's controls, at `window.phone`, for the panel and for tests. */
interface PhoneControls {
  device: { getState(): DeviceState; setState(change: Partial<DeviceState>): void };
  /** False while the navigator does not offer that screen. */
  go(screen: string, params?: object): boolean;
  whereabouts(): Whereabouts;
}

declare global {
  interface Window {
    phone?: PhoneControls;
  }
}
