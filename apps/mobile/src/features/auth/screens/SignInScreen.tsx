import { authRoutes } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  PasswordField,
  Row,
  Screen,
  SubmitButton,
  useSchemaForm,
} from '@/components';
import type { PropsOf } from '@/navigation';
import { keepTokens } from '@/services';
import { useSignInByPassword } from '@/services/api/endpoints/accounts';
import { EmailField } from '../components/Fields';
import { Greeting } from '../components/Greeting';
import { LinkButton } from '../components/LinkButton';
import { PhoneInstead } from '../components/PhoneInstead';
import { labelAfter } from '../labelAfter';

export function SignInScreen({ navigation }: PropsOf<'SignIn'>): ReactElement {
  const signIn = useSignInByPassword();
  const form = useSchemaForm(authRoutes.signIn.body, {
    defaultValues: { email: '', password: '' },
    askBeforeLeaving: false,
    onSubmit: async (body) => keepTokens(await signIn.mutateAsync({ body })),
  });
  return (
    <Screen footer={<SubmitButton form={form} label={labelAfter(signIn.error, 'Sign in')} />}>
      <Greeting title="Welcome back">Sign in to see your schedule and messages.</Greeting>
      <EmailField form={form} name="email" label="Email" next="password" />
      <Column gap={0}>
        <PasswordField form={form} name="password" label="Password" onSubmitEditing={form.submit} />
        <Row justify="flex-end">
          <Button
            variant="quiet"
            compact
            label="Forgot your password?"
            onPress={() => navigation.navigate('LostPassword', { email: form.getValues('email') })}
          />
        </Row>
      </Column>
      <PhoneInstead />
      {signIn.isError && <LinkButton to="support" />}
    </Screen>
  );
}
