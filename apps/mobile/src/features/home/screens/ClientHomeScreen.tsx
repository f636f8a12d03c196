import { firstNameOf } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen } from '@/components';
import { AdSlot } from '@/features/ads';
import { EmailReminder } from '@/features/auth';
import { NotificationBell } from '@/features/notifications';
import { DebtBanner } from '@/features/payments';
import { OpenRequests } from '@/features/requests';
import { ReviewPrompt } from '@/features/reviews';
import { NextSession } from '@/features/schedule';
import type { PropsOf } from '@/navigation';
import { useMe } from '@/services';
import { CurrentJobs, useHasUnsettledJob } from '../components/CurrentJobs';
import { HomeCaregivers } from '../components/HomeCaregivers';
import { QuickCareHero } from '../components/QuickCareHero';

export function ClientHomeScreen({ navigation }: PropsOf<'Home'>): ReactElement {
  const me = useMe();
  const jobsComeFirst = useHasUnsettledJob();
  return (
    <Screen
      title={`Hello, ${firstNameOf(me)}`}
      refreshable
      actions={
        <>
          <NotificationBell />
          <View style={styles.onGutter}>
            <IconButton
              icon="person"
              label="Settings"
              colour="onHero"
              fill="heroTo"
              onPress={() => navigation.navigate('Settings')}
            />
          </View>
        </>
      }
    >
      <DebtBanner />
      <NextSession />
      <OpenRequests />
      <HomeCaregivers />
      <QuickCareHero compact={jobsComeFirst} />
      {jobsComeFirst && <CurrentJobs />}
      <ReviewPrompt />
      {!jobsComeFirst && <CurrentJobs />}
      <EmailReminder />
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({ onGutter: { marginRight: 8 } });
