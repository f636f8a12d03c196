import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Screen, Tappable } from '@/components';
import { AdSlot } from '@/features/ads';
import { NotificationBell } from '@/features/notifications';
import { DebtBanner } from '@/features/payments';
import { ReviewPrompt } from '@/features/reviews';
import { UpcomingSessions } from '@/features/schedule';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { CurrentJobs } from '../components/CurrentJobs';
import { QuickCareHero } from '../components/QuickCareHero';

export function ClientHomeScreen({ navigation }: PropsOf<'Home'>): ReactElement {
  const me = useMe();
  const [firstName] = me.displayName.split(' ');
  return (
    <Screen
      title={`Hello, ${firstName}`}
      refreshable
      actions={
        <>
          <NotificationBell />
          <Tappable
            aria-label="Settings"
            style={styles.avatar}
            onPress={() => navigation.navigate('Settings')}
          >
            <Avatar person={me} size={40} />
          </Tappable>
        </>
      }
    >
      <DebtBanner />
      <QuickCareHero />
      <ReviewPrompt />
      <UpcomingSessions />
      <CurrentJobs />
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({ avatar: { padding: 2, marginRight: 6 } });
