import { meRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, Text, useSchemaForm } from '@/components';
import { announceSavedPassword, NewPasswordField } from '@/features/auth';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useChangePassword } from '@/services/api/endpoints/accounts';
import { CurrentPassword } from '../components/CurrentPassword';

export function ChangePasswordScreen({ navigation }: PropsOf<'ChangePassword'>): ReactElement {
  const isChangingEmail = useMe().pendingEmail !== null;
  const change = useChangePassword();
  const form = useSchemaForm(meRoutes.changePassword.body, {
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: async (body) => {
      await change.mutateAsync({ body });
      announceSavedPassword({ emailChangeWithdrawn: isChangingEmail });
      navigation.goBack();
    },
  });
  return (
    <Screen title="Password" footer={<SubmitButton form={form} label="Save password" />}>
      <Text colour="secondary">
        A new password signs you out on every other phone.
        {isChangingEmail && ' It also withdraws the change of email that is waiting.'}
      </Text>
      <CurrentPassword form={form} name="currentPassword" />
      <NewPasswordField form={form} name="password" label="New password" />
    </Screen>
  );
}
