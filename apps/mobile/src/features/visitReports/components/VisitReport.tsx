import { relativeTimeText, visitLines, type SentVisitReport } from '@tendnest/shared';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  IconButton,
  IconTile,
  ItemRow,
  Ornament,
  Row,
  RowGroup,
  Text,
  ValueRow,
} from '@/components';
import { useStack } from '@/navigation';
import { useMe, useNow } from '@/services';
import { useVisitReport } from '@/services/api/endpoints/visitReports';
import { VisitPhotos } from './VisitPhotos';

function SentReport({
  sessionId,
  report,
}: {
  sessionId: string;
  report: SentVisitReport;
}): ReactElement {
  const stack = useStack();
  const { role } = useMe();
  const now = useNow();
  return (
    <Card>
      <Row gap={12}>
        <Ornament>
          <IconTile icon="clipboard-outline" />
        </Ornament>
        <Column gap={0} grow>
          <Text variant="strong" role="heading">
            {role === 'client' ? 'Visit report' : 'Your visit report'}
          </Text>
          <Text variant="caption">Sent {relativeTimeText(report.sentAt, now)}</Text>
        </Column>
        {role === 'client' && (
          <IconButton
            icon="flag-outline"
            colour="caption"
            label="Tell our team about this visit"
            onPress={() => stack.navigate('Report', { kind: 'session', subjectId: sessionId })}
          />
        )}
      </Row>
      {visitLines(report.chips).map(({ topic, answer, isWorrying }) => (
        <ValueRow
          key={topic}
          label={topic}
          value={answer}
          colour={isWorrying ? 'warning' : undefined}
        />
      ))}
      {report.note ? <Text selectable>{report.note}</Text> : null}
      <VisitPhotos photos={report.photos} />
    </Card>
  );
}

/** A completed session's report, or for its caregiver the way to write one. */
export function VisitReport({ sessionId }: { sessionId: string }): ReactElement | null {
  const stack = useStack();
  const { report, canSend } = useVisitReport({ params: { id: sessionId } }).data ?? {};
  if (report) return <SentReport sessionId={sessionId} report={report} />;
  if (!canSend) return null;
  return (
    <RowGroup>
      <ItemRow
        icon="clipboard-outline"
        title="Leave a visit report"
        subtitle="Tell the family how it went, in a few taps."
        onPress={() => stack.navigate('WriteVisitReport', { sessionId })}
      />
    </RowGroup>
  );
}
