import { dayText, payoutLook, type PayoutSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { IconTile, Pill, Text } from '@/components';
import { MoneyCard } from '@/features/payments';
import { useMoney } from '@/services';

export function PayoutLine({ payout }: { payout: PayoutSummary }): ReactElement {
  const status = payoutLook(payout);
  return (
    <MoneyCard
      tile={<IconTile icon="business-outline" tone={status.tone} />}
      title={dayText(payout.createdAt)}
      subtitle={payout.bankLast4 ? `Account ending ${payout.bankLast4}` : 'Your bank account'}
      amount={useMoney().money(payout.amount)}
      pill={<Pill {...status} />}
    >
      {payout.status === 'failed' && (
        <Text variant="caption">This amount went back to your balance.</Text>
      )}
    </MoneyCard>
  );
}
