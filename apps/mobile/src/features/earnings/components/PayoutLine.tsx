import { dayText, type PayoutSummary, type Tone } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { IconTile, Pill, Text } from '@/components';
import { MoneyCard } from '@/features/payments';
import { useMoney } from '@/services';

const STATUSES: Record<PayoutSummary['status'], { label: string; tone: Tone }> = {
  sending: { label: 'On its way', tone: 'info' },
  paid: { label: 'Sent', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export function PayoutLine({ payout }: { payout: PayoutSummary }): ReactElement {
  const status = STATUSES[payout.status];
  return (
    <MoneyCard
      tile={<IconTile icon="business-outline" tone={status.tone} />}
      title={dayText(payout.createdAt)}
      subtitle={`Account ending ${payout.bankLast4}`}
      amount={useMoney().money(payout.amount)}
      pill={<Pill {...status} />}
    >
      {payout.status === 'failed' && (
        <Text variant="caption">This amount went back to your balance.</Text>
      )}
    </MoneyCard>
  );
}
