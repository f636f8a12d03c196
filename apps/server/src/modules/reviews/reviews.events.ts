import { DomainEvent } from '#platform';
import type { Review } from './review.entity';

/** A client has added a private word for the operators to a review. At most once for each. */
export const operatorsAddressed = new DomainEvent<
  Pick<Review, 'sessionId' | 'clientId' | 'wordToOperators'>
>();

/** A review was written or edited, or got its reply. */
export const reviewWorded = new DomainEvent<{
  kind: 'review' | 'reply';
  id: string;
  words: string;
}>();
