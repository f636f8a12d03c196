import { timeText, type ThreadMessage } from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Fact, Picture, Row } from '@/components';
import { Bubble } from './Bubble';

interface Props {
  message: ThreadMessage;
  isMine: boolean;
  onOpen: (messageId: string) => void;
}

export const SentMessage = memo(function SentMessage({
  message,
  isMine,
  onOpen,
}: Props): ReactElement {
  const { id, text, image, removed, sentAt, readAt } = message;
  if (removed) {
    return (
      <Row justify={isMine ? 'flex-end' : 'flex-start'} style={styles.removed}>
        <Fact icon="ban-outline">Message removed</Fact>
      </Row>
    );
  }
  const [state, icon] = readAt
    ? (['Read', 'checkmark-done'] as const)
    : (['Sent', 'checkmark'] as const);
  return (
    <Bubble
      side={isMine ? 'mine' : 'theirs'}
      text={text}
      picture={
        image && (
          <Picture
            url={image.cardUrl}
            thumbhash={image.placeholder}
            label="Photo"
            isPrivate
            style={{
              aspectRatio: Math.min(2, Math.max(0.7, image.width / image.height)),
            }}
          />
        )
      }
      footnote={isMine ? `${timeText(sentAt)} · ${state}` : timeText(sentAt)}
      icon={isMine ? icon : undefined}
      onPress={image || !isMine ? () => onOpen(id) : undefined}
      hint={image ? 'Shows the photo in full' : 'Lets you copy or report the message'}
    />
  );
});

const styles = StyleSheet.create({ removed: { paddingVertical: 8 } });
