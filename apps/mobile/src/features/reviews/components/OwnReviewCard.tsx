import { dayAndTimeText } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Card, Fact, Notice, Row, Stars, Text } from '@/components';
import { useStack } from '@/navigation';
import type { SessionToReview } from '@/services/api/endpoints/reviews';
import { useIsCramped } from '@/theme';
import { ReviewWords } from './ReviewWords';
import { SessionHeading } from './SessionHeading';

interface Props {
  session: SessionToReview;
  /** In place of the caregiver and the day, where the screen already gives those. */
  title?: string;
}

export function OwnReviewCard({ session, title }: Props): ReactElement | null {
  const navigation = useStack();
  const isCramped = useIsCramped();
  const { review } = session;
  if (!review) return null;
  return (
    <Card>
      {title ? <Text variant="strong">{title}</Text> : <SessionHeading session={session} />}
      {review.removed && (
        <Notice tone="warning" title="Removed by our team">
          Nobody else sees this review, and it doesn't count towards the rating.
        </Notice>
      )}
      <Stars value={review.stars} size={16} />
      <ReviewWords review={review} />
      {review.wordToOperators ? (
        <Fact icon="shield-checkmark-outline">You also sent our team a private word.</Fact>
      ) : null}
      {review.editableUntil && (
        <Row gap={12} wrap={isCramped}>
          <Text variant="caption" grow={!isCramped}>
            You can change it until {dayAndTimeText(review.editableUntil)}, unless it gets a reply.
          </Text>
          <Button
            variant="secondary"
            compact
            label="Edit"
            spokenLabel="Edit review"
            onPress={() => navigation.navigate('WriteReview', { sessionId: session.id })}
          />
        </Row>
      )}
    </Card>
  );
}
