import { dayAndTimeText, type ThreadMessage } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Sheet, Text } from '@/components';
import { PhotoViewer } from '@/features/media';
import { useStack } from '@/navigation';
import { useMe } from '@/services';

interface Props {
  message: ThreadMessage;
  onClose: () => void;
}

/** A photo in full, or a text that can be copied; either way with the means to report it. */
export function OpenedMessage({ message, onClose }: Props): ReactElement {
  const navigation = useStack();
  const isMine = message.senderId === useMe().id;
  const report = (): void => {
    onClose();
    navigation.navigate('Report', { kind: 'message', subjectId: message.id });
  };
  if (message.image) {
    return (
      <PhotoViewer
        photos={[message.image]}
        isPrivate
        onReport={isMine ? undefined : report}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      visible
      title={dayAndTimeText(message.sentAt)}
      onClose={onClose}
      footer={
        <Button variant="danger" icon="flag-outline" label="Report this message" onPress={report} />
      }
    >
      <Text selectable>{message.text}</Text>
      <Text variant="caption">Press and hold the text to copy it.</Text>
    </Sheet>
  );
}
