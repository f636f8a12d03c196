export { keyOf, pagesKeyOf, queryClient, refreshReads } from './api/cache';
export { call, onServer, pointAtServer, signOut } from './api/client';
export { useDeployment } from './api/endpoints/deployment';
export { isWithheld, messageOf, RequestFailure } from './api/failure';
export { OnScreenContext } from './api/hooks';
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
export { newLocalId } from './localId';
export { MembershipContext, useAccountRead, useMe, useMoney } from './member';
export { reportCrash, startCrashReports } from './monitoring';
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
export { persistedStore, restoreStores } from './storage/persistedStore';
export { savedReads } from './storage/savedReads';
export {
  forgetSignIn,
  keepTokens,
  restoreSignIn,
  useAccessToken,
  useIsSignedIn,
} from './storage/signIn';
