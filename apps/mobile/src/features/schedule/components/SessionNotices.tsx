import {
  cancellationText,
  disputeOutcomeNames,
  firstNameOf,
  hoursText,
  reopensJob,
  SECURE_AHEAD_MS,
  type SessionDetail,
  type SessionDispute,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Notice } from '@/components';
import { openTab, useStack } from '@/navigation';
import { useMe } from '@/services';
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
    ? `If you wait and ${firstNameOf(person)} does arrive, you pay only from then.`
    : "You can still check in, unless the family cancels. You'll be paid from then.";
}

function CardNotice({ session: { id, isOpen } }: { session: SessionDetail }): ReactElement {
  const stack = useStack();
  const endsBooking = useReceipt({ params: { id } }).data?.endsBooking;
  const atStake = endsBooking
    ? "The whole booking ends if this session's"
    : 'A session is cancelled if its';
  return (
    <Notice
      tone="warning"
      title="Your card needs attention"
      action={{ label: 'Fix payment', onPress: () => stack.navigate('Receipt', { sessionId: id }) }}
    >
      {isOpen
        ? `${atStake} payment isn't secured ${hoursText(SECURE_AHEAD_MS)} before it starts.`
        : "We couldn't take this payment. Settle it to book again."}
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
  const { id: sessionId, status, cancelReason, isOpen } = session;
  const jobReopened = session.bookingStatus === 'cancelled' && reopensJob(cancelReason);
  const findCover = jobReopened
    ? {
        label: 'Go to your job',
        onPress: () => stack.navigate('JobDetail', { jobId: session.jobId }),
      }
    : { label: 'Find other care', onPress: () => openTab('Home') };
  const mustAnswer = !isClient && !dispute?.answeredAt && !dispute?.outcome;
  return (
    <>
      {cancelReason && (
        <Notice tone="neutral" icon="close-circle" action={isClient ? findCover : undefined}>
          {`${cancellationText(cancelReason, session.noShow ?? false)}.`}
        </Notice>
      )}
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
      {isClient && session.paymentStatus === 'failed' && <CardNotice session={session} />}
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
