import type { OwnJobDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, Row, toast } from '@/components';
import { openTab, useStack } from '@/navigation';
import { useCloseJob } from '@/services/api/endpoints/jobs';

export function CloseJobButton({ id }: { id: string }): ReactElement {
  const closing = useCloseJob();

  async function close(): Promise<void> {
    const isSure = await confirm({
      title: 'Close this job?',
      message: "Nobody else can apply, and we'll tell those who have.",
      confirmLabel: 'Close job',
      cancelLabel: 'Keep it open',
      destructive: true,
    });
    if (isSure) closing.mutate({ params: { id } }, { onError: toast.error });
  }

  return (
    <Button variant="quiet" compact label="Close job" busy={closing.isPending} onPress={close} />
  );
}

export function OwnJobActions({ job: { id, status, hire } }: { job: OwnJobDetail }): ReactElement {
  const { navigate } = useStack();
  if (status === 'open') {
    return (
      <Button
        variant="secondary"
        icon="search-outline"
        label="Find someone to invite"
        onPress={() => openTab('Browse')}
      />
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
        label="Book again"
        onPress={() => navigate('PostJob', { likeJobId: id, inviteCaregiverId: hire.caregiver.id })}
      />
      <Button grow label="See schedule" onPress={() => openTab('Schedule')} />
    </Row>
  );
}
