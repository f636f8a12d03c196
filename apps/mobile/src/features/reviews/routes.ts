import type { PublicReview } from '@tendnest/shared';
import type { ScreensOf } from '@/navigation';
import { CaregiverReviewsScreen } from './screens/CaregiverReviewsScreen';
import { MyReviewsScreen } from './screens/MyReviewsScreen';
import { ReplyScreen } from './screens/ReplyScreen';
import { WriteReviewScreen } from './screens/WriteReviewScreen';

export type ReviewsScreens = {
  WriteReview: { sessionId: string; stars?: number };
  CaregiverReviews: { caregiverId: string };
  MyReviews: undefined;
  ReplyToReview: { review: PublicReview };
};

export const reviewsScreens: ScreensOf<ReviewsScreens> = {
  WriteReview: WriteReviewScreen,
  CaregiverReviews: CaregiverReviewsScreen,
  MyReviews: MyReviewsScreen,
  ReplyToReview: ReplyScreen,
};
