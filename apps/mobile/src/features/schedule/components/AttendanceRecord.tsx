import { attendanceCheckText, timeText, type SessionDetail } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ItemRow, RowGroup, Section } from '@/components';
import { useDistanceUnit, useMe } from '@/services';
import { AwaitedArrival, LateArrival } from './ArrivalCards';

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
      <LateArrival session={session} />
    </Section>
  );
}
