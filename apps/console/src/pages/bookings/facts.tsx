import {
  attendanceCheckText,
  bookingStatusNames,
  cancelReasonNames,
  careTypeNames,
  dayAndTimeText,
  dayText,
  paymentTimelineNames,
  paymentStatusNames,
  sessionStatusNames,
  timeRangeText,
  timeText,
  type AttendanceCheck,
  type OperatorBooking,
  type OperatorSession,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Facts, MemberLink, Section, Table, useMoney } from '@/kit';

export function BookingFacts({ booking }: { booking: OperatorBooking }): ReactElement {
  const money = useMoney();
  return (
    <Facts
      facts={{
        Family: <MemberLink {...booking.client} />,
        Caregiver: <MemberLink {...booking.caregiver} />,
        Care: `${careTypeNames[booking.careType]} at ${money(booking.rate)} an hour`,
        Booking: booking.endReason
          ? cancelReasonNames[booking.endReason]
          : bookingStatusNames[booking.status],
      }}
    />
  );
}

export function SessionFacts({
  session,
  timeZone,
}: {
  session: OperatorSession;
  timeZone: string;
}): ReactElement {
  const money = useMoney();
  const { start, end, checkIn, checkOut, cancelReason, money: statement } = session;
  const checkText = (check: AttendanceCheck | null, off: 'late' | 'early'): string =>
    check ? `${timeText(check.at, timeZone)} · ${attendanceCheckText(check, off)}` : 'None';
  const unlessZero = (amount: string): string | false => Number(amount) > 0 && money(amount);
  return (
    <>
      <Section title="Attendance">
        <Facts
          facts={{
            Booked: `${dayText(start, timeZone)}, ${timeRangeText(start, end, timeZone)}`,
            Status: cancelReason
              ? cancelReasonNames[cancelReason]
              : sessionStatusNames[session.status],
            'Check-in': checkText(checkIn, 'late'),
            'Check-out': checkText(checkOut, 'early'),
          }}
        />
      </Section>
      {statement && (
        <Section title="Money">
          <Facts
            facts={{
              Payment: `${paymentStatusNames[statement.status]}${statement.frozen ? ', frozen' : ''}`,
              Price: money(session.amount),
              Charged: unlessZero(statement.capturedAmount),
              Refunded: unlessZero(statement.refundedAmount),
              'Still owed': unlessZero(statement.owedAmount),
              'Our fee': unlessZero(statement.fee),
              "Caregiver's share": unlessZero(statement.caregiverAmount),
              'Payout due': statement.payoutDueAt && dayAndTimeText(statement.payoutDueAt),
            }}
          />
          {statement.timeline.length > 0 && (
            <Table
              rows={statement.timeline}
              columns={[
                { title: 'When', cell: ({ at }) => dayAndTimeText(at) },
                {
                  title: 'What',
                  cell: ({ kind, note }) =>
                    [paymentTimelineNames[kind], note].filter(Boolean).join(' · '),
                },
                { title: 'Amount', numeric: true, cell: ({ amount }) => amount && money(amount) },
              ]}
            />
          )}
        </Section>
      )}
    </>
  );
}
