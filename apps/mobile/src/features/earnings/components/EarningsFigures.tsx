import type { EarningsSummary } from '@tendnest/shared';
import type { ReactElement } from 'react';
import { Figures } from '@/components';
import { useMoney } from '@/services';

export function EarningsFigures({ summary }: { summary: EarningsSummary }): ReactElement | null {
  const { money } = useMoney();
  const figures = [
    { label: 'Upcoming', hint: 'From booked sessions', amount: summary.upcoming },
    {
      label: 'Not collected yet',
      hint: 'Still to come from families',
      amount: summary.uncollected,
      isRare: true,
    },
    { label: 'Pending', hint: 'Earned, not yet due', amount: summary.pending },
    { label: 'Paused', hint: 'Until a dispute is decided', amount: summary.frozen, isRare: true },
    { label: 'Paid', hint: 'Sent to your bank', amount: summary.paid },
  ].filter(({ amount, isRare }) => !isRare || Number(amount) > 0);
  if (figures.every(({ amount }) => Number(amount) === 0)) return null;
  return (
    <Figures figures={figures.map((figure) => ({ ...figure, value: money(figure.amount) }))} />
  );
}
