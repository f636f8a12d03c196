import type { ReactElement } from 'react';
import { IconButton } from '@/components';
import { leaveSetup, type PropsOf } from '@/navigation';
import { FamilyForm } from '../components/FamilyForm';

export function ClientSetupScreen({ navigation }: PropsOf<'ClientSetup'>): ReactElement {
  const actions = (
    <IconButton
      icon="settings-outline"
      label="Settings"
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <FamilyForm
      top={{ title: 'Your family', actions }}
      saveLabel="Save and continue"
      onSaved={() => leaveSetup()}
    />
  );
}
