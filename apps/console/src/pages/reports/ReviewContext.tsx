import { countText, type reportRoutes, type RouteReply } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Quote, Section } from '@/kit';

/** The other half of a reported review or reply. */
export function ReviewContext({
  report: { kind, review },
}: {
  report: RouteReply<typeof reportRoutes.read>;
}): ReactElement | null {
  if (kind === 'reply' && review) {
    return (
      <Section title="The review that it answers">
        <strong>{countText(review.stars, 'star')}</strong>
        <Quote>{review.text || 'No words'}</Quote>
      </Section>
    );
  }
  if (!review?.reply) return null;
  return (
    <Section title="The caregiver's reply">
      <Quote>{review.reply}</Quote>
    </Section>
  );
}
