import type { ScreensOf } from '@/navigation';

export type ReviewsScreens = {
  WriteReview: { sessionId: string };
  CaregiverReviews: { caregiverId: string };
  MyReviews: undefined;
};

export const reviewsScreens: ScreensOf<ReviewsScreens> = {};
