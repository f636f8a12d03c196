import {
  dayAndTimeText,
  firstNameOf,
  withFallback,
  type BookingRequestDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Avatar, Button, confirm, Notice, Outcome, Row, Screen, toast } from '@/components';
import { searchForTime } from '@/features/browse';
import { MessageButton } from '@/features/chat';
import { CostCard, JobOverview, WithoutCare } from '@/features/jobs';
import { HoldTrouble } from '@/features/payments';
import { openTab, useStack } from '@/navigation';
import { useMoney } from '@/services';
import {
  useCheckRequestHold,
  useReserveAtNamedRate,
  useRetryRequestHold,
  useWithdrawRequest,
} from '@/services/api/endpoints/bookingRequests';
import { BookedActions } from './BookedActions';

interface Props {
  request: BookingRequestDetail;
}

const NOTHING_TO_PAY = 'You pay nothing, and any hold on your card is released.';

function Progress({ request }: Props): ReactElement {
  const { money, rate } = useMoney();
  const { state, caregiver, expiresAt, firstRate } = request;
  const name = firstNameOf(caregiver);
  const held = money(request.held);
  const until = expiresAt ? ` until ${dayAndTimeText(expiresAt)}` : '';
  const [title, sentence] = withFallback(
    {
      awaiting_hold: ['Not sent yet', `We ask ${name} once ${held} is held on your card.`],
      waiting: [
        `Waiting for ${name}`,
        `${held} is held on your card. ${name} has${until} to answer, and we'll tell you either way.`,
      ],
      countered: [
        `${name} asks ${rate(request.rate)}`,
        `You offered ${rate(firstRate ?? request.rate)}, and that hold is released. The new rate stands${until}.`,
      ],
      accepted: [`${name} said yes`, 'The booking is in your schedule.'],
      declined: [`${name} can't make it`, NOTHING_TO_PAY],
      lapsed: ['Your request has lapsed', NOTHING_TO_PAY],
      withdrawn: ['Your request is withdrawn', NOTHING_TO_PAY],
    },
    [`You asked ${name}`, 'Update the app to see where this stands.']
  )[state];
  return (
    <Outcome
      mark={state === 'accepted' ? undefined : <Avatar person={caregiver} size={72} />}
      title={title}
    >
      {sentence}
    </Outcome>
  );
}

function OtherWays({ request }: Props): ReactElement {
  const stack = useStack();
  const { id, careType, address, quote } = request;
  return (
    <>
      <Button
        label="See who else is free then"
        onPress={() => {
          searchForTime(careType, quote.sessions[0], address);
          openTab('Browse');
        }}
      />
      <Button
        variant="secondary"
        label="Post it as a job"
        onPress={() => stack.replace('PostJob', { likeJobId: id })}
      />
    </>
  );
}

function NextSteps({ request }: Props): ReactElement {
  const { navigate } = useStack();
  const withdrawal = useWithdrawRequest();
  const reservation = useReserveAtNamedRate();
  const { state, caregiver, bookingId, sessionId } = request;
  const params = { id: request.id };
  if (sessionId) return <BookedActions personId={caregiver.id} sessionId={sessionId} />;
  if (state === 'declined' || state === 'lapsed' || state === 'withdrawn') {
    return <OtherWays request={request} />;
  }

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: 'Withdraw your request?',
      message: `We'll tell ${firstNameOf(caregiver)}. ${NOTHING_TO_PAY}`,
      confirmLabel: 'Withdraw',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isSure) withdrawal.mutate({ params }, { onError: toast.error });
  }

  const toPayment = (): Promise<void> =>
    reservation.mutateAsync({ params }).then((made) => navigate('ConfirmPay', made), toast.error);
  return (
    <Row wrap>
      {!bookingId && (
        <Button
          variant="danger"
          grow
          label="Withdraw"
          busy={withdrawal.isPending}
          onPress={withdraw}
        />
      )}
      {state === 'countered' && (
        <Button grow label="Confirm and pay" busy={reservation.isPending} onPress={toPayment} />
      )}
      {state === 'waiting' && <MessageButton personId={caregiver.id} />}
    </Row>
  );
}

/** A request as the family that made it sees it. */
export function SentRequest({ request }: Props): ReactElement {
  const retry = useRetryRequestHold();
  const check = useCheckRequestHold();
  const { id, held, payment, note, caregiver, quote, timeZone, state } = request;
  return (
    <Screen title="Your request" refreshable footer={<NextSteps request={request} />}>
      <Progress request={request} />
      {payment && (
        <HoldTrouble
          id={id}
          cost={held}
          payment={payment}
          label="Request and hold"
          retry={retry}
          check={check}
        />
      )}
      {note !== '' && (
        <Notice tone="neutral" icon="chatbubble" title={`From ${firstNameOf(caregiver)}`}>
          {note}
        </Notice>
      )}
      <JobOverview job={request} />
      {(state === 'waiting' || state === 'countered') && (
        <>
          <WithoutCare quote={quote} timeZone={timeZone} />
          <CostCard quote={quote} timeZone={timeZone} />
        </>
      )}
    </Screen>
  );
}
