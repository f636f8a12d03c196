import type { FlashListRef } from '@shopify/flash-list';
import { firstNameOf } from '@tendnest/shared';
import { useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Avatar, Divider, Empty, IconButton, Loaded, Notice, Pinned, Screen } from '@/components';
import { FamilyRecordStrip } from '@/features/familyRecord';
import { SafetyMenu } from '@/features/moderation';
import { useLeadsTo, type PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { Composer } from '../components/Composer';
import { PlansStrip } from '../components/PlansStrip';
import { Transcript } from '../components/Transcript';
import { useConversation } from '../hooks/useConversation';
import type { Line } from '../transcript';

const GREETING = {
  title: 'Say hello',
  message:
    'Ask questions and agree the details here. Only bookings paid in Tendnest can be refunded or reviewed.',
};

const CLOSED = { title: 'No messages', message: 'Nothing was written in this chat.' };

const enquiryTo = (name: string): typeof GREETING => ({
  title: `Ask ${name} first`,
  message: `Say who needs care, and ask what you like. Only ${name} sees it, and nothing is posted or booked.`,
});

export function ThreadScreen({ route: { params }, navigation }: PropsOf<'Chat'>): ReactElement {
  const { personId } = params;
  const isClient = useMe().role === 'client';
  const list = useRef<FlashListRef<Line>>(null);
  const animated = !useReducedMotion();
  const { conversation, awaited } = useConversation(personId);
  useLeadsTo(isClient && conversation?.canSend && ['CaregiverProfile', { caregiverId: personId }]);

  if (!conversation) {
    return (
      <Screen title="Chat">
        <Loaded query={awaited}>
          {() => (
            <Empty
              icon="chatbubbles-outline"
              title="No chat yet"
              message="A chat opens when this family writes to you, or when you apply to their job."
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const { person, canSend, isNew, underWay } = conversation;
  const name = firstNameOf(person);
  const greeting = isNew ? enquiryTo(name) : GREETING;
  return (
    <Screen
      key={personId}
      title={person.displayName}
      leading={<Avatar person={person} size={36} />}
      actions={
        <>
          {isClient && canSend && (
            <IconButton
              icon="person-circle-outline"
              label="View profile"
              onPress={() => navigation.navigate('CaregiverProfile', { caregiverId: personId })}
            />
          )}
          <SafetyMenu person={person} />
        </>
      }
      scroll={false}
      footer={
        canSend ? (
          <Composer recipientId={personId} onSent={() => list.current?.scrollToEnd({ animated })} />
        ) : (
          <Notice tone="neutral" icon="lock-closed-outline">
            {isNew
              ? `${name} isn't taking new families just now.`
              : 'You can still read this chat, but no more messages can be sent.'}
          </Notice>
        )
      }
    >
      <Divider />
      <Pinned>
        {!isClient && canSend && !underWay && <FamilyRecordStrip clientId={personId} />}
        <PlansStrip personId={personId} underWay={underWay} canBook={isClient && canSend} />
      </Pinned>
      <Transcript personId={personId} opening={canSend ? greeting : CLOSED} listRef={list} />
    </Screen>
  );
}
