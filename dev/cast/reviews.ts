import { reviewRoutes, type RouteRequest } from '@tendnest/shared';
import type { Visitor } from '../http';

/** Five stars and no words, unless told otherwise. */
export async function reviewSession(
  client: Visitor,
  session: { id: string },
  opinion: Partial<RouteRequest<typeof reviewRoutes.submit>['body']> = {}
): Promise<{ id: string }> {
  const { review } = await client.call(reviewRoutes.submit, {
    params: { id: session.id },
    body: { stars: 5, ...opinion },
  });
  if (!review) throw new Error('The server kept no review.');
  return review;
}

export function replyToReview(
  caregiver: Visitor,
  review: { id: string },
  text: string
): Promise<void> {
  return caregiver.call(reviewRoutes.reply, { params: { id: review.id }, body: { text } });
}
