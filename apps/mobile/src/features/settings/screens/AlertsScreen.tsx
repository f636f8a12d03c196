import type { ReactElement } from 'react';
import { ItemRow, Loaded, RowGroup, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useDeployment } from '@/services';
import { useAlertChoices } from '@/services/api/endpoints/notifications';
import { AlertChannelGroup } from '../components/AlertChannelGroup';

export function AlertsScreen({ navigation: { navigate } }: PropsOf<'Alerts'>): ReactElement {
  const offers = useDeployment().data?.offers;
  const channels = (['sms', 'mail'] as const).filter((channel) => offers?.[channel]);
  return (
    <Screen title="Notifications">
      <RowGroup>
        <ItemRow
          icon="notifications-outline"
          title="In the app"
          subtitle="Every update is kept in your inbox."
          onPress={() => navigate('Notifications')}
        />
      </RowGroup>
      <Loaded query={useAlertChoices()}>
        {(wanted) =>
          channels.map((channel) => (
            <AlertChannelGroup key={channel} channel={channel} wanted={wanted[channel]} />
          ))
        }
      </Loaded>
    </Screen>
  );
}
