import { askedRate, type CaregiverSummaryReply, type CareType } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, PriceBar } from '@/components';
import { AcceptButton, canInviteTo, InviteSheet } from '@/features/jobs';
import { useStack } from '@/navigation';
import { useHasConnection, useMoney } from '@/services';
import { useOpenJobs } from '@/services/api/endpoints/jobs';
import { pendingAmong } from '../pendingJob';

interface Props {
  caregiver: CaregiverSummaryReply;
  /** The one that was searched for. */
  careType?: CareType;
  isPaused: boolean;
}

export function InviteBar({ caregiver, careType, isPaused }: Props): ReactElement {
  const { navigate } = useStack();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useHasConnection();
  const asked = askedRate(caregiver, careType);
  const [inviting, setInviting] = useState(false);
  const { rate } = useMoney();
  const jobs = useOpenJobs({ params: { id: caregiver.id } });
  const pending = pendingAmong(jobs.data?.items);
  const applied = pending?.application?.status === 'applied' ? pending : undefined;
  const isInvited = pending !== undefined && !jobs.data?.items.some(canInviteTo);
  const openChat = (): void => navigate('Chat', { personId: caregiver.id }, { pop: true });

  async function invite(): Promise<void> {
    const known = jobs.data ?? (isOnline ? (await jobs.refetch()).data : undefined);
    const needsJob = known?.items.some(canInviteTo) === false;
    if (needsJob) navigate('PostJob', { inviteCaregiverId: caregiver.id });
    else setInviting(true);
  }

  return (
    <>
      <PriceBar
        price={rate(applied?.rate ?? asked.amount)}
        caption={applied ? 'your rate' : asked.isLowest ? 'and up' : undefined}
      >
        {width / fontScale >= 360 ? (
          <Button variant="secondary" label="Message" onPress={openChat} />
        ) : (
          <IconButton
            icon="chatbubble-outline"
            label="Message"
            colour="action"
            fill="actionTint"
            onPress={openChat}
          />
        )}
        {applied?.application ? (
          <AcceptButton applicationId={applied.application.id} name={caregiver.displayName} />
        ) : (
          <Button
            grow
            label={isInvited ? 'Invited' : 'Invite'}
            disabled={isPaused || isInvited}
            onPress={invite}
          />
        )}
      </PriceBar>
      {inviting && <InviteSheet caregiver={caregiver} onClose={() => setInviting(false)} />}
    </>
  );
}
