import type { ReactElement } from 'react';
import { Screen } from '@/components';
import type { PropsOf } from '@/navigation';
import { ReviewList } from '../components/ReviewList';

export function CaregiverReviewsScreen({ route }: PropsOf<'CaregiverReviews'>): ReactElement {
  return (
    <Screen title="Reviews" scroll={false}>
      <ReviewList caregiverId={route.params.caregiverId} />
    </Screen>
  );
}
