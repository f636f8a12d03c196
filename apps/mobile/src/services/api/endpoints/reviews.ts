import { reviewRoutes, type RouteReply } from '@tendnest/shared';
import { reads, readsPages, writes } from '../hooks';

export type SessionToReview = RouteReply<typeof reviewRoutes.ofSession>;

export const useSessionReview = reads(reviewRoutes.ofSession, { offline: true });
export const useReviewPrompt = reads(reviewRoutes.prompt);
export const useOwnReviews = readsPages(reviewRoutes.mine);
export const useReputation = reads(reviewRoutes.reputation);
export const useReviews = readsPages(reviewRoutes.list);

export const useSubmitReview = writes(reviewRoutes.submit);
export const useEditReview = writes(reviewRoutes.edit);
export const useDismissReviewPrompt = writes(reviewRoutes.dismissPrompt, {
  refreshes: [reviewRoutes.prompt],
});
export const useReplyToReview = writes(reviewRoutes.reply);
