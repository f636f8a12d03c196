import type { UseQueryResult } from '@tanstack/react-query';
import { firstNameOf, type CaregiverSummaryReply } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, PriceBar, toast } from '@/components';
import { AcceptButton, canInviteTo, InviteSheet } from '@/features/jobs';
import { useStack } from '@/navigation';
import { useHasConnection, useMoney } from '@/services';
import { useThread } from '@/services/api/endpoints/chat';
import { useOpenJobs } from '@/services/api/endpoints/jobs';
import { pendingAmong } from '../pendingJob';

interface Props {
  caregiver: CaregiverSummaryReply;
  isPaused: boolean;
}

export function InviteBar({ caregiver, isPaused }: Props): ReactElement {
  const { navigate } = useStack();
  const { width, fontScale } = useWindowDimensions();
  const isOnline = useHasConnection();
  const chat = useThread({ params: { personId: caregiver.id } });
  const [inviting, setInviting] = useState<'to work' | 'to chat'>();
  const { rate } = useMoney();
  const jobs = useOpenJobs({ params: { id: caregiver.id } });
  const pending = pendingAmong(jobs.data?.items);
  const applied = pending?.application?.status === 'applied' ? pending : undefined;
  const isInvited = pending !== undefined && !jobs.data?.items.some(canInviteTo);
  const openChat = (): void => navigate('Chat', { personId: caregiver.id }, { pop: true });

  async function answerOf<Data>(read: UseQueryResult<Data>): Promise<Data | undefined> {
    return read.data ?? (isOnline ? (await read.refetch()).data : undefined);
  }

  async function invite(): Promise<void> {
    const needsJob = (await answerOf(jobs))?.items.some(canInviteTo) === false;
    if (needsJob) navigate('PostJob', { inviteCaregiverId: caregiver.id });
    else setInviting('to work');
  }

  async function message(): Promise<void> {
    const known = await answerOf(chat);
    // Where it can't be told whether they have a thread, the chat's own screen says why.
    if (!known || known.thread) openChat();
    else if (isPaused) toast.info(`${firstNameOf(caregiver)} isn't taking new families just now.`);
    else setInviting('to chat');
  }

  return (
    <>
      <PriceBar
        price={rate(applied?.rate ?? caregiver.hourlyRate)}
        caption={applied && 'your rate'}
      >
        {width / fontScale >= 360 ? (
          <Button variant="secondary" label="Message" onPress={message} />
        ) : (
          <IconButton
            icon="chatbubble-outline"
            label="Message"
            colour="action"
            fill="actionTint"
            onPress={message}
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
      {inviting && (
        <InviteSheet
          caregiver={caregiver}
          onClose={() => setInviting(undefined)}
          onInvited={inviting === 'to chat' ? openChat : undefined}
        />
      )}
    </>
  );
}
