export { leaveSetup, navigationRef, openTab } from './actions';
export type { AllScreens, PropsOf, ScreensOf } from './types';
export { useStack } from './useStack';
