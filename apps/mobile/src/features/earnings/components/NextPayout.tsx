import {
  centsToDecimal,
  nearDayText,
  signedMoneyField,
  type EarningsSummary,
} from '@tendnest/shared';
import type { ReactElement } from 'react';
import { ValueRow } from '@/components';
import { useMoney, useNow } from '@/services';

function whenText(summary: EarningsSummary, now: Date): string {
  const { nextPayout, payoutStatus, payoutProblem, payoutDelayed } = summary;
  if (payoutStatus !== 'active' || payoutProblem) return 'Needs your bank';
  if (payoutDelayed) return 'Delayed';
  return nearDayText(nextPayout?.at ?? now, undefined, now);
}

/** A payout takes the whole balance: what falls due next, with what waits or is owed back. */
export function NextPayout({ summary }: { summary: EarningsSummary }): ReactElement {
  const { money } = useMoney();
  const now = useNow();
  const cents =
    signedMoneyField.parse(summary.available) +
    signedMoneyField.parse(summary.nextPayout?.amount ?? '0');
  if (cents <= 0) {
    return <ValueRow label="Next payout" value={summary.payoutDelayed ? 'Delayed' : 'None due'} />;
  }
  return (
    <ValueRow
      label={`Next payout · ${whenText(summary, now)}`}
      value={money(centsToDecimal(cents))}
    />
  );
}
