import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RoleScreens, SignedOutScreens } from '@/features/auth/routes';
import type { AvailabilityScreens } from '@/features/availability/routes';
import type { BookingsScreens } from '@/features/bookings/routes';
import type { BrowseScreens } from '@/features/browse/routes';
import type { CaregiverScreens } from '@/features/caregiver/routes';
import type { ChatScreens } from '@/features/chat/routes';
import type { DisputesScreens } from '@/features/disputes/routes';
import type { EarningsScreens } from '@/features/earnings/routes';
import type { FamilyScreens } from '@/features/family/routes';
import type { FeedScreens } from '@/features/feed/routes';
import type { HomeScreens } from '@/features/home/routes';
import type { JobsScreens } from '@/features/jobs/routes';
import type { ModerationScreens } from '@/features/moderation/routes';
import type { NotificationsScreens } from '@/features/notifications/routes';
import type { PaymentsScreens } from '@/features/payments/routes';
import type { ProfileScreens } from '@/features/profile/routes';
import type { QuickCareScreens } from '@/features/quickCare/routes';
import type { RecordsScreens } from '@/features/records/routes';
import type { RequestsScreens } from '@/features/requests/routes';
import type { ReviewsScreens } from '@/features/reviews/routes';
import type { ScheduleScreens } from '@/features/schedule/routes';
import type { SettingsScreens } from '@/features/settings/routes';
import type { VisitReportsScreens } from '@/features/visitReports/routes';

export type TabName =
  'Home' | 'Browse' | 'Schedule' | 'Chats' | 'JobsFeed' | 'Earnings' | 'MyProfile';

/** Every screen's name and params. */
export type AllScreens = { Tabs: { screen: TabName } | undefined } & SignedOutScreens &
  RoleScreens &
  AvailabilityScreens &
  BookingsScreens &
  BrowseScreens &
  CaregiverScreens &
  ChatScreens &
  DisputesScreens &
  EarningsScreens &
  FamilyScreens &
  FeedScreens &
  HomeScreens &
  JobsScreens &
  ModerationScreens &
  NotificationsScreens &
  PaymentsScreens &
  ProfileScreens &
  QuickCareScreens &
  RecordsScreens &
  RequestsScreens &
  ReviewsScreens &
  ScheduleScreens &
  VisitReportsScreens &
  SettingsScreens;

/** A screen with its params. */
export type Destination = {
  [Name in keyof AllScreens]: undefined extends AllScreens[Name]
    ? [Name, AllScreens[Name]?]
    : [Name, AllScreens[Name]];
}[keyof AllScreens];

export type PropsOf<Name extends keyof AllScreens> = NativeStackScreenProps<AllScreens, Name>;

/** A component for each of a feature's screens. */
export type ScreensOf<Params> = {
  [Name in keyof Params & keyof AllScreens]: ComponentType<PropsOf<Name>>;
};
