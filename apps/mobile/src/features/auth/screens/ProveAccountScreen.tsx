import { authRoutes } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  confirm,
  Screen,
  SubmitButton,
  TextField,
  toast,
  useSchemaForm,
} from '@/components';
import type { PropsOf } from '@/navigation';
import {
  useAskForProof,
  useClaimEmail,
  useRedeemResetCode,
} from '@/services/api/endpoints/accounts';
import { CodeField } from '../components/CodeField';
import { Greeting } from '../components/Greeting';
import { LinkButton } from '../components/LinkButton';
import { SendAgain } from '../components/SendAgain';
import { enterAfterReset } from '../savedPassword';

const proofSchema = authRoutes.resetPassword.body.required();
const phoneCodeSchema = proofSchema.pick({ phoneCode: true });
const answerSchema = proofSchema.pick({ answer: true });

/** For a reset through an email that was never confirmed, and so may be a stranger's. */
export function ProveAccountScreen({ route, navigation }: PropsOf<'ProveAccount'>): ReactElement {
  const { mailbox, password, texted, question } = route.params;
  const [byPhone, setByPhone] = useState(texted);
  const redeem = useRedeemResetCode();
  const askAgain = useAskForProof();
  const claim = useClaimEmail();
  const setup = {
    askBeforeLeaving: false,
    onSubmit: (proof: { phoneCode: string } | { answer: string }): Promise<void> =>
      redeem.mutateAsync({ body: { ...mailbox, password, ...proof } }).then(enterAfterReset),
  };
  const codeForm = useSchemaForm(phoneCodeSchema, { ...setup, defaultValues: { phoneCode: '' } });
  const answerForm = useSchemaForm(answerSchema, { ...setup, defaultValues: { answer: '' } });

  async function freeEmail(): Promise<void> {
    const isSure = await confirm({
      title: 'Take your email off this account?',
      message:
        'You can then create a new account with it. Nothing from the other account comes with you.',
      confirmLabel: 'Free my email',
    });
    if (!isSure || (await claim.mutateAsync({ body: mailbox })).outcome !== 'freed') return;
    toast.success('Your email is free. Now create your own account.');
    navigation.popTo('SignUp', { email: mailbox.email });
  }

  if (claim.data?.outcome === 'referred') {
    return (
      <Screen footer={<Button label="Done" onPress={() => navigation.popToTop()} />}>
        <Greeting icon="time-outline" title="We're looking into it">
          The account that has your email is in use, so our team will check first. We'll email you
          their decision.
        </Greeting>
      </Screen>
    );
  }
  const asks = !byPhone && question !== null;
  const footer = byPhone ? (
    <SubmitButton form={codeForm} label="Check and sign in" />
  ) : (
    asks && <SubmitButton form={answerForm} label="Check and sign in" />
  );
  return (
    <Screen footer={footer}>
      <Greeting icon="shield-checkmark-outline" title="One more check">
        This email was never confirmed, so we need to know that the account is yours.
        {byPhone && ' We texted a code to its phone.'}
        {!byPhone && !asks && ' Support can help you with that.'}
      </Greeting>
      {byPhone && (
        <>
          <CodeField form={codeForm} name="phoneCode" onComplete={codeForm.submit} />
          <SendAgain send={() => askAgain.mutateAsync({ body: mailbox })} />
          <Button
            variant="quiet"
            compact
            label="I don't have that phone"
            onPress={() => setByPhone(false)}
          />
        </>
      )}
      {asks && (
        <TextField
          form={answerForm}
          name="answer"
          label={question}
          hint={
            texted ? 'This also takes the phone number off the account.' : 'As you gave it to us.'
          }
          autoCorrect={false}
          autoFocus
          onSubmitEditing={answerForm.submit}
        />
      )}
      <Button
        variant="secondary"
        label="This isn't my account"
        busy={claim.isPending}
        onPress={() => freeEmail().catch(toast.error)}
      />
      {!byPhone && <LinkButton to="support" />}
    </Screen>
  );
}
