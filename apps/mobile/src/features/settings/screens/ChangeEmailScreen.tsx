import { meRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { EmailField } from '@/features/auth';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useChangeEmail } from '@/services/api/endpoints/accounts';
import { CurrentPassword } from '../components/CurrentPassword';

export function ChangeEmailScreen({ navigation }: PropsOf<'ChangeEmail'>): ReactElement {
  const { email, hasPassword } = useMe();
  const change = useChangeEmail();
  const form = useSchemaForm(meRoutes.changeEmail.body, {
    defaultValues: { email: '', currentPassword: '' },
    onSubmit: async (body) => {
      await change.mutateAsync({ body });
      toast.success('Now open the link that we emailed you.');
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={email ? 'Change email' : 'Add an email'}
      footer={<SubmitButton form={form} label="Email me a link" />}
    >
      <Text colour="secondary">
        {email
          ? `You keep signing in with ${email} until you open the link that we send to the new address.`
          : 'Receipts and urgent updates go to your email. Other members never see it.'}
      </Text>
      <EmailField
        form={form}
        name="email"
        label="New email"
        next={hasPassword ? 'currentPassword' : undefined}
        autoFocus
      />
      <CurrentPassword form={form} name="currentPassword" />
    </Screen>
  );
}
