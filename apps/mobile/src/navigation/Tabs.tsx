import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParamListBase } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useChatTraffic } from '@/features/chat';
import { useOfflineSet } from '@/features/offline';
import { UrgentJobBanner } from '@/features/quickCare';
import { useMe, useZoneReport } from '@/services';
import type { Reads } from '@/services/api/ahead';
import { useQuickCareAlerts } from '@/services/api/endpoints/quickCare';
import { frameScreen } from './frameScreen';
import { useReadsAhead } from './links';
import { memberScreens } from './screens';
import { TabStrip, type TabEntry } from './TabStrip';

const Tab = createBottomTabNavigator<ParamListBase>();

const CLIENT_TABS: TabEntry[] = [
  { name: 'Home', label: 'Home', icon: 'home' },
  { name: 'Browse', label: 'Browse', icon: 'search' },
  { name: 'PostJob', label: 'Post', icon: 'add', isAction: true },
  { name: 'Schedule', label: 'Schedule', icon: 'calendar' },
  { name: 'Chats', label: 'Chats', icon: 'chatbubbles' },
];

const CAREGIVER_TABS: TabEntry[] = [
  { name: 'JobsFeed', label: 'Jobs', icon: 'briefcase' },
  { name: 'Schedule', label: 'Schedule', icon: 'calendar' },
  { name: 'Chats', label: 'Chats', icon: 'chatbubbles' },
  { name: 'Earnings', label: 'Earnings', icon: 'wallet' },
  { name: 'MyProfile', label: 'Profile', icon: 'person' },
];

const readsOfBanner = (isShown: boolean): Reads => [isShown && useQuickCareAlerts.key()];

export function Tabs(): ReactElement {
  useChatTraffic();
  useZoneReport();
  useOfflineSet();
  const entries = useMe().role === 'client' ? CLIENT_TABS : CAREGIVER_TABS;
  useReadsAhead(readsOfBanner, entries === CAREGIVER_TABS);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
      tabBar={(bar) => (
        <>
          {/* The first tab pins urgent jobs itself. */}
          {entries === CAREGIVER_TABS && bar.state.index > 0 && <UrgentJobBanner />}
          <TabStrip {...bar} entries={entries} />
        </>
      )}
    >
      {entries
        .filter(({ isAction }) => !isAction)
        .map(({ name }) => (
          <Tab.Screen key={name} name={name} component={memberScreens[name] as ComponentType} />
        ))}
    </Tab.Navigator>
  );
}
