import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Empty, NotLoaded, Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { isWithheld, useMe } from '@/services';
import { useOneNotification } from '@/services/api/endpoints/notifications';
import { destinationOf } from '../subjects';

/** Where the link in a mail or SMS lands, until the server has said what it is about. */
export function LinkedNotificationScreen({
  route,
  navigation,
}: PropsOf<'LinkedNotification'>): ReactElement {
  const { role, displayName } = useMe();
  const query = useOneNotification({ params: { id: route.params.notificationId } });
  const subject = query.data?.subject;

  const handOver = useEffectEvent(() => {
    const [screen, params] = (subject && destinationOf(subject, role)) ?? ['Notifications'];
    navigation.dispatch({ ...StackActions.replace(screen, params), source: route.key });
  });
  useEffect(() => {
    if (subject !== undefined) handOver();
  }, [subject]);

  return (
    <Screen title="Your update">
      {isWithheld(query.error) ? (
        <Empty
          icon="mail-open-outline"
          tone="neutral"
          title="This update isn't here"
          message={`It has been removed, or was sent to another account. You're signed in as ${displayName}.`}
          action={{
            label: 'See my notifications',
            onPress: () => navigation.replace('Notifications'),
          }}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
