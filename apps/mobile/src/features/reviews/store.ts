import type { reviewRoutes, RouteRequest } from '@tendnest/shared';
import { persistedStore } from '@/services';

export type ReviewDraft = RouteRequest<typeof reviewRoutes.submit>['body'];

/** Unsent reviews, by session. */
export const useReviewDrafts = persistedStore<Record<string, ReviewDraft | undefined>>(
  'reviewDrafts',
  () => ({})
);
