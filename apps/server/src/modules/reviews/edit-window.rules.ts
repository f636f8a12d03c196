import { HOUR_MS, REVIEW_EDIT_HOURS, shifted } from '@tendnest/shared';
import type { Review } from './review.entity';

export type EditFacts = Pick<Review, 'createdAt' | 'repliedAt' | 'removed'>;

export function editDeadline({ createdAt }: EditFacts): Date {
  return shifted(createdAt, REVIEW_EDIT_HOURS * HOUR_MS);
}

export function whyNotEditable(review: EditFacts, now: Date): string | undefined {
  if (review.removed) return "This review was removed, so it can't be changed.";
  if (review.repliedAt) return "The caregiver has replied, so this review can't be changed.";
  if (now < editDeadline(review)) return undefined;
  return `A review can be changed for ${REVIEW_EDIT_HOURS} hours, and that time has passed.`;
}
