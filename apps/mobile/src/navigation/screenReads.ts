import { calendarDayOf, meRoutes, type Me } from '@tendnest/shared';
import { filterQuery } from '@/features/browse/filters';
import { searchedFor, useSearchChoices } from '@/features/browse/store';
import { chartedTotals } from '@/features/earnings/chartedMonths';
import { firstDayShown } from '@/features/schedule/calendarDays';
import { heldReplies } from '@/services';
import type { Reads } from '@/services/api/ahead';
import { useBlockedPeople } from '@/services/api/endpoints/accounts';
import { useMyAvailability, useUsualWeek } from '@/services/api/endpoints/availability';
import { useBookingRequest } from '@/services/api/endpoints/bookingRequests';
import { useCards } from '@/services/api/endpoints/cards';
import { useMyProfile } from '@/services/api/endpoints/caregivers';
import { useHistory, useThread, useThreads } from '@/services/api/endpoints/chat';
import { useDisputeStatus } from '@/services/api/endpoints/disputes';
import { useEarnings, useSessionEarnings } from '@/services/api/endpoints/earnings';
import { useExtras } from '@/services/api/endpoints/extras';
import { useFamily } from '@/services/api/endpoints/family';
import { useFamilyRecord } from '@/services/api/endpoints/familyRecords';
import {
  CURRENT_JOBS,
  useApplicants,
  useJob,
  useJobOffer,
  useMyApplications,
  useMyJobs,
  useOpenJobs,
} from '@/services/api/endpoints/jobs';
import {
  useCaregiverSearch,
  useFavouriteIds,
  useFavourites,
  useGoingRates,
  useOverview,
} from '@/services/api/endpoints/matching';
import { useAlertChoices, useInbox } from '@/services/api/endpoints/notifications';
import { usePaymentHistory, useReceipt } from '@/services/api/endpoints/payments';
import { useProposal } from '@/services/api/endpoints/proposals';
import { useQuickCareOffer, useQuickCareRequest } from '@/services/api/endpoints/quickCare';
import { useCalendarFeed, useTotals } from '@/services/api/endpoints/records';
import {
  useOwnReviews,
  useReputation,
  useReviews,
  useSessionReview,
} from '@/services/api/endpoints/reviews';
import {
  UPCOMING,
  useCalendarDays,
  useCareSession,
  useCareSessions,
} from '@/services/api/endpoints/sessions';
import { useSupportRequests } from '@/services/api/endpoints/support';
import { useVisitReport } from '@/services/api/endpoints/visitReports';
import type { memberScreens } from './screens';
import type { AllScreens, Destination } from './types';

type ReadsOf<Params> = (params: Params, me: Me) => Reads;
type ScreenReads = { [Name in keyof typeof memberScreens]: ReadsOf<AllScreens[Name]> | null };

const about = (id: string): { params: { id: string } } => ({ params: { id } });

const recordOf = (offer: { client: { id: string } } | undefined): Reads[number] =>
  offer && useFamilyRecord.key(about(offer.client.id));

const reviewsOf = (id: string): Reads => [
  useReputation.key(about(id)),
  useReviews.key({ ...about(id), query: {} }),
];

