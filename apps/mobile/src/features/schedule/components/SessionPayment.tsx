import {
  accountStatus,
  dayAndTimeText,
  HOLD_AHEAD_MS,
  hoursText,
  shifted,
  type SessionAccount,
  type SessionDetail,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Card, Section, Text, ValueRow } from '@/components';
import { AccountLines, useAccountNote } from '@/features/payments';
import { openTab, useLeadsTo, useStack } from '@/navigation';
import { useMe } from '@/services';

function whatHappensNext(session: SessionDetail, isClient: boolean): string | undefined {
  if (!isClient && session.paymentStatus === 'captured')
    return 'Earnings shows when this goes to your bank.';
  if (!session.isOpen) return undefined;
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

export function SessionPayment({
  session,
  account,
}: {
  session: SessionDetail;
  account: SessionAccount;
}): ReactElement | null {
  const stack = useStack();
  const { role } = useMe();
  const note = useAccountNote(account);
  const isClient = role === 'client';
  useLeadsTo(isClient ? ['Receipt', { sessionId: session.id }] : ['Earnings']);
  if (session.cancelReason === 'clash') return null;
  const next = note ?? whatHappensNext(session, isClient);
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
          value={accountStatus(account).label}
        />
        <AccountLines account={account} />
        {next && <Text variant="small">{next}</Text>}
      </Card>
    </Section>
  );
}
