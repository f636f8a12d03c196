import {
  careTypeNames,
  dayText,
  durationText,
  MINUTE_MS,
  timeRangeText,
  type SessionDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Avatar, Card, Column, Divider, Fact, IconButton, Row, Text } from '@/components';
import { useStack } from '@/navigation';
import { SecuredPill, SessionStatusPill } from './SessionCard';

export function SessionHeading({ session }: { session: SessionDetail }): ReactElement {
  const stack = useStack();
  const { person, start, end, timeZone } = session;
  const length = durationText((Date.parse(end) - Date.parse(start)) / MINUTE_MS);
  return (
    <Card>
      <Row gap={12}>
        <Avatar person={person} size={52} />
        <Column gap={0} grow>
          <Text variant="overline">{careTypeNames[session.careType]}</Text>
          <Text variant="subheading">{person.displayName}</Text>
        </Column>
        <IconButton
          icon="chatbubble-outline"
          label={`Message ${person.displayName}`}
          colour="action"
          fill="actionTint"
          onPress={() => stack.navigate('Chat', { personId: person.id })}
        />
      </Row>
      <Divider />
      <Column gap={6}>
        <Text variant="strong">{session.title}</Text>
        <Fact icon="calendar-outline">{dayText(start, timeZone)}</Fact>
        <Fact icon="time-outline">{`${timeRangeText(start, end, timeZone)} · ${length}`}</Fact>
      </Column>
      <Row gap={6} wrap>
        <SessionStatusPill status={session.status} />
        <SecuredPill session={session} />
      </Row>
    </Card>
  );
}
