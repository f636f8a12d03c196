import type { ReportKind } from '@tendnest/shared';
import type { ScreensOf } from '@/navigation';
import { ReportScreen } from './screens/ReportScreen';

export type ModerationScreens = {
  /** With `personId`, the screen offers to block that person afterwards. */
  Report: { kind: ReportKind; subjectId: string; personId?: string };
};

export const moderationScreens: ScreensOf<ModerationScreens> = { Report: ReportScreen };
