import {
  cancellationText,
  DEBT_STOPS_BOOKING,
  disputeOutcomeNames,
  firstNameOf,
  hoursText,
  reopensJob,
  SECURE_AHEAD_MS,
  type CancelReason,
  type SessionAccount,
  type SessionDetail,
  type SessionDispute,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice, type Action } from '@/components';
import { searchForTime } from '@/features/browse';
import { openTab, useStack } from '@/navigation';
import { useMe, useMoney, useNow } from '@/services';
import { useReceipt } from '@/services/api/endpoints/payments';

function missedAdvice(session: SessionDetail, isClient: boolean): string {
  const { isOpen, person, noShow, paymentStatus } = session;
  if (!isOpen && paymentStatus === 'captured')
    return `${isClient ? 'Your' : "The family's"} card was charged all the same.`;
  if (!isOpen)
    return isClient
      ? "You haven't been charged."
      : `This session is unpaid${noShow ? ', and counts as a no-show' : ''}.`;
  return isClient
    ? `If ${firstNameOf(person)} is with you, tap Confirm arrival. If they come late, you pay only from then.`
    : "You can still check in, unless the family cancels. You'll be paid from then.";
}

function CardNotice({
  session,
  account,
}: {
  session: SessionDetail;
  account: SessionAccount;
}): ReactElement {
  const { id, isOpen } = session;
  const { money } = useMoney();
  const stack = useStack();
  const endsBooking = useReceipt({ params: { id } }).data?.endsBooking;
  const needsApproval = account.stage === 'needs_approval';
  const atStake = endsBooking
    ? "The whole booking ends if this session's"
    : 'A session is cancelled if its';
  return (
    <Notice
      tone="warning"
      title={needsApproval ? 'Your bank needs your approval' : 'Your card needs attention'}
      action={{
        label: needsApproval ? 'Approve payment' : 'Fix payment',
        onPress: () => stack.navigate('Receipt', { sessionId: id }),
      }}
    >
      {isOpen
        ? `${atStake} payment isn't secured ${hoursText(SECURE_AHEAD_MS)} before it starts.`
        : `${money(account.unpaidPart ?? account.total)} is still to pay. ${DEBT_STOPS_BOOKING}`}
    </Notice>
  );
}

function CancellationNotice({
  session,
  reason,
}: {
  session: SessionDetail;
  reason: CancelReason;
}): ReactElement {
  const stack = useStack();
  const { role } = useMe();
  const isClient = role === 'client';
  const now = useNow();
  const { jobId, bookingStatus, noShow = false } = session;

  function wayOn(): Action | undefined {
    if (bookingStatus === 'cancelled' && reopensJob(reason)) {
      return { label: 'Go to your job', onPress: () => stack.navigate('JobDetail', { jobId }) };
    }
    // A family that cancels because nobody came still needs the care.
    if ((reason === 'client' && !noShow) || now >= new Date(session.end)) return undefined;
    return {
      label: 'Find other care',
      onPress: () => {
        searchForTime(session.careType, session, session.household?.address);
        openTab('Browse');
      },
    };
  }

  return (
    <Notice tone="neutral" icon="close-circle" action={isClient ? wayOn() : undefined}>
      {`${cancellationText(reason, noShow, role)}.`}
    </Notice>
  );
}

interface Props {
  session: SessionDetail;
  dispute?: SessionDispute | null;
}

/** Whatever about a session is out of the ordinary, with the way forward. */
export function SessionNotices({ session, dispute }: Props): ReactElement {
  const stack = useStack();
  const isClient = useMe().role === 'client';
  const { id: sessionId, status, cancelReason, isOpen, account } = session;
  const mustAnswer = !isClient && !dispute?.answeredAt && !dispute?.outcome;
  return (
    <>
      {cancelReason && <CancellationNotice session={session} reason={cancelReason} />}
      {status === 'missed' && (
        <Notice
          tone="error"
          title="No check-in"
          action={
            isClient && isOpen
              ? {
                  label: 'Cancel for free',
                  onPress: () => stack.navigate('CancelSession', { sessionId }),
                }
              : undefined
          }
        >
          {missedAdvice(session, isClient)}
        </Notice>
      )}
      {isClient && account && session.paymentStatus === 'failed' && (
        <CardNotice session={session} account={account} />
      )}
      {dispute && (
        <Notice
          tone={dispute.outcome ? 'info' : 'warning'}
          title={dispute.outcome ? 'Dispute closed' : 'A problem was reported'}
          action={{
            label: mustAnswer ? 'Give your side' : 'See the dispute',
            onPress: () => stack.navigate('Dispute', { sessionId }),
          }}
        >
          {dispute.outcome
            ? `${disputeOutcomeNames[dispute.outcome]}.`
            : 'The payment is paused until Tendnest decides.'}
        </Notice>
      )}
    </>
  );
}
