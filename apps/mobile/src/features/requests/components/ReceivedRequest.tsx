import {
  dayAndTimeText,
  firstNameOf,
  UNKNOWN_STATUS,
  type BookingRequestDetail,
} from '@tendnest/shared';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button, IconButton, Notice, Screen, toast } from '@/components';
import { OfferDetails, TakeHomeBar } from '@/features/jobs';
import { SafetyMenu } from '@/features/moderation';
import { openTab, useStack } from '@/navigation';
import { haptics, useMoney } from '@/services';
import { useAcceptRequest } from '@/services/api/endpoints/bookingRequests';
import { useIsNarrow } from '@/theme';
import { AnswerSheet } from './AnswerSheet';
import { BookedActions } from './BookedActions';

type Answer = ComponentProps<typeof AnswerSheet>['answer'];

interface Props {
  request: BookingRequestDetail;
}

function News({ request }: Props): ReactElement {
  const { rate } = useMoney();
  const name = firstNameOf(request.client);
  const by = request.expiresAt ? ` by ${dayAndTimeText(request.expiresAt)}` : '';
  switch (request.state) {
    case 'waiting':
      return (
        <Notice tone="action" icon="mail-open" title={`${name} wants to book you`}>
          {`Only you were asked. The payment is held, so your yes confirms the booking. Answer${by}.`}
        </Notice>
      );
    case 'countered':
      return (
        <Notice title={`You asked for ${rate(request.rate)}`}>
          {`You are booked if ${name} confirms and pays${by}.`}
        </Notice>
      );
    case 'accepted':
      return (
        <Notice tone="success" title="You said yes">
          The booking is in your schedule.
        </Notice>
      );
    case 'declined':
      return <Notice tone="neutral" title="You declined this request" />;
    case 'withdrawn':
      return <Notice tone="neutral" title="This request was withdrawn" />;
    case 'lapsed':
      return <Notice tone="neutral" title="This request has lapsed" />;
    default:
      return <Notice tone="neutral" title={UNKNOWN_STATUS.label} />;
  }
}

function Answers({
  request,
  onAnswer,
}: Props & { onAnswer: (answer: Answer) => void }): ReactElement {
  const acceptance = useAcceptRequest();
  const { id, state, client, sessionId } = request;
  if (sessionId) return <BookedActions personId={client.id} sessionId={sessionId} />;
  const decline = { variant: 'danger', label: 'Decline', onPress: () => onAnswer('no') } as const;
  if (request.status === 'requested' && state === 'countered') return <Button {...decline} />;
  if (state !== 'waiting') {
    return (
      <Button variant="secondary" label="See other jobs" onPress={() => openTab('JobsFeed')} />
    );
  }
  return (
    <TakeHomeBar quote={request.quote}>
      <Button {...decline} />
      <Button
        grow
        label="Accept"
        busy={acceptance.isPending}
        onPress={() =>
          acceptance.mutateAsync({ params: { id } }).then(haptics.success, toast.error)
        }
      />
    </TakeHomeBar>
  );
}

/** A request as the caregiver who was asked sees it. */
export function ReceivedRequest({ request }: Props): ReactElement {
  const { navigate } = useStack();
  const [answer, setAnswer] = useState<Answer>();
  const isNarrow = useIsNarrow();
  const { id, client, state, sessionId } = request;
  const counter = state === 'waiting' && !sessionId && (
    <Button variant="quiet" compact label="Name another rate" onPress={() => setAnswer('rate')} />
  );
  return (
    <Screen
      title="Request"
      refreshable
      actions={
        <>
          <IconButton
            icon="chatbubble-outline"
            label={`Message ${client.displayName}`}
            onPress={() => navigate('Chat', { personId: client.id })}
          />
          <SafetyMenu person={client} subjects={[{ kind: 'job', subjectId: id }]} />
        </>
      }
      footer={
        <>
          <Answers request={request} onAnswer={setAnswer} />
          {!isNarrow && counter}
        </>
      }
    >
      <News request={request} />
      {isNarrow && counter}
      <OfferDetails offer={request} />
      {answer && (
        <AnswerSheet request={request} answer={answer} onClose={() => setAnswer(undefined)} />
      )}
    </Screen>
  );
}
