import { withFallback, type JobOffer } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, confirm, Row, toast } from '@/components';
import { MessageButton } from '@/features/chat';
import { openTab, useStack } from '@/navigation';
import { useWithdrawApplication } from '@/services/api/endpoints/jobs';
import { TakeHomeBar } from './TakeHomeBar';

const FIRST_STEPS = withFallback(
  {
    profile: { label: 'Complete your profile to apply', screen: 'MyProfile' },
    availability: { label: 'Add availability to apply', screen: 'Availability' },
    care_type: { label: 'Offer this type of care to apply', screen: 'MyProfile' },
  },
  { label: 'Check your profile to apply', screen: 'MyProfile' }
);

export function OfferActions({
  offer,
  onApply,
}: {
  offer: JobOffer;
  onApply: () => void;
}): ReactElement {
  const { application, missing, client } = offer;
  const [session] = offer.quote.sessions;
  const { navigate } = useStack();
  const withdrawal = useWithdrawApplication();
  const isInvited = application?.status === 'invited';
  const noLabel = isInvited ? 'Decline' : 'Withdraw';

  async function sayNo(id: string): Promise<void> {
    const isSure = await confirm({
      title: isInvited ? 'Decline this invitation?' : 'Withdraw your application?',
      message: `We'll tell ${client.displayName}. You can change your mind while the job is open.`,
      confirmLabel: noLabel,
      destructive: true,
    });
    if (isSure) withdrawal.mutate({ params: { id } }, { onError: toast.error });
  }

  const no = application && (
    <Button
      variant="danger"
      grow
      label={noLabel}
      busy={withdrawal.isPending}
      onPress={() => sayNo(application.id)}
    />
  );
  const message = <MessageButton personId={client.id} />;

  if (application?.status === 'accepted' && offer.status === 'filled') {
    return (
      <Row wrap>
        {message}
        {offer.booked && <Button grow label="See schedule" onPress={() => openTab('Schedule')} />}
      </Row>
    );
  }
  if (offer.status !== 'open' || !session || application?.status === 'declined') {
    return (
      <Button variant="secondary" label="See other jobs" onPress={() => openTab('JobsFeed')} />
    );
  }
  if (application?.status === 'applied') {
    return (
      <Row wrap>
        {no}
        {message}
      </Row>
    );
  }
  if (missing && !isInvited) {
    const { label, screen } = FIRST_STEPS[missing];
    return <Button label={label} onPress={() => navigate(screen)} />;
  }
  return (
    <TakeHomeBar quote={offer.quote}>
      {isInvited && no}
      <Button grow label={isInvited ? 'Accept' : 'Apply'} onPress={onApply} />
    </TakeHomeBar>
  );
}
