import { countText, type reputationSchema } from '@tendnest/shared';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Button, ItemRow, RowGroup, Section } from '@/components';
import { useStack } from '@/navigation';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { TrackRecord } from './TrackRecord';

interface Props {
  caregiverId: string;
  reputation: z.input<typeof reputationSchema>;
}

/** The sections of a profile that the caregiver does not write. */
export function ReviewsOverview({ caregiverId, reputation }: Props): ReactElement {
  const navigation = useStack();
  return (
    <>
      <Section title="Reviews">
        {reputation.ratingCount === 0 && (
          <RowGroup>
            <ItemRow
              icon="star-outline"
              tone="neutral"
              title="No reviews yet"
              subtitle="A family can write one after each completed session."
            />
          </RowGroup>
        )}
        <RatingSummary reputation={reputation} />
        {reputation.latest.map((review) => (
          <ReviewCard key={review.id} review={review} />
        ))}
        {reputation.ratingCount > reputation.latest.length && (
          <Button
            variant="secondary"
            label={`See all ${countText(reputation.ratingCount, 'review')}`}
            onPress={() => navigation.navigate('CaregiverReviews', { caregiverId })}
          />
        )}
      </Section>
      <TrackRecord record={reputation.record} />
    </>
  );
}
