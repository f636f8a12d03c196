import { type QuickCareRequest } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Fact, Loaded, Row, Screen } from '@/components';
import { JobOverview, useClosing } from '@/features/jobs';
import { BookedActions } from '@/features/requests';
import { useStack, type PropsOf } from '@/navigation';
import { useMoney } from '@/services';
import { useQuickCareRequest } from '@/services/api/endpoints/quickCare';
import { Countdown } from '../components/Countdown';
import { RequestProgress } from '../components/RequestProgress';

function NextSteps({
  request: { id, status, hire, sessionId },
}: {
  request: QuickCareRequest;
}): ReactElement {
  const stack = useStack();
  const closing = useClosing(id, 'request');
  if (hire && sessionId)
    return <BookedActions personId={hire.caregiver.id} sessionId={sessionId} />;
  if (status === 'open' || status === 'awaiting_hold') {
    return <Button variant="danger" {...closing} />;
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
  const reading = useQuickCareRequest({ params: { id: route.params.jobId } });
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
