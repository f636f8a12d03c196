import { meRoutes, type RouteRequest } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Screen, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { CodeField, PhoneField, SendAgain } from '@/features/auth';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useChangePhone, useSendPhoneCode } from '@/services/api/endpoints/accounts';
import { CurrentPassword } from '../components/CurrentPassword';
import { RemovePhoneSheet } from '../components/RemovePhoneSheet';

export function ChangePhoneScreen({ navigation }: PropsOf<'ChangePhone'>): ReactElement {
  const { phone: current } = useMe();
  const title = current ? 'Change phone number' : 'Add a phone number';
  const [sent, setSent] = useState<RouteRequest<typeof meRoutes.sendPhoneCode>['body']>();
  const [isRemoving, setRemoving] = useState(false);
  const sendCode = useSendPhoneCode();
  const change = useChangePhone();
  const codeForm = useSchemaForm(meRoutes.changePhone.body, {
    defaultValues: { phone: '', code: '' },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      await change.mutateAsync({ body });
      toast.success('Your number is confirmed.');
      navigation.goBack();
    },
  });
  const numberForm = useSchemaForm(meRoutes.sendPhoneCode.body, {
    defaultValues: { phone: '', currentPassword: '' },
    onSubmit: async (body) => {
      const { phone } = await sendCode.mutateAsync({ body });
      codeForm.reset({ phone, code: '' });
      setSent({ ...body, phone });
    },
  });

  if (sent) {
    return (
      <Screen
        key="code"
        title={title}
        onBack={() => setSent(undefined)}
        footer={<SubmitButton form={codeForm} label="Confirm number" />}
      >
        <Text colour="secondary">
          We sent a code to <Text variant="strong">{sent.phone}</Text>.
        </Text>
        <CodeField form={codeForm} name="code" onComplete={codeForm.submit} />
        <SendAgain send={() => sendCode.mutateAsync({ body: sent })} />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={<SubmitButton form={numberForm} label="Text me a code" />}>
      <Text colour="secondary">
        With a number, you can sign in by code and get urgent updates by text. Other members never
        see it.
      </Text>
      <PhoneField form={numberForm} name="phone" label="Mobile number" autoFocus />
      <CurrentPassword form={numberForm} name="currentPassword" />
      {current !== null && (
        <Button variant="danger" label="Remove my number" onPress={() => setRemoving(true)} />
      )}
      {current !== null && isRemoving && (
        <RemovePhoneSheet
          phone={current}
          typedPassword={numberForm.getValues('currentPassword')}
          onRemoved={() => numberForm.reset()}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}