/** What each screen reads as it opens, with the very requests that it makes. */
const SCREEN_READS: ScreenReads = {
  Browse: () => [
    useCaregiverSearch.key({
      query: { ...filterQuery(searchedFor()), sort: useSearchChoices.getState().sort },
    }),
    useFamily.key(),
    useFavouriteIds.key(),
  ],
  Favourites: () => [useFavourites.key(), useFavouriteIds.key()],
  CaregiverProfile: ({ caregiverId, fromSearch }, { role }) => [
    useOverview.key({ ...about(caregiverId), query: fromSearch ? filterQuery(searchedFor()) : {} }),
    ...(role === 'client'
      ? [useOpenJobs.key(about(caregiverId)), useFavouriteIds.key(), useCards.key()]
      : []),
  ],
  CaregiverReviews: ({ caregiverId }) => reviewsOf(caregiverId),
  MyReviews: (_, { id, role }) => (role === 'client' ? [useOwnReviews.key()] : reviewsOf(id)),
  WriteReview: ({ sessionId }) => [
    useSessionReview.key(about(sessionId)),
    useVisitReport.key(about(sessionId)),
  ],

  Schedule: () => [
    useCareSessions.key(UPCOMING),
    useCalendarDays.key({ query: { from: firstDayShown(calendarDayOf(new Date())) } }),
  ],
  SessionDetail({ sessionId }, { role }) {
    const session = about(sessionId);
    const { status, proposal } = useCareSession.known(session) ?? {};
    return [
      useCareSession.key(session),
      useExtras.key(session),
      useDisputeStatus.key(session),
      proposal && useProposal.key(about(proposal.id)),
      status === 'completed' && useVisitReport.key(session),
      status === 'completed' && role === 'client' && useSessionReview.key(session),
    ];
  },
  WriteVisitReport: ({ sessionId }) => [useVisitReport.key(about(sessionId))],
  Dispute: ({ sessionId }) => [
    useCareSession.key(about(sessionId)),
    useDisputeStatus.key(about(sessionId)),
  ],

  Chats: () => [useThreads.key()],
  Chat({ personId }, { role }) {
    const chat = { params: { personId } };
    const { thread, underWay } = useThread.known(chat) ?? {};
    return [
      useHistory.key(chat),
      useThread.key(chat),
      role === 'caregiver' && thread?.canSend && !underWay && useFamilyRecord.key(about(personId)),
    ];
  },
  Notifications: () => [useInbox.key()],

  MyJobs: () => [useMyJobs.key(CURRENT_JOBS)],
  PostJob: () => [useFamily.key()],
  EditJob: ({ jobId }) => [useJob.key(about(jobId)), useFamily.key()],
  JobDetail: ({ jobId }) => [useJob.key(about(jobId)), useApplicants.key(about(jobId))],
  MyApplications: () => [useMyApplications.key()],
  JobOffer: ({ jobId }) => [
    useJobOffer.key(about(jobId)),
    recordOf(useJobOffer.known(about(jobId))),
  ],
  QuickCare: () => [useFamily.key(), useCards.key()],
  QuickCareWaiting({ jobId }) {
    const { sessionId } = useQuickCareRequest.known(about(jobId)) ?? {};
    return [
      useQuickCareRequest.key(about(jobId)),
      sessionId && useCareSession.key(about(sessionId)),
    ];
  },
  QuickCareOffer: ({ jobId }) => [
    useQuickCareOffer.key(about(jobId)),
    recordOf(useQuickCareOffer.known(about(jobId))),
  ],
  BookingRequest: ({ requestId }, { role }) => [
    useBookingRequest.key(about(requestId)),
    role === 'caregiver' && recordOf(useBookingRequest.known(about(requestId))),
  ],

  Earnings: () => [
    useEarnings.key(),
    useTotals.key(chartedTotals(calendarDayOf(new Date()))),
    useSessionEarnings.key({ query: { upcoming: false } }),
  ],
  Cards: () => [useCards.key()],
  PaymentHistory: () => [usePaymentHistory.key()],
  Receipt: ({ sessionId }) => [useReceipt.key(about(sessionId))],
  Statements: () => [useTotals.key()],

  MyProfile: (_, { id }) => [useMyProfile.key(), useUsualWeek.key(about(id))],
  ProfileStep: ({ step }) => [
    useMyProfile.key(),
    step === 'offer' && useGoingRates.key({ query: {} }),
  ],
  MyCheck: () => [useMyProfile.key()],
  EditClaim: () => [useMyProfile.key()],
  Availability: () => [useMyAvailability.key()],
  FamilyProfile: (_, { id }) => [useFamily.key(), useFamilyRecord.key(about(id))],
  Alerts: () => [useAlertChoices.key()],
  BlockedPeople: () => [useBlockedPeople.key()],
  CalendarFeed: () => [useCalendarFeed.key()],
  Support: () => [useSupportRequests.key()],

  // A cost changes with the minute, so it is read only when it is about to be agreed to.
  ConfirmPay: null,
  CancelSession: null,
  BlockPerson: null,
  CloseAccount: null,

  // The app starts on these.
  Home: null,
  JobsFeed: null,
  ClientSetup: null,
  CaregiverSetup: null,
  LinkedNotification: null,

  // These read nothing of their own.
  Settings: null,
  ChangeName: null,
  ChangeEmail: null,
  ConfirmEmail: null,
  ChangePhone: null,
  OfferPhone: null,
  ChangePassword: null,
  LocationAccess: null,
  ReplyToReview: null,
  Report: null,
};

export function readsOfScreens(destinations: Destination[]): Reads {
  const [me] = heldReplies(meRoutes.read);
  if (!me) return [];
  const declared = SCREEN_READS as Record<string, ReadsOf<unknown> | null>;
  return destinations.flatMap(([screen, params]) => declared[screen]?.(params, me) ?? []);
}
