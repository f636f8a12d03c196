import { countText, dayText, timeRangeText, type BookingCheckout } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, Divider, Fact, FirstFew, Notice, Row, Text } from '@/components';
import { CareHeading } from '@/features/schedule';
import { useMoney } from '@/services';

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
  const { sessions, caregiver, timeZone } = booking;
  return (
    <Card>
      <CareHeading person={caregiver} careType={booking.careType} title={booking.title} />
      <Divider />
      <FirstFew noun="session">
        {sessions.map((session) => (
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
      </FirstFew>
      {booking.continues && (
        <Fact icon="repeat">
          More sessions follow at the same rate. You can end the booking at any time.
        </Fact>
      )}
    </Card>
  );
}
