import type { ReactElement } from 'react';
import { Button, toast } from '@/components';
import { useStack } from '@/navigation';
import { useAcceptApplicant } from '@/services/api/endpoints/jobs';

interface Props {
  applicationId: string;
  name: string;
  compact?: boolean;
}

/** Reserves an applicant and goes on to payment. */
export function AcceptButton({ applicationId, name, compact }: Props): ReactElement {
  const { navigate } = useStack();
  const acceptance = useAcceptApplicant();
  return (
    <Button
      compact={compact}
      grow
      label="Accept"
      spokenLabel={`Accept ${name}`}
      busy={acceptance.isPending}
      onPress={() =>
        acceptance
          .mutateAsync({ params: { id: applicationId } })
          .then(({ id }) => navigate('ConfirmPay', { bookingId: id }), toast.error)
      }
    />
  );
}
