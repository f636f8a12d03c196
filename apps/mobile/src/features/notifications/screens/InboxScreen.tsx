import type { ReactElement } from 'react';
import { Empty, IconButton, PagedList, Screen, toast } from '@/components';
import {
  useInbox,
  useMarkInboxRead,
  useUnreadNotifications,
} from '@/services/api/endpoints/notifications';
import { InboxCard, type InboxEntry } from '../components/InboxCard';

const renderEntry = ({ item }: { item: InboxEntry }): ReactElement => <InboxCard entry={item} />;

export function InboxScreen(): ReactElement {
  const inbox = useInbox();
  const unread = useUnreadNotifications().data?.count ?? 0;
  const markRead = useMarkInboxRead();
  return (
    <Screen
      title="Notifications"
      scroll={false}
      actions={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            colour="action"
            onPress={() => markRead.mutateAsync().catch(toast.error)}
          />
        )
      }
    >
      <PagedList
        query={inbox}
        renderItem={renderEntry}
        empty={
          <Empty
            icon="notifications-outline"
            title="Nothing yet"
            message="News about your jobs, sessions and payments will appear here."
          />
        }
      />
    </Screen>
  );
}
