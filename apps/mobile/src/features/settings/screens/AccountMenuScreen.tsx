import { emailText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, ItemRow, RowGroup, Screen } from '@/components';
import { EmailReminder } from '@/features/auth';
import { useLink, type PropsOf } from '@/navigation';
import { signOut, useDeployment, useLocationAccess, useMe } from '@/services';
import { DistanceChoice } from '../components/DistanceChoice';
import { HelpMenu } from '../components/HelpMenu';
import { MenuGroup } from '../components/MenuGroup';
import { RoleMenu } from '../components/RoleMenu';
import { locationAccessNames } from '../locationWords';

async function askToSignOut(): Promise<void> {
  const isSure = await confirm({
    title: 'Sign out of Tendnest?',
    message: 'This phone forgets your schedule and chats, and any message that is still queued.',
    confirmLabel: 'Yes, sign out',
  });
  if (isSure) await signOut();
}

export function AccountMenuScreen({ navigation: { navigate } }: PropsOf<'Settings'>): ReactElement {
  const me = useMe();
  const offers = useDeployment().data?.offers;
  const locationAccess = useLocationAccess();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ItemRow
          face={me}
          title={me.displayName}
          subtitle={`${me.role === 'client' ? 'Client' : 'Caregiver'} · Edit name`}
          onPress={() => navigate('ChangeName')}
        />
      </RowGroup>
      <EmailReminder />
      <RoleMenu />
      <MenuGroup title="Signing in">
        <ItemRow
          icon="mail-outline"
          tone="info"
          title="Email"
          subtitle={me.email ? emailText(me.email) : 'Not added'}
          onPress={offers?.mail ? () => navigate('ChangeEmail') : undefined}
        />
        {offers?.sms && (
          <ItemRow
            icon="call-outline"
            tone="info"
            title="Phone number"
            subtitle={me.phone ?? 'Not added'}
            onPress={() => navigate('ChangePhone')}
          />
        )}
        {me.email !== null && (
          <ItemRow
            icon="key-outline"
            tone="info"
            title={me.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigate('ChangePassword')}
          />
        )}
      </MenuGroup>
      <MenuGroup title="Alerts and privacy">
        <ItemRow
          icon="notifications-outline"
          tone="violet"
          title="Notifications"
          onPress={useLink('Alerts')}
        />
        <ItemRow
          icon="location-outline"
          tone="violet"
          title="Location"
          subtitle={locationAccess && locationAccessNames[locationAccess]}
          onPress={() => navigate('LocationAccess')}
        />
        <ItemRow
          icon="ban-outline"
          tone="violet"
          title="Blocked people"
          onPress={useLink('BlockedPeople')}
        />
      </MenuGroup>
      <DistanceChoice />
      <HelpMenu />
      <Button variant="danger" icon="log-out-outline" label="Sign out" onPress={askToSignOut} />
      <Button
        variant="quiet"
        compact
        label="Delete account"
        onPress={() => navigate('CloseAccount')}
      />
    </Screen>
  );
}
