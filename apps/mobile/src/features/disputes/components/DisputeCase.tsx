import {
  dayAndTimeText,
  DISPUTE_TEXT_LENGTH,
  disputeAnswerInput,
  disputeOutcomeNames,
  disputeReasonNames,
  type SessionDetail,
  type SessionDispute,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  Divider,
  Notice,
  Pill,
  Screen,
  Section,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useSchemaForm,
} from '@/components';
import { AccountLines, useAccountNote } from '@/features/payments';
import { SessionOutline } from '@/features/schedule';
import { useMe } from '@/services';
import { useAnswerDispute } from '@/services/api/endpoints/disputes';

const ERASED = 'This was erased with their account.';

interface Props {
  session: SessionDetail;
  dispute: SessionDispute;
}

function AnswerSheet({ session, dispute, onClose }: Props & { onClose: () => void }): ReactElement {
  const answer = useAnswerDispute();
  const form = useSchemaForm(disputeAnswerInput, {
    defaultValues: { account: dispute.caregiverAccount ?? '' },
    onSubmit: (body) => answer.mutateAsync({ params: { id: session.id }, body }).then(onClose),
  });
  return (
    <Sheet
      visible
      title="Your side"
      form={form}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Send answer" />}
    >
      <TextField
        form={form}
        name="account"
        label="What happened?"
        hint="The family and Tendnest will read this."
        multiline
        limit={DISPUTE_TEXT_LENGTH}
      />
    </Sheet>
  );
}

function Decision({ session, dispute }: Props): ReactElement {
  const note = useAccountNote(session.account);
  if (!dispute.outcome) {
    return (
      <Notice tone="warning" icon="pause-circle" title="We're looking into this">
        The payment is paused. We'll weigh both sides with the check-in record, and tell you both
        what we decide.
      </Notice>
    );
  }
  return (
    <Card tone="action">
      <Text variant="subheading" role="heading">
        {disputeOutcomeNames[dispute.outcome]}
      </Text>
      <Text>{dispute.decisionNote}</Text>
      <Divider />
      {session.account && <AccountLines account={session.account} />}
      {note && <Text variant="small">{note}</Text>}
    </Card>
  );
}

export function DisputeCase({ session, dispute }: Props): ReactElement {
  const isClient = useMe().role === 'client';
  const [isAnswering, setIsAnswering] = useState(false);
  const theirs = `From ${session.person.displayName}`;
  const { answeredAt } = dispute;
  return (
    <Screen
      title="Dispute"
      refreshable
      footer={
        !isClient &&
        !dispute.outcome && (
          <Button
            variant={answeredAt ? 'secondary' : 'primary'}
            label={answeredAt ? 'Change your answer' : 'Give your side'}
            onPress={() => setIsAnswering(true)}
          />
        )
      }
    >
      <Decision session={session} dispute={dispute} />
      <Card>
        <SessionOutline session={session} />
      </Card>
      <Section title={isClient ? 'Your report' : theirs} hint={dayAndTimeText(dispute.openedAt)}>
        <Card>
          <Pill label={disputeReasonNames[dispute.reason]} />
          <Text selectable>{dispute.clientAccount || ERASED}</Text>
        </Card>
      </Section>
      <Section
        title={isClient ? theirs : 'Your answer'}
        hint={answeredAt ? dayAndTimeText(answeredAt) : 'No answer has been given.'}
      >
        {answeredAt && (
          <Card>
            <Text selectable>{dispute.caregiverAccount ?? ERASED}</Text>
          </Card>
        )}
      </Section>
      {isAnswering && (
        <AnswerSheet session={session} dispute={dispute} onClose={() => setIsAnswering(false)} />
      )}
    </Screen>
  );
}
