import type { ScreensOf } from '@/navigation';

export type ModerationScreens = {
  Report: { kind: string; subjectId: string };
};

export const moderationScreens: ScreensOf<ModerationScreens> = {};
