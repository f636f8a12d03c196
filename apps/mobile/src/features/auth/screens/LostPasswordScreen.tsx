import { authRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { useDeployment } from '@/services';
import { useSendResetCode } from '@/services/api/endpoints/accounts';
import { EmailField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { LinkButton } from '../components/LinkButton';
import { PhoneInstead } from '../components/PhoneInstead';
import { labelAfter } from '../labelAfter';

export function LostPasswordScreen({ route, navigation }: PropsOf<'LostPassword'>): ReactElement {
  const sendCode = useSendResetCode();
  const form = useSchemaForm(authRoutes.sendResetCode.body, {
    defaultValues: route.params,
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      await sendCode.mutateAsync({ body });
      navigation.navigate('NewPassword', body);
    },
  });

  const deployment = useDeployment().data;
  if (deployment?.offers.mail === false) {
    return (
      <Screen>
        <Greeting icon="key-outline" title="We can't email you a code">
          Password reset isn't available just now. Support can help you.
        </Greeting>
        <LinkButton to="support" />
        <PhoneInstead />
      </Screen>
    );
  }
  return (
    <Screen
      footer={<SubmitButton form={form} label={labelAfter(sendCode.error, 'Email me a code')} />}
    >
      <Greeting icon="key-outline" title="Reset your password">
        Enter your account's email, and we will send it a code.
      </Greeting>
      <EmailField form={form} name="email" label="Email" autoFocus />
    </Screen>
  );
}
