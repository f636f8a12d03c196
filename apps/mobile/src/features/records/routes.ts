import type { ScreensOf } from '@/navigation';
import { CalendarFeedScreen } from './screens/CalendarFeedScreen';
import { StatementsScreen } from './screens/StatementsScreen';

export type RecordsScreens = {
  Statements: undefined;
  CalendarFeed: undefined;
};

export const recordsScreens: ScreensOf<RecordsScreens> = {
  Statements: StatementsScreen,
  CalendarFeed: CalendarFeedScreen,
};
