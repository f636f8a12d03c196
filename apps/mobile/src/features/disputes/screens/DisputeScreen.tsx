import type { ReactElement } from 'react';
import { Empty, NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { useDisputeStatus } from '@/services/api/endpoints/disputes';
import { useCareSession } from '@/services/api/endpoints/sessions';
import { DisputeCase } from '../components/DisputeCase';
import { ProblemForm } from '../components/ProblemForm';

export function DisputeScreen({ route, navigation }: PropsOf<'Dispute'>): ReactElement {
  const params = { id: route.params.sessionId };
  const session = useCareSession({ params });
  const disputeStatus = useDisputeStatus({ params });
  if (!session.data || !disputeStatus.data) {
    return (
      <Screen title="Dispute">
        <NotLoaded query={disputeStatus.data ? session : disputeStatus} />
      </Screen>
    );
  }
  const { dispute, canOpen, openUntil, extrasOnly } = disputeStatus.data;
  if (dispute) return <DisputeCase session={session.data} dispute={dispute} />;
  if (canOpen)
    return <ProblemForm session={session.data} openUntil={openUntil} extrasOnly={extrasOnly} />;
  const { person } = session.data;
  return (
    <Screen title="Report a problem">
      <Empty
        icon="flag-outline"
        tone="neutral"
        title={
          openUntil ? 'This payment can no longer be disputed' : "There's no payment to dispute"
        }
        message="If you're worried about someone's conduct or safety, you can still tell us."
        action={{
          label: 'Report this person',
          onPress: () => navigation.replace('Report', { kind: 'profile', subjectId: person.id }),
        }}
      />
    </Screen>
  );
}
