import type { ScreensOf } from '@/navigation';
import { WriteVisitReportScreen } from './screens/WriteVisitReportScreen';

export type VisitReportsScreens = { WriteVisitReport: { sessionId: string } };

export const visitReportsScreens: ScreensOf<VisitReportsScreens> = {
  WriteVisitReport: WriteVisitReportScreen,
};
