import { dayText, type OwnSupportRequest } from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Button, Card, Empty, Notice, PagedList, Pill, Row, Screen, Text } from '@/components';
import { useSupportRequests } from '@/services/api/endpoints/support';
import { SupportSheet } from '../components/SupportSheet';

function renderRequest({ item }: { item: OwnSupportRequest }): ReactElement {
  const { ad, text, answer, createdAt, closedAt } = item;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="caption">{dayText(createdAt)}</Text>
        {answer ? (
          <Pill label="Answered" tone="success" />
        ) : (
          <Pill
            label={closedAt ? 'Closed' : 'Waiting for us'}
            tone={closedAt ? 'neutral' : 'warning'}
          />
        )}
      </Row>
      {ad && <Text variant="strong">About the ad “{ad.title}”</Text>}
      <Text>{text}</Text>
      {answer !== '' && (
        <Notice icon="help-buoy" title="Our answer">
          {answer}
        </Notice>
      )}
    </Card>
  );
}

export function SupportScreen(): ReactElement {
  const [isWriting, setWriting] = useState(false);
  return (
    <Screen
      title="Support"
      scroll={false}
      footer={<Button label="Write to support" onPress={() => setWriting(true)} />}
    >
      <PagedList
        query={useSupportRequests()}
        renderItem={renderRequest}
        empty={
          <Empty
            icon="help-buoy-outline"
            title="We're here to help"
            message="Ask about a booking, a payment or your account. If someone is in danger now, call the emergency services first."
          />
        }
      />
      {isWriting && <SupportSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}
