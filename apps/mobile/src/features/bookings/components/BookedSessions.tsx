import {
  careTypeNames,
  countText,
  dayText,
  timeRangeText,
  type BookingCheckout,
} from '@tendnest/shared';
import { useState, type ReactElement } from 'react';
import { Avatar, Button, Card, Column, Divider, Fact, Notice, Row, Text } from '@/components';
import { useMoney } from '@/services';

const SHOWN_AT_FIRST = 3;

interface Props {
  booking: BookingCheckout;
}

export function Clashes({ booking: { clashes, caregiver, timeZone } }: Props): ReactElement | null {
  if (clashes.length === 0) return null;
  const days = clashes.map(({ start }) => dayText(start, timeZone)).join('; ');
  return (
    <Notice tone="warning" title={`${countText(clashes.length, 'session')} left out`}>
      {`${caregiver.displayName} isn't free on ${days}. You won't pay for that time, and will need other care.`}
    </Notice>
  );
}

/** Who is coming, and each time that they will. */
export function BookedSessions({ booking }: Props): ReactElement {
  const { money } = useMoney();
  const [showsAll, setShowsAll] = useState(false);
  const { sessions, caregiver, timeZone } = booking;
  return (
    <Card>
      <Row gap={12}>
        <Avatar person={caregiver} size={52} />
        <Column gap={0} grow>
          <Text variant="overline">{careTypeNames[booking.careType]}</Text>
          <Text variant="subheading">{caregiver.displayName}</Text>
          <Text variant="small">{booking.title}</Text>
        </Column>
      </Row>
      <Divider />
      {(showsAll ? sessions : sessions.slice(0, SHOWN_AT_FIRST)).map((session) => (
        <Row key={session.id} gap={12} align="flex-start" accessible>
          <Column gap={0} grow>
            <Text variant="strong">{dayText(session.start, timeZone)}</Text>
            <Text variant="small">{timeRangeText(session.start, session.end, timeZone)}</Text>
          </Column>
          {sessions.length > 1 && (
            <Column gap={2} align="flex-end">
              <Text variant="strong">{money(session.amount)}</Text>
              <Text variant="caption" colour={session.heldNow ? 'action' : 'caption'}>
                {session.heldNow ? 'Held now' : 'Held later'}
              </Text>
            </Column>
          )}
        </Row>
      ))}
      {sessions.length > SHOWN_AT_FIRST && (
        <Button
          variant="quiet"
          compact
          label={showsAll ? 'Show fewer' : `Show all ${countText(sessions.length, 'session')}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
      {booking.continues && (
        <Fact icon="repeat">
          More sessions follow at the same rate. You can end the booking at any time.
        </Fact>
      )}
    </Card>
  );
}
