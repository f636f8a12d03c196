import { contactDetailRoutes } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Empty, Screen, SubmitButton, Text, toast, useSchemaForm } from '@/components';
import { CodeField, SendAgain, waitingEmail } from '@/features/auth';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import {
  useCancelEmailChange,
  useConfirmEmail,
  useSendEmailCode,
} from '@/services/api/endpoints/accounts';

const TITLE = 'Your email';

export function ConfirmEmailScreen({ navigation }: PropsOf<'ConfirmEmail'>): ReactElement {
  const me = useMe();
  const waiting = waitingEmail(me);
  const [sentTo, setSentTo] = useState<string>();
  const sendCode = useSendEmailCode();
  const confirmEmail = useConfirmEmail();
  const cancelChange = useCancelEmailChange();

  function leave(message: string): void {
    toast.success(message);
    navigation.goBack();
  }

  const form = useSchemaForm(contactDetailRoutes.confirmEmail.body, {
    defaultValues: { code: '' },
    askBeforeLeaving: false,
    onSubmit: (body) =>
      confirmEmail.mutateAsync({ body }).then(() => leave('Your email is confirmed.')),
  });

  if (!waiting) {
    return (
      <Screen title={TITLE}>
        <Empty
          icon="checkmark-circle-outline"
          title="Nothing to confirm"
          message="No email is waiting for a code."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const isSent = sentTo === waiting;
  const footer = isSent ? (
    <SubmitButton form={form} label="Confirm email" />
  ) : (
    <Button
      label="Email me a code"
      busy={sendCode.isPending}
      onPress={() => sendCode.mutateAsync().then(() => setSentTo(waiting), toast.error)}
    />
  );
  return (
    <Screen title={TITLE} action={{ label: 'Skip', onPress: navigation.goBack }} footer={footer}>
      <Text variant="strong">{waiting}</Text>
      <Text colour="secondary">
        {isSent
          ? 'We sent a code to this address.'
          : 'Is this right? Once it is confirmed, it gets your receipts and can reset your password.'}
      </Text>
      {isSent && (
        <>
          <CodeField form={form} name="code" onComplete={form.submit} />
          <SendAgain send={() => sendCode.mutateAsync()} />
        </>
      )}
      <Button
        variant="secondary"
        label="Use another email"
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      {me.pendingEmail !== null && (
        <Button
          variant="quiet"
          compact
          label="Cancel this change"
          busy={cancelChange.isPending}
          onPress={() =>
            cancelChange.mutateAsync().then(() => leave('The change is cancelled.'), toast.error)
          }
        />
      )}
    </Screen>
  );
}
