import type { ScreensOf } from '@/navigation';
import { SessionCalendarScreen } from './screens/SessionCalendarScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';

export type ScheduleScreens = {
  Schedule: undefined;
  SessionDetail: { sessionId: string };
};

export const scheduleScreens: ScreensOf<ScheduleScreens> = {
  Schedule: SessionCalendarScreen,
  SessionDetail: SessionDetailScreen,
};
