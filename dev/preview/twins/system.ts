import type { AppStateStatus, NativeEventSubscription } from 'react-native';
import { device, leaveAppFor, onDeviceChange } from './device';

export const AppState = {
  isAvailable: true,
  get currentState(): AppStateStatus {
    return device.getState().foreground ? 'active' : 'background';
  },
  addEventListener(
    _: 'change',
    listener: (state: AppStateStatus) => void
  ): NativeEventSubscription {
    return { remove: onDeviceChange('foreground', () => listener(AppState.currentState)) };
  },
};

export const Linking = {
  openURL: async (url: string): Promise<void> => leaveAppFor(url),
  getInitialURL: async (): Promise<string | null> => device.getState().launchLink,
  addEventListener(_: 'url', listener: (link: { url: string }) => void): NativeEventSubscription {
    return { remove: onDeviceChange('incomingLink', (link) => link && listener(link)) };
  },
};
