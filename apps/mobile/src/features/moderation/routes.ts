import type { ReportKind } from '@tendnest/shared';
import type { ScreensOf } from '@/navigation';
import { ReportScreen } from './screens/ReportScreen';
import { SupportScreen } from './screens/SupportScreen';

export type ModerationScreens = {
  /** With `personId`, the screen offers to block that person afterwards. */
  Report: { kind: ReportKind | 'ad'; subjectId: string; personId?: string };
  Support: undefined;
};

export const moderationScreens: ScreensOf<ModerationScreens> = {
  Report: ReportScreen,
  Support: SupportScreen,
};
