import { authRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Empty, Screen, SubmitButton, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { useDeployment } from '@/services';
import { useSendResetCode } from '@/services/api/endpoints/accounts';
import { EmailField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { LinkButton } from '../components/LinkButton';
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

  if (useDeployment().data?.offers.mail === false) {
    return (
      <Screen>
        <Empty
          icon="key-outline"
          tone="neutral"
          title="Password reset is unavailable"
          message="Tendnest can't send email at the moment. Contact support for help."
        />
        <LinkButton to="support" />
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
