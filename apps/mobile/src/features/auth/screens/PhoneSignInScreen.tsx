import { authRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Screen, SubmitButton, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { useSendSignInCode } from '@/services/api/endpoints/accounts';
import { PhoneField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { labelAfter } from '../labelAfter';

export function PhoneSignInScreen({ navigation }: PropsOf<'PhoneSignIn'>): ReactElement {
  const sendCode = useSendSignInCode();
  const form = useSchemaForm(authRoutes.sendPhoneCode.body, {
    defaultValues: { phone: '' },
    askBeforeLeaving: false,
    onSubmit: async (body) =>
      navigation.navigate('PhoneCode', await sendCode.mutateAsync({ body })),
  });
  return (
    <Screen
      footer={<SubmitButton form={form} label={labelAfter(sendCode.error, 'Text me a code')} />}
    >
      <Greeting icon="phone-portrait-outline" title="What's your number?">
        We text you a code to sign in or to join. Other members never see your number.
      </Greeting>
      <PhoneField form={form} name="phone" label="Mobile number" autoFocus />
    </Screen>
  );
}
