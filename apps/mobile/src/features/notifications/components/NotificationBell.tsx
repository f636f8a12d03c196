import type { ReactElement } from 'react';
import { IconButton } from '@/components';
import { useLink } from '@/navigation';
import { useUnreadNotifications } from '@/services/api/endpoints/notifications';

export function NotificationBell(): ReactElement {
  const open = useLink('Notifications');
  const count = useUnreadNotifications().data?.count ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? `Notifications, ${count} unread` : 'Notifications'}
      count={count}
      onPress={open}
    />
  );
}
