import { reviewRoutes, type RouteReply } from '@tendnest/shared';
import { readsPages } from '../pages';
import { reads } from '../reads';
import { writes } from '../writes';

export type SessionToReview = RouteReply<typeof reviewRoutes.ofSession>;

export const useSessionReview = reads(reviewRoutes.ofSession, {
  shows: ['reviews', 'sessions', 'people'],
  about: 'id',
  offline: true,
});
export const useReviewPrompt = reads(reviewRoutes.prompt, {
  shows: ['reviews', 'sessions', 'people'],
});
export const useOwnReviews = readsPages(reviewRoutes.mine, {
  shows: ['reviews', 'sessions', 'people'],
});
export const useReputation = reads(reviewRoutes.reputation, { shows: ['reviews', 'sessions'] });
export const useReviews = readsPages(reviewRoutes.list, { shows: ['reviews', 'people'] });

const DRAFT_CHECK = { shows: [], keepPrevious: true } as const;
export const useReviewCheck = reads(reviewRoutes.checkReview, DRAFT_CHECK);
export const useReplyCheck = reads(reviewRoutes.checkReply, DRAFT_CHECK);

export const useSubmitReview = writes(reviewRoutes.submit, { changes: ['reviews'] });
export const useEditReview = writes(reviewRoutes.edit, { changes: ['reviews'] });
export const useDismissReviewPrompt = writes(reviewRoutes.dismissPrompt, { changes: ['reviews'] });
export const useReplyToReview = writes(reviewRoutes.reply, { changes: ['reviews'] });
