import {
  amountForMinutes,
  centsToDecimal,
  dayAndTimeText,
  HOLD_AHEAD_MS,
  hoursText,
  MINUTE_MS,
  moneyField,
  paymentStatusNames,
  PLATFORM_FEE_PERCENT,
  sessionStatusNames,
  shifted,
  timeText,
  type SessionDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Divider, Section, Text, ValueRow } from '@/components';
import { openTab, useStack } from '@/navigation';
import { useMe, useMoney } from '@/services';

function whatHappensNext(session: SessionDetail, isClient: boolean): string | undefined {
  if (!isClient && session.paymentStatus === 'captured')
    return 'Earnings shows when this goes to your bank.';
  if (!session.isOpen) return undefined;
  if (session.status === 'missed')
    return 'Nothing is charged without a check-in, and then only from that time.';
  const card = isClient ? 'your card' : "the family's card";
  if (session.paymentStatus === 'authorised') {
    const renewal = session.secured
      ? ''
      : ` The hold is renewed ${hoursText(HOLD_AHEAD_MS)} before the start.`;
    return `Held on ${card}, and charged at check-out.${renewal}`;
  }
  if (session.paymentStatus !== 'scheduled') return undefined;
  const heldAt = shifted(new Date(session.start), -HOLD_AHEAD_MS);
  return `It will be held on ${card} on ${dayAndTimeText(heldAt, session.timeZone)}.`;
}

/** Says why the price is lower where a late arrival has cut it. */
function chargedFrom({ checkIn, start, end, rate, amount, timeZone }: SessionDetail): string {
  const minutes = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  const isCut = moneyField.decode(amount) < amountForMinutes(moneyField.decode(rate), minutes);
  return checkIn && isCut ? ` from ${timeText(checkIn.at, timeZone)}` : '';
}

function reasonForReduction({ status, refundedAmount }: SessionDetail): string {
  if (status === 'cancelled' || status === 'missed') return sessionStatusNames[status];
  return Number(refundedAmount) > 0 ? 'Refunded' : 'Taken off';
}

export function SessionPayment({ session }: { session: SessionDetail }): ReactElement | null {
  const stack = useStack();
  const { role } = useMe();
  const { money, rate } = useMoney();
  if (session.cancelReason === 'clash') return null;
  const isClient = role === 'client';
  const due = session.dueAmount ?? session.amount;
  const reduction = moneyField.decode(due) - moneyField.decode(session.amount);
  const next = whatHappensNext(session, isClient);
  const receipt = {
    label: 'Details',
    onPress: () => stack.navigate('Receipt', { sessionId: session.id }),
  };
  const earnings = { label: 'See earnings', onPress: () => openTab('Earnings') };
  return (
    <Section title={isClient ? 'Payment' : 'Your pay'} action={isClient ? receipt : earnings}>
      <Card>
        <ValueRow
          label={isClient ? 'Status' : "The family's payment"}
          value={paymentStatusNames[session.paymentStatus]}
        />
        <ValueRow
          label={`Care at ${rate(session.rate)}${chargedFrom(session)}`}
          value={money(session.amount)}
        />
        {reduction < 0 && (
          <ValueRow label={reasonForReduction(session)} value={money(centsToDecimal(reduction))} />
        )}
        {!isClient && Number(session.fee) > 0 && (
          <ValueRow
            label={`Tendnest fee (${PLATFORM_FEE_PERCENT}%)`}
            value={money(`-${session.fee}`)}
          />
        )}
        <Divider />
        <ValueRow
          strong
          label={isClient ? 'You pay' : 'You take home'}
          value={money(isClient ? due : session.caregiverAmount)}
        />
        {next && <Text variant="small">{next}</Text>}
      </Card>
    </Section>
  );
}
