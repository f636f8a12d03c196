import { dayText, type OwnSupportRequest } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Notice, Pill, Row, Text } from '@/components';

interface Props {
  request: OwnSupportRequest;
  onReply: () => void;
}

function StatePill({ answer, closedAt }: OwnSupportRequest): ReactElement {
  if (answer) return <Pill label="Answered" tone="success" />;
  if (closedAt) return <Pill label="Closed" tone="neutral" />;
  return <Pill label="Waiting for us" tone="warning" />;
}

export function SupportCard({ request, onReply }: Props): ReactElement {
  const { ad, letter, inReplyTo, text, answer, createdAt } = request;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="caption">{dayText(createdAt)}</Text>
        {!letter && <StatePill {...request} />}
      </Row>
      {ad && <Text variant="strong">About the ad “{ad.title}”</Text>}
      {inReplyTo !== null && <Text variant="strong">You replied</Text>}
      {!letter && <Text>{text}</Text>}
      {answer !== '' && (
        <Notice
          icon="help-buoy"
          title={letter ? 'From the Tendnest team' : 'Our answer'}
          action={{ label: 'Reply', onPress: onReply }}
        >
          {answer}
        </Notice>
      )}
    </Card>
  );
}
