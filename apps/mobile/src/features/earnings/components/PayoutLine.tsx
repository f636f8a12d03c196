import { dayText, payoutLook, withFallback, type PayoutSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Divider, IconTile, Pill, Text, ValueRow } from '@/components';
import { MoneyCard } from '@/features/payments';
import { useMoney } from '@/services';

const CAUSES = withFallback(
  { refund: 'refunded', chargeback: "questioned by the family's bank" },
  'changed'
);

function lineText({ kind, session }: PayoutSummary['lines'][number]): string {
  if (!session || kind === 'earnings') return 'Earnings';
  return `${dayText(session.start, session.timeZone)}, ${CAUSES[kind]} after we paid you`;
}

export function PayoutLine({ payout }: { payout: PayoutSummary }): ReactElement {
  const status = payoutLook(payout);
  const { money } = useMoney();
  return (
    <MoneyCard
      tile={<IconTile icon="business-outline" tone={status.tone} />}
      title={dayText(payout.createdAt)}
      subtitle={payout.bankLast4 ? `Account ending ${payout.bankLast4}` : 'Your bank account'}
      amount={money(payout.amount)}
      pill={<Pill {...status} />}
    >
      {payout.lines.length > 1 && (
        <>
          <Divider />
          {payout.lines.map((line) => (
            <ValueRow
              key={line.session?.id ?? line.kind}
              label={lineText(line)}
              value={money(line.amount)}
            />
          ))}
        </>
      )}
      {payout.status === 'failed' && (
        <Text variant="caption">This amount went back to your balance.</Text>
      )}
    </MoneyCard>
  );
}
