import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { reportCrash } from '@/services';
import type { AllScreens } from './types';

let follow: ((url: string) => void) | undefined;
let waiting: string | undefined;

function receive(url: string): void {
  if (follow) follow(url);
  else waiting = url;
}

/** A link that comes before the member's tabs are shown, as when signed out, waits for them. */
export function watchLinks(): () => void {
  Linking.getInitialURL()
    .then((url) => url && receive(url))
    .catch(reportCrash);
  const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
  return () => subscription.remove();
}

export const deepLinks: LinkingOptions<AllScreens> = {
  prefixes: ['tendnest://'],
  getInitialURL: () => waiting,
  subscribe(listener) {
    waiting = undefined;
    follow = listener;
    return () => {
      follow = undefined;
    };
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      CaregiverProfile: 'caregivers/:caregiverId',
      SessionDetail: 'sessions/:sessionId',
      Chat: 'chats/:personId',
      Notifications: 'notifications',
      LinkedNotification: 'notifications/:notificationId',
    },
  },
};
