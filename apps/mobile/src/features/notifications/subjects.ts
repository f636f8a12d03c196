import { withFallback, type MemberRole, type NotificationSubject } from '@tendnest/shared';
import type { Glyph } from '@/components';
import type { Destination } from '@/navigation';

export const PLAIN_NEWS: Glyph = 'information-circle-outline';

export const subjectIcons: Record<NotificationSubject['type'], Glyph> = withFallback(
  {
    job: 'briefcase-outline',
    quick_care: 'flash-outline',
    booking_request: 'mail-open-outline',
    session: 'calendar-outline',
    dispute: 'flag-outline',
    receipt: 'receipt-outline',
    review_request: 'star-outline',
    applications: 'document-text-outline',
    earnings: 'wallet-outline',
    my_profile: 'person-outline',
    my_reviews: 'star-outline',
    chat: 'chatbubble-outline',
    caregiver: 'person-outline',
    caregiver_reviews: 'star-outline',
    jobs_feed: 'briefcase-outline',
    support: 'help-buoy-outline',
    account: 'shield-checkmark-outline',
  },
  PLAIN_NEWS
);

const LISTS = {
  applications: 'MyApplications',
  earnings: 'Earnings',
  my_profile: 'MyProfile',
  my_reviews: 'MyReviews',
  jobs_feed: 'JobsFeed',
  support: 'Support',
  account: 'Settings',
} as const;

/** Where this member deals with the subject. Nowhere, for one that is newer than this app. */
export function destinationOf(subject: NotificationSubject, role: MemberRole): Destination | null {
  switch (subject.type) {
    case 'job':
      return [role === 'client' ? 'JobDetail' : 'JobOffer', { jobId: subject.id }];
    case 'quick_care':
      return [role === 'client' ? 'QuickCareWaiting' : 'QuickCareOffer', { jobId: subject.id }];
    case 'booking_request':
      return ['BookingRequest', { requestId: subject.id }];
    case 'session':
      return ['SessionDetail', { sessionId: subject.id }];
    case 'dispute':
      return ['Dispute', { sessionId: subject.id }];
    case 'receipt':
      return ['Receipt', { sessionId: subject.id }];
    case 'review_request':
      return ['WriteReview', { sessionId: subject.id }];
    case 'chat':
      return ['Chat', { personId: subject.id }];
    case 'caregiver':
      return ['CaregiverProfile', { caregiverId: subject.id }];
    case 'caregiver_reviews':
      return ['CaregiverReviews', { caregiverId: subject.id }];
    default:
      return subject.type in LISTS ? [LISTS[subject.type]] : null;
  }
}
