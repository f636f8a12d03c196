import { careTypeNames, countText, monthText, type PublicReview } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Avatar, Button, Card, Column, Ornament, Row, Stars, Text } from '@/components';
import { useStack } from '@/navigation';
import { ReportFlag, ReviewWords } from './ReviewWords';

interface Props {
  review: PublicReview;
  /** Leaves out Report and Reply. */
  readOnly?: boolean;
}

export function ReviewCard({ review, readOnly }: Props): ReactElement {
  const navigation = useStack();
  const { signature, careType, familySessions } = review;
  return (
    <Card>
      <Row gap={12} align="flex-start">
        <Ornament>
          <Avatar person={{ displayName: signature, photoUrl: null }} size={40} />
        </Ornament>
        <Column gap={0} grow accessible>
          <Text variant="strong">{review.isOwn ? `${signature} (you)` : signature}</Text>
          <Text variant="small">
            {careTypeNames[careType]} · {countText(familySessions, 'session')}
          </Text>
        </Column>
        {!readOnly && !review.isOwn && <ReportFlag kind="review" subjectId={review.id} />}
      </Row>
      <Row wrap>
        <Stars value={review.stars} size={16} />
        <Text variant="small">
          {monthText(review.month, 'long')}
          {review.edited && ' · Edited'}
        </Text>
      </Row>
      <ReviewWords review={review} />
      {!readOnly && review.canReply && (
        <Button
          variant="secondary"
          compact
          icon="arrow-undo-outline"
          label="Reply"
          spokenLabel={`Reply to ${signature}`}
          onPress={() => navigation.navigate('ReplyToReview', { review })}
        />
      )}
    </Card>
  );
}
