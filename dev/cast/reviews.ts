import {
  HOUR_MS,
  reviewRoutes,
  shifted,
  type RouteRequest,
  type SessionDetail,
} from '@tendnest/shared';
import type { Visitor } from '../http';
import type { Stack } from '../stack';
import { bookSession, completeSession } from './bookings';
import type { Client } from './families';
import type { JobDetails } from './jobs';

/** Books a session an hour ahead and moves the clock through it, so that it can be reviewed. */
export async function attendedSession(
  stack: Stack,
  client: Client,
  caregiver: Visitor,
  details: Partial<JobDetails> = {}
): Promise<SessionDetail> {
  const start = shifted(stack.clock.now(), HOUR_MS);
  const session = await bookSession(client, caregiver, { start, ...details });
  await completeSession(stack, caregiver, session);
  return session;
}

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
