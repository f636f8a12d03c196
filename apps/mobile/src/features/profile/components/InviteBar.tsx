import type { CaregiverSummaryReply } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, PriceBar, toast } from '@/components';
import { InviteSheet } from '@/features/jobs';
import { useStack } from '@/navigation';
import { useHasConnection, useMoney } from '@/services';
import { useThread } from '@/services/api/endpoints/chat';
import { firstNameOf } from '../firstName';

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
  const rate = useMoney().rate(caregiver.hourlyRate);
  const openChat = (): void => navigate('Chat', { personId: caregiver.id });

  async function message(): Promise<void> {
    const known = chat.data ?? (isOnline ? (await chat.refetch()).data : undefined);
    // Where it can't be told whether they have a thread, the chat's own screen says why.
    if (!known || known.thread) openChat();
    else if (isPaused) toast.info(`${firstNameOf(caregiver)} isn't taking new families just now.`);
    else setInviting('to chat');
  }

  return (
    <>
      <PriceBar price={rate}>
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
        <Button grow label="Invite" disabled={isPaused} onPress={() => setInviting('to work')} />
      </PriceBar>
      <InviteSheet
        caregiver={caregiver}
        visible={inviting !== undefined}
        onClose={() => setInviting(undefined)}
        onInvited={inviting === 'to chat' ? openChat : undefined}
      />
    </>
  );
}
