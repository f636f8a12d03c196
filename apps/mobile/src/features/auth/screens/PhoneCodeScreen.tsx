import { authRoutes, CODE_MINUTES, NAME_NEEDED } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Notice, Screen, SubmitButton, Text, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { keepTokens, type RequestFailure } from '@/services';
import { useSendSignInCode, useSignInByPhone } from '@/services/api/endpoints/accounts';
import { CodeField } from '../components/CodeField';
import { NameField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { SendAgain } from '../components/SendAgain';
import { SmallPrint } from '../components/SmallPrint';
import { labelAfter } from '../labelAfter';

export function PhoneCodeScreen({ route }: PropsOf<'PhoneCode'>): ReactElement {
  const { phone } = route.params;
  const [isNewNumber, setNewNumber] = useState(false);
  const sendCode = useSendSignInCode();
  const signIn = useSignInByPhone();
  const form = useSchemaForm(authRoutes.signInByPhone.body, {
    defaultValues: { phone, code: '' },
    askBeforeLeaving: false,
    onSubmit: (body) =>
      signIn.mutateAsync({ body }).then(keepTokens, (refusal: RequestFailure) => {
        if (refusal.code === NAME_NEEDED && !isNewNumber) return setNewNumber(true);
        if (refusal.fields.code) setNewNumber(false);
        throw refusal;
      }),
  });
  const label = labelAfter(signIn.error, isNewNumber ? 'Create account' : 'Continue');
  return (
    <Screen footer={<SubmitButton form={form} label={label} />}>
      {isNewNumber ? (
        <>
          <Greeting icon="person-outline" title="What's your name?">
            Your number is confirmed. Add your name to create an account.
          </Greeting>
          <NameField form={form} name="displayName" label="Full name" autoFocus />
          <Notice title="Already a member?">
            Go back and sign in with your email, then add this number in Settings.
          </Notice>
          <SmallPrint />
        </>
      ) : (
        <>
          <Greeting icon="chatbubble-ellipses-outline" title="Check your messages">
            We sent a code to <Text variant="strong">{phone}</Text>. It works for {CODE_MINUTES}{' '}
            minutes.
          </Greeting>
          <CodeField form={form} name="code" onComplete={form.submit} />
          <SendAgain send={() => sendCode.mutateAsync({ body: { phone } })} />
        </>
      )}
    </Screen>
  );
}
