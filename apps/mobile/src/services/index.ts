export { askBeforeAddingAnother } from './api/additions';
export { amend, applyAmendment, showAtOnce } from './api/amendments';
export { heldReplies, queryClient } from './api/cache';
export { isServerAnswering, onServer, pointAtServer, signOut } from './api/client';
export { useAccountRead } from './api/endpoints/accounts';
export { useDeployment, useHelpLinks } from './api/endpoints/deployment';
export { useHasFailedRefresh } from './api/failedRefreshes';
export {
  causeOf,
  isOutage,
  isUnanswered,
  isWithheld,
  messageOf,
  wentThrough,
  RequestFailure,
} from './api/failure';
export { outdate, outdateSoon, refreshScreen } from './api/outdating';
export type { PagedResult } from './api/pages';
export {
  isWaitingToHear,
  noteEdit,
  onWaitToHear,
  useIsWaitingToHear,
  useSender,
} from './api/senders';
export { useLastUpdated } from './api/useLastUpdated';
export { startClock, useNow } from './device/clock';
export { useConnection, useHasConnection, watchConnection } from './device/connection';
export { haptics } from './device/haptics';
export {
  askForLocation,
  openPhoneSettings,
  readPosition,
  useLocationAccess,
  type LocationAccess,
} from './device/position';
export { useAppReturn } from './device/useAppReturn';
export { useBrowser } from './device/useBrowser';
export { useZoneReport } from './device/useZoneReport';
export { MembershipContext, useDistanceUnit, useMe, useMoney } from './member';
export { reportCrash, startCrashReports } from './monitoring';
export { OnScreenContext, useIsOnScreen } from './onScreen';
export type { PushGateway } from './push';
export type { OpenLink } from './realtime/link';
export {
  askOverSocket,
  onSocketConnected,
  onSocketEvent,
  startRealtime,
  useSocketEvent,
} from './realtime/realtime';
export { openSocketLink } from './realtime/socketLink';
export { keepSaved } from './storage/keepSaved';
export { dropLapsedDetails, guardPrivateDetails } from './storage/privateDetails';
export { withSetupDraft } from './storage/setupDrafts';
export { persistedStore, restoreStores } from './storage/persistedStore';
export { savedReads } from './storage/savedReads';
export {
  forgetSignIn,
  keepTokens,
  onSignOut,
  restoreSignIn,
  useAccessToken,
  useIsSignedIn,
  useSignOutCause,
} from './storage/signIn';
