import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Avatar, Divider, Empty, IconButton, Loaded, Notice, Screen } from '@/components';
import { SafetyMenu } from '@/features/moderation';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { useThread, useThreads } from '@/services/api/endpoints/chat';
import { Composer } from '../components/Composer';
import { Transcript } from '../components/Transcript';
import type { Line } from '../transcript';

export function ThreadScreen({ route: { params }, navigation }: PropsOf<'Chat'>): ReactElement {
  const { personId } = params;
  const isClient = useMe().role === 'client';
  const list = useRef<FlashListRef<Line>>(null);
  const animated = !useReducedMotion();
  const read = useThread({ params: { personId } });
  // What the list of chats knows opens this one at once, and without a connection.
  const listed = useThreads({}, { enabled: false }).data?.items.find(
    ({ person }) => person.id === personId
  );
  const thread = read.data?.thread ?? listed;

  if (!thread) {
    return (
      <Screen title="Chat">
        <Loaded query={read}>
          {() => (
            <Empty
              icon="chatbubbles-outline"
              title="No chat yet"
              message="A chat opens with an invitation or an application to a job."
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const { person, canSend } = thread;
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
            You can still read this chat, but no more messages can be sent.
          </Notice>
        )
      }
    >
      <Divider />
      <Transcript personId={personId} listRef={list} />
    </Screen>
  );
}
