import { attendanceCheckText, firstNameOf, timeText, type SessionDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Button, Card, confirm, ItemRow, RowGroup, Section, Text, toast } from '@/components';
import { useDistanceUnit, useMe } from '@/services';
import { useConfirmArrival } from '@/services/api/endpoints/sessions';

function AwaitedArrival({ session }: { session: SessionDetail }): ReactElement {
  const arrival = useConfirmArrival();
  const name = firstNameOf(session.person);
  const vouch = async (): Promise<void> => {
    const isThere = await confirm({
      title: `Is ${name} with you?`,
      message: "This starts the session now, and it can't be cancelled afterwards.",
      confirmLabel: 'Yes, start the session',
    });
    if (isThere) await arrival.mutateAsync({ params: { id: session.id } }).catch(toast.error);
  };
  return (
    <Card>
      <Text variant="strong">Not checked in yet</Text>
      <Text variant="small">
        If {name} is with you and their phone can't find its location, you can check them in.
      </Text>
      <Button
        variant="secondary"
        compact
        label="Confirm arrival"
        busy={arrival.isPending}
        onPress={vouch}
      />
    </Card>
  );
}

export function AttendanceRecord({ session }: { session: SessionDetail }): ReactElement | null {
  const unit = useDistanceUnit();
  const { role } = useMe();
  const { checkIn, checkOut, timeZone, isOpen } = session;
  if (!checkIn)
    return role === 'client' && session.canCheckIn ? <AwaitedArrival session={session} /> : null;
  return (
    <Section title="Attendance">
      <RowGroup>
        <ItemRow
          icon="log-in-outline"
          tone={checkIn.minutesOff > 0 ? 'warning' : 'success'}
          title={`Checked in at ${timeText(checkIn.at, timeZone)}`}
          subtitle={attendanceCheckText(checkIn, 'late', unit)}
        />
        {checkOut ? (
          <ItemRow
            icon="log-out-outline"
            tone={checkOut.minutesOff > 0 ? 'warning' : 'success'}
            title={`Checked out at ${timeText(checkOut.at, timeZone)}`}
            subtitle={attendanceCheckText(checkOut, 'early', unit)}
          />
        ) : (
          <ItemRow
            icon="time-outline"
            tone={isOpen ? 'neutral' : 'warning'}
            title={isOpen ? 'Not checked out yet' : 'No check-out'}
            subtitle={
              isOpen
                ? `Due to end at ${timeText(session.end, timeZone)}`
                : 'Completed at its booked length'
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
