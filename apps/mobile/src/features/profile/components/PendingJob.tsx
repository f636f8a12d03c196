import { firstNameOf, type Person } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import { useOpenJobs } from '@/services/api/endpoints/jobs';
import { pendingAmong } from '../pendingJob';

export function PendingJob({ caregiver }: { caregiver: Person }): ReactElement | null {
  const { navigate } = useStack();
  const pending = pendingAmong(useOpenJobs({ params: { id: caregiver.id } }).data?.items);
  useLeadsTo(pending && ['JobDetail', { jobId: pending.id }]);
  if (!pending) return null;
  const hasApplied = pending.application?.status === 'applied';
  return (
    <RowGroup>
      <ItemRow
        icon={hasApplied ? 'hand-left-outline' : 'paper-plane-outline'}
        tone={hasApplied ? 'success' : 'info'}
        title={hasApplied ? `${firstNameOf(caregiver)} wants your job` : 'Invited · no answer yet'}
        subtitle={pending.title}
        onPress={() => navigate('JobDetail', { jobId: pending.id }, { pop: true })}
      />
    </RowGroup>
  );
}
