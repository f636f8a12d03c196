import { reviewHighlightNames, type PublicReview } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Column, Pill, Row, Text } from '@/components';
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
  review: Pick<PublicReview, 'id' | 'text' | 'highlights' | 'reply'>;
}

export function ReviewWords({ review: { id, text, highlights, reply } }: Props): ReactElement {
  const styles = useStyles();
  const isClient = useMe().role === 'client';
  return (
    <>
      {text ? <Text>{text}</Text> : null}
      {highlights.length > 0 && (
        <Row gap={6} wrap>
          {highlights.map((highlight) => (
            <Pill key={highlight} label={reviewHighlightNames[highlight]} />
          ))}
        </Row>
      )}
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
