import type { ScreensOf } from '@/navigation';

export type ScheduleScreens = {
  Schedule: undefined;
  SessionDetail: { sessionId: string };
};

export const scheduleScreens: ScreensOf<ScheduleScreens> = {};
