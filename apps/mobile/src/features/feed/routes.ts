import type { ScreensOf } from '@/navigation';
import { JobsFeedScreen } from './screens/JobsFeedScreen';

export type FeedScreens = {
  JobsFeed: undefined;
};

export const feedScreens: ScreensOf<FeedScreens> = { JobsFeed: JobsFeedScreen };
