import { StackActions } from '@react-navigation/native';
import { relativeTimeText, type notificationRoutes, type RouteReply } from '@tendnest/shared';
import { memo, type ReactElement } from 'react';
import { Card, Column, Icon, IconTile, Ornament, Row, Text } from '@/components';
import { useLeadsTo, useStack } from '@/navigation';
import { useMe, useNow } from '@/services';
import { useMarkNotificationRead } from '@/services/api/endpoints/notifications';
import { destinationOf, PLAIN_NEWS, subjectIcons } from '../subjects';

export type InboxEntry = RouteReply<typeof notificationRoutes.list>['items'][number];

export const InboxCard = memo(function InboxCard({ entry }: { entry: InboxEntry }): ReactElement {
  const { id, title, body, subject, urgent, read, createdAt } = entry;
  const { role } = useMe();
  const stack = useStack();
  const markRead = useMarkNotificationRead();
  const when = relativeTimeText(createdAt, useNow());
  const destination = subject && destinationOf(subject, role);
  useLeadsTo(destination);

  function open(): void {
    if (!read) markRead.mutate({ params: { id } });
    if (!destination) return;
    const [screen, params] = destination;
    stack.dispatch(StackActions.push(screen, params));
  }

  return (
    <Card onPress={open} spokenLabel={`${read ? '' : 'Unread. '}${title}. ${body} ${when}`}>
      <Row gap={12} align="flex-start">
        <Ornament>
          <IconTile
            icon={subject ? subjectIcons[subject.type] : PLAIN_NEWS}
            tone={read ? 'neutral' : urgent ? 'urgent' : 'action'}
          />
        </Ornament>
        <Column gap={2} grow>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          <Text variant="small">{body}</Text>
          <Text variant="caption">{when}</Text>
        </Column>
        {!read && <Icon name="ellipse" size={10} colour="action" />}
      </Row>
    </Card>
  );
});
