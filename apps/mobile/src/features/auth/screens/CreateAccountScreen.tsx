import { authRoutes } from '@tendnest/shared';
import { useEffect, type ReactElement } from 'react';
import { Button, Screen, SubmitButton, useSchemaForm } from '@/components';
import type { PropsOf } from '@/navigation';
import { keepTokens, RequestFailure } from '@/services';
import { useSignInByPassword, useSignUp } from '@/services/api/endpoints/accounts';
import { EmailField, NameField, NewPasswordField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { PhoneInstead } from '../components/PhoneInstead';
import { SmallPrint } from '../components/SmallPrint';
import { labelAfter } from '../labelAfter';

export function CreateAccountScreen({ route, navigation }: PropsOf<'SignUp'>): ReactElement {
  const signUp = useSignUp();
  const signIn = useSignInByPassword();
  const form = useSchemaForm(authRoutes.signUp.body, {
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: async (body) => {
      const tokens = await signUp.mutateAsync({ body }).catch((refusal: RequestFailure) => {
        if (refusal.code !== 'email_taken') throw refusal;
        // An earlier try may have made the account and lost its reply.
        return signIn.mutateAsync({ body }).catch(() => Promise.reject(refusal));
      });
      await keepTokens(tokens);
    },
  });
  const { clearErrors, setValue, formState } = form;
  // The screen is given an email once that has been freed.
  useEffect(() => {
    if (!route.params) return;
    setValue('email', route.params.email);
    clearErrors('email');
  }, [route.params, setValue, clearErrors]);
  const isTaken =
    formState.errors.email &&
    signUp.error instanceof RequestFailure &&
    signUp.error.code === 'email_taken';
  return (
    <Screen
      footer={<SubmitButton form={form} label={labelAfter(signUp.error, 'Create account')} />}
    >
      <Greeting title="Create your account">
        Next, you choose whether to find care or give it.
      </Greeting>
      <NameField form={form} name="displayName" label="Full name" next="email" />
      <EmailField form={form} name="email" label="Email" next="password" />
      {isTaken && (
        <Button
          variant="secondary"
          compact
          label="That's my email. Send me a code"
          onPress={() => navigation.navigate('LostPassword', { email: form.getValues('email') })}
        />
      )}
      <NewPasswordField form={form} name="password" label="Password" />
      <PhoneInstead />
      <SmallPrint />
    </Screen>
  );
}
