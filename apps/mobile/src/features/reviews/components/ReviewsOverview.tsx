import { countText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, ItemRow, Loaded, RowGroup, Section, Skeleton } from '@/components';
import { useStack } from '@/navigation';
import { useReputation } from '@/services/api/endpoints/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { TrackRecord } from './TrackRecord';

/** The sections of a profile that the caregiver does not write. */
export function ReviewsOverview({ caregiverId }: { caregiverId: string }): ReactElement {
  const navigation = useStack();
  const reading = useReputation({ params: { id: caregiverId } });
  return (
    <Loaded query={reading} placeholder={<Skeleton cards={1} />}>
      {(reputation) => (
        <>
          <TrackRecord record={reputation.record} />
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
        </>
      )}
    </Loaded>
  );
}
