import {
  dayAndTimeText,
  DISPUTE_REASONS,
  DISPUTE_TEXT_LENGTH,
  disputeInput,
  disputeReasonNames,
  type SessionDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Card,
  ChoiceField,
  Fact,
  Notice,
  Screen,
  SubmitButton,
  TextField,
  useSchemaForm,
} from '@/components';
import { SessionOutline } from '@/features/schedule';
import { useOpenDispute } from '@/services/api/endpoints/disputes';

const REASONS = DISPUTE_REASONS.map((value) => ({ value, label: disputeReasonNames[value] }));

interface Props {
  session: SessionDetail;
  openUntil: string | null;
  extrasOnly: boolean;
}

export function ProblemForm({ session, openUntil, extrasOnly }: Props): ReactElement {
  const open = useOpenDispute();
  const form = useSchemaForm(disputeInput, {
    defaultValues: { account: '' },
    onSubmit: (body) => open.mutateAsync({ params: { id: session.id }, body }),
  });
  const deadline = openUntil ? ` Send it by ${dayAndTimeText(openUntil)}.` : '';
  return (
    <Screen title="Report a problem" footer={<SubmitButton form={form} label="Send to Tendnest" />}>
      <Card>
        <SessionOutline session={session} />
      </Card>
      {extrasOnly && (
        <Notice tone="warning" title="This covers only the later extras">
          The time to report the care itself has passed. For that, contact support.
        </Notice>
      )}
      <ChoiceField form={form} name="reason" label="What went wrong?" options={REASONS} />
      <TextField
        form={form}
        name="account"
        label="What happened?"
        multiline
        limit={DISPUTE_TEXT_LENGTH}
      />
      <Notice title="The payment is paused while we look">
        {`${session.person.displayName} will read this and can answer. We then decide what you pay.${deadline}`}
      </Notice>
      <Fact icon="call-outline">If anyone is in danger, call the emergency services first.</Fact>
    </Screen>
  );
}
