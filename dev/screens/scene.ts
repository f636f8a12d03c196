import type { Driver, Phone, PhoneOptions } from '../browser';
import type { Credentials } from '../preview';
import type { Stack } from '../stack';

export interface Scene<Window extends Driver> {
  /** Signed out without it. */
  as?: Credentials;
  /** Reaches the state to capture. It runs once for each window that is opened. */
  act?(window: Window): Promise<unknown>;
  /** The screen loads something, so it is also captured loading, failed and offline, and its requests are traced. */
  fetches?: boolean;
  /** `act` cannot be repeated, so there is one window, in light and dark. */
  once?: boolean;
}

export type AppScene = Scene<Phone> & Pick<PhoneOptions, 'screen' | 'params' | 'device'>;
export type ConsoleScene = Scene<Driver> & { path: string };

interface Studio {
  stack: Stack;
  app(name: string, scene: AppScene): Promise<void>;
  desk(name: string, scene: ConsoleScene): Promise<void>;
}

/** The default export of each file in catalogue/: it arranges data and captures as it goes. */
export type Catalogue = (studio: Studio) => Promise<void>;
