export { leaveSetup, navigationRef, openTab } from './actions';
export { useLeadsTo, useLink, useReadsAhead } from './links';
export type { Destination, PropsOf, ScreensOf } from './types';
export { useStack } from './useStack';
