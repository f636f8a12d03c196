import type { OwnJobDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components';
import { searchForTime } from '@/features/browse';
import { openTab, useStack } from '@/navigation';

export function OwnJobActions({ job }: { job: OwnJobDetail }): ReactElement {
  const { id, status, hire } = job;
  const { navigate } = useStack();
  if (status === 'open') {
    return (
      <Row wrap>
        <Button
          variant="secondary"
          grow
          icon="create-outline"
          label="Edit"
          spokenLabel="Edit job"
          onPress={() => navigate('EditJob', { jobId: id })}
        />
        <Button
          variant="secondary"
          grow
          label="Invite someone"
          onPress={() => {
            searchForTime(job.careType, job.quote.sessions[0], job.address);
            openTab('Browse');
          }}
        />
      </Row>
    );
  }
  if (!hire)
    return <Button label="Post again" onPress={() => navigate('PostJob', { likeJobId: id })} />;
  if (!hire.confirmed) {
    return (
      <Button
        label="Confirm and pay"
        onPress={() => navigate('ConfirmPay', { bookingId: hire.bookingId })}
      />
    );
  }
  return (
    <Row wrap>
      <Button
        variant="secondary"
        grow
        label="Post again"
        onPress={() => navigate('PostJob', { likeJobId: id, inviteCaregiverId: hire.caregiver.id })}
      />
      <Button grow label="See schedule" onPress={() => openTab('Schedule')} />
    </Row>
  );
}
