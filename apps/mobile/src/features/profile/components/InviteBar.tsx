import { askedRate, type CaregiverSummaryReply, type CareType } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, PriceBar } from '@/components';
import { AcceptButton, canInviteTo, InviteSheet } from '@/features/jobs';
import { BookSheet, knownRegular } from '@/features/requests';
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
  const isOnline = useHasConnection();
  const asked = askedRate(caregiver, careType);
  const [sheet, setSheet] = useState<'invite' | 'book'>();
  const closeSheet = (): void => setSheet(undefined);
  const { rate } = useMoney();
  const jobs = useOpenJobs({ params: { id: caregiver.id } });
  const pending = pendingAmong(jobs.data?.items);
  const applied = pending?.application?.status === 'applied' ? pending.application : undefined;
  const isInvited = pending !== undefined && !jobs.data?.items.some(canInviteTo);
  const openChat = (): void => navigate('Chat', { personId: caregiver.id }, { pop: true });

  async function invite(): Promise<void> {
    const known = jobs.data ?? (isOnline ? (await jobs.refetch()).data : undefined);
    const needsJob = known?.items.some(canInviteTo) === false;
    if (needsJob) navigate('PostJob', { inviteCaregiverId: caregiver.id });
    else setSheet('invite');
  }

  return (
    <>
      <PriceBar
        price={rate(applied?.rate ?? asked.amount)}
        caption={applied ? 'for your job' : asked.isLowest ? 'and up' : undefined}
      >
        <IconButton
          icon="chatbubble-outline"
          label="Message"
          colour="action"
          fill="actionTint"
          onPress={openChat}
        />
        {applied ? (
          <AcceptButton applicationId={applied.id} name={caregiver.displayName} />
        ) : (
          <>
            <Button
              variant="quiet"
              label={isInvited ? 'Invited' : 'Invite'}
              disabled={isPaused || isInvited}
              onPress={invite}
            />
            <Button grow label="Book" disabled={isPaused} onPress={() => setSheet('book')} />
          </>
        )}
      </PriceBar>
      {sheet === 'invite' && <InviteSheet caregiver={caregiver} onClose={closeSheet} />}
      {sheet === 'book' && (
        <BookSheet
          caregiverId={caregiver.id}
          known={knownRegular(caregiver)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
