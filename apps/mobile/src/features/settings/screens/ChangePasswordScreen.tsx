import { meRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { NewPasswordField } from '@/features/auth';
import type { PropsOf } from '@/navigation';
import { useChangePassword } from '@/services/api/endpoints/accounts';
import { CurrentPassword } from '../components/CurrentPassword';

export function ChangePasswordScreen({ navigation }: PropsOf<'ChangePassword'>): ReactElement {
  const change = useChangePassword();
  const form = useSchemaForm(meRoutes.changePassword.body, {
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: async (body) => {
      await change.mutateAsync({ body });
      toast.success('Your new password is saved.');
      navigation.goBack();
    },
  });
  return (
    <Screen title="Password" footer={<SubmitButton form={form} label="Save password" />}>
      <Text colour="secondary">A new password signs you out on every other phone.</Text>
      <CurrentPassword form={form} name="currentPassword" />
      <NewPasswordField form={form} name="password" label="New password" />
    </Screen>
  );
}
