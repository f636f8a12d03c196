import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Empty, toast } from '@/components';
import { useBrowser, useDeployment } from '@/services';
import { version } from '../../package.json';
import { Launch } from './Launch';

const sortable = (dotted: string): string =>
  dotted.replace(/\d+/g, (part) => part.padStart(9, '0'));

/** Stands in for the app once the server no longer supports this version. Nothing saved is touched. */
export function VersionGate({ children }: { children: ReactElement }): ReactElement {
  const app = useDeployment().data?.app;
  const open = useBrowser();
  if (!app || sortable(version) >= sortable(app.oldestVersion)) return children;
  const [store, url] =
    Platform.OS === 'android'
      ? ['Google Play', app.playStoreUrl]
      : ['the App Store', app.appStoreUrl];
  return (
    <Launch>
      <Empty
        icon="arrow-up-circle-outline"
        title="Update Tendnest"
        message={`This version no longer works. Get the new one from ${store}. Your bookings and messages are kept.`}
        action={
          url ? { label: `Open ${store}`, onPress: () => open(url).catch(toast.error) } : undefined
        }
      />
    </Launch>
  );
}
