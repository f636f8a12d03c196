import type { ReactElement } from 'react';
import { ItemRow, RowGroup, Screen, Section, SwitchRow, toast } from '@/components';
import type { PropsOf } from '@/navigation';
import { useDeployment, useMe } from '@/services';
import { useChangeAccount } from '@/services/api/endpoints/accounts';

const CLIENT_URGENT = 'a cancellation, a missed session or a declined card';
const CAREGIVER_URGENT = 'a quick care job near you or a cancellation';

export function AlertsScreen({ navigation: { navigate } }: PropsOf<'Alerts'>): ReactElement {
  const me = useMe();
  const offers = useDeployment().data?.offers;
  const change = useChangeAccount();
  const set = (name: 'alertsBySms' | 'alertsByMail') => (isOn: boolean) =>
    change.mutateAsync({ body: { [name]: isOn } }).catch(toast.error);

  const bySms = { icon: 'chatbubble-outline', title: 'By text message' } as const;
  const byMail = { icon: 'mail-outline', title: 'By email' } as const;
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
      {(offers?.sms || offers?.mail) && (
        <Section
          title="Urgent updates"
          hint={`While the app is closed, these are how you hear of ${me.role === 'client' ? CLIENT_URGENT : CAREGIVER_URGENT}.`}
        >
          <RowGroup>
            {offers.sms &&
              (me.phone ? (
                <SwitchRow
                  {...bySms}
                  subtitle={me.phone}
                  value={me.alertsBySms}
                  onChange={set('alertsBySms')}
                />
              ) : (
                <ItemRow
                  {...bySms}
                  subtitle="Add a phone number"
                  onPress={() => navigate('ChangePhone')}
                />
              ))}
            {offers.mail &&
              (me.email ? (
                <SwitchRow
                  {...byMail}
                  subtitle={me.email}
                  value={me.alertsByMail}
                  onChange={set('alertsByMail')}
                />
              ) : (
                <ItemRow
                  {...byMail}
                  subtitle="Add an email"
                  onPress={() => navigate('ChangeEmail')}
                />
              ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
