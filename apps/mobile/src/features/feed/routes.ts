import type { ScreensOf } from '@/navigation';

export type FeedScreens = {
  JobsFeed: undefined;
};

export const feedScreens: ScreensOf<FeedScreens> = {};
