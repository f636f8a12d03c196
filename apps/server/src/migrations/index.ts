import { platform } from './00-platform';
import { operators } from './01-operators';
import { accounts } from './02-accounts';
import { media } from './03-media';
import { places } from './04-places';
import { notifications } from './05-notifications';
import { ads } from './06-ads';
import { families } from './07-families';
import { caregivers } from './08-caregivers';
import { payments } from './09-payments';
import { availability } from './10-availability';
import { jobs } from './11-jobs';
import { bookings } from './12-bookings';
import { reviews } from './13-reviews';
import { disputes } from './14-disputes';
import { chat } from './15-chat';
import { matching } from './16-matching';
import { quickCare } from './17-quick-care';
import { moderation } from './18-moderation';
import { accountClosure } from './19-account-closure';
import { namedSearchCards } from './20-named-search-cards';
import { whichCard } from './21-which-card';
import { payouts } from './22-payouts';
import { sessionAccounts } from './23-session-accounts';
import { relayWithoutTable } from './24-relay-without-table';
import { savedWrites } from './25-saved-writes';
import { plainSpellings } from './26-plain-spellings';
import { secondFactor } from './27-second-factor';
import { holdOutcomes } from './28-hold-outcomes';
import { seenVersions } from './29-seen-versions';
import { outboxAndCallouts } from './30-outbox-and-callouts';
import { emailClaims } from './31-email-claims';
import { partingReceipts } from './32-parting-receipts';
import { restores } from './33-restores';
import { provenClaims } from './34-proven-claims';
import { alerts } from './35-alerts';
import { movingAges } from './36-moving-ages';
import { visits } from './37-visits';
import { extras } from './38-extras';
import { proposals } from './39-proposals';
import { enquiries } from './40-enquiries';
import { jobTerms } from './41-job-terms';
import { searchByProof } from './42-search-by-proof';
import { honestReviews } from './43-honest-reviews';
import { careSheet } from './44-care-sheet';
import { bookingRequests } from './45-booking-requests';
import { reminders } from './46-reminders';
import { visitReports } from './47-visit-reports';
import { familyRecords } from './48-family-records';
import { support } from './49-support';
import { erasureIndexes } from './50-erasure-indexes';
import { formerHomes } from './51-former-homes';
import { lostPayments } from './52-lost-payments';
import { readerSettings } from './53-reader-settings';
import { auditContext } from './54-audit-context';
import { sentCaptures } from './55-sent-captures';
import { promisedTime } from './56-promised-time';
import { overview } from './58-overview';
import { memberFiles } from './59-member-files';
import { weeklyIndexes } from './60-weekly-indexes';
import { outdatedNotices } from './61-outdated-notices';
import { quickReads } from './62-quick-reads';
import { namelessNews } from './63-nameless-news';
import { positionIndex } from './64-position-index';
import { coveringIndexes } from './65-covering-indexes';
import { erasedReasons } from './66-erased-reasons';
import { sentPayouts } from './67-sent-payouts';
import { answeredNotices } from './68-answered-notices';
import { historyIndexes } from './69-history-indexes';
import { usualHours } from './70-usual-hours';
import { firstScreenIndexes } from './71-first-screen-indexes';
import { wordsByArea } from './72-words-by-area';
import { chargesOfExtras } from './73-charges-of-extras';
import { awaitedApprovals } from './74-awaited-approvals';

export const migrations = [
  platform,
  operators,
  accounts,
  media,
  places,
  notifications,
  ads,
  families,
  caregivers,
  payments,
  availability,
  jobs,
  bookings,
  reviews,
  disputes,
  chat,
  matching,
  quickCare,
  moderation,
  accountClosure,
  namedSearchCards,
  whichCard,
  payouts,
  sessionAccounts,
  relayWithoutTable,
  savedWrites,
  plainSpellings,
  secondFactor,
  holdOutcomes,
  seenVersions,
  outboxAndCallouts,
  emailClaims,
  partingReceipts,
  restores,
  provenClaims,
  alerts,
  movingAges,
  visits,
  extras,
  proposals,
  enquiries,
  jobTerms,
  searchByProof,
  honestReviews,
  careSheet,
  bookingRequests,
  reminders,
  visitReports,
  familyRecords,
  support,
  erasureIndexes,
  formerHomes,
  lostPayments,
  readerSettings,
  auditContext,
  sentCaptures,
  promisedTime,
  overview,
  memberFiles,
  weeklyIndexes,
  outdatedNotices,
  quickReads,
  namelessNews,
  positionIndex,
  coveringIndexes,
  erasedReasons,
  sentPayouts,
  answeredNotices,
  historyIndexes,
  usualHours,
  firstScreenIndexes,
  wordsByArea,
  chargesOfExtras,
  awaitedApprovals,
];
