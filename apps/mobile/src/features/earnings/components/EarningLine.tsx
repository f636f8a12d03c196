import { dayText, type EarningStage, type SessionEarning, type Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { CareTypeTile, Divider, Pill, Row, Text } from '@/components';
import { MoneyCard } from '@/features/payments';
import { useStack } from '@/navigation';
import { useMoney } from '@/services';

const STAGES: Record<EarningStage | 'secured', { label: string; tone: Tone }> = {
  upcoming: { label: 'Booked', tone: 'neutral' },
  secured: { label: 'Payment secured', tone: 'success' },
  collecting: { label: 'Not collected yet', tone: 'warning' },
  pending: { label: 'Pending', tone: 'info' },
  frozen: { label: 'Frozen', tone: 'warning' },
  released: { label: 'Released', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'violet' },
};

function payoutText({ stage, payoutDueAt }: SessionEarning): string | undefined {
  if (stage === 'frozen') return 'Waits for a decision';
  if (!payoutDueAt || stage === 'refunded') return undefined;
  return `${stage === 'released' ? 'Released on' : 'Payout on'} ${dayText(payoutDueAt)}`;
}

export function EarningLine({ earning }: { earning: SessionEarning }): ReactElement {
  const { reference, stage, secured, amount, fee, refundedAmount } = earning;
  const stack = useStack();
  const { money } = useMoney();
  const refund = Number(refundedAmount) > 0 ? `, after a ${money(refundedAmount)} refund` : '';
  return (
    <MoneyCard
      tile={<CareTypeTile careType={earning.careType} />}
      title={earning.clientName}
      subtitle={dayText(earning.start, earning.timeZone)}
      amount={money(earning.caregiverAmount)}
      pill={<Pill {...STAGES[stage === 'upcoming' && secured ? 'secured' : stage]} />}
      onPress={() => stack.navigate('SessionDetail', { sessionId: reference })}
    >
      <Divider />
      <Row gap={4} justify="space-between" wrap>
        <Text variant="caption">{`${money(amount)} less ${money(fee)} fee${refund}`}</Text>
        <Text variant="caption">{payoutText(earning)}</Text>
      </Row>
    </MoneyCard>
  );
}
