import { calendarDayOf, nearDayText, timeText, type ThreadSummary } from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Avatar, Card, Column, CountBadge, Row, Text } from '@/components';
import { useLink } from '@/navigation';
import { useNow } from '@/services';
import { useUnsent, type Unsent } from '../store';

function previewOf({ lastMessage, person }: ThreadSummary, unsent: Unsent | undefined): string {
  if (unsent) return `${unsent.problem ? 'Not sent' : 'Queued'}: ${unsent.text || 'Photo'}`;
  if (!lastMessage) return 'No messages yet';
  if (lastMessage.removed) return 'Message removed';
  return `${lastMessage.senderId === person.id ? '' : 'You: '}${lastMessage.text || 'Photo'}`;
}

export const ThreadCard = memo(function ThreadCard({
  thread,
}: {
  thread: ThreadSummary;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { person, unread, lastMessageAt } = thread;
  const unsent = useUnsent(({ queue }) =>
    queue.filter(({ recipientId }) => recipientId === person.id).at(-1)
  );
  const now = useNow();
  const preview = previewOf(thread, unsent);
  const isToday = calendarDayOf(lastMessageAt) === calendarDayOf(now);
  const when = isToday ? timeText(lastMessageAt) : nearDayText(lastMessageAt, undefined, now);
  const readColour = unread > 0 ? 'text' : 'secondary';
  return (
    <Card onPress={useLink('Chat', { personId: person.id })}>
      <Row gap={12}>
        <Avatar person={person} size={48} />
        <Column gap={2} grow>
          <Row rowGap={0} justify="space-between" wrap>
            <Text
              variant="strong"
              numberOfLines={1}
              grow
              style={{ minWidth: 90 * Math.min(fontScale, 2) }}
            >
              {person.displayName}
            </Text>
            <Text variant="caption" colour={unread > 0 ? 'action' : 'caption'}>
              {when}
            </Text>
          </Row>
          <Row>
            <Text
              variant={unread > 0 ? 'label' : 'small'}
              colour={unsent?.problem ? 'error' : readColour}
              numberOfLines={1}
              grow
            >
              {preview}
            </Text>
            {unread > 0 && (
              <Row role="img" aria-label={`${unread} unread`}>
                <CountBadge count={unread} />
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
