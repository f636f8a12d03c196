import { SECOND_MS, type QuickCareRequest } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, Fact, Loaded, Row, Screen, toast } from '@/components';
import { JobOverview } from '@/features/jobs';
import { useStack, type PropsOf } from '@/navigation';
import { useMoney } from '@/services';
import { useCloseJob } from '@/services/api/endpoints/jobs';
import { useQuickCareRequest } from '@/services/api/endpoints/quickCare';
import { Countdown } from '../components/Countdown';
import { RequestProgress } from '../components/RequestProgress';

function NextSteps({
  request: { id, status, hire, sessionId },
}: {
  request: QuickCareRequest;
}): ReactElement {
  const stack = useStack();
  const closing = useCloseJob();

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: 'Cancel your request?',
      message: 'We stop looking and release the hold. You pay nothing.',
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep looking',
      destructive: true,
    });
    if (isSure) await closing.mutateAsync({ params: { id } }).catch(toast.error);
  }

  if (hire && sessionId) {
    return (
      <Row wrap>
        <Button
          variant="secondary"
          grow
          label="Message"
          onPress={() => stack.navigate('Chat', { personId: hire.caregiver.id })}
        />
        <Button
          grow
          label="See session"
          onPress={() => stack.navigate('SessionDetail', { sessionId })}
        />
      </Row>
    );
  }
  if (status === 'open' || status === 'awaiting_hold') {
    return (
      <Button variant="danger" label="Cancel request" busy={closing.isPending} onPress={cancel} />
    );
  }
  return (
    <Row wrap>
      <Button
        variant="secondary"
        grow
        label="Post as a job"
        onPress={() => stack.replace('PostJob', { likeJobId: id })}
      />
      <Button
        grow
        label="Ask again"
        onPress={() => stack.replace('QuickCare', { likeJobId: id })}
      />
    </Row>
  );
}

export function QuickCareWaitingScreen({ route }: PropsOf<'QuickCareWaiting'>): ReactElement {
  const { money } = useMoney();
  // The socket brings the news at once; this covers a network that lets no socket through.
  const reading = useQuickCareRequest(
    { params: { id: route.params.jobId } },
    { refetchInterval: 20 * SECOND_MS }
  );
  return (
    <Screen
      title="Quick care"
      refreshable
      footer={reading.data && <NextSteps request={reading.data} />}
    >
      <Loaded query={reading}>
        {(request) => (
          <>
            <RequestProgress request={request} />
            <JobOverview job={request}>
              {request.status === 'open' && request.expiresAt && (
                <>
                  <Fact icon="card-outline">{money(request.quote.total)} is held on your card</Fact>
                  <Countdown until={request.expiresAt} />
                </>
              )}
            </JobOverview>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
