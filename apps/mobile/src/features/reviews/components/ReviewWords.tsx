import { reviewHighlightNames, shortcomingNames, type PublicReview } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Fact, Notice, Pill, Row, Text } from '@/components';
import { useStack } from '@/navigation';
import { useMe } from '@/services';
import { corners, themed } from '@/theme';
import { CornerButton } from './CornerButton';

export function ReportFlag({
  kind,
  subjectId,
}: {
  kind: 'review' | 'reply';
  subjectId: string;
}): ReactElement {
  const navigation = useStack();
  return (
    <CornerButton
      icon="flag-outline"
      label={`Report this ${kind}`}
      onPress={() => navigation.navigate('Report', { kind, subjectId })}
    />
  );
}

interface Props {
  review: Pick<
    PublicReview,
    'id' | 'text' | 'highlights' | 'shortcomings' | 'privateNote' | 'reply'
  > &
    Partial<Pick<PublicReview, 'wordsWithdrawn'>>;
}

export function ReviewWords({ review }: Props): ReactElement {
  const { id, text, highlights, shortcomings = [], privateNote, reply } = review;
  const styles = useStyles();
  const isClient = useMe().role === 'client';
  return (
    <>
      {text ? <Text>{text}</Text> : null}
      {review.wordsWithdrawn && (
        <Fact icon="eye-off-outline">The words went when this family left. The rating stands.</Fact>
      )}
      {highlights.length + shortcomings.length > 0 && (
        <Row gap={6} wrap>
          {highlights.map((highlight) => (
            <Pill key={highlight} label={reviewHighlightNames[highlight]} />
          ))}
          {shortcomings.map((shortcoming) => (
            <Pill key={shortcoming} tone="warning" label={shortcomingNames[shortcoming]} />
          ))}
        </Row>
      )}
      {privateNote ? (
        <Notice
          icon="lock-closed"
          title={isClient ? 'Your private note' : 'Private note, for you alone'}
        >
          {privateNote}
        </Notice>
      ) : null}
      {reply ? (
        <Column gap={4} style={styles.reply}>
          <Row>
            <Text variant="label" grow>
              {isClient ? "Caregiver's reply" : 'Your reply'}
            </Text>
            {isClient && <ReportFlag kind="reply" subjectId={id} />}
          </Row>
          <Text colour="secondary">{reply}</Text>
        </Column>
      ) : null}
    </>
  );
}

const useStyles = themed((colours) => ({
  reply: { padding: 12, borderRadius: corners.control, backgroundColor: colours.neutralTint },
}));
