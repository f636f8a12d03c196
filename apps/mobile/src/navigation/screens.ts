import { roleScreens } from '@/features/auth/routes';
import { availabilityScreens } from '@/features/availability/routes';
import { bookingsScreens } from '@/features/bookings/routes';
import { browseScreens } from '@/features/browse/routes';
import { caregiverScreens } from '@/features/caregiver/routes';
import { chatScreens } from '@/features/chat/routes';
import { disputesScreens } from '@/features/disputes/routes';
import { earningsScreens } from '@/features/earnings/routes';
import { familyScreens } from '@/features/family/routes';
import { feedScreens } from '@/features/feed/routes';
import { homeScreens } from '@/features/home/routes';
import { jobsScreens } from '@/features/jobs/routes';
import { moderationScreens } from '@/features/moderation/routes';
import { notificationsScreens } from '@/features/notifications/routes';
import { paymentsScreens } from '@/features/payments/routes';
import { profileScreens } from '@/features/profile/routes';
import { quickCareScreens } from '@/features/quickCare/routes';
import { recordsScreens } from '@/features/records/routes';
import { requestsScreens } from '@/features/requests/routes';
import { reviewsScreens } from '@/features/reviews/routes';
import { scheduleScreens } from '@/features/schedule/routes';
import { settingsScreens } from '@/features/settings/routes';
import { visitReportsScreens } from '@/features/visitReports/routes';

export { signedOutScreens } from '@/features/auth/routes';

const { ChangeEmail, CloseAccount, ConfirmEmail } = settingsScreens;
export const newcomerScreens = { ...roleScreens, ChangeEmail, CloseAccount, ConfirmEmail };

export const memberScreens = {
  ...availabilityScreens,
  ...bookingsScreens,
  ...browseScreens,
  ...caregiverScreens,
  ...chatScreens,
  ...disputesScreens,
  ...earningsScreens,
  ...familyScreens,
  ...feedScreens,
  ...homeScreens,
  ...jobsScreens,
  ...moderationScreens,
  ...notificationsScreens,
  ...paymentsScreens,
  ...profileScreens,
  ...quickCareScreens,
  ...recordsScreens,
  ...requestsScreens,
  ...reviewsScreens,
  ...scheduleScreens,
  ...settingsScreens,
  ...visitReportsScreens,
};
