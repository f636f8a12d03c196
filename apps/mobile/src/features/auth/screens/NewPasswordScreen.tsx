import { authRoutes, CODE_MINUTES } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { keepTokens } from '@/services';
import { useRedeemResetCode, useSendResetCode } from '@/services/api/endpoints/accounts';
import { CodeField } from '../components/CodeField';
import { NewPasswordField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { SendAgain } from '../components/SendAgain';
import { labelAfter } from '../labelAfter';

export function NewPasswordScreen({ route }: PropsOf<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const sendCode = useSendResetCode();
  const redeem = useRedeemResetCode();
  const form = useSchemaForm(authRoutes.resetPassword.body, {
    defaultValues: { email, code: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      await keepTokens(await redeem.mutateAsync({ body }));
      toast.success('Your new password is saved.');
    },
  });
  return (
    <Screen
      footer={<SubmitButton form={form} label={labelAfter(redeem.error, 'Save and sign in')} />}
    >
      <Greeting icon="mail-unread-outline" title="Check your email">
        If <Text variant="strong">{email.trim()}</Text> has an account, a code is on its way. It
        works for {CODE_MINUTES} minutes.
      </Greeting>
      <CodeField form={form} name="code" onComplete={() => form.setFocus('password')} />
      <NewPasswordField form={form} name="password" label="New password" />
      <SendAgain send={() => sendCode.mutateAsync({ body: { email } })} />
    </Screen>
  );
}
