import type { ReactElement } from 'react';
import { Empty, PagedList, Screen } from '@/components';
import { openTab } from '@/navigation';
import { useMe } from '@/services';
import { useOwnReviews, type SessionToReview } from '@/services/api/endpoints/reviews';
import { OwnReviewCard } from '../components/OwnReviewCard';
import { ReviewList } from '../components/ReviewList';
import { ReviewPrompt } from '../components/ReviewPrompt';

const renderReview = ({ item }: { item: SessionToReview }): ReactElement => (
  <OwnReviewCard session={item} />
);

function WrittenReviews(): ReactElement {
  return (
    <PagedList
      query={useOwnReviews()}
      header={<ReviewPrompt />}
      renderItem={renderReview}
      empty={
        <Empty
          icon="star-outline"
          title="No reviews yet"
          message="You can review each completed session from your schedule."
          action={{ label: 'Open schedule', onPress: () => openTab('Schedule') }}
        />
      }
    />
  );
}

/** The reviews that a client has written, or that a caregiver has received. */
export function MyReviewsScreen(): ReactElement {
  const { id, role } = useMe();
  return (
    <Screen title="My reviews" scroll={false}>
      {role === 'client' ? <WrittenReviews /> : <ReviewList caregiverId={id} />}
    </Screen>
  );
}
