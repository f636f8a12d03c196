import { authRoutes, CODE_MINUTES, EMAIL_UNCONFIRMED } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, Text, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { RequestFailure } from '@/services';
import {
  useAskForProof,
  useRedeemResetCode,
  useSendResetCode,
} from '@/services/api/endpoints/accounts';
import { CodeField } from '../components/CodeField';
import { NewPasswordField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { SendAgain } from '../components/SendAgain';
import { labelAfter } from '../labelAfter';
import { enterAfterReset } from '../savedPassword';

export function NewPasswordScreen({ route, navigation }: PropsOf<'NewPassword'>): ReactElement {
  const { email } = route.params;
  const sendCode = useSendResetCode();
  const redeem = useRedeemResetCode();
  const askForProof = useAskForProof();
  const form = useSchemaForm(authRoutes.resetPassword.body, {
    defaultValues: { email, code: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      try {
        await enterAfterReset(await redeem.mutateAsync({ body }));
      } catch (error) {
        if (!(error instanceof RequestFailure) || error.code !== EMAIL_UNCONFIRMED) throw error;
        const mailbox = { email, code: body.code };
        const request = await askForProof.mutateAsync({ body: mailbox });
        navigation.navigate('ProveAccount', { ...request, mailbox, password: body.password });
      }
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
