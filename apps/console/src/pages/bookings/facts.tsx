import {
  accountLineText,
  accountStatus,
  attendanceCheckText,
  bookingStatusNames,
  cancellationText,
  cancelReasonNames,
  careTypeNames,
  countText,
  dayAndTimeText,
  dayText,
  feeRateText,
  paymentTimelineNames,
  sessionStatusNames,
  timeRangeText,
  timeText,
  type AttendanceCheck,
  type MemberSide,
  type OperatorBooking,
  type OperatorSession,
  type SessionAccount,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Facts, Section, Table, useMoney } from '@/kit';
import { MemberRecord } from '../members/MemberRecord';
import { ExtrasTable } from './ExtrasTable';

export function bookingStatusText({ status, missed }: OperatorBooking): string {
  return missed ? sessionStatusNames.missed : bookingStatusNames[status];
}

function AccountTable({ account }: { account: SessionAccount }): ReactElement {
  const money = useMoney();
  const rows = [
    ...account.lines.map((line) => ({ label: accountLineText(line, money), amount: line.amount })),
    { label: <strong>The family pays</strong>, amount: account.total },
    { label: `Our fee (${feeRateText(account)})`, amount: account.fee },
    { label: "Caregiver's share", amount: account.caregiverAmount },
  ];
  return (
    <Table
      rows={rows}
      columns={[
        { title: 'Account', cell: ({ label }) => label },
        { title: 'Amount', numeric: true, cell: ({ amount }) => money(amount) },
      ]}
    />
  );
}

export function BookingFacts({
  booking,
  otherDisputes,
}: {
  booking: OperatorBooking;
  otherDisputes?: Record<MemberSide, number>;
}): ReactElement {
  const money = useMoney();
  function party(side: MemberSide): ReactElement {
    const disputes = otherDisputes?.[side] ?? 0;
    return (
      <MemberRecord
        {...booking[side]}
        note={disputes > 0 && countText(disputes, 'other dispute')}
      />
    );
  }
  return (
    <Facts
      facts={{
        Family: party('client'),
        Caregiver: party('caregiver'),
        Care: `${careTypeNames[booking.careType]} at ${money(booking.rate)} an hour`,
        Booking: booking.endReason
          ? cancelReasonNames[booking.endReason]
          : bookingStatusText(booking),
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
              ? cancellationText(cancelReason, session.noShow)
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
              Payment: accountStatus(statement.account).label,
              Receipt: statement.number,
              Charged: unlessZero(statement.capturedAmount),
              Refunded: unlessZero(statement.refundedAmount),
              'Still owed': unlessZero(statement.owedAmount),
              'Not collected':
                statement.frozen &&
                statement.account.unpaidPart &&
                money(statement.account.unpaidPart),
              'Still to refund': unlessZero(statement.account.refundDue),
              'Payout due':
                unlessZero(statement.account.caregiverAmount) &&
                statement.payoutDueAt &&
                dayAndTimeText(statement.payoutDueAt),
            }}
          />
          <AccountTable account={statement.account} />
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
      <ExtrasTable sessionId={session.id} />
    </>
  );
}
