import type { PublicReview } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Empty, PagedList } from '@/components';
import { useMe } from '@/services';
import { useReputation, useReviews } from '@/services/api/endpoints/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { ReviewFilters, type ReviewFilter } from './ReviewFilters';
import { TrackRecord } from './TrackRecord';

const renderReview = ({ item }: { item: PublicReview }): ReactElement => (
  <ReviewCard review={item} />
);

export function ReviewList({ caregiverId }: { caregiverId: string }): ReactElement {
  const [filter, setFilter] = useState<ReviewFilter>({});
  const params = { id: caregiverId };
  const { data: reputation } = useReputation({ params });
  const reviews = useReviews({ params, query: filter });
  const isOwn = useMe().id === caregiverId;

  const header = reputation && (
    <>
      <RatingSummary reputation={reputation} />
      {isOwn && <TrackRecord record={reputation.record} />}
      {reputation.ratingCount > 1 && (
        <ReviewFilters reputation={reputation} filter={filter} onChange={setFilter} />
      )}
    </>
  );
  const empty =
    filter.stars || filter.careType ? (
      <Empty
        icon="funnel-outline"
        title="No reviews match"
        message="Try another rating or type of care."
        action={{ label: 'Show all reviews', onPress: () => setFilter({ sort: filter.sort }) }}
      />
    ) : (
      <Empty
        icon="star-outline"
        title="No reviews yet"
        message="A family can write one after each completed session."
      />
    );
  return <PagedList query={reviews} header={header} renderItem={renderReview} empty={empty} />;
}
