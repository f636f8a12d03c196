import { countText, dayText, firstNameOf, type BookingToConfirm } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Column, Divider, Fact, Notice, Text } from '@/components';
import { SessionDates } from '@/features/jobs';
import { CareHeading } from '@/features/schedule';
import { useMoney } from '@/services';

interface Props {
  booking: BookingToConfirm;
}

export function Clashes({ booking: { clashes, caregiver, timeZone } }: Props): ReactElement | null {
  if (clashes.length === 0) return null;
  const days = clashes.map(({ start }) => dayText(start, timeZone)).join('; ');
  return (
    <Notice tone="warning" title={`${countText(clashes.length, 'session')} left out`}>
      {`${firstNameOf(caregiver)} isn't free on ${days}. You won't pay for that time, and will need other care.`}
    </Notice>
  );
}

/** Who is coming, and each time that they will. */
export function BookedSessions({
  booking,
  isConfirmed,
}: Props & { isConfirmed?: boolean }): ReactElement {
  const { money } = useMoney();
  const { sessions, caregiver, timeZone } = booking;
  return (
    <Card>
      <CareHeading person={caregiver} careType={booking.careType} title={booking.title} />
      <Divider />
      <SessionDates sessions={sessions} timeZone={timeZone}>
        {(session) =>
          sessions.length > 1 && (
            <Column gap={2} align="flex-end">
              <Text variant="strong">{money(session.amount)}</Text>
              <Text variant="caption" colour={session.heldNow ? 'action' : 'caption'}>
                {`${isConfirmed ? 'Held' : 'To hold'} ${session.heldNow ? 'now' : 'later'}`}
              </Text>
            </Column>
          )
        }
      </SessionDates>
      {booking.continues && (
        <Fact icon="repeat">
          More sessions follow at the same rate. You can end the booking at any time.
        </Fact>
      )}
    </Card>
  );
}
