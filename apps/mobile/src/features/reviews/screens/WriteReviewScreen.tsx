import { useState, type ReactElement } from 'react';
import { Loaded, Screen, Text } from '@/components';
import { useLeadsTo, type PropsOf } from '@/navigation';
import { useSessionReview, type SessionToReview } from '@/services/api/endpoints/reviews';
import { useVisitReport } from '@/services/api/endpoints/visitReports';
import { OwnReviewCard } from '../components/OwnReviewCard';
import { ReviewForm } from '../components/ReviewForm';
import { ReviewPosted } from '../components/ReviewPosted';

export function WriteReviewScreen({ route }: PropsOf<'WriteReview'>): ReactElement {
  const { sessionId, stars } = route.params;
  const reading = useSessionReview({ params: { id: sessionId } });
  // Asked for now, so that it does not arrive after the form and push the stars down.
  useVisitReport({ params: { id: sessionId } });
  useLeadsTo(['Dispute', { sessionId }]);
  const [posted, setPosted] = useState<{ session: SessionToReview; isEdit: boolean }>();
  const { data } = reading;

  if (posted?.session.id === sessionId) return <ReviewPosted {...posted} />;
  if (data && (!data.review || data.review.editableUntil)) {
    const isEdit = data.review !== null;
    return (
      <ReviewForm
        key={sessionId}
        session={data}
        stars={stars}
        onPosted={(session) => setPosted({ session, isEdit })}
      />
    );
  }
  return (
    <Screen title="Your review">
      <Loaded query={reading}>
        {(session) => (
          <>
            <OwnReviewCard session={session} />
            <Text variant="small" align="center">
              This review can no longer be changed.
            </Text>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
